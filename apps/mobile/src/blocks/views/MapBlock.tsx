import { MapCard } from '../map/MapCard';
import type { BlockProps } from './props';

export function MapBlock({ block }: BlockProps<'map'>) {
  const { center, zoom, markers } = block.payload;
  const [lon, lat] = center;
  return <MapCard label={block.title ?? 'Map'} markers={markers} camera={{ lat, lon, zoom }} />;
}
