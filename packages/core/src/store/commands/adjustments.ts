import type { Day } from '../../periods';
import { refuse } from '../../problem';
import { formatMoney } from '../../quantities/format';
import type { Adjustment } from '../../rows/types';
import { BALANCE_CHANGE_PAISE } from '../../rules/balance';
import type { Books } from '../books';
import { balancePaiseOf } from '../queries/customers';
import { requireRow } from '../readRows';
import { act, actOnce } from './action';

export interface AdjustmentInput extends Pick<Adjustment, 'customerId' | 'kind' | 'amountPaise' | 'method' | 'note'> {
  day?: Day;
}

/**
 * `balancePaise` is the customer's balance without this adjustment. Forgiving more than is owed would invent
 * an advance. A refund may exceed the advance, because money that was handed back must be recorded.
 */
function checkAmount({ kind, amountPaise }: Pick<Adjustment, 'kind' | 'amountPaise'>, balancePaise: number) {
  if (kind === 'opening' && amountPaise === 0) refuse('is_zero', 'amountPaise');
  if (kind !== 'opening' && amountPaise <= 0) refuse('not_above_zero', 'amountPaise');
  if (kind === 'writeOff' && amountPaise > balancePaise) {
    refuse('more_than_owed', 'amountPaise', { owed: formatMoney(Math.max(0, balancePaise)) });
  }
}

const methodFor = ({ kind, method }: Pick<Adjustment, 'kind' | 'method'>) =>
  kind === 'refund' ? (method ?? 'cash') : null;

export function addAdjustment(books: Books, id: string, { day, ...input }: AdjustmentInput) {
  return actOnce(books, 'adjustments', id, async (action) => {
    await requireRow(action.sql, 'customers', input.customerId, 'customerId');
    checkAmount(input, await balancePaiseOf(action.sql, input.customerId));
    await action.add('adjustments', id, {
      ...input,
      ...action.booked,
      method: methodFor(input),
      madeAt: action.timeOn(day),
    });
  });
}

export function editAdjustment(
  books: Books,
  id: string,
  { day, ...changes }: Partial<Omit<AdjustmentInput, 'customerId' | 'kind'>>,
) {
  return act(books, async (action) => {
    const held = await action.live('adjustments', id);
    const edited = { ...held, ...changes };
    if (edited.amountPaise !== held.amountPaise) {
      checkAmount(edited, (await balancePaiseOf(action.sql, held.customerId)) - BALANCE_CHANGE_PAISE.adjustments(held));
    }
    await action.edit('adjustments', held, {
      ...changes,
      method: methodFor(edited),
      madeAt: action.timeOn(day, held.madeAt),
    });
  });
}
