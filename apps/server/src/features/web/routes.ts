import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { App } from '../../routes.ts';
import type { Services } from '../../services.ts';

export async function webRoutes(app: App, { platform }: Services): Promise<void> {
  const root = platform.config.WEB_DIR;
  const options = { config: { public: true }, schema: { hide: true } };
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true, suppressWarning: true });
  app.get('/', options, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', options, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', options, ({ params }, reply) =>
    reply.sendFile(params['*'] && existsSync(join(root, params['*'])) ? params['*'] : 'index.html'),
  );
}
