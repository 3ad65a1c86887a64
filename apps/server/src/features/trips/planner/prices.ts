import {
  rateBetween,
  roundMoney,
  type CostCategory,
  type Leg,
  type Rates,
  type Stop,
  type TripDay,
} from '@visual-ai-answer/contract';
import { everySight, type Sight } from '../destination/types.ts';
import type { Setting } from './frame.ts';

type Price = Pick<Stop, 'priceBase' | 'cost'>;

const SEATS_IN_CAR = 4;
/** A taxi's starting fare, as kilometres. */
const FLAG_FALL_KM = 2.5;
/** A day's car hire with fuel, against a night's room. */
const CAR_HIRE_SHARE = 0.45;
/** A ferry, or a train to the airport, against a ride in town. */
const LONG_RIDE_FARES = 3;
const LONG_RIDE_KM = 20;

const counted = (count: number, one: string, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

/** Two significant digits, since more would claim a precision that an estimate lacks. */
export function roughly(amount: number): number {
  return Number(amount.toPrecision(2));
}

export function priceNotesOf({ request, destination, journey }: Setting): string[] {
  return [
    `All prices are estimates for ${counted(request.travelers, 'traveler')}${request.withChildren ? ', at adult rates' : ''}.`,
    request.days > 1 && 'The stay is mid-range, with two people to a room.',
    !journey && request.days > 1 && 'There is no journey to pay for. If you sleep at home, leave out the stay.',
    !destination.inGuide && 'Meals, fares and the stay are worked out from the country’s price level.',
    'Breakfast, shopping, insurance, visas and fees that are not known are left out.',
  ].filter((note) => typeof note === 'string');
}

/** Gives every stop its price. It reads only the stops and legs, so an edited trip is priced the same way. */
export function withPrices(days: TripDay[], setting: Setting, rates: Rates): TripDay[] {
  const { request, destination, journey } = setting;
  const { costs, currency } = destination;
  const { travelers } = request;
  const cars = Math.ceil(travelers / SEATS_IN_CAR);
  const rooms = Math.ceil(travelers / 2);
  const sights = new Map(everySight(destination).map((sight) => [sight.id, sight]));
  const ticketsHeld = new Set<string>();

  function price(category: CostCategory, amount: number, basis: string): Price {
    return { priceBase: roundMoney(amount, currency), cost: { category, basis } };
  }
  function each(category: CostCategory, perPersonBase: number, basis: string): Price {
    return { priceBase: roundMoney(perPersonBase * travelers, currency), cost: { category, basis, perPersonBase } };
  }

  function ticket(sight?: Sight): Price {
    const main = sights.get(sight?.ticketWith ?? '') ?? sight;
    if (main?.fee === undefined) return { priceBase: null, cost: { category: 'tickets', basis: 'Fee not known' } };
    if (ticketsHeld.has(main.id))
      return { priceBase: 0, cost: { category: 'tickets', basis: 'Same ticket as earlier', included: true } };
    ticketsHeld.add(main.id);
    return each('tickets', main.fee, main.fee === 0 ? 'Free' : counted(travelers, 'ticket'));
  }

  function fareOf({ mode, km }: Leg): number {
    if (mode === 'taxi') return (FLAG_FALL_KM + km) * costs.taxiKm * cars;
    if (mode !== 'transit' && mode !== 'ferry') return 0;
    return costs.transitRide * travelers * (mode === 'ferry' || km > LONG_RIDE_KM ? LONG_RIDE_FARES : 1);
  }

  function faresOf({ stops, legs }: TripDay): number {
    const reach = stops.map(({ id }) => sights.get(id)?.reach).find(Boolean);
    const inTown = legs.filter(({ mode }) => mode !== reach?.mode);
    const hire = inTown.some(({ mode }) => mode === 'car') ? costs.room * CAR_HIRE_SHARE * cars : 0;
    return roughly(inTown.reduce((sum, leg) => sum + fareOf(leg), hire) + (reach?.fare ?? 0) * travelers);
  }

  function oneWay(): Price {
    const amount = roughly((journey?.route.dollars ?? 0) * (rateBetween(rates, 'USD', currency) ?? 1));
    if (journey?.route.mode === 'road')
      return price('journey', amount * cars, `Fuel and tolls for ${counted(cars, 'car')}`);
    return each('journey', roundMoney(amount, currency), amount === 0 ? 'Free' : counted(travelers, 'one-way fare'));
  }

  function priceOf(stop: Stop): Price | undefined {
    if (stop.kind === 'sight') return ticket(sights.get(stop.id));
    if (stop.kind === 'meal')
      return each('meals', stop.id.endsWith('lunch') ? costs.lunch : costs.dinner, counted(travelers, 'meal'));
    return stop.transfer && oneWay();
  }

  return days.map((day) => {
    const stops = day.stops.map((stop): Stop => ({ ...stop, priceBase: null, cost: undefined, ...priceOf(stop) }));
    const atBase = stops.filter(({ kind }) => kind === 'lodging');
    const night = price('lodging', costs.room * rooms, `${counted(rooms, 'room')} for the night`);
    const arrivesAtNight = atBase.length > 1 && (atBase[0]?.start ?? '') < '05:00' && day.index > 0;
    const sleepsAt = [arrivesAtNight && atBase.shift(), day.index < request.days - 1 && atBase.pop()];
    for (const stop of sleepsAt) if (stop) Object.assign(stop, night);

    const fares = faresOf(day);
    const payer = atBase[0] ?? stops.find(({ kind }) => kind === 'transfer') ?? stops[0];
    if (payer && fares > 0) {
      const { cost, priceBase } = payer;
      const basis = cost ? `${cost.basis}, and the day’s fares` : 'Local fares for the day';
      Object.assign(payer, price(cost?.category ?? 'transport', (priceBase ?? 0) + fares, basis));
    }
    return { ...day, stops };
  });
}
