import {
  counted,
  daysBetween,
  formatDuration,
  isSamePlace,
  listed,
  type Choices,
  type Conflict,
  type TripDay,
} from '@visual-ai-answer/contract';
import { placeKey } from '../../../engine/places/names.ts';
import type { Places } from '../../../engine/places/places.ts';
import { withParts, type Spot } from '../destination/types.ts';
import { gatewayOf } from '../journey/links.ts';
import { dayOf } from '../journey/timetable.ts';
import { appointmentId } from './appointments.ts';
import type { Setting } from './frame.ts';
import type { Itinerary } from './itinerary.ts';
import { sightsIn, type Stretch } from './stay.ts';

/** More than this between a day's stops is not little walking. */
const LITTLE_WALKING_KM = 3;

export const dayWith = (place: Spot, days: TripDay[]) =>
  days.find(({ stops }) => stops.some((stop) => stop.sight && isSamePlace(stop.place, place)));

/** A day out that was put on a day is there if its sights are. */
const dayOfChoice = (place: Spot, days: TripDay[]) =>
  (dayWith(place, days) ?? days.find(({ kind, title }) => kind === 'excursion' && title === place.name))?.index;

function* stayConflicts(settings: Setting[], places: Places): Generator<Conflict> {
  for (const { asked, destination, firstNight, lastDay } of settings) {
    if (asked.nights === undefined || asked.nights === lastDay - firstNight) continue;
    const total = counted(
      settings.reduce((sum, each) => sum + each.lastDay - each.firstNight, 0),
      'night',
    );
    const message = `${destination.name} has ${counted(lastDay - firstNight, 'night')} instead of ${asked.nights}: the dates and journeys leave ${total} in all.`;
    yield { about: 'nights', message };
  }
  const [first, last] = [settings[0], settings.at(-1)] as [Setting, Setting];
  const unused = (time: string, { destination }: Setting) =>
    `Your time of ${time} is not used, as ${destination.name} is your origin.`;
  const { arrivalTime, departureTime } = first.request;
  if (arrivalTime && !first.arrival) yield { about: 'arrivalTime', message: unused(arrivalTime, first) };
  if (departureTime && !last.departure) yield { about: 'departureTime', message: unused(departureTime, last) };
  const ends = [
    ['arrivalAirport', first, first.arrival?.to.airport],
    ['departureAirport', last, last.departure?.from.airport],
  ] as const;
  for (const [about, { request, destination }, used] of ends) {
    const name = request[about];
    if (!name || (used && used.code === gatewayOf(places, name, destination.center)?.code)) continue;
    const instead = used ? `uses ${used.name}` : 'has no flight';
    yield {
      about,
      message: `No flight by way of “${name}” was found for ${destination.name}, so the plan ${instead}.`,
    };
  }
}

/** All that the traveller asked for and the plan does not keep. It is read off the finished plan, so no step can hide it. */
export function* conflictsOf(
  days: TripDay[],
  { settings, mustSees, conflicts }: Itinerary,
  places: Places,
): Generator<Conflict> {
  const { request } = settings[0] as Setting;
  const stops = days.flatMap((day) => day.stops);
  yield* conflicts;
  yield* stayConflicts(settings, places);
  if (days[0]?.stops.length === 0)
    yield { about: 'startDate', message: 'It is too late to set off today, so the plan begins on day 2.' };

  for (const { name, sight } of mustSees) {
    const isDayOutThere = stops.some(({ id }) => id === sight.partOf) || dayOfChoice(sight, days) !== undefined;
    if (isDayOutThere || withParts(sight).some((part) => dayWith(part, days))) continue;
    const remedy = sight.reach ? ' It needs a whole day.' : '';
    yield {
      about: 'mustSee',
      message: `“${name}” is left out: it is closed on these days or does not fit in them.${remedy}`,
    };
  }
  for (const [at, { title, date }] of (request.appointments ?? []).entries()) {
    if (stops.some(({ id }) => id === appointmentId(at))) continue;
    const day = days[daysBetween(request.startDate, date)];
    const reason = day
      ? `on day ${day.index + 1} it cannot be reached in time, or clashes with a journey, another appointment or midnight`
      : 'its date is not in the trip';
    yield { about: 'appointments', message: `“${title}” is left out: ${reason}.` };
  }
  for (const { place, day } of request.choices?.placed ?? []) {
    const now = dayOfChoice(place, days);
    const fate = now === undefined ? 'is left out' : `is now on day ${now + 1}`;
    if (now !== day)
      yield {
        about: 'choices',
        message: `${place.name}, which you put on day ${day + 1}, does not fit there and ${fate}.`,
      };
  }
  for (const { day, pace } of request.choices?.paces ?? []) {
    if (day >= days.length)
      yield { about: 'choices', message: `The trip no longer has the day ${day + 1} that you made ${pace}.` };
  }
  const far = request.littleWalking ? days.filter(({ walkKm }) => walkKm > LITTLE_WALKING_KM) : [];
  if (far.length > 0) {
    const message = `Day ${listed(far.map(({ index }) => String(index + 1)))} still has a lot of walking. Remove a stop, or take a taxi.`;
    yield { about: 'littleWalking', message };
  }
}

