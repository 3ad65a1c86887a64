import { MapCard } from '../map/MapCard';
import type { BlockProps, Renderer } from '../renderer';

function MapBlock({ block }: BlockProps<'map'>) {
  const { center, zoom, markers } = block.payload;
  const [lon, lat] = center;
  return <MapCard label={block.title ?? 'Map'} markers={markers} camera={{ lat, lon, zoom }} />;
}

export const map: Renderer<'map'> = {
  Body: MapBlock,
  icon: 'map-pin',
  heading: 'On the map',
  words: ({ markers }) => markers.map(({ label }) => `- ${label}`).join('\n'),
};
