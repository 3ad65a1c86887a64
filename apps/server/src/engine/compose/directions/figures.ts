import { plainInline } from '@visual-ai-answer/contract';
import { cardsOf } from '../cards/items.ts';
import type { Direction } from './direction.ts';

const MOST = { figures: 6, valueChars: 60 };

/** `::figures` makes tiles of the next list, if each item is a label and a short value. */
export const figures: Direction = {
  takesNothing: true,
  follow(_, __, layout) {
    layout.reshapeNext({
      takes: 'list',
      contentOf(items, finished) {
        const facts = cardsOf(items, finished).map(({ name, text }) => ({ label: name, value: text }));
        const fits = ({ label, value }: (typeof facts)[number]) =>
          label && value && !value.includes('\n') && plainInline(value).length <= MOST.valueChars;
        if (facts.length > MOST.figures || !facts.every(fits)) return undefined;
        return { type: 'facts', icon: 'info', payload: { facts, written: true } };
      },
    });
  },
};
