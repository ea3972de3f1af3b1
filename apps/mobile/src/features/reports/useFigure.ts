import type { CutPeriod, Takings } from '@mill/core';
import { t } from 'i18next';
import { textOf, type Figure, type FigureName } from '../../data/figures';
import { useLinkTo } from '../../navigation/links';

/** Gives the link that opens a figure's entries. */
export function useOpenEntries(period: CutPeriod) {
  const linkTo = useLinkTo();
  return (figure: Figure, title: string) => linkTo('FigureEntries', { period, figure, title });
}

/** Gives a figure's label, its value and the link that opens its entries, so the three cannot disagree. */
export function useFigure(takings: Takings) {
  const open = useOpenEntries(takings.period);
  return (name: FigureName, { label: ownLabel, ...narrowing }: Omit<Figure, 'name'> & { label?: string } = {}) => {
    const label = ownLabel ?? t(`figures.${name}`);
    const figure = { name, ...narrowing };
    return { label, value: textOf(takings, figure), ...open(figure, label) };
  };
}
