import type { Answer } from '../answer.ts';
import { formatMoney } from '../money.ts';
import { priceTrip, type TripRequest } from '../trips/index.ts';
import type { Part } from './part.ts';

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

function dateName(date: string): string {
  const options = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
  return new Date(date).toLocaleDateString('en-GB', options);
}

/** The days at the destination. The journey, its price and the trip's warnings would tell where the traveller lives. */
export function tripOutline(request: TripRequest, answer: Answer): { title: string; parts: Part[]; notes: string[] } {
  const { trip, days = [], createdAt } = answer;
  const title = `${request.destination.name}: ${counted(request.days, 'day')}`;
  if (!trip) return { title, parts: [], notes: [] };

  const stay = days
    .filter((day) => day.kind !== 'travel')
    .map((day) => ({ ...day, stops: day.stops.filter((stop) => !stop.transfer) }));
  const prices = priceTrip(trip, stay, trip.currency, new Date(createdAt));
  const about = (amount = 0) => (amount > 0 ? `≈ ${formatMoney(amount, prices.currency)}` : undefined);

  const facts = [
    { label: 'Starts', value: dateName(trip.startDate) },
    { label: `For ${counted(trip.travelers, 'traveler')}`, value: about(prices.total) ?? 'Free' },
  ];
  const dayParts = stay.flatMap((day, index): Part[] => [
    {
      type: 'heading',
      text: `Day ${day.index + 1}: ${day.title}`,
      detail: [dateName(day.date), about(prices.dayTotals[index])].filter(Boolean).join(' · '),
    },
    ...(day.photo ? [{ type: 'photo' as const, photo: day.photo, title: day.title }] : []),
    {
      type: 'timeline',
      events: day.stops.map((stop) => ({
        date: stop.start === stop.end ? stop.start : `${stop.start}–${stop.end}`,
        label: stop.title,
        detail: stop.note,
        aside: about(prices.convert(stop.priceBase ?? 0)),
      })),
    },
    { type: 'tips', tips: day.tips },
  ]);
  return {
    title,
    parts: [{ type: 'facts', facts }, ...dayParts],
    notes: ['Prices are estimates for the whole party, without the journey there and back. Times are local.'],
  };
}
