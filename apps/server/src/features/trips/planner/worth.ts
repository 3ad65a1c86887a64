import type { Interest, SightCategory, TripRequest } from '@visual-ai-answer/contract';
import type { Sight } from '../destination/types.ts';
import { childrenOf } from './party.ts';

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

function suitability({ kids, indoor, best, category, rank }: Sight, withChildren: boolean): number {
  if (!withChildren) return mainlyForChildren.has(category) && rank >= NOT_TO_MISS ? 0.7 : 1;
  if (best === 'evening') return kids ? 1 : 0;
  if (mainlyForChildren.has(category)) return 3;
  return kids ? 1.6 : rank < NOT_TO_MISS ? 1.4 : indoor ? 0.55 : 0.9;
}

/** The minutes on foot, at each kind of place that is seen by walking, beyond which it is too much. */
const tiringFrom: Partial<Record<SightCategory, number>> = {
  nature: 90,
  viewpoint: 120,
  ruins: 120,
  neighbourhood: 120,
  park: 120,
  street: 90,
};

function easeOf({ category, minutes, indoor }: Sight): number {
  const limit = indoor ? undefined : tiringFrom[category];
  return limit === undefined ? 1 : Math.max(0, 1 - (minutes / limit) ** 2);
}

/** How much this party would want to see a sight; 1 for the best of a city, if they have no preferences. */
export function worthOf(sight: Sight, request: TripRequest): number {
  const { interests = [], littleWalking } = request;
  if (sight.wanted) return 100;
  const isOfInterest = interests.some((interest) => categoriesOf[interest].includes(sight.category));
  const fit = suitability(sight, childrenOf(request).length > 0) * (littleWalking ? easeOf(sight) : 1);
  return (fit * (isOfInterest ? 2.5 : 1)) / (1 + sight.rank / HALF_WORTH_RANK);
}
