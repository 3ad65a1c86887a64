import { distanceKm, shortName, type Block, type FoundPlace, type Point } from '@visual-ai-answer/contract';

const EQUATOR_KM = 40_075;

export interface Pin extends Point {
  label: string;
  isCountry: boolean;
  /** The address of the source that speaks of it. */
  url?: string;
}

export function pinAt(place: FoundPlace, url?: string): Pin {
  return { label: shortName(place), lat: place.lat, lon: place.lon, isCountry: place.kind === 'country', url };
}

export function mapOf(pins: Pin[], sourceRefs: number[] = []): Block | undefined {
  const [first] = pins;
  if (!first) return undefined;
  const spreadKm = Math.max(...pins.map((pin) => distanceKm(first, pin)));
  const closest = pins.some(({ isCountry }) => isCountry) ? 3 : pins.length > 2 ? 13 : 6;
  const zoom = Math.max(0, Math.min(closest, Math.floor(Math.log2(EQUATOR_KM / (spreadKm * 3)))));
  const markers = pins.map(({ label, lat, lon }) => ({ label, lat, lon }));
  return {
    type: 'map',
    id: 'map',
    icon: 'map-pin',
    title: 'On the map',
    payload: { center: [first.lon, first.lat], zoom, markers },
    sourceRefs,
  };
}
