import { foundPlaceSchema, type FoundPlace } from '@visual-ai-answer/contract';
import { locateDevice } from '../platform/location';
import type { Api } from './api/client.ts';
import { fail, invalid, type Result } from './api/failure.ts';

/** Asks for the device's location, which only the app's own server sees. `instead` says what to do without it. */
export async function nearestTown(api: Api, instead: string): Promise<Result<FoundPlace>> {
  const point = await locateDevice();
  if (point === 'refused') return fail(invalid(`Location access is off. ${instead}`));
  if (point === 'unavailable') return fail(invalid(`Your location could not be found. ${instead}`));
  // To about a kilometre: the server need not learn the street.
  const query = { lat: point.lat.toFixed(2), lon: point.lon.toFixed(2) };
  return api.request('/places/nearest', { query, schema: foundPlaceSchema });
}
