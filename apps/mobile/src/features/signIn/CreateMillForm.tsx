import { QUANTITIES, toDecimal } from '@mill/core';
import { t } from 'i18next';
import { z } from 'zod';
import { httpApi } from '../../api/httpApi';
import { QuantityField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { typedName, typedQuantity } from '../../components/form/schemas';
import { useEntryForm } from '../../components/form/useEntryForm';
import { deviceTimeZone } from '../../native/device';
import { openMill } from '../../session/session';
import type { Account } from '../../session/stored';

export function CreateMillForm({ account }: { account: Account }) {
  const entryForm = useEntryForm({
    schema: z.object({ name: typedName, rate: typedQuantity(QUANTITIES.rate), displayName: typedName }),
    initial: { name: '', rate: '', displayName: '' },
    async save({ rate, ...names }) {
      const mill = {
        ...names,
        defaultRatePerKg: toDecimal(rate, QUANTITIES.rate.unit.decimals),
        timeZone: deviceTimeZone(),
      };
      await openMill(account, (await httpApi(account.server, account.token).createMill(mill)).member);
    },
  });
  return (
    <Form {...entryForm} submitLabel={t('newMill.create')}>
      <TextField name="name" label={t('fields.millName')} autoCapitalize="words" autoFocus />
      <QuantityField name="rate" label={t('fields.defaultRate')} quantity={QUANTITIES.rate} />
      <TextField name="displayName" label={t('fields.yourName')} autoCapitalize="words" />
    </Form>
  );
}
