import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { checkSameServer } from '@mill/core';
import { expect, test } from 'vitest';
import { httpApi } from '../../mobile/src/api/httpApi';
import { sha256 } from '../src/auth/sessions';
import { listening, serverOn } from './support/forTest';
import { failureOf, ownerOn } from './support/rows';

const check = (address, token, calledAt = address) =>
  failureOf(
    checkSameServer(httpApi(calledAt, token), { address, token, challenge: randomUUID() }, async (text) =>
      sha256(text),
    ),
  );

test('a server proves its own address, and the one that PUBLIC_URL names', async () => {
  const server = await serverOn('SQLite', undefined, { PUBLIC_URL: 'https://Mill.example.com:443/' });
  const { token } = await ownerOn(server);
  expect(await check(server.url, token)).toBe('succeeded');
  expect(await check(server.url.replace('127.0.0.1', 'localhost'), token, server.url)).toBe('succeeded');
  expect(await check('https://mill.example.com', token, server.url)).toBe('succeeded');
  expect(await check('https://other.example.com', token, server.url)).toBe('unknown_address');
  expect(await check((await serverOn('SQLite')).url, token)).toBe('other_server');
});

test.each([
  ['as it is', false],
  ["with the real server's address", true],
])('a stranger who passes the question on %s proves nothing, and sees no token', async (_, rewrites) => {
  const server = await serverOn('SQLite');
  const { token } = await ownerOn(server);
  const seen = [];
  const relay = createServer(async (request, reply) => {
    const asked = await json(request);
    seen.push(request.headers, asked);
    const passedOn = rewrites ? { ...asked, address: server.url } : asked;
    const proof = await server.api().proveAddress(passedOn).catch(String);
    reply.writeHead(200, { 'x-protocol-version': 2 }).end(JSON.stringify({ proof }));
  });
  expect(await check(`http://${await listening(relay)}`, token)).toBe('other_server');
  expect(seen).toHaveLength(2);
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${token}|${sha256(token)}`));
});
