import { distanceKm, sightCategories } from '@visual-ai-answer/contract';
import type { AnswerModel } from '../../../engine/model/answer-model.ts';
import { shorten } from '../../../base/language/sentences.ts';
import { countryName } from '../../../engine/places/names.ts';
import { classifySight } from '../../../engine/places/sights/classify.ts';
import type { Surroundings } from './from-data.ts';
import type { Candidate } from './usual-sight.ts';

const MOST_PLACES = 8;
const system = `You list real places for a visitor to see in a town, best first, at most ${MOST_PLACES}.
Write one line for each, and nothing else, in this form:
Name | museum, park, worship, castle, market, beach, viewpoint or landmark | latitude, longitude | one short sentence
List only places that you are sure exist. If you know of none, write: none`;

/** Reads the asked-for form, and the "1. Name: note" that small models write instead. */
function placeIn(line: string, { base, radiusKm }: Surroundings): Candidate | undefined {
  const text = line.replace(/\[([^[\]]*)\]\([^()]*\)/g, '$1').replace(/https?:\S+|[*_`#]|\[\d+\]/g, '');
  const isListed = /^\s*(?:\d+[.)]|[-•*])\s/.test(line);
  const [name = '', ...rest] = text
    .replace(/^\s*(?:\d+[.)]|[-•|])\s*/, '')
    .split(text.includes('|') ? '|' : /: | [-–—] /)
    .map((part) => part.trim());
  const stated = sightCategories.find(
    (kind) => kind !== 'excursion' && rest.some((part) => part.toLowerCase() === kind),
  );
  const category = stated ?? (isListed || rest.length > 0 ? classifySight(name) : undefined);
  if (!category || !/^\p{L}.{2,79}$/u.test(name)) return undefined;

  const [, lat, lon] = /(-?\d{1,2}\.\d+)°?, ?(-?\d{1,3}\.\d+)/.exec(text) ?? [];
  const given = { lat: Number(lat), lon: Number(lon) };
  // Times of day and prices are never the model's to give.
  const note = rest.findLast((part) => part.includes(' ') && !/\d/.test(part));
  return {
    ...(distanceKm(base, given) <= radiusKm * 2 ? given : { lat: base.lat, lon: base.lon }),
    ...{ name, category, renown: 1, wiki: null, image: null, unconfirmed: true },
    description: note ? shorten(note, 140) : null,
  };
}

/** The last resort. A place without a believable point is put at the town's centre. */
export async function modelSights(model: AnswerModel, around: Surroundings, signal: AbortSignal): Promise<Candidate[]> {
  const { base, country } = around;
  const content = `${base.name}, ${countryName(country)} (${base.lat.toFixed(3)}, ${base.lon.toFixed(3)})`;
  let reply = '';
  for await (const piece of model.text(
    { system, messages: [{ role: 'user', content }], maxTokens: 600, temperature: 0 },
    signal,
  )) {
    reply += piece;
  }
  return reply
    .split('\n')
    .flatMap((line) => placeIn(line.slice(0, 400), around) ?? [])
    .slice(0, MOST_PLACES);
}
