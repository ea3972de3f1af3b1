import { formatMoney, type Summary } from '@mill/core';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Choices';
import { FigureLine } from '../../../components/FigureLine';
import { Panel } from '../../../components/Panel';
import { Stat } from '../../../components/Stat';
import { amountOf } from '../../../data/figures';
import { layout } from '../../../design/layout';
import { space } from '../../../design/tokens';
import { View } from '../../../native/elements';
import { useLinkTo } from '../../../navigation/links';
import { useNavigator, type Routes } from '../../../navigation/routes';
import { useFigure } from '../useFigure';

/** What moves the dues. Of each pair of opposites only the one above 0 is shown, so no line has two signs. */
const MOVES = [
  ['+', 'broughtForward'],
  ['−', 'advancesBroughtForward'],
  ['+', 'charges'],
  ['−', 'taken'],
  ['+', 'refunds'],
  ['−', 'writtenOff'],
  ['+', 'writtenBack'],
  ['−', 'roundedOff'],
  ['+', 'roundedUp'],
] as const;

export function Dues({ summary }: { summary: Summary }) {
  const navigator = useNavigator();
  const linkTo = useLinkTo();
  const figure = useFigure(summary);
  const { period, dues } = summary;
  const { openingPaise, closingPaise, owedPaise, advancePaise } = dues;
  const moves = MOVES.filter(([, name]) => amountOf(summary, { name }) > 0);
  if (!moves.length && !owedPaise && !advancePaise) return null;

  const balances = (label: string, paise: number, edge: Routes['Dues']['edge'], side: Routes['Dues']['side']) => ({
    label,
    value: formatMoney(paise),
    onPress: () => navigator.push('Dues', { period, edge, side, title: label }),
  });
  const content = (
    <>
      <FigureLine
        {...balances(t('reports.dues.opening'), openingPaise, 'opening', 'both')}
        note={openingPaise < 0 && t('reports.dues.ahead')}
      />
      {moves.map(([sign, name]) => (
        <FigureLine key={name} sign={sign} {...figure(name)} />
      ))}
      <FigureLine
        sign="="
        {...balances(t('reports.dues.closing'), closingPaise, 'closing', 'both')}
        note={advancePaise > 0 && t('reports.dues.afterAdvances')}
      />
      {advancePaise > 0 && (
        <FigureLine {...balances(t('reports.dues.advances'), advancePaise, 'closing', 'advance')} tone="primary" />
      )}
    </>
  );
  return (
    <Panel title={t('reports.dues.title')} fold={{ label: t('reports.folds.workings'), content }}>
      <View style={styles.owed}>
        <Stat
          {...balances(t('reports.dues.owed'), owedPaise, 'closing', 'owed')}
          tone={owedPaise ? 'accent' : 'text'}
          note={advancePaise > 0 && t('reports.dues.beforeAdvances')}
          style={styles.figure}
        />
        <Chip icon="phone-outline" label={t('collect.title')} {...linkTo('ToCollect', undefined)} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  owed: { ...layout.spread, rowGap: space.xs, paddingHorizontal: space.md, paddingBottom: space.sm },
  figure: { maxWidth: '100%' },
});
