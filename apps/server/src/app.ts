import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { renewedTokenHeader } from '@visual-ai-answer/contract';
import Fastify, { type FastifyBaseLogger, type RouteOptions } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { accountRoutes } from './features/account/routes.ts';
import { answerRoutes } from './features/answers/routes.ts';
import { attachmentRoutes } from './features/attachments/routes.ts';
import { authRoutes, requireSession } from './features/auth/routes.ts';
import { mediaRoutes } from './features/media/routes.ts';
import { newsRoutes } from './features/news/routes.ts';
import { operationRoutes } from './features/operations/routes.ts';
import { placeRoutes } from './features/places/routes.ts';
import { privacyRoutes } from './features/privacy/routes.ts';
import { rateRoutes } from './features/rates/routes.ts';
import { reportRoutes } from './features/reports/routes.ts';
import { shareRoutes } from './features/share/routes.ts';
import { syncRoutes } from './features/sync/routes.ts';
import { tripRoutes } from './features/trips/routes.ts';
import { webRoutes } from './features/web/routes.ts';
import { acceptFirst } from './base/http/accept-first.ts';
import { BODY_MS, limitBodyTime } from './base/http/body-deadline.ts';
import { sendProblem } from './base/http/problems.ts';
import { Refusal } from './base/http/refusal.ts';
import type { App } from './base/http/app.ts';
import type { Services } from './services.ts';

const allFeatures: ((app: App, services: Services) => Promise<void> | void)[] = [
  operationRoutes,
  authRoutes,
  accountRoutes,
  answerRoutes,
  attachmentRoutes,
  syncRoutes,
  shareRoutes,
  reportRoutes,
  privacyRoutes,
  tripRoutes,
  placeRoutes,
  rateRoutes,
  newsRoutes,
  mediaRoutes,
  webRoutes,
];

const BODY_BYTES = 256 * 1024;

/** Many clients name JSON as the type of a POST or DELETE that has no body, which Fastify would refuse. */
function acceptEmptyJson(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parse(request, body, done),
  );
}

/** The document and the libraries that write it are loaded on first use, which keeps an idle server small. */
function serveOpenApi(app: App): void {
  const routes: RouteOptions[] = [];
  let document: Promise<object> | undefined;
  app.get('/openapi.json', { config: { public: true } }, () => {
    return (document ??= import('./features/operations/openapi.ts').then(({ describeApi }) => describeApi(routes)));
  });
  app.addHook('onRoute', (route) => void routes.push(route));
}

export async function createApp(services: Services, features = allFeatures): Promise<App> {
  const { config, log, metrics } = services.platform;
  const app: App = Fastify({
    // Fastify's own lines hold the URL, and with it what a user typed. The hook below logs the route instead.
    loggerInstance: log.child({}, { level: config.LOG_LEVEL === 'silent' ? 'silent' : 'warn' }) as FastifyBaseLogger,
    bodyLimit: BODY_BYTES,
    requestTimeout: BODY_MS.large,
    trustProxy: config.TRUST_PROXY ?? false,
    frameworkErrors: sendProblem,
    // Given here rather than set later, these keep Fastify from loading its own compilers.
    schemaController: {
      compilersFactory: {
        buildValidator: () => validatorCompiler,
        buildSerializer: () => serializerCompiler,
      } as object,
    },
  }).withTypeProvider<ZodTypeProvider>();

  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is nothing at this address.');
  });
  acceptEmptyJson(app);
  limitBodyTime(app);
  acceptFirst(app);
  // Phones keep replies on disk unless told not to. Routes that serve public files say otherwise.
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode: status, elapsedTime }) => {
    const served = { method, route: routeOptions.url ?? 'unknown', status };
    metrics.requestServed(served);
    log.debug({ ...served, ms: Math.round(elapsedTime) }, 'Request served');
  });

  await app.register(helmet, {
    // For the API. Routes that serve pages set a policy of their own.
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
    strictTransportSecurity: { includeSubDomains: false },
  });
  // Sessions are bearer tokens, never cookies, so another origin gains nothing that it did not sign in for.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', renewedTokenHeader],
    maxAge: 7200,
  });
  requireSession(app, services.sessions);
  serveOpenApi(app);
  for (const routes of features) await routes(app, services);
  return app;
}
