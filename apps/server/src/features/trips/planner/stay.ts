import { setImmediate as letOthersRun } from 'node:timers/promises';
import { distanceKm, isSamePlace, type Place, type Stop } from '@visual-ai-answer/contract';
import { everySight, withParts, type Sight } from '../destination/types.ts';
import { withAppointments } from './appointments.ts';
import { fillDay, FULL_DAY_MINUTES } from './fill-day.ts';
import { fillExcursion } from './fill-excursion.ts';
import { frameOf, type Frame, type Setting } from './frame.ts';
import { lightness, outline, roomIn } from './outline.ts';
import type { Earlier } from './problem.ts';
import { canTimeDay, fitsDay, scheduleDay } from './schedule.ts';
import { mealOf } from './stops.ts';
import { timeSteps, type Timeline } from './timeline.ts';
import { worthOf } from './worth.ts';

/** A day's time at one base. */
export interface Stretch {
  setting: Setting;
  frame: Frame;
  timeline: Timeline;
}

/** What it costs to give half a day to a sight that takes a whole one: more than any day's sights are worth. */
const CUT_SHORT = 20;
const nothingPlanned: Timeline = { slots: [], setsOut: Infinity, returns: 0, awkwardness: 0 };

export const sightsIn = ({ timeline }: Stretch) =>
  timeline.slots.flatMap((slot) => (slot.kind === 'sight' ? slot.at : []));
const mealPlacesOf = (stretches: Stretch[]) =>
  stretches.flatMap(({ timeline }) => timeline.slots.flatMap((slot) => (slot.kind === 'meal' ? slot.at.name : [])));

export function framesOf(setting: Setting): Frame[] {
  const { firstDay, lastDay } = setting;
  return Array.from({ length: lastDay - firstDay + 1 }, (_, at) =>
    withAppointments(frameOf(firstDay + at, setting), setting),
  );
}

/** As many of the sights as the day holds. Give those that matter most first. */
function thoseThatFit(sights: Sight[], frame: Frame, eatenAt: string[], setting: Setting): Sight[] {
  const fits = (some: Sight[]) => canTimeDay(some, frame, eatenAt, setting);
  if (sights.length === 0 || fits(sights)) return sights;
  return sights.reduce<Sight[]>((kept, sight) => (fits([...kept, sight]) ? [...kept, sight] : kept), []);
}

/** Gives a sight that has no day yet to the day that loses least by it. Only a wanted one may push others out. */
function squeezeIn(sight: Sight, stretches: Stretch[], setting: Setting): void {
  const worth = (sights: Sight[]) => sights.reduce((sum, each) => sum + worthOf(each, setting.request), 0);
  const options = stretches.flatMap((stretch) => {
    const { frame } = stretch;
    const eatenAt = mealPlacesOf(stretches.filter((other) => other !== stretch));
    const held = sightsIn(stretch).sort((a, b) => worth([b]) - worth([a]));
    const isLeftAlone =
      frame.isFree || (!sight.wanted && (held.length === 0 || held.length >= frame.rhythm.mostSights));
    if (!frame.stay || isLeftAlone || !canTimeDay([sight], frame, eatenAt, setting)) return [];
    const outing = setting.destination.excursions.find(({ id }) => id === (sight.partOf ?? sight.id));
    const joining = outing ? fillExcursion(outing, frame, eatenAt, setting) : [sight];
    if (!sight.wanted && !fitsDay([...held, ...joining], frame, eatenAt, setting)) return [];
    const sights = thoseThatFit([...new Set([...joining, ...held])], frame, eatenAt, setting);
    const lost = held.filter((each) => !sights.includes(each));
    const km = Math.min(...[setting.destination.base, ...held].map((other) => distanceKm(other, sight)));
    const timeline = lost.some(({ wanted }) => wanted) ? undefined : scheduleDay(sights, frame, eatenAt, setting);
    const isCutShort = sight.minutes >= FULL_DAY_MINUTES && (frame.arrives || frame.leaves);
    const cost = worth(lost) + (outing ? -worth(joining) : km / 20) + (isCutShort ? CUT_SHORT : 0);
    return timeline ? { stretch, timeline, cost } : [];
  });
  const [best] = options.sort((a, b) => a.cost - b.cost);
  if (best) best.stretch.timeline = best.timeline;
}

