import { z } from 'zod';
import { limits } from './limits.ts';

export const skillNames = [
  'rephrase',
  'write',
  'summarize',
  'translate',
  'explain',
  'proofread',
  'brainstorm',
] as const;
export type SkillName = (typeof skillNames)[number];

export const skillInputSchema = z.object({
  skill: z.enum(skillNames),
  text: z.string().max(limits.skillChars).regex(/\S/, 'Enter some text'),
  targetLang: z.string().max(35).nullish(),
  options: z.record(z.string(), z.string()).optional(),
});
export type SkillInput = z.infer<typeof skillInputSchema>;
