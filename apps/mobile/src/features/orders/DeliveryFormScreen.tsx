import {
  dayOf,
  deliverOrder,
  editDelivery,
  flourHeldGrams,
  formatKg,
  METHODS,
  QUANTITIES,
  readRow,
  toTyped,
  type Delivery,
  type Job,
} from '@mill/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField, DayField, MethodField, QuantityField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { soFar, typedQuantity } from '../../components/form/schemas';
import { useNewId, useScreenForm } from '../../components/form/useScreenForm';
import { Loaded } from '../../components/Page';
import { useFreshRead } from '../../data/queries';
import type { ScreenProps } from '../../navigation/routes';
import { useBooks } from '../../session/sessionState';
import { DueChip } from '../entries/DueChip';

const schema = z.object({
  flourGrams: typedQuantity(QUANTITIES.handOver),
  completes: z.boolean(),
  amountPaise: typedQuantity(QUANTITIES.optionalAmount),
  method: z.enum(METHODS),
  day: z.string().optional(),
});

function DeliveryForm({ job, delivery }: { job: Job; delivery: Delivery | null }) {
  const { t } = useTranslation();
  const books = useBooks();
  const newId = useNewId();
  const heldGrams = flourHeldGrams(job);
  const entryForm = useScreenForm({
    schema,
    initial: {
      flourGrams: toTyped(QUANTITIES.handOver, delivery?.flourGrams ?? heldGrams),
      completes: delivery?.completes ?? false,
      amountPaise: '',
      method: 'cash' as const,
      day: delivery ? dayOf(delivery.deliveredAt) : undefined,
    },
    save: ({ amountPaise, method, ...handOver }, changes) =>
      delivery
        ? editDelivery(books, delivery.id, changes)
        : deliverOrder(books, newId, {
            ...handOver,
            orderId: job.id,
            payment: amountPaise ? { amountPaise, method } : undefined,
          }),
  });
  const [flour, amount] = useWatch({ control: entryForm.form.control, name: ['flourGrams', 'amountPaise'] });
  const leavesFlour = !!delivery || (soFar(QUANTITIES.handOver, flour) ?? heldGrams) < heldGrams;
  const endings = [false, true].map((value) => ({ value, label: t(value ? 'delivery.complete' : 'delivery.later') }));
  return (
    <Form {...entryForm}>
      <QuantityField
        name="flourGrams"
        label={t('fields.flourHandedOver')}
        hint={!delivery && t('delivery.held', { flour: formatKg(heldGrams) })}
        quantity={QUANTITIES.handOver}
        autoFocus
      />
      {leavesFlour && <ChoiceField name="completes" label={t('delivery.rest')} options={endings} />}
      {!delivery && (
        <>
          <QuantityField name="amountPaise" label={t('delivery.payment')} quantity={QUANTITIES.optionalAmount} />
          <DueChip customerId={job.customerId} />
          {!!amount && <MethodField />}
        </>
      )}
      <DayField />
    </Form>
  );
}

export function DeliveryFormScreen({ route: { params } }: ScreenProps<'DeliveryForm'>) {
  const start = useFreshRead(async (books) => ({
    job: await readRow(books, 'orders', params.orderId),
    delivery: params.id ? await readRow(books, 'deliveries', params.id) : null,
  }));
  return <Loaded query={start}>{(found) => <DeliveryForm {...found} />}</Loaded>;
}
