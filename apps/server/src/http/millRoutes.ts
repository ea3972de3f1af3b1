import { FIELDS } from '@mill/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ownerFor } from '../auth/sessions';
import type { Context } from '../context';
import { LIMITS } from '../limits';
import { createInvite, redeemInvite } from '../mills/invites';
import { createMill, lastSyncTimes, removeMember } from '../mills/members';
import { perMinute, SECURED, signedIn, typed } from './guards';
import { failure, membership, name, noContent, timeZone, typedText, wireRow } from './schemas';

export function millRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  typed(app).post('/mills', {
    ...signedIn(context),
    schema: {
      ...SECURED,
      summary: 'Create a mill, as its Owner',
      body: z.object({
        name,
        defaultRatePerKg: FIELDS.mills.defaultRateMilliPerKg.schema,
        displayName: name,
        timeZone,
      }),
      response: { 200: membership, ...failure },
    },
    handler: ({ session, body: { defaultRatePerKg, displayName, ...settings } }) =>
      createMill(context, session, { ...settings, defaultRateMilliPerKg: defaultRatePerKg }, displayName),
  });

  typed(app).post('/invites', {
    ...signedIn(context),
    schema: { ...SECURED, summary: 'Make an invite code (Owner)', response: { 200: wireRow, ...failure } },
    handler: async ({ session }) => createInvite(context, await ownerFor(db, session)),
  });

  typed(app).post('/invites/redeem', {
    ...signedIn(context),
    ...perMinute(LIMITS.redeemsAMinute),
    schema: {
      ...SECURED,
      summary: 'Join a mill as staff',
      body: z.object({ code: typedText, displayName: name }),
      response: { 200: membership, ...failure },
    },
    handler: ({ session, body }) => redeemInvite(context, session, body.code, body.displayName),
  });

  typed(app).get('/members', {
    ...signedIn(context),
    schema: {
      ...SECURED,
      summary: 'When each member last synced (Owner)',
      response: { 200: z.array(z.object({ id: z.string(), lastSyncedAt: z.string().nullable() })), ...failure },
    },
    handler: async ({ session }) => lastSyncTimes(context, await ownerFor(db, session)),
  });

  typed(app).delete('/members/:id', {
    ...signedIn(context),
    schema: {
      ...SECURED,
      summary: 'Remove a member (Owner)',
      params: z.object({ id: z.guid('must be a UUID') }),
      response: { 204: noContent, ...failure },
    },
    handler: async ({ session, params }, reply) => {
      await removeMember(context, await ownerFor(db, session), params.id);
      return reply.code(204).send();
    },
  });
}
