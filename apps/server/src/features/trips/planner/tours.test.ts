import { instantsOf, priceTrip, type TripRequest } from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Unplannable } from '../destination/types.ts';
import { silentFaults } from '../testing/audit.ts';
import { openPlanner, sightNames, stopsOfKind } from '../testing/planning.ts';
import { randomTours } from '../testing/random-tours.ts';
import { namesOfDate } from './easter.ts';
import type { Plan } from './plan.ts';

const { plan, place, places, requestFor, solveFor } = await openPlanner();
const routeOf = ({ trip }: Plan) => trip.route?.map(({ place, nights }) => `${place.name} ${nights}`).join(', ');
const townsOf = ({ trip }: Plan) => trip.route?.map(({ place }) => place.name);
const conflictsOf = ({ trip }: Plan) => trip.conflicts?.map(({ message }) => message).join(' ');
const roomsOf = ({ days }: Plan) => stopsOfKind('lodging', days).filter(({ cost }) => cost?.category === 'lodging');
const eurosOf = ({ trip, days }: Plan) => priceTrip(trip, days, 'EUR', new Date(0)).total;

function tour(from: string, towns: string[], changes: Partial<TripRequest> = {}, stays: object[] = []) {
  return plan(from, towns[0] ?? '', {
    days: 10,
    stays: towns.map((name, at) => ({ place: place(name), ...stays[at] })),
    ...changes,
  });
}

describe('a tour', () => {
  test('starts at its destination, takes the shortest order and goes home from its last town', async () => {
    const italy = await tour('London', ['Rome', 'Venice', 'Florence']);
    expect(townsOf(italy)).toEqual(['Rome', 'Florence', 'Venice']);
    expect(roomsOf(italy)).toHaveLength(9);
    expect(italy.days.at(-1)?.stops.at(-1)?.transfer?.from.name).toContain('VCE');
  });

  test('keeps the order and the nights that the traveller fixed', async () => {
    const towns = ['Rome', 'Venice', 'Florence'];
    expect(townsOf(await tour('London', towns, { keepOrder: true }))).toEqual(towns);
    expect(routeOf(await tour('London', towns, {}, [{ nights: 2 }, { nights: 6 }, { nights: 1 }]))).toBe(
      'Rome 2, Venice 6, Florence 1',
    );
  });

  test('names the nights and the towns that it has no room for', async () => {
    const short = await tour('London', ['Tokyo', 'Kyoto'], { days: 8 }, [{ nights: 4 }, { nights: 3 }]);
    expect(conflictsOf(short)).toBe('Tokyo has 3 nights instead of 4: the dates and journeys leave 6 nights in all.');
    expect(conflictsOf(await tour('London', ['Rome', 'Florence', 'Venice'], { days: 3 }))).toMatch(
      /^Venice is left out/,
    );
  });

  test('moves on with check-out, the luggage, the journey and check-in', async () => {
    const day = (await tour('London', ['Rome', 'Florence'])).days.find(({ title }) => title === 'Rome to Florence');
    expect(day?.stops.slice(0, 3)).toMatchObject([
      { title: 'Check out', note: expect.stringContaining('luggage') },
      { title: 'Train to Florence', note: expect.stringContaining('estimate') },
      { title: expect.stringMatching(/^Check in/) },
    ]);
    expect(sightNames([day])).not.toEqual([]);
  });

  test('is proposed for a country, and has fewer bases in fewer days', async () => {
    expect(townsOf(await plan('London', 'Japan', { days: 12 }))).toEqual(expect.arrayContaining(['Tokyo', 'Kyoto']));
    expect(townsOf(await plan('London', 'Italy', { days: 3 }))).toEqual(['Rome']);
  });

  test('may come back to a town, and sees nothing twice', async () => {
    const loop = await tour('London', ['Tokyo', 'Kyoto', 'Osaka', 'Tokyo'], { days: 14 });
    expect(townsOf(loop)).toEqual(['Tokyo', 'Kyoto', 'Osaka', 'Tokyo']);
    expect(new Set(sightNames(loop.days)).size).toBe(sightNames(loop.days).length);
  });

  test('adds several currencies up in the chosen one', async () => {
    const { trip, days } = await tour('London', ['Prague', 'Vienna', 'Budapest'], { currency: 'GBP' });
    const meals = stopsOfKind('meal', days);
    expect(trip.baseCurrency).toBe('GBP');
    expect(new Set(meals.map(({ cost }) => cost?.local?.currency))).toEqual(new Set(['CZK', 'EUR', 'HUF']));
    expect(meals.filter(({ priceBase }) => !priceBase || priceBase < 8 || priceBase > 100)).toEqual([]);
  });

  test('with random constraints keeps each or names the conflict', { timeout: 120_000 }, async () => {
    const property = fc.asyncProperty(randomTours(places), async ({ request, notBefore }) => {
      const planned = await solveFor(request, undefined, notBefore).catch((error: unknown) => {
        if (!(error instanceof Unplannable)) throw error;
      });
      fc.pre(planned !== undefined);
      expect(planned && silentFaults(request, planned, places)).toEqual([]);
    });
    await fc.assert(property, { seed: 3, numRuns: 30, endOnFailure: true });
  });
});

