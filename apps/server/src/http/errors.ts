import { API_FAILURES, ApiError } from '@mill/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

function asApiError(error: FastifyError | ApiError): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const causes = error.validation.map(({ instancePath, message }) => `${instancePath.slice(1)} ${message}`.trim());
    return new ApiError('bad_request', causes.slice(0, 5).join('; '));
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new ApiError('too_large', message);
  if (statusCode < 500) return new ApiError('bad_request', message);
}

/** Every failure is `{code, error}`. The cause of a server fault goes to the log alone. */
export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) {
  const known = asApiError(error);
  if (!known) console.error(`${request.method} ${request.routeOptions.url} failed: ${error.stack}`);
  const { code, message, retryAfterSeconds } =
    known ?? new ApiError('server_error', 'The server could not do this. Try again.');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply.code(API_FAILURES[code]).send({ code, error: message, retryAfterSeconds });
}
