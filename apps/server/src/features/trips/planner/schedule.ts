import type { Sight } from '../destination/types.ts';
import type { Frame, Setting } from './frame.ts';
import { openingOf } from './opening.ts';
import { timeSteps, type Step, type Timeline } from './timeline.ts';
import { shortestRounds } from './rounds.ts';

/** A day's route may be this much longer than the shortest, to meet hours and meal times. */
const ROUTE_SLACK = 0.035;
/** Most of a day out is the way there and back. About this share of its route lies between its sights. */
const EXCURSION_SHARE = 0.25;
const MOST_ROUNDS = 14;
const EDITED_ROUTE_SLACK = 0.5;
const MOST_SIGHTS_IN_DAY = 10;
/** One percent of extra distance is as bad as this many minutes of waiting. */
const MINUTES_PER_PERCENT = 8;

/** Every way to fit the day's meals into an order of sights, the likeliest first. */
function withMeals(order: Sight[], { meals }: Frame): Step[][] {
  const hasEvening = order.at(-1)?.best === 'evening';
  const dinners: Step[][] = meals.dinner
    ? [...(hasEvening ? [(order as Step[]).toSpliced(-1, 0, 'dinner')] : []), [...order, 'dinner']]
    : [order];
  if (!meals.lunch) return dinners;
  return dinners.flatMap((steps) => {
    const last = meals.dinner ? steps.indexOf('dinner') : steps.length;
    const places = Array.from({ length: last + 1 }, (_, at) => at).sort(
      (a, b) => Math.abs(a - last / 2) - Math.abs(b - last / 2),
    );
    return places.map((at) => steps.toSpliced(at, 0, 'lunch'));
  });
}

/** An excursion takes a day to itself. */
function canShareDay(sights: Sight[]): boolean {
  const places = new Set(sights.map(({ id, reach, partOf }) => reach && (partOf ? `in ${partOf}` : id)));
  return sights.length <= MOST_SIGHTS_IN_DAY && places.size <= 1;
}

const eatingNearby = (setting: Setting) => ({ ...setting, destination: { ...setting.destination, foodAreas: [] } });

function* timelinesOf(sights: Sight[], frame: Frame, eatenAt: string[], setting: Setting, slack: number) {
  if (!canShareDay(sights) || !sights.every((sight) => openingOf(sight, frame))) return;
  const limit = slack > ROUTE_SLACK ? MOST_ROUNDS * 10 : MOST_ROUNDS;
  const share = sights.some(({ reach }) => reach) ? EXCURSION_SHARE : 1;
  for (const { order, excess } of shortestRounds(setting.destination.base, sights, slack * share, limit)) {
    for (const steps of withMeals(order, frame)) {
      const timeline = timeSteps(steps, frame, eatenAt, setting);
      if (timeline)
        yield { ...timeline, awkwardness: timeline.awkwardness + (excess / share) * 100 * MINUTES_PER_PERCENT };
    }
  }
}

export function fitsDay(sights: Sight[], frame: Frame, eatenAt: string[], setting: Setting): boolean {
  return !timelinesOf(sights, frame, eatenAt, setting, ROUTE_SLACK).next().done;
}

/** Whether `scheduleDay` finds a way. */
export function canTimeDay(sights: Sight[], frame: Frame, eatenAt: string[], setting: Setting): boolean {
  return [setting, eatingNearby(setting)].some(
    (within) => !timelinesOf(sights, frame, eatenAt, within, EDITED_ROUTE_SLACK).next().done,
  );
}

/** The most comfortable of the shortest routes. A day that a traveller has edited may take a longer one. */
export function scheduleDay(sights: Sight[], frame: Frame, eatenAt: string[], setting: Setting): Timeline | undefined {
  const best = (within: Setting, slack: number) =>
    [...timelinesOf(sights, frame, eatenAt, within, slack)].sort((a, b) => a.awkwardness - b.awkwardness)[0];
  return (
    best(setting, ROUTE_SLACK) ?? best(setting, EDITED_ROUTE_SLACK) ?? best(eatingNearby(setting), EDITED_ROUTE_SLACK)
  );
}
