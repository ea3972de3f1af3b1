import {
  formatMoney,
  formatRate,
  MONEY_KINDS,
  sideOfBalance,
  type Day,
  type LedgerLine,
  type Statement,
} from '@mill/core';
import { t } from 'i18next';
import { formatDate, formatEntryDate } from '../../i18n/dates';
import { describeBalance, dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import { describeAmount, describeRoundOff } from '../../shared/entries/amountWords';

const INDENT = '\n   ';

function chargeWords({ changePaise, grams, rateMilliPerKg, extraPaise }: LedgerLine): string {
  return t(extraPaise ? 'statement.chargedWithExtra' : 'statement.charged', {
    amount: formatMoney(changePaise),
    weight: formatKg(grams!),
    rate: formatRate(rateMilliPerKg!),
    extra: formatMoney(extraPaise!),
  });
}

function weightWords({ grams, isAssumed }: LedgerLine): string | false {
  if (grams === null) return false;
  return isAssumed ? t('order.about', { weight: formatKg(grams) }) : formatKg(grams);
}

function lineText(line: LedgerLine): string {
  const { at, kind, method, roundOffPaise, balancePaise } = line;
  const what = dotted(formatEntryDate(at), t(`kinds.${kind}`), method && t(`methods.${method}`));
  if (!MONEY_KINDS.includes(kind)) return dotted(what, weightWords(line));
  const money = kind === 'charge' ? chargeWords(line) : dotted(describeAmount(line), describeRoundOff(roundOffPaise));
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

/** It ends with today's balance, so that an old month's is never taken for what is to pay now. */
export function statementText(heading: StatementHeading, statement: Statement, todayPaise: number): string {
  const { mill, customer, village, span, lastDay } = heading;
  const { closingPaise } = statement;
  const debtOf = (paise: number) => ({ mill, customer, amount: formatMoney(Math.abs(paise)) });
  const endings = [
    lastDay &&
      t(`statement.then.${sideOfBalance(closingPaise)}`, { ...debtOf(closingPaise), date: formatDate(lastDay) }),
    t(`statement.now.${sideOfBalance(todayPaise)}`, debtOf(todayPaise)),
  ];
  return [
    [mill, t('statement.title', { customer: dotted(customer, village) }), span].join('\n'),
    t('statement.opening', { balance: describeBalance(statement.openingPaise) }),
    statement.lines.map(lineText).join('\n') || t('statement.noEntries'),
    endings.filter(Boolean).join('\n'),
  ].join('\n\n');
}
