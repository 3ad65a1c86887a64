import type { TripRequest } from '@visual-ai-answer/contract';

type Party = Pick<TripRequest, 'travelers' | 'childAges' | 'withChildren'>;

export const USUAL_CHILD_AGE = 8;
const SHARES_ROOM_UNDER = 12;
const CHILDREN_PER_ROOM = 2;
/** A child's bed, against the price of a double room. Those under six sleep for nothing. */
const EXTRA_BED = { fromAge: 6, share: 0.25 };

/** The usual share of an adult's price, under each age. */
const childRates = {
  ticket: { 6: 0, 12: 0.5, 18: 0.7 },
  meal: { 2: 0, 12: 0.5 },
  fare: { 5: 0, 12: 0.5 },
  flight: { 2: 0.1, 12: 0.85 },
};

/** The children's ages. "With children" and no ages means all but two of the party, or at least one. */
export function childrenOf({ travelers, childAges = [], withChildren }: Party): number[] {
  if (childAges.length > 0 || !withChildren) return childAges;
  return Array.from({ length: Math.max(1, travelers - 2) }, () => USUAL_CHILD_AGE);
}

const payingChildren = (party: Party) => childrenOf(party).slice(0, party.travelers - 1);

/** How many adult prices the party pays. */
export function adultPrices(party: Party, kind: keyof typeof childRates): number {
  const rateAt = (age: number) => Object.entries(childRates[kind]).find(([under]) => age < Number(under))?.[1] ?? 1;
  return payingChildren(party).reduce((sum, age) => sum - 1 + rateAt(age), party.travelers);
}

/** Two to a room, and younger children with their parents. `doubles` is the price, in double rooms. */
export function roomsOf(party: Party): { rooms: number; doubles: number; isFamily: boolean } {
  const young = payingChildren(party).filter((age) => age < SHARES_ROOM_UNDER);
  const rooms = Math.max(
    Math.ceil((party.travelers - young.length) / 2),
    Math.ceil(party.travelers / (2 + CHILDREN_PER_ROOM)),
  );
  const needBeds = party.travelers - young.filter((age) => age < EXTRA_BED.fromAge).length;
  const doubles = rooms + Math.max(0, needBeds - 2 * rooms) * EXTRA_BED.share;
  return { rooms, doubles, isFamily: party.travelers > 2 * rooms };
}
