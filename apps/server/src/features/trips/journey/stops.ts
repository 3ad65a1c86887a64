import {
  clockOf,
  formatDuration,
  shortName,
  type Place,
  type Stop,
  type TripRequest,
} from '@visual-ai-answer/contract';
import type { Airport } from '../../../engine/places/places.ts';
import type { Destination } from '../destination/types.ts';
import { placeOf } from '../planner/stops.ts';
import type { Route } from './route.ts';
import { CHECK_IN_MINUTES, dayOf, timeOfDay, type Crossing, type Journey } from './timetable.ts';

const verbs = { air: 'Fly', rail: 'Train', road: 'Drive', ferry: 'Ferry', walk: 'Walk' };
const changeWords = ['', ' with one change', ' with two changes'];

function airportPlace(airport: Airport): Place {
  return placeOf({ ...airport, name: `${airport.name} (${airport.code})` });
}

function clockTimes({ leaves, arrives }: Crossing) {
  return {
    start: clockOf(timeOfDay(leaves)),
    end: clockOf(timeOfDay(arrives)),
    endDayOffset: dayOf(arrives) - dayOf(leaves),
  };
}

function describe({ flight }: Route, minutes: number, codes: (string | undefined)[], isBooked: boolean): string {
  const length = `${formatDuration(minutes)}${changeWords[flight?.changes ?? 0]}`;
  const hint = flight && !isBooked ? ' Look for a flight near this time.' : '';
  return flight ? `${codes.join(' to ')}, about ${length}.${hint}` : `About ${length}.`;
}

/** The stops of the journey, each with the day that it belongs to. They get their prices later. */
export function journeyStops(journey: Journey, request: TripRequest, destination: Destination) {
  const { route, out, back, exitMinutes } = journey;
  const { mode, flight, homeZone } = route;
  const { timeZone, name } = destination;
  const home = flight ? airportPlace(flight.home) : { ...request.origin, name: shortName(request.origin) };
  const away = flight ? airportPlace(flight.away) : placeOf({ ...destination.base, name });
  const codes = [flight?.home.code, flight?.away.code];
  const common = { kind: 'transfer', place: away, priceBase: null } as const;
  const setOff = flight && clockOf(timeOfDay(out.leaves - CHECK_IN_MINUTES.air - flight.minutesToAirport));

  const there: Stop = {
    ...common,
    ...clockTimes(out),
    id: 'journey-out',
    title: `${verbs[mode]} to ${name}`,
    timeZone: homeZone,
    endTimeZone: timeZone,
    note:
      describe(route, route.minutesOut, codes, Boolean(request.arrivalTime)) + (setOff ? ` Set off by ${setOff}.` : ''),
    transfer: { mode, from: home, to: away },
  };
  const arrival: Stop = {
    ...common,
    ...clockTimes({ leaves: out.arrives, arrives: out.arrives + Math.max(5, exitMinutes) }),
    id: 'journey-arrival',
    title: `${flight ? 'Land at' : 'Arrive in'} ${away.name}`,
    timeZone,
    endTimeZone: timeZone,
    note: flight ? 'Time for the terminal and your bags.' : '',
  };
  const homeward: Stop = {
    ...common,
    ...clockTimes(back),
    id: 'journey-back',
    title: `${verbs[mode]} home`,
    timeZone,
    endTimeZone: homeZone,
    note: describe(route, route.minutesBack, codes.toReversed(), Boolean(request.departureTime)),
    transfer: { mode, from: away, to: home },
  };

  return {
    before: (day: number) => [
      ...(day === 0 ? [there] : []),
      ...(day > 0 && day === dayOf(out.arrives) ? [arrival] : []),
    ],
    after: (day: number) => (day === request.days - 1 ? [homeward] : []),
  };
}
