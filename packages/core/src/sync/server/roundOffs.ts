// The server's side of the limit on staff round-offs.
import type { Instant } from '../../periods';
import { valueAt } from '../../rows/history';
import type { Mill, Payment } from '../../rows/types';
import type { Actor } from '../../rules/members';
import { mayRoundOff } from '../../rules/tender';

/** A phone may not have heard that the limit was lowered, so it is held to the highest since its last contact. */
function highestLimitSince(mill: Mill, since: Instant): number {
  const instants = [since, ...(mill.history ?? []).map(({ at }) => at).filter((at) => at > since)];
  return Math.max(...instants.map((at) => valueAt(mill, 'roundOffLimitPaise', at)));
}

/** Whether a push gives a payment a round-off that its sender may not. One that the Owner gave it can stay. */
export function isRoundedTooFar(sender: Actor, mill: Mill, lastContact: Instant, payment: Payment, held?: Payment) {
  if (payment.roundOffPaise === (held?.roundOffPaise ?? 0)) return false;
  return !mayRoundOff(sender, payment.roundOffPaise, highestLimitSince(mill, lastContact));
}
