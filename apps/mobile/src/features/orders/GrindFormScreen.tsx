import {
  dayOf,
  expectedFlourGrams,
  expectedYieldBpsOf,
  grindOrder,
  QUANTITIES,
  readMillSettings,
  readRow,
  toTyped,
  type Mill,
  type Order,
} from '@mill/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Choices';
import { QuantityField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { soFar, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { useBooks } from '../../data/books';
import { useFreshRead } from '../../data/queries';
import { layout } from '../../design/layout';
import { formatKg } from '../../i18n/weights';
import type { ScreenProps } from '../../navigation/routes';
import { DayField } from '../../shared/days/dayFields';
import { useScreenForm } from '../../shared/useScreenForm';
import { yieldWarning } from './yieldWarning';

const schema = z.object({ flourProducedGrams: typedQuantity(QUANTITIES.weight), day: z.string().optional() });

function GrindForm({ order, mill }: { order: Order; mill: Mill }) {
  const { t } = useTranslation();
  const books = useBooks();
  const entryForm = useScreenForm({
    schema,
    initial: {
      flourProducedGrams: order.flourProducedGrams ? toTyped(QUANTITIES.weight, order.flourProducedGrams) : '',
      day: order.groundAt === null ? undefined : dayOf(order.groundAt),
    },
    save: ({ flourProducedGrams }, { day }) => grindOrder(books, order.id, { flourProducedGrams, day }),
    savedMessage: ({ flourProducedGrams }) =>
      !!yieldWarning(flourProducedGrams, order, mill) && t('order.savedUnusual'),
  });
  const { control, setValue } = entryForm.form;
  const warning = yieldWarning(
    soFar(QUANTITIES.weight, useWatch({ control, name: 'flourProducedGrams' })),
    order,
    mill,
  );
  const expectedGrams = expectedFlourGrams(order.wheatGrams, expectedYieldBpsOf(order, mill));
  const fill = () =>
    setValue('flourProducedGrams', toTyped(QUANTITIES.weight, expectedGrams), {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <Form {...entryForm}>
      <QuantityField
        name="flourProducedGrams"
        label={t('fields.flourProduced')}
        hint={t('order.fromWheat', { wheat: formatKg(order.wheatGrams) })}
        quantity={QUANTITIES.weight}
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
