import { z } from 'zod';
import { attachmentUrl } from './attachments.ts';
import { webUrl } from './primitives.ts';

export const sourceSchema = z.object({
  n: z.int().positive(),
  title: z.string(),
  url: z.union([webUrl, attachmentUrl]),
  publisher: z.string(),
  /** The text that the model is given. */
  passage: z.string().default(''),
  /** An ISO date or a year; null when the source states none. */
  date: z.string().nullable().default(null),
  /** Set when the passage is an extract under a licence that asks for notice. */
  licence: z.string().optional(),
  /** An attachment has a source for each page that is used. */
  page: z.int().positive().optional(),
});
export type Source = z.infer<typeof sourceSchema>;
