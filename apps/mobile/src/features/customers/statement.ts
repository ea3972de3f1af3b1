import {
  ALL_TIME,
  dayOf,
  formatSignedMoney,
  nowIn,
  rangeOf,
  readMillSettings,
  readStatement,
  stepPeriod,
  type Books,
  type Customer,
  type LedgerLine,
  type Period,
  type Statement,
} from '@mill/core';
import { t } from 'i18next';
import { ask, attempt } from '../../components/questions';
import { formatDate, formatEntryDate, formatPeriod } from '../../i18n/dates';
import { describeBalance, dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import { shareText } from '../../native/shareText';

function lineText({ at, kind, grams, method, changePaise, balancePaise }: LedgerLine): string {
  const what = dotted(
    formatEntryDate(at),
    t(`kinds.${kind}`),
    grams !== null && formatKg(grams),
    method && t(`methods.${method}`),
  );
  return changePaise ? `${what}\n   ${formatSignedMoney(changePaise)} → ${describeBalance(balancePaise)}` : what;
}

function statementText(heading: string[], { openingPaise, lines, closingPaise }: Statement): string {
  return [
    heading.join('\n'),
    `${t('statement.opening')}: ${describeBalance(openingPaise)}`,
    lines.map(lineText).join('\n') || t('statement.noEntries'),
    `${t('statement.closing')}: ${describeBalance(closingPaise)}`,
  ].join('\n\n');
}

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
    const today = dayOf(nowIn(books));
    const thisMonth: Period = { unit: 'month', day: today };
    const month = span === 'lastMonth' ? stepPeriod(thisMonth, -1, today) : thisMonth;
    const isEverything = span === 'everything';
    const heading = [
      (await readMillSettings(books)).name,
      t('statement.title', { customer: dotted(customer.name, customer.village) }),
      isEverything ? t('statement.upTo', { date: formatDate(today) }) : formatPeriod(month),
    ];
    await shareText(
      statementText(heading, await readStatement(books, customer.id, isEverything ? ALL_TIME : rangeOf(month))),
    );
  });
}
