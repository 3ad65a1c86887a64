import { distanceKm, shortName, type BlockOf, type FoundPlace, type Point } from '@visual-ai-answer/contract';
import { extentOf } from '../wikimedia/extent.ts';

/** What a phone's map shows from top to bottom at zoom 0, at the equator. */
const VIEW_KM = 16_000;
/** A place fills about a third of the view, so that it is seen among its surroundings. */
const SURROUNDINGS = 3;
const ZOOM = { least: 0.5, most: 14 };

export interface Pin extends Point {
  label: string;
  /** A few words on what it is. */
  detail?: string;
  /** About how far across it is. By default, as far as a city. */
  extentKm?: number;
}

export function pinAt(place: FoundPlace): Pin {
  const { name, lat, lon, kind } = place;
  const detail = name.split(', ').slice(1).join(', ') || undefined;
  return { label: shortName(place), detail, lat, lon, extentKm: kind === 'country' ? extentOf(kind) : undefined };
}

export function mapOf(pins: Pin[], missing: string[] = []): BlockOf<'map'> | undefined {
  const [first] = pins;
  if (!first) return undefined;
  const acrossKm = Math.max(first.extentKm ?? extentOf('city'), ...pins.map((pin) => distanceKm(first, pin)));
  const fitting = Math.log2((VIEW_KM * Math.cos((first.lat * Math.PI) / 180)) / (acrossKm * SURROUNDINGS));
  const zoom = Math.round(10 * Math.max(ZOOM.least, Math.min(ZOOM.most, fitting))) / 10;
  const markers = pins.map(({ label, detail, lat, lon }) => ({ label, detail, lat, lon }));
  return {
    type: 'map',
    id: 'map',
    icon: 'map-pin',
    payload: { center: [first.lon, first.lat], zoom, markers, ...(missing.length > 0 && { missing }) },
    sourceRefs: [],
  };
}
