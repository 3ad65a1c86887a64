import {
  counted,
  formatMoney,
  listed,
  partyInWords,
  priceTrip,
  shortName,
  type Trip,
  type TripBase,
  type TripDay,
} from '@visual-ai-answer/contract';
import type { Plan } from '../planner/plan.ts';
import { standardInWords } from '../planner/prices.ts';
import { dayWith } from '../planner/remarks.ts';
import { sightsOn } from './by-hand.ts';
import { isSame } from './editor.ts';

const MOST_NAMED = 3;
const dates = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });
const usualStandard = { rooms: 'mid-range', meals: 'mid-range' } as const;

const some = (names: string[]) =>
  listed(names.length > MOST_NAMED + 1 ? [...names.slice(0, MOST_NAMED), `${names.length - MOST_NAMED} more`] : names);
const booking = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' at ') || 'any time';

/** Each fact of a trip in words. Those whose words differ after a change are said. */
const facts: ((trip: Trip) => string)[] = [
  ({ origin }) => `Starts from ${shortName(origin)}.`,
  ({ startDate }) => `Starts on ${dates.format(new Date(startDate))}.`,
  ({ days }) => `Now ${counted(days, 'day')}.`,
  (trip) =>
    `Now for ${partyInWords(trip)}${trip.childAges?.length ? ` of ${listed(trip.childAges.map(String))}` : ''}.`,
  ({ pace }) => `The pace is now ${pace}.`,
  ({ interests = [] }) => `Favours ${listed(interests) || 'no interest'}.`,
  ({ diets = [] }) => (diets.length > 0 ? `Meals are marked ${listed(diets)}.` : 'Meals follow no diet.'),
  ({ littleWalking }) => (littleWalking ? 'Walks are kept short.' : 'Walks may be longer.'),
  ({ budget }) => (budget ? `The budget is ${formatMoney(budget.amount, budget.currency)}.` : 'There is no budget.'),
  ({ standard = usualStandard }) => `Now in ${standardInWords(standard)}.`,
  ({ currency }) => `Prices are in ${currency}.`,
  (trip) => `Arrival: ${booking(trip.arrivalTime, trip.arrivalAirport)}.`,
  (trip) => `Departure: ${booking(trip.departureTime, trip.departureAirport)}.`,
  ({ journeyPaid }) => `The way there and back is ${journeyPaid ? 'paid' : 'not paid yet'}.`,
];

function routeChanges(before: TripBase[], after: TripBase[]): string[] {
  const nameOf = ({ place }: TripBase) => place.name;
  const nightsIn = (route: TripBase[], name: string) =>
    route.reduce((sum, base) => sum + (nameOf(base) === name ? base.nights : 0), 0);
  const [was, now] = [new Set(before.map(nameOf)), new Set(after.map(nameOf))];
  const kept = [...now].filter((name) => was.has(name));
  const shifts = kept
    .map((name) => ({ name, by: nightsIn(after, name) - nightsIn(before, name) }))
    .filter(({ by }) => by !== 0);
  const [giver, taker] = shifts.toSorted((a, b) => a.by - b.by);
  const isHandover = shifts.length === 2 && giver && taker && giver.by === -taker.by;
  const bookingsOf = (route: TripBase[]) =>
    route.flatMap(({ place, asked: { hotel, hotelPaid, journeyTime } }) => [
      ...(hotel || hotelPaid
        ? [
            `The stay in ${place.name} is ${listed([...(hotel ? [`at ${hotel}`] : []), ...(hotelPaid ? ['paid'] : [])])}.`,
          ]
        : []),
      ...(journeyTime ? [`You leave for ${place.name} at ${journeyTime}.`] : []),
    ]);
  return [
    ...[...now.difference(was)].map((name) => `Added ${counted(nightsIn(after, name), 'night')} in ${name}.`),
    ...[...was.difference(now)].map((name) => `Took ${name} out of the route.`),
    ...(isHandover
      ? [`Moved ${taker.by === 1 ? 'one night' : `${taker.by} nights`} from ${giver.name} to ${taker.name}.`]
      : shifts.map(({ name }) => `${name} now has ${counted(nightsIn(after, name), 'night')}.`)),
    ...(isSame(
      kept,
      [...was].filter((name) => now.has(name)),
    )
      ? []
      : [`The order is now ${listed([...now])}.`]),
    ...bookingsOf(after).filter((sentence) => !bookingsOf(before).includes(sentence)),
  ];
}

/** A day out that comes or goes whole is named by its place, not by its sights. */
function missingFrom(others: TripDay[], days: TripDay[]): string[] {
  return days
    .toSorted((a, b) => Number(b.kind === 'excursion') - Number(a.kind === 'excursion'))
    .flatMap((day) => {
      const missing = sightsOn(day).filter((place) => !dayWith(place, others));
      return day.kind === 'excursion' && missing.length === sightsOn(day).length
        ? `a day out to ${day.title}`
        : missing.map(({ name }) => name);
    });
}

function dayChanges(before: Plan, after: Plan): string[] {
  const paceOn = ({ trip }: Plan, index: number) => trip.choices?.paces?.find(({ day }) => day === index)?.pace;
  const appointmentsIn = ({ days }: Plan) =>
    days.flatMap(({ index, stops }) =>
      stops.flatMap(({ appointment, title, start }) => (appointment ? `${title} on day ${index + 1} at ${start}` : [])),
    );
  const [had, has] = [new Set(appointmentsIn(before)), new Set(appointmentsIn(after))];
  const added = [...has.difference(had), ...missingFrom(before.days, after.days)];
  const gone = [...had.difference(has), ...missingFrom(after.days, before.days)];
  const moved = after.days.flatMap((day) =>
    sightsOn(day).flatMap((place) =>
      (dayWith(place, before.days) ?? day).index === day.index ? [] : `${place.name} to day ${day.index + 1}`,
    ),
  );
  return [
    ...after.days
      .filter(({ index }) => paceOn(before, index) !== paceOn(after, index))
      .map(({ index }) => `Day ${index + 1} is now ${paceOn(after, index) ?? after.trip.pace}.`),
    ...(added.length > 0 ? [`Added ${some(added)}.`] : []),
    ...(moved.length > 0
      ? [`Moved ${moved.length > MOST_NAMED ? `${moved.length} sights to other days` : listed(moved)}.`]
      : []),
    ...(gone.length > 0 ? [`Took out ${some(gone)}.`] : []),
  ];
}

/** What differs between two plans, in sentences. It is read off the plans, whatever was asked for. */
export function changesBetween(before: Plan, after: Plan): string[] {
  const [was, now] = [before, after].map(({ trip, days }) => priceTrip(trip, days, after.trip.currency, new Date(0)));
  const more = was && now && was.currency === now.currency ? Math.round(now.total - was.total) : 0;
  return [
    ...facts.filter((fact) => fact(before.trip) !== fact(after.trip)).map((fact) => fact(after.trip)),
    ...routeChanges(before.trip.route ?? after.trip.route?.slice(0, 1) ?? [], after.trip.route ?? []),
    ...dayChanges(before, after),
    ...(now && more !== 0 ? [`About ${formatMoney(Math.abs(more), now.currency)} ${more > 0 ? 'more' : 'less'}.`] : []),
  ];
}

export function newConflicts({ trip: before }: Plan, { trip: after }: Plan): string[] {
  return (after.conflicts ?? []).map(({ message }) => message).filter((message) => !before.warnings.includes(message));
}
