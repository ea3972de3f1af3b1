import type { Comparison, Summary } from '@mill/core';
import { t } from 'i18next';
import { FigureLine } from '../../../components/FigureLine';
import { Panel } from '../../../components/Panel';
import { StatGrid } from '../../../components/StatGrid';
import { formatFigure } from '../../../data/figures';
import type { Tone } from '../../../design/tokens';
import { dotted } from '../../../i18n/describe';
import { comparisonLimits, comparisonTitle, describeChange } from '../periodWords';
import { useOpenEntries } from '../useFigure';

const SUMS = {
  wheat: 'wheatGrams',
  charges: 'chargesPaise',
  payments: 'paymentsPaise',
  expenses: 'expensesPaise',
  net: 'netPaise',
} as const;

type Compared = keyof typeof SUMS;

const toneOf = (change: number): Tone => (change ? (change > 0 ? 'primary' : 'accent') : 'muted');

/** Three changes at a glance. Unfolded, the earlier figures themselves. Each opens the earlier period's entries. */
function ComparisonStrip({ comparison }: { comparison: Comparison }) {
  const { span, earlier, change } = comparison;
  const open = useOpenEntries(span);
  const named = (name: Compared) => ({ label: t(`figures.${name}`), ...open({ name }, t(`figures.${name}`)) });
  const stats = (['wheat', 'payments', 'net'] as const).map((name) => {
    const { amount, way } = describeChange(name, change[SUMS[name]]);
    const tone = toneOf(change[SUMS[name]]);
    return { ...named(name), value: amount, note: way, tone, noteTone: tone };
  });
  const content = (Object.keys(SUMS) as Compared[]).map((name) => (
    <FigureLine
      key={name}
      {...named(name)}
      label={t(`reports.compared.then.${name}`)}
      value={formatFigure(name, earlier[SUMS[name]])}
      note={describeChange(name, change[SUMS[name]]).sentence}
    />
  ));
  return (
    <Panel
      title={comparisonTitle(comparison)}
      subtitle={dotted(...comparisonLimits(comparison))}
      fold={{ label: t('reports.folds.more'), content }}
    >
      <StatGrid columns={3} variant="strong" stats={stats} />
    </Panel>
  );
}

export function Comparisons({ summary: { comparisons, hasEntries } }: { summary: Summary }) {
  // Keyed by place, so that a strip stays unfolded while the period is stepped.
  return hasEntries && comparisons.map((comparison, place) => <ComparisonStrip key={place} comparison={comparison} />);
}
