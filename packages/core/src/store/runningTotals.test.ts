import { describe, expect, test } from 'vitest';
import { openNodeSql } from '../../../../apps/server/src/report/nodeSql';
import { clerk, exported, playMonthEnd, sourceOf, testMill } from '../../test/testMill';
import * as core from '..';
import { MIGRATIONS } from './migrations';
import { recountTotals } from './runningTotals';

const DAMAGE = {
  'a balance': 'UPDATE accounts SET balancePaise = balancePaise + 100',
  'a month': 'UPDATE account_months SET changePaise = changePaise + 100',
  'an account': 'DELETE FROM accounts WHERE balancePaise != 0',
  'a stray account': "INSERT INTO accounts VALUES (99, 'nobody', 700, 0)",
  'a last entry': 'UPDATE accounts SET lastEntryAt = 0',
};

async function monthEnd() {
  const mill = await testMill();
  await playMonthEnd(mill);
  const { database } = mill.owner.books;
  return { ...mill, database, totals: () => database.read((sql) => sql.all(TOTALS)) };
}

const TOTALS = `SELECT customerId, balancePaise, lastEntryAt > 0, monthStart, changePaise
  FROM accounts LEFT JOIN account_months USING (account) ORDER BY 1, 4`;

test('sound totals are left alone', async () => {
  expect(await (await monthEnd()).database.write(recountTotals)).toBe(false);
});

describe.each(Object.keys(DAMAGE))('with %s wrong in the running totals', (name) => {
  test.each(['an export', 'a restore'])('%s puts it right', async (occasion) => {
    const { owner, database, totals } = await monthEnd();
    const [backup, sound] = [await exported(owner.books), await totals()];
    await database.write((sql) => sql.script(DAMAGE[name]));
    expect(await totals()).not.toEqual(sound);
    await (occasion === 'an export' ? exported(owner.books) : core.restoreBackup(owner.books, sourceOf(backup)));
    expect(await totals()).toEqual(sound);
    expect((await owner.summary('2026-01')).dues).toMatchObject({ openingPaise: 0, owedPaise: 5000 });
  });
});

test('a migration puts them right', async () => {
  const sql = openNodeSql(':memory:');
  await sql.script(`${MIGRATIONS[0]}; PRAGMA user_version = 1;
    INSERT INTO customers VALUES ('ramu', 1, NULL, 'Ramu', NULL, NULL, '', 0, 1, 0, 'ramu');
    INSERT INTO payments VALUES ('paid', 1, NULL, 'hari', 0, 'ramu', NULL, 500, 'cash', 1, '', -500);
    UPDATE accounts SET balancePaise = 900`);
  expect(await clerk(await core.openBooks(sql, { clock: Date.now })).balance('ramu')).toBe(-5);
});
