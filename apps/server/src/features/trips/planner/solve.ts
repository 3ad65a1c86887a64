import { checkTrip, type Rates, type TripRequest, type TripStage, type Violation } from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import type { Destination } from '../destination/types.ts';
import { completePlan, timeDays, type Plan } from './plan.ts';
import { settingOf } from './setting.ts';

/** Enough to absorb a clock change on the way to or from the airport. */
const REBUILD_SLACK_MINUTES = 60;

interface Problem {
  id: string;
  request: TripRequest;
  destination: Destination;
  places: Places;
  rates: Rates;
  onStage?: (stage: TripStage) => void;
}

export class InvalidPlan extends Error {
  readonly violations: Violation[];

  constructor(violations: Violation[]) {
    super(`The plan breaks these rules: ${violations.map(({ rule }) => rule).join(', ')}`);
    this.violations = violations;
  }
}

/** A plan that breaks a rule is built once more, without the sights at fault and with more time around the journey. */
export async function solve({ id, request, destination, places, rates, onStage }: Problem): Promise<Plan> {
  async function build(without: Violation[]) {
    const isSound = (sight: { id: string }) => without.every(({ stopId }) => stopId !== sight.id);
    const sound = {
      ...destination,
      sights: destination.sights.filter(isSound),
      excursions: destination.excursions
        .filter(isSound)
        .map((excursion) => ({ ...excursion, parts: excursion.parts?.filter(isSound) })),
    };
    onStage?.('timing days');
    const setting = settingOf(
      request,
      sound,
      places,
      without.some(({ rule }) => rule === 'order') ? REBUILD_SLACK_MINUTES : 0,
    );
    const days = await timeDays(id, setting);
    onStage?.('pricing');
    const plan = completePlan(id, days, setting, rates);
    return { plan, violations: checkTrip(plan.trip, plan.days) };
  }

  const first = await build([]);
  const { plan, violations } = first.violations.length > 0 ? await build(first.violations) : first;
  if (violations.length > 0) throw new InvalidPlan(violations);
  return plan;
}
