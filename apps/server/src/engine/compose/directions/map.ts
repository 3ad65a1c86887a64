import { Lookup, namesIn, type Name } from '../lookup.ts';
import { mapOf, type Pin } from '../map.ts';
import { pinsTitled } from '../maps/pins.ts';
import type { VisualParts } from '../parts.ts';
import type { Direction } from './direction.ts';

const MOST_PLACES = 12;

/** A map of some of the places would pass for all of them. It needs the first, and may lack one in this many. */
const PLACES_PER_MISSING = 4;

function mapOfNearlyAll(names: Name[], pins: (Pin | undefined)[]) {
  const missing = names.filter((_, at) => !pins[at]).map(({ title, shown }) => shown ?? title);
  if (!pins[0] || missing.length * PLACES_PER_MISSING > names.length) return undefined;
  // Descriptions are English, so an answer that names its places in another language has none.
  const isEnglish = names.every(({ shown }) => !shown);
  const named = pins.flatMap((pin, at) =>
    pin ? { ...pin, label: names[at]?.shown ?? pin.label, detail: isEnglish ? pin.detail : undefined } : [],
  );
  return mapOf(named, missing);
}

/** `::map[Kyoto; Nara]` shows the places. */
export const map = (parts: VisualParts): Direction => ({
  follow(argument, composition, layout) {
    const names = namesIn(argument, MOST_PLACES);
    if (names.length === 0) return;
    const titles = names.map(({ title }) => title);
    const pins = pinsTitled(titles, new Lookup(composition, parts, layout.timeUp));
    layout.show(
      pins.then((found) => mapOfNearlyAll(names, found)),
      'map',
    );
  },
});
