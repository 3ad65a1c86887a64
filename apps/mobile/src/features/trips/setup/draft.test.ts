import { expect, test } from 'vitest';
import { boston, lisbon } from '../testing/sample-trip';
import { draftOf, emptyDraft, entryOf, readDraft } from './draft';

const filled = {
  ...emptyDraft,
  origin: entryOf(boston),
  destination: entryOf(lisbon),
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

test('a request comes back the same through the form', () => {
  const { request } = readDraft({ ...filled, interests: ['views', 'art'], withChildren: true, arrivalTime: '3pm' });
  expect(request).toMatchObject({ days: 3, interests: ['art', 'views'], withChildren: true, arrivalTime: '15:00' });
  expect(request && readDraft({ ...filled, ...draftOf(request) }).request).toEqual(request);
});
