import { formatMoney, type Entry, type EntryKind } from '@mill/core';
import { t } from 'i18next';

function wordFor(kind: EntryKind, paise: number) {
  if (kind === 'opening') return paise < 0 ? 'advance' : 'opening';
  if (kind === 'cancelled' || kind === 'ground' || kind === 'delivery') return 'charge';
  return kind;
}

/** An entry's money, such as "Paid ₹100.00". It reads the same in a ledger and in Reports. */
export function describeAmount({ kind, paise }: Pick<Entry, 'kind' | 'paise'>): string | undefined {
  if (paise === null) return undefined;
  return t(`entryAmounts.${wordFor(kind, paise)}`, { amount: formatMoney(Math.abs(paise)) });
}

export function describeRoundOff(paise: number | null): string | undefined {
  if (!paise) return undefined;
  return t(paise > 0 ? 'entryAmounts.roundedOff' : 'entryAmounts.roundedUp', { amount: formatMoney(Math.abs(paise)) });
}
