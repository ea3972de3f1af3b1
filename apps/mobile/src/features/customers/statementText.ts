import { formatMoney, formatRate, type Day, type LedgerLine, type Statement } from '@mill/core';
import { t } from 'i18next';
import { formatDate, formatEntryDate } from '../../i18n/dates';
import { describeBalance, dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';

const INDENT = '\n   ';

function chargeWords({ changePaise, grams, rateMilliPerKg, extraPaise }: LedgerLine): string {
  return t(extraPaise ? 'statement.chargedWithExtra' : 'statement.charged', {
    amount: formatMoney(changePaise),
    weight: formatKg(grams!),
    rate: formatRate(rateMilliPerKg!),
    extra: formatMoney(extraPaise!),
  });
}

function paymentWords({ paise, roundOffPaise }: LedgerLine): string {
  const amount = formatMoney(paise!);
  if (!roundOffPaise) return t('statement.paid', { amount });
  const roundOff = formatMoney(Math.abs(roundOffPaise));
  return t(roundOffPaise > 0 ? 'statement.paidRoundedDown' : 'statement.paidRoundedUp', { amount, roundOff });
}

/** What the entry did to the balance, in words and with no signs. Nothing, for one that moves no money. */
function moneyWords(line: LedgerLine): string | undefined {
  const { kind, changePaise } = line;
  const amount = formatMoney(Math.abs(changePaise));
  switch (kind) {
    case 'charge':
      return chargeWords(line);
    case 'payment':
      return paymentWords(line);
    case 'opening':
      return t(changePaise < 0 ? 'statement.advanceInPaperBook' : 'statement.owedInPaperBook', { amount });
    case 'writeOff':
    case 'writeBack':
    case 'refund':
      return t(`statement.${kind}`, { amount });
    default:
      return undefined;
  }
}

function lineText(line: LedgerLine): string {
  const { at, kind, grams, method, balancePaise } = line;
  const what = dotted(formatEntryDate(at), t(`kinds.${kind}`), method && t(`methods.${method}`));
  const money = moneyWords(line);
  if (!money) return dotted(what, grams !== null && formatKg(grams));
  return [what, money, t('statement.balance', { balance: describeBalance(balancePaise) })].join(INDENT);
}

interface StatementHeading {
  mill: string;
  customer: string;
  village: string | null;
  span: string;
  /** Of a month that is over. */
  lastDay?: Day;
}

const sideOf = (paise: number) => (paise > 0 ? 'owed' : paise < 0 ? 'advance' : 'settled');

/** It ends with today's balance, so that an old month's is never taken for what is to pay now. */
export function statementText(heading: StatementHeading, statement: Statement, todayPaise: number): string {
  const { mill, customer, village, span, lastDay } = heading;
  const { closingPaise } = statement;
  const debtOf = (paise: number) => ({ mill, customer, amount: formatMoney(Math.abs(paise)) });
  const endings = [
    lastDay && t(`statement.then.${sideOf(closingPaise)}`, { ...debtOf(closingPaise), date: formatDate(lastDay) }),
    t(`statement.now.${sideOf(todayPaise)}`, debtOf(todayPaise)),
  ];
  return [
    [mill, t('statement.title', { customer: dotted(customer, village) }), span].join('\n'),
    t('statement.opening', { balance: describeBalance(statement.openingPaise) }),
    statement.lines.map(lineText).join('\n') || t('statement.noEntries'),
    endings.filter(Boolean).join('\n'),
  ].join('\n\n');
}
