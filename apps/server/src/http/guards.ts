import { ApiError, PROTOCOL_HEADER, PROTOCOL_VERSION } from '@mill/core';
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { sessionFor, type Session } from '../auth/sessions';
import type { Context } from '../context';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes that are `signedIn`. */
    session: Session;
  }
}

export const typed = (app: FastifyInstance) => app.withTypeProvider<ZodTypeProvider>();

/** Runs before the body is read, so a stranger cannot make the server parse megabytes. */
export const signedIn = ({ db }: Context) =>
  ({
    preParsing: async (request: FastifyRequest) => {
      request.session = await sessionFor(db, request.headers.authorization);
    },
  }) satisfies RouteShorthandOptions;

export const perMinute = (max: number) => ({ config: { rateLimit: { max, timeWindow: 60_000 } } });

export async function checkProtocol(request: FastifyRequest): Promise<void> {
  const version = Number(request.headers[PROTOCOL_HEADER] ?? PROTOCOL_VERSION);
  if (!Number.isInteger(version)) throw new ApiError('bad_request', `${PROTOCOL_HEADER} must be a whole number.`);
  if (version < PROTOCOL_VERSION) throw new ApiError('app_too_old', 'Update the app. Nothing on the phone is lost.');
  if (version > PROTOCOL_VERSION)
    throw new ApiError('server_too_old', 'The server is older than the app. Update the server.');
}

/** Many clients label every request as JSON, also one with no body, which Fastify would refuse. */
export async function allowEmptyBody({ headers }: FastifyRequest): Promise<void> {
  if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
}
