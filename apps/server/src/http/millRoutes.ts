import { REPLIES, REQUESTS } from '@mill/core';
import type { FastifyInstance } from 'fastify';
import { ownerFor } from '../auth/sessions';
import type { Context } from '../context';
import { LIMITS } from '../limits';
import { createMill } from '../mills/create';
import { cancelInvite, createInvite } from '../mills/invites';
import { redeemInvite } from '../mills/join';
import { listMembers, removeMember } from '../mills/members';
import { perMinute, signedIn, typed } from './guards';
import { NO_CONTENT, repliesWith, SECURED } from './openApi';

export function millRoutes(app: FastifyInstance, context: Context): void {
  typed(app).post('/mills', {
    ...signedIn(context),
    schema: {
      ...SECURED,
      summary: 'Create a mill, as its Owner',
      body: REQUESTS.createMill,
      response: repliesWith(REPLIES.membership),
    },
    handler: ({ session, body: { defaultRatePerKg, displayName, ...settings } }) =>
      createMill(context, session, { ...settings, defaultRateMilliPerKg: defaultRatePerKg }, displayName),
  });

  typed(app).post('/invites', {
    ...signedIn(context),
    schema: { ...SECURED, summary: 'Make an invite code (Owner)', response: repliesWith(REPLIES.invite) },
    handler: ({ session }) => createInvite(context, session),
  });

  typed(app).delete('/invites/:id', {
    ...signedIn(context),
    schema: { ...SECURED, summary: 'Cancel an invite (Owner)', params: REQUESTS.rowId, response: NO_CONTENT },
    handler: async ({ session, params }, reply) => {
      await cancelInvite(context, session, params.id);
      return reply.code(204).send();
    },
  });

  typed(app).post('/invites/redeem', {
    ...signedIn(context),
    ...perMinute(LIMITS.redeemsAMinute),
    schema: {
      ...SECURED,
      summary: "Join a mill as staff, in place of one's own if that has no entries and no staff",
      body: REQUESTS.redeemInvite,
      response: repliesWith(REPLIES.membership),
    },
    handler: ({ session, body }) => redeemInvite(context, session, body.code, body.displayName),
  });

  typed(app).get('/members', {
    ...signedIn(context),
    schema: {
      ...SECURED,
      summary: "Each member's contact, and when they last synced (Owner)",
      response: repliesWith(REPLIES.members),
    },
    handler: async ({ session }) => listMembers(context, await ownerFor(context.db, session)),
  });

  typed(app).delete('/members/:id', {
    ...signedIn(context),
    schema: { ...SECURED, summary: 'Remove a member (Owner)', params: REQUESTS.rowId, response: NO_CONTENT },
    handler: async ({ session, params }, reply) => {
      await removeMember(context, session, params.id);
      return reply.code(204).send();
    },
  });
}
