import { isDeepStrictEqual } from 'node:util';
import {
  distanceKm,
  isSamePlace,
  minutesOf,
  tripFields,
  tripTitle,
  type Answer,
  type Place,
  type Stop,
  type Trip,
  type TripDay,
  type TripRequest,
} from '@visual-ai-answer/contract';
import { Refusal } from '../../../base/http/refusal.ts';
import { asDayOut } from '../destination/excursions.ts';
import { findDestination } from '../destination/find.ts';
import { everySight, type Destination, type Sight } from '../destination/types.ts';
import { sightOf } from '../destination/usual-sight.ts';
import { itineraryOf } from '../planner/itinerary.ts';
import { withMustSees } from '../planner/must-see.ts';
import type { Plan } from '../planner/plan.ts';
import type { Earlier, Problem } from '../planner/problem.ts';
import { solve } from '../planner/solve.ts';
import { findBases, lookUpMustSees, notBeforeFor, reasonFor, withEveryExtra, type TripParts } from '../planning.ts';
import { chooseStays, type ChosenStays } from '../stays.ts';

/** An edit is a change to the request, so that a later plan can keep it. */
export interface Revision {
  request: TripRequest;
  /** The days whose sights are chosen again. The others keep theirs. */
  open: number[] | 'all';
}

export type Editor = Awaited<ReturnType<typeof openEditor>>;

/** Only a sight that is for the evening is visited this late. */
const EVENING = { start: '17:30', end: '19:00' };

export const refuse = (message: string) => new Refusal(400, 'bad_edit', message);

/** Equal once stored, where a field that is undefined is no field. */
export const isSame = (a: unknown, b: unknown) =>
  isDeepStrictEqual(
    ...([a, b].map((value) => JSON.parse(JSON.stringify(value ?? null)) as unknown) as [unknown, unknown]),
  );

export function planOf({ trip, days, sources }: Answer): Plan {
  if (!trip || !days) throw refuse('Only a trip plan can be changed.');
  return { trip, days, sources };
}

/** The answer with another plan, and the request that now stands behind it. */
export function withPlan(answer: Answer, { trip, days, sources }: Plan): Answer {
  const request = tripFields.parse(trip);
  return {
    ...answer,
    request: { ...answer.request, kind: 'trip', trip: request },
    title: tripTitle(request),
    trip,
    days,
    sources,
  };
}

/** A stop whose source no longer lists it, such as one that the model named, still has what re-timing needs. */
function sightIn({ id, place, note, sight, start, end }: Stop): Sight {
  const { category = 'landmark', hours, closedOn = [], unconfirmed, resumes } = sight ?? {};
  const known = sightOf({ ...place, category, description: note, wiki: null, image: null, unconfirmed }, 0);
  const minutes = minutesOf(end) - minutesOf(start) + (resumes ? minutesOf(resumes.end) - minutesOf(resumes.start) : 0);
  const best = start >= EVENING.start && end > EVENING.end ? 'evening' : undefined;
  return { ...known, id, hours, closedOn, minutes, best, isUnplaced: unconfirmed };
}

/** A trip from before there were tours has no route, and one base. */
function staysOf({ route, destination, conflicts = [] }: Trip): ChosenStays {
  const bases = route ?? [{ asked: { place: destination }, nights: 1 }];
  return {
    candidates: bases.map(({ asked, nights }) => ({ asked, usualNights: Math.max(1, nights) })),
    inOrder: bases.length,
    conflicts: conflicts.filter(({ about }) => about === 'stays'),
  };
}

