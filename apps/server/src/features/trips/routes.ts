import {
  alternativeSchema,
  answerIdSchema,
  answerSchema,
  changeInWordsSchema,
  dayIndexSchema,
  limits,
  tripEditSchema,
  tripLikesSchema,
  type Answer,
} from '@visual-ai-answer/contract';
import { z } from 'zod';
import { preferencesOf } from '../../base/accounts/preferences.ts';
import type { App } from '../../base/http/app.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { createRateLimit } from '../../base/rate-limit.ts';
import { MINUTE, SECOND } from '../../base/time.ts';
import { notFound } from '../../engine/answers/admission.ts';
import type { AnswerParts } from '../../engine/answers/answers.ts';
import { BrokenStream } from '../../engine/model/answer-model.ts';
import { AnswerFailure } from '../../engine/writing.ts';
import { alternativesFor, editByHand } from './editing/by-hand.ts';
import { openEditor, planOf, refuse, withPlan } from './editing/editor.ts';
import { revisionFor } from './editing/in-words.ts';
import { readChange } from './editing/read-change.ts';
import { changesBetween, newConflicts } from './editing/summary.ts';
import { inCurrency, undoable, undone } from './editing/undo.ts';
import { likesIn } from './likes.ts';
import type { Plan } from './planner/plan.ts';
import { vetStartDate, type TripParts } from './planning.ts';

const EDIT_WAIT_MS = 15 * SECOND;
const MODEL_WAIT_MS = 90 * SECOND;
/** A change in words may add a town and a must-see, which the web and the model are asked about. */
const LOOK_UP_WAIT_MS = 2 * MINUTE;
const params = z.object({ id: answerIdSchema });

const alternatives = {
  summary: 'Sights that could join a day of a trip, or replace one of its stops',
  params,
  querystring: z.object({ day: z.coerce.number().pipe(dayIndexSchema), replacing: z.string().max(300).optional() }),
  response: { 200: z.array(alternativeSchema) },
};
const edits = {
  summary: 'Remove, swap, add or move a sight, set the currency, or undo the last change',
  replies: { 200: answerSchema },
  params,
  body: tripEditSchema,
};
const changes = {
  summary: 'Change a trip in words. The answer is null if they are a question',
  replies: { 200: z.object({ answer: answerSchema.nullable() }) },
  params,
  body: changeInWordsSchema,
};
const likes = {
  summary: 'The interests, diets and need for little walking that a text about oneself states',
  replies: { 200: tripLikesSchema },
  body: z.object({ text: z.string().trim().min(1).max(limits.styleChars) }),
};

export function tripRoutes(app: App, parts: TripParts & AnswerParts): void {
  const { answers, model, platform } = parts;
  const quota = createRateLimit(platform, {
    name: 'trip changes',
    allowed: platform.config.ASKS_PER_10_MIN,
    windowMs: 10 * MINUTE,
    reason: 'You have changed a lot in a short time.',
  });

  async function editorOf(userId: string, plan: Plan, waitMs = EDIT_WAIT_MS) {
    const reader = await preferencesOf(platform.db, userId);
    return openEditor(plan, { ...parts, reader }, AbortSignal.timeout(waitMs));
  }

  async function storedPlan(userId: string, id: string): Promise<Plan> {
    const answer = await answers.find(userId, id);
    if (!answer) throw notFound();
    return planOf(answer);
  }

  /** A change that changes nothing is refused, with the reason. */
  function recorded(answer: Answer, after: Plan, notes: string[] = []): Answer {
    const before = planOf(answer);
    const [done, notDone] = [changesBetween(before, after), [...notes, ...newConflicts(before, after)]];
    if (done.length === 0) throw refuse(notDone.join(' ') || 'That leaves the plan as it is.');
    return withPlan(answer, undoable(before, after, [...done, ...notDone].join(' ')));
  }

  async function understood<Meaning>(userId: string, read: (signal: AbortSignal) => Promise<Meaning>) {
    if (!model.ready)
      throw new Refusal(409, 'no_model', 'This server has no model to read words. Tap a stop, or use Change trip.');
    await quota.take(userId);
    const signal = AbortSignal.timeout(MODEL_WAIT_MS);
    try {
      return await read(signal);
    } catch (error) {
      if (!(error instanceof AnswerFailure || error instanceof BrokenStream || signal.aborted)) throw error;
      throw new Refusal(503, 'busy', 'The model did not answer, so nothing was changed. Try again.');
    }
  }

  app.post('/trips/likes', { schema: likes }, ({ userId, body }) =>
    understood(userId, (signal) => likesIn(body.text, model, signal)),
  );

  app.get('/answers/:id/alternatives', { schema: alternatives }, async ({ userId, params, query }) =>
    alternativesFor(await editorOf(userId, await storedPlan(userId, params.id)), query.day, query.replacing),
  );

  app.post('/answers/:id/edits', { schema: edits }, ({ userId, params, body: edit }) =>
    answers.edit(userId, params.id, async (answer) => {
      const plan = planOf(answer);
      if (edit.type === 'undo') return withPlan(answer, undone(plan));
      if (edit.type === 'currency') return withPlan(answer, inCurrency(plan, edit.currency));
      return recorded(answer, await editByHand(await editorOf(userId, plan), edit));
    }),
  );

  app.post('/answers/:id/changes', { schema: changes }, async ({ userId, params, body }) => {
    const plan = await storedPlan(userId, params.id);
    const change = await understood(userId, (signal) => readChange(body, plan, model, platform.now(), signal));
    if (!change) return { answer: null };

    const answer = await answers.edit(userId, params.id, async (stored) => {
      const editor = await editorOf(userId, planOf(stored), LOOK_UP_WAIT_MS);
      const { notes, ...revision } = await revisionFor(change, editor);
      if (revision.request.startDate !== editor.request.startDate)
        vetStartDate(revision.request.startDate, platform.now(), stored.request.timeZone);
      return recorded(stored, await editor.replan(revision), notes);
    });
    return { answer };
  });
}
