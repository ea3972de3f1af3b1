import { randomUUID } from 'node:crypto';
import { Agent, globalAgent } from 'node:https';
import { checkSameServer } from '@mill/core';
import axios from 'axios';
import { expect, test } from 'vitest';
import { millOn, signIn } from '../../../packages/core/test/testMill';
import { sha256 } from '../src/auth/sessions';
import { freePort, startCaddy } from './support/caddy';
import { processForTest } from './support/forTest';
import { failureOf } from './support/rows';
import { withApi } from './support/withApi';

test('phones sign in and sync through the documented HTTPS proxy, which tells clients apart', async () => {
  const url = `https://127.0.0.1:${await freePort()}`;
  const direct = await processForTest({ TRUST_PROXY: 'loopback', PUBLIC_URL: url });
  const ca = (globalAgent.options.ca = await startCaddy(url, direct.url));
  const server = withApi({ url, codeFor: direct.codeFor });
  await expect.poll(async () => (await axios.get(`${url}/health`)).status).toBe(200);

  const { owner, staff } = await millOn(server, Date.now);
  const ramu = await owner.customer('Ramu');
  await owner.intake(ramu, 40);
  await owner.sync();
  await staff.sync();
  await staff.pay(ramu, 60);
  await staff.sync();
  await owner.sync();
  expect(await owner.balance(ramu)).toBe(40);

  const { token } = await signIn(direct, 'hari@example.com');
  const move = checkSameServer(server.api(), { address: url, token, challenge: randomUUID() }, async (text) =>
    sha256(text),
  );
  expect(await failureOf(move)).toBe('succeeded');

  // The Owner's phone is at 127.0.0.1. This client shows another address, and claims the Owner's.
  const stranger = axios.create({
    httpsAgent: new Agent({ ca, localAddress: '127.0.0.2' }),
    headers: { 'x-forwarded-for': '127.0.0.1' },
    validateStatus: null,
  });
  const statuses = [];
  for (let count = 0; count < 6; count++)
    statuses.push((await stranger.post(`${url}/auth/start`, { contact: 'hari@example.com' })).status);
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  expect(await failureOf(server.api().startAuth('hari@example.com'))).toBe('succeeded');
});
