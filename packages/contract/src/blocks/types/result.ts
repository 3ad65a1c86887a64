import { z } from 'zod';
import { defineBlock } from '../define.ts';

/** A value computed in code: a conversion, a sum, the time somewhere. */
export const result = defineBlock({
  payload: z.object({ label: z.string(), value: z.string(), detail: z.string().optional() }),
  icon: 'calculator',
  parts: ({ label, value }) => [{ type: 'facts', facts: [{ label, value }] }],
});
