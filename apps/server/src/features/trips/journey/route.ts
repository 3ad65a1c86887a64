import { distanceKm, type JourneyMode, type Leg, type Place, type Point } from '@visual-ai-answer/contract';
import { LRUCache } from 'lru-cache';
import type { Airport, Places } from '../../../engine/places/places.ts';
import { cityAround } from '../destination/from-guide.ts';
import { usualTransport } from '../destination/transport.ts';
import { Unplannable, type Destination } from '../destination/types.ts';
import { inFives, minutesBy, roadMinutes } from '../planner/travel.ts';
import { airportFor, changesBetween, withFewerChanges } from './airports.ts';
import { oncePerPoint } from './by-point.ts';
import { trainBetween } from './trains.ts';

/** One way between the origin and the destination. */
export interface Route {
  mode: JourneyMode;
  minutesOut: number;
  minutesBack: number;
  /** For one traveller, or by road for one car. */
  dollars: number;
  homeZone: string;
  /** Where one changes trains. */
  via?: string[];
  /** What else the traveller has to know, in a sentence. */
  note?: string;
  flight?: {
    home: Airport;
    away: Airport;
    changes: number;
    minutesToAirport: number;
    landsAcrossWater: boolean;
    /** The train from an airport that belongs to another city. */
    onward?: Leg;
  };
}

/** What the traveller has settled. A mode that cannot get them there is passed over. */
export interface RouteWishes {
  mode?: JourneyMode;
  /** IATA codes. */
  fromAirport?: string;
  toAirport?: string;
}

const SAME_PLACE_KM = 1;
const LONGEST_WALK_KM = 2.5;
const LONGEST_GROUND_KM = 1200;
const LONGEST_FERRY_KM = 130;
const SHORTEST_FLIGHT_KM = 120;
/** Checking in, landing and the ride into town, and an hour that most would give not to fly. */
const FLYING_OVERHEAD_MINUTES = 270;
const INTO_TOWN_MINUTES = 45;
const CHANGE_MINUTES = 150;

const LONGEST_RAIL_KM = 1600;
/** Most would rather sit on a train than drive, up to this many times as long. */
const TRAIN_OVER_CAR = 1.6;
/** Against flying, each change of trains more or fewer than one counts as this much time. */
const TRAIN_CHANGE_MINUTES = 45;
const CITY_TRANSIT_KM = 25;
const IN_CITY_KM = 6;
const OWN_AIRPORT_KM = 45;

const closedBorders = new Set([
  'KP KR',
  'DZ MA',
  'AM AZ',
  'AM TR',
  'IL LB',
  'IL SY',
  'IN PK',
  'RU UA',
  'BY UA',
  'CO PA',
  'FI RU',
]);

const endAt = oncePerPoint((places, point) => {
  const city = cityAround(places, point);
  const town = places.townAt(point);
  if (!town) return undefined;
  const { country, timeZone } = city ?? places.townsAround(point, 5, 0)[0] ?? town;
  const getAround = city?.getAround ?? usualTransport(places, point, town);
  return {
    ...{ lat: point.lat, lon: point.lon, country, timeZone, getAround, city: city?.name, airports: city?.airports },
    airport: airportFor(places, point, country, city?.airports),
    carFree: places.carFreeAt(point),
    dayTrips: city && distanceKm(city.center, point) < IN_CITY_KM ? city.dayTrips : [],
  };
});
type End = NonNullable<ReturnType<typeof endAt>>;
type Way = Omit<Route, 'homeZone'>;

function way(mode: JourneyMode, minutes: number, dollars: number): Way {
  return { mode, minutesOut: inFives(minutes), minutesBack: inFives(minutes), dollars };
}

const levelOf = (places: Places, ...ends: End[]) =>
  ends.reduce((sum, { country }) => sum + (places.priceLevel(country) ?? 0.5), 0) / ends.length;

