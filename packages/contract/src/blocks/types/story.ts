import { newsStorySchema } from '../../news.ts';
import { defineBlock } from '../define.ts';

export const story = defineBlock({
  payload: newsStorySchema,
  icon: 'newspaper',
  parts: ({ publisher, title }) => [{ type: 'facts', facts: [{ label: publisher, value: title }] }],
});
