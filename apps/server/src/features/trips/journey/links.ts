import {
  counted,
  distanceKm,
  listed,
  shortName,
  type JourneyMode,
  type Leg,
  type Place,
  type Point,
  type TripRequest,
} from '@visual-ai-answer/contract';
import { placeWords } from '../../../engine/places/names.ts';
import type { Airport, Places } from '../../../engine/places/places.ts';
import { Unplannable, type Destination } from '../destination/types.ts';
import type { Base } from '../planner/problem.ts';
import { placeOf } from '../planner/stops.ts';
import { airportLeg, busMinutes } from '../planner/travel.ts';
import { airportNamed } from './airports.ts';
import { chooseRoute, routeBetween, type Route } from './route.ts';

/** Where a journey starts or ends. */
interface End {
  name: string;
  timeZone: string;
  /** The airport, or else the town: stations and harbours are not in the data. */
  terminal: Place;
  airport?: Airport;
  /** Between the terminal and the base. Home has none. */
  leg?: Leg;
  /** Between the terminal and the door. */
  minutes: number;
}

/** A journey that has no time yet: from home, from one base to the next, or back. */
export interface Link {
  role: 'out' | 'onward' | 'back';
  mode: JourneyMode;
  isBus: boolean;
  minutes: number;
  /** Where one changes, or how often: ", changing at Nagoya". */
  changes: string;
  note?: string;
  /** For one traveller, or by road for one car. */
  dollars: number;
  from: End;
  to: End;
}

/** How far from a base an airport may be, if it is named in full and if only some of the words fit. */
const FARTHEST_AIRPORT_KM = { certain: 600, likely: 100 };

/** In a smaller town, the station is a walk from the centre. */
const CITY_PEOPLE = 150_000;

/** The airport that the traveller named, if a base can be reached from it. */
export function gatewayOf(places: Places, name: string | undefined, base: Point): Airport | undefined {
  const airport = name && airportNamed(places, name, base);
  if (!airport) return undefined;
  const isCertain = new Set(placeWords(name)).isSubsetOf(
    new Set(placeWords(`${airport.code} ${airport.name} international airport`)),
  );
  return distanceKm(airport, base) < FARTHEST_AIRPORT_KM[isCertain ? 'certain' : 'likely'] ? airport : undefined;
}

const airportPlace = (airport: Airport) => placeOf({ ...airport, name: `${airport.name} (${airport.code})` });

function changesOn({ via = [], flight }: Route): string {
  if (via.length > 0) return `, changing at ${listed(via)}`;
  return flight?.changes ? ` with ${counted(flight.changes, 'change')}` : '';
}

/** The journeys that join the bases in this order. There is none from or to a base that is the origin itself. */
export function linksOf(bases: Base[], request: TripRequest, places: Places) {
  const [first, last] = [bases[0], bases.at(-1)] as [Base, Base];

  function fromHome({ asked, destination }: Base, airportName?: string, mode?: JourneyMode) {
    const toAirport = gatewayOf(places, airportName, destination.center)?.code;
    return chooseRoute(places, request.origin, asked.place, destination, { toAirport, mode: toAirport ? 'air' : mode });
  }
  const there = fromHome(first, request.arrivalAirport);
  // Whoever drove there takes the car along.
  const mode = there?.mode === 'road' ? 'road' : undefined;
  const home = fromHome(last, request.departureAirport ?? (first === last ? request.arrivalAirport : undefined), mode);
  const isBus = (route: Route) => route.mode === 'road' && there !== undefined && !mode;

  function legToBase(route: Route, { base, getAround, inGuide }: Destination, airport?: Airport): Leg {
    if (route.flight?.onward && airport === route.flight.away) return route.flight.onward;
    if (airport)
      return airportLeg(airport, base, getAround, airport === route.flight?.away && route.flight.landsAcrossWater);
    if (route.mode === 'walk' || (route.mode === 'road' && !isBus(route))) return { mode: 'walk', minutes: 5, km: 0.1 };
    const isCity = getAround === 'transit' && places.townsAround(base, 2, CITY_PEOPLE).length > 0;
    if (inGuide || isCity) return { mode: getAround, minutes: 20, km: 3 };
    return request.littleWalking ? { mode: 'taxi', minutes: 10, km: 1 } : { mode: 'walk', minutes: 15, km: 1 };
  }

  function atBase({ destination }: Base, route: Route, airport?: Airport): End {
    const { name, timeZone, base } = destination;
    const leg = legToBase(route, destination, airport);
    const terminal = airport ? airportPlace(airport) : placeOf({ ...base, name });
    return { name, timeZone, terminal, airport, leg, minutes: leg.minutes };
  }

  function atHome({ flight, homeZone }: Route): End {
    const name = shortName(request.origin);
    const terminal = flight ? airportPlace(flight.home) : { ...request.origin, name };
    return { name, timeZone: homeZone, terminal, airport: flight?.home, minutes: flight?.minutesToAirport ?? 0 };
  }

  function link(role: Link['role'], route: Route, from: End, to: End): Link {
    const usual = role === 'back' ? route.minutesBack : route.minutesOut;
    const minutes = isBus(route) ? busMinutes(usual) : usual;
    const { mode, dollars, note } = route;
    return { role, mode, isBus: isBus(route), minutes, changes: changesOn(route), note, dollars, from, to };
  }

  function onward(from: Base, to: Base): Link {
    const route = routeBetween(places, from.destination.center, to.destination.center, { mode });
    if (!route)
      throw new Unplannable(
        `No road, ferry or scheduled flight from ${from.destination.name} to ${to.destination.name} was found.`,
      );
    return link('onward', route, atBase(from, route, route.flight?.home), atBase(to, route, route.flight?.away));
  }

  return {
    out: there && link('out', there, atHome(there), atBase(first, there, there.flight?.away)),
    onward: bases.slice(1).map((to, at) => onward(bases[at] as Base, to)),
    back: home && link('back', home, atBase(last, home, home.flight?.away), atHome(home)),
  };
}
