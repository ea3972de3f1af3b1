// Lists and look-ups that follow from the tables' descriptions.
import type { Instant } from '../periods';
import type { Field } from './fields';
import { TABLES } from './tables';
import { fieldsOf, type Booked, type EntryTable, type TableName, type TableRow } from './types';

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export const isTableName = (table: unknown): table is TableName => TABLE_NAMES.includes(table as TableName);

export function perTable<Value>(make: (table: TableName) => Value): Record<TableName, Value> {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, make(table)])) as Record<TableName, Value>;
}

export const isEntryTable = (table: TableName): table is EntryTable => TABLES[table].eventTime !== null;

export const isEntry = (each: TableRow): each is TableRow<EntryTable> => isEntryTable(each.table);

export const eventTimeOf = (table: EntryTable, row: Booked) => fieldsOf(row)[TABLES[table].eventTime] as Instant;

/** The tables whose entries move a customer's balance. */
export const ACCOUNT_TABLES = TABLE_NAMES.filter(isEntryTable).filter(
  (table) => TABLES[table].parent?.table === 'customers',
);

export const isServerKept = (table: TableName) => TABLES[table].writtenBy === 'server';

/** The tables that stay empty until someone enters something. */
export const WORK_TABLES = TABLE_NAMES.filter((table) => table !== 'mills' && !isServerKept(table));

export type NamedField = Field<unknown> & { name: string; wireName: string };

export const FIELD_LISTS = perTable((table): NamedField[] =>
  Object.entries(TABLES[table].fields as Record<string, Field<unknown>>).map(([name, field]) => ({
    ...field,
    name,
    wireName: field.wireName ?? name,
  })),
);

/** Fields that are stamped and merged together. Most groups are one field. */
export type FieldGroup = [NamedField, ...NamedField[]];

export const FIELD_GROUPS = perTable((table): FieldGroup[] => {
  const names: string[] = TABLES[table].mergedAsOne ?? [];
  const [first, ...others] = FIELD_LISTS[table].filter(({ name }) => names.includes(name));
  const alone = FIELD_LISTS[table].filter(({ name }) => !names.includes(name)).map((field): FieldGroup => [field]);
  return first ? [[first, ...others], ...alone] : alone;
});

export const groupOf = (table: TableName, field: string) =>
  FIELD_GROUPS[table].find((group) => group.some(({ name }) => name === field))!;
