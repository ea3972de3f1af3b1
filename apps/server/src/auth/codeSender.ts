import { unescape } from 'node:querystring';
import { ApiError, type CodeDelivery } from '@mill/core';
import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { isEmail } from './contact';

export type CodeSender = (contact: string, code: string) => Promise<CodeDelivery>;

/** How long a mail server or gateway may stay silent. */
const SEND_TIMEOUT_MS = 20_000;

const messageFor = (code: string) => `${code} is your Flour Mill Ledger sign-in code. It works for ten minutes.`;

function mailSender(smtpUrl: string, mailFrom?: string): CodeSender {
  const { username, hostname } = new URL(smtpUrl);
  const login = decodeURIComponent(username);
  const from = mailFrom ?? { name: 'Flour Mill Ledger', address: isEmail(login) ? login : `no-reply@${hostname}` };
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });
  return async (to, code) => {
    await transport.sendMail({ from, to, subject: 'Your sign-in code', text: messageFor(code) });
    return 'email';
  };
}

function smsSender(smsUrl: string): CodeSender {
  // fetch refuses an address with a login in it.
  const url = new URL(smsUrl);
  const login =
    (url.username || url.password) && Buffer.from(unescape(`${url.username}:${url.password}`)).toString('base64');
  url.username = url.password = '';
  return async (to, code) => {
    const reply = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(login && { authorization: `Basic ${login}` }) },
      body: JSON.stringify({ to, code, text: messageFor(code) }),
      // A followed 301 or 302 arrives as a GET with no message, and its 200 would pass for a send.
      redirect: 'manual',
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok) throw new Error(`the gateway answered ${reply.status}`);
    return 'sms';
  };
}

/** fetch says only "fetch failed", and keeps the reason in `cause`. */
function reasonOf({ message, cause, code }: NodeJS.ErrnoException): string {
  return cause instanceof Error ? `${message}: ${reasonOf(cause)}` : message || String(code);
}

export function codeSenderFor({ SMTP_URL, MAIL_FROM, SMS_URL, SMS_COUNTRIES }: Settings): CodeSender {
  const byMail = SMTP_URL && mailSender(SMTP_URL, MAIL_FROM);
  const bySms = SMS_URL && smsSender(SMS_URL);
  const isTexted = (phone: string) => SMS_COUNTRIES.includes(parsePhoneNumberWithError(phone).country ?? '');
  return async (contact, code) => {
    if (!byMail && !bySms) {
      console.log(`Sign-in code for ${contact}: ${code}`);
      return 'console';
    }
    // With a sender set, logs hold no code, so the other kind of contact cannot sign in.
    const send = isEmail(contact) ? byMail : bySms;
    if (!send && byMail) throw new ApiError('email_only', 'This server sends codes by e-mail only.');
    if (!send) throw new ApiError('phone_only', 'This server sends codes by SMS only.');
    if (send === bySms && !isTexted(contact))
      throw new ApiError('other_country', `This server sends SMS only to ${SMS_COUNTRIES.join(', ')}.`);
    return send(contact, code).catch((error: Error) => {
      console.error(`A sign-in code could not be sent: ${reasonOf(error).replaceAll(code, '…')}`);
      throw new ApiError('code_not_sent', 'The code could not be sent. Try again in a minute.');
    });
  };
}
