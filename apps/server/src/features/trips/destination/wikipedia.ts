import { z } from 'zod';
import type { Wikimedia } from '../../../engine/wikimedia/client.ts';
import { pagesReply } from '../../../engine/wikimedia/pages.ts';
import { withoutQualifier } from '../../../engine/places/names.ts';
import { classifySight, mayBeSight } from '../../../engine/places/sights/classify.ts';
import { LEAST_RENOWN, renownOf, type KnownSight } from '../../../engine/places/sights/known-sight.ts';
import type { Surroundings } from './surroundings.ts';

/** The widest search that Wikipedia allows. */
const MOST_METRES = 10_000;

const nearbyPages = pagesReply(
  z.object({
    title: z.string(),
    length: z.number().default(LEAST_RENOWN * 3),
    description: z.string().optional(),
    coordinates: z.array(z.object({ lat: z.number(), lon: z.number() })).default([]),
  }),
);

/** The articles around a town that may be about something to visit. */
export async function wikipediaSights(
  wikimedia: Wikimedia,
  { base, radiusKm }: Surroundings,
  signal: AbortSignal,
): Promise<KnownSight[]> {
  const wiki = { site: 'wikipedia' } as const;
  const search = { generator: 'geosearch', ggscoord: `${base.lat}|${base.lon}`, ggslimit: 200 };
  const params = {
    ...search,
    ggsradius: Math.min(MOST_METRES, Math.round(radiusKm * 1000)),
    prop: 'coordinates|description|info',
    colimit: 'max',
  };
  const { pages } = await wikimedia.request(wiki, params, nearbyPages, signal);

  return pages.flatMap(({ title, length, description, coordinates: [point] }) => {
    const kind = classifySight(title, description);
    const [name, category] = [withoutQualifier(title), kind ?? 'landmark'] as const;
    const renown = renownOf(name, category, length, false);
    if (!point || !mayBeSight(title, description) || renown < LEAST_RENOWN) return [];
    const standing = kind ? 'likely' : 'unknown';
    return { name, ...point, category, renown, standing, description: description ?? null, wiki: title, image: null };
  });
}
