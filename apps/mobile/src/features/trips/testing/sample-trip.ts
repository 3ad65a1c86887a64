import {
  dateAfter,
  newAnswer,
  type Answer,
  type Stop,
  type Trip,
  type TripDay,
  type TripRequest,
} from '@visual-ai-answer/contract';

const id = '5f0c1c2e-7a53-4d0e-9b55-0d6a1f6f2a10';
const at = (name: string, lat: number, lon: number) => ({ name, lat, lon, osmId: null });

export const lisbon = at('Lisbon, Portugal', 38.72, -9.14);
export const boston = at('Boston, United States', 42.36, -71.06);
const baixa = at('Baixa', 38.711, -9.138);
const airport = at('Lisbon Airport (LIS)', 38.774, -9.134);

function stop(kind: Stop['kind'], title: string, times: string, more: Partial<Stop> = {}): Stop {
  const [start = '', end = start] = times.split('-');
  return {
    id: title,
    kind,
    title,
    place: baixa,
    start,
    end,
    timeZone: 'Europe/Lisbon',
    note: '',
    priceBase: null,
    ...more,
  };
}

function sight(title: string, times: string, lat: number, lon: number, priceBase: number): Stop {
  return stop('sight', title, times, {
    place: at(title, lat, lon),
    priceBase,
    cost: { category: 'tickets', basis: '2 tickets' },
    sight: {
      category: 'landmark',
      hours: { opens: '09:00', closes: '18:00' },
      closedOn: ['mon'],
      needsDaylight: false,
    },
  });
}

const flightHome = stop('transfer', 'Fly home', '22:30-01:10', {
  place: airport,
  endTimeZone: 'America/New_York',
  endDayOffset: 1,
  priceBase: 800,
  cost: { category: 'journey', basis: '2 fares' },
  transfer: { mode: 'air', from: airport, to: at('Logan Airport (BOS)', 42.36, -71.01) },
});

const stopsByDay = [
  [
    stop('lodging', 'Leave your stay', '08:40'),
    sight('São Jorge Castle', '09:00-11:00', 38.714, -9.133, 30),
    sight('Santa Luzia', '11:10-11:40', 38.712, -9.13, 0),
    stop('meal', 'Lunch in Baixa', '12:30-13:30', { priceBase: 45, cost: { category: 'meals', basis: '2 meals' } }),
  ],
  [sight('Jerónimos Monastery', '09:00-11:00', 38.698, -9.207, 40)],
  [
    sight('Tile Museum', '09:00-10:30', 38.725, -9.114, 20),
    sight('Oceanário', '11:00-13:00', 38.763, -9.094, 50),
    flightHome,
  ],
];

/** Three days in Lisbon. Its clocks go forward in the night before the second. */
export function sampleTrip(overrides: Partial<Trip> = {}): Answer & { trip: Trip; days: TripDay[] } {
  const request: TripRequest = {
    origin: boston,
    destination: lisbon,
    startDate: '2030-03-30',
    days: 3,
    travelers: 2,
    pace: 'balanced',
    currency: 'USD',
  };
  const days = stopsByDay.map((stops, index): TripDay => ({
    tripId: id,
    index,
    date: dateAfter(request.startDate, index),
    kind: 'sights',
    title: ['Alfama', 'Belém', 'The east bank'][index] ?? '',
    photo: null,
    stops,
    legs: stops.slice(1).map((_, leg) => ({ mode: 'walk', minutes: 10 - leg, km: 0.6 })),
    walkKm: 1.8,
    tips: index === 0 ? ['Wear shoes that grip on cobbles.'] : [],
    warnings: index === 1 ? ['A public holiday: some sights may be shut.'] : [],
    forecast: { date: dateAfter(request.startDate, index), sky: 'rain', low: 11, high: 17, rainChance: 80 },
  }));
  const trip: Trip = {
    ...request,
    id,
    answerId: id,
    state: 'ready',
    timeZone: 'Europe/Lisbon',
    baseCurrency: 'USD',
    totalBase: 985,
    rates: { base: 'USD', fetchedAt: '2026-05-04T12:00:00.000Z', rates: { EUR: 0.8 } },
    priceNotes: ['All prices are estimates.'],
    warnings: [],
    ...overrides,
  };
  return {
    ...newAnswer({ id, kind: 'trip', trip: request }, new Date()),
    title: 'Lisbon, 3 days',
    status: 'complete',
    trip,
    days,
  };
}
