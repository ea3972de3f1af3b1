/** Why something was refused. The app's catalogue has a sentence for each code. */
export type ProblemCode =
  | 'required'
  | 'not_a_number'
  | 'ambiguous_comma'
  | 'too_many_decimals'
  | 'not_above_zero'
  | 'below_zero'
  | 'is_zero'
  | 'too_large'
  | 'too_long'
  | 'unreadable_text'
  | 'charge_too_large'
  | 'flour_above_wheat'
  | 'wheat_below_flour'
  | 'flour_below_delivered'
  | 'more_than_held'
  | 'nothing_handed_over'
  | 'more_than_owed'
  | 'not_owed_then'
  | 'more_than_advance'
  | 'has_opening'
  | 'follows_payment'
  | 'payment_not_yours'
  | 'before_intake'
  | 'before_grinding'
  | 'after_grinding'
  | 'after_delivery'
  | 'too_many_deliveries'
  | 'too_many_changes'
  | 'order_deleted'
  | 'future_date'
  | 'too_early'
  | 'balance_not_zero'
  | 'order_not_ground'
  | 'order_finished'
  | 'order_has_deliveries'
  | 'order_of_another_customer'
  | 'round_off_above_limit'
  | 'round_off_not_due'
  | 'round_off_not_yours'
  | 'no_bag_chosen'
  | 'worked_on_since'
  | 'walk_in_needs_order'
  | 'walk_in_overpaid'
  | 'walk_in_unpaid'
  | 'walk_in_paid'
  | 'already_named'
  | 'walk_in_fixed'
  | 'same_customer'
  | 'not_found'
  | 'owner_only'
  | 'not_yours'
  | 'not_today'
  | 'fixed_field'
  | 'other_mill'
  | 'invalid_row';

export interface Problem {
  code: ProblemCode;
  /** Ready-formatted figures for the message. A `day` is YYYY-MM-DD, for the app to put in words. */
  values?: Record<string, string>;
}

/** A command was refused, and wrote nothing. `field` names the input at fault, if one is. */
export class RuleError extends Error {
  constructor(
    readonly problem: Problem,
    readonly field?: string,
  ) {
    super(field ? `${field}: ${problem.code}` : problem.code);
  }
}

export function refuse(code: ProblemCode, field?: string, values?: Problem['values']): never {
  throw new RuleError({ code, values }, field);
}
