import { readBackupStanding } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Loaded, Notice, Page } from '../../components/Page';
import { useRead } from '../../data/queries';
import { formatDateTime } from '../../i18n/dates';
import { useBooks } from '../../session/sessionState';
import { exportAndShare, pickAndRestore } from './backupActions';

export const useBackupStanding = () => useRead(['backup'], readBackupStanding);

export function BackupScreen() {
  const { t } = useTranslation();
  const books = useBooks();
  return (
    <Page>
      <Loaded query={useBackupStanding()}>
        {({ lastBackupAt, isOverdue }) => (
          <Notice
            icon="content-save-outline"
            tint={isOverdue ? 'accent' : 'primary'}
            title={lastBackupAt === null ? t('backup.never') : t('backup.last', { when: formatDateTime(lastBackupAt) })}
            body={t('backup.body')}
          />
        )}
      </Loaded>
      <Button icon="export-variant" label={t('backup.export')} onPress={() => exportAndShare(books)} />
      <Button icon="backup-restore" kind="tinted" label={t('backup.pick')} onPress={() => pickAndRestore(books)} />
    </Page>
  );
}