/** Opens a stored plan, with what is known of its places today. */
export async function openEditor(plan: Plan, parts: TripParts, signal: AbortSignal) {
  const { trip, days } = plan;
  const { places } = parts;
  const request = tripFields.parse(trip);

  function withPlannedSights(destination: Destination): Destination {
    const isHere = ({ stay = 0 }: Stop) => (trip.route?.[stay]?.place.name ?? destination.name) === destination.name;
    const listed = everySight(destination);
    const unlistedOn = (kind: TripDay['kind']) =>
      days
        .flatMap((day) => (day.kind === kind ? day.stops : []))
        .filter((stop) => stop.sight && isHere(stop) && !listed.some((sight) => isSamePlace(sight, stop.place)));
    const inTown = unlistedOn('sights').filter(({ place }) => distanceKm(place, destination.center) < 50);
    // A day out that the traveller asked for comes back by its name.
    const daysOut = unlistedOn('excursion')
      .filter(({ sight, sourceRefs, title }) => (sourceRefs ?? sight?.unconfirmed) && !trip.mustSee?.includes(title))
      .map((stop) =>
        asDayOut({ ...sightIn(stop), essential: true }, destination.base, places, destination.costs.lunch),
      );
    return {
      ...destination,
      sights: [...destination.sights, ...inTown.map(sightIn)],
      excursions: [...daysOut, ...destination.excursions],
    };
  }

  const basesOf = (choose: (passedOver: Place[]) => ChosenStays) =>
    findBases(choose, async (place) => {
      const isNew = !staysOf(trip).candidates.some(({ asked }) => isSamePlace(asked.place, place));
      const { destination } = await findDestination(place, trip.rates, parts, signal, { asksModel: isNew });
      return withPlannedSights(destination);
    });

  async function explained<Result>(work: () => Promise<Result> | Result): Promise<Result> {
    try {
      return await work();
    } catch (error) {
      throw refuse(reasonFor(error, trip.answerId, parts));
    }
  }

  const notBefore = trip.notBefore ? Date.parse(trip.notBefore) : undefined;
  const problem: Problem = {
    ...(await explained(() => basesOf(() => staysOf(trip)))),
    id: trip.id,
    request,
    places,
    rates: trip.rates,
    lookedUp: trip.lookedUp,
    notBefore,
  };
  // A sight that was removed can be asked for again.
  const { settings } = await explained(() =>
    itineraryOf({
      ...problem,
      earlier: earlier([]),
      request: { ...request, choices: { ...request.choices, removed: [] } },
    }),
  );

  function earlier(open: number[]): Earlier {
    const there = days.filter(({ kind }) => kind !== 'travel');
    const bases = trip.route?.map(({ place, ...base }) => ({ ...base, name: place.name })) ?? [
      {
        name: problem.bases[0]?.destination.name ?? '',
        firstDay: there[0]?.index ?? 0,
        lastDay: there.at(-1)?.index ?? 0,
      },
    ];
    return { days, bases, open };
  }

  /** The bases that stay in a changed route keep their share of the nights. */
  function restayed(changed: TripRequest, passedOver: Place[]): ChosenStays {
    const chosen = chooseStays(changed, places, passedOver);
    const candidates = chosen.candidates.map((candidate) => {
      const before = trip.route?.find(({ asked }) => isSamePlace(asked.place, candidate.asked.place));
      return before && (trip.route?.length ?? 0) > 1
        ? { ...candidate, usualNights: Math.max(1, before.nights) }
        : candidate;
    });
    return { ...chosen, candidates };
  }

  function withEarlierExtras(day: TripDay): TripDay {
    const before = days.find(
      ({ photoStopId, title }) => title === day.title && day.stops.some(({ id }) => id === photoStopId),
    );
    return before ? { ...day, photo: before.photo, photoStopId: before.photoStopId } : day;
  }

  /** What these names would stand for as must-sees. `replan` knows what had to be looked up. */
  async function findMustSees(mustSee: string[]) {
    const asked = { ...problem, request: { ...request, mustSee, choices: undefined } };
    problem.lookedUp = (await lookUpMustSees(asked, parts, signal)).lookedUp;
    return withMustSees(problem.bases, { ...asked, lookedUp: problem.lookedUp });
  }

  const replan = ({ request: changed, open }: Revision): Promise<Plan> =>
    explained(async () => {
      const keepsRoute = (['stays', 'keepOrder', 'days'] as const).every((field) =>
        isSame(changed[field], request[field]),
      );
      const solved = await solve({
        ...problem,
        ...(!keepsRoute && (await basesOf((passedOver) => restayed(changed, passedOver)))),
        request: changed,
        notBefore:
          changed.startDate === request.startDate ? notBefore : notBeforeFor(changed.startDate, parts.platform.now()),
        earlier: open === 'all' ? undefined : earlier(open),
      });
      const extras = await withEveryExtra(solved.plan.days.map(withEarlierExtras), solved.settings, parts, signal);
      return { ...solved.plan, trip: { ...solved.plan.trip, answerId: trip.answerId }, days: extras.days };
    });

  return {
    plan,
    request,
    places,
    settings,
    sights: settings.flatMap(({ destination }) => everySight(destination)),
    findMustSees,
    replan,
  };
}
