import { rateBetween, sumMoney, type Source, type Trip, type TripBase, type TripDay } from '@visual-ai-answer/contract';
import type { Sight } from '../destination/types.ts';
import { budgetRemarks, overBudget, standardsFor } from './budget.ts';
import { dayFrom, daysAt, withOwnTitles } from './day.ts';
import { keepingSights, withoutSeen } from './distinct.ts';
import type { Setting } from './frame.ts';
import type { Itinerary } from './itinerary.ts';
import { priceNotesOf, withPrices, type Standard } from './prices.ts';
import type { Problem } from './problem.ts';
import { choicesKept, conflictsOf, readingsOf, warningsOf } from './remarks.ts';
import { sightsIn, timeStay, type Stretch } from './stay.ts';
import { placeOf } from './stops.ts';
import { withTips } from './tips.ts';

export interface Plan {
  trip: Trip;
  days: TripDay[];
  sources: Source[];
}

/** Plans each base in turn, from the sights that are allowed and not yet seen. */
export async function timeStays({ settings }: Itinerary, { earlier }: Problem, isAllowed: (sight: Sight) => boolean) {
  const stretches: Stretch[] = [];
  for (const setting of settings) {
    const destination = keepingSights(withoutSeen(setting.destination, stretches.flatMap(sightsIn)), isAllowed);
    stretches.push(...(await timeStay({ ...setting, destination }, earlier)));
  }
  return stretches;
}

function baseOf({ destination, asked, firstDay, lastDay, firstNight, departure }: Setting): TripBase {
  return {
    ...{ asked, firstDay, lastDay },
    place: placeOf({ ...destination.center, name: destination.name }),
    area: destination.base.name,
    nights: lastDay - firstNight,
    leaves: departure && { mode: departure.mode, isBus: departure.isBus || undefined, minutes: departure.minutes },
  };
}

/** Numbers the sources that the plan rests on, and gives each sight its own. */
function withSources(days: TripDay[], settings: Setting[]): Pick<Plan, 'days' | 'sources'> {
  const visited = new Set(days.flatMap(({ stops }) => stops.map(({ id }) => id)));
  const credits = settings.flatMap(({ destination }) => destination.sources);
  const used = credits.filter(({ stopIds }) => stopIds?.some((id) => visited.has(id)) ?? true);
  const pages = [...Map.groupBy(used, ({ source }) => `${source.url} ${source.title}`).values()];
  function refsOf(id: string): number[] | undefined {
    const refs = pages.flatMap((page, at) => (page.some(({ stopIds }) => stopIds?.includes(id)) ? at + 1 : []));
    return refs.length > 0 ? refs : undefined;
  }
  return {
    sources: pages.flatMap((page, at) => page.slice(0, 1).map(({ source }) => ({ ...source, n: at + 1 }))),
    days: days.map((day) => ({ ...day, stops: day.stops.map((stop) => ({ ...stop, sourceRefs: refsOf(stop.id) })) })),
  };
}

/** The local currency, or the traveller's where there are several. */
function baseCurrencyOf(settings: Setting[], { request, rates }: Problem): string {
  const [first = request.currency, ...others] = new Set(settings.map(({ destination }) => destination.currency));
  return others.length > 0 && rateBetween(rates, first, request.currency) ? request.currency : first;
}

/** Adds what depends on the whole trip: tips, prices at the best standard that the budget allows, and what to warn of. */
export function completePlan(
  stretches: Stretch[],
  itinerary: Itinerary,
  problem: Problem,
  hasFewerSights: boolean,
): Plan {
  const { id, request, rates, places, notBefore } = problem;
  const { settings } = itinerary;
  const timed = withOwnTitles(
    Array.from({ length: request.days }, (_, index) => dayFrom(index, settings, stretches, id)),
  );
  const tipped = settings.flatMap((setting) => withTips(daysAt(setting, settings, timed), setting));
  const { days: unpriced, sources } = withSources(tipped, settings);
  const baseCurrency = baseCurrencyOf(settings, problem);

  function pricedAt(standard: Standard): Pick<Plan, 'trip' | 'days'> {
    const pricing = { standard, baseCurrency, rates };
    const days = withPrices(unpriced, settings, pricing);
    const prices = days.flatMap(({ stops }) => stops.map(({ priceBase }) => priceBase ?? 0));
    const trip: Trip = {
      ...{ ...request, ...pricing, id },
      answerId: id,
      state: 'ready',
      timeZone: (settings[0] as Setting).destination.timeZone,
      totalBase: sumMoney(prices, baseCurrency),
      route: settings.map(baseOf),
      lookedUp: problem.lookedUp?.filter(({ name }) => request.mustSee?.includes(name)),
      choices: request.choices && choicesKept(request.choices, days),
      notBefore: notBefore === undefined ? undefined : new Date(notBefore).toISOString(),
      priceNotes: priceNotesOf(settings, pricing),
      warnings: [],
    };
    return { trip, days };
  }

  const [asked, ...cheaper] = standardsFor(request) as [Standard, ...Standard[]];
  const priced = cheaper.reduce((plan, standard) => (overBudget(plan) ? pricedAt(standard) : plan), pricedAt(asked));
  const budget = budgetRemarks(priced, hasFewerSights);
  const conflicts = [...(budget.conflict ? [budget.conflict] : []), ...conflictsOf(priced.days, itinerary, places)];
  const warnings = [
    ...conflicts.map(({ message }) => message),
    ...(budget.warning ? [budget.warning] : []),
    ...readingsOf(itinerary),
    ...warningsOf(stretches, settings),
  ];
  return { trip: { ...priced.trip, conflicts, warnings: [...new Set(warnings)] }, days: priced.days, sources };
}
