// What a new intake and a changed one have in common.
import { chargePaiseOf, dayOf, formatMoney, QUANTITIES, roleRefusal, toTyped, type Mill, type Order } from '@mill/core';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { NoteField, QuantityField } from '../../components/form/fields';
import { soFar, typedNote, typedQuantity } from '../../components/form/schemas';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { layout } from '../../design/layout';
import { View } from '../../native/elements';
import { DayField } from '../../shared/days/dayFields';

export const intakeSchema = z.object({
  customerId: z.string(),
  wheatGrams: typedQuantity(QUANTITIES.weight),
  rateMilliPerKg: typedQuantity(QUANTITIES.rate),
  extraPaise: typedQuantity(QUANTITIES.optionalAmount),
  day: z.string().optional(),
  note: typedNote,
});

export const intakeStart = (mill: Mill, order: Order | undefined, customerId = '') => ({
  customerId: order?.customerId ?? customerId,
  wheatGrams: order ? toTyped(QUANTITIES.weight, order.wheatGrams) : '',
  rateMilliPerKg: toTyped(QUANTITIES.rate, order?.rateMilliPerKg ?? mill.defaultRateMilliPerKg),
  extraPaise: order?.extraPaise ? toTyped(QUANTITIES.optionalAmount, order.extraPaise) : '',
  day: order ? dayOf(order.receivedAt) : undefined,
  note: order?.note ?? '',
});

/** Undefined until its three figures can be read. */
export function useTypedChargePaise(): number | undefined {
  const [wheat, rate, extra] = useWatch({ name: ['wheatGrams', 'rateMilliPerKg', 'extraPaise'] });
  const wheatGrams = soFar(QUANTITIES.weight, wheat);
  const rateMilliPerKg = soFar(QUANTITIES.rate, rate);
  const extraPaise = soFar(QUANTITIES.optionalAmount, extra);
  const isComplete = wheatGrams !== undefined && rateMilliPerKg !== undefined && extraPaise !== undefined;
  return isComplete ? chargePaiseOf({ wheatGrams, rateMilliPerKg, extraPaise }) : undefined;
}

export function LiveCharge() {
  const chargePaise = useTypedChargePaise();
  const charge = chargePaise === undefined ? '—' : formatMoney(chargePaise);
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

export function WheatField() {
  return <QuantityField name="wheatGrams" label={t('fields.wheat')} quantity={QUANTITIES.weight} autoFocus />;
}

/** `rate` is the one that staff get, as it would be typed. */
export function IntakeDetails({ rate }: { rate: string }) {
  const { setValue } = useFormContext();
  const setsRate = !roleRefusal(useBooks().actor, 'reprice');
  // Staff cannot type a rate, so theirs follows a new one that a sync brings while the form is open.
  useEffect(() => {
    if (!setsRate) setValue('rateMilliPerKg', rate);
  }, [rate, setsRate, setValue]);
  return (
    <>
      <QuantityField
        name="rateMilliPerKg"
        label={t('fields.rate')}
        quantity={QUANTITIES.rate}
        readOnly={!setsRate}
        hint={!setsRate && t('order.ownerSetsRate')}
      />
      <QuantityField name="extraPaise" label={t('fields.optionalExtra')} quantity={QUANTITIES.optionalAmount} />
      <NoteField />
      <DayField />
    </>
  );
}
