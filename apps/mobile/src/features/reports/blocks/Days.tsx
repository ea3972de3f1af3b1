import { formatMoney, type Day, type DayTotals, type Summary } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../../../components/Card';
import { FigureLine } from '../../../components/FigureLine';
import { formatWeekday } from '../../../i18n/dates';
import { dotted } from '../../../i18n/describe';
import { formatKg } from '../../../i18n/weights';
import { DaysChart } from './DaysChart';

export function Days({ summary, onOpenDay }: { summary: Summary; onOpenDay(day: Day): void }) {
  const { t } = useTranslation();
  const noteOf = ({ paymentsPaise, expensesPaise, wheatGrams }: Omit<DayTotals, 'day'>) =>
    dotted(
      paymentsPaise !== 0 && t('reports.moneyIn', { amount: formatMoney(paymentsPaise) }),
      expensesPaise !== 0 && t('reports.moneyOut', { amount: formatMoney(expensesPaise) }),
      !paymentsPaise && !expensesPaise && wheatGrams > 0 && t('reports.wheatOnly', { wheat: formatKg(wheatGrams) }),
    );
  if (!summary.hasEntries) return null;
  return (
    <Section title={t('reports.dayByDay')}>
      <Card>
        <DaysChart days={summary.days} />
        {summary.days
          .filter((day) => day.hasEntries)
          .map((day, index) => (
            // Keyed by place, so stepping a month changes the rows' text and builds none anew.
            <FigureLine
              key={index}
              isRuled
              label={formatWeekday(day.day)}
              note={noteOf(day)}
              value={formatMoney(day.netPaise)}
              tone={day.netPaise < 0 ? 'accent' : 'text'}
              onPress={() => onOpenDay(day.day)}
            />
          ))}
        <FigureLine
          sign="="
          label={t('reports.monthNet')}
          note={noteOf(summary)}
          value={formatMoney(summary.netPaise)}
        />
      </Card>
    </Section>
  );
}
