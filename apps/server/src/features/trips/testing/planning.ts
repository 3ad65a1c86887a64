import { join } from 'node:path';
import type { Place, Stop, TripDay, TripRequest } from '@visual-ai-answer/contract';
import { openPlaces } from '../../../engine/places/places.ts';
import { bundledRates } from '../../../engine/exact/rates.ts';
import { fromData } from '../destination/from-data.ts';
import { fromGuide, guideFor } from '../destination/from-guide.ts';
import { surroundingsOf } from '../destination/surroundings.ts';
import type { Destination } from '../destination/types.ts';
import { solve } from '../planner/solve.ts';
import { findBases } from '../planning.ts';
import { chooseStays } from '../stays.ts';

const folder = join(import.meta.dirname, '../../../../../../.cache/reference');

/** The planner on the bundled data, without a server, a pack or a network. */
export async function openPlanner() {
  const config = { CACHE_DIR: folder, DATA_DIR: folder, PACK_DIR: undefined };
  const places = await openPlaces({ config, log: console, now: () => new Date(), onClose: () => {} });

  function place(name: string): Place {
    const found = places.named(name);
    if (!found) throw new Error(`${name} is not in the gazetteer`);
    return found;
  }

  function destinationAt(asked: Place): Destination {
    const entry = guideFor(places, asked);
    return entry ? fromGuide(entry, asked, places) : fromData(surroundingsOf(places, asked), [], places, bundledRates);
  }

  /** Three balanced days for two from Tuesday 14 May 2030, unless changed. */
  function requestFor(from: string, to: string, changes: Partial<TripRequest> = {}): TripRequest {
    const usual = { startDate: '2030-05-14', days: 3, travelers: 2, pace: 'balanced', currency: 'USD' } as const;
    return { origin: place(from), destination: place(to), ...usual, ...changes };
  }

  async function solveFor(request: TripRequest, destination?: Destination, notBefore?: number) {
    const bases = await findBases(
      (passedOver) => chooseStays(request, places, passedOver),
      (place) => destination ?? destinationAt(place),
    );
    return (await solve({ ...bases, id: 'trip', request, places, rates: bundledRates, notBefore })).plan;
  }

  const plan = (from: string, to: string, changes?: Partial<TripRequest>) => solveFor(requestFor(from, to, changes));
  return { places, place, destinationAt, requestFor, solveFor, plan };
}

export function stopsOfKind(kind: Stop['kind'], days: (TripDay | undefined)[]): Stop[] {
  return days.flatMap((day) => day?.stops.filter((stop) => stop.kind === kind) ?? []);
}

export function sightNames(days: (TripDay | undefined)[]): string[] {
  return stopsOfKind('sight', days).map(({ title }) => title);
}
