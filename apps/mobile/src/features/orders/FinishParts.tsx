import { DUE_NAMES, formatMoney, QUANTITIES, settledPaiseOf, sideOfBalance, toTyped, type DueName } from '@mill/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Button, type ButtonProps } from '../../components/Button';
import { Chips } from '../../components/Choices';
import { Text } from '../../components/Text';
import { layout } from '../../design/layout';
import { dotted } from '../../i18n/describe';
import { View } from '../../native/elements';
import { AmountField, RoundOff } from '../../shared/tender/AmountField';
import { describeRoundOff, formatRupees, type Till } from '../../shared/tender/tender';
import { useTenders, type Ending } from './finishing';

type TillProps = { till: Till | undefined };

/** This job alone, or with all that was owed before. Absent when those are the same. */
export function DueChips({ till }: TillProps) {
  const { setValue } = useFormContext();
  const [pays, typed] = useWatch({ name: ['pays', 'amountPaise'] });
  if (!till || till.dues.all <= till.dues.job) return null;
  function choose(due: DueName | null) {
    setValue('pays', due);
    setValue('roundsTo', null);
    setValue('amountPaise', '', { shouldValidate: true });
  }
  const options = DUE_NAMES.map((value) => ({
    value,
    label: t(`tender.dues.${value}`, { amount: formatMoney(till.dues[value]) }),
  }));
  return <Chips label={t('finish.paysFor')} options={options} value={typed ? null : pays} onChange={choose} />;
}

/** What the app proposes is only a placeholder, so a typed digit can never join it. */
export function OtherAmountField({ till }: TillProps) {
  const cashPaise = useTenders(till)?.cash.amountPaise;
  const placeholder = cashPaise ? toTyped(QUANTITIES.amount, cashPaise) : undefined;
  return <AmountField label={t('finish.otherAmount')} placeholder={placeholder} />;
}

/** Says what is rounded, and what will be owed, before the tap. */
function FinishNote({ till }: TillProps) {
  const tenders = useTenders(till);
  if (!till || !tenders) return null;
  const { cash, upi } = tenders;
  const afterPaise = till.dues.all - settledPaiseOf(cash);
  return (
    <Text variant="caption" tone="muted" aria-live="polite">
      {dotted(
        describeRoundOff(cash.roundOffPaise),
        upi.amountPaise !== cash.amountPaise && t('finish.byUpi', { amount: formatMoney(upi.amountPaise) }),
        t(`finish.after.${sideOfBalance(afterPaise)}`, { amount: formatMoney(Math.abs(afterPaise)) }),
      )}
    </Text>
  );
}

type Submit = { submit(): unknown };

export function EndingButton({
  ending,
  submit,
  ...button
}: Submit & Omit<ButtonProps, 'onPress'> & { ending: Ending }) {
  const { setValue } = useFormContext();
  const { isSubmitting } = useFormState();
  function finish() {
    setValue('ending', ending);
    submit();
  }
  return <Button isPaired {...button} disabled={isSubmitting || button.disabled} onPress={finish} />;
}

interface EndingsProps extends TillProps, Submit {
  disabled?: boolean;
  /** One more button, beside Pay later. */
  children?: ReactNode;
}

/** One button for each way to pay, so that choosing it and saving are one tap. */
export function Endings({ till, children, ...shared }: EndingsProps) {
  const cashPaise = useTenders(till)?.cash.amountPaise;
  const paid = cashPaise ? t('finish.paidAmount', { amount: formatRupees(cashPaise) }) : t('finish.paid');
  const hasMoney = cashPaise !== 0;
  return (
    <>
      {/* Under its field, the offer would be hidden by these buttons or the keyboard. */}
      {till && <RoundOff till={till} />}
      <FinishNote till={till} />
      {hasMoney && (
        <View style={layout.wrap}>
          <EndingButton {...shared} ending="cash" icon="cash" label={paid} />
          <EndingButton {...shared} ending="upi" kind="tinted" icon="qrcode" label={t('methods.upi')} />
        </View>
      )}
      <View style={layout.wrap}>
        {hasMoney ? (
          <EndingButton {...shared} ending="later" kind="outlined" icon="clock-outline" label={t('finish.later')} />
        ) : (
          <EndingButton {...shared} ending="later" icon="check" label={t('finish.nothingPaid')} />
        )}
        {children}
      </View>
    </>
  );
}
