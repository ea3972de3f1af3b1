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
