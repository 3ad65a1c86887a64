import { clockTime } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { convertedTime, presentTime, timeDifference } from '../../exact/time.ts';
import { zoneMeant } from '../../exact/zones.ts';
import { cardStep, isoDate, optional, placeName } from './card-step.ts';
import { defineTool } from './tool.ts';

const clock = z
  .string()
  .overwrite((text) => text.padStart(5, '0'))
  .pipe(clockTime);

export const time = defineTool({
  name: 'time',
  description: 'The time in a place or zone (default: the user’s): now, or when it is `at` (HH:mm) in `from`.',
  input: z.object({
    place: optional(placeName),
    at: optional(clock),
    from: optional(placeName),
    date: optional(isoDate),
  }),
  run: ({ place, at, from, date }, turn) =>
    cardStep(turn, { tool: 'time', label: place?.name ?? 'Your time zone' }, (asker) => {
      const zoneOf = (named: typeof place) => zoneMeant(named, asker, turn.parts.places);
      if (at) return convertedTime({ clock: at, date }, zoneOf(from), zoneOf(place), asker);
      return from ? timeDifference(zoneOf(from), zoneOf(place), asker) : presentTime(zoneOf(place), asker);
    }),
});
