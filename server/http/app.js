import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { findSessionUser } from '../auth/sessions.js';
import { requireDeclaredAccess } from './access.js';
import { answerError, answerUnknownRoute, tooManyRequests } from './errors.js';
import { loggerOptions, logReply } from './logging.js';
import { openApiOptions } from './openapi.js';
import { registerRoute } from './register-route.js';
import { routes } from './routes.js';

const MAX_BODY_BYTES = 1024 * 1024;
const SERVER_TIME_HEADER = 'x-server-time';

/** An action needs no body, whether or not the client names a content type. */
function acceptMissingBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );
  app.addHook('preValidation', async (request) => {
    request.body ??= {};
  });
}

async function registerPlugins(app, { rateLimitPerMinute }) {
  // No reply is a page, and the default policy for pages would be a quarter of every idle poll.
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
  });
  // For the browser preview. No cookie is involved, so another origin gains nothing by it.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 3600,
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // Through a stream, a saved bill's reply would wait behind several more batches of a report.
    syncThreshold: 32 * 1024,
  });
  await app.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.user?.id ?? request.ip,
    errorResponseBuilder: (request, { ttl }) =>
      tooManyRequests('Too many requests. Wait a minute and try again.', ttl),
  });
  await app.register(swagger, openApiOptions);
}

export async function buildApp({ db, clock, delivery, settings, logStream }) {
  const app = Fastify({
    https: settings.tls,
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    logger: Boolean(logStream) && loggerOptions(logStream),
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownRoute);
  app.decorateRequest('user', null);
  app.decorateRequest('member', null);
  acceptMissingBodies(app);
  await registerPlugins(app, settings);

  app.addHook('onRoute', requireDeclaredAccess);
  app.addHook('onRequest', async (request, reply) => {
    // Phones correct their clocks by this, so that a bill gets the right day.
    reply.header(SERVER_TIME_HEADER, clock()).header('cache-control', 'no-store');
    request.user = await findSessionUser(db, request.headers.authorization, clock());
  });
  app.addHook('onResponse', logReply);

  const services = { db, clock, delivery, describeApi: () => app.swagger() };
  for (const route of routes) registerRoute(app, services, route);
  return app;
}
