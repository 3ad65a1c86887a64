import { z } from 'zod';
import { skillPayloadShape } from '../../skills/versions.ts';
import { defineBlock } from '../define.ts';

export const text = defineBlock({
  payload: z.object({
    /** Markdown with [n] citations. Only a listed source is ever linked, and no picture is loaded. */
    text: z.string(),
    /** Marks a source's own words. */
    quote: z.boolean().optional(),
    ...skillPayloadShape,
  }),
  icon: 'sparkles',
  parts: ({ text, quote }) => [{ type: 'text', text, quote }],
  revise: (payload, edit) => (payload.quote ? payload : { ...payload, text: edit(payload.text) }),
});
