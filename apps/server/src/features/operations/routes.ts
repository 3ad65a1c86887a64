import { serverConfigSchema } from '@visual-ai-answer/contract';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { isLoopback } from '../../base/net/addresses.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { contentOfType } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { Services } from '../../services.ts';
import { thirdParties } from '../../base/settings/third-parties.ts';

export function operationRoutes(app: App, { platform, answers, codes, model }: Services): void {
  const { config, db, metrics, fingerprint } = platform;
  const open = { public: true };

  function mayReadMetrics({ headers, socket }: FastifyRequest): boolean {
    if (config.METRICS_TOKEN) {
      return (
        fingerprint('metrics', headers.authorization ?? '') === fingerprint('metrics', `Bearer ${config.METRICS_TOKEN}`)
      );
    }
    const proxied = headers['x-forwarded-for'] ?? headers.forwarded ?? headers['x-real-ip'];
    return !proxied && isLoopback(socket.remoteAddress ?? '');
  }

  app.get(
    '/health',
    {
      config: open,
      schema: { summary: '200 while the server can answer', replies: contentOfType('application/json') },
    },
    async () => {
      if (answers.draining) throw new Refusal(503, 'draining', 'The server is shutting down.');
      await sql`select 1`.execute(db);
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
    { config: open, schema: { summary: 'Prometheus metrics', replies: contentOfType('text/plain') } },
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
