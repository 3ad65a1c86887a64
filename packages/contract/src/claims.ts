import { z } from 'zod';

const supportSchema = z.object({
  n: z.int().positive(),
  /** The supporting words, as [start, end) offsets into the source's passage. */
  marks: z.array(z.tuple([z.int(), z.int()])),
  /** The supporting words themselves, where they stand in the page but outside the passage. */
  quote: z.string().optional(),
  /** What was compared with the source and found there. Empty when the check could not tell, as between two languages. */
  found: z.array(z.enum(['figures', 'names', 'calculation', 'wording', 'meaning'])),
});
export type Support = z.infer<typeof supportSchema>;

export const claimSchema = z.object({
  /** The sentence, cell, entry or step exactly as it stands in the block, citations included. */
  text: z.string(),
  /** Empty when no source bears the claim out. It then has no citation. */
  support: z.array(supportSchema),
  /** Other texts of the block that say what it is about: a cell's row and column, an event's date. */
  labels: z.array(z.string()).optional(),
  /** The figures and names that no source has for this, as they are written in the text or a label. */
  unfound: z.array(z.string()).optional(),
  /** The model, asked again, called it the answer's own sum or example. It keeps its citations, and is not counted. */
  isDerived: z.boolean().optional(),
  /** A source that says something else, and its words. */
  conflict: z.object({ n: z.int().positive(), quote: z.string() }).optional(),
});
export type Claim = z.infer<typeof claimSchema>;

export function sourceRefsOf(claims: Claim[]): number[] {
  return [...new Set(claims.flatMap(({ support }) => support.map(({ n }) => n)))].sort((a, b) => a - b);
}
