import { foundPlaceSchema, placeSchema, sightCategories } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { cell } from '../../engine/pack/cells.ts';
import { Refusal } from '../../base/http/refusal.ts';
import type { App } from '../../base/http/app.ts';
import type { Places } from '../../engine/places/places.ts';
import { pointsOfInterest } from '../../engine/places/points-of-interest.ts';

const LONGEST_SEARCH = 200;
const SUGGESTIONS = 8;
const WIDEST_METRES = 100_000;
const radiusLimit = `r is a radius in metres, from 1 to ${WIDEST_METRES}`;

/** A blank would otherwise be read as 0. */
const degrees = (read: z.ZodType<number>) => z.preprocess((text) => String(text).trim() || undefined, read);
const point = z.object({ lat: degrees(cell.latitude), lon: degrees(cell.longitude) });

const search = {
  summary: 'Places whose name starts with the text, best first. lat and lon favour those near a point',
  querystring: point
    .partial()
    .extend({
      q: z.string().max(LONGEST_SEARCH, `A search can be up to ${LONGEST_SEARCH} characters long`),
    })
    .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), 'Give both lat and lon, or neither'),
  response: { 200: z.array(foundPlaceSchema) },
};
const nearest = {
  summary: 'The town that a point belongs to',
  querystring: point,
  response: { 200: foundPlaceSchema },
};
const sights = {
  summary: 'Sights within r metres of a point, best first',
  querystring: point.extend({
    r: z.coerce.number(radiusLimit).min(1, radiusLimit).max(WIDEST_METRES, radiusLimit).default(5000),
  }),
  response: { 200: z.array(placeSchema.extend({ category: z.enum(sightCategories) })) },
};

export function placeRoutes(app: App, { places }: { places: Places }): void {
  app.get('/places', { schema: search }, ({ query: { q, lat, lon } }) =>
    places.search(q, SUGGESTIONS, lat === undefined || lon === undefined ? undefined : { lat, lon }),
  );

  app.get('/places/nearest', { schema: nearest }, ({ query }) => {
    const place = places.nearest(query);
    if (!place) throw new Refusal(404, 'not_found', 'There is no town near this point. Type a place instead.');
    return place;
  });

  app.get('/poi', { schema: sights }, ({ query }) => pointsOfInterest(places, query, query.r / 1000));
}
