import type { Day } from '../../periods';
import { refuse } from '../../problem';
import { formatMoney } from '../../quantities/format';
import { MONEY } from '../../quantities/limits';
import type { Order, Values } from '../../rows/types';
import { chargePaiseOf } from '../../rules/charge';
import type { Action } from '../action';
import { welcomeCustomer } from './customers';
import { dateEntry } from './dating';

export interface OrderInput extends Pick<Order, 'customerId' | 'wheatGrams' | 'extraPaise' | 'note'> {
  /** The mill's default rate, unless given. */
  rateMilliPerKg?: number;
  /** Today, unless given. */
  day?: Day;
}

const NOT_GROUND = {
  flourProducedGrams: null,
  groundAt: null,
  groundDayOnly: false,
  expectedYieldBps: null,
  assumedFlourGrams: null,
};

/** An order that nobody has removed or questioned. */
export const UNQUESTIONED = { cancelledAt: null, cancelsGrinding: false, workSeen: null, rateFlagged: false };

/** Asked after the write, so that a weight or a rate that is wrong by itself is named first. */
export function checkCharge(order: Values<Order>): void {
  if (chargePaiseOf(order) > MONEY.max) refuse('charge_too_large', 'wheatGrams', { max: formatMoney(MONEY.max) });
}

export async function receiveWheat(action: Action, id: string, { day, ...input }: OrderInput): Promise<void> {
  const { defaultRateMilliPerKg } = await action.mill();
  const rateMilliPerKg = input.rateMilliPerKg ?? defaultRateMilliPerKg;
  if (rateMilliPerKg !== defaultRateMilliPerKg) action.allow('reprice', 'rateMilliPerKg');
  await welcomeCustomer(action, input.customerId);
  const { at, dayOnly } = await dateEntry(action, { day, side: 'first', customerId: input.customerId });
  const values = {
    ...input,
    ...action.booked,
    ...NOT_GROUND,
    ...UNQUESTIONED,
    rateMilliPerKg,
    receivedAt: at,
    dayOnly,
  };
  await action.add('orders', id, values);
  checkCharge(values);
}
