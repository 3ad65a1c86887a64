import { setImmediate as letOthersRun } from 'node:timers/promises';
import { formatDuration, sumMoney, type Rates, type Trip, type TripDay } from '@visual-ai-answer/contract';
import { withParts } from '../destination/types.ts';
import { dayOf } from '../journey/timetable.ts';
import { dayFrom, withOwnTitles } from './day.ts';
import { fillDay } from './fill-day.ts';
import { fillExcursion } from './fill-excursion.ts';
import { frameOf, type Setting } from './frame.ts';
import { lightness, outline, roomIn } from './outline.ts';
import { priceNotesOf, withPrices } from './prices.ts';
import { scheduleDay } from './schedule.ts';
import type { Timeline } from './timeline.ts';
import { withTips } from './tips.ts';

export interface Plan {
  trip: Trip;
  days: TripDay[];
}

const nothingPlanned: Timeline = { slots: [], setsOut: 0, returns: 0, awkwardness: 0 };

export function mealPlacesOf(days: TripDay[]): string[] {
  return days.flatMap(({ stops }) => stops.filter(({ kind }) => kind === 'meal').map(({ place }) => place.name));
}

/** Chooses and times each day's sights. Other requests get a turn between days. */
export async function timeDays(tripId: string, setting: Setting): Promise<TripDay[]> {
  const frames = Array.from({ length: setting.request.days }, (_, index) => frameOf(index, setting));
  const setAside = outline(frames, setting);
  const forSights = frames.filter((frame) => !setAside.has(frame) && roomIn(frame, setting) > 0);
  const days: TripDay[] = [];
  let left = setting.destination.sights;

  for (const frame of frames) {
    await letOthersRun();
    const eatenAt = mealPlacesOf(days);
    const later = forSights.filter(({ index }) => index > frame.index);
    const minutes = roomIn(frame, setting) * lightness(left, [frame, ...later], setting);
    const excursion = setAside.get(frame) ?? 'free';
    const outing = excursion === 'free' ? [] : fillExcursion(excursion, frame, eatenAt, setting);
    const sights = forSights.includes(frame) ? fillDay({ frame, left, later, minutes, eatenAt }, setting) : outing;
    left = left.filter((sight) => !sights.includes(sight));
    const timeline =
      frame.stay && (scheduleDay(sights, frame, eatenAt, setting) ?? scheduleDay([], frame, eatenAt, setting));
    days.push(dayFrom(timeline ?? nothingPlanned, frame, tripId, setting));
  }
  return days;
}

function warningsOf(days: TripDay[], setting: Setting): string[] {
  const { destination, journey, request } = setting;
  const freeDays = days.filter(
    ({ kind, stops }) => kind === 'free' && stops.every((stop) => stop.kind !== 'transfer'),
  ).length;
  const daysLate = journey ? dayOf(journey.back.arrives) - (request.days - 1) : 0;
  const travelMinutes = journey ? journey.route.minutesOut + journey.route.minutesBack : 0;
  const frames = days.map(({ index }) => frameOf(index, setting));
  const stopIds = new Set(days.flatMap(({ stops }) => stops.map(({ id }) => id)));
  const missed = [...destination.sights, ...destination.excursions].find(
    (sight) => sight.wanted && !withParts(sight).some(({ id }) => stopIds.has(id)),
  );
  return [
    ...destination.warnings,
    missed && `${missed.name} is closed on these days or does not fit in them.`,
    journey &&
      journey.out.arrives < 0 &&
      'You cross the date line and arrive the day before day 1. That night is not in the plan.',
    frames.some(({ isDark }) => isDark) &&
      'The sun barely rises at this time of year, if at all, so sights outdoors are planned for the hours around noon.',
    frames.some(({ isHot }) => isHot) &&
      'It is usually very hot at this time of year, so walks are short and sights outdoors come early or late where they can.',
    daysLate > 0 && `You get home ${daysLate === 1 ? 'the day' : `${daysLate} days`} after the last day.`,
    travelMinutes > request.days * 6 * 60 &&
      `The journey takes about ${formatDuration(travelMinutes)} in all, much of this trip.`,
    freeDays > 0 &&
      `${freeDays === 1 ? 'One day is' : `${freeDays} days are`} left free: no more places worth a visit are known in ${destination.name}.`,
  ].filter((warning) => typeof warning === 'string');
}

/** Adds what depends on the whole trip: tips, prices and warnings. */
export function completePlan(id: string, timedDays: TripDay[], setting: Setting, rates: Rates): Plan {
  const { request, destination } = setting;
  const days = withPrices(withTips(withOwnTitles(timedDays), setting), setting, rates);
  const prices = days.flatMap(({ stops }) => stops.map(({ priceBase }) => priceBase ?? 0));
  const trip: Trip = {
    ...request,
    id,
    answerId: id,
    state: 'ready',
    timeZone: destination.timeZone,
    baseCurrency: destination.currency,
    totalBase: sumMoney(prices, destination.currency),
    rates,
    priceNotes: priceNotesOf(setting),
    warnings: warningsOf(days, setting),
  };
  return { trip, days };
}
