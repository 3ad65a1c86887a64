import { Lookup, namesIn } from '../lookup.ts';
import { mapOf } from '../map.ts';
import { pinsTitled } from '../maps/pins.ts';
import type { VisualParts } from '../parts.ts';
import type { Direction } from './direction.ts';

const MOST_PLACES = 12;

/** `::map[Kyoto; Nara]` shows the places. */
export const map = (parts: VisualParts): Direction => ({
  follow(argument, composition, layout) {
    const titles = namesIn(argument, MOST_PLACES);
    if (titles.length === 0) return;
    const pins = pinsTitled(titles, new Lookup(composition, parts, layout.timeUp));
    layout.show(pins.then(mapOf), {
      type: 'placeholder',
      icon: 'map-pin',
      payload: { of: 'map', places: titles.length },
    });
  },
});
