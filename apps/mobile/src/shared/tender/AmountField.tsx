import { formatMoney, nearestDue, QUANTITIES, type DueName } from '@mill/core';
import { t } from 'i18next';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chip } from '../../components/Choices';
import { QuantityField } from '../../components/form/fields';
import { soFar } from '../../components/form/schemas';
import { Text } from '../../components/Text';
import { layout } from '../../design/layout';
import { View } from '../../native/elements';
import { describeRoundOff, typedTender, type Till } from './tender';

/** Near what is due, one tap rounds the rest off. */
export function RoundOff({ till }: { till: Till }) {
  const { setValue } = useFormContext();
  const [typed, roundsTo] = useWatch({ name: ['amountPaise', 'roundsTo'] });
  const amountPaise = soFar(QUANTITIES.amount, typed) ?? 0;
  const roundTo = (due: DueName | null) => setValue('roundsTo', due, { shouldDirty: true });
  const agreed = describeRoundOff(typedTender(amountPaise, roundsTo, till).roundOffPaise);
  if (agreed) {
    return (
      <View style={layout.wrap}>
        <Text aria-live="polite" variant="strong" tone="primary" style={layout.shrink}>
          {agreed}
        </Text>
        <Chip icon="close" label={t('tender.doNotRound')} onPress={() => roundTo(null)} />
      </View>
    );
  }
  const due = nearestDue(till.dues, amountPaise);
  const { roundOffPaise } = typedTender(amountPaise, due, till);
  if (!roundOffPaise) return null;
  const amount = formatMoney(Math.abs(roundOffPaise));
  return (
    <View style={layout.wrap}>
      <Chip
        icon="approximately-equal"
        label={t(roundOffPaise > 0 ? 'tender.offerLetGo' : 'tender.offerKeep', { amount })}
        onPress={() => roundTo(due)}
      />
    </View>
  );
}

interface AmountFieldProps {
  label: string;
  /** Left out where the form shows `RoundOff` elsewhere. */
  till?: Till;
  placeholder?: string;
  autoFocus?: boolean;
}

/** A form's `amountPaise`. */
export function AmountField({ till, ...field }: AmountFieldProps) {
  const { setValue } = useFormContext();
  return (
    <View style={layout.stack}>
      <QuantityField
        name="amountPaise"
        quantity={QUANTITIES.amount}
        onType={() => setValue('roundsTo', null)}
        {...field}
      />
      {till && <RoundOff till={till} />}
    </View>
  );
}
