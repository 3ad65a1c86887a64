import { z } from 'zod';
import { photoSchema } from '../../primitives.ts';
import { defineBlock } from '../define.ts';

export const photo = defineBlock({
  payload: photoSchema.extend({ title: z.string().optional(), caption: z.string().optional() }),
  icon: 'image',
  parts: ({ title, caption, ...photo }) => [{ type: 'photo', photo, title, caption }],
});
