import { toIso, type Instant } from '../periods';
import { toDecimal } from '../quantities/decimal';
import { KG, MONEY } from '../quantities/limits';
import type { OrderState } from '../rules/orders';
import { withRecords } from './history';
import { NEVER_SET, withStamps } from './stamps';
import { FIELD_LISTS, isTableName, perTable, TABLE_NAMES, type NamedField } from './tableLists';
import {
  fieldsOf,
  tableRow,
  type HistoryRecord,
  type Order,
  type Rows,
  type Stamped,
  type Stamps,
  type TableName,
  type TableRow,
} from './types';
import { WIRE_SCHEMAS } from './wireSchemas';

/** A row as backups and sync carry it: decimal strings and ISO times. */
export type WireRow = Record<string, unknown>;

/** A row that breaks the format. The message names the field and the cause. */
export class WireError extends Error {}

/** A row that gains its fields one by one becomes a hash table in V8, and every later copy of it is slow. */
const BLANK_ROWS = perTable((table) =>
  Object.fromEntries(
    ['id', 'updatedAt', 'stamps', ...FIELD_LISTS[table].map(({ name }) => name)].map((name) => [name, null]),
  ),
);

function readStamps(table: TableName, row: Stamped, input: WireRow, stamps: Stamps): Stamped {
  if (Object.values(stamps).some((stamp) => stamp! > row.updatedAt)) {
    throw new WireError('stamps must not be after updatedAt');
  }
  // A writer that has never heard of an added field leaves it out, and may still echo its stamp.
  const stampOfField = ({ wireName, added }: NamedField): Instant =>
    added && input[wireName] === undefined ? NEVER_SET : (stamps[wireName] ?? stamps.base);
  return withStamps(table, row, (group) => Math.max(...group.map(stampOfField)));
}

function readHistory(table: TableName, row: Stamped, records: HistoryRecord[]): Stamped {
  const nameOf = (wireName: string) => FIELD_LISTS[table].find((field) => field.wireName === wireName)!.name;
  // A record that is later than the row would say that it holds a value that it never had.
  const past = records.filter(({ at }) => at <= row.updatedAt);
  return withRecords(
    row,
    past.map((record) => ({ ...record, field: nameOf(record.field) })),
  );
}

/** What is wrong between fields that are each valid. */
function contradiction({ table, row }: TableRow): string | undefined {
  if (table === 'orders' && (row.flourProducedGrams === null) !== (row.groundAt === null)) {
    return 'flourProducedKg and groundAt must be set together';
  }
  if (table !== 'adjustments') return undefined;
  if (row.kind === 'writeOff' && row.amountPaise === 0) return 'amount must not be 0';
  if (row.kind === 'refund' && row.amountPaise <= 0) return 'amount must be above 0';
  if (row.kind === 'refund' && !row.method) return 'method is missing';
}

/** An order's charge, status and flour delivered are not read: they are worked out, whatever the row says. */
export function fromWire<Table extends TableName>(table: Table, input: unknown): TableRow<Table> & { millId: string };
export function fromWire(table: unknown, input: unknown): TableRow & { millId: string };
export function fromWire(table: unknown, input: unknown): TableRow & { millId: string } {
  if (!isTableName(table)) throw new WireError(`table must be one of ${TABLE_NAMES.join(', ')}`);
  const parsed = WIRE_SCHEMAS[table].safeParse(input);
  if (!parsed.success) {
    const { path, message } = parsed.error.issues[0]!;
    throw new WireError(`${path.join('.') || 'the row'} ${message}`);
  }
  const { id, updatedAt, stamps } = parsed.data;
  const wire = fieldsOf(parsed.data);
  let row: Stamped = { ...BLANK_ROWS[table], id, updatedAt, stamps: null };
  let needsStamps = !!stamps;
  for (const { name, wireName, added } of FIELD_LISTS[table]) {
    fieldsOf(row)[name] = wire[wireName];
    // An added field that is cleared on purpose must not look as if it was never set.
    needsStamps ||= !!added && (input as WireRow)[wireName] === added.unset;
  }
  if (needsStamps) row = readStamps(table, row, input as WireRow, stamps ?? { base: updatedAt });
  if (wire.history) row = readHistory(table, row, wire.history as HistoryRecord[]);
  const read = tableRow(table, row as Rows[TableName]);
  const fault = contradiction(read);
  if (fault) throw new WireError(fault);
  return Object.assign(read, { millId: (wire.millId ?? id) as string });
}

export const valueToWire = (field: NamedField, value: unknown) => (field.toWire ? field.toWire(value) : value);

function historyToWire(table: TableName, history: HistoryRecord[]) {
  return history.map(({ field: name, value, at, by }) => {
    const field = FIELD_LISTS[table].find((each) => each.name === name)!;
    return { field: field.wireName, value: valueToWire(field, value), at: toIso(at), by };
  });
}

/** An order goes out with its state, where the caller has it. An added field that was never set is left out. */
export function toWire({ table, row }: TableRow, millId: string): WireRow {
  const wire: WireRow = table === 'mills' ? { id: row.id } : { id: row.id, millId };
  const stamps: Record<string, string> | null = row.stamps && { base: toIso(row.stamps.base) };
  for (const field of FIELD_LISTS[table]) {
    const value = fieldsOf(row)[field.name];
    const stamp = row.stamps?.[field.name];
    if (field.added && value === field.added.unset && stamp === undefined) continue;
    wire[field.wireName] = valueToWire(field, value);
    if (stamps && stamp !== undefined) stamps[field.wireName] = toIso(stamp);
  }
  if ('status' in row) {
    const state = row as Order & OrderState;
    wire.charge = toDecimal(state.chargePaise, MONEY.decimals);
    wire.flourDeliveredKg = toDecimal(state.flourDeliveredGrams, KG.decimals);
    wire.status = state.status;
  }
  wire.updatedAt = toIso(row.updatedAt);
  if (stamps) wire.stamps = stamps;
  if (row.history) wire.history = historyToWire(table, row.history);
  return wire;
}
