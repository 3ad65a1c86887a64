import type { TripRequest } from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import type { Destination } from '../destination/types.ts';
import { chooseRoute } from '../journey/route.ts';
import { timeJourney } from '../journey/timetable.ts';
import type { Setting } from './frame.ts';
import { rhythmOf } from './pace.ts';

/** Throws `Unplannable` when there is no way there, or the journey leaves no time. */
export function settingOf(request: TripRequest, destination: Destination, places: Places, slackMinutes = 0): Setting {
  const route = chooseRoute(places, request.origin, request.destination, destination);
  return {
    request,
    destination,
    rhythm: rhythmOf(request),
    journey: route && timeJourney(route, request, destination, slackMinutes),
    holidayOn: (date) => places.holidayOn(destination.country, date),
  };
}
