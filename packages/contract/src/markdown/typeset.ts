import { z } from 'zod';

export const FORMULA_UNITS_PER_EM = 500;

/** A drawing, and no markup: whoever stored it can add nothing to a page. The baseline is at y = 0. */
const formulaSchema = z.object({
  width: z.number().nonnegative(),
  ascent: z.number(),
  descent: z.number(),
  /** SVG path data. */
  path: z.string().regex(/^[MLHVQTCSZ\d .-]*$/i),
  /** Words in scripts that the maths font lacks. */
  labels: z.array(z.object({ text: z.string(), x: z.number(), y: z.number(), size: z.number() })),
});
export type Formula = z.infer<typeof formulaSchema>;

const toneSchema = z.enum(['keyword', 'string', 'number', 'name', 'comment']);
export type CodeTone = z.infer<typeof toneSchema>;

/** What the server has drawn for a block's Markdown, each under the `textKey` of what was written. */
export const typesetSchema = z.object({
  formulas: z.record(z.string(), formulaSchema).optional(),
  /** The coloured stretches of each block of code, as [start, end, tone]. */
  highlights: z.record(z.string(), z.array(z.tuple([z.int(), z.int(), toneSchema]))).optional(),
});
export type Typeset = z.infer<typeof typesetSchema>;
export type Highlights = NonNullable<Typeset['highlights']>[string];

/** A short name for a text (FNV-1a). */
export function textKey(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return `${text.length}-${(hash >>> 0).toString(36)}`;
}

export interface Tex {
  tex: string;
  display: boolean;
}

export const formulaKey = ({ tex, display }: Tex) => textKey(`${display} ${tex.replace(/\s+/g, ' ')}`);

/** The whole of the code, cut where its colour changes. */
export function tonedCode(code: string, { highlights }: Typeset): { text: string; tone?: CodeTone }[] {
  let from = 0;
  const pieces = (highlights?.[textKey(code)] ?? []).flatMap(([start, end, tone]) => {
    if (start < from || end < start) return [];
    const plain = code.slice(from, start);
    from = end;
    return [{ text: plain }, { text: code.slice(start, end), tone }];
  });
  return [...pieces, { text: code.slice(from) }].filter(({ text }) => text);
}
