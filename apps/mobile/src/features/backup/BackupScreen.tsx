import { t } from 'i18next';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useBooks } from '../../data/books';
import { useBackupStanding } from '../../data/queries';
import { describeLastBackup } from '../../i18n/describeBackup';
import { exportAndShare, pickAndRestore } from '../../shared/backup/backupActions';

export function BackupScreen() {
  const books = useBooks();
  return (
    <Page>
      <Loaded query={useBackupStanding()}>
        {(standing) => (
          <Notice
            icon="content-save-outline"
            tint={standing.isOverdue ? 'accent' : 'primary'}
            title={describeLastBackup(standing)}
            body={t('backup.body')}
          />
        )}
      </Loaded>
      <Button icon="export-variant" label={t('backup.export')} onPress={() => exportAndShare(books)} />
      <Button icon="backup-restore" kind="tinted" label={t('backup.pick')} onPress={() => pickAndRestore(books)} />
    </Page>
  );
}
