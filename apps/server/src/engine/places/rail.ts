import { distanceKm, type Point } from '@visual-ai-answer/contract';
import { KM_PER_DEGREE } from './around.ts';

export const frequencies = ['hourly', 'regular', 'sparse'] as const;

export interface Station extends Point {
  name: string;
  /** To get from one train to another, where that means crossing the city. */
  change?: number;
}

export interface RailNetwork {
  stations: Station[];
  /** A stop has the index of its station, and its minutes from the start of the line. */
  lines: { frequency: (typeof frequencies)[number]; stops: { station: number; minutes: number }[] }[];
}

/** A station that a journey can begin or end at, and the time between it and the place itself. */
export interface Access {
  station: Station;
  minutes: number;
}

export interface RailJourney {
  minutes: number;
  /** Where one boards, changes and gets off. */
  stations: Station[];
}

const CHANGE_MINUTES = 8;
/** Each of the two trains adds this to the wait at a change. */
const waitMinutes = { hourly: 6, regular: 15, sparse: 35 };

function ridesOf({ stations, lines }: RailNetwork) {
  const rides = new Map(stations.map((station) => [station, [] as { to: Station; minutes: number; wait: number }[]]));
  for (const { frequency, stops } of lines) {
    const calls = stops.map(({ station, minutes }) => ({ station: stations[station] as Station, minutes }));
    for (const from of calls) {
      for (const to of calls.filter((other) => other !== from)) {
        const minutes = Math.abs(to.minutes - from.minutes);
        rides.get(from.station)?.push({ to: to.station, minutes, wait: waitMinutes[frequency] });
      }
    }
  }
  return rides;
}

export function railOf(network: RailNetwork) {
  const rides = ridesOf(network);

  /** Dijkstra's search over the moments at which one is ready to board at each station. */
  function fastestTrains(starts: Access[], ends: Access[]): RailJourney | undefined {
    const open = new Map(starts.map(({ station, minutes }) => [station, { minutes, stations: [station] }]));
    const lastStretch = new Map(ends.map(({ station, minutes }) => [station, minutes]));
    const settled = new Set<Station>();
    let best: RailJourney | undefined;

    while (open.size > 0) {
      const [station, ready] = open.entries().reduce((a, b) => (b[1].minutes < a[1].minutes ? b : a));
      if (best && ready.minutes >= best.minutes) break;
      open.delete(station);
      settled.add(station);
      for (const { to, minutes, wait } of rides.get(station) ?? []) {
        // One sets out in time for the first train, however rare it is.
        const arrives = ready.minutes + (ready.minutes > 0 ? wait : 0) + minutes;
        const total = arrives + (lastStretch.get(to) ?? Infinity);
        if (total < (best?.minutes ?? Infinity) && !ready.stations.includes(to)) {
          best = { minutes: total, stations: [...ready.stations, to] };
        }
        const boards = arrives + wait + (to.change ?? CHANGE_MINUTES);
        if (!settled.has(to) && boards < (open.get(to)?.minutes ?? Infinity)) {
          open.set(to, { minutes: boards, stations: [...ready.stations, to] });
        }
      }
    }
    return best;
  }

  return {
    fastestTrains,
    /** Nearest first. */
    stationsAround: (point: Point, withinKm: number) =>
      network.stations
        .filter(({ lat }) => Math.abs(lat - point.lat) * KM_PER_DEGREE <= withinKm)
        .map((station) => ({ station, km: distanceKm(point, station) }))
        .filter(({ km }) => km <= withinKm)
        .sort((a, b) => a.km - b.km),
  };
}
