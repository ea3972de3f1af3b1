import type { Day, Phone } from '@mill/core';
import { t } from 'i18next';
import { Fragment } from 'react';
import { Button } from '../../components/Button';
import { Rule } from '../../components/Card';
import { confirm } from '../../components/questions';
import { useToday } from '../../data/today';
import { useSession } from '../../session/sessionState';
import { describeLastSync } from '../../shared/sync/syncWords';
import { TitledAction } from './TitledAction';
import { useAskServer } from './useAskServer';

export const describeSyncOf = ({ lastSyncedAt }: Pick<Phone, 'lastSyncedAt'>, today: Day) =>
  describeLastSync(lastSyncedAt === null ? null : Date.parse(lastSyncedAt), today);

/** One person's phones, in the order that they signed in. */
export function PhoneRows({ phones, onSignedOut }: { phones: Phone[]; onSignedOut(): unknown }) {
  const { api } = useSession();
  const today = useToday();
  const { askServer, isBusy } = useAskServer();

  async function signOut(phone: Phone) {
    const [title, label] = [t('phones.signOutTitle'), t('settings.signOut')];
    const body = `${describeSyncOf(phone, today)}\n${t('phones.signOutBody')}`;
    if (await confirm({ title, body, icon: 'cellphone-off', kind: 'danger', label })) {
      await askServer(() => api.signOutPhone(phone.id).then(onSignedOut));
    }
  }

  return phones.map((phone, index) => (
    <Fragment key={phone.id}>
      {index > 0 && <Rule />}
      <TitledAction
        variant="strong"
        title={phone.isThis ? t('phones.this') : t('phones.other', { number: index + 1 })}
        subtitle={describeSyncOf(phone, today)}
      >
        {!phone.isThis && (
          <Button
            kind="outlined"
            icon="cellphone-off"
            label={t('settings.signOut')}
            disabled={isBusy}
            onPress={() => signOut(phone)}
          />
        )}
      </TitledAction>
    </Fragment>
  ));
}
