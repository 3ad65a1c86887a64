import { z } from 'zod';
import { answerSchema, type Answer } from './answer.ts';
import { userSchema } from './auth.ts';
import { preferenceChangeSchema, preferencesSchema } from './preferences.ts';
import { currencyCode, instant } from './primitives.ts';
import { answerIdSchema } from './request.ts';
import { draftChangeSchema } from './skills/versions.ts';

export const syncLimits = { operations: 50, idsPerOperation: 500, bodyBytes: 2_000_000 } as const;

export const syncListSchema = z.enum(['history', 'saved']);
export type SyncList = z.infer<typeof syncListSchema>;

const revision = z.int32().nonnegative();

const sentAnswer = answerSchema.extend({ id: answerIdSchema, threadId: answerIdSchema });
/** The server's time in milliseconds when a bookmark was last saved or removed. */
const changedAt = z.int().nonnegative().max(1e14);

const operationSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('save'),
    /** Used when the server's own copy is gone, as after clearing history. */
    answer: sentAnswer,
    /** Set by Undo, so that the bookmark returns to its place in the list. */
    savedAt: instant.optional(),
  }),
  z.object({ type: z.literal('unsave'), answerId: answerIdSchema }),
  z.object({
    type: z.literal('erase'),
    threadId: answerIdSchema.optional(),
    answerIds: z.array(answerIdSchema).max(syncLimits.idsPerOperation),
  }),
  z.object({ type: z.literal('clear') }),
  z.object({
    type: z.literal('withdrawLinks'),
    ids: z.array(z.string().max(64)).min(1).max(syncLimits.idsPerOperation),
  }),
  z.object({ type: z.literal('setCurrency'), currency: currencyCode }),
  z.object({ type: z.literal('changePreferences'), change: preferenceChangeSchema }),
  // A device's copy, after the server has lost data.
  z.object({ type: z.literal('recoverPreferences'), preferences: preferencesSchema }),
  z.object({
    type: z.literal('changeDraft'),
    answerId: answerIdSchema,
    /** Finds the piece of writing after a refinement or a retry has replaced that answer. */
    threadId: answerIdSchema,
    change: draftChangeSchema,
  }),
]);
export type Operation = z.infer<typeof operationSchema>;

const sentOperation = z.object({
  /** Rises with each of a device's operations, so one that is sent twice is applied once. */
  sequence: revision,
  /** How long it waited on the device. A duration is right even when the device's clock is wrong. */
  ageMs: z.int().nonnegative().max(1e12),
  /** True when it could not be sent at once. It then yields to what other devices did meanwhile. */
  delayed: z.boolean(),
  operation: operationSchema,
});
export type SentOperation = z.infer<typeof sentOperation>;

/** The changes to one list with a revision above `after` and below `before`. */
const gapSchema = z.object({ list: syncListSchema, after: revision, before: revision });
export type Gap = z.infer<typeof gapSchema>;

/** A point in the server's past. Each start begins a timeline, so a revision that is reused after a restore differs. */
const checkpointSchema = z.object({ timeline: z.string().regex(/^[\w-]{1,40}$/), revision });
export type Checkpoint = z.infer<typeof checkpointSchema>;
/** Holds the revisions from before there were timelines, and sorts first. */
export const firstTimeline = '0';

/** A device's state of an item that the server has lost. */
const recoveredSchema = z.object({
  list: syncListSchema,
  id: answerIdSchema,
  /** Null if it was deleted. */
  answer: sentAnswer.nullable(),
  savedAt: instant.optional(),
  changedAt,
});
export type Recovered = z.infer<typeof recoveredSchema>;

export const syncRequestSchema = z.object({
  deviceId: z.uuid(),
  /** The newest revision that the device has seen. */
  revision,
  operations: z.array(sentOperation).max(syncLimits.operations).default([]),
  /** The timeline and revision of the last reply. */
  checkpoint: checkpointSchema.optional(),
  recovered: z.array(recoveredSchema).max(syncLimits.operations).optional(),
  /** Asks for older changes that earlier pages left out, instead of those after `revision`. */
  gap: gapSchema.optional(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const changeSchema = z.object({
  list: syncListSchema,
  id: z.string(),
  /** Null once deleted. The app checks it block by block, so one bad block cannot stop a sync. */
  answer: z.unknown(),
  savedAt: instant.optional(),
  changedAt: changedAt.optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const syncReplySchema = checkpointSchema.extend({
  /** The server has lost what followed this reply's checkpoint. It has applied nothing of the request. */
  restored: z.boolean().optional(),
  /** Newest first. */
  changes: z.array(changeSchema),
  /** What this page left out. */
  gaps: z.array(gapSchema),
  user: userSchema,
  now: instant,
});
export type SyncReply = z.infer<typeof syncReplySchema>;

export const shareLinkSchema = z.object({
  id: z.string(),
  answerId: z.string(),
  title: z.string(),
  url: z.string(),
  createdAt: instant,
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

/** The answer as a snapshot holds it: nothing more will stream into a copy. */
export function settled(answer: Answer): Answer {
  return answer.status === 'streaming' ? { ...answer, status: 'incomplete', stage: undefined } : answer;
}
