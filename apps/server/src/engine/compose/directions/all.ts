import { chart } from './chart.ts';
import type { Directions } from './direction.ts';
import { help } from './help.ts';
import { icon } from './icon.ts';
import { nearby } from './nearby.ts';
import { next } from './next.ts';
import { now } from './now.ts';

/** A direction is one file and one name here. The model learns of it in `converse/instructions.ts`. */
export function allDirections(): Directions {
  return { named: { chart, help, icon, nearby, next, now } };
}
