import { expect, test } from 'vitest';
import { boston, lisbon } from '../testing/sample-trip';
import { draftOf, emptyDraft, entryOf, readDraft, stayDraft } from './draft';

const filled = {
  ...emptyDraft,
  origin: entryOf(boston),
  stays: [stayDraft(entryOf(lisbon))],
  startDate: '2030-03-30',
  currency: 'USD',
};

test.each([
  ['15:30', '15:30'],
  [' 1530 ', '15:30'],
  ['930', '09:30'],
  ['9.05', '09:05'],
  ['15h30', '15:30'],
  ['7', '07:00'],
  ['3:30 PM', '15:30'],
  ['12 a.m.', '00:00'],
  ['12pm', '12:00'],
  ['１５：３０', '15:30'],
])('an arrival typed as "%s" is %s', (typed, time) => {
  expect(readDraft({ ...filled, arrivalTime: typed }).request?.arrivalTime).toBe(time);
});

test.each(['25:00', '9:75', '15 pm', '9:5', 'noonish'])('"%s" is refused with an example', (typed) => {
  expect(readDraft({ ...filled, departureTime: typed })).toEqual({
    problems: { departureTime: 'Use a time such as 15:30' },
  });
});

test.each(['15', '0', '', '2.5', 'ten'])('"%s" days names the limit', (days) => {
  expect(readDraft({ ...filled, days })).toEqual({ problems: { days: 'Trips can be 1–14 days long' } });
});

test.each([
  ['4,000', 4000],
  ['4.000', 4000],
  ['€ 4 000', 4000],
  ['1.234,50', 1234.5],
  ['2.5k', 2500],
  ['lots', undefined],
])('a budget typed as "%s" is %s', (budget, amount) => {
  expect(readDraft({ ...filled, budget }).request?.budget?.amount).toBe(amount);
});

test('a problem names its own field, also in a list', () => {
  const stays = [...filled.stays, { ...stayDraft(entryOf(boston)), journeyTime: 'soon' }];
  expect(Object.keys(readDraft({ ...filled, stays, withChildren: true, childAges: '6 19' }).problems)).toEqual([
    'childAges',
    'stays.1.journeyTime',
  ]);
  expect(readDraft({ ...filled, withChildren: true, childAges: '6 and 9' }).problems.childAges).toMatch(
    /at least one adult/,
  );
});

test('a tour with every fact comes back the same through the form', () => {
  const request = {
    ...{
      origin: boston,
      destination: lisbon,
      startDate: '2030-03-30',
      days: 9,
      travelers: 3,
      pace: 'relaxed' as const,
      currency: 'USD',
    },
    stays: [
      { place: lisbon, hotel: 'Casa, Alfama', hotelPaid: true },
      { place: boston, nights: 2, journeyTime: '09:40' },
    ],
    ...{
      keepOrder: true,
      withChildren: true,
      childAges: [6],
      diets: ['vegan' as const],
      littleWalking: true,
      mustSee: ['Sintra', 'Belém Tower'],
    },
    ...{
      arrivalAirport: 'LIS',
      journeyPaid: true,
      budget: { amount: 4000, currency: 'EUR' },
      choices: { removed: [lisbon] },
    },
    appointments: [{ title: 'Fado', date: '2030-03-31', start: '21:00', minutes: 120, isMeal: true }],
  };
  expect(readDraft({ ...filled, ...draftOf(request), startDate: request.startDate }).request).toEqual(request);
});

test('a request comes back the same through the form', () => {
  const { request } = readDraft({ ...filled, interests: ['views', 'art'], withChildren: true, arrivalTime: '3pm' });
  expect(request).toMatchObject({ days: 3, interests: ['art', 'views'], withChildren: true, arrivalTime: '15:00' });
  expect(request && readDraft({ ...filled, ...draftOf(request) }).request).toEqual(request);
});
