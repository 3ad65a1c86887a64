import {
  checkTrip,
  distanceKm,
  minutesOf,
  type Alternative,
  type Stop,
  type TripDay,
  type TripEdit,
} from '@visual-ai-answer/contract';
import { Refusal } from '../../base/http/refusal.ts';
import type { Places } from '../../engine/places/places.ts';
import { sightOf } from './destination/usual-sight.ts';
import { everySight, withParts, type Destination, type Sight } from './destination/types.ts';
import { dayFrom } from './planner/day.ts';
import { frameOf } from './planner/frame.ts';
import { visitMinutes } from './planner/opening.ts';
import { completePlan, mealPlacesOf, type Plan } from './planner/plan.ts';
import { fitsDay, scheduleDay } from './planner/schedule.ts';
import { settingOf } from './planner/setting.ts';
import { worthOf } from './planner/worth.ts';

const MOST_ALTERNATIVES = 6;
const MOST_TRIED = 20;
const MOST_SIGHTS_IN_DAY = 10;

const refuse = (message: string) => new Refusal(400, 'bad_edit', message);

/** A stop whose source no longer lists it, such as one that the model named, still has what re-timing needs. */
function sightIn({ id, place, note, sight, start, end }: Stop): Sight {
  const { category = 'landmark', hours, closedOn = [], unconfirmed } = sight ?? {};
  const known = sightOf({ ...place, category, description: note, renown: 0, wiki: null, image: null, unconfirmed }, 0);
  return { ...known, id, hours, closedOn, minutes: minutesOf(end) - minutesOf(start) };
}

/** Changes one day of a plan and leaves the others as they are. */
export function editorOf({ trip, days }: Plan, found: Destination, places: Places) {
  const planned = days.flatMap(({ stops }) => stops.filter(({ kind }) => kind === 'sight'));
  const listed = everySight(found);
  const unlisted = planned.filter((stop) => listed.every(({ id }) => id !== stop.id)).map(sightIn);
  const setting = settingOf(trip, { ...found, sights: [...found.sights, ...unlisted] }, places);
  const isPlanned = (sight: Sight) => planned.some(({ id }) => id === sight.id);
  const unused = listed.filter((sight) => !withParts(sight).some(isPlanned));

  /** A day without one of its stops. */
  function opened(index: number, stopId?: string) {
    const day = days[index];
    if (!day) throw refuse('The trip has no such day.');
    const sights = [...listed, ...unlisted].filter((sight) => day.stops.some(({ id }) => id === sight.id));
    const removed = sights.find(({ id }) => id === stopId);
    if (stopId !== undefined && !removed) throw refuse('Only a sight of this trip can be removed or swapped.');
    const kept = sights.filter((sight) => sight !== removed);
    return { day, removed, kept, frame: frameOf(index, setting), eatenAt: mealPlacesOf(days.slice(0, index)) };
  }

  /** An excursion takes a day to itself. */
  const canJoin = (sight: Sight, kept: Sight[]) =>
    kept.length < MOST_SIGHTS_IN_DAY &&
    kept.every((other) => (other.partOf ? other.partOf === sight.partOf : !other.reach && !sight.reach));

  function alternatives(index: number, replacing?: string): Alternative[] {
    const { removed, kept, frame, eatenAt } = opened(index, replacing);
    const anchors = removed ? [removed] : kept.length > 0 ? kept : [found.base];
    const fitting: Alternative[] = [];
    const candidates = (frame.stay ? unused : [])
      .filter((sight) => canJoin(sight, kept) && [undefined, (removed ?? kept[0])?.partOf].includes(sight.partOf))
      .map((sight) => ({ sight, km: Math.min(...anchors.map((anchor) => distanceKm(anchor, sight))) }))
      .map((entry) => ({ ...entry, appeal: worthOf(entry.sight, trip) / (kept.length === 0 ? 1 : 1 + entry.km) }))
      .sort((a, b) => b.appeal - a.appeal);
    for (const { sight, km } of candidates.slice(0, MOST_TRIED)) {
      if (fitting.length === MOST_ALTERNATIVES || !fitsDay([...kept, sight], frame, eatenAt, setting)) continue;
      const { id, name, lat, lon, category, note, fee } = sight;
      fitting.push({
        ...{ sightId: id, place: { name, lat, lon, osmId: null }, category, note, km: Math.round(km * 10) / 10 },
        minutes: visitMinutes(sight, setting.rhythm),
        priceBase: fee === undefined ? null : Math.round(fee * trip.travelers * 100) / 100,
      });
    }
    return fitting;
  }

  function apply(edit: TripEdit): Plan {
    if (edit.type === 'move' || edit.type === 'undo' || edit.type === 'currency')
      throw refuse('That edit is not known.');
    const holder =
      edit.type === 'add' ? undefined : days.find(({ stops }) => stops.some(({ id }) => id === edit.stopId));
    if (edit.type !== 'add' && !holder) throw refuse('That stop is no longer in the trip.');
    const { day, kept, frame, eatenAt } =
      edit.type === 'add' ? opened(edit.day) : opened(holder?.index ?? 0, edit.stopId);
    const added = edit.type === 'remove' ? [] : unused.filter(({ id }) => id === edit.sightId);
    if (edit.type !== 'remove' && added.length === 0)
      throw refuse('That sight is in the trip already, or is no longer known.');

    const fits = frame.stay && added.every((sight) => canJoin(sight, kept));
    const timeline = fits ? scheduleDay([...kept, ...added], frame, eatenAt, setting) : undefined;
    const doesNotFit = refuse(
      added[0] ? `${added[0].name} does not fit in this day.` : 'The day cannot be timed without this stop.',
    );
    if (!timeline) throw doesNotFit;

    const { photo, photoStopId, forecast } = day;
    const keepsPhoto = kept.some(({ id }) => id === photoStopId);
    const changed: TripDay = {
      ...dayFrom(timeline, frame, trip.id, setting),
      forecast,
      ...(keepsPhoto && { photo, photoStopId }),
    };
    const plan = completePlan(trip.id, days.with(day.index, changed), setting, trip.rates);
    if (checkTrip(plan.trip, plan.days).length > 0) throw doesNotFit;
    return { trip: { ...plan.trip, answerId: trip.answerId, warnings: trip.warnings }, days: plan.days };
  }

  return { alternatives, apply };
}
