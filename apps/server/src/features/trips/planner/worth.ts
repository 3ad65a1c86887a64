import type { Interest, SightCategory, TripRequest } from '@visual-ai-answer/contract';
import type { Sight } from '../destination/types.ts';

const categoriesOf: Record<Interest, SightCategory[]> = {
  history: ['museum', 'palace', 'castle', 'ruins', 'worship'],
  art: ['gallery', 'museum', 'theatre'],
  nature: ['park', 'garden', 'nature', 'beach', 'zoo', 'aquarium'],
  views: ['viewpoint', 'landmark'],
  markets: ['market', 'street'],
  neighbourhoods: ['neighbourhood', 'street', 'square'],
};
const mainlyForChildren = new Set<SightCategory>(['zoo', 'aquarium', 'amusement']);
/** The sight of this rank is worth half of the best. */
const HALF_WORTH_RANK = 6;
/** This many of the best sights are seen with children or without, whoever they are meant for. */
const NOT_TO_MISS = 3;

function suitability({ kids, indoor, best, category, rank }: Sight, withChildren = false): number {
  if (!withChildren) return mainlyForChildren.has(category) && rank >= NOT_TO_MISS ? 0.7 : 1;
  if (best === 'evening') return 0.3;
  if (mainlyForChildren.has(category)) return 3;
  return kids ? 1.6 : rank < NOT_TO_MISS ? 1.4 : indoor ? 0.55 : 0.9;
}

/** How much this party would want to see a sight; 1 for the best of a city, if they have no preferences. */
export function worthOf(sight: Sight, { interests = [], withChildren }: TripRequest): number {
  if (sight.wanted) return 100;
  const isOfInterest = interests.some((interest) => categoriesOf[interest].includes(sight.category));
  return (suitability(sight, withChildren) * (isOfInterest ? 2.5 : 1)) / (1 + sight.rank / HALF_WORTH_RANK);
}
