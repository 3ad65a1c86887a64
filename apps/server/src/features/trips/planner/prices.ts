import {
  counted,
  partyInWords,
  rateBetween,
  roundMoney,
  type Comfort,
  type CostCategory,
  type Leg,
  type Rates,
  type Stop,
  type Trip,
  type TripDay,
} from '@visual-ai-answer/contract';
import { everySight, type Sight } from '../destination/types.ts';
import type { Passage } from '../journey/timetable.ts';
import type { Setting } from './frame.ts';
import { adultPrices, childrenOf, roomsOf, USUAL_CHILD_AGE } from './party.ts';
import { mealOf } from './stops.ts';

type Price = Pick<Stop, 'priceBase' | 'cost'>;
export type Standard = NonNullable<Trip['standard']>;

export interface Pricing {
  standard: Standard;
  baseCurrency: string;
  rates: Rates;
}

const SEATS_IN_CAR = 4;
/** A taxi's starting fare, as kilometres. */
const FLAG_FALL_KM = 2.5;
/** A day's car hire with fuel, against a night's room. */
const CAR_HIRE_SHARE = 0.45;
/** A ferry, or a train to the airport, against a ride in town. */
const LONG_RIDE_FARES = 3;
const LONG_RIDE_KM = 20;
/** A kilometre to an airport in another town, against a ride in town. */
const FARES_PER_KM = 0.15;
/** A seat on a bus, against the fuel and tolls of a car. */
const BUS_SHARE = 0.5;

/** Against the guide's mid-range prices. */
const standards: Record<Comfort, Record<keyof Standard, { share: number; words: string }>> = {
  shoestring: { rooms: { share: 0.4, words: 'hostels' }, meals: { share: 0.45, words: 'street food and picnics' } },
  simple: { rooms: { share: 0.65, words: 'simple hotels' }, meals: { share: 0.7, words: 'simple meals' } },
  'mid-range': { rooms: { share: 1, words: 'mid-range hotels' }, meals: { share: 1, words: 'mid-range meals' } },
  upscale: { rooms: { share: 1.9, words: 'upscale hotels' }, meals: { share: 1.7, words: 'upscale meals' } },
};

export const standardInWords = ({ rooms, meals }: Standard) =>
  `${standards[rooms].rooms.words}, with ${standards[meals].meals.words}`;

/** Two significant digits, since more would claim a precision that an estimate lacks. */
export function roughly(amount: number): number {
  return Number(amount.toPrecision(2));
}

export function priceNotesOf(settings: Setting[], { standard }: Pricing): string[] {
  const { request, arrival } = settings[0] as Setting;
  const children = childrenOf(request).slice(0, request.travelers - 1);
  const currencies = new Set(settings.map(({ destination }) => destination.currency));
  const hasJourneys = settings.some(({ departure }) => departure);
  return [
    `All prices are estimates for ${partyInWords(request)}.`,
    children.length > 0 && 'Children pay the usual reduced rates, and those under 12 share a room with the adults.',
    children.length > 0 &&
      !request.childAges?.length &&
      `No ages were given, so this is for ${counted(children.length, 'child', 'children')} of ${USUAL_CHILD_AGE}.`,
    request.days > 1 && `They assume ${standardInWords(standard)}, and two adults to a room.`,
    !arrival && request.days > 1 && 'The trip starts where you are. If you sleep at home, leave out that stay.',
    currencies.size > 1 && `Prices in ${[...currencies].join(', ')} are converted, and the rate may change.`,
    settings.some(({ destination }) => !destination.inGuide) &&
      'Outside our guide, meals, fares and rooms are worked out from the country’s price level.',
    'Breakfast, shopping, insurance, visas and fees that are not known are left out.',
    hasJourneys && 'Journey times are estimates, not from a timetable.',
  ].filter((note) => typeof note === 'string');
}

