import type { ListCard } from '@visual-ai-answer/contract';
import { SECOND } from '../../../base/time.ts';
import { illustrateCards, MOST_ILLUSTRATED } from '../cards/illustrate.ts';
import { cardsOf } from '../cards/items.ts';
import type { Content } from '../content.ts';
import { Lookup, titlesIn } from '../lookup.ts';
import type { VisualParts } from '../parts.ts';
import type { Direction } from './direction.ts';

/** The list's words wait for its photos. */
const PHOTOS_MS = 3.5 * SECOND;

/** What followed a name's colon now starts a line. */
const asSentence = (text: string) => text.replace(/^\p{Ll}(?=\p{Ll}*(?:[ ,-]|$))/u, (letter) => letter.toUpperCase());

const contentOf = (cards: ListCard[]): Content => ({
  type: 'cards',
  icon: 'image',
  payload: { cards: cards.map((card) => ({ ...card, text: asSentence(card.text) })) },
});

/** `::cards` makes photo-led cards of the next list. `::cards[Colosseum; Pantheon, Rome]` also gives its items' titles. */
export const cards = (parts: VisualParts): Direction => ({
  takesNothing: true,
  follow(argument, composition, layout) {
    layout.reshapeNext({
      takes: 'list',
      contentOf(items, finished) {
        const plain = cardsOf(items, finished);
        // Cards go on growing until their photos have been looked for.
        return plain[0]?.name ? { ...contentOf(plain), growing: true } : undefined;
      },
      async complete(items) {
        const plain = cardsOf(items, true);
        if (!plain[0]?.name) return undefined;
        const lookup = new Lookup(composition, parts, layout.timeUp, PHOTOS_MS);
        return contentOf(await illustrateCards(plain, titlesIn(argument, MOST_ILLUSTRATED), lookup).catch(() => plain));
      },
    });
  },
});
