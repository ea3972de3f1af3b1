import type { Instant } from '../periods';
import { MONEY, type Quantity } from '../quantities/limits';
import type { DrawerKind } from '../rows/types';

export const isCashMove = (kind: DrawerKind | CashFlow) => kind === 'takenHome' || kind === 'putIn';

/** A drawer can be empty, but no money is no move. A blank is never taken for an empty drawer. */
export const drawerAmountOf = (kind: DrawerKind): Quantity => ({
  unit: MONEY,
  sign: isCashMove(kind) ? 'positive' : 'zeroOrMore',
});

export const CASH_FLOWS = ['cashIn', 'putIn', 'cashOut', 'takenHome'] as const;

export type CashFlow = (typeof CASH_FLOWS)[number];

/** Money that went into the drawer, or below 0, out of it. */
export interface CashLine {
  id: string;
  at: Instant;
  paise: number;
  /** An entry that was dated by hand. It could have happened at any time of its day. */
  isAnyTime: boolean;
}

/** A moment at which the drawer is looked at. */
export interface Cut {
  at: Instant;
  /** For a count, the end of its day. For any other moment, `at`. */
  anyTimeUntil: Instant;
}

export const cutAt = (at: Instant): Cut => ({ at, anyTimeUntil: at });

/** An entry that is added to a past day is most often what its count was missing, so it comes before that count. */
export const isBefore = (line: Pick<CashLine, 'at' | 'isAnyTime'>, cut: Cut) =>
  line.at < (line.isAnyTime ? cut.anyTimeUntil : cut.at);
