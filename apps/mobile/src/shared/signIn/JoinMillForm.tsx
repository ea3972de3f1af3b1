import { isApiFailure, type WireRow } from '@mill/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { httpApi } from '../../api/httpApi';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { typedName } from '../../components/form/schemas';
import { useEntryForm } from '../../components/form/useEntryForm';
import type { Account } from '../../session/stored';

interface JoinMillFormProps {
  account: Account;
  onJoined(member: WireRow): Promise<void>;
  children?: ReactNode;
}

export function JoinMillForm({ account, onJoined, children }: JoinMillFormProps) {
  const entryForm = useEntryForm({
    schema: z.object({ code: typedName, displayName: typedName }),
    initial: { code: '', displayName: '' },
    save: async ({ code, displayName }) =>
      onJoined((await httpApi(account.server, account.token).redeemInvite(code, displayName)).member),
    fieldFor: (error) => (isApiFailure(error, 'bad_invite') ? 'code' : undefined),
  });
  return (
    <Form {...entryForm} submitLabel={t('newMill.join')}>
      {children}
      <TextField
        name="code"
        label={t('newMill.code')}
        hint={t('newMill.codeHint')}
        variant="section"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
      <TextField name="displayName" label={t('fields.yourName')} autoCapitalize="words" />
    </Form>
  );
}
