import { z } from 'zod';
import { limits } from '../limits.ts';

/** How a version came from the one before it. The first has none. */
const originSchema = z.object({
  by: z.enum(['retry', 'refining', 'hand', 'restoring', 'choices']),
  /** What the user asked for, when refining. */
  instruction: z.string().optional(),
});

const versionSchema = z.object({ text: z.string(), origin: originSchema.optional() });
export type Version = z.infer<typeof versionSchema>;

const position = z.int().nonnegative();

const correctionSchema = z.object({
  /** Where `before` stands in the user's text. */
  start: position,
  before: z.string(),
  after: z.string(),
  /** Such an edit is offered, but not made unless the writer accepts it. */
  touches: z.enum(['amount', 'name']).optional(),
  accepted: z.boolean(),
});
export type Correction = z.infer<typeof correctionSchema>;
export type Edit = Omit<Correction, 'accepted'>;

/** What a skill's text block holds besides its text. */
export const skillPayloadShape = {
  origin: originSchema.optional(),
  /** The versions before this one, oldest first. */
  versions: z.array(versionSchema).optional(),
  /** It was refined from a text that the user had changed or supplied. */
  hasOwnWords: z.boolean().optional(),
  /** A proofreading's edits. The text holds the accepted ones. */
  corrections: z.array(correctionSchema).optional(),
  /** A proofread text with the changes to names and amounts that were held back. */
  proposed: z.string().optional(),
  /** In proofreadings stored without `corrections`: held names that look like ordinary words. */
  names: z.array(z.string()).optional(),
};

const upTo = (what: string, chars: number) =>
  z.string().max(chars, `${what} can be up to ${chars.toLocaleString('en')} characters long`);

export const refinementSchema = z
  .object({
    /** The text to change, as the user sees it. */
    draft: upTo('A text to refine', limits.refinedChars).regex(/\S/, 'There is no text to refine'),
    instruction: upTo('A change', limits.instructionChars).trim().min(1, 'Say what to change'),
    /** Only this stretch of the draft is rewritten. */
    passage: z.object({ start: position, end: position }).optional(),
  })
  .refine(
    ({ draft, passage }) => !passage || (passage.end <= draft.length && draft.slice(passage.start, passage.end).trim()),
    {
      path: ['passage'],
      error: 'Select some words of the draft',
    },
  );
export type Refinement = z.infer<typeof refinementSchema>;

/** What a user does to a result without the model. */
export const draftChangeSchema = z.object({
  /** The whole text afterwards. */
  text: upTo('The text', limits.editedChars).regex(/\S/, 'The text cannot be empty'),
  /** The text is an earlier version's. */
  restored: z.boolean().optional(),
  /** The text follows from accepting or rejecting the correction at `start`. */
  choice: z.object({ start: position, accepted: z.boolean() }).optional(),
});
export type DraftChange = z.infer<typeof draftChangeSchema>;

const MOST_VERSIONS = 20;
/** Keeps an answer small enough to sync in one request. */
const MOST_VERSION_CHARS = 150_000;

/** The versions that stand behind whatever follows `current`. Past the limits, the oldest go. */
export function versionsUpTo({ text, origin, versions = [] }: Version & { versions?: Version[] }): Version[] {
  const all = [...versions, { text, origin }].filter((version) => version.text.trim()).slice(-MOST_VERSIONS);
  let chars = all.reduce((sum, version) => sum + version.text.length, 0);
  while (all.length > 1 && chars > MOST_VERSION_CHARS) chars -= all.shift()?.text.length ?? 0;
  return all;
}
