import { t } from 'i18next';
import { Button } from '../../components/Button';
import { Gateway } from '../../components/Gateway';
import { Failure, Spinner } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ProgressBar } from '../../components/progress';
import { useSession } from '../../session/sessionState';
import { useSyncStatus } from '../../session/syncRunner';
import { confirmSignOut } from '../../shared/signIn/confirmSignOut';
import { DateQuestion } from '../../shared/sync/DateQuestion';

function Fetching({ fraction }: { fraction: number | undefined }) {
  const title = t('sync.firstTitle');
  const isAllHere = fraction === 1;
  return (
    <>
      <Notice
        icon="cloud-download-outline"
        title={title}
        body={t(isAllHere ? 'sync.firstArranging' : 'sync.firstBody')}
      />
      {fraction === undefined ? <Spinner /> : <ProgressBar label={title} percent={Math.floor(fraction * 100)} />}
    </>
  );
}

/** Half of the books would show wrong balances, so nothing opens until all of them are here. */
export function FirstSyncScreen() {
  const { sync } = useSession();
  const { progress, failure } = useSyncStatus();
  return (
    <Gateway title={t('appName')}>
      <Page>
        <DateQuestion />
        {failure && !progress ? (
          <Failure error={failure} onRetry={() => sync.syncNow()} />
        ) : (
          <Fetching fraction={progress?.fraction} />
        )}
        <Button kind="plain" icon="logout" label={t('settings.signOut')} onPress={confirmSignOut} />
      </Page>
    </Gateway>
  );
}
