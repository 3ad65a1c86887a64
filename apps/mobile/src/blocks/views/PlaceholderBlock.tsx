import { radius, Skeleton } from '../../ui';
import { MAP_HEIGHT } from '../map/MapCard';
import { PLACE_ROW_HEIGHT } from '../map/PlaceRows';
import { usePhotoHeight } from '../photos/Photos';
import type { BlockProps } from './props';

const CARD_BORDERS = 2;
/** Two rows of facts. */
const FACTS_HEIGHT = 132;

export function PlaceholderBlock({ block, growing }: BlockProps<'placeholder'>) {
  const { of, places = 1 } = block.payload;
  const heights = {
    photo: usePhotoHeight(),
    map: MAP_HEIGHT + places * PLACE_ROW_HEIGHT + CARD_BORDERS,
    facts: FACTS_HEIGHT,
  };
  return growing ? <Skeleton height={heights[of]} radius={radius.lg} /> : null;
}
