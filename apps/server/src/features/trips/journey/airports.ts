import type { Point } from '@visual-ai-answer/contract';
import type { Airport, Places } from '../../../engine/places/places.ts';

/** Airports with long-haul flights to many others. No package has routes, so this decides who has to change planes. */
const hubs = new Set(
  `AMS ARN ATH BCN BRU CDG CPH DUB FCO FRA HEL IST LGW LHR LIS MAD MAN MUC MXP SVO VIE WAW ZRH
  ADD AUH CAI CMN CPT DOH DXB JED JNB NBO RUH TLV
  BKK BOM CAN CGK DEL HKG HND ICN KIX KUL MNL NRT PEK PVG SGN SIN TPE AKL BNE MEL SYD
  ATL BOS DEN DFW EWR HNL IAD IAH JFK LAX MEX MIA ORD PHL SEA SFO YUL YVR YYZ BOG EZE GIG GRU LIM PTY SCL`.split(/\s+/),
);

const LONGEST_NONSTOP_KM = 13_000;
const FARTHEST_AIRPORT_KM = 450;

/** The airport that people there would use: a larger one is worth a longer drive, but not a boat or a border. */
export function airportFor(places: Places, point: Point, country: string, listed: string[] = []): Airport | undefined {
  const [known] = listed.flatMap((code) => places.airport(code) ?? []);
  if (known) return known;
  const landmass = places.landmassAt(point);
  const effort = (airport: Airport & { km: number }) =>
    airport.km +
    (hubs.has(airport.code) ? 0 : airport.isLarge ? 25 : 70) +
    (airport.country === country ? 0 : 70) +
    (airport.km < 3 || places.landmassAt(airport) === landmass ? 0 : 200);
  return places
    .airportsAround(point, FARTHEST_AIRPORT_KM)
    .slice(0, 12)
    .map((airport) => ({ airport, effort: effort(airport) }))
    .sort((a, b) => a.effort - b.effort)[0]?.airport;
}

export function changesBetween(from: Airport, to: Airport, km: number): number {
  const ends = [from, to];
  const hubCount = ends.filter(({ code }) => hubs.has(code)).length;
  const largeCount = ends.filter(({ isLarge }) => isLarge).length;
  const isDomestic = from.country === to.country;
  if (hubCount === 2) return km < LONGEST_NONSTOP_KM ? 0 : 1;
  if (hubCount === 1) return km < (largeCount === 2 ? (isDomestic ? 4200 : 3000) : isDomestic ? 1500 : 700) ? 0 : 1;
  if (km < 400 || (largeCount === 2 && km < 1500)) return 0;
  return km > 7000 ? 2 : 1;
}
