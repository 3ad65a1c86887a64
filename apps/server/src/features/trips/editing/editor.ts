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
import { findDestination } from '../destination/find.ts';
import { everySight, type Destination, type Sight } from '../destination/types.ts';
import { sightOf } from '../destination/usual-sight.ts';
import { itineraryOf } from '../planner/itinerary.ts';
import type { Plan } from '../planner/plan.ts';
import type { Earlier, Problem } from '../planner/problem.ts';
import { solve } from '../planner/solve.ts';
import { findBases, notBeforeFor, reasonFor, withEveryExtra, type TripParts } from '../planning.ts';
import { chooseStays, type ChosenStays } from '../stays.ts';

/** An edit is a change to the request, so that a later plan can keep it. */
export interface Revision {
  request: TripRequest;
  /** The days whose sights are chosen again. The others keep theirs. */
  open: number[] | 'all';
}

export type Editor = Awaited<ReturnType<typeof openEditor>>;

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
  const { category = 'landmark', hours, closedOn = [], unconfirmed } = sight ?? {};
  const known = sightOf({ ...place, category, description: note, wiki: null, image: null, unconfirmed }, 0);
  return { ...known, id, hours, closedOn, minutes: minutesOf(end) - minutesOf(start) };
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
    const unlisted = days
      .flatMap(({ kind, stops }) => (kind === 'sights' ? stops : []))
      .filter((stop) => stop.sight && isHere(stop) && distanceKm(stop.place, destination.center) < 50)
      .filter(({ place }) => !listed.some((sight) => isSamePlace(sight, place)));
    return { ...destination, sights: [...destination.sights, ...unlisted.map(sightIn)] };
  }

  const basesOf = (choose: (passedOver: Place[]) => ChosenStays) =>
    findBases(choose, async (place) =>
      withPlannedSights((await findDestination(place, trip.rates, parts, signal, { asksModel: false })).destination),
    );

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
    replan,
  };
}
