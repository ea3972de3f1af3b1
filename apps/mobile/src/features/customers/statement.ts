import {
  ALL_TIME,
  daysOf,
  rangeOf,
  readCustomer,
  readMillSettings,
  readStatement,
  stepPeriod,
  type Books,
  type Customer,
  type Period,
} from '@mill/core';
import { t } from 'i18next';
import { ask, attempt } from '../../components/questions';
import { todayIn } from '../../data/today';
import { customerNameOf } from '../../i18n/customerName';
import { formatDate, formatPeriod } from '../../i18n/dates';
import { shareText } from '../../native/shareText';
import { statementText } from './statementText';

const SPANS = ['thisMonth', 'lastMonth', 'everything'] as const;

export function shareStatement(books: Books, customer: Customer): Promise<void> {
  return attempt(async () => {
    const answers = SPANS.map((value) => ({
      value,
      kind: 'tinted' as const,
      icon: 'calendar-month-outline' as const,
      label: t(`statement.${value}`),
    }));
    const span = await ask({ title: t('statement.share'), answers });
    if (!span) return;
    const today = todayIn(books);
    const thisMonth: Period = { unit: 'month', day: today };
    const month = span === 'lastMonth' ? stepPeriod(thisMonth, -1, today) : thisMonth;
    const isEverything = span === 'everything';
    const heading = {
      mill: (await readMillSettings(books)).name,
      customer: customerNameOf(customer.id, customer.name),
      village: customer.village,
      span: isEverything ? t('statement.upTo', { date: formatDate(today) }) : formatPeriod(month),
      lastDay: span === 'lastMonth' ? daysOf(month).pop() : undefined,
    };
    const statement = await readStatement(books, customer.id, isEverything ? ALL_TIME : rangeOf(month));
    const { balancePaise } = await readCustomer(books, customer.id);
    await shareText(statementText(heading, statement, balancePaise));
  });
}
