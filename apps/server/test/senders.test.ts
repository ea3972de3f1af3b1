import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, test } from 'vitest';
import { listening, processForTest } from './support/forTest';
import { failureOf } from './support/rows';

test('with no sender, the code goes to the console', async () => {
  const server = await processForTest({});
  expect(await server.api().startAuth('98765 43210')).toBe('console');
  const { token } = await server.api().verify('9876543210', await server.codeFor('9876543210'));
  expect(server.log()).not.toContain(token);
});

test('a code goes by SMTP, and into no log', async () => {
  const mails = [];
  const onData = (stream, { envelope }, done) =>
    text(stream).then((body) => (mails.push({ to: envelope.rcptTo.map(({ address }) => address), body }), done()));
  const address = await listening(
    new SMTPServer({ disabledCommands: ['STARTTLS', 'AUTH'], disableReverseLookup: true, onData }),
  );
  const server = await processForTest({ SMTP_URL: `smtp://${address}`, MAIL_FROM: 'mill@example.com' });

  expect(await server.api().startAuth('Hari@Example.com')).toBe('email');
  expect(mails).toMatchObject([{ to: ['hari@example.com'], body: expect.stringContaining('From: mill@example.com') }]);
  const [code] = /\d{6}(?= is your)/.exec(mails[0].body);
  expect(await failureOf(server.api().verify('hari@example.com', code))).toBe('succeeded');
  expect(await failureOf(server.api().startAuth('9876543210'))).toBe('email_only');
  expect(server.log()).not.toMatch(/Sign-in code|\d{6}/);
});

test("a code goes to the operator's SMS gateway, and a failure there is reported without the code or the key", async () => {
  const posts = [];
  const gateway = createServer(async (request, reply) =>
    reply.writeHead(posts.push(await json(request)) === 1 ? 200 : 500).end(),
  );
  const server = await processForTest({ SMS_URL: `http://${await listening(gateway)}/send?key=secret` });

  expect(await server.api().startAuth('098765-43210')).toBe('sms');
  expect(posts).toEqual([
    { to: '+919876543210', code: expect.stringMatching(/^\d{6}$/), text: expect.stringContaining(posts[0].code) },
  ]);
  expect(await failureOf(server.api().verify('9876543210', posts[0].code))).toBe('succeeded');
  expect(await failureOf(server.api().startAuth('9876543210'))).toBe('code_not_sent');
  await expect.poll(server.log).toContain('the gateway answered 500');
  expect(server.log()).not.toMatch(/secret|\d{6}/);
});

async function serverWithGateway(answer, settings = {}, login = '') {
  const requests = [];
  const gateway = createServer((request, reply) => (requests.push(request), answer(reply)));
  const server = await processForTest({ SMS_URL: `http://${login}${await listening(gateway)}/send`, ...settings });
  return { server, requests, start: (contact = '9876543210') => failureOf(server.api().startAuth(contact)) };
}

test("a gateway's redirect is a failure, and is not followed", async () => {
  const { server, requests, start } = await serverWithGateway((reply) =>
    reply.writeHead(requests.length === 1 ? 301 : 200, { location: '/moved' }).end(),
  );
  expect([await start(), requests.length]).toEqual(['code_not_sent', 1]);
  await expect.poll(server.log).toContain('the gateway answered 301');
});

test('a login in SMS_URL goes to the gateway', async () => {
  const { requests, start } = await serverWithGateway((reply) => reply.end(), {}, 'mill:p%40ss%@');
  expect([await start(), requests[0].headers.authorization]).toEqual(['succeeded', `Basic ${btoa('mill:p@ss%')}`]);
});

test("the log says why a gateway's connection failed", async () => {
  const { server, start } = await serverWithGateway((reply) => reply.destroy(), {}, 'mill:secret@');
  expect(await start()).toBe('code_not_sent');
  await expect.poll(server.log).toMatch(/other side closed|ECONNRESET/);
  expect(server.log()).not.toContain('secret');
});

test.each([
  [undefined, ['succeeded', 'other_country', 'other_country']],
  ['in, np', ['succeeded', 'succeeded', 'other_country']],
])('with SMS_COUNTRIES=%s, only those countries are texted', async (SMS_COUNTRIES, outcomes) => {
  const { requests, start } = await serverWithGateway((reply) => reply.end(), { SMS_COUNTRIES });
  expect(await Promise.all(['9876543210', '+977 984-1234567', '+44 7400 123456'].map(start))).toEqual(outcomes);
  expect(requests).toHaveLength(outcomes.filter((outcome) => outcome === 'succeeded').length);
});

test('a mail server that is slow at every step is reported before the app gives up, and its code still works', async () => {
  const mails = [];
  const slowly = (...values) => void setTimeout(values.at(-1), 5500);
  const onData = (stream, _, done) => text(stream).then((body) => (mails.push(body), setTimeout(done, 5000)));
  const address = await listening(
    new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      onMailFrom: slowly,
      onRcptTo: slowly,
      onData,
    }),
  );
  const server = await processForTest({ SMTP_URL: `smtp://${address}` });
  expect(await failureOf(server.api().startAuth('hari@example.com'))).toBe('code_not_sent');
  const verify = () => failureOf(server.api().verify('hari@example.com', /\d{6}(?= is your)/.exec(mails[0])[0]));
  await expect.poll(verify, { timeout: 30_000, interval: 1000 }).toBe('succeeded');
});
