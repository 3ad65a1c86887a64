import { z } from 'zod';
import { Refusal } from '../../base/http/refusal.ts';
import { contentOfType } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { createMedia } from '../../engine/media/media.ts';

export function mediaRoutes(app: App, { media }: { media: Pick<ReturnType<typeof createMedia>, 'serve'> }): void {
  const schema = {
    summary: 'A picture that evidence named, as a JPEG',
    replies: contentOfType('image/jpeg'),
    params: z.object({ id: z.string() }),
  };

  app.get('/media/:id', { config: { public: true }, schema }, async ({ params: { id } }, reply) => {
    const served = /^[\w-]+$/.test(id) ? await media.serve(id) : {};
    reply.header('cross-origin-resource-policy', 'cross-origin');
    if ('jpeg' in served)
      return reply.type('image/jpeg').header('cache-control', 'public, max-age=31536000, immutable').send(served.jpeg);
    if (served.fallback) return reply.redirect(served.fallback);
    throw new Refusal(404, 'not_found', 'That picture is not available.');
  });
}
