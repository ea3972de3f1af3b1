import { REPLIES, REQUESTS } from '@mill/core';
import type { FastifyInstance } from 'fastify';
import { listPhones, signOutPhone } from '../access/phones';
import { repeatRevocations } from '../access/revoke';
import type { Context } from '../context';
import { signedIn, typed } from './guards';
import { NO_CONTENT, repliesWith, SECURED } from './openApi';

export function phoneRoutes(app: FastifyInstance, context: Context): void {
  typed(app).get('/phones', {
    ...signedIn(context),
    schema: {
      ...SECURED,
      summary: "The phones that are signed in: all of the mill's for the Owner, their own for staff",
      response: repliesWith(REPLIES.phones),
    },
    handler: ({ session }) => listPhones(context.db, session),
  });

  typed(app).delete('/phones/:id', {
    ...signedIn(context),
    schema: {
      ...SECURED,
      summary: 'Sign a phone out, and cancel the invites made on it',
      params: REQUESTS.phoneId,
      response: NO_CONTENT,
    },
    handler: async ({ session, params }, reply) => {
      await signOutPhone(context, session, params.id);
      return reply.code(204).send();
    },
  });

  typed(app).post('/revocations', {
    schema: {
      summary: 'Hand back the revocations from earlier pulls, in case the server was put back to an older copy',
      body: REQUESTS.repeatRevocations,
      response: NO_CONTENT,
    },
    handler: async ({ body }, reply) => {
      await repeatRevocations(context, body.revocations);
      return reply.code(204).send();
    },
  });
}
