import { z } from 'zod';
import { photoSchema } from '../../primitives.ts';
import { defineBlock } from '../define.ts';

const captioned = photoSchema.extend({ title: z.string().optional(), caption: z.string().optional() });
const apart = ({ title, caption, ...photo }: z.infer<typeof captioned>) => ({ photo, title, caption });

export const photo = defineBlock({
  /** With `more`, it is the first of a strip. */
  payload: captioned.extend({ more: z.array(captioned).optional() }),
  icon: 'image',
  parts: ({ more, ...first }) => [{ type: 'photo', ...apart(first), more: more?.map(apart) }],
});
