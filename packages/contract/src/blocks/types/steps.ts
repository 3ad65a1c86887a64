import { z } from 'zod';
import { photoSchema } from '../../primitives.ts';
import { defineBlock } from '../define.ts';

const step = z.object({
  /** Given where it is not the step's place in the list. */
  number: z.int().nonnegative().optional(),
  /** Inline Markdown with [n] citations. */
  title: z.string().optional(),
  /** Markdown, which may hold lists and code. */
  text: z.string(),
  photo: photoSchema.optional(),
});

export const steps = defineBlock({
  payload: z.object({ steps: z.array(step).min(1) }),
  icon: 'list-ordered',
  parts: ({ steps }) => [{ type: 'steps', steps }],
  revise: ({ steps }, edit) => ({
    steps: steps.map(({ title, text, ...step }) => ({
      ...step,
      title: title && edit(title, { isAdvice: true }),
      text: edit(text, { isAdvice: true }),
    })),
  }),
});
