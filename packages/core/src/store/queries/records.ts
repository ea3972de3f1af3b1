import type { Member, TableName } from '../../rows/types';
import { nowIn, type Books } from '../books';
import { readMill, requireRow, selectRows } from '../readRows';

export const readRow = <Table extends TableName>(books: Books, table: Table, id: string) =>
  books.database.read((sql) => requireRow(sql, table, id));

export const readMillSettings = (books: Books) => books.database.read(readMill);

/** Former members too, whose names old entries still show. */
export const listMembers = (books: Books): Promise<Member[]> =>
  books.database.read((sql) => selectRows(sql, 'members', 'ORDER BY role, displayName'));

export const listOpenInvites = (books: Books) =>
  books.database.read((sql) =>
    selectRows(sql, 'invites', 'WHERE usedBy IS NULL AND expiresAt > ? ORDER BY expiresAt DESC', [nowIn(books)]),
  );
