import { createServer } from 'node:http';
import { TABLE_NAMES } from '@mill/core';
import { expect, test } from 'vitest';
import { httpApi } from '../../mobile/src/api/httpApi';
import { call } from './support/call';
import { DATABASES, listening, serverOn } from './support/forTest';
import { failureOf, ownerOn } from './support/rows';

test('the OpenAPI document is current, and its calls need a token exactly where it says', async () => {
  const server = await serverOn('SQLite');
  const { status, ...document } = await call(server, 'GET', '/openapi.json');
  await expect(`${JSON.stringify(document, null, 2)}\n`).toMatchFileSnapshot('../../../docs/openapi.json');
  const calls = Object.entries(document.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security }]) => ({ path, method, security })),
  );
  expect([status, calls.length]).toEqual([200, 16]);
  expect(Object.keys(document.components.schemas)).toEqual([...TABLE_NAMES, 'row', 'syncRow']);
  for (const { path, method, security } of calls) {
    const reply = await call(server, method.toUpperCase(), path, { body: method === 'post' ? {} : undefined });
    expect([path, reply.code]).toEqual([
      path,
      security ? 'signed_out' : path === '/health' ? undefined : 'bad_request',
    ]);
  }
});

test.each(DATABASES)('on %s a push holds 1,000 of the largest rows, and no more', async (database) => {
  const server = await serverOn(database);
  const owner = await ownerOn(server);
  const largest = () =>
    owner.customer({ name: '🌾'.repeat(100), village: '🌾'.repeat(100), notes: '\u0001'.repeat(1000) });
  const rows = Array.from({ length: 1000 }, largest);
  expect(new Set(await owner.outcomes(...rows))).toEqual(new Set([200]));
  expect((await owner.pullAll()).slice(2)).toEqual(rows);
  expect(await failureOf(owner.api.push(Array(1001).fill({})))).toBe('too_large');
});

test('bad requests name their cause', async () => {
  const server = await serverOn('SQLite');
  const { token } = await ownerOn(server);
  const mill = { name: 'Mill', defaultRatePerKg: '2.5', displayName: 'Hari', timeZone: 'Asia/Kolkata' };
  const cases = [
    ['POST', '/auth/start', { body: '{"contact":' }, 400, /not valid JSON/],
    ['POST', '/auth/start', { body: { contact: 9_876_543_210 } }, 400, /contact must be text/],
    ['POST', '/auth/start', { body: { contact: 'x'.repeat(17_000) } }, 413, /too large/],
    ['POST', '/mills', { token, body: { ...mill, name: ' ' } }, 400, /name must not be blank/],
    ['POST', '/mills', { token, body: { ...mill, defaultRatePerKg: '-1' } }, 400, /defaultRatePerKg must be 0 or more/],
    ['POST', '/mills', { token, body: { ...mill, timeZone: 'Mars/Olympus' } }, 400, /timeZone is not a known/],
    ['POST', '/sync', { token, body: { rows: 5 } }, 400, /rows must be a list/],
    ['GET', '/sync?since=yesterday', { token }, 400, /since must be/],
    ['GET', '/sync', { token, headers: { 'x-protocol-version': '1' } }, 426, /Update the app/],
    ['GET', '/sync', { token, headers: { 'x-protocol-version': '3' } }, 400, /Update the server/],
    ['GET', '/nothing', {}, 404, /no such call/],
  ];
  for (const [method, path, request, status, cause] of cases) {
    expect(await call(server, method, path, request)).toMatchObject({ status, error: expect.stringMatching(cause) });
  }
  expect(await call(server, 'GET', '/sync?since=&commit=', { token })).toMatchObject({ status: 200, more: false });
  const labelled = { token, headers: { 'content-type': 'application/json' } };
  expect(await call(server, 'POST', '/auth/sign-out', labelled)).toEqual({ status: 204 });
});

test.each([
  ['/auth/start', 60],
  ['/auth/verify', 60],
  ['/invites/redeem', 20],
])('%s takes %i requests a minute from one address, whatever address it claims', async (path, limit) => {
  const server = await serverOn('SQLite');
  const statuses = [];
  for (let count = 0; count <= limit; count++) {
    statuses.push(
      (await call(server, 'POST', path, { body: {}, headers: { 'x-forwarded-for': `192.0.2.${count}` } })).status,
    );
  }
  expect(statuses.indexOf(429)).toBe(limit);
  expect((await call(server, 'POST', path, { body: {} })).retryAfterSeconds).toBeGreaterThan(30);
});

test.each([
  [403, '<h1>Blocked</h1>', 'not_our_server'],
  [403, '{"code":"forbidden"}', 'not_our_server'],
  [200, '<h1>Sign in to this hotspot</h1>', 'not_our_server'],
  [200, '{"welcome":true}', 'not_our_server'],
  [503, '', 'server_error'],
])("the app takes someone else's %i %s for %s", async (status, body, failure) => {
  const stranger = await listening(createServer((_, reply) => reply.writeHead(status).end(body)));
  expect(await failureOf(httpApi(`http://${stranger}`, 'token').pull({}))).toBe(failure);
});

test('the app refuses a reply that breaks the protocol, and names the field', async () => {
  const body = JSON.stringify({ rows: [], cursor: null, more: false, serverTime: '', commit: '' });
  const broken = await listening(
    createServer((_, reply) => reply.writeHead(200, { 'x-protocol-version': 2 }).end(body)),
  );
  await expect(httpApi(`http://${broken}`).pull({})).rejects.toMatchObject({
    code: 'server_error',
    message: expect.stringContaining('cursor'),
  });
});
