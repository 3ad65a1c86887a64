import { z } from 'zod';
import { limits } from './limits.ts';
import * as skills from './skills/all.ts';
import { refinementSchema } from './skills/versions.ts';

export { changesBetween } from './skills/differences.ts';
export * from './skills/draft.ts';
export * from './skills/edits.ts';
export * from './skills/ideas.ts';
export * from './skills/languages.ts';
export type * from './skills/skill.ts';
export * from './skills/versions.ts';

export { skills };

export type SkillName = keyof typeof skills;
const positionOf = (name: SkillName) => skills[name].position ?? Number.MAX_SAFE_INTEGER;
/** In the order of the chip row. */
export const skillNames = (Object.keys(skills) as [SkillName, ...SkillName[]]).sort(
  (a, b) => positionOf(a) - positionOf(b),
);

export const skillDraftSchema = z
  .string()
  .max(limits.skillChars, `The text can be up to ${limits.skillChars.toLocaleString('en')} characters long`);
export const skillTextSchema = skillDraftSchema.regex(/\S/, 'Enter some text');

export const skillInputSchema = z.object({
  skill: z.enum(skillNames),
  text: skillTextSchema,
  targetLang: z.string().max(35).nullish(),
  /** A choice for each of the skill's options; one that is left out takes its default. */
  options: z.record(z.string().max(20), z.string().max(limits.skillChars)).optional(),
  /** Changes a result instead of making a new one. Send `retryOf` with it, to keep the earlier versions. */
  refine: refinementSchema.optional(),
});
export type SkillInput = z.infer<typeof skillInputSchema>;
