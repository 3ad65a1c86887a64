import { ringsOf, type CountryShape, type Ring } from '@visual-ai-answer/contract';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { loadAtlas } from './atlas';

const COUNTRIES_PER_TASK = 12;

async function read(): Promise<Ring[]> {
  const world = (await loadAtlas()) as Topology<{ countries: GeometryCollection }>;
  const rings: Ring[] = [];
  for (const [index, country] of world.objects.countries.geometries.entries()) {
    if (index % COUNTRIES_PER_TASK === 0) await new Promise((resume) => setTimeout(resume));
    rings.push(...ringsOf(feature(world, country) as CountryShape));
  }
  return rings;
}

let loading: Promise<Ring[] | undefined> | undefined;

/** Natural Earth's countries at 1:50 million. If they cannot be had, the next map tries again. */
export function loadLand(): Promise<Ring[] | undefined> {
  return (loading ??= read().catch(() => (loading = undefined)));
}
