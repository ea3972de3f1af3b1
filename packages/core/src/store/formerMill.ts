// What changes in a former mill's rows when a new mill carries on from it, by a restore or from a phone's earlier books.
import { withRecords } from '../rows/history';
import { editRow } from '../rows/merge';
import { stampOf } from '../rows/stamps';
import { FIELD_LISTS, groupOf } from '../rows/tableLists';
import { fieldsOf, type Mill, type Stamped } from '../rows/types';
import { nowIn, type Books } from './books';

/** The new mill with all of the former one's settings. */
export function withSettingsOf(books: Books, held: Mill, former: Mill): Mill {
  const settings = Object.fromEntries(FIELD_LISTS.mills.map(({ name }) => [name, fieldsOf(former)[name]]));
  // Old orders are judged by the rate and yield of their own time. Without these, that would be the new mill's first.
  const lastSet = FIELD_LISTS.mills
    .filter(({ traced }) => traced)
    .map(({ name }) => ({ field: name, value: settings[name], at: stampOf(former, groupOf('mills', name)), by: null }));
  const edited = editRow('mills', held, settings, nowIn(books), books.actor.id);
  return withRecords(edited, [...(former.history ?? []), ...lastSet]);
}

/** The row with one member's part in it given to another. */
export function withMemberReplaced<Row extends Stamped>(row: Row, oldId: string, newId: string): Row {
  const replaced = { ...row };
  if (fieldsOf(row).createdBy === oldId) fieldsOf(replaced).createdBy = newId;
  if (row.history) replaced.history = row.history.map((each) => (each.by === oldId ? { ...each, by: newId } : each));
  return replaced;
}
