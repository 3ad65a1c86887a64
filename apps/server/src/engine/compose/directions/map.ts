import { Lookup, namesIn } from '../lookup.ts';
import { mapOf, type Pin } from '../map.ts';
import { pinsTitled } from '../maps/pins.ts';
import type { VisualParts } from '../parts.ts';
import type { Direction } from './direction.ts';

const MOST_PLACES = 12;

/** A map of a few of the places would pass for all of them, so it needs the first and half, and names the rest. */
function mapOfMost(titles: string[], pins: (Pin | undefined)[]) {
  const missing = titles.filter((_, at) => !pins[at]);
  if (!pins[0] || missing.length > titles.length / 2) return undefined;
  return mapOf(
    pins.filter((pin) => pin !== undefined),
    missing,
  );
}

/** `::map[Kyoto; Nara]` shows the places. */
export const map = (parts: VisualParts): Direction => ({
  follow(argument, composition, layout) {
    const titles = namesIn(argument, MOST_PLACES);
    if (titles.length === 0) return;
    const pins = pinsTitled(titles, new Lookup(composition, parts, layout.timeUp));
    layout.show(
      pins.then((found) => mapOfMost(titles, found)),
      {
        type: 'placeholder',
        icon: 'map-pin',
        payload: { of: 'map', places: titles.length },
      },
    );
  },
});
