// The terms of the drawer's sums, each with the tap that opens what is behind it.
import { type CashFlow, type DrawerDay, type DrawerFigure, type Flows } from '@mill/core';
import { t } from 'i18next';
import type { Tone } from '../../../design/tokens';
import { useNavigator } from '../../../navigation/routes';
import { dayBefore, describeMorning, flowLines } from './drawerWords';

export interface Term {
  sign?: '+' | '−';
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
  onPress(): void;
}

const SIGNS = { cashIn: '+', putIn: '+', cashOut: '−', takenHome: '−' } as const;

export function useFlowTerms() {
  const navigator = useNavigator();
  return (flows: Omit<Flows, 'netPaise'>, of: Omit<DrawerFigure, 'flow'>, always?: CashFlow[]): Term[] =>
    flowLines(flows, always).map(({ flow, ...line }) => ({
      ...line,
      sign: SIGNS[flow],
      onPress: () => navigator.push('DrawerFigure', { ...of, flow }),
    }));
}

/** Morning cash + cash in − cash out, which come to what should be in the drawer. */
export function useDayTerms(drawer: DrawerDay): Term[] {
  const navigator = useNavigator();
  const flowTerms = useFlowTerms();
  const { day, base, flows, count } = drawer;
  const period = { unit: 'day', day } as const;
  const isCarried = base && base.day !== day;
  const morning: Term = {
    label: t('drawer.kinds.morning'),
    ...describeMorning(drawer),
    ...(!base && { note: t('drawer.morning.unknownNote'), tone: 'muted' }),
    onPress: () =>
      isCarried
        ? navigator.push('CloseDay', { day: dayBefore(day) })
        : navigator.push('DrawerForm', { id: base?.id, day, kind: 'morning' }),
  };
  return [morning, ...flowTerms(flows, { period, side: count ? 'before' : undefined }, ['cashIn', 'cashOut'])];
}
