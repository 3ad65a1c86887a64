import type { TripDay } from '@visual-ai-answer/contract';
import type { Plan } from '../planner/plan.ts';
import { isSame, refuse } from './editor.ts';

/** Keeps, in the changed plan, what it takes to bring the earlier one back. */
export function undoable(before: Plan, after: Plan, summary: string): Plan {
  const { lastChange, rates, ...trip } = before.trip;
  const days = before.days.filter((day) => !isSame(day, after.days[day.index]));
  return { ...after, trip: { ...after.trip, lastChange: { summary, trip, days, sources: before.sources } } };
}

/** A currency that is picked is no change to undo, and outlasts the undoing of one. */
export function inCurrency({ trip, ...plan }: Plan, currency: string): Plan {
  const lastChange = trip.lastChange && { ...trip.lastChange, trip: { ...trip.lastChange.trip, currency } };
  return { ...plan, trip: { ...trip, currency, lastChange } };
}

export function undone({ trip: { lastChange, rates, answerId }, days }: Plan): Plan {
  if (!lastChange) throw refuse('There is no change to undo.');
  return {
    trip: { ...lastChange.trip, rates, answerId },
    days: Array.from(
      { length: lastChange.trip.days },
      (_, at) => (lastChange.days.find(({ index }) => index === at) ?? days[at]) as TripDay,
    ),
    sources: lastChange.sources,
  };
}
