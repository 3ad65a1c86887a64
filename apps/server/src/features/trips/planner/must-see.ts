import {
  distanceKm,
  isSamePlace,
  rateBetween,
  shortName,
  type Conflict,
  type FoundPlace,
  type LookedUp,
} from '@visual-ai-answer/contract';
import { fold } from '../../../base/language/words.ts';
import { placeKey } from '../../../engine/places/names.ts';
import { classifySight } from '../../../engine/places/sights/classify.ts';
import { withExcursionSights } from '../destination/excursion-sights.ts';
import { everySight, withParts, type Destination, type Sight } from '../destination/types.ts';
import { sightOf } from '../destination/usual-sight.ts';
import { routeBetween } from '../journey/route.ts';
import { leastBy } from '../journey/timetable.ts';
import { keepingSights } from './distinct.ts';
import { bestNamed } from './naming.ts';
import { roughly } from './prices.ts';
import type { Base, Problem } from './problem.ts';
import { SAME_TOWN_KM } from './travel.ts';

export interface MustSee {
  /** As the traveller wrote it. */
  name: string;
  sight: Sight;
}

const SAME_SIGHT_KM = 0.1;
const LONGEST_WAY_OUT_MINUTES = 180;
const VISIT_MINUTES = { sight: 60, dayOut: 270 };
const legModes = { rail: 'rail', ferry: 'ferry', road: 'bus', walk: 'walk' } as const;

function fromGazetteer(place: FoundPlace): LookedUp {
  const name = shortName(place);
  const category = classifySight(name) ?? (place.kind === 'landmark' ? 'landmark' : 'neighbourhood');
  return { name, category, wiki: name, lat: place.lat, lon: place.lon };
}

/** A place that the base's own lists lack, as a sight or a day out; nothing if it is too far for that. */
function newSight(place: LookedUp, destination: Destination, { places, rates }: Problem): Sight | undefined {
  const { minutes = VISIT_MINUTES.sight, unconfirmed } = place;
  const facts = { description: 'On your list', image: null, wiki: unconfirmed ? null : place.wiki };
  const sight = sightOf({ ...place, ...facts, minutes, isUnplaced: unconfirmed }, 0);
  if (distanceKm(destination.base, place) < 2 * SAME_TOWN_KM) return sight;

  const route = routeBetween(places, destination.center, place);
  if (!route || route.mode === 'air' || route.minutesOut > LONGEST_WAY_OUT_MINUTES) return undefined;
  const fare = roughly(2 * route.dollars * (rateBetween(rates, 'USD', destination.currency) ?? 1));
  const reach = { mode: legModes[route.mode], minutes: route.minutesOut + 20, fare };
  const outing: Sight = { ...sight, category: 'excursion', minutes: VISIT_MINUTES.dayOut, indoor: false, reach };
  const taken = everySight(destination);
  return withExcursionSights({ ...destination, sights: taken, excursions: [outing] }, places).excursions[0];
}

/**
 * Marks what the traveller has to see or has placed by hand, adds what no base lists, and takes out what they removed.
 * `unfound` are the names that stand for nothing within reach.
 */
export function withMustSees(
  given: Base[],
  problem: Problem,
): { bases: Base[]; mustSees: MustSee[]; conflicts: Conflict[]; unfound: string[] } {
  const { request, places } = problem;
  const { removed = [], placed = [] } = request.choices ?? {};
  const known = given
    .toSorted((a, b) => b.usualNights - a.usualNights)
    .flatMap(({ destination }) => everySight(destination));
  const mustSees = known.filter(({ wanted }) => wanted).map((sight) => ({ name: sight.name, sight }));
  const added = new Map<Sight, Base>();
  const conflicts: Conflict[] = [];
  const unfound: string[] = [];

  function add(name: string, place: LookedUp, label: string): Sight | string {
    const base = leastBy(given, ({ destination }) => distanceKm(destination.center, place));
    const sight = newSight(place, base.destination, problem);
    if (!sight)
      return `“${name}” is left out: ${label} is too far for a day out from ${base.destination.name}. Add a stay there, or check the name.`;
    added.set(sight, base);
    known.push(sight);
    return sight;
  }

  function find(name: string): Sight | string | undefined {
    if (given.some(({ destination }) => placeKey(destination.name) === placeKey(shortName({ name })))) return undefined;
    const lookedUp = problem.lookedUp?.findLast((each) => each.name === name);
    if (lookedUp) {
      const same = known.find((sight) => sight.wiki === lookedUp.wiki || distanceKm(sight, lookedUp) < SAME_SIGHT_KM);
      return same ?? add(name, lookedUp, 'it');
    }
    const options = given.flatMap(({ destination: { center } }) => {
      const place = places.named(name, center);
      return place ? { center, place } : [];
    });
    // "Bangkok National Museum" holds the name of Delhi's National Museum, but is a place of its own.
    const listed = bestNamed(
      name,
      known,
      (sight) => [sight.name, sight.wiki],
      options.length > 0 ? 'strictly' : 'loosely',
    );
    if (listed) return listed;
    // The Sistine Chapel is only in the note on the Vatican Museums.
    const mentioning = name.includes(' ') ? known.filter(({ note }) => fold(note).includes(fold(name))) : [];
    if (options.length === 0) return mentioning[0] ?? `“${name}” is left out: it is not on our map. Check its name.`;

    const { place } = leastBy(options, (each) => distanceKm(each.center, each.place));
    const isWide = (sight: Sight) =>
      mentioning.includes(sight) || (sight.category === 'excursion' && place.kind !== 'landmark');
    const there = known.find((sight) => distanceKm(sight, place) < (isWide(sight) ? SAME_TOWN_KM : SAME_SIGHT_KM));
    return there ?? add(name, fromGazetteer(place), place.name);
  }

  for (const name of request.mustSee ?? []) {
    const found = find(name);
    if (typeof found === 'string') {
      conflicts.push({ about: 'mustSee', message: found });
      unfound.push(name);
    } else if (found) mustSees.push({ name, sight: found });
  }

  const isRemoved = (sight: Sight) => removed.some((place) => isSamePlace(place, sight));
  const isWanted = (sight: Sight) =>
    mustSees.some((each) => each.sight.id === sight.id && isSamePlace(each.sight, sight)) ||
    placed.some(({ place }) => isSamePlace(place, sight));
  const marked = (sight: Sight): Sight => ({
    ...sight,
    wanted: withParts(sight).some(isWanted) || undefined,
    parts: sight.parts?.map(marked),
  });

  const bases = given.map((base): Base => {
    const own = [...added].flatMap(([sight, owner]) => (owner === base ? sight : []));
    const all = [...base.destination.sights, ...base.destination.excursions, ...own].map(marked);
    const [sights, excursions] = [all.filter(({ reach }) => !reach), all.filter(({ reach }) => reach)];
    const destination = keepingSights({ ...base.destination, sights, excursions }, (sight) => !isRemoved(sight));
    // A day out needs a whole day, beside one for the town.
    const daysOut = problem.earlier ? 0 : destination.excursions.filter(({ wanted }) => wanted).length;
    return { ...base, destination, usualNights: Math.max(base.usualNights, daysOut && daysOut + 2) };
  });
  return { bases, mustSees: mustSees.filter(({ sight }) => !isRemoved(sight)), conflicts, unfound };
}
