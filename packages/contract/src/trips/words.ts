import { shortName } from './place.ts';
import type { Transfer } from './plan.ts';
import type { TripRequest } from './request.ts';

export const counted = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** "A, B and C". Hermes has no `Intl.ListFormat`. */
export function listed(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** "Rome", "Tokyo, Kyoto and Osaka", "Lisbon to Madrid", or the country that the stays were proposed for. */
export function tripName({ destination, stays = [] }: Pick<TripRequest, 'destination' | 'stays'>): string {
  const names = [...new Set(stays.map(({ place }) => shortName(place)))];
  if (!names.includes(shortName(destination))) return shortName(destination);
  return names.length > 3 ? `${names[0]} to ${names.at(-1)}` : listed(names);
}

export const tripTitle = (request: TripRequest) => `${tripName(request)}, ${counted(request.days, 'day')}`;

export function partyInWords({ travelers, childAges = [] }: Pick<TripRequest, 'travelers' | 'childAges'>): string {
  if (childAges.length === 0) return counted(travelers, 'traveler');
  return `${counted(travelers - childAges.length, 'adult')}, ${counted(childAges.length, 'child', 'children')}`;
}

const ways = { air: 'by air', rail: 'by train', road: 'by car', ferry: 'by ferry', walk: 'on foot' };

export const wayInWords = ({ mode, isBus }: Pick<Transfer, 'mode' | 'isBus'>) => (isBus ? 'by bus' : ways[mode]);
