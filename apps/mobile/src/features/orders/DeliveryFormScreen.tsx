import {
  dayOf,
  deliverOrder,
  editDelivery,
  flourHeldGrams,
  isFlourAssumed,
  METHODS,
  QUANTITIES,
  readMillSettings,
  readPayersDues,
  readRow,
  toTyped,
  type AmountsDue,
  type Delivery,
  type Mill,
  type OrderWithState,
} from '@mill/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChoiceField, QuantityField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { soFar, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { useBooks } from '../../data/books';
import { useFreshRead } from '../../data/useRead';
import { formatKg } from '../../i18n/weights';
import type { ScreenProps } from '../../navigation/routes';
import { CustomerCard } from '../../shared/customers/CustomerRow';
import { DayField } from '../../shared/days/dayFields';
import { PaymentFields } from '../../shared/tender/PaymentFields';
import { rounderFor, roundsToSchema, typedTender } from '../../shared/tender/tender';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';
import { needsName } from './finishing';
import { useRequireName } from './useAskForName';

const schema = z.object({
  flourGrams: typedQuantity(QUANTITIES.deliveredWeight),
  completes: z.boolean(),
  amountPaise: typedQuantity(QUANTITIES.optionalAmount),
  roundsTo: roundsToSchema,
  method: z.enum(METHODS),
  day: z.string().optional(),
});

interface DeliveryFormProps {
  order: OrderWithState;
  delivery: Delivery | null;
  dues: AmountsDue;
  mill: Mill;
}

function DeliveryForm({ order, delivery, dues, mill }: DeliveryFormProps) {
  const books = useBooks();
  const newId = useNewId();
  const requireName = useRequireName();
  const till = { dues, rounder: rounderFor(books, mill) };
  const heldGrams = flourHeldGrams(order);
  const entryForm = useScreenForm({
    schema,
    initial: {
      flourGrams: toTyped(QUANTITIES.deliveredWeight, delivery?.flourGrams ?? heldGrams),
      completes: delivery?.completes ?? false,
      amountPaise: '',
      roundsTo: null,
      method: 'cash' as const,
      day: delivery ? dayOf(delivery.deliveredAt) : undefined,
    },
    async save({ amountPaise, roundsTo, method, ...values }, changes) {
      if (delivery) return editDelivery(books, delivery.id, changes);
      const payment = amountPaise ? { ...typedTender(amountPaise, roundsTo, till), method } : undefined;
      const namedCustomerId = needsName(order.customerId, dues, payment) ? await requireName() : undefined;
      return deliverOrder(books, newId, { ...values, orderId: order.id, payment, namedCustomerId });
    },
  });
  const flour = useWatch({ control: entryForm.form.control, name: 'flourGrams' });
  const leavesFlour = !!delivery || (soFar(QUANTITIES.deliveredWeight, flour) ?? heldGrams) < heldGrams;
  const endings = [false, true].map((value) => ({ value, label: t(value ? 'delivery.complete' : 'delivery.later') }));
  return (
    <Form {...entryForm}>
      <CustomerCard id={order.customerId} />
      <QuantityField
        name="flourGrams"
        label={t('fields.flourHandedOver')}
        hint={
          !delivery &&
          t(isFlourAssumed(order) ? 'delivery.heldAssumed' : 'delivery.held', { flour: formatKg(heldGrams) })
        }
        quantity={QUANTITIES.deliveredWeight}
        autoFocus={!!delivery}
      />
      {leavesFlour && <ChoiceField name="completes" label={t('delivery.rest')} options={endings} />}
      {!delivery && <PaymentFields label={t('delivery.payment')} till={till} />}
      <DayField />
    </Form>
  );
}

export function DeliveryFormScreen({ route: { params } }: ScreenProps<'DeliveryForm'>) {
  const { id, orderId } = params;
  const start = useFreshRead(async (books) => {
    const order = await readRow(books, 'orders', orderId);
    return {
      order,
      delivery: id ? await readRow(books, 'deliveries', id) : null,
      dues: await readPayersDues(books, { customerId: order.customerId, orderId }),
      mill: await readMillSettings(books),
    };
  });
  return <Loaded query={start}>{(found) => <DeliveryForm {...found} />}</Loaded>;
}
