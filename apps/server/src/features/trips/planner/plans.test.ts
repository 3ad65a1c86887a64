import { distanceKm, instantsOf, type TripDay } from '@visual-ai-answer/contract';
import { describe, expect, test } from 'vitest';
import type { Sight } from '../destination/types.ts';
import { openPlanner, sightNames, stopsOfKind } from '../testing/planning.ts';
import { InvalidPlan } from './solve.ts';

const { plan, requestFor, destinationAt, solveFor } = await openPlanner();
const hoursBetween = (day: TripDay | undefined, at: number) => {
  const stop = day?.stops.at(at);
  const times = day && stop && instantsOf(day.date, stop);
  return times ? (times.end - times.start) / 3_600_000 : NaN;
};

describe('the journey', () => {
  test.for([
    ['Lisbon', 'Porto', 'rail'],
    ['London', 'Paris', 'rail'],
    ['Zurich', 'Interlaken', 'rail'],
    ['Dallas', 'Paris TX', 'road'],
    ['Helsinki', 'Tallinn', 'ferry'],
    ['Naples', 'Capri', 'ferry'],
    ['Rome', 'Split', 'air'],
    ['Dublin', 'London', 'air'],
  ] as const)('from %s to %s is by %s', async ([from, to, mode]) => {
    const { days } = await plan(from, to);
    expect(stopsOfKind('transfer', days).map(({ transfer }) => transfer?.mode)).toEqual([mode, mode]);
  });

  test('a booked landing and take-off anchor the first and last days, and the base anchors the rest', async () => {
    const { days } = await plan('London', 'Rome', { days: 7, arrivalTime: '15:30', departureTime: '11:00' });
    expect(days[0]?.stops[0]).toMatchObject({
      kind: 'transfer',
      end: '15:30',
      place: { name: expect.stringContaining('FCO') },
    });
    expect(days[6]?.stops.at(-1)).toMatchObject({ kind: 'transfer', start: '11:00', timeZone: 'Europe/Rome' });
    const ends = days.slice(1, -1).flatMap(({ stops }) => [stops[0], stops.at(-1)]);
    expect(new Set(ends.map((stop) => `${stop?.kind} ${stop?.place.name}`)).size).toBe(1);
    expect(ends[0]?.kind).toBe('lodging');
  });

  test('a town on an island uses its own airport', async () => {
    expect((await plan('Oslo', 'Tromso')).days[0]?.stops[0]?.place.name).toContain('TOS');
  });

  test('with children, no flight means leaving home before seven', async () => {
    const { days } = await plan('Chicago', 'Orlando', { days: 5, withChildren: true });
    expect(days[0]?.stops[0]?.note).toMatch(/Set off by 07:/);
  });

  test('a flight stays off the route of the city', async () => {
    const { trip, days } = await plan('London', 'Osaka', { days: 5 });
    const stops = days.flatMap((day) => day.stops);
    expect(stops[0]?.transfer?.from.name).toContain('LHR');
    expect(Math.max(...stops.map(({ place }) => distanceKm(place, trip.destination)))).toBeLessThan(100);
  });

  test('an overnight flight lands on day 2 and saves a night’s room', async () => {
    const { days } = await plan('New York', 'Lisbon', { days: 4 });
    expect(days[0]).toMatchObject({ kind: 'travel', stops: [{ endDayOffset: 1, endTimeZone: 'Europe/Lisbon' }] });
    expect(days[1]?.stops[0]?.title).toMatch(/^Land at/);
    expect(stopsOfKind('lodging', days).filter(({ cost }) => cost?.category === 'lodging')).toHaveLength(2);
  });

  test('across the date line the clock and the hours flown differ by a day', async () => {
    const { days } = await plan('Honolulu', 'Auckland', { days: 6 });
    const back = days.at(-1)?.stops.at(-1);
    expect(days[0]?.stops[0]?.endDayOffset).toBeGreaterThanOrEqual(1);
    expect(back?.endDayOffset).toBe(0);
    expect(`${back?.end}` < `${back?.start}`).toBe(true);
    for (const hours of [hoursBetween(days[0], 0), hoursBetween(days.at(-1), -1)])
      expect(Math.abs(hours - 9)).toBeLessThan(1);
  });

  test('one that does not fit says how many days it needs, and those do fit', async () => {
    const message = await plan('London', 'Sydney', { days: 2 }).then(String, (error: Error) => error.message);
    const needed = Number(/does not fit in 2 days\. Allow at least (\d+) days/.exec(message)?.[1]);
    expect((await plan('London', 'Sydney', { days: needed })).days).toHaveLength(needed);
  });

  test('there is none when origin and destination are the same', async () => {
    const { days } = await plan('Lisbon', 'Lisbon', { days: 1 });
    expect(stopsOfKind('transfer', days)).toEqual([]);
    expect(sightNames(days)).toContain('Jerónimos Monastery');
  });
});

