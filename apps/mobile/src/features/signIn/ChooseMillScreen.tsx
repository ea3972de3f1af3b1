import { t } from 'i18next';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Gateway } from '../../components/Gateway';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { openMill, signOut } from '../../session/session';
import type { Account } from '../../session/stored';
import { JoinMillForm } from '../../shared/signIn/JoinMillForm';
import { CreateMillForm } from './CreateMillForm';

export function ChooseMillScreen({ account, unsentAtRemoval }: { account: Account; unsentAtRemoval?: number }) {
  const [choice, setChoice] = useState<'create' | 'join'>();
  return (
    <Gateway
      title={choice ? t(`newMill.${choice}`) : t('appName')}
      onBack={choice ? () => setChoice(undefined) : signOut}
    >
      {choice === 'create' && <CreateMillForm account={account} />}
      {choice === 'join' && <JoinMillForm account={account} onJoined={(member) => openMill(account, member)} />}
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
