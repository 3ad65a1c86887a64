import { distanceKm, rateBetween, shortName, type Place, type Rates } from '@visual-ai-answer/contract';
import countryToCurrency from 'country-to-currency';
import { placeKey } from '../../../engine/places/names.ts';
import type { Places } from '../../../engine/places/places.ts';
import { classifySight } from '../../../engine/places/sights/classify.ts';
import { distinctSights, type KnownSight } from '../../../engine/places/sights/known-sight.ts';
import { guideSource } from '../../../engine/places/guide/source.ts';
import { roughly } from '../planner/prices.ts';
import { withExcursionSights } from './excursion-sights.ts';
import { excursionsAround, landmarkOuting } from './excursions.ts';
import { Unplannable, type Destination } from './types.ts';
import { highlightsOf, sightOf, type Candidate } from './usual-sight.ts';

export type Surroundings = ReturnType<typeof surroundingsOf>;

const MOST_SIGHTS = 45;
/** A sight that is less known than this share of the third best is left out as filler. */
const FILLER_SHARE = 0.1;
/** Where the guide names a town's sights, another must be this well known to join them. */
const RENOWN_BESIDE_GUIDE = 12_000;
const FARTHEST_TOWN_KM = 120;
const AREA_KM = 25;
/** A place this close to a town of the guide's short entries is in that town. */
const IN_TOWN_KM = 4;
/** Closer than this to a sight of the guide, another of its kind is the same one by another name. */
const SAME_SIGHT_KM = 0.15;
/** In dollars, where the price level is 1. */
const typicalCosts = { lunch: 20, dinner: 38, transitRide: 2.5, taxiKm: 2, room: 150 };
const MOST_MINOR_BUILDINGS = 2;
/** Many a listed palace or church is a private house or a locked chapel. */
const isMinorBuilding = ({ category, renown }: Candidate) =>
  (category === 'palace' || category === 'worship') && renown < RENOWN_BESIDE_GUIDE;
const lateDiners = new Set(['ES', 'AR', 'UY', 'GR', 'PT', 'IT', 'CL']);

/** The town that a trip to this place is based in, how far its sights spread, and those that the pack has. */
export function surroundingsOf(places: Places, asked: Place) {
  const towns = places.townsAround(asked, 2, 0);
  const name = shortName(asked);
  const itself = towns.find((town) => town.keys.split(' ').includes(placeKey(name)));
  const landmass = places.landmassAt(asked);
  const town = itself ?? places.townAt(asked, FARTHEST_TOWN_KM);
  if (!town) throw new Unplannable(`No town to stay in is known near ${name}. Choose a larger place nearby.`);

  const listed = places.landmarksAround(asked, 0.5)[0];
  const isArea = listed !== undefined && listed.kind !== 'landmark';
  const staysThere = !itself && (isArea || places.landmassAt(town) !== landmass) && town.km > 3;
  const centre = staysThere
    ? { name, lat: asked.lat, lon: asked.lon }
    : { name: town.name, lat: town.lat, lon: town.lon };
  const [own] = [asked, centre].flatMap((point) => places.townEntriesAround(point, IN_TOWN_KM));
  // A village that is a sight of its neighbour, as Positano is of Amalfi, shares that entry.
  const entry =
    own ??
    places.townEntriesAround(asked, AREA_KM).find(({ sights }) => sights.some((sight) => distanceKm(sight, asked) < 1));
  const base = own ? { name: own.name, ...own.center } : centre;
  const townKm = Math.min(14, 4 + Math.sqrt(town.population) / 100);
  const radiusKm = isArea ? AREA_KM : townKm;
  const { country, timeZone } = staysThere && listed ? listed : town;
  return {
    asked,
    name,
    base,
    stayName: own?.stay ?? `central ${base.name}`,
    entry,
    country,
    timeZone,
    radiusKm,
    people: town.population,
    known: places.packSightsAround(base, own ? townKm : radiusKm) as KnownSight[],
  };
}

