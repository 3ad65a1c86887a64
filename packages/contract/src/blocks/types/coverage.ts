import { coverageSchema } from '../../news.ts';
import { defineBlock } from '../define.ts';

export const coverage = defineBlock({
  payload: coverageSchema,
  icon: 'newspaper',
  heading: 'Full coverage',
  parts({ outlets }) {
    const links = outlets.flatMap(({ publisher, articles }) =>
      articles.map(({ title, url }) => ({ label: title, url, detail: publisher })),
    );
    return [{ type: 'links', links }];
  },
});
