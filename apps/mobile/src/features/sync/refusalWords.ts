import { formatMoney, formatRate, type Refusal } from '@mill/core';
import { t } from 'i18next';
import { storedNameOf } from '../../i18n/customerName';
import { dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';

function valuesOf({ table, row }: Refusal): (string | false | null)[] {
  switch (table) {
    case 'customers':
      return [t('fields.customer'), row.name, row.village, row.phone, row.notes];
    case 'orders':
      return [
        t('titles.Order'),
        t('order.wheatAtRate', { wheat: formatKg(row.wheatGrams), rate: formatRate(row.rateMilliPerKg) }),
        row.extraPaise > 0 && `${t('fields.extra')} ${formatMoney(row.extraPaise)}`,
        row.flourProducedGrams !== null && `${t('fields.flourProduced')} ${formatKg(row.flourProducedGrams)}`,
        row.cancelledAt !== null && t('statuses.cancelled'),
        row.note,
      ];
    case 'deliveries':
      return [t('kinds.delivery'), formatKg(row.flourGrams)];
    case 'payments':
      return [t('kinds.payment'), formatMoney(row.amountPaise), t(`methods.${row.method}`), row.note];
    case 'adjustments':
      return [t(`kinds.${row.kind}`), formatMoney(row.amountPaise), row.note];
    case 'expenses':
      return [t(`categories.${row.category}`), formatMoney(row.amountPaise), row.note];
    case 'drawerRecords':
      return [t(`drawer.kinds.${row.kind}`), formatMoney(row.amountPaise), row.note];
    default:
      return [t('titles.Settings')];
  }
}

/** The refused row as the user had written it, so that it can be entered again. */
export const describeRefusedRow = (refusal: Refusal) =>
  dotted(
    'deleted' in refusal.row && refusal.row.deleted && t('standings.deleted'),
    refusal.customerName && storedNameOf(refusal.customerName),
    ...valuesOf(refusal),
  );
