import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import { ApiError, CODE_DELIVERY_HEADER, PROTOCOL_HEADER, PROTOCOL_VERSION } from '@mill/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { Context } from './context';
import { authRoutes } from './http/authRoutes';
import { sendError } from './http/errors';
import { allowEmptyBody, checkProtocol, perMinute } from './http/guards';
import { limitJsonBodies } from './http/jsonBody';
import { millRoutes } from './http/millRoutes';
import { OPEN_API } from './http/openApi';
import { phoneRoutes } from './http/phoneRoutes';
import { syncRoutes } from './http/syncRoutes';
import { LIMITS, tooMany } from './limits';

// The browser build runs SQLite as WebAssembly, and saves backups as blobs.
const PAGE_POLICY = {
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  // A browser keeps the books at the address that first served the app, also after the server has moved to another.
  connectSrc: ["'self'", 'https:', 'http:'],
  upgradeInsecureRequests: null,
};

/** The build names a file after its content, so such a file never changes. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export async function buildApp(context: Context, webRoot?: string): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: LIMITS.bodyBytes,
    trustProxy: context.settings.TRUST_PROXY,
    requestTimeout: 60_000,
  });
  limitJsonBodies(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(new ApiError('not_found', 'There is no such call.')));

  await app.register(helmet, {
    contentSecurityPolicy: { directives: PAGE_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  // For that same move. It opens nothing: access goes by a token that the caller must hold, never by a cookie.
  await app.register(cors, {
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: [PROTOCOL_HEADER, CODE_DELIVERY_HEADER],
    maxAge: 7200,
  });
  await app.register(rateLimit, {
    ...perMinute(LIMITS.requestsAMinute).config.rateLimit,
    errorResponseBuilder: (_, { ttl }) => tooMany('Too many requests came from this address.', ttl),
  });
  await app.register(compress, { encodings: ['gzip'], zlibOptions: { level: 3 }, globalDecompression: false });
  await app.register(swagger, OPEN_API);
  if (webRoot) {
    await app.register(staticFiles, {
      root: webRoot,
      cacheControl: false,
      setHeaders: (reply, file) =>
        reply.setHeader('cache-control', HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'),
    });
  }

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  app.get('/health', { schema: { summary: 'Whether the server and its database answer' } }, async () => {
    await sql`SELECT 1`.execute(context.db);
    return { status: 'ok' };
  });
  await app.register(async (api) => {
    api.addHook('onRequest', checkProtocol);
    api.addHook('onRequest', allowEmptyBody);
    api.addHook(
      'onSend',
      async (_, reply) => void reply.headers({ 'cache-control': 'no-store', [PROTOCOL_HEADER]: PROTOCOL_VERSION }),
    );
    for (const addRoutes of [authRoutes, millRoutes, phoneRoutes, syncRoutes]) addRoutes(api, context);
  });
  return app;
}
