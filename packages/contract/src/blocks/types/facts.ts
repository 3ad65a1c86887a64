import { z } from 'zod';
import { defineBlock } from '../define.ts';

export const facts = defineBlock({
  payload: z.object({ facts: z.array(z.object({ label: z.string(), value: z.string() })).min(1) }),
  icon: 'info',
  parts: ({ facts }) => [{ type: 'facts', facts }],
});