describe('the traveller’s own facts', () => {
  test('days start from their hotel, and what is paid costs nothing', async () => {
    const rome = await tour('London', ['Rome'], { days: 4, journeyPaid: true }, [
      { hotel: 'Casa Mia, trastevere', hotelPaid: true },
    ]);
    expect(new Set(stopsOfKind('lodging', rome.days).map(({ place }) => place.name))).toEqual(new Set(['Trastevere']));
    expect(priceTrip(rome.trip, rome.days, 'EUR', new Date(0)).byCategory.map(({ category }) => category)).toEqual([
      'meals',
      'tickets',
      'transport',
    ]);
    expect(conflictsOf(await tour('London', ['Rome'], { days: 4 }, [{ hotel: 'Albergo Zzyzx' }]))).toMatch(
      /Zzyzx” is not on our map/,
    );
  });

  test('their airport and their booked train are used', async () => {
    const { days } = await tour('London', ['Tokyo', 'Kyoto'], { arrivalAirport: 'narita', arrivalTime: '15:30' }, [
      {},
      { journeyTime: '16:10' },
    ]);
    expect(stopsOfKind('transfer', days).slice(1, 3)).toMatchObject([
      { title: expect.stringContaining('NRT'), start: '15:30' },
      { title: 'Train to Kyoto', start: '16:10' },
    ]);
  });

  test('an appointment decides where they are that day, and the sights and meals go around it', async () => {
    const opera = { title: 'Opera', date: '2030-05-16', start: '15:00', minutes: 180, where: 'La Fenice' };
    const { days, trip } = await tour('London', ['Rome', 'Florence', 'Venice'], {
      appointments: [opera, { ...opera, title: 'Call', start: '16:00' }],
    });
    expect(days[2]?.stops.find(({ appointment }) => appointment)).toMatchObject({
      title: 'Opera',
      start: '15:00',
      end: '18:00',
    });
    expect(stopsOfKind('meal', [days[2]])).toHaveLength(2);
    expect(trip.conflicts).toMatchObject([
      { about: 'appointments', message: expect.stringMatching(/^“Call” is left out/) },
    ]);
  });

  test('an evening appointment may fall on the day of arriving, and so costs no other town a night', async () => {
    const opera = { title: 'Opera', date: '2030-05-17', start: '20:00', minutes: 150, where: 'La Fenice' };
    const free = await tour('London', ['Rome', 'Venice'], { days: 7 });
    const booked = await tour('London', ['Rome', 'Venice'], { days: 7, appointments: [opera] });
    expect(booked.days[3]?.stops.map(({ title }) => title)).toEqual(
      expect.arrayContaining(['Train to Venice', 'Opera']),
    );
    expect(routeOf(booked)).toBe(routeOf(free));
  });

  test('a must-see that takes a whole day is given one', async () => {
    const { days } = await plan('Osaka', 'Tokyo', { mustSee: ['Tokyo DisneySea'] });
    expect(sightNames([days[1]])).toContain('Tokyo DisneySea');
  });

  test('must-sees are planned however they are spelt, and one that cannot be is named', async () => {
    const japan = await tour('Seoul', ['Tokyo', 'Kyoto'], {
      days: 7,
      mustSee: ['ghibli', 'Sensoji', 'Nara', 'Eiffel Tower'],
    });
    expect(sightNames(japan.days)).toEqual(expect.arrayContaining(['Ghibli Museum', 'Senso-ji']));
    expect(japan.days.map(({ title }) => title)).toContain('Nara');
    expect(conflictsOf(japan)).toMatch(/^“Eiffel Tower” is left out: .*Paris, France is too far/);
  });

  test('the plan keeps to a budget, or says by how much it cannot', async () => {
    const within = (amount: number) => tour('London', ['Rome', 'Florence'], { budget: { amount, currency: 'EUR' } });
    const [ample, tight, hopeless] = await Promise.all([within(9000), within(2800), within(500)]);
    expect([ample.trip.standard?.meals, eurosOf(ample) > 2800]).toEqual(['mid-range', true]);
    expect(eurosOf(tight)).toBeLessThanOrEqual(2800);
    expect(tight.trip.warnings[0]).toMatch(/^To keep within €2,800/);
    expect(conflictsOf(hopeless)).toContain(
      `€${Math.ceil(eurosOf(hopeless) - 500).toLocaleString('en')} over your budget of €500`,
    );

    const spare = await within(Math.floor(eurosOf(hopeless)) - 100);
    expect([spare.trip.conflicts, spare.trip.warnings[0]]).toEqual([
      [],
      expect.stringContaining('leaves out some sights'),
    ]);
  });

  test('little walking means short walks, and a diet replaces the dishes that break it', async () => {
    const { days } = await plan('Seoul', 'Tokyo', { days: 5, littleWalking: true, diets: ['vegetarian'] });
    expect(days.flatMap(({ legs }) => legs).filter(({ mode, minutes }) => mode === 'walk' && minutes > 8)).toEqual([]);
    expect(new Set(stopsOfKind('meal', days).map(({ note }) => note))).toEqual(
      new Set(['Look for a vegetarian menu.']),
    );
    expect(days[0]?.tips.join()).toContain('dashi');
  });

  test.for([{ withChildren: true }, { childAges: [6] }])(
    'a family in Tokyo shares a room, pays child rates, stays out of bars and eats around: %j',
    async (family) => {
      const tokyo = await plan('Seoul', 'Tokyo', { days: 10, travelers: 3, ...family });
      const dinners = stopsOfKind('meal', tokyo.days).filter(({ id }) => id.endsWith('dinner'));
      expect(new Set(roomsOf(tokyo).map(({ cost }) => cost?.basis))).toEqual(new Set(['1 family room for the night']));
      expect(dinners[0]?.priceBase).toBe(3800 * 2.5);
      expect(sightNames(tokyo.days).join()).not.toContain('Kabukicho');
      expect(
        Math.max(...Object.values(Object.groupBy(dinners, ({ title }) => title)).map((same) => same?.length ?? 0)),
      ).toBeLessThanOrEqual(2);
    },
  );
});

