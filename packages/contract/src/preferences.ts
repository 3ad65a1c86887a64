import { z } from 'zod';
import { limits } from './limits.ts';

/** A host name, however it was typed or pasted. It stands for its subdomains too. */
export const siteSchema = z
  .string()
  .max(2_000)
  .trim()
  .toLowerCase()
  .overwrite((typed) => typed.replace(/^(?:site:)?(?:https?:\/\/)?(?:www\.|\*\.)?|\.?(?:[:/?#].*)?$/g, ''))
  .regex(/^[\p{L}\d-]+(?:\.[\p{L}\d-]+)+$/u, 'Name a site such as example.com');

/** What a user has set for all their answers. */
export const preferencesSchema = z.object({
  blockedSites: z.array(siteSchema).max(limits.blockedSites).optional(),
  /** BCP 47. */
  language: z.string().max(35).optional(),
  units: z.enum(['metric', 'imperial']).optional(),
  homeTown: z.string().trim().max(200).optional(),
  /** How they like answers, in their own words. */
  style: z.string().trim().max(500).optional(),
});
export type Preferences = z.infer<typeof preferencesSchema>;
