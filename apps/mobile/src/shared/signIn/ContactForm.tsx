import { isApiFailure, type CodeDelivery } from '@mill/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { httpApi } from '../../api/httpApi';
import { readServerAddress } from '../../api/serverAddress';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Notice } from '../../components/Notice';
import { DEFAULT_SERVER } from '../../native/defaultServer';

export interface Address {
  server: string;
  contact: string;
}

interface ContactFormProps {
  known: Partial<Address>;
  isFixed: boolean;
  onSent(address: Address, delivery: CodeDelivery): void;
  children: ReactNode;
}

export function ContactForm({ known, isFixed, onSent, children }: ContactFormProps) {
  const { t } = useTranslation();
  const entryForm = useEntryForm({
    schema: z.object({
      contact: z.string().trim().min(1, t('signIn.enterContact')),
      server: z.string().transform((input, { issues }) => {
        const read = readServerAddress(input);
        if ('address' in read) return read.address;
        issues.push({ code: 'custom', input, message: t(`signIn.${read.problem}`) });
        return z.NEVER;
      }),
    }),
    initial: { contact: known.contact ?? '', server: known.server ?? DEFAULT_SERVER },
    save: async (address) => onSent(address, await httpApi(address.server).startAuth(address.contact)),
    fieldFor: (error) => (isApiFailure(error, 'bad_contact', 'email_only', 'phone_only') ? 'contact' : undefined),
  });
  const plain = {
    autoCapitalize: 'none',
    autoCorrect: false,
    readOnly: isFixed,
    onSubmitEditing: entryForm.submit,
  } as const;
  return (
    <Form {...entryForm} submitIcon="send" submitLabel={t('signIn.sendCode')}>
      {children}
      <Notice icon="barley" title={t('signIn.title')} body={isFixed ? t('pin.forgotBody') : t('signIn.body')} />
      <TextField {...plain} name="contact" label={t('signIn.contact')} inputMode="email" autoFocus={!isFixed} />
      <TextField
        {...plain}
        name="server"
        label={t('signIn.server')}
        hint={!isFixed && t('signIn.serverHint')}
        inputMode="url"
        variant="body"
      />
    </Form>
  );
}
