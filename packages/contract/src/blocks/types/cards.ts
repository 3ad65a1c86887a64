import { z } from 'zod';
import { listCardSchema } from '../../list-cards.ts';
import { defineBlock } from '../define.ts';

export const cards = defineBlock({
  payload: z.object({ cards: z.array(listCardSchema).min(1) }),
  icon: 'image',
  parts: ({ cards }) => [{ type: 'cards', cards }],
  revise: ({ cards }, edit) => ({
    cards: cards.map(({ name, text, ...card }) =>
      text ? { ...card, name, text: edit(text, { labels: [name] }) } : { ...card, name: edit(name), text },
    ),
  }),
});
