import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Gateway } from '../../components/Gateway';
import { queryKeys } from '../../data/queryKeys';
import type { SignOutNotice } from '../../session/sessionState';
import { readShelf } from '../../session/shelf';
import { CodeForm } from './CodeForm';
import { ContactForm, type Address, type CodeSource } from './ContactForm';

interface SignInScreenProps {
  notice?: SignOutNotice;
  /** For "Forgot PIN": only this user on this server may sign in, and backing out returns to the lock. */
  onlyAs?: Address;
  onBack?(): void;
}

export function SignInScreen({ notice, onlyAs, onBack }: SignInScreenProps) {
  const [asked, setAsked] = useState<Address>();
  const [source, setSource] = useState<CodeSource>();
  const shelf = useQuery({ queryKey: queryKeys.shelf(), queryFn: readShelf, gcTime: 0 });
  const [lastBooks] = shelf.data ?? [];

  if (asked && source) {
    return (
      <Gateway title={t('signIn.codeTitle')} onBack={() => setSource(undefined)}>
        <CodeForm {...asked} source={source} />
      </Gateway>
    );
  }
  return (
    <Gateway title={onlyAs ? t('pin.forgot') : t('appName')} onBack={onBack}>
      {!shelf.isPending && (
        <ContactForm
          known={onlyAs ?? asked ?? { server: lastBooks?.server }}
          isFixed={!!onlyAs}
          onCodeComing={(address, how) => {
            setAsked(address);
            setSource(how);
          }}
        >
          {notice && <Banner text={t(`signIn.${notice}`)} />}
          {!notice && lastBooks?.unsentAtRemoval !== undefined && (
            <Banner text={t('signIn.removed', { count: lastBooks.unsentAtRemoval })} />
          )}
        </ContactForm>
      )}
    </Gateway>
  );
}
