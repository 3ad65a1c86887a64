import { expect, test } from 'vitest';
import { sampleTrip } from '../testing/sample-trip';
import { mapOfDay, sightsOf } from './route';

test('the map of a day out leaves out the base, which that of a day in town shows', () => {
  const days = sampleTrip().days.filter((day) => sightsOf(day).length > 1);
  const showsBase = (kind: 'sights' | 'excursion') =>
    days.some((day) => {
      const base = day.stops.find((stop) => stop.kind === 'lodging');
      return mapOfDay({ ...day, kind }).markers.some(({ label }) => label === base?.place.name);
    });
  expect([showsBase('sights'), showsBase('excursion')]).toEqual([true, false]);
});
