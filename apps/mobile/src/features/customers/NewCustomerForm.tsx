import { addCustomer, addToCustomer, isPhoneLike, mayWrite, QUANTITIES } from '@mill/core';
import { t } from 'i18next';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ChoiceField, QuantityField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { typedQuantity } from '../../components/form/schemas';
import { useBooks } from '../../data/books';
import { describeBalance } from '../../i18n/describe';
import { useNavigator, type Routes } from '../../navigation/routes';
import { handBackCustomer } from '../../shared/customers/chosenCustomer';
import { useNewId, useScreenForm } from '../../shared/useScreenForm';
import { askAboutDoubles } from './askAboutDoubles';
import { CustomerFields, customerSchema } from './customerFields';

const OPENING = { ...QUANTITIES.signedAmount, blankIsZero: true };

const schema = customerSchema
  .extend({ openingPaise: typedQuantity(OPENING), isAdvance: z.boolean() })
  .transform(({ isAdvance, openingPaise, ...details }) => ({
    ...details,
    openingPaise: isAdvance ? -Math.abs(openingPaise) : openingPaise,
  }));

function OpeningFields() {
  const isTyped = !!useWatch({ name: 'openingPaise' });
  const sides = [
    { value: false, label: t('adjustments.theyOwe') },
    { value: true, label: t('adjustments.theyPaidAhead') },
  ];
  return (
    <>
      <QuantityField name="openingPaise" label={t('customers.opening')} quantity={OPENING} />
      {isTyped && <ChoiceField name="isAdvance" label={t('adjustments.side')} options={sides} />}
    </>
  );
}

export function NewCustomerForm({ askerId, search = '' }: Routes['CustomerForm']) {
  const books = useBooks();
  const navigator = useNavigator();
  const newId = useNewId();
  const isAddingNext = useRef(false);
  /** The customer whom the person turned out to be. */
  const double = useRef<{ id: string; name: string }>(null);
  const { form, submit } = useScreenForm({
    schema,
    initial: {
      ...(isPhoneLike(search) ? { name: '', phone: search } : { name: search, phone: '' }),
      village: '',
      notes: '',
      openingPaise: '',
      isAdvance: false,
    },
    async save(values) {
      double.current = await askAboutDoubles(books, values);
      await (double.current ? addToCustomer(books, double.current.id, values) : addCustomer(books, newId, values));
    },
    savedMessage: ({ name, openingPaise }) =>
      openingPaise !== 0 &&
      t('customers.savedWithOpening', {
        name: double.current?.name ?? name,
        balance: describeBalance(openingPaise),
      }),
    onSaved() {
      if (askerId) handBackCustomer(askerId, double.current?.id ?? newId);
      if (isAddingNext.current) navigator.replace('CustomerForm', {});
      else if (double.current && !askerId) navigator.replace('Customer', { id: double.current.id });
      else navigator.goBack();
    },
  });

  function saveThen(addsNext: boolean) {
    isAddingNext.current = addsNext;
    return submit();
  }

  const takesOpening = mayWrite(books.actor, 'adjustments');
  // From a picker, a job is waiting for this one customer.
  const offersNext = takesOpening && !askerId;
  return (
    <Form
      form={form}
      submit={() => saveThen(false)}
      moreButtons={
        offersNext && (
          <Button
            kind="outlined"
            icon="account-plus-outline"
            label={t('customers.saveAndAddNext')}
            onPress={() => saveThen(true)}
          />
        )
      }
    >
      <CustomerFields next={takesOpening ? 'openingPaise' : undefined}>
        {takesOpening && <OpeningFields />}
      </CustomerFields>
    </Form>
  );
}
