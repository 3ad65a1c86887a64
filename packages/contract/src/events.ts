import { z } from 'zod';
import { attachmentSchema } from './attachments.ts';
import { blockSchema, type Block } from './blocks/block.ts';
import { typesetSchema } from './markdown/typeset.ts';
import { noticeSchema } from './notices.ts';
import { instant } from './primitives.ts';
import { sourceSchema } from './source.ts';
import { tripDaySchema, tripSchema } from './trips/plan.ts';

/** One piece of work on the way to an answer, such as a search. The same `id` again replaces it. */
export const stepSchema = z.object({
  id: z.string(),
  /** The name of the tool that does it. */
  tool: z.string(),
  /** What it works on: a query, a page's title, a sum. */
  label: z.string(),
  status: z.enum(['planned', 'running', 'done', 'failed', 'skipped']),
  /** How many pages it found or read. */
  pages: z.int().nonnegative().optional(),
  /** How long it took. */
  ms: z.int().nonnegative().optional(),
});
export type Step = z.infer<typeof stepSchema>;

/** The step that spans a deep research. The other steps of its answer are its parts. */
export const researchStepId = 'research';

export const failureSchema = z.object({ code: z.enum(['busy', 'failed']), message: z.string().optional() });
export type Failure = z.infer<typeof failureSchema>;

const deltaEvent = z.object({
  type: z.literal('delta'),
  id: z.string(),
  text: z.string(),
  /** Added to the block's own. */
  formulas: typesetSchema.shape.formulas,
});
const removeEvent = z.object({ type: z.literal('remove'), id: z.string() });

const doneEvent = z.object({
  type: z.literal('done'),
  status: z.enum(['complete', 'incomplete']),
  /** Until when the answer may be served again; absent when it must not be. */
  expiresAt: instant.optional(),
  /** When the content was made, if it came from the cache. */
  cachedAt: instant.optional(),
});
const errorEvent = failureSchema.extend({ type: z.literal('error') });

export const answerEventSchema = z.discriminatedUnion('type', [
  blockSchema,
  deltaEvent,
  removeEvent,
  z.object({ type: z.literal('sources'), sources: z.array(sourceSchema) }),
  z.object({ type: z.literal('attachments'), attachments: z.array(attachmentSchema) }),
  z.object({ type: z.literal('stage'), stage: z.string(), step: stepSchema.optional() }),
  z.object({ type: z.literal('title'), title: z.string() }),
  noticeSchema.extend({ type: z.literal('notice') }),
  z.object({ type: z.literal('suggestions'), suggestions: z.array(z.string()) }),
  z.object({ type: z.literal('trip'), trip: tripSchema, days: z.array(tripDaySchema) }),
  doneEvent,
  errorEvent,
]);
export type AnswerEvent = z.infer<typeof answerEventSchema>;
export type BlockEvent = Block | z.infer<typeof deltaEvent> | z.infer<typeof removeEvent>;
export type FinalEvent = z.infer<typeof doneEvent> | z.infer<typeof errorEvent>;
export type ContentEvent = Exclude<AnswerEvent, FinalEvent>;

const knownTypes = new Set<string>(
  answerEventSchema.options.flatMap((schema) =>
    'options' in schema ? schema.options.map(({ shape }) => shape.type.value) : schema.shape.type.value,
  ),
);
const typed = z.object({ type: z.string() });

/** An event or block of a type that this version lacks. A reader passes over it, and the answer is still whole. */
export function isFromLaterVersion(value: unknown): boolean {
  const type = typed.safeParse(value).data?.type;
  return type !== undefined && !knownTypes.has(type);
}

export function isFinal(event: AnswerEvent): event is FinalEvent {
  return event.type === 'done' || event.type === 'error';
}
