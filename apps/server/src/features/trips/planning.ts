import {
  distanceKm,
  isSamePlace,
  localTimeAt,
  shortName,
  type Conflict,
  type Place,
  type TripDay,
} from '@visual-ai-answer/contract';
import { Refusal } from '../../base/http/refusal.ts';
import { DAY } from '../../base/time.ts';
import type { RateService } from '../../engine/exact/rates.ts';
import type { Sources } from './destination/find.ts';
import { lookUpSights } from './destination/look-up.ts';
import { Unplannable, type Destination } from './destination/types.ts';
import { withExtras, type ExtrasParts } from './extras.ts';
import { daysAt } from './planner/day.ts';
import type { Setting } from './planner/frame.ts';
import { withMustSees } from './planner/must-see.ts';
import type { Base, Problem } from './planner/problem.ts';
import { InvalidPlan } from './planner/solve.ts';
import type { ChosenStays } from './stays.ts';

export type TripParts = Sources & ExtrasParts & { rates: RateService };

/** Where the day ends last. Without the traveller's zone, a date is past only when it is past there too. */
const LAST_ZONE = 'Etc/GMT+12';
const FIRST_ZONE = 'Etc/GMT-14';
const MOST_DAYS_AHEAD = 10 * 366;

export function vetStartDate(startDate: string, now: Date, timeZone = LAST_ZONE): void {
  if (startDate < localTimeAt(now.getTime(), timeZone).date)
    throw new Refusal(400, 'bad_input', 'The start date must be today or later.');
  if (Date.parse(startDate) > now.getTime() + MOST_DAYS_AHEAD * DAY)
    throw new Refusal(400, 'bad_input', 'The start date must be within ten years. Check the year.');
}

/** The present, if the trip's first day may have begun. */
export function notBeforeFor(startDate: string, now: Date): number | undefined {
  return startDate <= localTimeAt(now.getTime(), FIRST_ZONE).date ? now.getTime() : undefined;
}

/**
 * Looks each stay up. One that has nowhere to sleep, or is a part of another, is named and left out.
 * If no sight is known in a town that was only proposed, the stays are chosen again without it.
 */
export async function findBases(
  choose: (passedOver: Place[]) => ChosenStays,
  destinationAt: (place: Place) => Promise<Destination> | Destination,
  passedOver: Place[] = [],
): Promise<Pick<Problem, 'bases' | 'inOrder' | 'conflicts'>> {
  const { candidates, inOrder, conflicts: known = [] } = choose(passedOver);
  const found = await Promise.allSettled(candidates.map(async ({ asked }) => destinationAt(asked.place)));
  const bases: Base[] = [];
  const conflicts: Conflict[] = [...known];

  for (const [at, candidate] of candidates.entries()) {
    const outcome = found[at] as (typeof found)[number];
    if (outcome.status === 'rejected') {
      if (at === 0 || !(outcome.reason instanceof Unplannable)) throw outcome.reason;
      conflicts.push({ about: 'stays', message: outcome.reason.message });
      continue;
    }
    const [destination, { place }] = [outcome.value, candidate.asked];
    const twin = bases.findLast((base) => distanceKm(base.destination.center, destination.center) < 1);
    const comesBack = twin && twin !== bases.at(-1) && isSamePlace(twin.asked.place, place);
    if (!twin || comesBack) bases.push({ ...candidate, destination });
    else if (!candidate.isProposed)
      conflicts.push({
        about: 'stays',
        message: `${shortName(place)} has no stay of its own, as the one in ${twin.destination.name} covers it.`,
      });
  }
  const empty = bases.filter(({ isProposed, destination }) => isProposed && destination.sights.length === 0);
  if (empty.length === 0) return { bases, inOrder, conflicts };
  const again = (place: Place) =>
    bases.find(({ asked }) => isSamePlace(asked.place, place))?.destination ?? destinationAt(place);
  return findBases(choose, again, [...passedOver, ...empty.map(({ asked }) => asked.place)]);
}

/** Looks up the must-sees that neither the bases nor the gazetteer have within reach. */
export async function lookUpMustSees(problem: Problem, sources: Sources, signal: AbortSignal) {
  const { bases, lookedUp: before } = problem;
  const { unfound } = withMustSees(bases, problem);
  if (unfound.length === 0) return { lookedUp: before, missing: [] };
  const towns = bases.map(({ destination }) => destination);
  const { lookedUp, missing } = await lookUpSights(unfound, towns, sources, signal);
  return { lookedUp: [...(before ?? []), ...lookedUp], missing };
}

/** Each base's photos and forecast. `failed` names what could not be reached. */
export async function withEveryExtra(days: TripDay[], settings: Setting[], parts: ExtrasParts, signal: AbortSignal) {
  const found = await Promise.all(
    settings.map((setting) => withExtras(daysAt(setting, settings, days), setting.destination, parts, signal)),
  );
  return { days: found.flatMap((each) => each.days), failed: found.flatMap(({ failed }) => failed) };
}

/** What to tell the traveller when there is no plan. Any other error is thrown on. */
export function reasonFor(error: unknown, answerId: string, { platform }: ExtrasParts): string {
  if (error instanceof Unplannable) return error.message;
  if (!(error instanceof InvalidPlan)) throw error;
  platform.log.error(
    { answerId, rules: error.violations.map(({ rule }) => rule) },
    'A trip plan broke its rules twice',
  );
  return 'No plan that holds together was found. Try other dates or another pace.';
}
