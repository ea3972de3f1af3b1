import { CODE_DELIVERY_HEADER } from '@mill/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { sendNewCode } from '../auth/codes';
import { readContact } from '../auth/contact';
import { endSession } from '../auth/sessions';
import { signIn } from '../auth/signIn';
import type { Context } from '../context';
import { LIMITS } from '../limits';
import { perMinute, SECURED, signedIn, typed } from './guards';
import { failure, noContent, typedText, wireRow } from './schemas';

export function authRoutes(app: FastifyInstance, context: Context): void {
  typed(app).post('/auth/start', {
    ...perMinute(LIMITS.signInRequestsAMinute),
    schema: {
      summary: 'Send a sign-in code to a phone number or e-mail, known or not',
      body: z.object({ contact: typedText }),
      response: { 204: noContent, ...failure },
    },
    handler: async ({ body }, reply) => {
      const delivery = await sendNewCode(context, readContact(body.contact));
      return reply.code(204).header(CODE_DELIVERY_HEADER, delivery).send(undefined);
    },
  });

  typed(app).post('/auth/verify', {
    ...perMinute(LIMITS.signInRequestsAMinute),
    schema: {
      summary: 'Exchange the code for a token',
      body: z.object({ contact: typedText, code: typedText }),
      response: {
        200: z.object({ token: z.string(), userId: z.string(), contact: z.string(), members: z.array(wireRow) }),
        ...failure,
      },
    },
    handler: ({ body }) => signIn(context, readContact(body.contact), body.code),
  });

  typed(app).post('/auth/sign-out', {
    ...signedIn(context),
    schema: { ...SECURED, summary: 'Revoke this token', response: { 204: noContent, ...failure } },
    handler: async ({ session }, reply) => {
      await endSession(context.db, session);
      return reply.code(204).send();
    },
  });
}
