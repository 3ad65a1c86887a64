import { clockOf, DAY_MINUTES, formatDuration, type Leg, type Place, type Stop } from '@visual-ai-answer/contract';
import type { MealName, Sight, Spot } from '../destination/types.ts';
import { mealNote } from './diet.ts';
import { AT_BASE_MINUTES, LAST_MINUTE, type Frame, type Setting } from './frame.ts';
import { needsDaylight } from './opening.ts';
import type { Slot, Timeline } from './timeline.ts';
import type { Waypoint } from './travel.ts';

/** A gap this long is worth telling the traveller about. */
const FREE_MINUTES = 25;
const ROOM_READY = 15 * 60;
const LATE_MORNING = 11 * 60;

export function placeOf({ name, lat, lon }: Spot): Place {
  return { name, lon, lat, osmId: null };
}

export const mealOf = ({ id }: Stop): MealName => (id.endsWith('lunch') ? 'lunch' : 'dinner');

function sightDetails(sight: Sight, next?: Slot): Stop['sight'] {
  const { category, hours, closedOn, origin } = sight;
  const isBroken = next?.kind === 'meal' && next.visitLeft > 0;
  return {
    category,
    hours,
    closedOn,
    needsDaylight: needsDaylight(sight),
    resumes: isBroken ? { start: clockOf(next.end), end: clockOf(next.end + next.visitLeft) } : undefined,
    unconfirmed: origin === 'model' || undefined,
  };
}

function openingWords(
  { arrives, leaves, free }: Frame,
  isFree: boolean,
  { arrival, request, destination, asked }: Setting,
) {
  const where = destination.base.name;
  if (request.days === 1) return { title: `Start in ${where}`, note: '' };
  if (arrives && arrival) {
    const title = `Check in at ${asked.hotel && !where.includes(asked.hotel) ? asked.hotel : `your stay in ${where}`}`;
    if (arrival.reachesBase < arrival.atBase)
      return { title, note: `You get here at about ${clockOf(arrival.reachesBase + DAY_MINUTES)} on the day before.` };
    return { title, note: free.from < ROOM_READY ? 'If the room is not ready, leave your bags.' : '' };
  }
  if (leaves)
    return { title: isFree ? 'Free morning, then check out' : 'Check out', note: 'Leave your bags at the desk.' };
  return { title: isFree ? `Free morning in ${where}` : `Set out from ${where}`, note: '' };
}

function closingWords({ leaves }: Frame, { request, destination }: Setting) {
  if (leaves && request.days > 1) return { title: 'Pick up your bags', note: '' };
  return { title: `${request.days === 1 ? 'Finish in' : 'Back to'} ${destination.base.name}`, note: '' };
}

/** A day's time at the destination as stops and legs, from the base and back to it. Prices come later. */
export function stopsOf(timeline: Timeline, frame: Frame, setting: Setting): { stops: Stop[]; legs: Leg[] } {
  const { stay, index, arrives, leaves } = frame;
  if (!stay) return { stops: [], legs: [] };
  const { base, timeZone } = setting.destination;
  const next = setting.departure?.role === 'onward' ? setting.departure.to.name : undefined;
  const { slots, setsOut, returns } = timeline;

  function stop(
    id: string,
    kind: Stop['kind'],
    spot: Spot,
    start: number,
    end: number,
    words: Pick<Stop, 'title' | 'note'>,
  ): Stop {
    return {
      id,
      kind,
      ...words,
      place: placeOf(spot),
      start: clockOf(start),
      end: clockOf(end),
      timeZone,
      stay: setting.stay,
      priceBase: null,
    };
  }
  const idOf = (role: string) =>
    `day${index + 1}-${arrives && setting.stay > 0 ? `stay${setting.stay + 1}-` : ''}${role}`;

  function stopFor(slot: Slot, at: number): Stop {
    const { start, end } = slot;
    if (slot.kind === 'sight') {
      const { id, name, note } = slot.at;
      return {
        ...stop(id, 'sight', slot.at, start, end, { title: name, note }),
        sight: sightDetails(slot.at, slots[at + 1]),
      };
    }
    if (slot.kind === 'appointment') {
      const { id, appointment } = slot.at;
      const overrun = start + appointment.minutes > end && `It goes on until ${clockOf(start + appointment.minutes)}.`;
      const note = ['Your appointment.', overrun].filter(Boolean).join(' ');
      const spot = { ...slot.at, name: appointment.where ?? slot.at.name };
      return { ...stop(id, 'sight', spot, start, end, { title: appointment.title, note }), appointment: true };
    }
    if (slot.kind === 'meal')
      return stop(idOf(slot.meal), 'meal', slot.at, start, end, {
        title: slot.at.title,
        note: slot.visitLeft
          ? `${mealNote('', setting.request.diets)} Then the visit goes on until ${clockOf(end + slot.visitLeft)}.`.trim()
          : slot.at.note,
      });
    const title = `${start < 16 * 60 && end - start >= 180 ? 'Free afternoon' : 'Free time'} in ${base.name}`;
    return stop(idOf(`rest${at}`), 'lodging', base, start, end, { title, note: '' });
  }

  const morning = Math.min(frame.free.from, setsOut, stay.until) - AT_BASE_MINUTES;
  const opens = arrives ? stay.from : Math.max(0, morning);
  if (slots.length === 0) {
    const ends = leaves ? stay.until : Math.min(LAST_MINUTE, opens + 2 * AT_BASE_MINUTES);
    const words = leaves
      ? { title: 'Check out', note: next ? `Take your luggage with you to ${next}.` : '' }
      : openingWords(frame, false, setting);
    return { stops: [stop(idOf('base'), 'lodging', base, opens, ends, words)], legs: [] };
  }

  const isFree = setsOut >= LATE_MORNING && opens < LATE_MORNING;
  const first = stop(
    idOf('start'),
    'lodging',
    base,
    arrives || isFree ? opens : setsOut - AT_BASE_MINUTES,
    setsOut,
    openingWords(frame, isFree, setting),
  );
  const last = stop(
    idOf('end'),
    'lodging',
    base,
    returns,
    leaves ? stay.until : returns + AT_BASE_MINUTES,
    closingWords(frame, setting),
  );
  if (leaves && stay.until - returns >= 60) last.title = `Free time in ${base.name}`;

  if (arrives && setsOut - opens >= 120) first.note = `${first.note} The time after that is free.`.trim();

  const path: { at: Waypoint; start: number; end: number; visitLeft?: number }[] = [
    { at: base, start: opens, end: setsOut },
    ...slots,
    { at: base, start: returns, end: returns },
  ];
  const legs = path.slice(1).map((to, at): Leg => {
    const from = path[at] as (typeof path)[number];
    const leg = frame.leg(from.at, to.at);
    const spare = Math.floor((to.start - from.end - leg.minutes) / 5) * 5;
    if (from.visitLeft) return { ...leg, note: `leave at ${clockOf(from.end + from.visitLeft)}` };
    return { ...leg, note: spare >= FREE_MINUTES ? `${formatDuration(spare)} free` : undefined };
  });
  return { stops: [first, ...slots.map(stopFor), last], legs };
}
