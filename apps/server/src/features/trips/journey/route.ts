import { distanceKm, type JourneyMode, type Place, type Point } from '@visual-ai-answer/contract';
import type { Airport, Places } from '../../../engine/places/places.ts';
import { guideFor } from '../destination/from-guide.ts';
import { Unplannable, type Destination } from '../destination/types.ts';
import { inFives, minutesBy, roadMinutes } from '../planner/travel.ts';
import { airportFor, changesBetween } from './airports.ts';

/** One way between the origin and the destination. */
export interface Route {
  mode: JourneyMode;
  minutesOut: number;
  minutesBack: number;
  /** For one traveller, or by road for one car. */
  dollars: number;
  homeZone: string;
  flight?: { home: Airport; away: Airport; changes: number; minutesToAirport: number; landsAcrossWater: boolean };
}

const SAME_PLACE_KM = 1;
const LONGEST_WALK_KM = 2.5;
const LONGEST_GROUND_KM = 1200;
const LONGEST_FERRY_KM = 130;
const SHORTEST_FLIGHT_KM = 120;
/** Checking in, landing and the ride into town, and an hour that most would give not to fly. */
const FLYING_OVERHEAD_MINUTES = 270;
const CHANGE_MINUTES = 150;

/** Straight-line km/h between the larger towns of countries where one would take the train. */
const railSpeeds = Object.entries({
  165: 'JP CN FR ES TW KR IT',
  110: 'DE GB BE NL AT SE MA',
  80: 'CH PT DK PL CZ HU FI IE LU SK RU UZ IL',
  60: 'IN NO UA EG',
}).flatMap(([speed, countries]) => countries.split(' ').map((country) => [country, Number(speed)] as const));
const railSpeedIn = new Map(railSpeeds);
const isInNortheastCorridor = ({ lat, lon }: Point) =>
  lat > 38.8 && lat < 42.5 && Math.abs(lon + 74 - (lat - 40.7) * 1.75) < 0.8;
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

function endAt(places: Places, point: Point) {
  const guide = guideFor(places, point);
  const town = places.townAt(point);
  if (!town) return undefined;
  const { country, timeZone } = guide ?? places.townsAround(point, 5, 0)[0] ?? town;
  const hasTransit = places.townEntriesAround(point, 1)[0]?.getAround === 'transit';
  const hasStation = Boolean(guide) || hasTransit || (town.population >= 20_000 && town.km < 10);
  const railSpeed = country === 'US' && isInNortheastCorridor(point) ? 95 : (railSpeedIn.get(country) ?? 0);
  return {
    lat: point.lat,
    lon: point.lon,
    country,
    timeZone,
    airports: guide?.airports,
    railSpeed: hasStation ? railSpeed : 0,
  };
}
type End = NonNullable<ReturnType<typeof endAt>>;
type Way = Omit<Route, 'homeZone'>;

function way(mode: JourneyMode, minutes: number, dollars: number): Way {
  return { mode, minutesOut: inFives(minutes), minutesBack: inFives(minutes), dollars };
}

function bySurface(places: Places, from: End, to: End, canFly: boolean): Way | undefined {
  const straightKm = distanceKm(from, to);
  if (straightKm > LONGEST_GROUND_KM || closedBorders.has([from.country, to.country].sort().join(' ')))
    return undefined;
  const level = places.priceLevel(to.country) ?? 0.5;
  const km = places.overlandKm(from, to);
  if (km === undefined) {
    const sails = straightKm <= LONGEST_FERRY_KM * (canFly ? 1 : 4);
    return sails ? way('ferry', 30 + straightKm * 1.6, (10 + straightKm * 0.5) * level) : undefined;
  }
  if (km <= LONGEST_WALK_KM) return way('walk', minutesBy.walk(km), 0);
  const isAbroad = from.country !== to.country;
  const speed = Math.min(from.railSpeed, to.railSpeed, km < 100 ? 80 : Infinity) * (isAbroad ? 0.95 : 1);
  if (speed > 0) return way('rail', 15 + (km / speed) * 60, (3 + km * (0.08 + speed / 1000)) * level);
  // Roads are slower where prices, and so budgets for roads, are lower.
  return way('road', roadMinutes(km) * (level < 0.5 ? 1.3 : 1) + (isAbroad ? 30 : 0), 2 + km * 0.16);
}

function byAir(places: Places, from: End, to: End): Way | undefined {
  const [home, away] = [from, to].map((end) => airportFor(places, end, end.country, end.airports));
  if (!home || !away) return undefined;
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
    flight: { home, away, changes, minutesToAirport, landsAcrossWater },
  };
}

/** How one would most likely travel; nothing when the traveller is there already. */
export function chooseRoute(places: Places, origin: Place, asked: Place, destination: Destination): Route | undefined {
  if (Math.min(distanceKm(origin, asked), distanceKm(origin, destination.base)) < SAME_PLACE_KM) return undefined;
  const [from, to] = [endAt(places, origin), endAt(places, destination.base)];
  if (!from || !to)
    throw new Unplannable('There is no town near where this trip starts. Choose a place from the suggestions.');
  const air = byAir(places, from, to);
  const surface = bySurface(places, from, to, air !== undefined);
  const flyingMinutes = air ? air.minutesOut + (air.flight?.minutesToAirport ?? 0) + FLYING_OVERHEAD_MINUTES : Infinity;
  const chosen = surface && surface.minutesOut <= flyingMinutes ? surface : air;
  if (!chosen) {
    throw new Unplannable(
      `No road, ferry or scheduled flight to ${destination.name} was found. Try a larger place nearby.`,
    );
  }
  return { ...chosen, homeZone: chosen.flight?.home.timeZone ?? from.timeZone };
}
