import {
  comforts,
  formatMoney,
  priceTrip,
  rateBetween,
  type Conflict,
  type Trip,
  type TripDay,
  type TripRequest,
} from '@visual-ai-answer/contract';
import { everySight, ticketOf, type Sight } from '../destination/types.ts';
import type { Setting } from './frame.ts';
import { adultPrices } from './party.ts';
import { standardInWords, type Standard } from './prices.ts';
import { worthOf } from './worth.ts';

type Priced = { trip: Trip; days: TripDay[] };

/** The standard that was asked for, then with a budget each cheaper one: meals give way before rooms. */
export function standardsFor({ comfort = 'mid-range', budget }: TripRequest): Standard[] {
  const levels = comforts.slice(0, comforts.indexOf(comfort) + 1).reverse();
  const ladder = levels.flatMap((rooms, at) => levels.slice(at, at + 2).map((meals) => ({ rooms, meals })));
  return budget ? ladder : ladder.slice(0, 1);
}

/** In the budget's currency; 0 within the budget, and nothing without one or its exchange rate. */
export function overBudget({ trip, days }: Priced): number | undefined {
  if (!trip.budget) return undefined;
  const { hasRate, total } = priceTrip(trip, days, trip.budget.currency, new Date(0));
  return hasRate ? Math.max(0, total - trip.budget.amount) : undefined;
}

/** What the budget did to a plan, or that it cannot be kept. */
export function budgetRemarks(plan: Priced, hasFewerSights: boolean): { conflict?: Conflict; warning?: string } {
  const { budget, standard, comfort = 'mid-range' } = plan.trip;
  if (!budget || !standard) return {};
  const over = overBudget(plan);
  const money = (amount: number) => formatMoney(amount, budget.currency);
  if (over === undefined)
    return {
      conflict: {
        about: 'budget',
        message: `There is no exchange rate for ${budget.currency}, so the budget is not checked.`,
      },
    };
  if (over > 0) {
    const message = `This is about ${money(Math.ceil(over))} over your budget of ${money(budget.amount)}, even in ${standardInWords(standard)}. Fewer days or places would cost less.`;
    return { conflict: { about: 'budget', message } };
  }
  if (standard.meals === comfort && !hasFewerSights) return {};
  const sights = hasFewerSights ? ', and leaves out some sights and days out that cost money' : '';
  return { warning: `To keep within ${money(budget.amount)}, the plan assumes ${standardInWords(standard)}${sights}.` };
}

/**
 * For a plan that is over budget at the lowest standard: rules for which sights stay, first with the tickets that give
 * most for their price and then with none. There are no rules if even that would not be enough.
 */
export function thriftierSights(plan: Priced, settings: Setting[]): ((sight: Sight) => boolean)[] {
  const { trip, days } = plan;
  const over = (overBudget(plan) ?? 0) * (rateBetween(trip.rates, trip.budget?.currency ?? '', trip.baseCurrency) ?? 0);
  if (over === 0) return [];
  const paid = new Map(days.flatMap(({ stops }) => stops.map(({ id, priceBase }) => [id, priceBase ?? 0] as const)));
  const optional = settings.flatMap(({ destination }) => {
    const rate = (rateBetween(trip.rates, destination.currency, trip.baseCurrency) ?? 1) * adultPrices(trip, 'fare');
    const planned = everySight(destination).filter(({ id, wanted }) => paid.has(id) && !wanted);
    const fareOf = (sight: Sight) =>
      planned.find((other) => (other.partOf ?? other.id) === (sight.partOf ?? sight.id)) === sight
        ? (sight.reach?.fare ?? 0) * rate
        : 0;
    return planned.map((sight) => ({ sight, price: (paid.get(sight.id) ?? 0) + fareOf(sight) }));
  });
  let spare = optional.reduce((sum, { price }) => sum + price, 0) - over;
  if (spare < 0) return [];

  const value = ({ sight, price }: (typeof optional)[number]) => worthOf(sight, trip) / price;
  // Other sights bring other fares, so a fifth is held back.
  spare *= 0.8;
  const afforded = optional
    .filter(({ sight, price }) => price > 0 && !sight.reach)
    .sort((a, b) => value(b) - value(a))
    .filter(({ price }) => (spare -= price) >= 0)
    .map(({ sight }) => ticketOf(sight));
  return [afforded, []].map(
    (tickets: string[]) => (sight) =>
      Boolean(sight.wanted) || tickets.includes(ticketOf(sight)) || (sight.fee === 0 && sight.category !== 'excursion'),
  );
}