/** Chooses and times the sights of each day at one base. Other requests get a turn between days. */
export async function timeStay(setting: Setting, earlier?: Earlier): Promise<Stretch[]> {
  const { destination, request, firstDay, lastDay } = setting;
  const frames = framesOf(setting);
  const known = everySight(destination);
  const sightAt = (place: Place) => known.find((sight) => isSamePlace(sight, place)) ?? [];
  const earlierStay =
    earlier?.bases.findIndex(
      (base) => base.name === destination.name && base.firstDay === firstDay && base.lastDay === lastDay,
    ) ?? -1;
  const isKept = earlierStay >= 0;

  const stopsBefore = ({ index }: Frame): Stop[] =>
    earlier?.days[index]?.stops.filter(
      (stop) => (stop.stay ?? 0) === earlierStay && (stop.sight ?? stop.kind === 'meal'),
    ) ?? [];
  const sightsBefore = (frame: Frame) =>
    stopsBefore(frame).flatMap(({ sight, place }) => (sight ? sightAt(place) : []));
  /** The latest choice first. */
  const placedOn = ({ index }: Frame) =>
    (request.choices?.placed ?? []).flatMap(({ day, place }) => (day === index ? sightAt(place) : [])).reverse();

  const placed = frames.flatMap(placedOn);
  const spokenFor = frames.filter((frame) => frame.isFree || placedOn(frame).length > 0);
  const setAside = isKept
    ? new Map<Frame, Sight | 'free'>()
    : outline(frames, setting, { days: spokenFor, sights: placed });
  const forSights = frames.filter((frame) => !setAside.has(frame) && roomIn(frame) > 0);
  const reserved = new Set([...placed, ...frames.flatMap(sightsBefore)]);
  const used = new Set<Sight>();

  function choose(frame: Frame, eatenAt: string[]): Sight[] {
    const own = [...new Set(placedOn(frame))].filter((sight) => !used.has(sight));
    const before = sightsBefore(frame)
      .filter((sight) => !placed.includes(sight))
      .sort((a, b) => worthOf(b, request) - worthOf(a, request));
    if (frame.isFree) return thoseThatFit(own, frame, eatenAt, setting);
    if (isKept && !earlier?.open.includes(frame.index))
      return thoseThatFit([...own, ...before], frame, eatenAt, setting);

    const [lead = setAside.get(frame)] = [...own, ...before];
    const outing = lead && lead !== 'free' && destination.excursions.find(({ id }) => id === (lead.partOf ?? lead.id));
    if (outing) {
      const parts = outing.parts?.filter((part) => !used.has(part));
      const sights = fillExcursion({ ...outing, parts }, frame, eatenAt, setting);
      return thoseThatFit(sights, frame, eatenAt, setting);
    }
    const seeds = thoseThatFit(own, frame, eatenAt, setting);
    if (!forSights.includes(frame)) return seeds;
    const left = destination.sights.filter(
      (sight) => !used.has(sight) && (!reserved.has(sight) || before.includes(sight)),
    );
    const later = isKept ? [] : forSights.filter(({ index }) => index > frame.index);
    const minutes = roomIn(frame) * lightness(left, [frame, ...later], setting);
    return fillDay({ frame, left, later, minutes, eatenAt, seeds, favoured: before }, setting);
  }

  /** A day whose sights have not changed keeps its order and its tables. */
  function asBefore(sights: Sight[], frame: Frame, eatenAt: string[]): Timeline | undefined {
    const stops = stopsBefore(frame);
    const meals = stops.filter(({ kind }) => kind === 'meal');
    const isSame = new Set(sights).symmetricDifference(new Set(sightsBefore(frame))).size === 0;
    if (!isSame || stops.length !== sights.length + meals.length) return undefined;
    if (meals.length !== Object.values(frame.meals).filter(Boolean).length) return undefined;
    const steps = stops.flatMap((stop) => (stop.sight ? sightAt(stop.place) : mealOf(stop)));
    const tables = Object.fromEntries(meals.map((stop) => [mealOf(stop), stop.place.name]));
    return timeSteps(steps, { ...frame, tables }, eatenAt, setting);
  }

  const stretches: Stretch[] = [];
  for (const frame of frames) {
    await letOthersRun();
    const eatenAt = mealPlacesOf(stretches);
    const sights = frame.stay ? choose(frame, eatenAt) : [];
    const timeline =
      frame.stay &&
      (asBefore(sights, frame, eatenAt) ??
        scheduleDay(sights, frame, eatenAt, setting) ??
        scheduleDay([], frame, eatenAt, setting));
    stretches.push({ setting, frame, timeline: timeline ?? nothingPlanned });
    for (const sight of sights) used.add(sight);
  }

  const pushedOut = frames.filter(({ index }) => !earlier?.open.includes(index)).flatMap(sightsBefore);
  const homeless = [
    ...known.filter(({ wanted }) => wanted),
    ...pushedOut.filter(({ reach }) => !reach).sort((a, b) => a.rank - b.rank),
  ];
  for (const sight of homeless) {
    const planned = new Set(stretches.flatMap(sightsIn).map(({ id }) => id));
    const isPlanned = withParts(sight).some(({ id }) => planned.has(id)) || planned.has(sight.partOf ?? '');
    if (!isPlanned) squeezeIn(sight, stretches, setting);
  }
  return stretches;
}
