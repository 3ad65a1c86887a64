import { answerEventSchema, answerIdSchema, answerRequestSchema, answerSchema } from '@visual-ai-answer/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../base/http/refusal.ts';
import { noContent } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { Answers } from '../../engine/answers/answers.ts';
import { notFound } from '../../engine/answers/admission.ts';
import { sendEvents } from './sse.ts';

const params = z.object({ id: answerIdSchema });
const response = {
  200: { description: 'Server-sent events', content: { 'text/event-stream': { schema: answerEventSchema } } },
};

function lastEventId({ headers }: FastifyRequest): number {
  const id = String(headers['last-event-id'] ?? '').trim();
  if (!/^\d{0,9}$/.test(id)) throw new Refusal(400, 'bad_input', 'Last-Event-ID must be the id of an event.');
  return Number(id);
}

export function answerRoutes(app: App, { answers }: { answers: Answers }): void {
  app.post(
    '/answers',
    { schema: { summary: 'Start an answer, or attach to the one with this id', body: answerRequestSchema, response } },
    async (request, reply) =>
      sendEvents(reply, await answers.start(request.userId, request.body, lastEventId(request))),
  );

  app.get(
    '/answers/:id',
    { schema: { summary: 'The stored answer', replies: { 200: answerSchema }, params } },
    async (request) => {
      const answer = await answers.get(request.userId, request.params.id);
      if (!answer) throw notFound();
      return answer;
    },
  );

  app.get(
    '/answers/:id/events',
    { schema: { summary: 'The stream again, after Last-Event-ID', params, response } },
    async (request, reply) =>
      sendEvents(reply, await answers.follow(request.userId, request.params.id, lastEventId(request))),
  );

  app.post(
    '/answers/:id/answer-now',
    { schema: { summary: 'End a deep research and write its report', replies: noContent, params } },
    async (request, reply) => {
      await answers.hurry(request.userId, request.params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/answers/:id/stop',
    { schema: { summary: 'Stop an answer and keep what it has', replies: noContent, params } },
    async (request, reply) => {
      await answers.stop(request.userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
