import * as core from '@mill/core';
import { expect, test } from 'vitest';
import { record } from '../../../packages/core/test/drawerWork';
import { exported, millOn, sourceOf } from '../../../packages/core/test/testMill';
import { DATABASES, serverOn } from './support/forTest';

const DAY = '2026-01-30';

test.each(DATABASES)(
  'through %s, the drawer’s records are the Owner’s alone, synced and backed up',
  async (database) => {
    const server = await serverOn(database);
    const { owner, staff, share } = await millOn(server, server.now);
    const second = await owner.anotherPhone();
    await record(owner, 'morning', 500);
    await staff.pay(await staff.customer('Ramu'), 70);
    server.advance(core.HOUR_MS);
    const count = await record(owner, 'count', 560, { note: 'Two torn notes' });
    await share();
    await second.sync();
    await record(second, 'takenHome', 400);
    await second.sync();
    await share();

    const drawer = await core.readDrawerDay(owner.books, DAY);
    expect(drawer).toMatchObject({ count: { overPaise: -1000, changes: [{ nowPaise: 7000 }] }, leftPaise: 16_000 });
    expect(await core.readDrawerDay(second.books, DAY)).toEqual(drawer);

    expect(await staff.rows('drawerRecords')).toEqual([]);
    expect((await staff.api.pull({})).rows.map(({ table }) => table)).not.toContain('drawerRecords');
    const row = await owner.row('drawerRecords', count);
    const forged = [
      { ...row, amountPaise: 57_000, updatedAt: server.now() },
      { ...row, id: staff.books.newId(), createdBy: staff.books.actor.id },
    ];
    const table = 'drawerRecords';
    const { results } = await staff.api.push(
      forged.map((each) => ({ table, row: core.toWire({ table, row: each }, owner.books.millId) })),
    );
    expect(results.map(({ status, row }) => [status, row])).toEqual(Array(2).fill([403, undefined]));
    await owner.sync();
    expect(await core.readDrawerDay(owner.books, DAY)).toEqual(drawer);

    const newServer = await serverOn(database, `${DAY}T12:00:00+05:30`);
    const { owner: restored } = await millOn(newServer, newServer.now);
    const { effects } = await core.restoreBackup(restored.books, sourceOf(await exported(owner.books)));
    expect(effects.added).toEqual({ customers: 1, entries: 4 });
    await restored.sync();
    expect(await core.readDrawerDay((await restored.anotherPhone()).books, DAY)).toEqual(drawer);
  },
);
