import { formatDuration, minutesOf, type Leg, type Stop, type TripDay } from '@visual-ai-answer/contract';
import type { Sight } from '../destination/types.ts';
import { journeyStops } from '../journey/stops.ts';
import type { Frame, Setting } from './frame.ts';
import { stopsOf } from './stops.ts';
import type { Timeline } from './timeline.ts';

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

function headingOf(
  sights: Sight[],
  frame: Frame,
  { destination, journey, request }: Setting,
): Pick<TripDay, 'kind' | 'title'> {
  if (sights.length > 0) return { kind: sights[0]?.reach ? 'excursion' : 'sights', title: titleOf(sights) };
  const isLast = frame.index === request.days - 1;
  if (!frame.stay) return { kind: 'travel', title: isLast ? 'The journey home' : `On the way to ${destination.name}` };
  if (journey && isLast && request.days > 1) return { kind: 'free', title: `Leaving ${destination.name}` };
  if (frame.arrives && request.days > 1) return { kind: 'free', title: `Arriving in ${destination.name}` };
  return { kind: 'free', title: `A free day in ${destination.name}` };
}

function warningsOf(sights: Sight[], { holiday, isChristmas }: Frame): string[] {
  const advice = isChristmas
    ? 'Most sights close and little transport runs, so the day is spent outdoors. Book meals ahead.'
    : 'Check what is open, and expect crowds or less transport.';
  return [
    holiday && `${holiday} is a public holiday. ${advice}`,
    sights.some(({ origin }) => origin === 'model') &&
      'Places marked unconfirmed were suggested by AI. Check that they exist before you go.',
  ].filter((warning) => typeof warning === 'string');
}

/** Joins a day's timeline to the journey there and back. Tips and prices come later. */
export function dayFrom(timeline: Timeline, frame: Frame, tripId: string, setting: Setting): TripDay {
  const { index, date, daylight } = frame;
  const { journey, request, destination } = setting;
  const inTown = stopsOf(timeline, frame, setting);
  const transfers = journey && journeyStops(journey, request, destination);
  const [before, after] = [transfers?.before(index) ?? [], transfers?.after(index) ?? []];
  const stops = [...before, ...inTown.stops, ...after];

  const legs: Leg[] = [...inTown.legs];
  if (journey && inTown.stops.length > 0) {
    const { baseLeg, checkInMinutes, exitMinutes } = journey;
    const landing =
      index === 0 && exitMinutes > 0 ? `${formatDuration(exitMinutes)} for the terminal first` : undefined;
    const early = checkInMinutes > 0 ? `Be there ${formatDuration(checkInMinutes)} early` : undefined;
    if (before.length > 0) legs.unshift({ ...baseLeg, note: landing });
    if (after.length > 0) legs.push({ ...baseLeg, note: early });
  }

  const sights = timeline.slots.flatMap((slot) => (slot.kind === 'sight' ? slot.at : []));
  const walkKm = legs.reduce((sum, { mode, km }) => sum + (mode === 'walk' ? km : 0), 0);
  return {
    ...{ tripId, index, date, daylight, stops, legs },
    ...headingOf(sights, frame, setting),
    photo: null,
    walkKm: Math.round(walkKm * 10) / 10,
    tips: [],
    warnings: warningsOf(sights, frame),
  };
}
