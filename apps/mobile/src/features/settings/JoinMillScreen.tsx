import { t } from 'i18next';
import { useEffect } from 'react';
import { Text } from '../../components/Text';
import { switchMill } from '../../session/session';
import { useSession } from '../../session/sessionState';
import { JoinMillForm } from '../../shared/signIn/JoinMillForm';

/** For someone who chose "I own a mill" by mistake. */
export function JoinMillScreen() {
  const session = useSession();
  const { sync, account } = session;
  // Once the server has taken the code, a sync of these books would sign out someone who is still waiting for the reply.
  useEffect(() => sync.pause(), [sync]);
  return (
    <JoinMillForm account={account} onJoined={(member) => switchMill(session, member)}>
      <Text>{t('settings.joinBody')}</Text>
    </JoinMillForm>
  );
}
