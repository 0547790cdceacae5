import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MINUTE, SECOND } from '@preflight/core/time';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HttpError, replyWithError } from './httpError';
import { rateLimitKey, type InstallFinder } from './rateLimitKey';

export const httpSettingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  /** Addresses or ranges, with commas, whose `X-Forwarded-For` is believed. */
  TRUSTED_PROXIES: z.string().optional(),
});

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A route that takes more sets its own `bodyLimit`. */
const BODY_LIMIT_BYTES = 64 * 1024;

/** A Fastify app with the limits, error shape and OpenAPI description that every feature shares. */
export async function createApp(
  settings: z.infer<typeof httpSettingsSchema>,
  demo: boolean,
  findInstall?: InstallFinder
): Promise<App> {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL },
    // Addresses hold positions and routes, which are the pilot's own business.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30 * SECOND,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);

  // A connection that was busy when the shutdown began would otherwise be kept alive, and delay it.
  let closing = false;
  app.addHook('preClose', async () => void (closing = true));
  app.addHook('onSend', (_request, reply, payload, done) => {
    if (payload) reply.header('x-content-type-options', 'nosniff');
    if (demo) reply.header('x-preflight-demo', '1');
    if (closing) reply.header('connection', 'close');
    done();
  });

  await app.register(rateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE,
    // Only a refusal tells of the limit: most replies are a few bytes that say "unchanged".
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    keyGenerator: rateLimitKey(findInstall),
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, 'too_many_requests', `Too many requests. Try again in ${after}.`),
  });
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new HttpError(404, 'not_found', 'There is nothing at this address.');
  });

  await app.register(swagger, {
    openapi: {
      info: { title: 'Preflight', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
