import { foundPlaceSchema, type FoundPlace, type Point } from '@visual-ai-answer/contract';
import { useEffect, useState } from 'react';
import { useData, type Result } from '../../../data';
import type { Api } from '../../../data/api/client';
import { nearestTown } from '../../../data/nearest-town';
import { entryOf, type Draft, type PlaceEntry } from './draft';

const TYPING_PAUSE_MS = 120;
const foundPlaces = foundPlaceSchema.array();

/** A filled-in field, or what to say beside an empty one. */
type Outcome = { entry: PlaceEntry; problem?: undefined } | { entry?: undefined; problem: string };

export const NO_SUCH_PLACE = 'No place by that name. Check the spelling, or try a town nearby.';

/** What tells a destination from its namesakes: the tour so far, or else the origin. */
export const nearOf = ({ stays, origin }: Draft): Point | undefined =>
  stays.find(({ entry }) => entry.place)?.entry.place ?? origin.place;

function search(api: Api, text: string, near?: Partial<Point>, signal?: AbortSignal) {
  return api.request('/places', {
    query: { q: text.trim(), lat: near?.lat, lon: near?.lon },
    schema: foundPlaces,
    signal,
  });
}

/** The last reply stays while the next one loads, so that the list does not flicker. */
export function useSuggestions(text: string, near?: Point): Result<FoundPlace[]> | undefined {
  const { lat, lon } = near ?? {};
  const { api } = useData();
  const [found, setFound] = useState<Result<FoundPlace[]>>();
  const blank = text.trim() === '';
  if (blank && found) setFound(undefined);
  useEffect(() => {
    if (blank) return;
    const request = new AbortController();
    const timer = setTimeout(async () => {
      const result = await search(api, text, { lat, lon }, request.signal);
      if (!request.signal.aborted) setFound(result);
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [api, blank, text, lat, lon]);
  return found;
}

/** Text for which no suggestion was picked stands for its best match. */
export async function resolveEntry(api: Api, entry: PlaceEntry, whenEmpty: string, near?: Point): Promise<Outcome> {
  if (entry.place) return { entry };
  if (entry.text.trim() === '') return { problem: whenEmpty };
  const found = await search(api, entry.text, near);
  if (!found.ok) return { problem: found.failure.message };
  return found.value[0] ? { entry: entryOf(found.value[0]) } : { problem: NO_SUCH_PLACE };
}

export async function entryForDevice(api: Api): Promise<Outcome> {
  const nearest = await nearestTown(api, 'Type where you start instead.');
  return nearest.ok ? { entry: entryOf(nearest.value) } : { problem: nearest.failure.message };
}
