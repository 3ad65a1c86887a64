import { distanceKm } from '@visual-ai-answer/contract';
import type { Sight } from '../destination/types.ts';
import { daytimeOf, type Frame, type Setting } from './frame.ts';
import { visitMinutes } from './opening.ts';
import { fitsDay } from './schedule.ts';
import { worthOf } from './worth.ts';

/** Out of every so many whole days, one leaves town even if sights remain. */
const DAYS_PER_EXCURSION = { small: 3, large: 4.5 };
/** With room for this many days, a trip gives one to an essential excursion, and `each` more for every other. */
const DAYS_FOR_ESSENTIAL = { small: 1.8, large: 3.1, each: 1.3 };
/** A city with this many sights is left less often. */
const LARGE_CITY_SIGHTS = 30;
/** Rather than make days lighter than this share of their pace, a long trip gets free days. */
const LIGHTEST_DAY = 0.7;
const TIRED_DAY = 0.65;
/** A day out is added for each day that the sights leave spare, give or take this much. */
const SPARE_DAY = 0.2;
/** No one wants a day out to where they live. */
const HOME_KM = 15;

/** The visiting time that a day has room for. */
export function roomIn(frame: Frame): number {
  const { rhythm } = frame;
  return (
    rhythm.sightMinutes *
    Math.min(frame.isTired ? TIRED_DAY : 1, daytimeOf(frame) / (rhythm.sightsUntil - rhythm.setsOut - 60))
  );
}

/** How many days at this pace it takes to see these sights. */
function daysToSee(sights: Sight[], { rhythm }: Setting): number {
  const minutes = sights.reduce((sum, sight) => sum + Math.min(visitMinutes(sight, rhythm), rhythm.sightMinutes), 0);
  return Math.max(minutes / rhythm.sightMinutes, sights.length / (rhythm.mostSights + 1));
}

/** The days that are spent out of town or left free, spread evenly around what the traveller has `chosen`. The rest are for sights. */
export function outline(
  frames: Frame[],
  setting: Setting,
  chosen: { days: Frame[]; sights: Sight[] },
): Map<Frame, Sight | 'free'> {
  const { destination, request, rhythm } = setting;
  const open = frames.filter((frame) => frame.stay && !chosen.days.includes(frame));
  const whole = open.filter(({ arrives, leaves }) => !arrives && !leaves);
  const daysOfRoom = frames.reduce((sum, frame) => sum + roomIn(frame), 0) / rhythm.sightMinutes;
  const needed = daysToSee(destination.sights, setting);
  const appealOf = (place: Sight) => worthOf(place, request) * (place.essential ? 2 : 1);
  const excursions = destination.excursions
    .filter((place) => appealOf(place) > 0 && !chosen.sights.some(({ id, partOf = id }) => partOf === place.id))
    .filter((place) => place.wanted || distanceKm(place, request.origin) > HOME_KM)
    .sort((a, b) => appealOf(b) - appealOf(a));
  const size = destination.sights.length >= LARGE_CITY_SIGHTS ? 'large' : 'small';
  const usual = Math.floor(whole.length / DAYS_PER_EXCURSION[size]);
  const notToMiss = excursions.filter(
    ({ wanted, essential }, nth) =>
      wanted ?? (essential && daysOfRoom >= DAYS_FOR_ESSENTIAL[size] + nth * DAYS_FOR_ESSENTIAL.each),
  );
  // A place with a day's worth of sights keeps a whole day for them.
  const spare = Math.min(Math.floor(daysOfRoom - needed + SPARE_DAY), whole.length - (needed >= 1 ? 1 : 0));
  const count = Math.max(usual, spare, notToMiss.length);

  const plan = new Map<Frame, Sight | 'free'>();
  /** The open days, by how close they are to being the nth of `total` evenly spaced ones. */
  const around = (nth: number, total: number, days: Frame[]) => {
    const ideal = setting.firstDay + ((nth + 1) * frames.length) / (total + 1) - 0.25;
    return days.filter((day) => !plan.has(day)).sort((a, b) => Math.abs(a.index - ideal) - Math.abs(b.index - ideal));
  };

  // The first whole day is for the town itself, unless there is nothing to see in it.
  const away = needed >= 1.5 && whole.length > 1 ? whole.slice(1) : whole;
  const outings = Math.min(count, excursions.length, Math.max(1, away.length));
  for (const excursion of excursions) {
    if (plan.size === outings) break;
    const fits = (frame: Frame) => fitsDay([excursion], frame, [], setting);
    const days = excursion.wanted && whole.length === 0 ? open : away;
    const frame = around(plan.size, outings, days).find(fits);
    if (frame) plan.set(frame, excursion);
  }

  const freeDays = Math.floor(daysOfRoom - plan.size - needed / LIGHTEST_DAY);
  for (let nth = 0; nth < freeDays; nth++) {
    const [frame] = around(nth, freeDays, whole.slice(1));
    if (frame) plan.set(frame, 'free');
  }
  return plan;
}

/** The share of their room that the days to come should use, so that the sights last. */
export function lightness(left: Sight[], days: Frame[], setting: Setting): number {
  const daysOfRoom = days.reduce((sum, frame) => sum + roomIn(frame), 0) / setting.rhythm.sightMinutes;
  return Math.min(1, Math.max(LIGHTEST_DAY, (daysToSee(left, setting) / daysOfRoom) * 1.15));
}