/** The guide knows the local trains and boats to its cities' day trips. */
function minutesInGuide(mode: 'rail' | 'ferry', from: End, to: End): number | undefined {
  const tripTo = (end: End, { dayTrips }: End) =>
    dayTrips.find((trip) => trip.mode === mode && distanceKm(trip.at, end) < LONGEST_WALK_KM);
  return (tripTo(to, from) ?? tripTo(from, to))?.travelMinutes;
}

function byRail(places: Places, from: End, to: End): Way | undefined {
  const km = distanceKm(from, to);
  if (km > LONGEST_RAIL_KM || km <= LONGEST_WALK_KM) return undefined;
  const level = levelOf(places, from, to);
  const train = trainBetween(places, from, to);
  const sharesTransit = from.city && from.city === to.city && to.getAround === 'transit' && km <= CITY_TRANSIT_KM;
  const local = sharesTransit ? minutesBy.transit(km) : undefined;
  const minutes = (train?.isPartlyGuessed ?? true) && (minutesInGuide('rail', from, to) ?? local);
  if (minutes) return way('rail', minutes, (2 + km / 6) * level);
  if (!train) return undefined;
  const note = train.isPartlyGuessed ? 'Part of the way is by local train or bus.' : undefined;
  return { ...way('rail', train.minutes, train.dollars * level), via: train.via, note };
}

function byRoadOrWater(places: Places, from: End, to: End, canFly: boolean): Way | undefined {
  const straightKm = distanceKm(from, to);
  if (straightKm > LONGEST_GROUND_KM) return undefined;
  const level = levelOf(places, to);
  const km = places.overlandKm(from, to);
  const carFree = [to, from].flatMap((end) => end.carFree ?? []);
  if (km !== undefined && km <= LONGEST_WALK_KM) return way('walk', minutesBy.walk(km), 0);
  if (km === undefined || carFree.some(({ gateway }) => !gateway)) {
    const sails = straightKm <= LONGEST_FERRY_KM * (canFly ? 1 : 4);
    return sails
      ? way('ferry', minutesInGuide('ferry', from, to) ?? 30 + straightKm * 1.6, (10 + straightKm * 0.5) * level)
      : undefined;
  }
  // Roads are slower where prices, and so budgets for roads, are lower.
  const driving = roadMinutes(km) * (level < 0.5 ? 1.3 : 1) + (from.country === to.country ? 0 : 30);
  const minutes = carFree.reduce((sum, place) => sum + place.minutes, driving);
  const note = carFree[0] && `${carFree[0].name} is closed to visitors’ cars, which stay at ${carFree[0].gateway}.`;
  return { ...way('road', minutes, 2 + km * 0.16), note };
}

function bySurface(places: Places, from: End, to: End, canFly: boolean, wished?: JourneyMode): Way | undefined {
  if (closedBorders.has([from.country, to.country].sort().join(' '))) return undefined;
  const rail = byRail(places, from, to);
  if (wished === 'road' || wished === 'ferry') return byRoadOrWater(places, from, to, false) ?? rail;
  if (rail && (wished === 'rail' || from.carFree || to.carFree)) return rail;
  // Where a car is needed on arrival, the train has to be the faster.
  const beats = (minutes: number) =>
    rail && rail.minutesOut <= (to.getAround === 'car' ? minutes : minutes * TRAIN_OVER_CAR + 45);
  if (beats(roadMinutes(distanceKm(from, to)))) return rail;
  const other = byRoadOrWater(places, from, to, canFly);
  return !other || beats(other.minutesOut) ? rail : other;
}

function trainFromAirport(places: Places, airport: Airport, to: End): Leg | undefined {
  const km = Math.round(distanceKm(airport, to));
  if (km <= OWN_AIRPORT_KM || to.airports?.includes(airport.code) || to.getAround === 'car') return undefined;
  const [nearest] = places.stationsAround(airport, OWN_AIRPORT_KM);
  const train = nearest && trainBetween(places, nearest.station, to);
  const minutes = train && inFives(roadMinutes(nearest.km) + train.minutes + 15);
  const isWorthIt = minutes && (to.carFree ?? minutes <= roadMinutes(km) * 2);
  return isWorthIt ? { mode: 'rail', minutes, km } : undefined;
}

