import { checkTrip, type Violation } from '@visual-ai-answer/contract';
import { Unplannable, type Sight } from '../destination/types.ts';
import { overBudget, thriftierSights } from './budget.ts';
import type { Setting } from './frame.ts';
import { itineraryOf, type Itinerary } from './itinerary.ts';
import { completePlan, timeStays, type Plan } from './plan.ts';
import type { Problem } from './problem.ts';

/** Enough to absorb a clock change on the way to or from the airport. */
const REBUILD_SLACK_MINUTES = 60;

export class InvalidPlan extends Error {
  readonly violations: Violation[];

  constructor(violations: Violation[]) {
    super(`The plan breaks these rules: ${violations.map(({ rule }) => rule).join(', ')}`);
    this.violations = violations;
  }
}

/** A plan that breaks a rule is built once more, without the sights at fault and with more time around the journeys. */
export async function solve(problem: Problem): Promise<{ plan: Plan; settings: Setting[] }> {
  async function build(itinerary: Itinerary, faults: Violation[], isAfforded?: (sight: Sight) => boolean) {
    const isAllowed = (sight: Sight) =>
      faults.every(({ stopId }) => stopId !== sight.id) && (isAfforded?.(sight) ?? true);
    problem.onStage?.('timing days');
    const stretches = await timeStays(itinerary, problem, isAllowed);
    if (!stretches.some(({ frame }) => frame.stay))
      throw new Unplannable('Today is nearly over. Start tomorrow instead.');
    problem.onStage?.('pricing');
    const plan = completePlan(stretches, itinerary, problem, isAfforded !== undefined);
    return { plan, itinerary, faults, violations: checkTrip(plan.trip, plan.days) };
  }

  const first = await build(itineraryOf(problem), []);
  const slack = first.violations.some(({ rule }) => rule === 'order') ? REBUILD_SLACK_MINUTES : 0;
  const { plan, itinerary, faults, violations } =
    first.violations.length > 0 ? await build(itineraryOf(problem, slack), first.violations) : first;
  if (violations.length > 0) throw new InvalidPlan(violations);

  const { settings } = itinerary;
  // An edit that goes over the budget says so, and takes nothing else away.
  for (const isAfforded of problem.earlier ? [] : thriftierSights(plan, settings)) {
    const thrifty = await build(itinerary, faults, isAfforded);
    if (thrifty.violations.length === 0 && !overBudget(thrifty.plan)) return { plan: thrifty.plan, settings };
  }
  return { plan, settings };
}
