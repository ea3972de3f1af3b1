import {
  addAdjustment,
  dayOf,
  editAdjustment,
  formatMoney,
  METHODS,
  QUANTITIES,
  RuleError,
  toTyped,
  type Adjustment,
} from '@mill/core';
import { t } from 'i18next';
import { z } from 'zod';
import { ChoiceField, MethodField, NoteField, QuantityField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { typedNote, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { confirm } from '../../components/questions';
import { Text } from '../../components/Text';
import { useBooks } from '../../data/books';
import { useCustomer, useRowToCorrect } from '../../data/queries';
import { customerNameOf } from '../../i18n/customerName';
import { describeProblem } from '../../i18n/describe';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { DueChip } from '../../shared/customers/DueChip';
import { DayField } from '../../shared/days/dayFields';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';

// Many number pads have no minus, so an advance can be chosen. A typed minus means the same.
const schema = z
  .object({
    amountPaise: typedQuantity(QUANTITIES.signedAmount),
    isAdvance: z.boolean(),
    method: z.enum(METHODS),
    day: z.string().optional(),
    note: typedNote,
  })
  .transform(({ isAdvance, amountPaise, ...rest }) => ({
    ...rest,
    amountPaise: isAdvance ? -Math.abs(amountPaise) : amountPaise,
  }));

/** A refund above the advance is saved only once the Owner has said that it is meant. */
async function askingAboutExcess(amountPaise: number, save: (isExcessConfirmed: boolean) => Promise<void>) {
  await save(false).catch(async (error: unknown) => {
    if (!(error instanceof RuleError) || error.problem.code !== 'more_than_advance') throw error;
    const isMeant = await confirm({
      title: t('adjustments.refundTitle', { amount: formatMoney(amountPaise) }),
      body: describeProblem(error.problem),
      icon: 'cash-refund',
      kind: 'danger',
      label: t('adjustments.refund.action'),
    });
    if (!isMeant) throw error;
    await save(true);
  });
}

function AdjustmentForm({
  adjustment,
  customerId,
  kind,
}: Routes['AdjustmentForm'] & { adjustment: Adjustment | null }) {
  const books = useBooks();
  const newId = useNewId();
  const customer = useCustomer(customerId).data;
  const entryForm = useScreenForm({
    schema,
    initial: {
      amountPaise: adjustment ? toTyped(QUANTITIES.amount, Math.abs(adjustment.amountPaise)) : '',
      isAdvance: !!adjustment && adjustment.amountPaise < 0,
      method: adjustment?.method ?? 'cash',
      day: adjustment ? dayOf(adjustment.madeAt) : undefined,
      note: adjustment?.note ?? '',
    },
    save: (values, changes) =>
      askingAboutExcess(values.amountPaise, (isExcessConfirmed) =>
        adjustment
          ? editAdjustment(books, adjustment.id, { ...changes, isExcessConfirmed })
          : addAdjustment(books, newId, { ...values, customerId, kind, isExcessConfirmed }),
      ),
  });
  const sides = [false, true].map((value) => ({
    value,
    label: t(value ? 'adjustments.theyPaidAhead' : 'adjustments.theyOwe'),
  }));
  return (
    <Form {...entryForm}>
      <Text>{t(`adjustments.${kind}.body`, { name: customer ? customerNameOf(customer.id, customer.name) : '' })}</Text>
      <QuantityField name="amountPaise" label={t('fields.amount')} quantity={QUANTITIES.signedAmount} autoFocus />
      {kind === 'opening' && <ChoiceField name="isAdvance" label={t('adjustments.side')} options={sides} />}
      {kind !== 'opening' && !adjustment && (
        <DueChip customerId={customerId} side={kind === 'refund' ? 'advance' : 'owed'} />
      )}
      {kind === 'refund' && <MethodField />}
      {kind !== 'opening' && <DayField />}
      <NoteField />
    </Form>
  );
}

export function AdjustmentFormScreen({ route: { params } }: ScreenProps<'AdjustmentForm'>) {
  return (
    <Loaded query={useRowToCorrect('adjustments', params.id)}>
      {(adjustment) => <AdjustmentForm {...params} adjustment={adjustment} />}
    </Loaded>
  );
}