/** A must-see that the plan calls something else may have been misread. */
export function readingsOf({ mustSees }: Itinerary): string[] {
  return mustSees
    .filter(({ name, sight }) => !placeKey(sight.name).includes(placeKey(name)))
    .map(({ name, sight }) => `“${name}” is taken to be ${sight.name}.`);
}

/** A choice that a plan could not keep is named once, and then forgotten. */
export function choicesKept({ removed, placed, paces }: Choices, days: TripDay[]): Choices {
  return {
    removed,
    placed: placed?.filter(({ place, day }) => dayOfChoice(place, days) === day),
    paces: paces?.filter(({ day }) => day < days.length),
  };
}

export function warningsOf(stretches: Stretch[], settings: Setting[]): string[] {
  const { request, arrival } = settings[0] as Setting;
  const home = settings.at(-1)?.departure;
  const daysLate = home ? dayOf(home.arrives) - (request.days - 1) : 0;
  const travelMinutes = settings.reduce((sum, { departure }) => sum + (departure?.minutes ?? 0), arrival?.minutes ?? 0);

  function freeDaysAt({ stay, destination }: Setting) {
    const { length } = stretches.filter((stretch) => {
      const { frame, setting } = stretch;
      const isWhole = frame.stay?.from === 0 && !frame.arrives && !frame.leaves && frame.appointments.length === 0;
      return setting.stay === stay && isWhole && !frame.isFree && sightsIn(stretch).length === 0;
    });
    if (length === 0 || request.choices?.removed?.length) return undefined;
    return `${length === 1 ? 'One day is' : `${length} days are`} left free: no more places worth a visit are known in ${destination.name}.`;
  }
  const unplaced = stretches.flatMap(sightsIn).flatMap(({ isUnplaced, name }) => (isUnplaced ? name : []));
  return [
    ...new Set(settings.flatMap(({ destination }) => destination.warnings)),
    unplaced.length > 0 && `The map shows only roughly where to find ${listed(unplaced)}.`,
    arrival &&
      arrival.arrives < 0 &&
      'You cross the date line and arrive on the date before you left. Book the room from that night, which is in the total.',
    stretches.some(({ frame }) => frame.isDark) &&
      'The sun barely rises at this time of year, if at all, so sights outdoors are planned for the hours around noon.',
    stretches.some(({ frame }) => frame.isHot) &&
      'It is usually very hot at this time of year, so walks are short and sights outdoors come early or late where they can.',
    daysLate > 0 && `You get home ${daysLate === 1 ? 'the day' : `${daysLate} days`} after the last day.`,
    travelMinutes > request.days * 6 * 60 &&
      `The journey takes about ${formatDuration(travelMinutes)} in all, much of this trip.`,
    ...settings.map(freeDaysAt),
  ].filter((warning) => typeof warning === 'string');
}
