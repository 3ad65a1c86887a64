import { partsOf, type BlockType } from '@visual-ai-answer/contract';
import type { ComponentType } from 'react';
import { CoverageBlock } from '../../features/news/CoverageBlock';
import { StoredStoryCard } from '../../features/news/StoryCard';
import { PartView } from '../parts/PartView';
import { HelpBlock } from './HelpBlock';
import { PlaceholderBlock } from './PlaceholderBlock';
import type { BlockProps } from './props';
import { ResultBlock } from './ResultBlock';
import { TextBlock } from './TextBlock';
import { TripOfferBlock } from './TripOfferBlock';
import { WeatherBlock } from './WeatherBlock';

/** The block types with a look of their own. Any other is drawn from its parts. */
const views: { [Type in BlockType]?: ComponentType<BlockProps<Type>> } = {
  coverage: CoverageBlock,
  help: HelpBlock,
  placeholder: PlaceholderBlock,
  result: ResultBlock,
  story: ({ block }) => <StoredStoryCard story={block.payload} />,
  text: TextBlock,
  tripOffer: TripOfferBlock,
  weather: WeatherBlock,
};

export function BlockBody({ block, growing }: BlockProps<BlockType>) {
  const Own = views[block.type] as ComponentType<BlockProps<BlockType>> | undefined;
  if (Own) return <Own block={block} growing={growing} />;
  return partsOf(block).map((part, index) => <PartView key={index} part={part} title={block.title} />);
}
