import { distanceKm, shortName, type Place, type Point } from '@visual-ai-answer/contract';
import { placeKey } from '../../../engine/places/names.ts';
import type { Places } from '../../../engine/places/places.ts';
import type { GuideEntry } from '../../../engine/places/guide/entry.ts';
import { guideSource } from '../../../engine/places/guide/source.ts';
import { withExcursionSights } from './excursion-sights.ts';
import { sightId, sightsOf } from './guide-sights.ts';
import type { Destination, Sight } from './types.ts';

const SUBURB_KM = 22;
/** A place farther out still belongs to a guide that has a sight this close to it. */
const BESIDE_SIGHT_KM = 4;
const FARTHEST_SIGHT_KM = 60;
/** Closer to the centre than this, a place is the city itself and needs no explaining. */
const IN_TOWN_KM = 8;
const CENTRE_KM = 3;

/** The guide that covers a place: its own, or that of the city whose suburb or landmark it is. */
export function cityAround(places: Places, place: Point): GuideEntry | undefined {
  const entries = places.guideAround(place, FARTHEST_SIGHT_KM);
  if (entries.length === 0) return undefined;
  const country = places.townsAround(place, 15, 0)[0]?.country;
  return entries.find((entry) => {
    const km = distanceKm(entry.center, place);
    if (km < IN_TOWN_KM / 2 || entry.sights.some(({ at }) => distanceKm(at, place) < 0.5)) return true;
    const isClose = km < SUBURB_KM || entry.sights.some(({ at }) => distanceKm(at, place) < BESIDE_SIGHT_KM);
    return isClose && entry.country === country && places.landmassAt(place) === places.landmassAt(entry.center);
  });
}

const isNamed = ({ name, aliases }: GuideEntry, keys: string[]) =>
  [name, ...aliases].some((known) => keys.includes(placeKey(known)));

/** The guide that a trip to a place is planned from. A town in its own right has none, however close the city is. */
export function guideFor(places: Places, asked: Place): GuideEntry | undefined {
  const city = cityAround(places, asked);
  if (!city || distanceKm(city.center, asked) < CENTRE_KM) return city;
  const town = townNamed(places, asked);
  return town && town.population > 0 && !isNamed(city, town.keys.split(' ')) ? undefined : city;
}

/** The gazetteer's row for a place, if it is a town or a district. */
export function townNamed(places: Places, asked: Place) {
  const key = placeKey(shortName(asked));
  return places.townsAround(asked, 2, 0).find((town) => town.keys.split(' ').includes(key));
}

function excursionsOf({ dayTrips, costs }: GuideEntry): Sight[] {
  return dayTrips.map(({ at, closed, mode, travelMinutes, fare, ...trip }, rank) => ({
    ...trip,
    ...at,
    id: sightId(trip.name),
    category: 'excursion',
    rank,
    closedOn: closed,
    indoor: false,
    kids: travelMinutes <= 90,
    reach: { mode, minutes: travelMinutes, fare: fare ?? (costs.lunch * travelMinutes) / 45 },
    origin: 'guide',
  }));
}

function nearestTo(point: Point, sights: Sight[]): Sight | undefined {
  return sights.toSorted((a, b) => distanceKm(a, point) - distanceKm(b, point))[0];
}

/** Marks the sight that was asked for by name, or else the one that stands for an outlying suburb. */
function markWanted(sights: Sight[], asked: Place, isOutOfTown: boolean): void {
  const key = placeKey(shortName(asked));
  const near = sights.filter((sight) => distanceKm(sight, asked) < BESIDE_SIGHT_KM);
  const wanted =
    near.find((sight) => placeKey(sight.name) === key) ??
    near.find((sight) => distanceKm(sight, asked) < (isOutOfTown ? BESIDE_SIGHT_KM : 0.1));
  if (wanted) wanted.wanted = true;
}

export function fromGuide(entry: GuideEntry, asked: Place, places: Places): Destination {
  const { name, center, country, timeZone, currency, getAround, base, costs, meals, tips } = entry;
  const [sights, excursions] = [sightsOf(entry.sights), excursionsOf(entry)];
  const km = Math.round(distanceKm(center, asked));
  const isTheCity = isNamed(entry, [placeKey(shortName(asked))]);
  if (!isTheCity && km > 0) markWanted([...sights, ...excursions], asked, km > IN_TOWN_KM);

  const destination: Destination = {
    ...{ name, center, country, timeZone, currency, getAround, costs, meals, tips, sights, excursions },
    inGuide: true,
    highAltitude: entry.highAltitude,
    hotMonths: entry.hotMonths,
    base: { name: base.name, ...base.at },
    foodAreas: entry.foodAreas.map(({ at, ...area }) => ({ ...area, ...at, ferry: nearestTo(at, sights)?.ferry })),
    warnings: !isTheCity && km > IN_TOWN_KM ? [`The plan is based in ${name}, ${km} km from ${shortName(asked)}.`] : [],
    sources: [{ source: guideSource(entry, 'Sights, usual hours, fees, costs and tips') }],
  };
  return withExcursionSights(destination, places, sightsOf(entry.dayTripSights));
}
