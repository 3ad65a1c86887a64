import { z } from 'zod';
import { defineBlock } from '../define.ts';

export const text = defineBlock({
  payload: z.object({
    /** Markdown with [n] citations. Only a listed source is ever linked, and no picture is loaded. */
    text: z.string(),
    /** Marks a source's own words. */
    quote: z.boolean().optional(),
    /** A proofread text with the changes to names and amounts that `text` holds back. */
    proposed: z.string().optional(),
    /** The held names that the app could not tell from ordinary words. */
    names: z.array(z.string()).optional(),
  }),
  icon: 'sparkles',
  parts: ({ text, quote }) => [{ type: 'text', text, quote }],
  revise: (payload, edit) => (payload.quote ? payload : { ...payload, text: edit(payload.text) }),
});
