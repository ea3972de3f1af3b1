import {
  dayOf,
  expectedFlourGrams,
  expectedYieldBpsOf,
  grindOrder,
  isFlourAssumed,
  QUANTITIES,
  readMillSettings,
  readRow,
  toTyped,
  type Mill,
  type Order,
} from '@mill/core';
import { t } from 'i18next';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Choices';
import { QuantityField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { soFar, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { useBooks } from '../../data/books';
import { useFreshRead } from '../../data/useRead';
import { layout } from '../../design/layout';
import { formatKg } from '../../i18n/weights';
import { View } from '../../native/elements';
import type { ScreenProps } from '../../navigation/routes';
import { CustomerCard } from '../../shared/customers/CustomerRow';
import { DayField } from '../../shared/days/dayFields';
import { useScreenForm } from '../../shared/useScreenForm';
import { yieldWarning } from './yieldWarning';

const schema = z.object({
  flourProducedGrams: typedQuantity(QUANTITIES.weight),
  /** The weight in the field is the expected one, and nobody has typed over it. */
  isAssumed: z.boolean(),
  day: z.string().optional(),
});

function GrindForm({ order, mill }: { order: Order; mill: Mill }) {
  const books = useBooks();
  const yieldBps = expectedYieldBpsOf(order, mill);
  const warningFor = (flourGrams: number | undefined, isAssumed: boolean) =>
    !isAssumed && yieldWarning(flourGrams, order.wheatGrams, yieldBps);
  const entryForm = useScreenForm({
    schema,
    initial: {
      flourProducedGrams: order.flourProducedGrams ? toTyped(QUANTITIES.weight, order.flourProducedGrams) : '',
      isAssumed: isFlourAssumed(order),
      day: order.groundAt === null ? undefined : dayOf(order.groundAt),
    },
    save: ({ flourProducedGrams, isAssumed }, { day }) =>
      grindOrder(books, order.id, { flourProducedGrams: isAssumed ? undefined : flourProducedGrams, day }),
    savedMessage: ({ flourProducedGrams, isAssumed }) =>
      !!warningFor(flourProducedGrams, isAssumed) && t('order.savedUnusual'),
  });
  const { control, setValue } = entryForm.form;
  const [flour, isAssumed] = useWatch({ control, name: ['flourProducedGrams', 'isAssumed'] });
  const warning = warningFor(soFar(QUANTITIES.weight, flour), isAssumed);
  const expectedGrams = expectedFlourGrams(order.wheatGrams, yieldBps);
  function fill() {
    const typed = toTyped(QUANTITIES.weight, expectedGrams);
    setValue('flourProducedGrams', typed, { shouldDirty: true, shouldValidate: true });
    setValue('isAssumed', true);
  }
  return (
    <Form {...entryForm}>
      <CustomerCard id={order.customerId} />
      <QuantityField
        name="flourProducedGrams"
        label={t('fields.flourProduced')}
        hint={t(isAssumed ? 'order.assumedFromWheat' : 'order.fromWheat', { wheat: formatKg(order.wheatGrams) })}
        quantity={QUANTITIES.weight}
        onType={() => setValue('isAssumed', false)}
        autoFocus
      />
      <View style={layout.wrap}>
        <Chip icon="gesture-tap" label={t('order.expected', { flour: formatKg(expectedGrams) })} onPress={fill} />
      </View>
      {warning && <Banner text={warning} />}
      <DayField />
    </Form>
  );
}

export function GrindFormScreen({ route: { params } }: ScreenProps<'GrindForm'>) {
  const start = useFreshRead(async (books) => ({
    order: await readRow(books, 'orders', params.orderId),
    mill: await readMillSettings(books),
  }));
  return <Loaded query={start}>{(found) => <GrindForm {...found} />}</Loaded>;
}
