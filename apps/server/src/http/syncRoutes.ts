import { ApiError, FIELDS, MAX_PULL_ROWS, MAX_PUSH_ROWS } from '@mill/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { callerFor } from '../auth/sessions';
import type { Context } from '../context';
import { LIMITS } from '../limits';
import { pullRows, pushRows } from '../mills/sync';
import { SECURED, signedIn, typed } from './guards';
import { commit, failure, wireRow } from './schemas';

const syncReply = { serverTime: z.string(), commit: z.string() };
const pushResult = z.object({
  status: z.number(),
  code: z.string().optional(),
  error: z.string().optional(),
  row: wireRow.optional(),
});

export function syncRoutes(app: FastifyInstance, context: Context): void {
  typed(app).get('/sync', {
    ...signedIn(context),
    schema: {
      ...SECURED,
      summary: 'Fetch a page of the rows that changed after a cursor',
      querystring: z.object({
        since: z
          .union(
            [z.literal('').transform(() => undefined), FIELDS.mills.createdAt.schema],
            'must be the cursor of an earlier reply',
          )
          .optional(),
        commit,
        limit: z.coerce.number().int().min(1).max(MAX_PULL_ROWS).default(MAX_PULL_ROWS),
      }),
      response: {
        200: z.object({
          rows: z.array(z.object({ table: z.string(), row: wireRow })),
          cursor: z.string(),
          more: z.boolean(),
          ...syncReply,
        }),
        ...failure,
      },
    },
    handler: async ({ session, query }) =>
      pullRows(context, await callerFor(context.db, session), { ...query, commit: query.commit ?? undefined }),
  });

  typed(app).post('/sync', {
    ...signedIn(context),
    bodyLimit: LIMITS.pushBodyBytes,
    schema: {
      ...SECURED,
      summary: 'Send changed rows. Each is taken or refused on its own',
      body: z.object({
        rows: z.array(z.unknown().describe('{table, row}'), 'must be a list').describe(`At most ${MAX_PUSH_ROWS}`),
        commit,
      }),
      response: { 200: z.object({ results: z.array(pushResult), ...syncReply }), ...failure },
    },
    handler: async ({ session, body }) => {
      if (body.rows.length > MAX_PUSH_ROWS)
        throw new ApiError('too_large', `A push holds at most ${MAX_PUSH_ROWS} rows.`);
      return pushRows(context, await callerFor(context.db, session), body.rows, body.commit ?? undefined);
    },
  });
}
