// What a customer is asked to pay, and how small change is rounded.
import { scaleHalfUp } from '../quantities/decimal';
import type { Method, Payment } from '../rows/types';
import { isOwner, type Actor } from './members';
import { isWalkIn } from './walkIn';

const RUPEE_PAISE = 100;

/** The Owner has no limit, but a wider gap is a part payment far more often than it is small change. */
const OWNERS_SMALL_CHANGE_PAISE = 1000;

export interface AmountsDue {
  /** What is still to pay for the bags in hand. */
  job: number;
  /** That and everything else. Below 0 for an advance. */
  all: number;
}

export const DUE_NAMES = ['job', 'all'] as const;

export type DueName = keyof AmountsDue;

/** Money handed over, and the small change that goes with it. */
export type Tender = Pick<Payment, 'amountPaise' | 'roundOffPaise'>;

/** Who takes the money, and the mill's limit for staff. */
export interface Rounder {
  actor: Pick<Actor, 'role'>;
  limitPaise: number;
}

/** The Owner may round a payment by any amount, and staff by up to the mill's limit, either way. */
export const mayRoundOff = (actor: Pick<Actor, 'role'>, roundOffPaise: number, limitPaise: number) =>
  isOwner(actor) || Math.abs(roundOffPaise) <= limitPaise;

export const settledPaiseOf = ({ amountPaise, roundOffPaise }: Tender) => amountPaise + roundOffPaise;

export const settledPaiseOfAll = (tenders: Tender[]) => tenders.reduce((sum, each) => sum + settledPaiseOf(each), 0);

/** An advance, or money that named no order, pays for the job first. Walk-in's balance is other strangers', and never counts. */
export function duesOf(customerId: string, balancePaise: number, unpaidPaise: number): AmountsDue {
  const all = isWalkIn(customerId) ? unpaidPaise : balancePaise;
  return { job: Math.max(0, Math.min(unpaidPaise, all)), all };
}

/** Cash is the nearest whole rupee, and at least one. Any other way is exact, and so is cash that staff may not round. */
export function proposedTender(duePaise: number, method: Method, { actor, limitPaise }: Rounder): Tender {
  const exact = { amountPaise: Math.max(0, duePaise), roundOffPaise: 0 };
  if (method !== 'cash' || duePaise <= 0) return exact;
  const amountPaise = Math.max(1, scaleHalfUp(duePaise, 1, RUPEE_PAISE)) * RUPEE_PAISE;
  const roundOffPaise = duePaise - amountPaise;
  return mayRoundOff(actor, roundOffPaise, limitPaise) ? { amountPaise, roundOffPaise } : exact;
}

/** What would make this amount settle the due exactly, or 0 if the two are not near. */
export function roundOffTo(duePaise: number, amountPaise: number, { actor, limitPaise }: Rounder): number {
  if (duePaise <= 0 || amountPaise <= 0) return 0;
  const nearPaise = isOwner(actor) ? Math.max(limitPaise, OWNERS_SMALL_CHANGE_PAISE) : limitPaise;
  return Math.abs(duePaise - amountPaise) <= nearPaise ? duePaise - amountPaise : 0;
}

export function nearestDue({ job, all }: AmountsDue, amountPaise: number): DueName {
  return job > 0 && Math.abs(job - amountPaise) < Math.abs(all - amountPaise) ? 'job' : 'all';
}

/** Whether a round-off would leave an advance that nobody paid, or a debt that the money had cleared. */
export function isRoundOffUnfounded(tender: Tender, { job, all }: AmountsDue): boolean {
  const settledPaise = settledPaiseOf(tender);
  if (!tender.roundOffPaise) return false;
  if (tender.roundOffPaise > 0) return settledPaise > all;
  if (all <= 0 || settledPaise <= 0) return true;
  return tender.amountPaise >= all && settledPaise < (job || all);
}

/** Shares money among bags in turn. The last bag that gets any takes what is over, and the round-off. */
export function shareTender({ amountPaise, roundOffPaise }: Tender, unpaidPaiseByBag: number[]): Tender[] {
  let leftPaise = amountPaise;
  const shares = unpaidPaiseByBag.map((unpaidPaise) => {
    const share = { amountPaise: Math.min(Math.max(0, unpaidPaise), leftPaise), roundOffPaise: 0 };
    leftPaise -= share.amountPaise;
    return share;
  });
  const last = shares.filter((share) => share.amountPaise > 0).pop() ?? shares[0]!;
  Object.assign(last, { amountPaise: last.amountPaise + leftPaise, roundOffPaise });
  return shares;
}
