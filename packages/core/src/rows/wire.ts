import { z } from 'zod';
import { toIso } from '../periods';
import { toDecimal } from '../quantities/decimal';
import { KG, MONEY } from '../quantities/limits';
import type { OrderState } from '../rules/orders';
import { expecting, id, instant } from './fields';
import { stampOf, stampsFrom } from './merge';
import { FIELD_GROUPS, FIELD_LISTS, isTableName, perTable, TABLE_NAMES } from './tables';
import {
  fieldsOf,
  tableRow,
  type Order,
  type Rows,
  type Stamped,
  type Stamps,
  type TableName,
  type TableRow,
} from './types';

/** A row as backups and sync carry it: decimal strings and ISO times. */
export type WireRow = Record<string, unknown>;

/** A row that breaks the format. The message names the field and the cause. */
export class WireError extends Error {}

export const WIRE_SCHEMAS = perTable((table) =>
  z.object(
    {
      id: id.schema,
      ...(table !== 'mills' && { millId: id.schema }),
      ...Object.fromEntries(FIELD_LISTS[table].map((field) => [field.wireName, field.schema])),
      updatedAt: instant.schema,
      stamps: z.object({ base: instant.schema }, expecting('an object')).catchall(instant.schema).nullish(),
    },
    { error: 'is not an object' },
  ),
);

function readStamps(table: TableName, wire: Stamps, updatedAt: number): Stamps | null {
  if (Object.values(wire).some((stamp) => stamp! > updatedAt))
    throw new WireError('stamps must not be after updatedAt');
  const named = FIELD_LISTS[table].map((field) => [field.name, wire[field.wireName] ?? wire.base]);
  const row = { id: '', updatedAt, stamps: { ...Object.fromEntries(named), base: wire.base } };
  return stampsFrom(
    table,
    FIELD_GROUPS[table].map((group) => stampOf(row, group)),
    updatedAt,
  );
}

function contradiction({ table, row }: TableRow): string | undefined {
  if (table === 'orders' && (row.flourProducedGrams === null) !== (row.groundAt === null)) {
    return 'flourProducedKg and groundAt must be set together';
  }
  if (table === 'adjustments' && row.kind !== 'opening' && row.amountPaise <= 0) return 'amount must be above 0';
  if (table === 'adjustments' && row.kind === 'refund' && !row.method) return 'method is missing';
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
  const row: Stamped = { id, updatedAt, stamps: stamps ? readStamps(table, stamps, updatedAt) : null };
  for (const field of FIELD_LISTS[table]) fieldsOf(row)[field.name] = wire[field.wireName];
  const read = tableRow(table, row as Rows[TableName]);
  const fault = contradiction(read);
  if (fault) throw new WireError(fault);
  return Object.assign(read, { millId: (wire.millId ?? id) as string });
}

/** An order goes out with its state, where the caller has it. */
export function toWire({ table, row }: TableRow, millId: string): WireRow {
  const wire: WireRow = table === 'mills' ? { id: row.id } : { id: row.id, millId };
  const stamps: Record<string, string> | null = row.stamps && { base: toIso(row.stamps.base) };
  for (const field of FIELD_LISTS[table]) {
    const value = fieldsOf(row)[field.name];
    wire[field.wireName] = field.toWire ? field.toWire(value) : value;
    const stamp = row.stamps?.[field.name];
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
  return wire;
}