describe('the days', () => {
  const {
    sights: [model],
    ...lisbon
  } = destinationAt(requestFor('Lisbon', 'Lisbon').destination);
  const sight = (name: string, north: number, rank: number, more: Partial<Sight> = {}): Sight => ({
    ...(model as Sight),
    ...{
      id: name,
      name,
      lat: lisbon.base.lat + north,
      lon: lisbon.base.lon,
      rank,
      minutes: 120,
      best: undefined,
      ...more,
    },
  });

  test('two sights in the north and two in the south, given alternately, are grouped by area', async () => {
    const sights = [sight('N1', 0.06, 0), sight('S1', -0.06, 1), sight('N2', 0.063, 2), sight('S2', -0.063, 3)];
    const { days } = await solveFor(requestFor('Lisbon', 'Lisbon', { days: 2 }), { ...lisbon, sights, excursions: [] });
    expect(days.map((day) => sightNames([day]).sort())).toEqual([
      ['N1', 'N2'],
      ['S1', 'S2'],
    ]);
  });

  test('a museum that is shut on Mondays in Tokyo is not planned for one, from Denver either', async () => {
    const request = requestFor('Denver', 'Tokyo', { startDate: '2030-05-11', days: 5, interests: ['history'] });
    const shut = destinationAt(request.destination).sights.filter(({ closedOn }) => closedOn.includes('mon'));
    const { days } = await solveFor(request);
    const monday = sightNames([days.find(({ date }) => date === '2030-05-13')]);
    expect(monday).not.toEqual([]);
    expect(shut.filter(({ name }) => monday.includes(name))).toEqual([]);
    expect(shut.some(({ name }) => sightNames(days).includes(name))).toBe(true);
  });

  test('a faster pace starts earlier and sees more', async () => {
    const plans = await Promise.all(
      (['relaxed', 'balanced', 'packed'] as const).map((pace) => plan('Rome', 'Rome', { pace })),
    );
    const [relaxed = 0, balanced = 0, packed = 0] = plans.map(({ days }) => sightNames(days).length);
    expect([balanced - relaxed >= 3, packed - balanced >= 3]).toEqual([true, true]);
  });

  test('children and interests change what is seen', async () => {
    const seen = async (changes: object) => sightNames((await plan('Lisbon', 'Lisbon', { days: 2, ...changes })).days);
    expect(await seen({})).not.toContain('Lisbon Oceanarium');
    expect(await seen({ withChildren: true })).toContain('Lisbon Oceanarium');
    expect(await seen({ interests: ['art'] })).toContain('Calouste Gulbenkian Museum');
  });

  test('a public holiday is named on its day', async () => {
    const { days } = await plan('Lisbon', 'Lisbon', { startDate: '2030-04-24' });
    expect(days.map(({ warnings }) => /public holiday/.test(warnings.join()))).toEqual([false, true, false]);
  });

  test('Christmas Day in London is spent outdoors and on foot, and in Agra it shuts nothing', async () => {
    const christmas = { startDate: '2030-12-25', days: 1 };
    const { days } = await plan('London', 'London', christmas);
    expect(new Set(stopsOfKind('sight', days).map(({ priceBase }) => priceBase))).toEqual(new Set([0]));
    expect(new Set(days[0]?.legs.map(({ mode }) => mode))).toEqual(new Set(['walk']));
    expect(sightNames((await plan('Agra', 'Agra', christmas)).days)).toContain('Agra Fort');
  });

  test('a sight is left out on the dates that it closes each year', async () => {
    const seenFrom = async (startDate: string) => sightNames((await plan('London', 'London', { startDate })).days);
    expect(await seenFrom('2030-12-17')).toContain('Tower of London');
    expect(await seenFrom('2030-12-24')).not.toContain('Tower of London');
  });

  test.for([
    ['the polar night', '2030-12-18', true],
    ['a day with an hour of sun', '2030-11-26', true],
    ['the midnight sun', '2030-06-18', false],
  ] as const)('%s has sights outdoors, and darkness is told of', async ([, startDate, isDark]) => {
    const { trip, days } = await plan('Tromso', 'Tromso', { startDate, days: 1 });
    expect(sightNames(days)).toContain('Fjellheisen');
    expect(trip.warnings.join().includes('sun barely rises')).toBe(isDark);
  });

  test('in the hottest months the day starts earlier and less of it is walked', async () => {
    const [winter, summer] = await Promise.all(
      ['2030-02-06', '2030-07-10'].map((startDate) => plan('Marrakesh', 'Marrakesh', { startDate })),
    );
    const longestWalk = (days: TripDay[] = []) =>
      Math.max(...days.flatMap(({ legs }) => legs.map(({ mode, minutes }) => (mode === 'walk' ? minutes : 0))));
    expect([longestWalk(winter?.days) > 12, longestWalk(summer?.days) > 12]).toEqual([true, false]);
    expect(summer?.days.some(({ stops }) => `${stops[0]?.end}` < '09:00')).toBe(true);
    expect(summer?.trip.warnings.join()).toMatch(/very hot/);
  });

  test('someone who reaches town at half past one still has lunch', async () => {
    const { days } = await plan('Los Angeles', 'Las Vegas', { arrivalTime: '13:25' });
    expect(stopsOfKind('meal', [days[0]]).map(({ id }) => id)).toEqual(['day1-lunch', 'day1-dinner']);
  });

  test('a tip comes on the day and in the season that it is for', async () => {
    const tipsOf = async (...trip: Parameters<typeof plan>) =>
      (await plan(...trip)).days.map(({ tips }) => tips.join());
    expect((await tipsOf('London', 'New York', { days: 5 }))[0]).toContain('From JFK');
    expect((await tipsOf('Kyoto', 'Kyoto', { days: 9 })).join()).not.toContain('cherry blossom');
    expect((await tipsOf('Kyoto', 'Kyoto', { days: 9, startDate: '2030-04-01' })).join()).toContain('cherry blossom');
    expect((await tipsOf('New York', 'Lisbon', { days: 5 }))[0]).toContain('Set your watch');
    expect((await tipsOf('Amsterdam', 'Cape Town', { days: 5 }))[0]).not.toContain('Set your watch');
  });

  test('no day climbs two mountains', async () => {
    const { days } = await plan('Cape Town', 'Cape Town', { days: 5, pace: 'packed' });
    const climbsOn = (day: TripDay) => sightNames([day]).filter((name) => /Table Mountain|Lion's Head/.test(name));
    expect(Math.max(...days.map((day) => climbsOn(day).length))).toBe(1);
  });

  test.for([
    ['Lima', 'Cusco', 3, 'Machu Picchu'],
    ['Paris', 'Lisbon', 4, 'Sintra'],
    ['Amsterdam', 'Cape Town', 6, 'Cape of Good Hope'],
  ] as const)(
    'from %s to %s, %i days make room for %s, and its tip goes with it',
    async ([from, to, length, outing]) => {
      const { days } = await plan(from, to, { days: length });
      const withTip = days.filter(({ tips }) => tips.some((tip) => tip.slice(0, 40).includes(outing)));
      expect(withTip).toMatchObject([{ kind: 'excursion', title: expect.stringContaining(outing) }]);
    },
  );

  test('a day trip is timed sight by sight, and its fare is paid once', async () => {
    const day = (await plan('Paris', 'Lisbon', { days: 4 })).days.find(({ title }) => title === 'Sintra');
    expect(sightNames([day])).toEqual(expect.arrayContaining(['Pena Palace', 'Quinta da Regaleira']));
    expect(day?.legs.filter(({ mode }) => mode === 'rail')).toHaveLength(2);
    expect(day?.stops[0]?.priceBase).toBe(10);
  });

  test('a day out from a small town takes its sights from the entry of the place that it goes to', async () => {
    const day = (await plan('Munich', 'Bad Tolz')).days.find(({ title }) => title === 'Innsbruck');
    expect(sightNames([day])).toContain('Golden Roof');
  });

  test('a weekend at the Grand Canyon or in the Cinque Terre is spent there', async () => {
    const plans = await Promise.all([plan('Las Vegas', 'Grand Canyon'), plan('Milan', 'Cinque Terre')]);
    expect(plans.map(({ days }) => days[1]?.kind)).toEqual(['sights', 'sights']);
  });

  test('a village shares the sights of the entry that lists it, and is still the place to sleep', async () => {
    const { days } = await plan('Rome', 'Positano', { days: 4 });
    expect(sightNames(days)).toContain('Amalfi Cathedral');
    expect(stopsOfKind('lodging', days)[0]?.place.name).toBe('central Positano');
  });

  test('a long weekend in Rome keeps the Colosseum with the Forum, whose ticket it shares', async () => {
    const { days } = await plan('London', 'Rome', { startDate: '2030-01-11' });
    expect(days.map((day) => sightNames([day])).find((names) => names.includes('Colosseum'))).toContain('Roman Forum');
  });

  test('no day has two observation decks, or the title of another', async () => {
    const { days } = await plan('London', 'New York', { days: 5 });
    const decksOn = (day: TripDay) => sightNames([day]).filter((name) => /Empire State|Top of the Rock/.test(name));
    expect(Math.max(...days.map((day) => decksOn(day).length))).toBe(1);
    expect(new Set(days.map(({ title }) => title)).size).toBe(5);
  });

  test('a long trip gets day trips and free days once the sights run out', async () => {
    const { trip, days } = await plan('Cusco', 'Cusco', { days: 14 });
    expect(days.filter(({ kind }) => kind === 'excursion')).toHaveLength(5);
    expect(days.some(({ kind }) => kind === 'free')).toBe(true);
    expect(trip.warnings.join()).toMatch(/left free/);
  });

  test('a landmark is seen on a trip to it, with its city’s guide', async () => {
    expect(sightNames((await plan('Paris', 'Sacré-Cœur Paris', { days: 1 })).days).join()).toMatch(/Sacré/);
    expect(sightNames((await plan('Tokyo', 'Mount Fuji')).days)).toContain('Mount Fuji');
  });

  test('an island is reached by boat, on a day with the sights of its shore', async () => {
    const { days } = await plan('Cape Town', 'Cape Town', { days: 4 });
    const day = days.find((other) => sightNames([other]).includes('Robben Island'));
    expect(day?.legs.filter(({ mode }) => mode === 'ferry')).toHaveLength(2);
    expect(sightNames([day])).toContain('V&A Waterfront');
  });

  test('prices cover the whole party and every kind of cost, and a shared ticket is paid once', async () => {
    const { days } = await plan('London', 'Rome', { travelers: 3 });
    const stops = days.flatMap((day) => day.stops);
    const paid = stops.filter(({ priceBase }) => priceBase);
    expect(new Set(paid.map(({ cost }) => cost?.category)).size).toBe(5);
    expect(paid.find(({ cost }) => cost?.category === 'lodging')?.cost?.basis).toBe('2 rooms for the night');
    for (const { priceBase, cost } of paid)
      if (cost?.perPersonBase) expect(priceBase).toBeCloseTo(cost.perPersonBase * 3);
    expect(stops.find(({ cost }) => cost?.included)?.priceBase).toBe(0);
  });

  test('the same request gives the same plan', async () => {
    expect(await plan('Chicago', 'Kyoto', { days: 9 })).toEqual(await plan('Chicago', 'Kyoto', { days: 9 }));
  });

  test('a plan that breaks a rule is rebuilt without the cause, and failed if it still does', async () => {
    const request = requestFor('Lisbon', 'Lisbon', { days: 1 });
    const twice = [sight('Tower', 0.001, 0), sight('Tower', 0.002, 1, { id: 'copy' })];
    expect(sightNames((await solveFor(request, { ...lisbon, sights: twice, excursions: [] })).days)).toEqual(['Tower']);
    const thrice = [0, 1, 2, 3, 4, 5].map((at) => sight('Tower', at / 1000, at, { id: `copy${at}` }));
    await expect(solveFor(request, { ...lisbon, sights: thrice, excursions: [] })).rejects.toThrow(InvalidPlan);
  });
});
