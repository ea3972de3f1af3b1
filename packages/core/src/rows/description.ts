import type { Field } from './fields';
import type { EntryTable, Rows, Values } from './types';

type Parent<Row> = Row extends { customerId: string }
  ? { field: 'customerId'; table: 'customers' }
  : Row extends { orderId: string }
    ? { field: 'orderId'; table: 'orders' }
    : null;

/** All that the rest of the program may assume of a table. `TABLES` has one for each. */
export interface Description<Row> {
  /** The format version that brought it. */
  since: number;
  readBy: 'everyone' | 'owner';
  /** 'server' tables change only through the server's own calls, so its copy replaces a phone's. */
  writtenBy: 'everyone' | 'owner' | 'server';
  /** When an entry happened. Summaries go by this, never by `updatedAt`. */
  eventTime: Row extends Rows[EntryTable] ? keyof Row : null;
  /** The row that it cannot be without. */
  parent: Parent<Row>;
  /** Fields that only make sense together, so a merge takes all of them from one side. Never an added field. */
  mergedAsOne?: (keyof Row)[];
  fields: { [Name in keyof Values<Row>]: Field<Row[Name]> };
}
