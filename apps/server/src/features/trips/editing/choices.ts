import { isSamePlace, tripLimits, type DayPace, type TripRequest } from '@visual-ai-answer/contract';
import type { Spot } from '../destination/types.ts';
import { placeOf } from '../planner/stops.ts';

/** Puts a sight on a day, or without one takes it out of the trip. The latest choice about a sight stands. */
export function choosing(request: TripRequest, sight: Spot, day?: number): TripRequest {
  const place = placeOf(sight);
  const removed = request.choices?.removed?.filter((other) => !isSamePlace(other, place)) ?? [];
  const placed = request.choices?.placed?.filter((other) => !isSamePlace(other.place, place)) ?? [];
  if (day === undefined) removed.push(place);
  else placed.push({ place, day });
  return {
    ...request,
    choices: {
      ...request.choices,
      removed: removed.slice(-tripLimits.choices),
      placed: placed.slice(-tripLimits.choices),
    },
  };
}

/** A free day is free of what was put on it, too. */
export function pacing(request: TripRequest, day: number, pace: DayPace): TripRequest {
  const others = request.choices?.paces?.filter((other) => other.day !== day) ?? [];
  const placed = request.choices?.placed?.filter((other) => pace !== 'free' || other.day !== day);
  return {
    ...request,
    choices: { ...request.choices, placed, paces: pace === request.pace ? others : [...others, { day, pace }] },
  };
}