/** The best-known places that can be reached over land, and no long tail of one kind. */
export function worthVisiting(candidates: Candidate[], { base }: Surroundings, places: Places): Candidate[] {
  const landmass = places.landmassAt(base);
  const appeal = (sight: Candidate) => sight.renown / (1 + distanceKm(base, sight) / 5);
  const ranked = candidates.toSorted((a, b) => appeal(b) - appeal(a)).slice(0, MOST_SIGHTS * 3);
  const reachable = distinctSights(ranked, MOST_SIGHTS * 2).filter((sight) => places.landmassAt(sight) === landmass);
  const least = reachable[2] ? appeal(reachable[2]) * FILLER_SHARE : 0;
  return [...Map.groupBy(reachable, ({ category }) => category).values()]
    .map((alike) => alike.filter((sight, nth) => nth < MOST_MINOR_BUILDINGS || !isMinorBuilding(sight)))
    .flatMap((alike) => alike.map((sight, nth) => ({ sight, appeal: appeal(sight) * 0.88 ** nth })))
    .filter((entry) => entry.appeal >= least || entry.sight.unconfirmed)
    .sort((a, b) => b.appeal - a.appeal)
    .slice(0, MOST_SIGHTS)
    .map(({ sight }) => sight);
}

/** A place without a full entry in the guide. `found` adds to the sights of its short entry and of the pack. */
export function fromData(around: Surroundings, found: Candidate[], places: Places, rates: Rates): Destination {
  const { asked, name, base, entry, country, timeZone, people, radiusKm } = around;
  const local = (countryToCurrency as Partial<Record<string, string>>)[country] ?? 'USD';
  const rate = rateBetween(rates, 'USD', local);
  const level = Math.max(0.3, places.priceLevel(country) ?? 0.6);
  const cost = (dollars: number) => roughly(dollars * level * (rate ?? 1));
  const { lunch, dinner, transitRide, taxiKm, room } = typicalCosts;
  const costs = {
    lunch: cost(lunch),
    dinner: cost(dinner),
    transitRide: cost(transitRide),
    taxiKm: cost(taxiKm),
    room: cost(room),
  };

  const isLandmark = placeKey(base.name) !== placeKey(name) && places.named(name)?.kind === 'landmark';
  const itself = {
    ...asked,
    name,
    category: classifySight(name) ?? 'nature',
    renown: Infinity,
    description: 'What you came to see',
    wiki: name,
    image: null,
  };
  const isInTown = distanceKm(base, asked) <= radiusKm / 2;
  const highlights = highlightsOf(entry);
  const addsSomething = (sight: Candidate) =>
    (!entry || (sight.renown >= RENOWN_BESIDE_GUIDE && sight.name !== `${entry.name} National Park`)) &&
    !highlights.some((other) => other.category === sight.category && distanceKm(other, sight) < SAME_SIGHT_KM);
  const others = [...highlights, ...worthVisiting([...around.known, ...found], around, places).filter(addsSomething)];
  const sights = distinctSights(isLandmark && isInTown ? [itself, ...others] : others, MOST_SIGHTS).map(sightOf);
  // From a place with sights of its own, no town is worth a day for its size alone.
  const excursions = excursionsAround(places, base, radiusKm, entry ? Infinity : people, costs.lunch);
  if (isLandmark && isInTown) Object.assign(sights[0] ?? {}, { wanted: true, minutes: 150 });
  if (isLandmark && !isInTown) excursions.unshift(landmarkOuting(itself, base, places, costs.lunch));

  const drives = ['US', 'CA', 'AU', 'NZ'].includes(country) && people < 500_000;
  const unique = distinctSights([...sights, ...excursions], Infinity);
  const stay = { ...base, name: around.stayName };
  const destination: Destination = {
    ...{ name: isLandmark ? base.name : name, center: base, country, timeZone, costs },
    base: stay,
    currency: rate ? local : 'USD',
    inGuide: false,
    getAround: entry?.getAround ?? (drives ? 'car' : people >= 150_000 && level >= 0.45 ? 'transit' : 'taxi'),
    meals: lateDiners.has(country) ? { lunch: '13:30', dinner: '20:30' } : { lunch: '12:30', dinner: '19:00' },
    sights: unique.filter(({ reach }) => !reach),
    excursions: unique.filter(({ reach }) => reach),
    foodAreas: entry ? [{ ...stay, only: 'dinner', note: entry.food }] : [],
    tips: entry ? [entry.tip] : [],
    warnings: [
      sights.length === 0
        ? `No sights are known in ${base.name}, so time there is left free.`
        : `Opening hours and fees in ${base.name} are not known, so check them before you go.`,
    ],
    sources: entry ? [{ source: guideSource(entry, 'Main sights and tips') }] : [],
  };
  return withExcursionSights(destination, places);
}
