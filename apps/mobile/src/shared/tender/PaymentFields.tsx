import { formatMoney, proposedTender, QUANTITIES, toTyped, type DueName, type Method } from '@mill/core';
import { t } from 'i18next';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chip } from '../../components/Choices';
import { MethodField } from '../../components/form/fields';
import { soFar } from '../../components/form/schemas';
import { layout } from '../../design/layout';
import { View } from '../../native/elements';
import { AmountField } from './AmountField';
import type { Till } from './tender';

interface PaymentFieldsProps {
  label: string;
  till: Till | undefined;
  /** A payment that is being changed has no use for what is due today. */
  withoutChips?: boolean;
}

/** The amount and method of a form that ends in Save. A chip fills in what is due: whole rupees for cash, else exactly. */
export function PaymentFields({ label, till, withoutChips }: PaymentFieldsProps) {
  const { setValue, getValues } = useFormContext();
  const method: Method = useWatch({ name: 'method' });
  const proposedPaise = (due: DueName, by: Method) =>
    till ? proposedTender(till.dues[due], by, till.rounder).amountPaise : 0;

  function fill(due: DueName, by: Method) {
    const typed = toTyped(QUANTITIES.amount, proposedPaise(due, by));
    setValue('amountPaise', typed, { shouldDirty: true, shouldValidate: true });
    setValue('roundsTo', due);
  }

  function followMethod(chosen: Method) {
    const [typed, due] = getValues(['amountPaise', 'roundsTo']);
    const isProposed = !!due && soFar(QUANTITIES.amount, typed) === proposedPaise(due, method);
    if (isProposed) fill(due, chosen);
  }

  const { job = 0, all = 0 } = till?.dues ?? {};
  const chip = (due: DueName, paise: number) => (
    <Chip
      icon="gesture-tap"
      label={t(`tender.dues.${due}`, { amount: formatMoney(paise) })}
      onPress={() => fill(due, method)}
    />
  );
  return (
    <>
      <AmountField label={label} till={till} autoFocus />
      {!withoutChips && all > 0 && (
        <View style={layout.wrap}>
          {job > 0 && job < all && chip('job', job)}
          {chip('all', all)}
        </View>
      )}
      <MethodField onChoose={followMethod} />
    </>
  );
}
