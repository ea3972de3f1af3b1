import { ApiError, MAX_PUSH_ROWS, REPLIES, REQUESTS } from '@mill/core';
import type { FastifyInstance } from 'fastify';
import { callerFor } from '../auth/sessions';
import type { Context } from '../context';
import { LIMITS } from '../limits';
import { pullRows, pushRows } from '../mills/sync';
import { signedIn, typed } from './guards';
import { repliesWith, SECURED } from './openApi';

export function syncRoutes(app: FastifyInstance, context: Context): void {
  typed(app).get('/sync', {
    ...signedIn(context),
    schema: {
      ...SECURED,
      summary: 'Fetch a page of the rows that changed after a cursor',
      querystring: REQUESTS.pull,
      response: repliesWith(REPLIES.pull),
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
      body: REQUESTS.push,
      response: repliesWith(REPLIES.push),
    },
    handler: async ({ session, body }) => {
      if (body.rows.length > MAX_PUSH_ROWS)
        throw new ApiError('too_large', `A push holds at most ${MAX_PUSH_ROWS} rows.`);
      return pushRows(context, session, body.rows, body.commit ?? undefined);
    },
  });
}
