import {
  addPayment,
  dayOf,
  editPayment,
  listOrders,
  METHODS,
  QUANTITIES,
  readRow,
  toTyped,
  type Payment,
} from '@mill/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField, MethodField, NoteField, QuantityField } from '../../components/form/fields';
import { typedNote, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { useBooks } from '../../data/books';
import { useRead, useRowToCorrect } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { formatShortDate } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { CustomerFirstForm } from '../../shared/customers/CustomerFirstForm';
import { DueChip } from '../../shared/customers/DueChip';
import { DayField } from '../../shared/days/dayFields';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';

const ORDERS_OFFERED = 3;

const schema = z.object({
  customerId: z.string(),
  amountPaise: typedQuantity(QUANTITIES.amount),
  method: z.enum(METHODS),
  orderId: z.string().nullable(),
  day: z.string().optional(),
  note: typedNote,
});

/** The customer's latest orders, and the linked one however old it is. */
function OrderField({ customerId, linkedId }: { customerId: string; linkedId: string | null }) {
  const { t } = useTranslation();
  const { data: orders } = useRead(queryKeys.linkableOrders(customerId, linkedId), async (books) => {
    const latest = (await listOrders(books, { customerId })).items.slice(0, ORDERS_OFFERED);
    const isMissing = linkedId && !latest.some(({ id }) => id === linkedId);
    return isMissing
      ? [...latest, await readRow(books, 'orders', linkedId)].filter((order) => order.customerId === customerId)
      : latest;
  });
  if (!orders?.length) return null;
  const options = orders.map((order) => ({
    value: order.id,
    label: dotted(formatShortDate(order.receivedAt), formatKg(order.wheatGrams)),
  }));
  return (
    <ChoiceField
      name="orderId"
      label={t('payment.order')}
      options={[{ value: null, label: t('payment.noOrder') }, ...options]}
    />
  );
}

function PaymentForm({ payment, params }: { payment: Payment | null; params: Routes['PaymentForm'] }) {
  const { t } = useTranslation();
  const books = useBooks();
  const newId = useNewId();
  const linkedId = payment?.orderId ?? params.orderId ?? null;
  const entryForm = useScreenForm({
    schema,
    initial: {
      customerId: payment?.customerId ?? params.customerId ?? '',
      amountPaise: payment ? toTyped(QUANTITIES.amount, payment.amountPaise) : '',
      method: payment?.method ?? 'cash',
      orderId: linkedId,
      day: payment ? dayOf(payment.paidAt) : undefined,
      note: payment?.note ?? '',
    },
    save: (values, changes) => (payment ? editPayment(books, payment.id, changes) : addPayment(books, newId, values)),
  });
  const customerId = useWatch({ control: entryForm.form.control, name: 'customerId' });
  return (
    <CustomerFirstForm {...entryForm}>
      <QuantityField name="amountPaise" label={t('fields.amount')} quantity={QUANTITIES.amount} autoFocus />
      {!payment && <DueChip customerId={customerId} />}
      <MethodField />
      <OrderField customerId={customerId} linkedId={linkedId} />
      <DayField />
      <NoteField />
    </CustomerFirstForm>
  );
}

export function PaymentFormScreen({ route: { params } }: ScreenProps<'PaymentForm'>) {
  return (
    <Loaded query={useRowToCorrect('payments', params.id)}>
      {(payment) => <PaymentForm payment={payment} params={params} />}
    </Loaded>
  );
}
