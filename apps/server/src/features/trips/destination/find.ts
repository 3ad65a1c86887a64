import type { Place, Rates } from '@visual-ai-answer/contract';
import { LRUCache } from 'lru-cache';
import { DAY } from '../../../base/time.ts';
import { fromData } from './from-data.ts';
import { fromGuide, guideFor } from './from-guide.ts';
import { gatherSights, type Sources } from './gather.ts';
import { notesWantedBy } from './listings.ts';
import { surroundingsOf } from './surroundings.ts';
import type { Destination } from './types.ts';
import type { Candidate } from './usual-sight.ts';

export type { Sources };

/** What the last plan for a town was made from, so that an edit has the same sights without asking again. */
const lastGathered = new LRUCache<string, Candidate[]>({ max: 100, ttl: DAY });

/** The guide if it covers the place; otherwise what the pack, Wikimedia, the web and the model know of it. */
export async function findDestination(
  asked: Place,
  rates: Rates,
  sources: Sources,
  signal: AbortSignal,
  { asksModel = true } = {},
): Promise<{ destination: Destination; missing: string[] }> {
  const { places } = sources;
  const entry = guideFor(places, asked);
  if (entry) return { destination: fromGuide(entry, asked, places), missing: [] };

  const around = surroundingsOf(places, asked);
  const key = JSON.stringify([around.label, around.base, notesWantedBy(sources.reader)]);
  const last = asksModel ? undefined : lastGathered.get(key);
  const { sights, missing } = last
    ? { sights: last, missing: [] }
    : await gatherSights(around, sources, signal, asksModel);
  if (asksModel) lastGathered.set(key, sights);
  return { destination: fromData({ ...around, known: [] }, sights, places, rates), missing };
}
