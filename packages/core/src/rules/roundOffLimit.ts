import { isOwner, type Actor } from './members';

/** The Owner may round a payment by any amount, and staff by up to the mill's limit, either way. */
export const mayRoundOff = (actor: Pick<Actor, 'role'>, roundOffPaise: number, limitPaise: number) =>
  isOwner(actor) || Math.abs(roundOffPaise) <= limitPaise;
