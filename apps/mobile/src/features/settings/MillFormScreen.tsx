import { editMill, QUANTITIES, readMillSettings, toTyped, type Mill } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { QuantityField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { typedName, typedQuantity } from '../../components/form/schemas';
import { Loaded } from '../../components/Loaded';
import { useBooks } from '../../data/books';
import { useFreshRead } from '../../data/queries';
import { deviceTimeZone } from '../../native/device';
import { useScreenForm } from '../../shared/useScreenForm';

const schema = z.object({
  name: typedName,
  defaultRateMilliPerKg: typedQuantity(QUANTITIES.rate),
  expectedYieldBps: typedQuantity(QUANTITIES.yield),
});

function MillForm({ mill }: { mill: Mill }) {
  const { t } = useTranslation();
  const books = useBooks();
  const entryForm = useScreenForm({
    schema,
    initial: {
      name: mill.name,
      defaultRateMilliPerKg: toTyped(QUANTITIES.rate, mill.defaultRateMilliPerKg),
      expectedYieldBps: toTyped(QUANTITIES.yield, mill.expectedYieldBps),
    },
    save: (_, changes) => editMill(books, { ...changes, timeZone: deviceTimeZone() }),
  });
  return (
    <Form {...entryForm}>
      <TextField name="name" label={t('fields.millName')} autoCapitalize="words" autoFocus />
      <QuantityField
        name="defaultRateMilliPerKg"
        label={t('fields.defaultRate')}
        hint={t('settings.rateHint')}
        quantity={QUANTITIES.rate}
      />
      <QuantityField
        name="expectedYieldBps"
        label={t('fields.expectedYield')}
        hint={t('settings.yieldHint')}
        quantity={QUANTITIES.yield}
      />
    </Form>
  );
}

export function MillFormScreen() {
  return <Loaded query={useFreshRead(readMillSettings)}>{(mill) => <MillForm mill={mill} />}</Loaded>;
}
