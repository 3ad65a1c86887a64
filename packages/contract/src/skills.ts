import { z } from 'zod';
import { limits } from './limits.ts';
import { brainstorm } from './skills/brainstorm.ts';
import { explain } from './skills/explain.ts';
import { proofread } from './skills/proofread.ts';
import { rephrase } from './skills/rephrase.ts';
import { summarize } from './skills/summarize.ts';
import { translate } from './skills/translate.ts';
import { write } from './skills/write.ts';

export * from './skills/edits.ts';
export * from './skills/ideas.ts';
export * from './skills/languages.ts';
export type * from './skills/skill.ts';

/** In the order of the chip row. A skill that is listed here is in the app and on the server. */
export const skills = { rephrase, write, summarize, translate, explain, proofread, brainstorm };

export type SkillName = keyof typeof skills;
export const skillNames = Object.keys(skills) as [SkillName, ...SkillName[]];

export const skillTextSchema = z
  .string()
  .max(limits.skillChars, `The text can be up to ${limits.skillChars.toLocaleString('en')} characters long`)
  .regex(/\S/, 'Enter some text');

export const skillInputSchema = z.object({
  skill: z.enum(skillNames),
  text: skillTextSchema,
  targetLang: z.string().max(35).nullish(),
  /** A choice for each of the skill's options; one that is left out takes its default. */
  options: z.record(z.string().max(20), z.string().max(limits.skillChars)).optional(),
});
export type SkillInput = z.infer<typeof skillInputSchema>;
