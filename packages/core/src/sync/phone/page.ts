import type { TableRow } from '../../rows/types';
import { fromWire } from '../../rows/wire';
import type { Books } from '../../store/books';
import { ApiError, type PullReply } from '../protocol';

/** A reply to a pull, with its rows read and checked. */
export type Page = Omit<PullReply, 'rows'> & { rows: TableRow[] };

export const anotherMill = () => new ApiError('signed_out', 'This sign-in is for another mill.');

export function readPage({ millId }: Books, reply: PullReply): Page {
  const rows = reply.rows.map(({ table, row }) => fromWire(table, row));
  if (rows.some((row) => row.millId !== millId)) throw anotherMill();
  return { ...reply, rows };
}
