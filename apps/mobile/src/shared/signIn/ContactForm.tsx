import { isApiFailure, type CodeDelivery } from '@mill/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { httpApi } from '../../api/httpApi';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { carriedOver } from '../../i18n/carriedOver';
import { DEFAULT_SERVER } from '../../native/defaultServer';
import { LanguageChips } from '../LanguageChips';
import { ServerField, typedServer } from './serverField';

export interface Address {
  server: string;
  contact: string;
}

/** 'given' is a code that the app did not send: the operator printed it, or it came late. */
export type CodeSource = CodeDelivery | 'given';

interface ContactFormProps {
  known: Partial<Address>;
  isFixed: boolean;
  onCodeComing(address: Address, source: CodeSource): void;
  children: ReactNode;
}

const [useCarriedAddress, useCarryAddress] = carriedOver<Address>();

export function ContactForm({ known, isFixed, onCodeComing, children }: ContactFormProps) {
  const initial = useCarriedAddress() ?? { contact: known.contact ?? '', server: known.server ?? DEFAULT_SERVER };
  const { server } = initial;
  const [isServerShown, setIsServerShown] = useState(!typedServer.safeParse(server).success);
  const [unsentTo, setUnsentTo] = useState<Address>();
  const entryForm = useEntryForm({
    schema: z.object({ contact: z.string().trim().min(1, t('signIn.enterContact')), server: typedServer }),
    initial,
    async save(address) {
      try {
        onCodeComing(address, await httpApi(address.server).startAuth(address.contact));
      } catch (error) {
        const mayGetCode = isApiFailure(error, 'too_many_requests', 'code_not_sent', 'timed_out', 'other_country');
        setUnsentTo(mayGetCode ? address : undefined);
        throw error;
      }
    },
    fieldFor: (error) =>
      isApiFailure(error, 'bad_contact', 'email_only', 'phone_only', 'other_country') ? 'contact' : undefined,
  });
  useCarryAddress(entryForm.form.getValues);
  const haveCode = unsentTo && (
    <Button kind="tinted" icon="numeric" label={t('signIn.haveCode')} onPress={() => onCodeComing(unsentTo, 'given')} />
  );
  return (
    <Form {...entryForm} submitIcon="send" submitLabel={t('signIn.sendCode')} pinned={haveCode}>
      {!isFixed && <LanguageChips />}
      {children}
      <Notice icon="barley" title={t('signIn.title')} body={isFixed ? t('pin.forgotBody') : t('signIn.body')} />
      <TextField
        name="contact"
        label={t('signIn.contact')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={isFixed}
        autoFocus={!isFixed}
        onSubmitEditing={entryForm.submit}
      />
      {isServerShown ? (
        <ServerField label={t('signIn.server')} hint={t('signIn.serverHint')} onSubmitEditing={entryForm.submit} />
      ) : (
        <Text variant="caption" tone="muted" isCentered>
          {t('signIn.atServer', { server })}
        </Text>
      )}
      {!isServerShown && !isFixed && (
        <Button
          kind="plain"
          icon="pencil-outline"
          label={t('signIn.changeServer')}
          onPress={() => setIsServerShown(true)}
        />
      )}
    </Form>
  );
}