function byAir(places: Places, from: End, to: End, { fromAirport, toAirport }: RouteWishes): Way | undefined {
  const airportAt = (end: End, wished = '') => places.airport(wished) ?? end.airport;
  const [home, nearest] = [airportAt(from, fromAirport), airportAt(to, toAirport)];
  if (!home || !nearest) return undefined;
  const away = (toAirport ?? to.airports) ? nearest : withFewerChanges(places, home, nearest, to);
  const km = distanceKm(home, away);
  if (km < SHORTEST_FLIGHT_KM) return undefined;
  const changes = changesBetween(home, away, km);
  // The jet stream blows from the west.
  const tailwind = (45 * (((away.lon - home.lon + 540) % 360) - 180) * Math.cos((home.lat * Math.PI) / 180) * 111) / km;
  const minutes = (wind: number) =>
    inFives(40 + (km / (840 + Math.max(-45, Math.min(45, wind)))) * 60 + changes * CHANGE_MINUTES);
  const minutesToAirport = inFives(roadMinutes(distanceKm(from, home)) + 15);
  const landsAcrossWater =
    distanceKm(away, to) > 3 && places.landmassAt(away) !== places.landmassAt(to) && !to.airports;
  return {
    mode: 'air',
    minutesOut: minutes(tailwind),
    minutesBack: minutes(-tailwind),
    dollars: 60 + km * 0.055 + changes * 30 + minutesToAirport * 0.25,
    flight: { home, away, changes, minutesToAirport, landsAcrossWater, onward: trainFromAirport(places, away, to) },
  };
}

function likeliestWay(places: Places, from: End, to: End, wishes: RouteWishes): Way | undefined {
  const air = byAir(places, from, to, wishes);
  const mode = wishes.mode ?? ((wishes.fromAirport ?? wishes.toAirport) ? 'air' : undefined);
  if (air && mode === 'air') return air;
  const surface = bySurface(places, from, to, air !== undefined, mode);
  if (!air || !surface || surface.mode === mode) return surface ?? air;
  const { minutesToAirport = 0, onward } = air.flight ?? {};
  const flying =
    air.minutesOut +
    minutesToAirport +
    Math.max(0, (onward?.minutes ?? 0) - INTO_TOWN_MINUTES) +
    FLYING_OVERHEAD_MINUTES;
  const ease = surface.via ? (1 - surface.via.length) * TRAIN_CHANGE_MINUTES : 0;
  return surface.minutesOut <= flying + ease ? surface : air;
}

/** A tour asks for each pair of its bases many times. Routes depend only on the bundled data. */
const known = new LRUCache<string, { route?: Route }>({ max: 500 });

/** How one would most likely travel; nothing where no way is known. */
export function routeBetween(places: Places, start: Point, end: Point, wishes: RouteWishes = {}): Route | undefined {
  const key = JSON.stringify([start.lat, start.lon, end.lat, end.lon, wishes]);
  if (!known.has(key)) {
    const [from, to] = [endAt(places, start), endAt(places, end)];
    const chosen = from && to && likeliestWay(places, from, to, wishes);
    known.set(key, { route: chosen && { ...chosen, homeZone: chosen.flight?.home.timeZone ?? from.timeZone } });
  }
  return known.get(key)?.route;
}

/** Nothing when the traveller is there already. */
export function chooseRoute(
  places: Places,
  origin: Place,
  asked: Place,
  destination: Destination,
  wishes?: RouteWishes,
): Route | undefined {
  if (Math.min(distanceKm(origin, asked), distanceKm(origin, destination.base)) < SAME_PLACE_KM) return undefined;
  const route = routeBetween(places, origin, destination.base, wishes);
  if (route) return route;
  throw new Unplannable(
    places.townAt(origin)
      ? `No road, ferry or scheduled flight to ${destination.name} was found. Try a larger place nearby.`
      : 'There is no town near where this trip starts. Choose a place from the suggestions.',
  );
}
