import {
  distanceKm,
  isSamePlace,
  rateBetween,
  roundMoney,
  type Alternative,
  type TripDay,
  type TripEdit,
} from '@visual-ai-answer/contract';
import { everySight, withParts, type Sight, type Spot } from '../destination/types.ts';
import { visitMinutes } from '../planner/opening.ts';
import { adultPrices } from '../planner/party.ts';
import type { Plan } from '../planner/plan.ts';
import { dayWith } from '../planner/remarks.ts';
import { fitsDay } from '../planner/schedule.ts';
import { framesOf } from '../planner/stay.ts';
import { placeOf } from '../planner/stops.ts';
import { worthOf } from '../planner/worth.ts';
import { choosing } from './choices.ts';
import { refuse, type Editor } from './editor.ts';

const MOST_ALTERNATIVES = 6;
const MOST_TRIED = 20;

export const sightsOn = (day?: TripDay) => day?.stops.flatMap(({ sight, place }) => (sight ? place : [])) ?? [];
const isUnused = (sight: Sight, days: TripDay[]) => !withParts(sight).some((part) => dayWith(part, days));

function dayOf({ days }: Plan, index: number): TripDay {
  const day = days[index];
  if (!day) throw refuse('The trip has no such day.');
  return day;
}

function stopOf({ days }: Plan, stopId: string) {
  const day = days.find(({ stops }) => stops.some(({ id }) => id === stopId));
  const stop = day?.stops.find(({ id }) => id === stopId);
  if (!day || !stop) throw refuse('That stop is no longer in the trip.');
  if (!stop.sight) throw refuse('Only a sight of this trip can be moved, removed or swapped.');
  return { day, stop };
}

/** The sights that are not in the trip and fit a day, as it is or without one of its stops. */
export function alternativesFor({ plan, settings }: Editor, index: number, replacing?: string): Alternative[] {
  const { trip, days } = plan;
  const day = dayOf(plan, index);
  const leaving = replacing === undefined ? undefined : stopOf(plan, replacing).stop;
  const setting = leaving ? settings[leaving.stay ?? 0] : settings.findLast(({ firstDay }) => firstDay <= index);
  const frame = setting && framesOf(setting).find((each) => each.index === index && each.stay);
  if (!setting || !frame) return [];

  const known = everySight(setting.destination);
  const removed = leaving && known.find((sight) => isSamePlace(sight, leaving.place));
  const kept = known.filter((sight) => sight !== removed && dayWith(sight, [day]));
  const anchors = removed ? [removed] : kept.length > 0 ? kept : [setting.destination.base];
  const eatenAt = days
    .slice(0, index)
    .flatMap(({ stops }) => stops.flatMap(({ kind, place }) => (kind === 'meal' ? place.name : [])));
  const perAdultPrice =
    (rateBetween(trip.rates, setting.destination.currency, trip.baseCurrency) ?? 1) * adultPrices(trip, 'ticket');
  return known
    .filter((sight) => isUnused(sight, days) && [undefined, (removed ?? kept[0])?.partOf].includes(sight.partOf))
    .map((sight) => ({ sight, km: Math.min(...anchors.map((anchor) => distanceKm(anchor, sight))) }))
    .map((entry) => ({ ...entry, appeal: worthOf(entry.sight, trip) / (kept.length === 0 ? 1 : 1 + entry.km) }))
    .filter(({ appeal }) => appeal > 0)
    .sort((a, b) => b.appeal - a.appeal)
    .values()
    .take(MOST_TRIED)
    .filter(({ sight }) => fitsDay([...kept, sight], frame, eatenAt, setting))
    .take(MOST_ALTERNATIVES)
    .map(({ sight, km }) => ({
      ...{ sightId: sight.id, place: placeOf(sight), category: sight.category, note: sight.note },
      km: Math.round(km * 10) / 10,
      minutes: visitMinutes(sight, frame.rhythm),
      priceBase: sight.fee === undefined ? null : roundMoney(sight.fee * perAdultPrice, trip.baseCurrency),
    }))
    .toArray();
}

/** A day out moves whole, and changes places with the day that it goes to. A sight in town may push another out. */
async function move({ plan, request, replan }: Editor, stopId: string, index: number): Promise<Plan> {
  const [{ day: from, stop }, to] = [stopOf(plan, stopId), dayOf(plan, index)];
  if (from === to) throw refuse(`${stop.title} is on day ${index + 1} already.`);
  if (!to.stops.some(({ stay, kind }) => stay === stop.stay && kind === 'lodging'))
    throw refuse(`Day ${index + 1} is spent somewhere else.`);
  if (to.kind === 'excursion' && from.kind !== 'excursion') throw refuse(`Day ${index + 1} is a day out of town.`);

  const going = from.kind === 'excursion' ? sightsOn(from) : [stop.place];
  const coming = from.kind === 'excursion' ? sightsOn(to) : [];
  const swapped = coming.reduce((changed, sight) => choosing(changed, sight, from.index), request);
  const moved = await replan({
    request: going.reduce((changed, sight) => choosing(changed, sight, index), swapped),
    open: [],
  });
  if (dayWith(stop.place, moved.days)?.index !== index)
    throw refuse(`${stop.title} is closed on day ${index + 1}, or does not fit in it.`);
  return moved;
}

export async function editByHand(
  editor: Editor,
  edit: Exclude<TripEdit, { type: 'undo' | 'currency' }>,
): Promise<Plan> {
  if (edit.type === 'move') return move(editor, edit.stopId, edit.day);
  const { plan, sights, replan } = editor;
  const { day, stop } =
    edit.type === 'add' ? { day: dayOf(plan, edit.day), stop: undefined } : stopOf(plan, edit.stopId);
  const without = stop ? choosing(editor.request, stop.place) : editor.request;
  if (edit.type === 'remove') return replan({ request: without, open: [] });

  const added = sights.find((sight) => sight.id === edit.sightId && isUnused(sight, plan.days));
  if (!added) throw refuse('That sight is in the trip already, or is no longer known.');
  const changed = await replan({ request: choosing(without, added, day.index), open: [] });
  const expected: Spot[] = [added, ...sightsOn(day).filter((place) => place !== stop?.place)];
  if (expected.some((sight) => dayWith(sight, changed.days)?.index !== day.index))
    throw refuse(`${added.name} does not fit in this day.`);
  return changed;
}
