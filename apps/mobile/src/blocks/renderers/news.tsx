import { CoverageBlock } from '../../features/news/CoverageBlock';
import { StoryCard } from '../../features/news/StoryCard';
import type { Renderer } from '../renderer';

export const story: Renderer<'story'> = {
  Body: ({ block }) => <StoryCard story={block.payload} />,
  icon: 'newspaper',
  words: ({ title, publisher }) => `${title} (${publisher})`,
};

export const coverage: Renderer<'coverage'> = {
  Body: CoverageBlock,
  icon: 'newspaper',
  heading: 'Full coverage',
  words: ({ outlets }) => outlets.map(({ publisher }) => `- ${publisher}`).join('\n'),
};
