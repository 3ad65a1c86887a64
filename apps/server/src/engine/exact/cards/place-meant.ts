import { shortName, type FoundPlace } from '@visual-ai-answer/contract';
import type { ExactParts } from '../parts.ts';

/** How surely the wording calls for a place: "weather in X", "temperature in X", "X time". */
export type Wording = 'sure' | 'likely' | 'loose';

const CITY = 300_000;

/** Some town is called almost anything, so a small one gives way to what its name usually means: Mars, tea, bad. */
export async function placeMeant(name: string, wording: Wording, parts: ExactParts): Promise<FoundPlace | undefined> {
  const place = parts.places.named(name);
  if (!place || place.kind === 'country') return place;
  const town = parts.places.townAt(place, 15);
  if (town?.name === shortName(place) && town.population >= CITY) return place;
  return wording === 'sure' ? place : undefined;
}
