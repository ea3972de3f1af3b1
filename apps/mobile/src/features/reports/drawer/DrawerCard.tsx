import { formatMoney, type DrawerDay, type DrawerMonth, type Period, type Summary } from '@mill/core';
import { t } from 'i18next';
import type { ComponentProps } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FigureLine } from '../../../components/FigureLine';
import { Panel } from '../../../components/Panel';
import type { StatProps } from '../../../components/Stat';
import { StatGrid } from '../../../components/StatGrid';
import { formatShortDate } from '../../../i18n/dates';
import { dotted } from '../../../i18n/describe';
import { useNavigator } from '../../../navigation/routes';
import {
  describeExpected,
  describeMonthOver,
  describeUnevenDay,
  isMorningWorkedOut,
  monthFlowsOf,
  toneOfOver,
  verdictOf,
} from './drawerWords';
import { useDayTerms, useFlowTerms } from './useTerms';

/** Two and four sit in pairs, so that no term is left alone on a line. */
const Terms = ({ stats }: { stats: StatProps[] }) => (
  <StatGrid columns={stats.length % 2 ? 3 : 2} variant="strong" stats={stats} />
);

function DayDrawer({ drawer }: { drawer: DrawerDay }) {
  const navigator = useNavigator();
  const { day, count, leftPaise } = drawer;
  const onPress = () => navigator.push('CloseDay', { day });
  const terms = useDayTerms(drawer).map(({ sign, label, note, ...term }) => ({
    ...term,
    // A longer note would not fit its column, so the card's title has it.
    note: !drawer.base && note,
    label: sign ? `${sign} ${label}` : label,
  }));
  return (
    <>
      <Terms stats={terms} />
      <FigureLine sign="=" {...describeExpected(drawer)} onPress={onPress} />
      {!count && <Button kind="plain" icon="cash-check" label={t('drawer.close')} onPress={onPress} />}
      {count && (
        <FigureLine
          label={t('drawer.kinds.count')}
          value={formatMoney(count.paise)}
          note={leftPaise !== count.paise && t('drawer.leftNote', { amount: formatMoney(leftPaise!) })}
          onPress={onPress}
        />
      )}
      {count && count.overPaise !== null && <FigureLine {...verdictOf(count.overPaise)} onPress={onPress} />}
      {count?.isCashChanged && <Banner text={t('drawer.changed')} onPress={onPress} />}
    </>
  );
}

/** The rest are a tap away. */
const NAMED_DAYS = 3;

function UnevenLine({ drawer, period }: { drawer: DrawerMonth; period: Period }) {
  const navigator = useNavigator();
  const { checkedDays, unevenDays, overPaise } = drawer;
  const label = t('drawer.month.uneven');
  const value = describeMonthOver(drawer);
  if (!checkedDays) return <FigureLine isRuled label={label} value={value} tone="muted" />;
  const unnamed = unevenDays.length - NAMED_DAYS;
  const days = dotted(
    ...unevenDays.slice(0, NAMED_DAYS).map(describeUnevenDay),
    unnamed > 0 && t('drawer.month.moreDays', { count: unnamed }),
  );
  return (
    <FigureLine
      isRuled
      label={label}
      value={value}
      tone={toneOfOver(overPaise)}
      note={days || t('drawer.month.allRight', { count: checkedDays })}
      onPress={() => navigator.push('UnevenDays', { period })}
    />
  );
}

function MonthDrawer({ drawer, period, byMethod }: Pick<Summary, 'period' | 'byMethod'> & { drawer: DrawerMonth }) {
  const terms = useFlowTerms()(monthFlowsOf(byMethod, drawer), { period }, ['cashIn', 'cashOut']);
  return (
    <>
      <Terms stats={terms} />
      <UnevenLine drawer={drawer} period={period} />
    </>
  );
}

type DrawerCardProps = { summary: Summary } & Pick<ComponentProps<typeof Panel>, 'fold'>;

export function DrawerCard({ summary: { drawer, period, byMethod }, fold }: DrawerCardProps) {
  const carriedFrom = drawer.unit === 'day' && isMorningWorkedOut(drawer) && drawer.base;
  return (
    <Panel
      title={t('drawer.title')}
      fold={fold}
      subtitle={!!carriedFrom && t('drawer.morning.workedOutTitle', { date: formatShortDate(carriedFrom.day) })}
    >
      {drawer.unit === 'day' ? (
        <DayDrawer drawer={drawer} />
      ) : (
        <MonthDrawer drawer={drawer} period={period} byMethod={byMethod} />
      )}
    </Panel>
  );
}
