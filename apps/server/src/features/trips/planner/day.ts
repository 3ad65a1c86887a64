import { dateAfter, minutesOf, type Leg, type Stop, type TripDay } from '@visual-ai-answer/contract';
import type { Sight } from '../destination/types.ts';
import { journeyOn } from '../journey/stops.ts';
import { dayOf } from '../journey/timetable.ts';
import type { Setting } from './frame.ts';
import { sightsIn, type Stretch } from './stay.ts';
import { stopsOf } from './stops.ts';

/** The areas where most of the day is spent, or else its best sight. */
function titleOf(sights: Sight[]): string {
  const weightOf = (members: Sight[]) =>
    members.reduce((sum, { minutes, rank, area }) => sum + (area ? minutes / (1 + rank / 10) : 1 / (1 + rank) ** 2), 0);
  const areas = [...Map.groupBy(sights, ({ area, name }) => area ?? name)]
    .map(([name, members]) => ({ name, weight: weightOf(members) }))
    .sort((a, b) => b.weight - a.weight);
  const [main, second] = areas;
  const both = `${main?.name} and ${second?.name}`;
  const namesBoth =
    main && second && second.weight > main.weight / 3 && both.length <= 40 && both.split(/ and |&/).length === 2;
  return namesBoth ? both : (main?.name ?? '');
}

/** A second day in an area is named after its longest visit instead. */
export function withOwnTitles(days: TripDay[]): TripDay[] {
  const minutesAt = ({ start, end, sight }: Stop) => minutesOf(sight?.resumes?.end ?? end) - minutesOf(start);
  return days.map((day) => {
    const [longest] = day.stops.filter(({ sight }) => sight).sort((a, b) => minutesAt(b) - minutesAt(a));
    const isTaken = days.slice(0, day.index).some(({ title }) => title === day.title);
    return isTaken && longest ? { ...day, title: longest.title } : day;
  });
}

function headingOf(index: number, stretches: Stretch[], settings: Setting[]): Pick<TripDay, 'kind' | 'title'> {
  const [first, last] = [stretches[0], stretches.at(-1)];
  if (!first || !last) {
    const next = settings.find(({ lastDay }) => lastDay >= index);
    if (!next) return { kind: 'travel', title: 'The journey home' };
    const hasSetOff = next.arrival && dayOf(next.arrival.leaves) <= index;
    return { kind: 'travel', title: hasSetOff ? `On the way to ${next.destination.name}` : 'Too late to set off' };
  }

  const sights = stretches.flatMap(sightsIn);
  const kind = sights.length === 0 ? 'free' : sights.some(({ reach }) => reach) ? 'excursion' : 'sights';
  const { destination, request } = last.setting;
  if (first !== last) return { kind, title: `${first.setting.destination.name} to ${destination.name}` };
  if (sights.length > 0) return { kind, title: titleOf(sights) };
  if (last.frame.leaves && request.days > 1) return { kind, title: `Leaving ${destination.name}` };
  if (last.frame.arrives && request.days > 1) return { kind, title: `Arriving in ${destination.name}` };
  return { kind, title: `A free day in ${destination.name}` };
}

function warningsOf(stretch: Stretch): string[] {
  const { holiday, isChristmas } = stretch.frame;
  const advice = isChristmas
    ? 'Most sights close and little transport runs, so the day is spent outdoors. Book meals ahead.'
    : 'Check what is open, and expect crowds or less transport.';
  return [
    holiday && `${holiday} is a public holiday. ${advice}`,
    sightsIn(stretch).some(({ origin }) => origin === 'model') &&
      'Places marked unconfirmed were suggested by AI. Check that they exist before you go.',
  ].filter((warning) => typeof warning === 'string');
}

/** On a day with sights in two towns, from the earlier sunrise to the later sunset. */
function daylightOf(stretches: Stretch[]): TripDay['daylight'] {
  const seen = stretches.filter((stretch) => stretch === stretches.at(-1) || sightsIn(stretch).length > 0);
  const times = seen.flatMap(({ frame: { daylight } }) => (daylight ? [daylight.sunrise, daylight.sunset] : [])).sort();
  const [sunrise, sunset] = [times[0], times.at(-1)];
  return sunrise && sunset && times.length === 2 * seen.length ? { sunrise, sunset } : undefined;
}

/** Joins a day's time at each base to its journeys. Tips and prices come later. */
export function dayFrom(index: number, settings: Setting[], all: Stretch[], tripId: string): TripDay {
  const stretches = all.filter(({ frame }) => frame.index === index && frame.stay);
  const stops: Stop[] = [];
  const legs: Leg[] = [];
  let fromTerminal: Leg | undefined;

  function travel(journey: ReturnType<typeof journeyOn>): void {
    if (!journey) return;
    if (stops.length > 0 && journey.before) legs.push(journey.before);
    stops.push(journey.stop);
    fromTerminal = journey.after;
  }
  for (const { stay, arrival, departure } of settings) {
    travel(arrival && journeyOn(index, arrival, stay));
    const stretch = stretches.find(({ setting }) => setting.stay === stay);
    if (stretch) {
      const inTown = stopsOf(stretch.timeline, stretch.frame, stretch.setting);
      legs.push(...(fromTerminal ? [fromTerminal] : []), ...inTown.legs);
      stops.push(...inTown.stops);
    }
    if (departure?.role === 'back') travel(journeyOn(index, departure, stay));
  }

  const walkKm = legs.reduce((sum, { mode, km }) => sum + (mode === 'walk' ? km : 0), 0);
  return {
    ...{ tripId, index, stops, legs },
    ...headingOf(index, stretches, settings),
    date: dateAfter((settings[0] as Setting).request.startDate, index),
    daylight: daylightOf(stretches),
    photo: null,
    walkKm: Math.round(walkKm * 10) / 10,
    tips: [],
    warnings: [...new Set(stretches.flatMap(warningsOf))],
  };
}

/** The days that end at a base or lead to it. The last base has the way home too. */
export function daysAt({ stay }: Setting, settings: Setting[], days: TripDay[]): TripDay[] {
  const ownerOf = ({ index }: TripDay) =>
    settings.findLast(({ firstDay, lastDay }) => firstDay <= index && index <= lastDay) ??
    settings.find(({ firstDay }) => firstDay > index) ??
    settings.at(-1);
  return days.filter((day) => ownerOf(day)?.stay === stay);
}
