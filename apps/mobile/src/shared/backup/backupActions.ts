import {
  dayOf,
  exportBackup,
  formatCount,
  nowIn,
  readBackupCover,
  readMillSettings,
  recordBackup,
  restoreBackup,
  type Books,
} from '@mill/core';
import { t } from 'i18next';
import { withProgress } from '../../components/progress';
import { attempt, confirm, tell } from '../../components/questions';
import { formatDateTime } from '../../i18n/dates';
import { pickBackupFile, shareBackupFile } from '../../native/backupFile';
import { showToast } from '../../native/toast';

export function exportAndShare(books: Books): Promise<void> {
  return attempt(async () => {
    const name = `flour-mill-backup-${dayOf(nowIn(books))}.json`;
    await withProgress(t('backup.exporting'), (report) =>
      shareBackupFile(name, (write) => exportBackup(books, write, report)),
    );
    await recordBackup(books);
    showToast(t('backup.exported'));
  });
}

export function pickAndRestore(books: Books): Promise<void> {
  return attempt(async () => {
    const source = await pickBackupFile();
    if (!source) return;
    const { mill, exportedAt } = await withProgress(t('backup.reading'), () => readBackupCover(source));
    const here = await readMillSettings(books);
    const isOurs = mill.id === here.id;
    const body = [
      isOurs ? t('backup.ownMill', { name: mill.name }) : t('backup.otherMill', { from: mill.name, into: here.name }),
      exportedAt !== undefined && t('backup.madeAt', { when: formatDateTime(exportedAt) }),
    ];
    const title = t(isOurs ? 'backup.restoreTitle' : 'backup.otherMillTitle');
    if (
      !(await confirm({
        title,
        body: body.filter(Boolean).join(' '),
        icon: 'backup-restore',
        label: t('backup.restore'),
      }))
    )
      return;
    const changedRows = await withProgress(t('backup.restoring'), (onProgress) =>
      restoreBackup(books, source, { onProgress }),
    );
    await tell(t('backup.restored'), t('backup.changed', { count: changedRows, rows: formatCount(changedRows) }));
  });
}
