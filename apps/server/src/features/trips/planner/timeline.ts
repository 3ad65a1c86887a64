import { ticketOf, type MealName, type Sight } from '../destination/types.ts';
import type { Attendance } from './appointments.ts';
import type { Frame, Setting } from './frame.ts';
import { openingOf, visitMinutes } from './opening.ts';
import { tableBeside, tableFor, tableIn, type Table } from './tables.ts';
import type { Waypoint } from './travel.ts';

export type Step = Sight | MealName;
type Times = { start: number; end: number };
export type Slot = Times &
  (
    | { kind: 'sight'; at: Sight }
    /** `visitLeft` is the minutes that remain of a visit that the meal broke into. */
    | { kind: 'meal'; at: Table; meal: MealName; visitLeft: number }
    | { kind: 'appointment'; at: Attendance }
    | { kind: 'rest'; at: Waypoint }
  );

export interface Timeline {
  slots: Slot[];
  setsOut: number;
  returns: number;
  /** In minutes: waiting about, and doing things at the wrong time of day. */
  awkwardness: number;
}

const SHORTEST_REST_MINUTES = 60;
const LONG_VISIT_MINUTES = 180;
/** How awkward it is to eat in the middle of a visit, or between two on one ticket. */
const BROKEN_VISIT_MINUTES = 60;
const EARLIEST_START = 5.5 * 60;
const EARLY_FOR_APPOINTMENT_MINUTES = 10;
const HEAT = { from: 12 * 60, until: 16 * 60, bearable: 60 };
const EXCURSION = { thereBy: 10.5 * 60, backBy: 19 * 60 };

const upToFive = (minutes: number) => Math.ceil(minutes / 5) * 5;
const downToFive = (minutes: number) => Math.floor(minutes / 5) * 5;
const sightIn = (step?: Step) => (typeof step === 'string' ? undefined : step);

function earliestStart(steps: Step[], frame: Frame): number {
  const excursion = sightIn(steps[0]);
  if (!excursion?.reach || frame.arrives) return frame.free.from;
  const { minutes } = excursion.reach;
  const visiting = steps.reduce((sum, step) => sum + (sightIn(step)?.minutes ?? 0), 0);
  const needed = Math.min(EXCURSION.thereBy - minutes, EXCURSION.backBy - 2 * minutes - visiting - frame.rhythm.lunch);
  return Math.max(EARLIEST_START, frame.earliest, Math.min(frame.free.from, downToFive(needed)));
}

