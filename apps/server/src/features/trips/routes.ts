import {
  alternativeSchema,
  answerIdSchema,
  answerSchema,
  dayIndexSchema,
  tripEditSchema,
  type Answer,
} from '@visual-ai-answer/contract';
import { z } from 'zod';
import { Refusal } from '../../base/http/refusal.ts';
import type { App } from '../../base/http/app.ts';
import type { Services } from '../../services.ts';
import { SECOND } from '../../base/time.ts';
import { notFound } from '../../engine/answers/admission.ts';
import { findDestination } from './destination/find.ts';
import { editorOf } from './editing.ts';
import { withPhotos } from './extras.ts';

const EDIT_WAIT_MS = 15 * SECOND;
const params = z.object({ id: answerIdSchema });

const alternatives = {
  summary: 'Sights that could join a day of a trip, or replace one of its stops',
  params,
  querystring: z.object({ day: z.coerce.number().pipe(dayIndexSchema), replacing: z.string().max(300).optional() }),
  response: { 200: z.array(alternativeSchema) },
};
const edits = {
  summary: 'Remove, swap or add a sight, and re-time its day',
  replies: { 200: answerSchema },
  params,
  body: tripEditSchema,
};

export function tripRoutes(app: App, services: Services): void {
  const { answers, places } = services;

  async function open({ trip, days }: Answer, signal: AbortSignal) {
    if (!trip || !days) throw new Refusal(400, 'bad_edit', 'Only a trip plan can be changed.');
    const { destination } = await findDestination(trip.destination, trip.rates, services, signal, { asksModel: false });
    return { destination, editor: editorOf({ trip, days }, destination, places) };
  }

  app.get('/answers/:id/alternatives', { schema: alternatives }, async ({ userId, params, query }) => {
    const answer = await answers.find(userId, params.id);
    if (!answer) throw notFound();
    const { editor } = await open(answer, AbortSignal.timeout(EDIT_WAIT_MS));
    return editor.alternatives(query.day, query.replacing);
  });

  app.post('/answers/:id/edits', { schema: edits }, ({ userId, params, body }) => {
    const signal = AbortSignal.timeout(EDIT_WAIT_MS);
    return answers.edit(userId, params.id, async (answer) => {
      const { destination, editor } = await open(answer, signal);
      const { trip, days } = editor.apply(body);
      return { ...answer, trip, days: (await withPhotos(days, destination, services, signal)).days };
    });
  });
}
