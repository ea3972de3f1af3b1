import {
  addPayment,
  dayOf,
  editPayment,
  isWalkIn,
  listLinkableOrders,
  METHODS,
  QUANTITIES,
  readRow,
  settledPaiseOf,
  toTyped,
  type AmountsDue,
  type Books,
  type Mill,
  type Payment,
  type Rounder,
} from '@mill/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField, NoteField } from '../../components/form/fields';
import { typedNote, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { useBooks } from '../../data/books';
import { millQuery } from '../../data/queries';
import { queryKeys } from '../../data/queryKeys';
import { query, readNow, useFreshRead, useRead } from '../../data/useRead';
import { formatShortDate } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import { formatKg } from '../../i18n/weights';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { CustomerFirstForm, readStartAhead } from '../../shared/customers/CustomerFirstForm';
import { DayField } from '../../shared/days/dayFields';
import { PaymentFields } from '../../shared/tender/PaymentFields';
import { duesQuery, rounderFor, roundsToSchema, typedTender, type Till } from '../../shared/tender/tender';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';

const schema = z.object({
  customerId: z.string(),
  amountPaise: typedQuantity(QUANTITIES.amount),
  roundsTo: roundsToSchema,
  method: z.enum(METHODS),
  orderId: z.string().nullable(),
  day: z.string().optional(),
  note: typedNote,
});

const linkableOrdersQuery = (customerId: string, linkedId: string | null) =>
  query(queryKeys.linkableOrders(customerId, linkedId), (books) => listLinkableOrders(books, customerId, linkedId));

function OrderField({ customerId, linkedId }: { customerId: string; linkedId: string | null }) {
  const orders = useRead(linkableOrdersQuery(customerId, linkedId)).data;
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

/** A payment that was rounded is measured against what it settled then, whatever has been charged since. */
function tillFor(dues: AmountsDue, rounder: Rounder, held: Payment | null): Till {
  if (!held?.roundOffPaise) return { dues, rounder };
  const limitPaise = Math.max(rounder.limitPaise, Math.abs(held.roundOffPaise));
  return { dues: { ...dues, job: settledPaiseOf(held) }, rounder: { ...rounder, limitPaise } };
}

const firstPayer = (payment: Payment | null, params: Routes['PaymentForm']) => ({
  customerId: payment?.customerId ?? params.customerId ?? '',
  orderId: payment?.orderId ?? params.orderId ?? null,
});

interface PaymentFormProps {
  payment: Payment | null;
  mill: Mill;
  params: Routes['PaymentForm'];
}

function PaymentForm({ payment, mill, params }: PaymentFormProps) {
  const books = useBooks();
  const newId = useNewId();
  const first = firstPayer(payment, params);
  const entryForm = useScreenForm({
    schema,
    initial: {
      ...first,
      amountPaise: payment ? toTyped(QUANTITIES.amount, payment.amountPaise) : '',
      roundsTo: payment?.roundOffPaise ? ('job' as const) : null,
      method: payment?.method ?? 'cash',
      day: payment ? dayOf(payment.paidAt) : undefined,
      note: payment?.note ?? '',
    },
    save({ roundsTo, ...values }, { roundsTo: newDue, ...changes }): Promise<void> {
      const { roundOffPaise } = typedTender(values.amountPaise, roundsTo, till);
      if (!payment) return addPayment(books, newId, { ...values, roundOffPaise });
      const isRoundedAfresh = [newDue, changes.amountPaise, changes.customerId].some((value) => value !== undefined);
      return editPayment(books, payment.id, isRoundedAfresh ? { ...changes, roundOffPaise } : changes);
    },
  });
  const [customerId, orderId] = useWatch({ control: entryForm.form.control, name: ['customerId', 'orderId'] });
  const isSamePayer = customerId === first.customerId;
  const dues = useRead(duesQuery({ customerId, orderId }, payment?.id)).data;
  const till: Till | undefined = dues && tillFor(dues, rounderFor(books, mill), isSamePayer ? payment : null);
  return (
    <CustomerFirstForm {...entryForm} withoutWalkIn isDisabled={!till}>
      <PaymentFields label={t('fields.amount')} till={till} withoutChips={!!payment} />
      {!isWalkIn(customerId) && <OrderField customerId={customerId} linkedId={isSamePayer ? first.orderId : null} />}
      <DayField />
      <NoteField />
    </CustomerFirstForm>
  );
}

export async function readPaymentStart(books: Books, params: Routes['PaymentForm']) {
  const payment = params.id ? await readRow(books, 'payments', params.id) : null;
  const { customerId, orderId } = firstPayer(payment, params);
  await readStartAhead(books, customerId, [
    duesQuery({ customerId, orderId }, params.id),
    linkableOrdersQuery(customerId, orderId),
  ]);
  return { payment, mill: await readNow(books, millQuery) };
}

export function PaymentFormScreen({ route: { params } }: ScreenProps<'PaymentForm'>) {
  const start = useFreshRead((books) => readPaymentStart(books, params));
  return <Loaded query={start}>{(found) => <PaymentForm {...found} params={params} />}</Loaded>;
}
