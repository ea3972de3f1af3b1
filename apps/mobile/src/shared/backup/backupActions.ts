import {
  exportBackup,
  readBackupCover,
  readBackupOrigin,
  readMillSettings,
  recordBackup,
  restoreBackup,
  type BackupCover,
  type Books,
} from '@mill/core';
import { t } from 'i18next';
import { withProgress } from '../../components/progress';
import { attempt, confirm, tell } from '../../components/questions';
import { todayIn } from '../../data/today';
import { formatDateTime } from '../../i18n/dates';
import { describeRestore } from '../../i18n/describeBackup';
import { pickBackupFile, type PickedFile } from '../../native/backupFile';
import { shareFile } from '../../native/shareFile';
import { showToast } from '../../native/toast';

export function exportAndShare(books: Books): Promise<void> {
  return attempt(async () => {
    const name = `flour-mill-backup-${todayIn(books)}.json`;
    await withProgress(t('backup.exporting'), (report) =>
      shareFile('backups', name, (write) => exportBackup(books, write, report)),
    );
    // Neither a share sheet nor a download tells the app whether it was cancelled.
    const isSaved = await confirm({
      title: t('backup.savedTitle'),
      body: t('backup.savedBody'),
      icon: 'check',
      label: t('backup.saved'),
      closeLabel: t('backup.notSaved'),
    });
    if (!isSaved) return;
    await recordBackup(books);
    showToast(t('backup.counted'));
  });
}

async function confirmRestore(books: Books, cover: BackupCover): Promise<boolean> {
  const origin = await readBackupOrigin(books, cover);
  const body = [
    t(`backup.from.${origin}.body`, { from: cover.mill.name, into: (await readMillSettings(books)).name }),
    cover.exportedAt !== undefined && t('backup.madeAt', { when: formatDateTime(cover.exportedAt) }),
  ];
  return confirm({
    title: t(`backup.from.${origin}.title`),
    body: body.filter(Boolean).join(' '),
    icon: 'backup-restore',
    label: t('backup.restore'),
  });
}

async function restoreIfConfirmed(books: Books, file: PickedFile) {
  const { source, cover } = await withProgress(t('backup.reading'), async () => {
    const source = await file.open();
    return { source, cover: await readBackupCover(source) };
  });
  if (!(await confirmRestore(books, cover))) return undefined;
  return withProgress(t('backup.restoring'), (onProgress) => restoreBackup(books, source, { cover, onProgress }));
}

export function pickAndRestore(books: Books): Promise<void> {
  return attempt(async () => {
    const file = await pickBackupFile();
    if (!file) return;
    const outcome = await restoreIfConfirmed(books, file).finally(file.discard);
    if (outcome) await tell(t('backup.restored'), describeRestore(outcome));
  });
}
