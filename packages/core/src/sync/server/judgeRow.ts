import type { ProblemCode } from '../../problem';
import { authorOf } from '../../rows/authors';
import { MAX_HISTORY_RECORDS, recordKey, withRecords, withTrace } from '../../rows/history';
import { groupsChanged, groupsWon, mergeRows, taking } from '../../rows/merge';
import { baseStampOf, differ, stampOf } from '../../rows/stamps';
import { groupOf, type FieldGroup } from '../../rows/tableLists';
import { fieldsOf, type HistoryRecord, type Rows, type TableName, type TableRow } from '../../rows/types';
import type { Subject } from '../../rules/deeds';
import { isOwner, type Actor } from '../../rules/members';
import { additionRefusal, editRefusal, mayRead, mayWrite } from '../../rules/permissions';
import type { SendingWindow } from './sendingWindow';

type Row = Rows[TableName];

/** The row that the server should now hold, or why it keeps the one that it has. */
type Verdict = Row | ProblemCode;

/** Staff stop well short of the limit, so that they cannot use up the Owner's room to correct them. */
const isOverlong = (sender: Actor, { history }: Row) =>
  (history?.length ?? 0) > (isOwner(sender) ? MAX_HISTORY_RECORDS : MAX_HISTORY_RECORDS / 2);

export function judgeNewRow(window: SendingWindow, sender: Actor, sent: TableRow): Verdict {
  const row: Row = sent.row;
  const refusal = additionRefusal(window.occasionOf(row.updatedAt), sent);
  if (refusal) return refusal;
  if (!row.history) return row;
  // Staff cannot put a change in someone else's name. If it is real, its author's phone will send it.
  const records = row.history.filter(({ by }) => isOwner(sender) || by === null || by === sender.id);
  const traced = withTrace(sent.table, row, withRecords({ ...row, history: null }, records), null);
  return isOverlong(sender, traced) ? 'too_many_changes' : traced;
}

function ownersEdit(window: SendingWindow, sender: Actor, subject: Subject, held: Row, sent: Row): Verdict {
  const { table } = subject;
  const refusal = groupsChanged(table, held, sent)
    .map((group) => editRefusal(window.occasionOf(stampOf(sent, group)), subject, sent, group))
    .find(Boolean);
  if (refusal) return refusal;
  return mayWrite(sender, table) ? withTrace(table, held, mergeRows(table, held, sent), sender.id) : held;
}

function staffEdit(window: SendingWindow, sender: Actor, subject: Subject, held: Row, sent: Row): Verdict {
  const { table } = subject;
  const refusalAt = (stamp: number, group: FieldGroup, values: Row) =>
    editRefusal(window.occasionOf(stamp), subject, values, group);

  const taken: FieldGroup[] = [];
  for (const group of groupsWon(table, held, sent)) {
    const stamp = stampOf(sent, group);
    const refusal = refusalAt(stamp, group, sent);
    if (differ(held, sent, group)) {
      if (refusal) return refusal;
      taken.push(group);
    } else if (!refusal && stamp > baseStampOf(sent)) {
      // The same value with a later stamp would beat an edit that is still on its way. So only a real edit gets one.
      taken.push(group);
    }
  }
  const merged = withTrace(table, held, taking(table, held, sent, taken), sender.id);

  // Values that a field held between the server's and the one sent are only the phone's word. It may add those of its
  // own user, from after the entry was made.
  const known = new Set(merged.history?.map(recordKey));
  const isOwnStep = (record: HistoryRecord) => {
    const { field, value, at, by } = record;
    const group = groupOf(table, field);
    if (known.has(recordKey(record)) || at >= stampOf(merged, group)) return false;
    // Where the server had no grinding, it has no first weight to set against the phone's.
    const isFirstValue = by === null && group[0].traced === 'onceSet' && fieldsOf(held)[field] === null;
    if (by !== sender.id && !isFirstValue) return false;
    const first = merged.history?.find((each) => each.field === field)?.at ?? stampOf(held, group);
    return at > first && !refusalAt(at, group, { ...sent, [field]: value });
  };
  return withTrace(table, held, withRecords(merged, sent.history?.filter(isOwnStep)), sender.id);
}

/** `subject` is `held` with what the permissions need to know of it. */
export function judgeEdit(window: SendingWindow, sender: Actor, subject: Subject, held: Row, sent: Row): Verdict {
  // An unchanged row would be taken, which would tell staff that they had guessed the values of one they may not read.
  if (!mayRead(sender, subject.table) && authorOf(held) !== sender.id) return 'owner_only';
  if (authorOf(held) !== authorOf(sent)) return 'fixed_field';
  const verdict = (isOwner(sender) ? ownersEdit : staffEdit)(window, sender, subject, held, sent);
  if (typeof verdict === 'string' || verdict === held) return verdict;
  return isOverlong(sender, verdict) ? 'too_many_changes' : verdict;
}
