import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Gateway } from '../../components/Gateway';
import { Failure, Spinner } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSession } from '../../session/sessionState';
import { useSyncStatus } from '../../session/syncRunner';
import { confirmSignOut } from '../../shared/signIn/confirmSignOut';
import { DateQuestion } from '../../shared/sync/DateQuestion';
import { describeProgress } from '../../shared/sync/syncWords';

/** Half of the books would show wrong balances, so nothing opens until all of them are here. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { sync } = useSession();
  const { progress, failure } = useSyncStatus();
  return (
    <Gateway title={t('appName')}>
      <Page>
        <DateQuestion />
        {failure && !progress ? (
          <Failure error={failure} onRetry={() => sync.syncNow()} />
        ) : (
          <Notice
            icon="cloud-download-outline"
            title={t('sync.firstTitle')}
            body={describeProgress(progress ?? { sentRows: 0, receivedRows: 0 })}
          >
            <Spinner />
          </Notice>
        )}
        <Button kind="plain" icon="logout" label={t('settings.signOut')} onPress={confirmSignOut} />
      </Page>
    </Gateway>
  );
}
