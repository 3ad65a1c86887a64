import { z } from 'zod';
import { skillPayloadShape } from '../../skills/versions.ts';
import { defineBlock } from '../define.ts';

/** Why a text is set apart. */
export const boxSchema = z.enum(['warning', 'tip', 'pros', 'cons']);
export type Box = z.infer<typeof boxSchema>;

export const text = defineBlock({
  payload: z.object({
    /** Markdown with [n] citations. Only a listed source is ever linked, and no picture is loaded. */
    text: z.string(),
    /** Marks a source's own words. */
    quote: z.boolean().optional(),
    box: boxSchema.optional(),
    ...skillPayloadShape,
  }),
  icon: 'sparkles',
  parts: ({ text, quote, box }) => [{ type: 'text', text, quote, box }],
  revise: (payload, edit) => (payload.quote ? payload : { ...payload, text: edit(payload.text) }),
});
