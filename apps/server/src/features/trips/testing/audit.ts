import {
  checkTrip,
  distanceKm,
  instantsOf,
  priceTrip,
  shortName,
  tripDaySchema,
  tripSchema,
  type Conflict,
  type TripRequest,
} from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import type { Plan } from '../planner/plan.ts';

/**
 * What a plan neither keeps nor names as a conflict. It reads only the request, the finished plan and the guide,
 * so that it shares no reasoning with the planner. Airports and must-sees are expected as the guide writes them.
 */
export function silentFaults(request: TripRequest, plan: Plan, places: Places): string[] {
  const [trip, days] = [tripSchema.parse(plan.trip), tripDaySchema.array().parse(plan.days)];
  const { route = [], conflicts = [] } = trip;
  const stops = days.flatMap(({ date, stops }) => stops.map((stop) => ({ ...stop, date })));
  const faults: string[] = checkTrip(trip, days).map(({ rule, stopId }) => `${rule} ${stopId}`);
  const must = (holds: unknown, fault: string) => void (holds || faults.push(fault));
  const keptOrNamed = (holds: unknown, about: Conflict['about'], name = '') =>
    must(
      holds || conflicts.some((conflict) => conflict.about === about && conflict.message.includes(name)),
      `${about} ${name}`,
    );
  const stopWith = (id: string) => stops.find((stop) => stop.id === id);
  const guides = route.flatMap(({ place }) => places.guideAround(place, 250));

  must(new Set(stops.map(({ id }) => id)).size === stops.length, 'ids');
  const prices = priceTrip(trip, days, trip.currency, new Date(0));
  must(Math.abs(prices.baseTotals.reduce((sum, amount) => sum + amount) - prices.total) < 0.005, 'route total');
  const { budget } = request;
  if (budget) keptOrNamed(priceTrip(trip, days, budget.currency, new Date(0)).total <= budget.amount, 'budget');

  const order: number[] = [];
  for (const stay of request.stays ?? []) {
    const at = route.findIndex(
      ({ asked }, index) => distanceKm(asked.place, stay.place) === 0 && !order.includes(index),
    );
    const base = route[at];
    keptOrNamed(base, 'stays', shortName(stay.place));
    if (!base) continue;
    order.push(at);
    if (stay.nights) keptOrNamed(base.nights === stay.nights, 'nights', base.place.name);
    if (stay.hotel)
      keptOrNamed(
        stops.some(({ stay: index, title }) => index === at && title.includes(stay.hotel ?? '')) ||
          stay.hotel.includes(base.area),
        'hotel',
      );
    if (stay.journeyTime && at > 0) must(stopWith(`journey-stay${at + 1}`)?.start === stay.journeyTime, 'journeyTime');
  }
  must((order[0] ?? 0) === 0 && (!request.keepOrder || order.every((at, index) => at === index)), 'order of stays');

  for (const [at, { nights, asked }] of route.entries()) {
    const rooms = stops.filter(({ stay, cost }) => stay === at && cost?.category === 'lodging');
    const paidFor = rooms.reduce((sum, { cost }) => sum + Number(/(\d+) nights/.exec(cost?.basis ?? '')?.[1] ?? 1), 0);
    must(asked.hotelPaid ? rooms.every(({ priceBase }) => priceBase === 0) : paidFor === nights, `rooms at base ${at}`);
    const times = stops
      .filter(({ stay, kind }) => stay === at && kind === 'lodging')
      .map((stop) => instantsOf(stop.date, stop));
    const daysThere = ((times.at(-1)?.end ?? 0) - (times[0]?.start ?? 0)) / 86_400_000;
    must(trip.notBefore ?? Math.abs(daysThere - nights) < 1.25, `nights at base ${at}`);
  }

  const [out, back] = [stopWith('journey-out'), stopWith('journey-back')];
  if (request.arrivalTime) keptOrNamed(out?.end === request.arrivalTime, 'arrivalTime');
  if (request.departureTime) keptOrNamed(back?.start === request.departureTime, 'departureTime');
  if (request.arrivalAirport) keptOrNamed(out?.place.name.includes(`(${request.arrivalAirport})`), 'arrivalAirport');
  if (request.departureAirport)
    keptOrNamed(back?.place.name.includes(`(${request.departureAirport})`), 'departureAirport');
  must(!back || back.stay === route.length - 1, 'the way home');
  must(!request.journeyPaid || !(out?.priceBase || back?.priceBase), 'journeyPaid');

  for (const { title, date, start } of request.appointments ?? [])
    keptOrNamed(
      stops.some((stop) => stop.title === title && stop.date === date && stop.start === start),
      'appointments',
      `“${title}” is left out`,
    );
  for (const name of request.mustSee ?? []) {
    const isAt = (spots: { name: string; at: { lat: number; lon: number } }[], km: number) =>
      spots.some(
        (spot) => spot.name === name && stops.some(({ sight, place }) => sight && distanceKm(place, spot.at) < km),
      );
    const isSeen = guides.some(({ sights, dayTrips }) => isAt(sights, 0.3) || isAt(dayTrips, 6));
    const bearsName = ({ title }: { title: string }) => title.includes(name);
    const isExplained = trip.warnings.some((warning) => warning.startsWith(`“${name}” is taken to be`));
    keptOrNamed(
      isSeen ||
        isExplained ||
        days.some(({ title }) => title === name) ||
        stops.filter(({ sight }) => sight).some(bearsName),
      'mustSee',
      name,
    );
  }

  const meals = stops.filter(({ kind }) => kind === 'meal');
  for (const diet of request.diets ?? [])
    must(
      meals.every(({ note }) => note.toLowerCase().includes(diet) || note.includes('bring something')),
      'diet',
    );
  if (request.littleWalking)
    keptOrNamed(
      days.every(({ walkKm }) => walkKm <= 3),
      'littleWalking',
    );
  if (request.childAges?.some((age) => age < 13)) {
    const forAdults = guides
      .flatMap(({ sights }) => sights)
      .filter(({ best, kids, name }) => best === 'evening' && !kids && !request.mustSee?.includes(name));
    const inTown = days.flatMap((day) => (day.kind === 'sights' ? day.stops.filter(({ sight }) => sight) : []));
    for (const { title, end, place } of inTown)
      must(
        end <= '20:00' && !forAdults.some(({ name, at }) => name === title && distanceKm(at, place) < 1),
        `children at ${title}`,
      );
  }
  return faults;
}
