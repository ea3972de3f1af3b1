import type { ProblemCode } from '../../problem';
import { MAX_DELIVERIES_AN_ORDER } from '../../rules/orders';
import type { PushResult } from '../protocol';

const REASONS: Partial<Record<ProblemCode, string>> = {
  owner_only: 'Only the Owner may make this change.',
  not_yours: 'Staff may write only their own entries.',
  not_today: 'Staff may change an entry only on the day it was made.',
  order_finished: 'This order is already delivered or cancelled.',
  fixed_field: 'Members, invites and the author of an entry cannot be changed by a sync.',
  walk_in_fixed: 'The walk-in customer cannot be changed.',
  other_mill: 'This row belongs to another mill.',
  too_many_deliveries: `An order has at most ${MAX_DELIVERIES_AN_ORDER} deliveries.`,
  too_many_changes: 'This row has been changed too many times.',
};

export const refusal = (code: ProblemCode): PushResult => ({ status: 403, code, error: REASONS[code] });
