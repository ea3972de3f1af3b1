import { setTimeout as wait } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { DATABASES, databaseUrlFor, folderForTest, processForTest } from './support/forTest';
import { newPostgresDatabase, startPostgres } from './support/postgres';
import { ownerOn } from './support/rows';

const batchOf = (owner) => Array.from({ length: 100 }, () => owner.payment());
const idsOf = (rows) => rows.filter(({ table }) => table === 'payments').map(({ row }) => row.id);

/** Pushes until the first failure, or 300 times. */
async function pushUntilCut(api, owner, acknowledged, onFirst) {
  for (let count = 0; count < 300; count++) {
    const rows = batchOf(owner);
    if (!(await api.push(rows).catch(() => undefined))) return;
    acknowledged.push(...idsOf(rows));
    onFirst();
  }
}

async function expectAllKept(api, acknowledged) {
  const kept = new Set();
  for (let reply = { more: true }; reply.more; idsOf(reply.rows).forEach((id) => kept.add(id)))
    reply = await api.pull({ since: reply.cursor });
  expect(acknowledged.length).toBeGreaterThan(0);
  expect(acknowledged.filter((id) => !kept.has(id))).toEqual([]);
  expect(kept.size % 100).toBe(0);
}

test.each(DATABASES)(
  'killing the server during pushes loses no acknowledged row, and keeps no half push, on %s',
  async (database) => {
    const settings = { DATA_DIR: folderForTest(), DATABASE_URL: await databaseUrlFor(database) };
    let server = await processForTest(settings);
    const owner = await ownerOn(server);
    const acknowledged = [];
    for (let round = 0; round < 6; round++) {
      let pushers;
      await new Promise(
        (started) => (pushers = [1, 2].map(() => pushUntilCut(server.api(owner.token), owner, acknowledged, started))),
      );
      await wait(7 + round * 23);
      await server.kill();
      await Promise.all(pushers);
      server = await processForTest(settings);
    }
    await expectAllKept(server.api(owner.token), acknowledged);
  },
);

test('the server outlives a crash of PostgreSQL, which loses no acknowledged row', async () => {
  const postgres = startPostgres();
  onTestFinished(postgres.stop);
  const server = await processForTest({ DATABASE_URL: await newPostgresDatabase(postgres.folder) });
  const owner = await ownerOn(server);
  const acknowledged = [];
  let pushers;
  await new Promise(
    (started) => (pushers = [1, 2, 3].map(() => pushUntilCut(owner.api, owner, acknowledged, started))),
  );
  postgres.crashAndRestart();
  await Promise.all(pushers);
  await expectAllKept(owner.api, acknowledged);
});

test('two server processes share one PostgreSQL, and a phone pulling meanwhile misses no row', async () => {
  const settings = { DATABASE_URL: await databaseUrlFor('PostgreSQL') };
  const servers = await Promise.all([processForTest(settings), processForTest(settings)]);
  const owner = await ownerOn(servers[0]);
  const sent = [];
  let isPushing = true;
  const pushing = Promise.all(
    [...servers, ...servers].map(async (server) => {
      for (let count = 0; count < 15; count++) {
        const rows = batchOf(owner).slice(0, 1 + count * 7);
        sent.push(...idsOf(rows));
        await server.api(owner.token).push(rows);
      }
    }),
  ).finally(() => (isPushing = false));

  const pulled = [];
  let reply = {};
  for (let isLast = false; !isLast || reply.more; pulled.push(...idsOf(reply.rows))) {
    isLast = !isPushing;
    reply = await servers[1].api(owner.token).pull({ since: reply.cursor, commit: reply.commit, limit: 150 });
  }
  await pushing;
  expect(pulled.sort()).toEqual(sent.sort());
});
