import { formatMoney, type Day, type Summary, type Totals } from '@mill/core';
import { t } from 'i18next';
import { FigureLine } from '../../../components/FigureLine';
import { Panel } from '../../../components/Panel';
import { formatWeekday } from '../../../i18n/dates';
import { dotted } from '../../../i18n/describe';
import { formatKg } from '../../../i18n/weights';
import { useFigure } from '../useFigure';
import { DaysChart } from './DaysChart';

interface DaysProps {
  summary: Summary;
  onOpenDay(day: Day): void;
}

const noteOf = ({ takenPaise, refundsPaise, expensesPaise, wheatGrams }: Totals) =>
  dotted(
    takenPaise > 0 && t('reports.moneyIn', { amount: formatMoney(takenPaise) }),
    refundsPaise > 0 && t('reports.moneyBack', { amount: formatMoney(refundsPaise) }),
    expensesPaise > 0 && t('reports.moneyOut', { amount: formatMoney(expensesPaise) }),
  ) ||
  (wheatGrams > 0 && t('reports.wheatOnly', { wheat: formatKg(wheatGrams) }));

function DayRows({ summary, onOpenDay }: DaysProps) {
  const figure = useFigure(summary);
  return (
    <>
      {summary.days
        .filter((day) => day.hasEntries)
        .map((day, place) => (
          // Keyed by place, so stepping a month changes the rows' text and builds none anew.
          <FigureLine
            key={place}
            isRuled={place > 0}
            label={formatWeekday(day.day)}
            note={noteOf(day)}
            value={formatMoney(day.netPaise)}
            tone={day.netPaise < 0 ? 'accent' : 'text'}
            onPress={() => onOpenDay(day.day)}
          />
        ))}
      <FigureLine sign="=" {...figure('net', { label: t('reports.monthNet') })} note={noteOf(summary)} />
    </>
  );
}

export function Days(props: DaysProps) {
  if (!props.summary.hasEntries) return null;
  return (
    <Panel title={t('reports.dayByDay')} fold={{ label: t('reports.folds.days'), content: <DayRows {...props} /> }}>
      <DaysChart days={props.summary.days} />
    </Panel>
  );
}
