import { radius, Skeleton } from '../../ui';
import type { BlockProps } from './props';

/** Nothing stands under it, so it need not have the size of what is coming. */
const HEIGHT = 120;

export function PlaceholderBlock({ growing }: BlockProps<'placeholder'>) {
  return growing ? <Skeleton height={HEIGHT} radius={radius.lg} /> : null;
}
