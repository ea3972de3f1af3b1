import { ApiError, type CodeDelivery } from '@mill/core';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';
import { isEmail } from './contact';

export type CodeSender = (contact: string, code: string) => Promise<CodeDelivery>;

/** Under the app's own 15 seconds, so that the user hears why. */
const SEND_TIMEOUT_MS = 10_000;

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
  return async (to, code) => {
    const reply = await fetch(smsUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ to, code, text: messageFor(code) }),
      signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
    });
    if (!reply.ok) throw new Error(`the gateway answered ${reply.status}`);
    return 'sms';
  };
}

export function codeSenderFor({ SMTP_URL, MAIL_FROM, SMS_URL }: Settings): CodeSender {
  const byMail = SMTP_URL && mailSender(SMTP_URL, MAIL_FROM);
  const bySms = SMS_URL && smsSender(SMS_URL);
  return async (contact, code) => {
    if (!byMail && !bySms) {
      console.log(`Sign-in code for ${contact}: ${code}`);
      return 'console';
    }
    // With a sender set, logs hold no code, so the other kind of contact cannot sign in.
    const send = isEmail(contact) ? byMail : bySms;
    if (!send && byMail) throw new ApiError('email_only', 'This server sends codes by e-mail only.');
    if (!send) throw new ApiError('phone_only', 'This server sends codes by SMS only.');
    return send(contact, code).catch((error: Error) => {
      console.error(
        `A sign-in code could not be sent: ${error.message.replaceAll(code, '…').replaceAll(SMS_URL ?? code, 'SMS_URL')}`,
      );
      throw new ApiError('code_not_sent', 'The code could not be sent. Try again in a minute.');
    });
  };
}
