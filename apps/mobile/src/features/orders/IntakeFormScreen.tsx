import {
  addOrder,
  chargePaiseOf,
  dayOf,
  editOrder,
  enterOrderAgain,
  formatMoney,
  QUANTITIES,
  readMillSettings,
  readOrder,
  roleRefusal,
  toTyped,
  type Mill,
  type OrderDetail,
} from '@mill/core';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Banner } from '../../components/Banner';
import { NoteField, QuantityField } from '../../components/form/fields';
import { soFar, typedNote, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useFreshRead } from '../../data/queries';
import { layout } from '../../design/layout';
import { useNavigator, type Routes, type ScreenProps } from '../../navigation/routes';
import { CustomerFirstForm } from '../../shared/customers/CustomerFirstForm';
import { DayField } from '../../shared/days/dayFields';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';

const schema = z.object({
  customerId: z.string(),
  wheatGrams: typedQuantity(QUANTITIES.weight),
  rateMilliPerKg: typedQuantity(QUANTITIES.rate),
  extraPaise: typedQuantity(QUANTITIES.optionalAmount),
  day: z.string().optional(),
  note: typedNote,
});

function LiveCharge() {
  const { t } = useTranslation();
  const [wheat, rate, extra] = useWatch({ name: ['wheatGrams', 'rateMilliPerKg', 'extraPaise'] });
  const wheatGrams = soFar(QUANTITIES.weight, wheat);
  const rateMilliPerKg = soFar(QUANTITIES.rate, rate);
  const extraPaise = soFar(QUANTITIES.optionalAmount, extra);
  const isComplete = wheatGrams !== undefined && rateMilliPerKg !== undefined && extraPaise !== undefined;
  const charge = isComplete ? formatMoney(chargePaiseOf({ wheatGrams, rateMilliPerKg, extraPaise })) : '—';
  return (
    <View
      accessible
      role="group"
      aria-live="polite"
      aria-label={`${t('fields.charge')}: ${charge}`}
      style={layout.spread}
    >
      <Text variant="headline">{t('fields.charge')}</Text>
      <Text variant="title" tone="primary" fit>
        {charge}
      </Text>
    </View>
  );
}

interface IntakeFormProps {
  /** The order to correct. */
  detail: OrderDetail | null;
  mill: Mill;
  params: Routes['IntakeForm'];
}

function IntakeForm({ detail, mill, params: { customerId, isEnteredAgain } }: IntakeFormProps) {
  const order = detail?.order;
  const { t } = useTranslation();
  const books = useBooks();
  const navigator = useNavigator();
  const newId = useNewId();
  const setsRate = !roleRefusal(books.actor, 'reprice');
  const rate = toTyped(QUANTITIES.rate, order?.rateMilliPerKg ?? mill.defaultRateMilliPerKg);
  const entryForm = useScreenForm({
    schema,
    initial: {
      customerId: order?.customerId ?? customerId ?? '',
      wheatGrams: order ? toTyped(QUANTITIES.weight, order.wheatGrams) : '',
      rateMilliPerKg: rate,
      extraPaise: order?.extraPaise ? toTyped(QUANTITIES.optionalAmount, order.extraPaise) : '',
      day: order ? dayOf(order.receivedAt) : undefined,
      note: order?.note ?? '',
    },
    save(values, changes) {
      if (!order) return addOrder(books, newId, values);
      return isEnteredAgain ? enterOrderAgain(books, newId, order.id, changes) : editOrder(books, order.id, changes);
    },
    onSaved() {
      if (!order) navigator.replace('Order', { id: newId });
      else if (isEnteredAgain) navigator.popTo('Order', { id: newId });
      else navigator.goBack();
    },
  });

  // Staff cannot type a rate, so theirs follows a new one that a sync brings while the form is open.
  const { control, setValue } = entryForm.form;
  useEffect(() => {
    if (!setsRate) setValue('rateMilliPerKg', rate);
  }, [rate, setsRate, setValue]);

  const isMoved = useWatch({ control, name: 'customerId' }) !== order?.customerId;
  return (
    <CustomerFirstForm {...entryForm} pinned={<LiveCharge />}>
      {isMoved && !!detail?.paidPaise && (
        <Banner icon="information-outline" text={t('order.paymentsMove', { amount: formatMoney(detail.paidPaise) })} />
      )}
      {isEnteredAgain && <Banner tint="muted" icon="information-outline" text={t('order.enterAgainBody')} />}
      <QuantityField name="wheatGrams" label={t('fields.wheat')} quantity={QUANTITIES.weight} autoFocus />
      <QuantityField
        name="rateMilliPerKg"
        label={t('fields.rate')}
        quantity={QUANTITIES.rate}
        readOnly={!setsRate}
        hint={!setsRate && t('order.ownerSetsRate')}
      />
      <QuantityField name="extraPaise" label={t('fields.optionalExtra')} quantity={QUANTITIES.optionalAmount} />
      <DayField />
      <NoteField />
    </CustomerFirstForm>
  );
}

export function IntakeFormScreen({ route: { params } }: ScreenProps<'IntakeForm'>) {
  const start = useFreshRead(async (books) => ({
    detail: params.id ? await readOrder(books, params.id) : null,
    mill: await readMillSettings(books),
  }));
  return <Loaded query={start}>{(found) => <IntakeForm {...found} params={params} />}</Loaded>;
}
