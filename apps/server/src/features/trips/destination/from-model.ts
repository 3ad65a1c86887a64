import { distanceKm } from '@visual-ai-answer/contract';
import { shorten } from '../../../base/language/sentences.ts';
import { placeKey } from '../../../engine/places/names.ts';
import { classifySight, isEvent, mayBeSight } from '../../../engine/places/sights/classify.ts';
import type { PageItem } from '../../../engine/retrieve/document.ts';
import { confirmed } from './confirm.ts';
import { REACH_KM } from './excursions.ts';
import type { Listing } from './listings.ts';
import type { Surroundings } from './surroundings.ts';
import { NOTE_CHARS, type Candidate, type Credit } from './usual-sight.ts';

export interface Evidence {
  around: Surroundings;
  candidates: Candidate[];
  pages: Credit[];
  /** The places that the pages' structured data describes. */
  items: PageItem[];
  /** A small model makes places up, so its word alone is worth nothing. */
  trustsModel: boolean;
}

/** The model's first choice counts as a famous sight, and its last as a well-known one. */
const renownAt = (rank: number) => 120_000 / (1 + rank / 2);

/** The candidates with the model's choices, each borne out by data or a page as far as it can be. */
export function withListings(listings: Listing[], evidence: Evidence): { known: Candidate[]; added: Candidate[] } {
  const { around, candidates, pages, items, trustsModel } = evidence;
  const { base, radiusKm, currency } = around;
  const names = [...listings, ...candidates].map(({ name }) => name).filter((name) => name !== base.name);
  const known = new Map(candidates.map((sight) => [placeKey(sight.name), sight]));
  const added: Candidate[] = [];

  for (const [rank, listing] of listings.entries()) {
    const { name, kind, minutes, months, note, wiki = null } = listing;
    const key = placeKey(name);
    const candidate = known.get(key) ?? candidates.find((sight) => wiki && sight.wiki === wiki);
    if (candidate && listing.gone && trustsModel)
      known.set(placeKey(candidate.name), { ...candidate, standing: 'gone' });
    const isUndated = isEvent(name, candidate?.description ?? '') && !months;
    if (listing.gone || isUndated || candidate?.standing === 'gone' || key === placeKey(base.name)) continue;
    const stated = confirmed(listing, names, pages, currency);
    if (!trustsModel && !(stated && mayBeSight(name))) continue;

    const chosen = {
      ...{ minutes, months, ...stated, standing: 'vouched' as const },
      category: kind ?? candidate?.category ?? classifySight(name) ?? 'landmark',
      description: note ? shorten(note, NOTE_CHARS) : (candidate?.description ?? null),
      renown: Math.max(renownAt(rank), candidate?.renown ?? 0),
      choice: trustsModel ? rank : undefined,
      best: listing.evening ? ('evening' as const) : undefined,
    };
    const inData = candidate ?? around.known.find((sight) => placeKey(sight.name) === key);
    if (inData) {
      known.set(placeKey(inData.name), { ...inData, ...chosen });
      continue;
    }
    const onPage = items.find((item) => item.point && placeKey(item.name) === key)?.point;
    const point = onPage ?? listing.at;
    const isNear = point && distanceKm(base, point) <= (trustsModel ? REACH_KM : radiusKm * 3);
    if (point && !isNear) continue;
    const { lat, lon } = point ?? base;
    added.push({
      name,
      lat,
      lon,
      wiki: onPage ? null : wiki,
      image: null,
      isUnplaced: !onPage,
      unconfirmed: !stated,
      ...chosen,
    });
  }
  return { known: [...known.values()], added };
}
