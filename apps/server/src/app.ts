import compress from '@fastify/compress';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { DAY_KEY_HEADER, SERVER_TIME_HEADER } from '@cheerline/shared/api/headers';
import { MAX_IMAGE_BYTES, MAX_JSON_BODY_BYTES } from '@cheerline/shared/rules/limits';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { AppContext } from './context';
import { createRequestLimiters } from './features/auth/request-limiter';
import { createGaugeBroadcaster } from './features/gauge/broadcaster';
import { registerErrorHandlers } from './http/error-handler';
import { registerOpenApi } from './http/openapi';
import { registerEndpoints } from './http/register-endpoints';
import { registerResponseHeaders } from './http/response-headers';
import { registerValidation } from './http/validation';
import { registerWebApp } from './http/web-app';
import { createHandlers, createLinkPreviews } from './routes';

const REQUEST_TIMEOUT_MS = 120_000;
const COMPRESSION_THRESHOLD_BYTES = 4096;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export async function buildApp(context: AppContext): Promise<FastifyInstance> {
  const { settings } = context;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    // Request logs would contain client addresses and sign-in link tokens.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
  });

  registerValidation(app);
  registerErrorHandlers(app);
  registerResponseHeaders(app, context.clock);
  // Authentication uses a bearer header and no cookies, so any origin may call the API.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, DAY_KEY_HEADER, 'retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(multipart, {
    limits: { files: 1, fields: 4, fieldSize: 1024, fileSize: MAX_IMAGE_BYTES },
  });

  if (settings.webDirectory !== undefined) {
    await registerWebApp(app, {
      webDirectory: settings.webDirectory,
      publicUrl: settings.publicUrl,
      linkPreviews: createLinkPreviews(context),
    });
  }
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  await registerOpenApi(app);
  const limiters = createRequestLimiters(context.clock);
  const gaugeBroadcaster = createGaugeBroadcaster(context);
  // The server waits for open responses when it closes, and a gauge stream never ends by itself.
  app.addHook('preClose', (done) => {
    gaugeBroadcaster.close();
    done();
  });
  registerEndpoints(app, {
    context,
    limiters,
    handlers: createHandlers(context, limiters, gaugeBroadcaster),
  });
  return app;
}
