import { distanceKm, listed } from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import { distinctSights } from '../../../engine/places/sights/known-sight.ts';
import { roughly } from '../planner/prices.ts';
import { trainBetween } from '../journey/trains.ts';
import { inFives, roadMinutes, SAME_TOWN_KM } from '../planner/travel.ts';
import { sightId } from './guide-sights.ts';
import type { Surroundings } from './surroundings.ts';
import type { Reach, Sight, Spot } from './types.ts';

export const REACH_KM = 110;
const LONGEST_RIDE_MINUTES = 130;
const SLOW_ROAD_MINUTES = 30;
const TO_STATION_MINUTES = 15;
const TRAIN_OVER_CAR = 1.4;
const MOST_EXCURSIONS = 6;
/** On the scale of `KnownSight.renown`. */
const renownOf = {
  guideCity: 900_000,
  guideTown: 600_000,
  landmark: 400_000,
  notableSight: 9000,
  worthTheRide: 70_000,
};
const LARGE_TOWN = 50_000;

/** By train where a line is known and not much slower, else by road, or by boat where water is in the way. */
function wayTo(place: Spot, base: Spot, places: Places): Omit<Reach, 'fare'> {
  const km = distanceKm(base, place);
  const train = trainBetween(places, base, place);
  const byTrain = train && !train.isPartlyGuessed ? train.minutes + TO_STATION_MINUTES : undefined;
  const isCarFree = [base, place].some((end) => places.carFreeAt(end));
  if (byTrain && (isCarFree || byTrain <= roadMinutes(km) * TRAIN_OVER_CAR)) return { mode: 'rail', minutes: byTrain };
  const overland = places.overlandKm(base, place);
  if (overland === undefined) return { mode: 'ferry', minutes: 30 + km * 1.6 };
  // Where the train takes far longer than the distance suggests, mountains are in the way of the road too.
  const driving = Math.max(roadMinutes(overland), (byTrain ?? 0) / 2);
  return { mode: 'car', minutes: driving + (places.carFreeAt(place)?.minutes ?? 0) };
}

/** A day in another place. The fare is scaled from the price of a lunch. */
function outingTo({ name, lat, lon }: Spot, base: Spot, places: Places, lunchPrice: number): Sight {
  const { mode, minutes } = wayTo({ name, lat, lon }, base, places);
  const reach = { mode, minutes: inFives(minutes), fare: roughly((lunchPrice * minutes) / 45) };
  const details = { category: 'excursion', rank: 0, minutes: 270, indoor: false, kids: true, origin: 'data' } as const;
  return { id: sightId(name), name, lat, lon, reach, closedOn: [], note: '', wiki: name, ...details };
}

/** A mountain or a park has a point that no road reaches, so the way there takes longer than its distance. */
export function landmarkOuting(landmark: Spot, base: Spot, places: Places, lunchPrice: number): Sight {
  const { reach, ...outing } = outingTo(landmark, base, places, lunchPrice);
  const note = 'What you came to see. Check how close the road goes at this time of year.';
  return { ...outing, reach: reach && { ...reach, minutes: reach.minutes + SLOW_ROAD_MINUTES }, note, wanted: true };
}

/** A sight beyond the town, as a day out. */
export function asDayOut(sight: Sight, base: Spot, places: Places, lunchPrice: number): Sight {
  const { category, indoor, kids, reach } = outingTo(sight, base, places, lunchPrice);
  return { ...sight, category, indoor, kids, reach, best: undefined };
}

/** The `chosen` days out that are within reach, then the others. A choice in a place that is `known` stands for that place. */
export function chosenFirst(chosen: Sight[], known: Sight[]): Sight[] {
  const first = chosen.flatMap((outing) => {
    const place = known.find((other) => distanceKm(other, outing) < SAME_TOWN_KM) ?? outing;
    return (place.reach?.minutes ?? 0) <= LONGEST_RIDE_MINUTES ? { ...place, essential: outing.essential } : [];
  });
  return distinctSights([...first, ...known], Infinity).map((outing, rank) => ({ ...outing, rank }));
}

/** Places within a day's reach that have something to see: the guide's, landmarks, and towns with known sights. */
export function excursionsAround(places: Places, around: Surroundings, lunchPrice: number): Sight[] {
  const { base, city, entry, radiusKm } = around;
  // From a place with sights of its own, no town is worth a day for its size alone.
  const people = (entry ?? city) ? Infinity : around.people;
  const modes = places.carFreeAt(base) ? ['rail'] : ['rail', 'car'];
  const see = (sights: { name: string }[]) => `See ${listed(sights.slice(0, 3).map(({ name }) => name))}.`;
  const guides = places.guideAround(base, REACH_KM * 2);
  const notable = places
    .packSightsAround(base, REACH_KM, renownOf.notableSight)
    .filter(({ standing }) => standing === 'vouched');
  const towns = places
    .townsAround(base, REACH_KM, 8000)
    .filter(({ country }) => country === around.country)
    .sort((a, b) => b.fame - a.fame)
    .slice(0, 40);

  const candidates: (Spot & { note: string; renown: number; known?: Partial<Sight> })[] = [
    ...guides.map(({ name, center, sights }) => ({ name, ...center, note: see(sights), renown: renownOf.guideCity })),
    ...places
      .townEntriesAround(base, REACH_KM)
      .map(({ name, center, sights }) => ({ name, ...center, note: see(sights), renown: renownOf.guideTown })),
    ...guides.flatMap((guide) =>
      guide.dayTrips.map(({ name, at, minutes, closed, months, wiki }) => ({
        ...{ name, ...at, note: `Often visited from ${guide.name}.`, renown: renownOf.landmark },
        known: { minutes, closedOn: closed, months, wiki },
      })),
    ),
    ...towns.flatMap(({ name, lat, lon, population }) => {
      const sights = distinctSights(
        notable.filter((sight) => distanceKm(sight, { lat, lon }) < 2.5),
        3,
      );
      const renown = sights.reduce((sum, sight) => sum + sight.renown, 0);
      if (renown >= renownOf.worthTheRide) return { name, lat, lon, note: see(sights), renown };
      const note = `A larger town nearby, with about ${roughly(population).toLocaleString('en')} people.`;
      return population >= Math.max(LARGE_TOWN, people * 4)
        ? { name, lat, lon, note, renown: renownOf.notableSight }
        : [];
    }),
  ];

  const kept: Sight[] = [];
  const ranked = candidates
    .map((place) => ({ ...place, km: distanceKm(base, place) }))
    .filter(({ km }) => km > radiusKm + 4 && km <= REACH_KM)
    .filter(({ name }) => name !== city?.name)
    .sort((a, b) => b.renown / (30 + b.km) - a.renown / (30 + a.km));
  for (const place of ranked.slice(0, 25)) {
    const isSuburb = [...kept, ...guides.map(({ center }) => center)].some((other) => distanceKm(other, place) < 15);
    const isGuideCity = place.renown === renownOf.guideCity;
    const hasPlainTown = place.renown === renownOf.notableSight && kept.length >= 1;
    if (kept.length === MOST_EXCURSIONS || (isSuburb && !isGuideCity) || hasPlainTown) continue;
    const outing = outingTo(place, base, places, lunchPrice);
    if (!outing.reach || !modes.includes(outing.reach.mode) || outing.reach.minutes > LONGEST_RIDE_MINUTES) continue;
    kept.push({ ...outing, ...place.known, note: place.note, rank: kept.length });
  }
  return kept;
}
