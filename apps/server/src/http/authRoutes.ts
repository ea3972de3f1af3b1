import { normalizeIP } from '@fastify/rate-limit';
import { CODE_DELIVERY_HEADER, REPLIES, REQUESTS } from '@mill/core';
import type { FastifyInstance } from 'fastify';
import { revokePhone } from '../access/revoke';
import { proveAddress } from '../auth/addressProof';
import { sendNewCode } from '../auth/codes';
import { readContact } from '../auth/contact';
import { signIn } from '../auth/signIn';
import type { Context } from '../context';
import { LIMITS } from '../limits';
import { perMinute, signedIn, typed } from './guards';
import { NO_CONTENT, repliesWith, SECURED } from './openApi';

/** An IPv6 client has a whole block of addresses, which counts as one. */
const codeRequest = (contact: string, ip: string) => ({ contact: readContact(contact), address: normalizeIP(ip) });

export function authRoutes(app: FastifyInstance, context: Context): void {
  typed(app).post('/auth/start', {
    ...perMinute(LIMITS.signInRequestsAMinute),
    schema: {
      summary: 'Send a sign-in code to a phone number or e-mail, known or not',
      body: REQUESTS.startAuth,
      response: NO_CONTENT,
    },
    handler: async ({ body, ip }, reply) => {
      const delivery = await sendNewCode(context, codeRequest(body.contact, ip));
      return reply.code(204).header(CODE_DELIVERY_HEADER, delivery).send(undefined);
    },
  });

  typed(app).post('/auth/verify', {
    ...perMinute(LIMITS.signInRequestsAMinute),
    schema: { summary: 'Exchange the code for a token', body: REQUESTS.verify, response: repliesWith(REPLIES.signIn) },
    handler: ({ body, ip }) => signIn(context, codeRequest(body.contact, ip), body.code),
  });

  typed(app).post('/auth/sign-out', {
    ...signedIn(context),
    schema: { ...SECURED, summary: 'Revoke this token', response: NO_CONTENT },
    handler: async ({ session }, reply) => {
      await revokePhone(context, 'token', session.phoneId, context.clock());
      return reply.code(204).send();
    },
  });

  typed(app).post('/auth/prove-address', {
    ...perMinute(LIMITS.signInRequestsAMinute),
    schema: {
      summary: "Prove that an address is this phone's own server, before the token is sent there",
      body: REQUESTS.proveAddress,
      response: repliesWith(REPLIES.addressProof),
    },
    handler: async ({ body, socket }) => ({ proof: await proveAddress(context, socket, body) }),
  });
}
