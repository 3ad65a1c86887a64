import { plainInline } from '@visual-ai-answer/contract';
import type { Direction } from './direction.ts';

const LONGEST_QUESTION_CHARS = 200;

/** `::next[a question]` suggests a follow-up. */
export const next: Direction = {
  follow(argument, { suggest }) {
    const question = plainInline(argument)
      .replace(/^["“](.*)["”]$/, '$1')
      .trim();
    if (question && question.length <= LONGEST_QUESTION_CHARS) suggest(question);
  },
};
