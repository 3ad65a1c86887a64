import { z } from 'zod';
import { defineBlock } from '../define.ts';

export const steps = defineBlock({
  /** Titles and texts are inline Markdown with [n] citations. */
  payload: z.object({ steps: z.array(z.object({ title: z.string().optional(), text: z.string() })).min(1) }),
  icon: 'list-ordered',
  heading: 'Step by step',
  parts: ({ steps }) => [{ type: 'steps', steps }],
});
