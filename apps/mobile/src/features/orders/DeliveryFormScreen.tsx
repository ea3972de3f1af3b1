import {
  dayOf,
  deliverOrder,
  editDelivery,
  flourHeldGrams,
  METHODS,
  QUANTITIES,
  readRow,
  toTyped,
  type Delivery,
  type OrderWithState,
} from '@mill/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField, MethodField, QuantityField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { soFar, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { useBooks } from '../../data/books';
import { useFreshRead } from '../../data/queries';
import { formatKg } from '../../i18n/weights';
import type { ScreenProps } from '../../navigation/routes';
import { DueChip } from '../../shared/customers/DueChip';
import { DayField } from '../../shared/days/dayFields';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';

const schema = z.object({
  flourGrams: typedQuantity(QUANTITIES.deliveredWeight),
  completes: z.boolean(),
  amountPaise: typedQuantity(QUANTITIES.optionalAmount),
  method: z.enum(METHODS),
  day: z.string().optional(),
});

function DeliveryForm({ order, delivery }: { order: OrderWithState; delivery: Delivery | null }) {
  const { t } = useTranslation();
  const books = useBooks();
  const newId = useNewId();
  const heldGrams = flourHeldGrams(order);
  const entryForm = useScreenForm({
    schema,
    initial: {
      flourGrams: toTyped(QUANTITIES.deliveredWeight, delivery?.flourGrams ?? heldGrams),
      completes: delivery?.completes ?? false,
      amountPaise: '',
      method: 'cash' as const,
      day: delivery ? dayOf(delivery.deliveredAt) : undefined,
    },
    save: ({ amountPaise, method, ...values }, changes) =>
      delivery
        ? editDelivery(books, delivery.id, changes)
        : deliverOrder(books, newId, {
            ...values,
            orderId: order.id,
            payment: amountPaise ? { amountPaise, method } : undefined,
          }),
  });
  const [flour, amount] = useWatch({ control: entryForm.form.control, name: ['flourGrams', 'amountPaise'] });
  const leavesFlour = !!delivery || (soFar(QUANTITIES.deliveredWeight, flour) ?? heldGrams) < heldGrams;
  const endings = [false, true].map((value) => ({ value, label: t(value ? 'delivery.complete' : 'delivery.later') }));
  return (
    <Form {...entryForm}>
      <QuantityField
        name="flourGrams"
        label={t('fields.flourHandedOver')}
        hint={!delivery && t('delivery.held', { flour: formatKg(heldGrams) })}
        quantity={QUANTITIES.deliveredWeight}
        autoFocus
      />
      {leavesFlour && <ChoiceField name="completes" label={t('delivery.rest')} options={endings} />}
      {!delivery && (
        <>
          <QuantityField name="amountPaise" label={t('delivery.payment')} quantity={QUANTITIES.optionalAmount} />
          <DueChip customerId={order.customerId} />
          {!!amount && <MethodField />}
        </>
      )}
      <DayField />
    </Form>
  );
}

export function DeliveryFormScreen({ route: { params } }: ScreenProps<'DeliveryForm'>) {
  const start = useFreshRead(async (books) => ({
    order: await readRow(books, 'orders', params.orderId),
    delivery: params.id ? await readRow(books, 'deliveries', params.id) : null,
  }));
  return <Loaded query={start}>{(found) => <DeliveryForm {...found} />}</Loaded>;
}
