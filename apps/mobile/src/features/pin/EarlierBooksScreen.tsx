import { isOwner } from '@mill/core';
import { t } from 'i18next';
import { useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Gateway } from '../../components/Gateway';
import { Spinner } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { attempt, confirm } from '../../components/questions';
import { carryEarlierBooks, declineEarlierBooks } from '../../session/earlierBooks';
import { keptPin } from '../../session/pin';
import { useSession } from '../../session/sessionState';
import type { ShelvedBooks } from '../../session/stored';
import { PinForm } from './PinForm';

export function EarlierBooksScreen({ earlier }: { earlier: ShelvedBooks }) {
  const session = useSession();
  const guard = keptPin(earlier.fileName);
  const hasPin = useStore(guard.store, (security) => security !== null);
  const [isCarrying, setIsCarrying] = useState(false);
  const role = isOwner(earlier.actor) ? 'owner' : 'staff';
  const wasDeclined = earlier.declinedFor === session.account.millId;

  async function carry() {
    setIsCarrying(true);
    await attempt(() => carryEarlierBooks(session, earlier));
    setIsCarrying(false);
  }

  const decline = () => attempt(() => declineEarlierBooks(session, earlier));

  async function leave() {
    const [title, body] = [t('earlierBooks.leaveTitle'), t('earlierBooks.leaveBody')];
    if (await confirm({ title, body, icon: 'book-outline', label: t('earlierBooks.leaveThem') })) await decline();
  }

  const notice = (
    <Notice
      icon="book-open-variant"
      title={t('earlierBooks.title')}
      body={t(`earlierBooks.${role}.body`, { server: earlier.server })}
    />
  );
  const wayOut = !wasDeclined && (
    <Button icon="book-outline" kind="plain" label={t(`earlierBooks.${role}.leave`)} onPress={leave} />
  );
  return (
    <Gateway title={t('appName')} onBack={wasDeclined && !isCarrying ? decline : undefined}>
      {isCarrying && <Spinner />}
      {!isCarrying && hasPin && (
        <PinForm
          guard={guard}
          label={t('earlierBooks.pin')}
          submitIcon="book-arrow-right-outline"
          submitLabel={t('earlierBooks.carry')}
          onAccepted={carry}
          notice={notice}
        >
          {wayOut}
        </PinForm>
      )}
      {!isCarrying && !hasPin && (
        <Page>
          {notice}
          <Button icon="book-arrow-right-outline" label={t('earlierBooks.carry')} onPress={carry} />
          {wayOut}
        </Page>
      )}
    </Gateway>
  );
}
