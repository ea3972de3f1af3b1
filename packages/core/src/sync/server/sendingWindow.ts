import { MINUTE_MS, type Day, type Instant } from '../../periods';
import { restamped } from '../../rows/merge';
import { stampsIn } from '../../rows/stamps';
import type { Stamped, TableName } from '../../rows/types';
import { isOwner, type Actor } from '../../rules/members';
import type { Occasion } from '../../rules/permissions';

export interface Sender extends Actor {
  signedInAt: Instant;
  lastPulledAt: Instant | null;
}

/** How far a phone's time may be from the server's with neither being wrong. */
const SLACK_MS = 10 * MINUTE_MS;

/**
 * When the rows of a push can have been made. A phone sends before it pulls, so that is between its last contact and
 * now. Stamps and dates are only the sender's word, and are held to this.
 */
export class SendingWindow {
  readonly earliest: Instant;
  private readonly latest: Instant;

  constructor(
    private readonly sender: Sender,
    now: Instant,
    private readonly dayOf: (instant: Instant) => Day,
  ) {
    const lastContact = sender.lastPulledAt ?? sender.signedInAt;
    // They are the wrong way round when the server's own clock was wrong at one of the two.
    this.earliest = Math.min(lastContact, now);
    this.latest = Math.max(lastContact, now);
  }

  /** The occasion of an edit that bears this stamp. */
  occasionOf(stamp: Instant): Occasion {
    const actor = this.sender;
    // The Owner's restores and resends carry edits from any day, so their phone's word for the day is taken.
    if (isOwner(actor)) return { actor, isToday: () => true, isPast: () => true };
    const madeAt = Math.min(Math.max(stamp, this.earliest), this.latest);
    return { actor, isToday: (at) => this.dayOf(at) === this.dayOf(madeAt), isPast: (at) => at <= madeAt };
  }

  /** A stamp from the future would beat every real correction until that day came. It counts as made now. */
  withoutFutureStamps<Row extends Stamped>(table: TableName, sent: Row, held: Stamped | undefined): Row {
    // A row that 0.1.0 stored may be stamped in the future already, and an edit must still be able to beat it.
    const present = Math.max(this.latest, held ? held.updatedAt + 1 : 0);
    const limit = Math.max(this.latest + SLACK_MS, present);
    if (sent.updatedAt <= limit) return sent;
    // They keep their order, or the row's history would not.
    const future = stampsIn(table, sent).filter((stamp) => stamp > limit);
    return restamped(table, sent, (stamp) => (stamp > limit ? present + future.indexOf(stamp) : stamp));
  }

  /** Whether new work bears a date on which its sender cannot have entered it. */
  isDoubtful(at: Instant): boolean {
    if (at > this.latest + SLACK_MS) return this.dayOf(at) !== this.dayOf(this.latest);
    // The Owner may back-date. Staff may sign in again with last week's work unsent.
    if (isOwner(this.sender) || this.sender.lastPulledAt === null) return false;
    return at < this.earliest - SLACK_MS && this.dayOf(at) !== this.dayOf(this.earliest);
  }
}
