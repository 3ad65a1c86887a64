import {
  alternativeSchema,
  answerIdSchema,
  answerSchema,
  dayIndexSchema,
  tripEditSchema,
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

  async function open(userId: string, id: string, signal: AbortSignal) {
    const first = await answers.get(userId, id);
    if (!first) throw notFound();
    if (!first.trip) throw new Refusal(400, 'bad_edit', 'Only a trip plan can be changed.');
    const { destination } = await findDestination(first.trip.destination, first.trip.rates, services, signal, {
      asksModel: false,
    });
    // Finding places can take a while, and another edit may have landed meanwhile.
    const answer = await answers.get(userId, id);
    if (!answer?.trip || !answer.days) throw notFound();
    if (answer.status === 'streaming')
      throw new Refusal(409, 'still_building', 'The plan is still being finished. Try again in a moment.');
    return { answer, destination, editor: editorOf({ trip: answer.trip, days: answer.days }, destination, places) };
  }

  app.get('/answers/:id/alternatives', { schema: alternatives }, async ({ userId, params, query }) => {
    const { editor } = await open(userId, params.id, AbortSignal.timeout(EDIT_WAIT_MS));
    return editor.alternatives(query.day, query.replacing);
  });

  app.post('/answers/:id/edits', { schema: edits }, async ({ userId, params, body }) => {
    const signal = AbortSignal.timeout(EDIT_WAIT_MS);
    const { answer, destination, editor } = await open(userId, params.id, signal);
    const { trip, days } = editor.apply(body);
    const edited = { ...answer, trip, days: (await withPhotos(days, destination, services, signal)).days };
    if (!(await answers.replace(userId, edited))) throw notFound();
    return (await answers.get(userId, params.id)) ?? edited;
  });
}
