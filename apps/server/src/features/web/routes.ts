import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Config } from '../../base/settings/config.ts';
import { Refusal } from '../../base/http/refusal.ts';
import type { App } from '../../base/http/app.ts';
import type { Platform } from '../../base/platform.ts';

/** The bundler puts a hash of the content in the name, so such a file never changes. */
const hashedName = /[.-][0-9a-f]{32}[.@]/;
const fileName = /\.\w+$/;

function policyOf({ MAP_STYLE_URL }: Config): string {
  // A map style names tile hosts of its own, and a picture that could not be copied loads from its origin.
  const outside = `https: ${MAP_STYLE_URL ? new URL(MAP_STYLE_URL).origin : ''}`.trim();
  return [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "worker-src 'self' blob:",
    "style-src 'self' 'unsafe-inline'",
    "font-src 'self' data:",
    `img-src 'self' blob: data: ${outside}`,
    `connect-src 'self' blob: data: ${outside}`,
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the web build under /app, with the .br and .gz files that its export wrote. */
export async function webRoutes(app: App, { platform: { config } }: { platform: Platform }): Promise<void> {
  const root = config.WEB_DIR;
  const policy = policyOf(config);
  const options = { config: { public: true }, schema: { hide: true } };
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header('content-security-policy', policy);
      // So that the app also opens offline at / and /app, which lie above the worker's folder.
      reply.header('service-worker-allowed', '/');
      reply.header(
        'cache-control',
        hashedName.test(path.slice(root.length)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  for (const path of ['/', '/app']) app.get(path, options, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', options, ({ params: { '*': path } }, reply) => {
    if (fileName.test(path)) return reply.sendFile(path);
    if (!existsSync(join(root, 'index.html'))) {
      throw new Refusal(404, 'not_built', 'The web app is not built. Run npm start, or set WEB_DIR to a build.');
    }
    return reply.sendFile('index.html');
  });
}
