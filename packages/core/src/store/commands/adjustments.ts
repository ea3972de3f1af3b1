import type { Day } from '../../periods';
import { refuse } from '../../problem';
import { formatMoney } from '../../quantities/format';
import type { Adjustment } from '../../rows/types';
import { BEFORE_ALL_ENTRIES } from '../../rules/balance';
import { isWalkIn } from '../../rules/walkIn';
import type { Action } from '../action';
import type { Books } from '../books';
import type { Sql } from '../database';
import { unpaidPaiseOf } from '../queries/bags';
import { selectOpenings } from '../queries/customers';
import { selectAccountLines } from '../queries/ledger';
import { findRow, requireRow } from '../readRows';
import { act, actOnce } from './act';
import { dateEntry } from './dating';

interface AdjustmentInput extends Pick<Adjustment, 'customerId' | 'kind' | 'amountPaise' | 'method' | 'note'> {
  day?: Day;
  /** The user has been asked, and did hand back more than the advance. */
  isExcessConfirmed?: boolean;
}

type Checked = Pick<Adjustment, 'id' | 'customerId' | 'amountPaise' | 'madeAt'>;

/** The customer's balance without this adjustment: now, and at its own time. */
async function balancesWithout(sql: Sql, { id, customerId, madeAt }: Checked) {
  const others = (await selectAccountLines(sql, customerId)).filter((line) => line.id !== id);
  const sum = (lines: typeof others) => lines.reduce((paise, line) => paise + line.changePaise, 0);
  return { nowPaise: sum(others), thenPaise: sum(others.filter(({ at }) => at <= madeAt)) };
}

/** Forgiving more than is owed, or before it was owed, would invent an advance. */
export async function checkWriteOff(sql: Sql, writeOff: Checked, held?: Checked): Promise<void> {
  const { nowPaise, thenPaise } = await balancesWithout(sql, writeOff);
  const owed = (paise: number) => ({ owed: formatMoney(Math.max(0, paise)) });
  const isRaised = writeOff.amountPaise > (held?.amountPaise ?? 0);
  if (isRaised && writeOff.amountPaise > nowPaise) refuse('more_than_owed', 'amountPaise', owed(nowPaise));
  const isMoved = writeOff.madeAt !== held?.madeAt;
  if ((isRaised || isMoved) && writeOff.amountPaise > thenPaise) refuse('not_owed_then', 'day', owed(thenPaise));
}

/** It has its job's id. More than that job was overpaid would leave a debt that nobody can ever pay. */
async function checkWalkInRefund(sql: Sql, refund: Checked, held?: Checked): Promise<void> {
  if (refund.amountPaise <= (held?.amountPaise ?? 0)) return;
  const job = await findRow(sql, 'orders', refund.id);
  if (!job) refuse('walk_in_needs_order');
  const maxPaise = Math.max(0, (held?.amountPaise ?? 0) - (await unpaidPaiseOf(sql, job)));
  if (refund.amountPaise > maxPaise) refuse('too_large', 'amountPaise', { max: formatMoney(maxPaise), unit: 'money' });
}

/** Money that was handed back must be recorded. But so large a refund is more often a slip of the thumb. */
async function checkRefund(sql: Sql, refund: Checked, held?: Checked): Promise<void> {
  if (refund.amountPaise <= (held?.amountPaise ?? 0)) return;
  const advancePaise = Math.max(0, -(await balancesWithout(sql, refund)).nowPaise);
  if (refund.amountPaise > advancePaise)
    refuse('more_than_advance', 'amountPaise', { advance: formatMoney(advancePaise) });
}

/** For one that is brought back. Customers who were merged each keep their own, so one account can hold several. */
export async function refuseSecondOpening(sql: Sql, customerId: string): Promise<void> {
  const openings = await selectOpenings(sql, customerId);
  if (openings.some((opening) => opening.customerId === customerId)) refuse('has_opening');
}

/** The checked values of a new adjustment, or of a corrected one. */
async function valuesFor(action: Action, id: string, input: AdjustmentInput, held?: Adjustment) {
  const { customerId, kind, amountPaise, note, day } = input;
  if (isWalkIn(customerId) && kind !== 'refund') refuse('walk_in_fixed');
  if (kind === 'opening' && amountPaise === 0) refuse('is_zero', 'amountPaise');
  if (kind !== 'opening' && amountPaise <= 0) refuse('not_above_zero', 'amountPaise');
  const heldDating = held && { at: held.madeAt, dayOnly: held.dayOnly };
  const { at: madeAt, dayOnly } =
    kind === 'opening'
      ? { at: BEFORE_ALL_ENTRIES, dayOnly: true }
      : await dateEntry(action, { day, side: 'last', customerId, held: heldDating });
  const method = kind === 'refund' ? (input.method ?? 'cash') : null;
  const values = { customerId, kind, amountPaise, method, note, madeAt, dayOnly };
  if (kind === 'writeOff') await checkWriteOff(action.sql, { id, ...values }, held);
  if (isWalkIn(customerId)) await checkWalkInRefund(action.sql, { id, ...values }, held);
  else if (kind === 'refund' && !input.isExcessConfirmed) await checkRefund(action.sql, { id, ...values }, held);
  return values;
}

/** It takes its customer's id, so two phones that each enter it make one row and not two. */
export async function addOpening(action: Action, input: AdjustmentInput): Promise<void> {
  const id = input.customerId;
  if ((await selectOpenings(action.sql, id)).length) refuse('has_opening');
  const values = await valuesFor(action, id, input);
  const deleted = await findRow(action.sql, 'adjustments', id);
  if (deleted) await action.edit('adjustments', deleted, { ...values, deleted: false });
  else await action.add('adjustments', id, { ...values, ...action.booked });
}

export function addAdjustment(books: Books, id: string, input: AdjustmentInput) {
  return actOnce(books, 'adjustments', id, async (action) => {
    await requireRow(action.sql, 'customers', input.customerId, 'customerId');
    if (input.kind === 'opening') await addOpening(action, input);
    else await action.add('adjustments', id, { ...(await valuesFor(action, id, input)), ...action.booked });
  });
}

export function editAdjustment(
  books: Books,
  id: string,
  changes: Partial<Omit<AdjustmentInput, 'customerId' | 'kind'>>,
) {
  return act(books, async (action) => {
    const held = await action.rowFor('change', 'adjustments', id);
    await action.edit('adjustments', held, await valuesFor(action, id, { ...held, ...changes }, held));
  });
}
