import { distanceKm, type Point } from '@visual-ai-answer/contract';
import { placeWords } from '../../../engine/places/names.ts';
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
const WORTH_NO_CHANGE_KM = 140;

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

/** Rather than change planes for a small airport, one lands at a large one and goes on overland. */
export function withFewerChanges(places: Places, home: Airport, nearest: Airport, point: Point): Airport {
  const changesTo = (airport: Airport) => changesBetween(home, airport, distanceKm(home, airport));
  if (nearest.isLarge || changesTo(nearest) === 0) return nearest;
  const landmass = places.landmassAt(point);
  const around = places.airportsAround(point, WORTH_NO_CHANGE_KM);
  return (
    around.find((other) => changesTo(other) < changesTo(nearest) && places.landmassAt(other) === landmass) ?? nearest
  );
}

/** The airport near a point that a code or words of its name mean: "NRT", "Narita", "London Gatwick Airport". */
export function airportNamed(places: Places, text: string, near: Point): Airport | undefined {
  const words = placeWords(text).filter((word) => word !== 'airport' && word !== 'international');
  const around = places.airportsAround(near, FARTHEST_AIRPORT_KM);
  const codes = words.length === 1 ? [words.join().toUpperCase()] : (text.match(/\b[A-Z]{3}\b/g) ?? []);
  const town = placeWords(places.townAt(near)?.name ?? '');
  const fitOf = ({ name }: Airport) =>
    words
      .filter((word) => placeWords(name).includes(word))
      .reduce((sum, word) => sum + (town.includes(word) ? 1 : 2), 0);
  const [byName] = around
    .filter((airport) => fitOf(airport) >= Math.max(1, words.length))
    .sort((a, b) => fitOf(b) - fitOf(a) || b.isLarge - a.isLarge);
  const [byCode] = codes.flatMap((code) => places.airport(code) ?? []);
  return around.some(({ code }) => code === byCode?.code) ? byCode : (byName ?? byCode);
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
