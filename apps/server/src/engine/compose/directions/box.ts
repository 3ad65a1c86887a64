import { boxSchema } from '@visual-ai-answer/contract';
import type { Direction } from './direction.ts';

/** `::box[warning]` sets the next paragraph or list apart. */
export const box: Direction = {
  follow(kind, _, layout) {
    const known = boxSchema.safeParse(kind.toLowerCase()).data;
    if (known) layout.boxNext(known);
  },
};
