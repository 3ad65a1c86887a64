import { z } from 'zod';
import { attachmentIdSchema } from './attachments.ts';
import { limits } from './limits.ts';
import { siteSchema } from './preferences.ts';
import { localeSchema, timeZoneSchema } from './region.ts';
import { skillDraftSchema, skillInputSchema } from './skills.ts';
import { tripRequestSchema } from './trips/request.ts';

export const answerIdSchema = z.uuid().toLowerCase();

const common = {
  /** Chosen by the app, so that sending a request again attaches to the same answer. */
  id: answerIdSchema,
  refresh: z.boolean().optional(),
  /** The answer whose place in the history this one takes. */
  retryOf: answerIdSchema.nullish(),
  timeZone: timeZoneSchema.optional(),
  locale: localeSchema.optional(),
};

const questionSchema = z
  .string()
  .trim()
  .max(limits.questionChars, `A question can be up to ${limits.questionChars} characters long`);

const attachments = z
  .array(attachmentIdSchema)
  .max(limits.attachments, `Attach up to ${limits.attachments} files`)
  .optional();

/** An attachment needs no words beside it. */
const hasInput = (input: { text: string; attachments?: string[] }) =>
  /[^\s\p{Cf}]/u.test(input.text) || Boolean(input.attachments?.length);

export const answerRequestSchema = z.discriminatedUnion('kind', [
  z
    .object({
      ...common,
      kind: z.literal('ask'),
      text: questionSchema.default(''),
      attachments,
      parentId: answerIdSchema.nullish(),
      depth: z.enum(['quick', 'deep']).optional(),
      /** Keeps the question to these sites. */
      sites: z.array(siteSchema).max(limits.chosenSites, `Choose up to ${limits.chosenSites} sites`).optional(),
      /** The town that "near me" means, once the user has agreed to name it. */
      near: z.string().trim().min(1).max(limits.townChars).optional(),
    })
    .refine(hasInput, { path: ['text'], error: 'Type a question' }),
  z
    .object({
      ...skillInputSchema.shape,
      ...common,
      kind: z.literal('skill'),
      text: skillDraftSchema.default(''),
      attachments,
    })
    .refine(hasInput, { path: ['text'], error: 'Enter some text' }),
  z.object({ ...common, kind: z.literal('trip'), trip: tripRequestSchema }),
  z.object({
    ...common,
    kind: z.literal('news'),
    storyId: z.string().min(1).max(100),
    /** That of the card, so that a device's cache serves no page that is older than the card. */
    version: z.string().max(100).optional(),
  }),
]);
export type AnswerRequest = z.infer<typeof answerRequestSchema>;
export type AnswerKind = AnswerRequest['kind'];
export type RequestOf<Kind extends AnswerKind> = Extract<AnswerRequest, { kind: Kind }>;

export const attachmentIdsOf = (request: AnswerRequest) => ('attachments' in request && request.attachments) || [];

export const isDeep = (request: AnswerRequest) => request.kind === 'ask' && request.depth === 'deep';
