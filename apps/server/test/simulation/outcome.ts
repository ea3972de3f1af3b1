// What must be true once every phone has synced in calm.
import assert from 'node:assert/strict';
import * as core from '@mill/core';
import { stampOf } from '../../../../packages/core/src/rows/stamps';
import { FIELD_GROUPS, isEntryTable } from '../../../../packages/core/src/rows/tableLists';
import { unlistedFaults } from '../../../../packages/core/test/bookRules';
import { expectEqualities } from '../../../../packages/core/test/equalities';

const TABLES = core.TABLE_NAMES.filter((table) => core.mayWrite({ role: 'owner' }, table));
const namesOf = (groups) => groups.flat().map(({ name }) => name);

async function checkKept({ owner, restamped }, { seat, table, row }, kept) {
  assert.ok(kept, `an entry of ${seat.contact} in ${table} is lost: ${row.id}`);
  const edited = FIELD_GROUPS[table].filter((group) => stampOf(row, group) === row.updatedAt);
  const lost = edited.filter(
    (group) => stampOf(kept, group) < row.updatedAt && group.some(({ name }) => row[name] !== kept[name]),
  );
  if (!lost.length || restamped.has(row.id)) return;
  // A cancellation yields to a grinding, so nothing follows from it.
  if (String(namesOf(lost)) === 'cancelledAt' && kept.groundAt !== null) return;
  const isRefused = (await core.listRefusals(seat.phone.books)).some((refusal) => refusal.row.id === row.id);
  assert.ok(
    isRefused && seat !== owner,
    `an edit of ${seat.contact} to ${table} ${namesOf(lost)} is lost, and was not refused: ${row.id}`,
  );
}

/** Each field that stands was set to that value, at that stamp, by somebody. */
function checkSources({ written, restamped }, table, kept) {
  const isServersOwn = ([{ name }]) =>
    name === 'rateFlagged' ||
    (['deleted', 'roundOffPaise'].includes(name) && kept.history?.some(({ field, by }) => field === name && !by));
  for (const group of FIELD_GROUPS[table].filter((group) => !isServersOwn(group))) {
    const isSource = (write) =>
      write.table === table &&
      write.row.id === kept.id &&
      (stampOf(write.row, group) === stampOf(kept, group) || restamped.has(kept.id)) &&
      group.every(({ name }) => write.row[name] === kept[name]);
    assert.ok(written.some(isSource), `${table} ${namesOf([group])} has a stamp that nobody gave it: ${kept.id}`);
  }
}

/** Says how the day of each date that a write gave ended: right, or listed for the Owner. */
function checkDays(write, { written }, doubts) {
  const { table, row, trueAt } = write;
  if (!isEntryTable(table)) return [];
  const fields = write.datedNow.filter((field) => field === core.TABLES[table].eventTime || field === 'groundAt');
  // Work that is dated by hand can happen to bear the time of the tap.
  if (row.dayOnly || row.groundDayOnly) return [];
  return fields.flatMap((field) => {
    // A clock that is seconds out is not corrected, and can cross midnight.
    if (core.dayOf(row[field]) === core.dayOf(trueAt) || Math.abs(row[field] - trueAt) < 60_000) return 'right';
    if (doubts.some(({ kind, subjectId }) => kind === 'date' && subjectId === row.id)) return 'listed';
    const isDatedByHandLater = (other) =>
      other.row.id === row.id && other.row[field] !== row[field] && (other.row.dayOnly || other.row.groundDayOnly);
    if (written.some((other) => other.seat === write.seat && isDatedByHandLater(other))) return [];
    return assert.fail(`${table} ${field} of ${write.seat.contact} is on a wrong day, and not listed: ${row.id}`);
  });
}

export async function checkOutcome(world) {
  const { seats, owner, written } = world;
  for (const seat of seats) assert.equal(await seat.phone.pending(), 0, `${seat.contact} still has entries pending`);
  for (const table of TABLES) {
    const final = await owner.phone.rows(table);
    for (const seat of seats.filter((each) => each !== owner)) {
      const { actor } = seat.phone.books;
      const rows = await seat.phone.rows(table);
      if (core.mayRead(actor, table))
        assert.deepEqual(rows, final, `${seat.contact} has other ${table} than the Owner`);
      else
        assert.ok(
          rows.every(({ createdBy }) => createdBy === actor.id),
          `${seat.contact} has the Owner's ${table}`,
        );
    }
    for (const write of written.filter((each) => each.table === table)) {
      await checkKept(
        world,
        write,
        final.find(({ id }) => id === write.row.id),
      );
    }
    if (table !== 'mills' && table !== 'doubts') for (const kept of final) checkSources(world, table, kept);
  }
  for (const { id } of await owner.phone.rows('customers')) {
    assert.equal(new Set(await Promise.all(seats.map((seat) => seat.phone.balance(id)))).size, 1, 'balances differ');
  }
  assert.deepEqual(await unlistedFaults(owner.phone), [], 'the books break a rule, and the Owner is not told');
  await expectEqualities(owner.phone, ['2026-01', '2026-02']);
  const doubts = await owner.phone.rows('doubts');
  return { writes: written.length, days: written.flatMap((write) => checkDays(write, world, doubts)) };
}
