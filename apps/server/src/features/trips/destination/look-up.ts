import type { LookedUp } from '@visual-ai-answer/contract';
import { countryName, placeKey } from '../../../engine/places/names.ts';
import { classifySight } from '../../../engine/places/sights/classify.ts';
import { waitMs, type Sources } from './gather.ts';
import { modelPlacings } from './listings.ts';
import type { Destination } from './types.ts';
import type { Candidate } from './usual-sight.ts';
import { checkedSights } from './vouching.ts';

/**
 * Places sights by name: where the article that the model names has them, or else where the model does. With no model,
 * a name has to be the title of an article near one of the towns. `missing` names what could not be reached.
 */
export async function lookUpSights(names: string[], towns: Destination[], sources: Sources, signal: AbortSignal) {
  const { model } = sources;
  const missing: string[] = [];
  const within = (ms: number) => AbortSignal.any([signal, AbortSignal.timeout(ms)]);
  const labels = towns.map(({ name, country }) => `${name}, ${countryName(country)}`);
  const listings =
    model.ready && !model.isSmall
      ? await modelPlacings(model, names, labels, within(waitMs.model)).catch(() => (missing.push('the model'), []))
      : [];
  const listingOf = (name: string) => listings.find((listing) => placeKey(listing.name) === placeKey(name));

  const guesses = names.flatMap((name) => {
    const { at, kind, minutes, wiki = name } = listingOf(name) ?? {};
    return (at ? [at] : towns.map(({ center }) => center)).map(({ lat, lon }): Candidate => ({
      ...{ name, lat, lon, minutes, wiki },
      ...{ description: null, image: null, renown: 0, standing: 'vouched', isUnplaced: true, unconfirmed: true },
      category: kind ?? classifySight(name) ?? 'landmark',
    }));
  });
  const checked = await checkedSights(guesses, sources, within(waitMs.wikimedia), (source) => missing.push(source));
  signal.throwIfAborted();

  const lookedUp = names.flatMap((name): LookedUp[] => {
    const listing = listingOf(name);
    const sight = checked.find((each) => each.name === name && (!each.isUnplaced || listing?.at));
    if (sight?.standing !== 'vouched') return [];
    const { lat, lon, category, minutes, unconfirmed } = sight;
    return [{ name, lat, lon, category, minutes, unconfirmed, wiki: sight.wiki ?? listing?.wiki ?? null }];
  });
  return { lookedUp, missing };
}
