import { distanceKm, rateBetween, type Rates } from '@visual-ai-answer/contract';
import { placeKey } from '../../../engine/places/names.ts';
import type { Places } from '../../../engine/places/places.ts';
import { classifySight } from '../../../engine/places/sights/classify.ts';
import { distinctSights, WELL_KNOWN } from '../../../engine/places/sights/known-sight.ts';
import { guideSource } from '../../../engine/places/guide/source.ts';
import { roughly } from '../planner/prices.ts';
import { withExcursionSights } from './excursion-sights.ts';
import { asDayOut, chosenFirst, excursionsAround, landmarkOuting } from './excursions.ts';
import { sightId } from './guide-sights.ts';
import { knownFromNeighbours } from './next-door.ts';
import { MOST_SIGHTS, worthVisiting } from './ranking.ts';
import type { Surroundings } from './surroundings.ts';
import { usualTransport } from './transport.ts';
import type { Destination, Sight } from './types.ts';
import { highlightsOf, sightOf, withUsualVisit, type Candidate, type Credit } from './usual-sight.ts';

/** Closer than this to a sight of the guide, another of its kind is the same one by another name. */
const SAME_SIGHT_KM = 0.15;
/** With fewer sights than this, a town is also planned as one walk. */
const FEW_SIGHTS = 4;
/** This many of a town's own sights come before the best of the city beside it. */
const BEFORE_THE_CITY = 6;
/** A day out that is among this many of the model's first choices is what people come for. */
const NOT_TO_MISS = 3;
/** In dollars, where the price level is 1. */
const typicalCosts = { lunch: 20, dinner: 38, transitRide: 2.5, taxiKm: 2, room: 150 };
const lateDiners = new Set(['ES', 'AR', 'UY', 'GR', 'PT', 'IT', 'CL']);

function pricesOf({ country, currency, city }: Surroundings, places: Places, rates: Rates) {
  if (city?.currency === currency) return { currency, costs: city.costs };
  const rate = rateBetween(rates, 'USD', currency);
  const level = Math.max(0.3, places.priceLevel(country) ?? 0.6);
  const costs = Object.entries(typicalCosts).map(([item, dollars]) => [item, roughly(dollars * level * (rate ?? 1))]);
  return { currency: rate ? currency : 'USD', costs: Object.fromEntries(costs) as Destination['costs'] };
}

function creditOf({ credit, wiki, name }: Candidate): Credit | undefined {
  if (credit || !wiki) return credit;
  const url = `https://en.wikipedia.org/wiki/${encodeURIComponent(wiki.replaceAll(' ', '_'))}`;
  return { title: wiki, url, publisher: 'Wikipedia', passage: name, date: null, licence: 'CC BY-SA 4.0' };
}

/** One source for each page, with its words on each of the sights that it vouches for. */
function sourcesOf(found: Candidate[]): Destination['sources'] {
  const credited = found.flatMap((sight) => {
    const credit = creditOf(sight);
    return credit ? { credit, id: sightId(sight.name) } : [];
  });
  return [...Map.groupBy(credited, ({ credit }) => credit.url).values()].map((page) => ({
    source: {
      ...(page[0]?.credit as Credit),
      passage: [...new Set(page.map(({ credit }) => credit.passage))].join('\n'),
    },
    stopIds: page.map(({ id }) => id),
  }));
}

function warningsOf(sights: Sight[], { base }: Surroundings, places: Places): string[] {
  const own = sights.filter(({ inCity }) => !inCity);
  const carFree = places.carFreeAt(base);
  return [
    own.length === 0 && `No sights are known in ${base.name} itself.`,
    own.length > 0 &&
      `${own.some(({ hours }) => hours) ? 'Some opening' : 'Opening'} hours and fees in ${base.name} are not known, so check them before you go.`,
    carFree && `${carFree.name} is closed to visitors’ cars.`,
  ].filter((warning) => typeof warning === 'string');
}

/** A place without a full entry in the guide. `gathered` adds to what the guide and the pack have of it. */
export function fromData(around: Surroundings, gathered: Candidate[], places: Places, rates: Rates): Destination {
  const { asked, name, base, entry, city, country, timeZone, people, radiusKm } = around;
  const { currency, costs } = pricesOf(around, places, rates);
  const isLandmark = placeKey(base.name) !== placeKey(name) && places.named(name, asked)?.kind === 'landmark';
  const isInTown = distanceKm(base, asked) <= radiusKm / 2;
  const about = {
    category: classifySight(name) ?? 'nature',
    description: 'What you came to see',
    minutes: 150,
  } as const;
  const itself = { ...sightOf({ ...asked, name, wiki: name, image: null, ...about }, 0), wanted: true };

  const neighbours = knownFromNeighbours(around, places, currency);
  const guided = [...highlightsOf(entry).map(sightOf), ...neighbours.own];
  const isNew = (sight: Sight | Candidate) =>
    !guided.some((other) => other.category === sight.category && distanceKm(other, sight) < SAME_SIGHT_KM) &&
    !guided.some(({ wiki }) => wiki && wiki === sight.wiki) &&
    sight.name !== `${entry?.name} National Park`;
  const { inTown, daysOut } = worthVisiting([...around.known, ...gathered], around, places);
  const found = inTown.filter((sight) => isNew(sight) && (!entry || sight.renown >= WELL_KNOWN));
  const own = [
    ...(isLandmark && isInTown ? [itself] : []),
    ...guided,
    ...neighbours.landmarks.filter(isNew),
    ...found.map((sight) => sightOf(withUsualVisit(sight), 0)),
  ];
  if (own.length < FEW_SIGHTS) own.unshift(...neighbours.inBrief);
  const ranked = distinctSights(own.toSpliced(BEFORE_THE_CITY, 0, ...neighbours.inCity), MOST_SIGHTS);
  const sights = ranked.map((sight, rank) => ({ ...sight, rank }));

  const chosen = daysOut.map((sight) => ({
    ...asDayOut(sightOf(withUsualVisit(sight), 0), base, places, costs.lunch),
    essential: Number(sight.choice) < NOT_TO_MISS,
  }));
  const excursions = chosenFirst(chosen, excursionsAround(places, around, costs.lunch));
  if (isLandmark && !isInTown) excursions.unshift(landmarkOuting(itself, base, places, costs.lunch));
  const unique = distinctSights([...sights, ...excursions], Infinity);
  const stay = { ...base, name: around.stayName };
  const guide = entry ?? neighbours.guide;
  const destination: Destination = {
    ...{ name: isLandmark ? base.name : name, center: base, country, timeZone, currency, costs },
    base: stay,
    inGuide: false,
    hotMonths: city?.hotMonths,
    getAround: city?.getAround ?? usualTransport(places, base, { country, population: people }),
    meals: lateDiners.has(country) ? { lunch: '13:30', dinner: '20:30' } : { lunch: '12:30', dinner: '19:00' },
    sights: unique.filter(({ reach }) => !reach),
    excursions: unique.filter(({ reach }) => reach),
    foodAreas: entry ? [{ ...stay, only: 'dinner', note: entry.food }] : [],
    tips: entry ? [entry.tip] : [],
    warnings: warningsOf(sights, around, places),
    sources: [
      ...(guide ? [{ source: guideSource(guide, 'Main sights and tips') }] : []),
      ...sourcesOf([...found, ...daysOut]),
    ],
  };
  return withExcursionSights(destination, places);
}