/** The prices of one base's stops, by their ids. */
function pricesAt(setting: Setting, days: TripDay[], { standard, baseCurrency, rates }: Pricing): Map<string, Price> {
  const { request, destination, stay, asked } = setting;
  const { costs, currency } = destination;
  const { travelers } = request;
  const cars = Math.ceil(travelers / SEATS_IN_CAR);
  const sights = new Map(everySight(destination).map((sight) => [sight.id, sight]));
  const rate = rateBetween(rates, currency, baseCurrency) ?? 1;
  const ticketsHeld = new Set<string>();
  const atStandard = (amount: number, of: keyof Standard) =>
    standard[of] === 'mid-range' ? amount : roughly(amount * standards[standard[of]][of].share);

  function price(category: CostCategory, amount: number, basis: string, perPerson?: number): Price {
    const local =
      currency !== baseCurrency && amount > 0 ? { amount: roundMoney(amount, currency), currency } : undefined;
    const perPersonBase = perPerson === undefined ? undefined : roundMoney(perPerson * rate, baseCurrency);
    return { priceBase: roundMoney(amount * rate, baseCurrency), cost: { category, basis, local, perPersonBase } };
  }
  function each(category: CostCategory, kind: Parameters<typeof adultPrices>[1], amount: number, noun: string): Price {
    const shares = adultPrices(request, kind);
    const basis = amount === 0 ? 'Free' : counted(travelers, noun) + (shares < travelers ? ', with child rates' : '');
    return price(category, amount * shares, basis, shares < travelers ? undefined : amount);
  }
  const paid = (category: CostCategory): Price => ({
    priceBase: 0,
    cost: { category, basis: 'Already paid', paid: true },
  });

  function ticket(sight?: Sight): Price {
    const main = sights.get(sight?.ticketWith ?? '') ?? sight;
    if (main?.fee === undefined) return { priceBase: null, cost: { category: 'tickets', basis: 'Fee not known' } };
    if (ticketsHeld.has(main.id))
      return { priceBase: 0, cost: { category: 'tickets', basis: 'Same ticket as earlier', included: true } };
    ticketsHeld.add(main.id);
    return each('tickets', 'ticket', main.fee, 'ticket');
  }

  function fareOf({ mode, km }: Leg): number {
    if (mode === 'taxi') return (FLAG_FALL_KM + km) * costs.taxiKm * cars;
    if (mode === 'rail' || mode === 'bus') return costs.transitRide * adultPrices(request, 'fare') * km * FARES_PER_KM;
    if (mode !== 'transit' && mode !== 'ferry') return 0;
    return (
      costs.transitRide * adultPrices(request, 'fare') * (mode === 'ferry' || km > LONG_RIDE_KM ? LONG_RIDE_FARES : 1)
    );
  }

  function faresOf(stops: Stop[], legs: Leg[]): number {
    const reach = stops.map(({ id }) => sights.get(id)?.reach).find(Boolean);
    const inTown = legs.filter(({ mode }) => mode !== reach?.mode);
    const hire = inTown.some(({ mode }) => mode === 'car') ? costs.room * CAR_HIRE_SHARE * cars : 0;
    return roughly(
      inTown.reduce((sum, leg) => sum + fareOf(leg), hire) + (reach?.fare ?? 0) * adultPrices(request, 'fare'),
    );
  }

  function oneWay({ dollars, mode, isBus, isPaid }: Passage): Price {
    if (isPaid) return paid('journey');
    const amount = roundMoney(
      roughly(dollars * (isBus ? BUS_SHARE : 1) * (rateBetween(rates, 'USD', currency) ?? 1)),
      currency,
    );
    if (mode === 'road' && !isBus) return price('journey', amount * cars, `Fuel and tolls for ${counted(cars, 'car')}`);
    return each('journey', mode === 'air' ? 'flight' : 'fare', amount, 'one-way fare');
  }

  function priceOf(stop: Stop): Price | undefined {
    if (stop.sight) return ticket(sights.get(stop.id));
    if (stop.kind === 'meal') return each('meals', 'meal', atStandard(costs[mealOf(stop)], 'meals'), 'meal');
    const passage = stop.id === 'journey-back' ? setting.departure : setting.arrival;
    return stop.transfer && passage && oneWay(passage);
  }

  function nights(count: number): Price {
    if (asked.hotelPaid) return paid('lodging');
    const { rooms, doubles, isFamily } = roomsOf(request);
    const basis = `${counted(rooms, isFamily ? 'family room' : 'room')} for ${count === 1 ? 'the night' : `${count} nights`}`;
    return price('lodging', atStandard(costs.room, 'rooms') * doubles * count, basis);
  }

  const prices = new Map<string, Price>();
  const own = days.map(({ stops }) => stops.filter((stop) => stop.stay === stay));
  const atBase = own.map((stops) => stops.filter(({ kind }) => kind === 'lodging'));
  for (const stop of own.flat()) prices.set(stop.id, priceOf(stop) ?? { priceBase: null });

  // A night is on the stop that ends its day, or on the first after it if the plan begins later.
  const beds = Array.from({ length: setting.lastDay - setting.firstNight }, (_, at) => setting.firstNight + at).map(
    (night) => atBase[night]?.at(-1) ?? atBase.slice(night + 1).flat()[0],
  );
  for (const [bed, { length }] of Map.groupBy(beds, (stop) => stop)) if (bed) prices.set(bed.id, nights(length));

  for (const { index, stops, legs } of days) {
    const isInTown = (stop?: Stop) => stop?.stay === stay && stop.kind !== 'transfer';
    const fares = faresOf(
      stops.filter(isInTown),
      legs.filter((_, at) => isInTown(stops[at]) || isInTown(stops[at + 1])),
    );
    const payer = atBase[index]?.find((stop) => !beds.includes(stop)) ?? atBase[index]?.[0];
    if (!payer || fares === 0) continue;
    const { cost, priceBase } = prices.get(payer.id) ?? {};
    prices.set(
      payer.id,
      cost && priceBase
        ? price(cost.category, (cost.local?.amount ?? priceBase) + fares, `${cost.basis}, and the day’s fares`)
        : price('transport', fares, 'Local fares for the day'),
    );
  }
  return prices;
}

/** Gives every stop its price, in the trip's base currency. */
export function withPrices(days: TripDay[], settings: Setting[], pricing: Pricing): TripDay[] {
  const prices = settings.map((setting) => pricesAt(setting, days, pricing));
  return days.map((day) => ({
    ...day,
    stops: day.stops.map((stop) => ({ ...stop, ...prices[stop.stay ?? 0]?.get(stop.id) })),
  }));
}
