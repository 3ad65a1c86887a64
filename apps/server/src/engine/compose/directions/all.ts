import type { VisualParts } from '../parts.ts';
import { box } from './box.ts';
import { cards } from './cards.ts';
import { chart } from './chart.ts';
import { defaults } from './defaults.ts';
import type { Directions } from './direction.ts';
import { facts } from './facts.ts';
import { figures } from './figures.ts';
import { help } from './help.ts';
import { icon } from './icon.ts';
import { map } from './map.ts';
import { nearby } from './nearby.ts';
import { next } from './next.ts';
import { now } from './now.ts';
import { photo } from './photo.ts';
import { quote } from './quote.ts';

/** Those that look nothing up. */
export const plainDirections = { box, chart, figures, help, icon, nearby, next, now, quote };

/** A direction is one file and one name here. The model learns of it in `converse/instructions.ts`. */
export function allDirections(parts: VisualParts): Directions {
  const withData = { cards: cards(parts), facts: facts(parts), map: map(parts), photo: photo(parts) };
  return { named: { ...plainDirections, ...withData }, ...defaults(parts) };
}