/** Gives times to steps in their order, around the day's appointments, or nothing if hours, daylight or meal times rule the order out. */
export function timeSteps(steps: Step[], frame: Frame, eatenAt: string[], setting: Setting): Timeline | undefined {
  const { rhythm } = frame;
  const { base } = setting.destination;
  const pending = [...frame.appointments];
  const slots: Slot[] = [];
  const eaten = [...eatenAt];
  let now = earliestStart(steps, frame);
  let setsOut = now;
  let here: Waypoint = base;
  let awkwardness = 0;
  let unfinished: { minutes: number; closes: number } | undefined;

  const minutesTo = (to: Waypoint, from = here) => frame.leg(from, to).minutes;
  const arrivalAt = (to: Waypoint) => upToFive(now + minutesTo(to));

  /** A long wait is spent at the base. */
  function take(slot: Slot, waitingCosts: number): void {
    const leavesBase = () => downToFive(slot.start - minutesTo(slot.at, base));
    awkwardness += (slot.start - arrivalAt(slot.at)) * waitingCosts;
    if (slots.length === 0) setsOut = Math.max(now, leavesBase());
    else if (slot.start - now > SHORTEST_REST_MINUTES && leavesBase() - arrivalAt(base) >= SHORTEST_REST_MINUTES)
      slots.push({ kind: 'rest', at: base, start: arrivalAt(base), end: leavesBase() });
    slots.push(slot);
    [now, here] = [slot.end, slot.at];
  }

  /** When to leave a place for the next appointment. */
  const dueAt = (from: Waypoint) =>
    pending[0] ? pending[0].start - minutesTo(pending[0], from) - EARLY_FOR_APPOINTMENT_MINUTES : Infinity;

  function attend(): boolean {
    const at = pending.shift() as Attendance;
    if (slots.length === 0) now = Math.max(frame.earliest, Math.min(now, downToFive(at.start - minutesTo(at))));
    if (now + minutesTo(at) > at.start) return false;
    take({ kind: 'appointment', at, start: at.start, end: at.end }, 0.3);
    return true;
  }

  function visit(sight: Sight, next?: Step): boolean {
    const open = openingOf(sight, frame);
    if (!open) return false;
    const minutes = visitMinutes(sight, rhythm);
    const earliest = Math.max(arrivalAt(sight), upToFive(open.from));
    const lastEnd = Math.min(
      open.until,
      frame.free.until - minutesTo(base, sight) - 5,
      (frame.meals.dinner?.usual ?? Infinity) - 15,
    );
    const atSunset = downToFive(Math.min(frame.light.until + 10, lastEnd) - minutes);
    const waitsForSunset =
      sight.best === 'sunset' && (next ?? 'dinner') === 'dinner' && atSunset + minutes > frame.light.until - 45;
    const isExposed = frame.isHot && !sight.indoor && !sight.reach && minutes >= HEAT.bearable;
    const afterHeat = isExposed && earliest >= HEAT.from ? downToFive(Math.min(HEAT.until, lastEnd - minutes)) : 0;
    const start = Math.max(earliest, afterHeat, waitsForSunset && atSunset - earliest <= 75 ? atSunset : 0);
    let end = start + minutes;
    if (end > dueAt(sight)) return attend() && visit(sight, next);

    const { lunch } = frame.meals;
    if (minutes >= LONG_VISIT_MINUTES && next === 'lunch' && lunch && end + 5 > lunch.until) {
      end = Math.max(start + 60, lunch.usual - 5);
      unfinished = { minutes: start + minutes - end, closes: open.until };
    }
    if (end > open.until) return false;
    if (isExposed) awkwardness += Math.max(0, Math.min(end, HEAT.until) - Math.max(start, HEAT.from));
    if (sight.best === 'morning') awkwardness += Math.max(0, start - 10.5 * 60) * 0.15;
    if (sight.best === 'sunset') awkwardness += Math.min(30, Math.max(0, frame.light.until - end) * 0.1);
    awkwardness += ((start - frame.free.from) * 0.08) / (1 + sight.rank);
    take({ kind: 'sight', at: sight, start, end }, sight.best === 'evening' || start > earliest ? 0.3 : 1);
    return true;
  }

  function eat(meal: MealName, before?: Sight, after?: Sight): boolean {
    const window = frame.meals[meal];
    if (!window) return false;
    const restsFirst = arrivalAt(base) + SHORTEST_REST_MINUTES + 20 <= window.usual;
    const sailsBackFirst =
      before?.ferry && !after?.ferry && !unfinished && arrivalAt(after ?? base) + 10 <= window.until;
    const from = (restsFirst && meal === 'dinner') || sailsBackFirst ? undefined : before;
    const between = [from ?? (sailsBackFirst ? after : undefined), after];
    const soonestAt = (table: Waypoint) => Math.max(arrivalAt(table), window.from);
    const latestAt = (table: Waypoint) =>
      Math.min(window.until, downToFive(frame.free.until - rhythm[meal] - minutesTo(base, table)));
    const inTimeAt = (table: Waypoint) => Math.min(latestAt(table), downToFive(dueAt(table) - rhythm[meal]));
    const isReachable = (table: Waypoint) => soonestAt(table) <= inTimeAt(table);
    const liked = tableIn(meal, frame.tables?.[meal], setting) ?? tableFor(meal, between, eaten, setting, isReachable);
    const staysPut = unfinished ?? (meal === 'lunch' && arrivalAt(liked) > window.until);
    const at = staysPut && before ? tableBeside(meal, before, setting) : liked;
    if (soonestAt(at) > latestAt(at)) return false;
    if (soonestAt(at) > inTimeAt(at)) return !unfinished && attend() && eat(meal, undefined, after);
    const wish = after || from ? window.from : window.usual;
    const start = Math.max(soonestAt(at), Math.min(wish, inTimeAt(at)));
    const breaksVisit = unfinished ?? (before && after && ticketOf(before) === ticketOf(after));
    awkwardness += Math.abs(start - window.usual) * 0.3 + (breaksVisit ? BROKEN_VISIT_MINUTES : 0);

    const end = start + rhythm[meal];
    const more = unfinished ? downToFive(Math.min(unfinished.minutes, unfinished.closes - end, dueAt(at) - end)) : 0;
    const visitLeft = more >= 20 ? more : 0;
    take({ kind: 'meal', at, meal, start, end, visitLeft }, meal === 'dinner' ? 0 : 0.7);
    now += visitLeft;
    unfinished = undefined;
    eaten.push(at.name);
    return true;
  }

  const fits =
    steps.every((step, at) =>
      typeof step === 'string' ? eat(step, sightIn(steps[at - 1]), sightIn(steps[at + 1])) : visit(step, steps[at + 1]),
    ) && [...pending].every(attend);
  const returns = slots.length > 0 ? arrivalAt(base) : now;
  return fits && (slots.length === 0 || returns <= frame.free.until)
    ? { slots, setsOut, returns, awkwardness }
    : undefined;
}
