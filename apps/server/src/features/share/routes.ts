import { readFile } from 'node:fs/promises';
import { answerIdSchema, shareLinkSchema } from '@visual-ai-answer/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { contentOfType, noContent } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { AnswerParts } from '../../engine/answers/answers.ts';
import { pageHeaders } from '../../base/http/page-frame.ts';
import { createLinks } from './links.ts';

const params = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });
const config = { public: true };

const assets = {
  'page.css': { type: 'text/css; charset=utf-8', module: './assets/page.css' },
  'card.png': { type: 'image/png', module: './assets/card.png' },
  'title.woff2': { type: 'font/woff2', module: '@fontsource/fraunces/files/fraunces-latin-600-normal.woff2' },
  'text.woff2': { type: 'font/woff2', module: '@fontsource/inter/files/inter-latin-400-normal.woff2' },
  'bold.woff2': { type: 'font/woff2', module: '@fontsource/inter/files/inter-latin-600-normal.woff2' },
};

export function shareRoutes(app: App, services: AnswerParts): void {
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

  app.get(
    '/s/:id',
    { config, schema: { summary: 'The page behind a link', replies: contentOfType('text/html'), params } },
    async (request, reply) => {
      const { answerPage, gonePage } = await import('./page.ts');
      const { id } = request.params;
      const answer = await links.open(id);
      const page = answer ? answerPage(answer, new URL(urlOf(id, request))) : gonePage;
      return reply
        .status(answer ? 200 : 404)
        .headers(pageHeaders)
        .send(page);
    },
  );

  for (const [name, { type, module }] of Object.entries(assets)) {
    app.get(`/s/assets/${name}`, { config, schema: { hide: true } }, async (_request, reply) => {
      const file = await readFile(new URL(import.meta.resolve(module)));
      return reply.type(type).header('cache-control', 'public, max-age=86400').send(file);
    });
  }
}
