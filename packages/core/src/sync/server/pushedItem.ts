import { id as idField } from '../../rows/fields';
import { isTableName } from '../../rows/tableLists';
import type { TableRow } from '../../rows/types';
import { fromWire, WireError } from '../../rows/wire';
import type { PushResult } from '../protocol';
import type { RowKey } from './millCopy';
import { refusal } from './refusal';
import { isTimeZone } from './timeZones';

/** A pushed item: the row that it is about, and either what it says or why it cannot be read. */
export type PushedItem =
  { key: RowKey; sent: TableRow; fault?: undefined } | { key?: RowKey; sent?: undefined; fault: PushResult };

export function readPushedItem(millId: string, item: { table?: unknown; row?: { id?: unknown } } | null): PushedItem {
  try {
    const sent = fromWire(item?.table, item?.row);
    if (sent.millId !== millId) return { fault: refusal('other_mill') };
    if (sent.table === 'mills' && !isTimeZone(sent.row.timeZone)) {
      throw new WireError('timeZone is not a known time zone');
    }
    return { key: { table: sent.table, id: sent.row.id }, sent };
  } catch (error) {
    if (!(error instanceof WireError)) throw error;
    // With the key, the reply can carry the server's row, and the phone does not stay different for good.
    const id = idField.schema.safeParse(item?.row?.id).data;
    const key = isTableName(item?.table) && id ? { table: item.table, id } : undefined;
    return { key, fault: { status: 400, code: 'invalid_row', error: error.message } };
  }
}

/** The stored rows that are needed to judge an item. */
export function keysFor({ key, sent }: PushedItem): RowKey[] {
  if (!key) return [];
  return sent?.table === 'deliveries' ? [key, { table: 'orders', id: sent.row.orderId }] : [key];
}