describe('clocks', () => {
  test.for(['Lisbon', 'Porto', 'London'])(
    'a trip from %s that starts today is planned in the hours that are left',
    async (from) => {
      const now = Date.parse('2030-05-14T13:10:00Z');
      const [today] = (await solveFor(requestFor(from, 'Lisbon'), undefined, now)).days;
      expect(today?.stops.length).toBeGreaterThan(1);
      expect(today?.stops.filter((stop) => instantsOf(today.date, stop).start < now)).toEqual([]);
    },
  );

  test('late at night it begins the next morning, and says so', async () => {
    const late = await solveFor(requestFor('Porto', 'Lisbon'), undefined, Date.parse('2030-05-14T22:30:00Z'));
    expect([late.days[1]?.stops[0]?.title, roomsOf(late).length]).toEqual(['Train to Lisbon', 1]);
    expect(conflictsOf(late)).toMatch(/too late to set off/);
  });

  test('landing in Honolulu at 21:00 the day before leaving Auckland has a room that night', async () => {
    const hawaii = await plan('Auckland', 'Honolulu', { days: 5, arrivalTime: '21:00' });
    expect(roomsOf(hawaii)).toHaveLength(5);
    expect(`${stopsOfKind('sight', hawaii.days)[0]?.start}` < '11:00').toBe(true);
  });

  test('a flight at 01:00 pays for no night after check-out', async () => {
    const bangkok = await plan('Singapore', 'Bangkok', { days: 5, departureTime: '01:00' });
    expect(roomsOf(bangkok).map(({ id }) => id)).toEqual(['day1-end', 'day2-end', 'day3-end']);
  });

  test('the Vatican Museums are shut on Easter Monday', async () => {
    for (const date of ['2027-03-29', '2030-04-22', '2038-04-26', '2049-04-19'])
      expect(namesOfDate(date)).toContain('easter-monday');
    const seenOn = async (startDate: string) =>
      sightNames((await plan('Rome', 'Rome', { startDate, days: 1, mustSee: ['Vatican Museums'] })).days);
    expect(await seenOn('2030-04-29')).toContain('Vatican Museums');
    expect(await seenOn('2030-04-22')).not.toContain('Vatican Museums');
  });
});
