import { z } from 'zod';
import { defineBlock } from '../define.ts';

export const facts = defineBlock({
  payload: z.object({
    facts: z.array(z.object({ label: z.string(), value: z.string() })).min(1),
    /** They are the model's, and not data: inline Markdown with [n] citations. */
    written: z.boolean().optional(),
  }),
  icon: 'info',
  parts: ({ facts }) => [{ type: 'facts', facts }],
  revise: (payload, edit) =>
    payload.written
      ? {
          ...payload,
          facts: payload.facts.map(({ label, value }) => ({ label, value: edit(value, { labels: [label] }) })),
        }
      : payload,
});
