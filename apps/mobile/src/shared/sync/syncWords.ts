import { DateDisputeError, formatCount, isApiFailure, type Day, type SyncProgress } from '@mill/core';
import { t } from 'i18next';
import type { IconName } from '../../components/Icon';
import { formatWhen } from '../../i18n/dates';
import { dotted } from '../../i18n/describe';
import type { SyncStatus } from '../../session/syncRunner';

const isOffline = ({ isConnected, failure }: SyncStatus) =>
  !isConnected || isApiFailure(failure, 'unreachable', 'timed_out', 'not_our_server');

/** "Pending" shows whenever anything is, offline too, unless the sync is waiting for the user. */
export function badgeOf(status: SyncStatus): { icon: IconName; label: string } {
  const { pending, refused, failure } = status;
  if (failure instanceof DateDisputeError) return { icon: 'calendar-alert', label: t('sync.checkDate') };
  if (isApiFailure(failure, 'app_too_old')) return { icon: 'update', label: t('sync.update') };
  if (pending) {
    const icon = isOffline(status) ? 'cloud-off-outline' : 'cloud-upload-outline';
    return { icon, label: t('sync.pending', { count: pending }) };
  }
  if (refused) return { icon: 'alert-circle-outline', label: t('sync.refused', { count: refused }) };
  if (isOffline(status)) return { icon: 'cloud-off-outline', label: t('sync.offline') };
  if (failure) return { icon: 'cloud-alert-outline', label: t('sync.failed') };
  return { icon: 'cloud-check-outline', label: t('sync.synced') };
}

export const describeLastSync = (lastSyncedAt: number | null, today: Day) =>
  lastSyncedAt === null ? t('sync.never') : t('sync.last', { when: formatWhen(lastSyncedAt, today) });

/**
 * Why the figures may lack other phones' entries. Undefined while syncing works, even with an entry on its way:
 * a line that came and went after each save would move the buttons under the user's thumb.
 */
export function describeLag(status: SyncStatus, today: Day): string | undefined {
  if (!status.failure && status.isConnected) return undefined;
  return dotted(
    isOffline(status) && t('sync.offline'),
    status.pending > 0 && t('sync.waiting', { count: status.pending }),
    describeLastSync(status.lastSyncedAt, today),
  );
}

export const describeProgress = ({ sentRows, receivedRows }: SyncProgress) =>
  dotted(
    sentRows > 0 && t('sync.sent', { rows: formatCount(sentRows) }),
    t('sync.received', { rows: formatCount(receivedRows) }),
  );
