import type { Answer } from '../answer.ts';
import { formatMoney } from '../money.ts';
import {
  counted,
  diets,
  partyInWords,
  priceTrip,
  shortName,
  tripName,
  type Stop,
  type Trip,
  type TripDay,
  type TripRequest,
} from '../trips/index.ts';
import type { Part } from './part.ts';

export type Reader = 'anyone' | 'owner';

function dateName(date: string): string {
  const options = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
  return new Date(date).toLocaleDateString('en-GB', options);
}

/** A diet can tell a faith or an illness. */
const namesDiet = (text: string) => diets.some((diet) => text.toLowerCase().includes(diet));

function withoutDiet(stop: Stop): Stop {
  const sentences = stop.note.split(/(?<=\.) /);
  return stop.kind === 'meal' ? { ...stop, note: sentences.filter((each) => !namesDiet(each)).join(' ') } : stop;
}

/** Without what tells where the traveller lives or sleeps, what they have booked or what they may eat. */
function publicDays({ route = [] }: Trip, days: TripDay[]): TripDay[] {
  function shown(stop: Stop): Stop[] {
    if (stop.appointment || (stop.kind === 'transfer' && (!stop.onward || stop.booked))) return [];
    const base = route[stop.stay ?? 0];
    if (!base?.asked.hotel || stop.sight || stop.transfer || stop.place.name !== base.area) return [stop];
    return [
      {
        ...stop,
        title: `${stop.kind === 'meal' ? 'A meal near' : 'At'} the stay in ${shortName(base.place)}`,
        note: '',
      },
    ];
  }
  return days
    .map((day) => ({
      ...day,
      stops: day.stops.flatMap(shown).map(withoutDiet),
      tips: day.tips.filter((tip) => !namesDiet(tip)),
    }))
    .filter(({ stops }) => stops.length > 0);
}

/** The plan as anyone may see it, or all of it for its `owner`, who asks questions about it. */
export function tripOutline(
  request: TripRequest,
  { trip, days = [], createdAt }: Answer,
  reader: Reader,
): { title: string; parts: Part[]; notes: string[] } {
  const title = `${request.stays ? tripName(request) : request.destination.name}: ${counted(request.days, 'day')}`;
  if (!trip) return { title, parts: [], notes: [] };

  const isOwner = reader === 'owner';
  const shown = isOwner ? days : publicDays(trip, days);
  const prices = priceTrip(trip, shown, trip.currency, new Date(createdAt));
  const about = (amount = 0) => (amount > 0 ? `≈ ${formatMoney(amount, prices.currency)}` : undefined);
  const bases = (trip.route ?? []).map(({ place, nights }) => `${shortName(place)}, ${counted(nights, 'night')}`);

  const facts = [
    { label: 'Starts', value: dateName(trip.startDate) },
    ...(bases.length > 1 ? [{ label: 'Route', value: bases.join(' → ') }] : []),
    { label: `For ${partyInWords(trip)}`, value: about(prices.total) ?? 'Free' },
    ...(isOwner && prices.budget ? [{ label: 'Budget', value: formatMoney(prices.budget, prices.currency) }] : []),
  ];
  const dayParts = shown.flatMap((day, index): Part[] => [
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
    { type: 'tips', tips: isOwner ? [...day.warnings, ...day.tips] : day.tips },
  ]);
  const remarks: Part[] = isOwner ? [{ type: 'tips', tips: [...trip.warnings, ...trip.priceNotes] }] : [];
  return {
    title,
    parts: [{ type: 'facts', facts }, ...remarks, ...dayParts],
    notes: ['Prices are estimates for the whole party, without the journey there and back. Times are local.'],
  };
}
