import type { Conflict } from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import { districtNamed } from './naming.ts';
import type { Base } from './problem.ts';

/** Days start and end in the district that the traveller sleeps in. */
export function withHotels(given: Base[], places: Places): { bases: Base[]; conflicts: Conflict[] } {
  const conflicts: Conflict[] = [];
  const bases = given.map((base) => {
    const { asked, destination } = base;
    if (!asked.hotel) return base;
    const district = districtNamed(asked.hotel, destination, places);
    if (district) return { ...base, destination: { ...destination, base: district } };
    const message = `“${asked.hotel}” is not on our map of ${destination.name}, so days there are timed from ${destination.base.name}. Add its district, or a sight near it.`;
    conflicts.push({ about: 'hotel', message });
    return base;
  });
  return { bases, conflicts };
}
