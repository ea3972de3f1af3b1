import { chargePaiseOf, doWholeJob, duesOf, leaveBag, QUANTITIES, RuleError, type Mill } from '@mill/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { optionalQuantity, soFar } from '../../components/form/schemas';
import { FormMessage } from '../../components/form/useEntryForm';
import { useBooks } from '../../data/books';
import { useRead } from '../../data/useRead';
import { useNavigator } from '../../navigation/routes';
import { CustomerFirstForm } from '../../shared/customers/CustomerFirstForm';
import { showLastJob } from '../../shared/orders/LastJob';
import { duesQuery, rounderFor, type Till } from '../../shared/tender/tender';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';
import { FINISHING_START, finishingSchema, goHome, needsName, paymentFor } from './finishing';
import { DueChips, EndingButton, Endings, OtherAmountField } from './FinishParts';
import { IntakeDetails, intakeSchema, intakeStart, LiveCharge, useTypedChargePaise, WheatField } from './intakeFields';
import { useRequireName } from './useAskForName';
import { WeighedFlourField } from './WeighedFlourField';

const schema = intakeSchema.extend({ ...finishingSchema.shape, flourGrams: optionalQuantity(QUANTITIES.weight) });

interface WithTillProps {
  tillFor(chargePaise: number): Till;
  children(till: Till | undefined): ReactNode;
}

/** Draws only its children again as the weight is typed, and not the whole form. */
function WithTill({ tillFor, children }: WithTillProps) {
  const chargePaise = useTypedChargePaise();
  return children(chargePaise === undefined ? undefined : tillFor(chargePaise));
}

function FlourField({ yieldBps }: { yieldBps: number }) {
  const wheatGrams = soFar(QUANTITIES.weight, useWatch({ name: 'wheatGrams' }));
  return <WeighedFlourField name="flourGrams" label={t('finish.flour')} {...{ wheatGrams, yieldBps }} />;
}

/** Save leaves the wheat at the mill. The other buttons do the whole job. `fromCustomerId` is the screen that opened it. */
export function NewIntakeForm({ mill, fromCustomerId }: { mill: Mill; fromCustomerId?: string }) {
  const books = useBooks();
  const navigator = useNavigator();
  const newId = useNewId();
  const requireName = useRequireName();
  const start = intakeStart(mill, undefined, fromCustomerId);
  const entryForm = useScreenForm({
    schema,
    initial: { ...start, ...FINISHING_START, flourGrams: '' },
    async save(values) {
      const { customerId, wheatGrams, rateMilliPerKg, extraPaise, day, note, flourGrams } = values;
      const intake = { customerId, wheatGrams, rateMilliPerKg, extraPaise, day, note };
      const till = tillFor(chargePaiseOf(intake));
      const payment = paymentFor(values, till);
      if (values.ending === 'left') {
        if (flourGrams) throw new FormMessage('flourGrams', t('finish.flourUnused'));
        return showLastJob(books, await leaveBag(books, newId, intake), day);
      }
      if (needsName(customerId, till.dues, payment)) intake.customerId = await requireName();
      showLastJob(books, await doWholeJob(books, newId, { ...intake, flourGrams, payment }), day);
    },
    fieldFor: (error) =>
      error instanceof RuleError && error.field === 'flourProducedGrams' ? 'flourGrams' : undefined,
    savedMessage: () => (opensOrder() ? false : null),
    onSaved: () => (opensOrder() ? navigator.replace('Order', { id: newId }) : goHome(navigator)),
  });
  const { form, submit } = entryForm;
  const opensOrder = (): boolean => !!fromCustomerId && form.getValues('ending') === 'left';

  const customerId: string = useWatch({ control: form.control, name: 'customerId' });
  const earlier = useRead(duesQuery({ customerId, orderId: null })).data;
  const tillFor = (chargePaise: number): Till => ({
    dues: duesOf(customerId, (earlier?.all ?? 0) + chargePaise, chargePaise),
    rounder: rounderFor(books, mill),
  });
  const withTill = (part: WithTillProps['children']) => <WithTill tillFor={tillFor}>{part}</WithTill>;

  return (
    <CustomerFirstForm
      {...entryForm}
      pinned={<LiveCharge />}
      ending={withTill((till) => (
        <Endings till={till} submit={submit} disabled={!earlier}>
          <EndingButton submit={submit} ending="left" kind="outlined" icon="barley" label={t('common.save')} />
        </Endings>
      ))}
      details={
        <>
          {withTill((till) => (
            <OtherAmountField till={till} />
          ))}
          <FlourField yieldBps={mill.expectedYieldBps} />
          <IntakeDetails rate={start.rateMilliPerKg} />
        </>
      }
    >
      <WheatField />
      {withTill((till) => (
        <DueChips till={till} />
      ))}
    </CustomerFirstForm>
  );
}
