import { dayOf, formatMoney, formatRate, type AdjustmentKind, type Method, type NamedChange } from '@mill/core';
import { t } from 'i18next';
import { storedNameOf } from '../../i18n/customerName';
import { formatEntryDate } from '../../i18n/dates';
import { formatKg } from '../../i18n/weights';
import { describeRoundOff } from '../tender/tender';

type FieldChange = NamedChange['fields'][number];

function fromTo<Value>(field: string, { before, after }: FieldChange, format: (value: Value) => string): string {
  const shown = (value: unknown) => (value === null ? t('history.none') : format(value as Value));
  return t('history.line', { field, before: shown(before), after: shown(after) });
}

/** Undefined for a field that only the app sets, and for a time that moved within its day. */
function lineFor(change: FieldChange): string | undefined {
  const { field, before, after } = change;
  switch (field) {
    case 'deleted':
      return t(after ? 'history.deleted' : 'history.broughtBack');
    case 'cancelledAt':
      return t(after === null ? 'history.uncancelled' : 'history.cancelled');
    case 'orderId':
      return t('history.movedOrder');
    case 'customerId':
      return fromTo(t('fields.customer'), change, storedNameOf);
    case 'note':
      return fromTo(t('entry.note'), change, (note: string) => note || t('history.none'));
    case 'amountPaise':
      return fromTo(t('fields.amount'), change, formatMoney);
    case 'roundOffPaise':
      return fromTo(t('tender.roundOff'), change, (paise: number) => describeRoundOff(paise) || t('history.none'));
    case 'extraPaise':
      return fromTo(t('fields.extra'), change, formatMoney);
    case 'rateMilliPerKg':
      return fromTo(t('fields.rate'), change, formatRate);
    case 'wheatGrams':
      return fromTo(t('fields.wheat'), change, formatKg);
    case 'flourProducedGrams':
      return fromTo(t('fields.flourProduced'), change, formatKg);
    case 'flourGrams':
      return fromTo(t('fields.flourHandedOver'), change, formatKg);
    case 'method':
      return fromTo(t('fields.method'), change, (method: Method) => t(`methods.${method}`));
    case 'kind':
      return fromTo(t('history.kind'), change, (kind: AdjustmentKind) => t(`kinds.${kind}`));
    case 'completes':
      return t(after ? 'delivery.complete' : 'delivery.later');
  }
  if (!field.endsWith('At')) return undefined;
  const isSameDay = before !== null && after !== null && dayOf(before as number) === dayOf(after as number);
  if (isSameDay) return undefined;
  return fromTo(t(field === 'groundAt' ? 'history.groundOn' : 'fields.date'), change, formatEntryDate);
}

/** One line for each thing that a change did, such as "Amount: ₹300.00 → ₹30.00". */
export const describeChange = ({ fields }: NamedChange): string[] => fields.flatMap((field) => lineFor(field) ?? []);
