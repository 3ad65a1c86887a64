import { newsStorySchema } from '../../news.ts';
import { defineBlock } from '../define.ts';
import { plainFact } from './facts.ts';

export const story = defineBlock({
  payload: newsStorySchema,
  icon: 'newspaper',
  parts: ({ publisher, title }) => [{ type: 'facts', facts: [plainFact({ label: publisher, value: title })] }],
});
