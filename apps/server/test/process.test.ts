import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { call } from './support/call';
import { folderForTest, listening, processForTest } from './support/forTest';
import { ownerOn } from './support/rows';
import { startServer } from './support/testServer';

test('under a 256 MB heap, a body of brackets or of tiny keys is refused in words', async () => {
  const server = await processForTest({ NODE_OPTIONS: '--max-old-space-size=256' });
  const owner = await ownerOn(server);
  const stamps = Object.fromEntries(Array.from({ length: 700_000 }, (_, index) => [index.toString(36), 0]));
  const bodies = [
    [`{"rows":${'['.repeat(4_000_000)}${']'.repeat(4_000_000)}}`, /nested more than 20 deep/],
    [`{"rows":[${'{},'.repeat(2_700_000)}{}]}`, /more than 100000 values/],
    [{ rows: [owner.customer({ stamps })] }, /more than 100000 values/],
  ];
  for (const [body, cause] of bodies) {
    const reply = await call(server, 'POST', '/sync', { token: owner.token, body });
    expect(reply).toMatchObject({ status: 413, error: expect.stringMatching(cause) });
  }
  const bracketsAsText = () => owner.customer({ name: 'Ramu\\', notes: `"${'[{,'.repeat(300)}` });
  expect(new Set(await owner.outcomes(...Array.from({ length: 500 }, bracketsAsText)))).toEqual(new Set([200]));
});

test('SIGTERM ends the server although a client is in the middle of a request', async () => {
  const server = await processForTest({});
  const client = connect(new URL(server.url).port, '127.0.0.1').on('error', () => undefined);
  onTestFinished(() => client.destroy());
  const headers = ['host: mill', 'content-type: application/json', 'content-length: 99', 'expect: 100-continue'];
  client.write(`POST /auth/start HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n`);
  await once(client, 'data');
  expect(await server.terminate()).toBe(0);
});

test('a PostgreSQL that says nothing ends the start-up with a message', async () => {
  const silent = await listening(createServer());
  await expect(processForTest({ DATABASE_URL: `postgres://mill@${silent}/mill` })).rejects.toThrow(
    /database could not be opened.*timeout/,
  );
});

test('files named after their content are cached, and the page that names them is not', async () => {
  const webRoot = folderForTest();
  const hash = '808e1b1b9b53114ec2838071a7e6daa7';
  const files = ['index.html', `js/index-${hash}.js`, `close.${hash}@2x.png`];
  mkdirSync(join(webRoot, 'js'));
  for (const file of files) writeFileSync(join(webRoot, file), file);
  const server = await startServer({ webRoot });
  onTestFinished(server.dispose);
  const cachingOf = async (file) => (await fetch(`${server.url}/${file}`)).headers.get('cache-control');
  const forAYear = 'public, max-age=31536000, immutable';
  expect(await Promise.all(['', ...files].map(cachingOf))).toEqual(['no-cache', 'no-cache', forAYear, forAYear]);
});
