// Who may do what. Buttons, commands and the server all ask `refusalOf`, and nothing else decides.
import { dayOf, type Instant } from '../periods';
import type { ProblemCode } from '../problem';
import { eventTimeOf, isEntry, type FieldGroup } from '../rows/tableLists';
import { TABLES } from '../rows/tables';
import type { Order, Stamped, TableName, TableRow } from '../rows/types';
import { deedOf, obstacleTo, type Deed, type Subject } from './deeds';
import { isOwner, type Actor } from './members';
import { isWalkIn } from './walkIn';

/** Who does a deed, and when. A phone knows when from its clock, and the server from a stamp that it cannot fully trust. */
export interface Occasion {
  actor: Actor;
  /** Whether the instant is on the day of the deed. */
  isToday(at: Instant): boolean;
  /** Whether the instant had come when the deed was done. */
  isPast(at: Instant): boolean;
}

export const onThisPhone = (actor: Actor, now: Instant): Occasion => ({
  actor,
  isToday: (at) => dayOf(at) === dayOf(now),
  // What this phone holds has happened, whatever the clock that dated it said.
  isPast: () => true,
});

export const mayRead = (actor: Pick<Actor, 'role'>, table: TableName) =>
  isOwner(actor) || TABLES[table].readBy === 'everyone';

export function mayWrite(actor: Pick<Actor, 'role'>, table: TableName): boolean {
  const { writtenBy } = TABLES[table];
  return writtenBy === 'everyone' || (writtenBy === 'owner' && isOwner(actor));
}

/** What staff may do in the tables that they write: to any row, only to their own entry from today, or never. */
const STAFF_MAY: Record<Deed, 'always' | 'ownToday' | 'never'> = {
  add: 'always',
  grind: 'always',
  regrind: 'always',
  deliver: 'always',
  cancel: 'always',
  archive: 'always',
  nameWalkIn: 'always',
  change: 'ownToday',
  delete: 'ownToday',
  redate: 'never',
  reprice: 'never',
  cancelGround: 'never',
  bringBack: 'never',
  settle: 'never',
  merge: 'never',
  changeAuthor: 'never',
};

/** The part of the rule that needs no row, for a form that has yet to make one. */
export function roleRefusal(actor: Pick<Actor, 'role'>, deed: Deed): ProblemCode | undefined {
  return !isOwner(actor) && STAFF_MAY[deed] === 'never' ? 'owner_only' : undefined;
}

function staffRefusal({ actor, isToday }: Occasion, deed: Deed, subject: Subject): ProblemCode | undefined {
  const isSomeoneElses = 'createdBy' in subject.row && subject.row.createdBy !== actor.id;
  if (deed === 'add' && isSomeoneElses) return 'not_yours';
  if (STAFF_MAY[deed] === 'always') return undefined;
  // A customer has no author and no day. Anyone edits one, and only the Owner deletes one.
  if (!isEntry(subject)) return deed === 'delete' ? 'owner_only' : undefined;
  if (isSomeoneElses) return 'not_yours';
  if (!isToday(eventTimeOf(subject.table, subject.row))) return 'not_today';
}

const CORRECTIONS: Deed[] = ['change', 'nameWalkIn', 'redate', 'reprice', 'regrind'];

/** A delivered or cancelled order is closed, except to the Owner on the day it was finished or while it waits to be checked. */
function isClosed({ actor, isToday, isPast }: Occasion, { table, row }: Subject): boolean {
  if (table !== 'orders' || row.finishedAt === null) return false;
  if (!isPast(row.finishedAt)) return false;
  if (!isOwner(actor)) return true;
  return !row.isToCheck && !isToday(row.finishedAt);
}

/** Why this person may not do this deed, if there is a reason. For 'add', the subject is the new row. */
function refusalOf(occasion: Occasion, deed: Deed, subject: Subject): ProblemCode | undefined {
  const { actor } = occasion;
  if (deed === 'changeAuthor') return 'fixed_field';
  if (subject.table === 'customers' && isWalkIn(subject.row.id) && deed !== 'add') return 'walk_in_fixed';
  // Access is given by the server's own calls. A restore may add a name, and no more.
  const isNewName = deed === 'add' && subject.table === 'members' && !subject.row.active;
  if (isNewName && isOwner(actor)) return undefined;
  if (!mayWrite(actor, subject.table)) return isOwner(actor) ? 'fixed_field' : 'owner_only';
  const refusal = isOwner(actor) ? undefined : (roleRefusal(actor, deed) ?? staffRefusal(occasion, deed, subject));
  if (refusal) return refusal;
  if (CORRECTIONS.includes(deed) && isClosed(occasion, subject)) return 'order_finished';
}

/** A new row that is already deleted or merged has had that done to it. */
function additionDeedOf({ table, row }: TableRow): Deed {
  if (table !== 'customers') return 'add';
  if (row.mergedInto) return 'merge';
  return row.deleted ? 'delete' : 'add';
}

/** Why a new row may not be added. */
export function additionRefusal(occasion: Occasion, added: TableRow): ProblemCode | undefined {
  // Adding asks nothing of an order's state, which a new one does not have yet.
  return refusalOf(occasion, additionDeedOf(added), added as Subject);
}

/** Why one group of a row's fields may not be set to `sent`'s values. */
export function editRefusal(
  occasion: Occasion,
  held: Subject,
  sent: Stamped,
  group: FieldGroup,
): ProblemCode | undefined {
  const deed = deedOf(held.table, group, held.row, sent);
  const refusal = refusalOf(occasion, deed, held);
  if (refusal || deed !== 'regrind' || group[0].name !== 'flourProducedGrams') return refusal;
  // A corrected grinding keeps its time, or is a second phone's grinding from today. Any other time is a new date.
  const groundAt = (sent as Order).groundAt!;
  const isRedated = groundAt !== (held.row as Order).groundAt && !occasion.isToday(groundAt);
  return isRedated && roleRefusal(occasion.actor, 'redate') ? 'not_today' : undefined;
}

/** What a button or a command asks: why this cannot be done now, on this phone. */
export const whyNot = (occasion: Occasion, deed: Deed, subject: Subject) =>
  obstacleTo(deed, subject) ?? refusalOf(occasion, deed, subject);
