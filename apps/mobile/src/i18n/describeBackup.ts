import { formatCount, RESTORE_EFFECTS, type BackupError, type BackupStanding, type RestoreOutcome } from '@mill/core';
import { t } from 'i18next';
import { formatDateTime } from './dates';

export function describeLastBackup({ lastBackupAt, isInFuture }: BackupStanding): string {
  if (lastBackupAt === null) return t('backup.never');
  return isInFuture ? t('backup.inFuture') : t('backup.last', { when: formatDateTime(lastBackupAt) });
}

export function describeBackupFault({ fault, detail }: BackupError): string {
  const where = detail && t(`backupFaultDetails.${detail.code}`, { replace: detail.values });
  return [t(`backupFaults.${fault}`), where, t('backup.unchanged')].filter(Boolean).join(' ');
}

function describeCounts(counts: { customers: number; entries: number }): string {
  const customers = t('backup.customers', { count: counts.customers, number: formatCount(counts.customers) });
  const entries = t('backup.entries', { count: counts.entries, number: formatCount(counts.entries) });
  if (!counts.entries) return customers;
  return counts.customers ? t('backup.both', { customers, entries }) : entries;
}

/** One paragraph for each thing that the restore did, or left as it was. */
export function describeRestore({ effects, tookSettings }: RestoreOutcome): string {
  const lines: string[] = RESTORE_EFFECTS.flatMap((effect) => {
    const counts = effects[effect];
    return counts ? t(`backup.effects.${effect}`, { what: describeCounts(counts) }) : [];
  });
  if (tookSettings) lines.push(t('backup.tookSettings'));
  return lines.join('\n\n') || t('backup.hadEverything');
}
