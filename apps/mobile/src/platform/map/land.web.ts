import type { Feature, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { toWorld } from './projection';
import { vendorUrl } from './vendor.web';

/** A country's coast and borders in world units, with its bounds. */
export interface Ring {
  points: { x: number; y: number }[];
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** On a country's largest piece of land. */
  name?: string;
}

const COUNTRIES_PER_TASK = 12;

function ringOf(positions: number[][]): Ring {
  const ring: Ring = { points: [], left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const [lon = 0, lat = 0] of positions) {
    const point = toWorld({ lon, lat });
    // Russia and Fiji run on over the date line instead of jumping across the map.
    point.x -= Math.round(point.x - (ring.points.at(-1) ?? point).x);
    ring.points.push(point);
    ring.left = Math.min(ring.left, point.x);
    ring.right = Math.max(ring.right, point.x);
    ring.top = Math.min(ring.top, point.y);
    ring.bottom = Math.max(ring.bottom, point.y);
  }
  return ring;
}

const areaOf = ({ left, right, top, bottom }: Ring) => (right - left) * (bottom - top);

async function read(): Promise<Ring[]> {
  const response = await fetch(vendorUrl('countries-50m.json'));
  const world = (await response.json()) as Topology<{ countries: GeometryCollection<{ name: string }> }>;
  const rings: Ring[] = [];
  for (const [index, country] of world.objects.countries.geometries.entries()) {
    if (index % COUNTRIES_PER_TASK === 0) await new Promise((resume) => setTimeout(resume));
    if (country.type !== 'Polygon' && country.type !== 'MultiPolygon') continue;
    const { geometry } = feature(world, country) as Feature<Polygon | MultiPolygon>;
    const own = (geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat()).map(ringOf);
    const [largest] = own.sort((a, b) => areaOf(b) - areaOf(a));
    if (largest) largest.name = country.properties?.name;
    rings.push(...own);
  }
  return rings;
}

let loading: Promise<Ring[] | undefined> | undefined;

/** Natural Earth's countries at 1:50 million. Offline it gives nothing, and the next map tries again. */
export function loadLand(): Promise<Ring[] | undefined> {
  return (loading ??= read().catch(() => (loading = undefined)));
}
