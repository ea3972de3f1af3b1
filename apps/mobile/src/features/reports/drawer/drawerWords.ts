import {
  CASH_FLOWS,
  formatMoney,
  formatSignedMoney,
  stepPeriod,
  type CashFlow,
  type Day,
  type DrawerDay,
  type DrawerMonth,
  type Flows,
  type Summary,
  type UnevenDay,
} from '@mill/core';
import { t } from 'i18next';
import type { Tone } from '../../../design/tokens';
import { formatShortDate } from '../../../i18n/dates';

export function describeOver(overPaise: number): string {
  if (!overPaise) return t('drawer.right');
  return t(overPaise < 0 ? 'drawer.shortBy' : 'drawer.overBy', { amount: formatMoney(Math.abs(overPaise)) });
}

/** Cash that is over is as much a fault as cash that is short. */
export function toneOfOver(overPaise: number): Tone {
  if (!overPaise) return 'primary';
  return overPaise < 0 ? 'danger' : 'accent';
}

/** A count's result, as a line under it. */
export function verdictOf(overPaise: number) {
  const tone = toneOfOver(overPaise);
  if (!overPaise) return { label: t('drawer.result'), value: t('drawer.right'), tone };
  return { label: t(overPaise < 0 ? 'drawer.short' : 'drawer.over'), value: formatMoney(Math.abs(overPaise)), tone };
}

export const describeUnevenDay = ({ day, overPaise }: UnevenDay) =>
  t('drawer.month.day', { date: formatShortDate(day).replace(/ /g, '\u00a0'), result: describeOver(overPaise) });

/** The month's short or over. Its days can cancel out, which is not the same as being right. */
export function describeMonthOver({ checkedDays, overPaise }: DrawerMonth): string {
  if (!checkedDays) return t('drawer.month.notCounted');
  return overPaise ? describeOver(overPaise) : formatMoney(0);
}

export const dayBefore = (day: Day) => stepPeriod({ unit: 'day', day }, -1, day).day;

/** Whether the morning's cash rests on days that nobody counted. */
export function isMorningWorkedOut({ day, base }: DrawerDay): boolean {
  if (!base) return false;
  if (base.kind === 'morning') return base.day !== day;
  return base.day !== dayBefore(day);
}

export function describeMorning(drawer: DrawerDay): { value: string; note?: string } {
  const { base, morningPaise } = drawer;
  if (!base || morningPaise === null) return { value: t('drawer.morning.unknown') };
  const value = formatMoney(morningPaise);
  if (isMorningWorkedOut(drawer))
    return { value, note: t('drawer.morning.workedOut', { date: formatShortDate(base.day) }) };
  return { value, note: base.kind === 'morning' ? t('drawer.morning.typed') : undefined };
}

/** The end of the day's sum. Without the morning's cash, only the change is known. */
export const describeExpected = ({ expectedPaise, flows }: DrawerDay) =>
  expectedPaise === null
    ? { label: t('drawer.sinceMorning'), value: formatSignedMoney(flows.netPaise) }
    : { label: t('drawer.expected'), value: formatMoney(expectedPaise) };

/** Each flow that moved money, and those that are shown even at 0. */
export const flowLines = (flows: Omit<Flows, 'netPaise'>, always: CashFlow[] = []) =>
  CASH_FLOWS.filter((flow) => flows[`${flow}Paise`] || always.includes(flow)).map((flow) => ({
    flow,
    label: t(`drawer.flows.${flow}`),
    value: formatMoney(flows[`${flow}Paise`]),
  }));

export const monthFlowsOf = ({ cash }: Summary['byMethod'], { putInPaise, takenHomePaise }: DrawerMonth) => ({
  cashInPaise: cash.takenPaise,
  cashOutPaise: cash.refundsPaise + cash.expensesPaise,
  putInPaise,
  takenHomePaise,
});
