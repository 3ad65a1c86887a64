import { counted, DAY_MINUTES, type Conflict } from '@visual-ai-answer/contract';
import { asReachedBy } from '../destination/arrival.ts';
import { Unplannable } from '../destination/types.ts';
import { linksOf } from '../journey/links.ts';
import {
  dayOf,
  firstNightAfter,
  leastBy,
  requireTimeThere,
  timetableOf,
  tripMinutesAt,
  type Passage,
} from '../journey/timetable.ts';
import { engagementsOf, type Engagement } from './appointments.ts';
import { withOwnSights } from './distinct.ts';
import type { Setting } from './frame.ts';
import { withHotels } from './hotels.ts';
import { withMustSees, type MustSee } from './must-see.ts';
import { movingDays } from './nights.ts';
import { ordersOf } from './order.ts';
import { rhythmOf } from './pace.ts';
import type { Base, Problem } from './problem.ts';

/** Where a trip is and when, before any day is planned. */
export interface Itinerary {
  settings: Setting[];
  mustSees: MustSee[];
  conflicts: Conflict[];
}

/** How many orders are tried to be in the right town for an appointment. */
const MOST_ORDERS = 24;
const SHORTEST_STAY_MINUTES = 60;
const AFTER_APPOINTMENT_MINUTES = 75;
const MIDDAY = 13 * 60;

/** The journeys of the bases in this order, and the nights between; nothing if there is not one for each base. */
function shareNights(bases: Base[], { request, places, notBefore }: Problem, engagements: Engagement[], slack: number) {
  const links = linksOf(bases, request, places);
  const timetable = timetableOf(request, notBefore, slack);
  const [out, back] = [links.out && timetable.out(links.out), links.back && timetable.back(links.back)];
  if (bases.length === 1 && out && back) requireTimeThere(out, back, request);

  const moves = links.onward.map(
    (link, at) => (day: number, ready?: number) => timetable.onward(link, day, (bases[at + 1] as Base).asked, ready),
  );
  const first = out ? firstNightAfter(out) : 0;
  const trials = moves.map((move) => move(first + 2));
  const onTheWay = trials.map((trial) => firstNightAfter(trial) - dayOf(trial.leavesBase));
  const arrivals = trials.map(({ atBase, leavesBase }) => atBase - dayOf(leavesBase) * DAY_MINUTES);
  const count = onTheWay.reduce(
    (left, taken) => left - taken,
    (back ? dayOf(back.leavesBase) : request.days - 1) - first,
  );
  if (bases.length > 1 && count < bases.length) return undefined;
  return { bases, out, back, moves, ...movingDays(bases, { first, count, onTheWay, arrivals }, engagements) };
}
type Shared = NonNullable<ReturnType<typeof shareNights>>;

/** Nothing if two journeys leave no time at the base between them. */
function settingsOf({ bases, out, back, moves, days }: Shared, problem: Problem, engagements: Engagement[]) {
  const { request, places, notBefore } = problem;
  const settings: Setting[] = [];
  let arrival: Passage | undefined = out;
  let left = engagements;

  for (const [stay, { asked, destination }] of withOwnSights(bases).entries()) {
    const [firstDay, movesOn] = [arrival ? dayOf(arrival.atBase) : 0, days[stay] ?? Infinity];
    const isHere = ({ town, day, start }: Engagement) =>
      town ? town === destination.name : day < movesOn || start < MIDDAY;
    const own = left.filter((each) => each.day >= firstDay && each.day <= movesOn && isHere(each));
    left = left.filter((each) => !own.includes(each));

    const rested = (arrival?.atBase ?? 0) + SHORTEST_STAY_MINUTES;
    const ends = own.map(({ day, end }) => day * DAY_MINUTES + Math.min(end + AFTER_APPOINTMENT_MINUTES, 19 * 60));
    const departure: Passage | undefined = moves[stay]?.(movesOn, Math.max(rested, ...ends)) ?? back;
    const lastDay = departure ? dayOf(departure.leavesBase) : request.days - 1;
    if (firstDay > lastDay || lastDay >= request.days || (departure && departure.leavesBase < rested)) return undefined;
    const cameFrom = bases[stay - 1]?.destination.center ?? request.origin;
    settings.push({
      destination: asReachedBy(destination, arrival, cameFrom),
      ...{ request, asked, stay, arrival, departure, firstDay, lastDay },
      firstNight: arrival ? firstNightAfter(arrival) : 0,
      rhythm: rhythmOf(request),
      engagements: own,
      now: notBefore === undefined ? -Infinity : tripMinutesAt(notBefore, destination.timeZone, request),
      holidayOn: (date) => places.holidayOn(destination.country, date),
    });
    arrival = departure;
  }
  return settings;
}

function bestSettings(problem: Problem, engagements: Engagement[], slack: number): Setting[] | undefined {
  const options: { missed: number; settings: Setting[] }[] = [];
  for (const order of ordersOf(problem).slice(0, engagements.some(({ town }) => town) ? MOST_ORDERS : 1)) {
    const shared = shareNights(order, problem, engagements, slack);
    const settings = shared && settingsOf(shared, problem, engagements);
    if (shared && settings) options.push({ missed: shared.missed, settings });
    if (options.length === 0 || options.at(-1)?.missed === 0) break;
  }
  return options.length > 0 ? leastBy(options, ({ missed }) => missed).settings : undefined;
}

/** Chooses the order, the nights and the journeys. Throws `Unplannable` when there is no way there, or no time. */
export function itineraryOf(problem: Problem, slackMinutes = 0): Itinerary {
  const { request, places } = problem;
  const hotels = withHotels(problem.bases, places);
  const { bases, mustSees, conflicts } = withMustSees(hotels.bases, problem);
  const { engagements, unplaced } = engagementsOf(request, bases, places);
  const settings = bestSettings({ ...problem, bases }, engagements, slackMinutes);
  const known = problem.conflicts ?? [];
  if (settings) return { settings, mustSees, conflicts: [...known, ...hotels.conflicts, ...conflicts, ...unplaced] };
  if (bases.length === 1) throw new Unplannable('The journeys leave no time there. Allow more days.');

  const unbound = bases.findLastIndex(({ asked }) => !asked.nights && !asked.hotel);
  const at = unbound > 0 ? unbound : bases.length - 1;
  const { destination, isProposed } = bases[at] as Base;
  const message = `${destination.name} is left out: with the journeys, there is no night for it in ${counted(request.days, 'day')}.`;
  return itineraryOf(
    {
      ...problem,
      bases: problem.bases.toSpliced(at, 1),
      conflicts: isProposed ? known : [...known, { about: 'stays', message }],
    },
    slackMinutes,
  );
}
