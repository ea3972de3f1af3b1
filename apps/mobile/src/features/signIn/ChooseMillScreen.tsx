import { QUANTITIES, toDecimal } from '@mill/core';
import { t } from 'i18next';
import { useState } from 'react';
import { z } from 'zod';
import { httpApi } from '../../api/httpApi';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { QuantityField, TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { typedName, typedQuantity } from '../../components/form/schemas';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Gateway } from '../../components/Gateway';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { deviceTimeZone } from '../../native/device';
import { signOut, takeSeat } from '../../session/session';
import type { Account } from '../../session/stored';
import { JoinMillForm } from '../../shared/signIn/JoinMillForm';

function CreateMillForm({ account }: { account: Account }) {
  const entryForm = useEntryForm({
    schema: z.object({ name: typedName, rate: typedQuantity(QUANTITIES.rate), displayName: typedName }),
    initial: { name: '', rate: '', displayName: '' },
    async save({ rate, ...names }) {
      const mill = {
        ...names,
        defaultRatePerKg: toDecimal(rate, QUANTITIES.rate.unit.decimals),
        timeZone: deviceTimeZone(),
      };
      await takeSeat(account, (await httpApi(account.server, account.token).createMill(mill)).member);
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

export function ChooseMillScreen({ account, unsentAtRemoval }: { account: Account; unsentAtRemoval?: number }) {
  const [choice, setChoice] = useState<'create' | 'join'>();
  return (
    <Gateway
      title={choice ? t(`newMill.${choice}`) : t('appName')}
      onBack={choice ? () => setChoice(undefined) : signOut}
    >
      {choice === 'create' && <CreateMillForm account={account} />}
      {choice === 'join' && <JoinMillForm account={account} onJoined={(member) => takeSeat(account, member)} />}
      {!choice && (
        <Page>
          {unsentAtRemoval !== undefined && <Banner text={t('newMill.left', { count: unsentAtRemoval })} />}
          <Notice icon="barley" title={t('newMill.title')} body={t('newMill.body')} />
          <Button icon="storefront-outline" label={t('newMill.asOwner')} onPress={() => setChoice('create')} />
          <Button
            icon="account-key-outline"
            kind="tinted"
            label={t('newMill.asStaff')}
            onPress={() => setChoice('join')}
          />
        </Page>
      )}
    </Gateway>
  );
}
