import { fromWire } from '../../rows/wire';
import type { Action } from '../../store/action';
import { recordAttempt, removeEntries, type OutboxEntry } from '../../store/outbox';
import type { PushResult } from '../protocol';
import { adopt } from './adopt';
import { settleRefusal } from './settleRefusal';

/** Removes exactly the entries that were sent and answered. A later edit of the same row has its own entry. */
export async function applyPushResults(action: Action, sent: OutboxEntry[], results: PushResult[]): Promise<void> {
  const isAnswered = (_: OutboxEntry, index: number) => results[index]!.status < 500;
  await removeEntries(action.sql, sent.filter(isAnswered));
  for (const [index, entry] of sent.entries()) {
    const result = results[index]!;
    if (result.status >= 500) await recordAttempt(action.sql, [entry], result.error ?? 'server_error');
    else if (result.status !== 200) await settleRefusal(action, entry, result);
    // Taken, but not as it was sent. This phone's copy would otherwise beat the server's for good.
    else if (result.row) await adopt(action, entry.table, fromWire(entry.table, result.row).row);
  }
}
