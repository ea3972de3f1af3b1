// What several features read.
import {
  listMembers,
  occasionIn,
  readBackupStanding,
  readCustomer,
  readMillSettings,
  readRow,
  whyNot,
  type Deed,
  type Subject,
  type TableName,
} from '@mill/core';
import { useBooks } from './books';
import { queryKeys } from './queryKeys';
import { useToday } from './today';
import { query, useFreshRead, useRead } from './useRead';

export const millQuery = query(queryKeys.mill(), readMillSettings);

export const useMill = () => useRead(millQuery);

export const membersQuery = query(queryKeys.members(), listMembers);

export const useMembers = () => useRead(membersQuery);

export const customerQuery = (id: string) => query(queryKeys.customer(id), (books) => readCustomer(books, id));

export const useCustomer = (id: string) => useRead(customerQuery(id));

export const useBackupStanding = () => useRead([queryKeys.backupStanding(), readBackupStanding]);

/** The row that a form corrects, or null when the form makes a new one. */
export const useRowToCorrect = <Table extends TableName>(table: Table, id: string | undefined) =>
  useFreshRead(async (books) => (id ? readRow(books, table, id) : null));

/** Why a deed cannot be done to this row now, if there is a reason. The command asks the same rule. */
export function useWhyNot(subject: Subject) {
  // The React Compiler cannot see the clock, and would keep yesterday's answers. Midnight closes what was open today.
  'use no memo';
  useToday();
  const books = useBooks();
  return (deed: Deed) => whyNot(occasionIn(books), deed, subject);
}
