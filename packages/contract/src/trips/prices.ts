import { convertMoney, rateBetween, sumMoney, type Rates } from '../money.ts';
import { costCategories, type CostCategory, type Stop, type Trip, type TripDay } from './plan.ts';

const FRESH_RATES_MS = 24 * 60 * 60 * 1000;

export interface TripPrices {
  /** The one asked for, or the trip's base currency when there is no rate. */
  currency: string;
  hasRate: boolean;
  /** The date to show after "Rates as of", once they are more than a day old. */
  ratesAsOf?: string;
  /** Any amount in the base currency, as it is shown. */
  convert: (amountBase: number) => number;
  dayTotals: number[];
  /** For each base of the route, with the journey to it. The last has the journey home too. */
  baseTotals: number[];
  byCategory: { category: CostCategory; amount: number }[];
  total: number;
  perPerson: number;
  budget?: number;
}

/** Every total is the sum of the rounded rows that are shown. `latest` is used if it is newer than the trip's rates. */
export function priceTrip(trip: Trip, days: TripDay[], wanted: string, now: Date, latest?: Rates): TripPrices {
  const rates = latest && Date.parse(latest.fetchedAt) > Date.parse(trip.rates.fetchedAt) ? latest : trip.rates;
  const rate = rateBetween(rates, trip.baseCurrency, wanted);
  const currency = rate === undefined ? trip.baseCurrency : wanted;
  const convert = (amountBase: number) => convertMoney(amountBase, rate ?? 1, currency);
  const totalOf = (stops: Stop[]) =>
    sumMoney(
      stops.flatMap(({ priceBase }) => (priceBase ? convert(priceBase) : [])),
      currency,
    );
  const stops = days.flatMap((day) => day.stops);
  const dayTotals = days.map((day) => totalOf(day.stops));
  const total = sumMoney(dayTotals, currency);
  const budgetRate = trip.budget && rateBetween(rates, trip.budget.currency, currency);
  const stale = now.getTime() - Date.parse(rates.fetchedAt) > FRESH_RATES_MS;

  return {
    currency,
    hasRate: rate !== undefined,
    ratesAsOf: stale ? rates.fetchedAt.slice(0, 10) : undefined,
    convert,
    dayTotals,
    baseTotals: (trip.route ?? []).map((_, index) => totalOf(stops.filter(({ stay }) => stay === index))),
    byCategory: costCategories
      .map((category) => ({ category, amount: totalOf(stops.filter((stop) => stop.cost?.category === category)) }))
      .filter(({ amount }) => amount > 0),
    total,
    perPerson: convertMoney(total, 1 / trip.travelers, currency),
    budget: trip.budget && budgetRate ? convertMoney(trip.budget.amount, budgetRate, currency) : undefined,
  };
}
