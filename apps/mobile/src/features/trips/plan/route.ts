import { minutesOf, type Point, type Stop, type TripDay } from '@visual-ai-answer/contract';
import type { Marker } from '../../../platform/map/types';

/** More pins than this hide each other on a phone. */
const MAX_TRIP_PINS = 28;

export const sightsOf = (day: TripDay) => day.stops.filter(({ kind, appointment }) => kind === 'sight' && !appointment);

/** Sights are numbered through their day. Other stops have no number. */
export function numberOf(day: TripDay, stop: Stop): number | undefined {
  return sightsOf(day).indexOf(stop) + 1 || undefined;
}

const pointOf = ({ place: { lat, lon } }: Stop): Point => ({ lat, lon });
const samePoint = (a: Point, b: Point) => a.lat === b.lat && a.lon === b.lon;

/** The day in one town: journeys are left off, and a moving day shows the town of its last sight. */
export function mapOfDay(day: TripDay): { markers: Marker[]; route: Point[] } {
  const town = (sightsOf(day).at(-1) ?? day.stops.at(-1))?.stay;
  const inTown = day.stops.filter(({ kind, stay }) => kind !== 'transfer' && stay === town);
  const sights = sightsOf({ ...day, stops: inTown });
  const kinds = inTown.map(({ kind }) => kind);
  // With the base in view, the sights of a day out would shrink to one pin.
  const stops =
    day.kind === 'excursion' && sights.length > 1
      ? inTown.slice(kinds.indexOf('sight'), kinds.lastIndexOf('sight') + 1)
      : inTown;
  const base = stops.find(({ kind }) => kind === 'lodging');
  const markers: Marker[] = sights.map((stop) => ({
    ...pointOf(stop),
    label: stop.title,
    number: numberOf(day, stop),
  }));
  if (base) markers.unshift({ ...pointOf(base), label: base.place.name });
  for (const stop of stops.filter(({ kind, appointment }) => kind === 'meal' || appointment)) {
    const point = pointOf(stop);
    if (!markers.some((marker) => samePoint(marker, point))) markers.unshift({ ...point, label: stop.title });
  }
  return { markers, route: stops.map(pointOf) };
}

/** Each day's longest visits, numbered by their day. A day out of town would shrink the town to one pin. */
export function pinsOfTrip(all: TripDay[]): Marker[] {
  const days = all.filter(({ kind }) => kind !== 'excursion');
  const length = ({ start, end }: Stop) => minutesOf(end) - minutesOf(start);
  return days.flatMap((day) =>
    sightsOf(day)
      .sort((a, b) => length(b) - length(a))
      .slice(0, Math.floor(MAX_TRIP_PINS / days.length))
      .map((stop) => ({ ...pointOf(stop), label: stop.title, number: day.index + 1 })),
  );
}
