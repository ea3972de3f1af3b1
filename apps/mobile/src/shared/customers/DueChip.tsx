import { formatMoney, QUANTITIES, toTyped } from '@mill/core';
import { t } from 'i18next';
import { useFormContext } from 'react-hook-form';
import { Chip } from '../../components/Choices';
import { useCustomer } from '../../data/queries';
import { layout } from '../../design/layout';
import { View } from '../../native/elements';

/** Fills `amountPaise` with all that the customer owes, or with their advance, in one tap. */
export function DueChip({ customerId, side = 'owed' }: { customerId: string; side?: 'owed' | 'advance' }) {
  const { setValue } = useFormContext();
  const paise = (useCustomer(customerId).data?.balancePaise ?? 0) * (side === 'owed' ? 1 : -1);
  if (paise <= 0) return null;
  const fill = () =>
    setValue('amountPaise', toTyped(QUANTITIES.amount, paise), { shouldDirty: true, shouldValidate: true });
  return (
    <View style={layout.wrap}>
      <Chip icon="gesture-tap" label={t(`payment.all.${side}`, { amount: formatMoney(paise) })} onPress={fill} />
    </View>
  );
}
