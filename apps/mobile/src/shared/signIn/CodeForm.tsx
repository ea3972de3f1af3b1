import { isApiFailure } from '@mill/core';
import { t } from 'i18next';
import { z } from 'zod';
import { httpApi } from '../../api/httpApi';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Text } from '../../components/Text';
import { finishSignIn } from '../../session/session';
import type { Address, CodeSource } from './ContactForm';

export function CodeForm({ server, contact, source }: Address & { source: CodeSource }) {
  const entryForm = useEntryForm({
    schema: z.object({ code: z.string().trim().min(1, t('signIn.enterCode')) }),
    initial: { code: '' },
    save: async ({ code }) => finishSignIn(server, await httpApi(server).verify(contact, code)),
    fieldFor: (error) => (isApiFailure(error, 'bad_code') ? 'code' : undefined),
  });
  return (
    <Form {...entryForm} submitLabel={t('signIn.title')}>
      <Text>{t(`signIn.sentBy.${source}`, { contact })}</Text>
      <TextField
        name="code"
        label={t(source === 'given' ? 'signIn.givenCode' : 'signIn.code')}
        hint={t('signIn.codeHint')}
        variant="title"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={entryForm.submit}
      />
    </Form>
  );
}
