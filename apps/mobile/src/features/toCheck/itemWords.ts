import {
  formatMoney,
  formatRate,
  kindOf,
  type EntryTable,
  type OrderWithState,
  type Subject,
  type ToCheck,
} from '@mill/core';
import { t } from 'i18next';
import { storedNameOf } from '../../i18n/customerName';
import { formatEntryDate } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import { describeChange } from '../../shared/entries/changeWords';

/** What happened, in a sentence, and the words on the buttons that settle it. */
export interface ItemWords {
  says: string;
  /** Lines under the sentence, where it needs them. */
  details?: string[];
  /** The button that puts it right. */
  mend?: string;
  /** The button that lets it stand. */
  stand?: string;
}

const figuresOf = (order: OrderWithState) => ({
  wheat: formatKg(order.wheatGrams),
  flour: formatKg(order.flourProducedGrams ?? 0),
  delivered: formatKg(order.flourDeliveredGrams),
  rate: formatRate(order.rateMilliPerKg),
  charge: formatMoney(order.chargePaise),
});

function entryLine(subject: Subject, customerName: string | null): string {
  const entry = subject as Subject & { table: EntryTable };
  const { table, row } = entry;
  const weightGrams = table === 'orders' ? row.wheatGrams : table === 'deliveries' ? row.flourGrams : undefined;
  const figure = 'amountPaise' in row ? formatMoney(row.amountPaise) : formatKg(weightGrams!);
  return dotted(customerName && storedNameOf(customerName), t(`kinds.${kindOf(entry)}`), figure);
}

export function wordsFor(item: ToCheck): ItemWords {
  const people = {
    customer: storedNameOf(item.customerName ?? t('customers.unknown')),
    member: item.memberName ?? t('toCheck.someone'),
  };
  const leave = t('toCheck.leave');
  switch (item.kind) {
    case 'offRate': {
      const values = { ...people, ...figuresOf(item.order), millRate: formatRate(item.millRateMilliPerKg) };
      return {
        says: t('toCheck.offRate.says', values),
        mend: t('toCheck.offRate.mend', values),
        stand: t('toCheck.offRate.stand', values),
      };
    }
    case 'flourAboveWheat':
    case 'deliveredAboveFlour':
      return { says: t(`toCheck.${item.kind}`, { ...people, ...figuresOf(item.order) }) };
    case 'deliveredTwice':
    case 'sameFlour': {
      const values = { ...people, ...figuresOf(item.order), weight: formatKg(item.delivery.flourGrams) };
      const stand = item.kind === 'sameFlour' ? t('toCheck.bothRight') : undefined;
      const says = t(`toCheck.${item.kind}`, values);
      if (!item.payment) return { says, mend: t('toCheck.deleteLast', values), stand };
      const mend = t('toCheck.deleteLastAndPayment', { ...values, amount: formatMoney(item.payment.amountPaise) });
      return { says, details: [t('toCheck.paidTwice')], mend, stand };
    }
    case 'cancellationOutranked':
    case 'deletionOutranked':
      return {
        says: t(`toCheck.${item.kind}`, { ...people, ...figuresOf(item.order) }),
        stand: t('toCheck.keepOrder'),
      };
    case 'stepsOutOfOrder':
      return { says: t('toCheck.stepsOutOfOrder', { ...people, ...figuresOf(item.order) }), stand: leave };
    case 'strayPayment': {
      const name = item.order.deleted ? 'paidForDeleted' : 'movedPayment';
      const other = storedNameOf(item.orderCustomerName ?? t('customers.unknown'));
      const says = t(`toCheck.${name}.says`, { ...people, other, amount: formatMoney(item.payment.amountPaise) });
      return { says, mend: t(`toCheck.${name}.mend`), stand: leave };
    }
    case 'writeOff': {
      const name = item.paise > 0 ? 'writeOff' : 'writeBack';
      const values = { ...people, amount: formatMoney(item.paise) };
      return { says: t(`toCheck.${name}.says`, values), mend: t(`toCheck.${name}.mend`, values), stand: leave };
    }
    case 'refused':
      return {
        says: t('toCheck.refused.says', people),
        details: [entryLine(item.subject, item.customerName), ...describeChange(item.change)],
        mend: t('toCheck.refused.mend'),
        stand: leave,
      };
    case 'date':
      return {
        says: t('toCheck.date.says', { ...people, date: formatEntryDate(item.at) }),
        details: [entryLine(item.subject, item.customerName)],
        stand: t('toCheck.date.stand'),
      };
  }
}
