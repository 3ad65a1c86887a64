import { serverConfigSchema, type ServerConfig } from '@visual-ai-answer/contract';
import type { FastifyRequest } from 'fastify';
import { isLoopback } from '../../base/net/addresses.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { contentOfType } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { Platform } from '../../base/platform.ts';
import { thirdParties } from '../../base/settings/third-parties.ts';

type Channels = ServerConfig['codes'];

interface Parts {
  platform: Platform;
  answers: { draining: boolean };
  codes: { senders: { [Kind in keyof Channels]?: { channel: Channels[Kind] } } };
  model: { ready: boolean };
  library: { isSound: () => boolean };
  places: { isSound: () => boolean };
}

/** A web page in a browser on this machine connects from loopback too, but names its origin or its own host. */
function isFromLocalProgram({ headers, hostname, socket }: FastifyRequest): boolean {
  const isRelayed = headers.origin ?? headers['x-forwarded-for'] ?? headers.forwarded ?? headers['x-real-ip'];
  const isOwnHost = ['localhost', '0.0.0.0'].includes(hostname) || isLoopback(hostname.replace(/^\[|]$/g, ''));
  return !isRelayed && isOwnHost && isLoopback(socket.remoteAddress ?? '');
}

export function operationRoutes(app: App, { platform, answers, codes, model, library, places }: Parts): void {
  const { config, db, metrics, fingerprint } = platform;
  const open = { public: true };

  function mayReadMetrics(request: FastifyRequest): boolean {
    if (!config.METRICS_TOKEN) return isFromLocalProgram(request);
    const given = request.headers.authorization ?? '';
    return fingerprint('metrics', given) === fingerprint('metrics', `Bearer ${config.METRICS_TOKEN}`);
  }

  app.get(
    '/health',
    {
      config: open,
      schema: { summary: '200 while the server can answer', replies: contentOfType('application/json') },
    },
    async () => {
      if (answers.draining) throw new Refusal(503, 'draining', 'The server is shutting down.');
      if ([library.isSound(), places.isSound()].includes(false))
        throw new Refusal(503, 'unavailable', 'The server is building a damaged file again.', 10);
      await db.selectFrom('users').select('id').limit(1).execute();
      return { status: 'ok' };
    },
  );

  app.get(
    '/config',
    {
      config: open,
      schema: { summary: 'What the app needs to know of this server', response: { 200: serverConfigSchema } },
    },
    async () => ({
      codes: {
        email: codes.senders.email?.channel ?? ('off' as const),
        phone: codes.senders.phone?.channel ?? ('off' as const),
      },
      mapStyleUrl: config.MAP_STYLE_URL ?? null,
      model: { ready: model.ready },
      thirdParties: thirdParties(config),
      operatorContact: config.OPERATOR_CONTACT ?? null,
    }),
  );

  app.get(
    '/metrics',
    {
      config: { ...open, cors: false },
      schema: { summary: 'Prometheus metrics', replies: contentOfType('text/plain') },
    },
    async (request, reply) => {
      if (!mayReadMetrics(request)) {
        throw new Refusal(
          401,
          'signed_out',
          'Read metrics on the server’s own machine, or with METRICS_TOKEN as the bearer token.',
        );
      }
      return reply.type(metrics.registry.contentType).send(await metrics.registry.metrics());
    },
  );
}
