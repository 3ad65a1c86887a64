import { answerIdSchema, shareLinkSchema } from '@visual-ai-answer/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { contentOfType, noContent } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { AnswerParts } from '../../engine/answers/answers.ts';
import { pageHeaders } from '../../base/http/page-frame.ts';
import { notFound } from '../../engine/answers/admission.ts';
import { assets, readAsset, type AssetName } from './assets.ts';
import { createLinks, linkIdIn } from './links.ts';
import type { Pictures } from './printable.ts';

const params = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });
const config = { public: true };

export function shareRoutes(app: App, services: AnswerParts & { media: Pictures }): void {
  const links = createLinks(services);
  const urlOf = (id: string, { protocol, host }: FastifyRequest) =>
    `${services.platform.config.PUBLIC_URL ?? `${protocol}://${host}`}/s/${id}`;

  app.post(
    '/shares',
    {
      schema: {
        summary: 'Make a read-only link to an answer',
        body: z.object({ answerId: answerIdSchema }),
        response: { 200: shareLinkSchema },
      },
    },
    async (request) => {
      const link = await links.create(request.userId, request.body.answerId);
      return { ...link, url: urlOf(link.id, request) };
    },
  );

  app.get(
    '/shares',
    { schema: { summary: 'Links, newest first', response: { 200: z.array(shareLinkSchema) } } },
    async (request) => (await links.list(request.userId)).map((link) => ({ ...link, url: urlOf(link.id, request) })),
  );

  app.delete(
    '/shares/:id',
    { schema: { summary: 'Withdraw a link', replies: noContent, params } },
    async (request, reply) => {
      await links.withdraw(request.userId, request.params.id);
      return reply.status(204).send();
    },
  );

  for (const path of ['/s/:id', '/s/:id/*']) {
    const schema = {
      summary: 'The page behind a link',
      replies: contentOfType('text/html'),
      params: z.object({ id: z.string() }),
      hide: path.endsWith('*'),
    };
    app.get(path, { config, schema }, async (request, reply) => {
      const { answerPage, gonePage } = await import('./page.ts');
      const id = linkIdIn(request.params.id);
      const answer = id && (await links.open(id));
      const page = answer ? answerPage(answer, new URL(urlOf(id, request))) : gonePage;
      return reply
        .status(answer ? 200 : 404)
        .headers(pageHeaders)
        .send(page);
    });
  }

  app.get(
    '/answers/:id/print',
    {
      schema: {
        summary: 'An answer as one HTML file, to print or save as PDF',
        replies: contentOfType('text/html'),
        params: z.object({ id: answerIdSchema }),
      },
    },
    async (request, reply) => {
      const answer = await services.answers.find(request.userId, request.params.id);
      if (!answer) throw notFound();
      const { printablePage } = await import('./printable.ts');
      const page = await printablePage(answer, services.media);
      return reply.type(pageHeaders['content-type']).header('cache-control', 'no-store').send(page);
    },
  );

  for (const [name, { type }] of Object.entries(assets)) {
    app.get(`/s/assets/${name}`, { config, schema: { hide: true } }, async (_request, reply) => {
      const file = await readAsset(name as AssetName);
      return reply.type(type).header('cache-control', 'public, max-age=86400').send(file);
    });
  }
}
