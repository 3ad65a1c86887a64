import { expect, test } from 'vitest';
import { numbersFor } from './numbers.ts';

test.each([
  ['+01:00', '999'],
  ['Etc/GMT-1', '999'],
  ['Asia/Tokyo', '119'],
])('a British phone whose zone is %s is given %s', (timeZone, emergency) => {
  expect(numbersFor('en-GB', timeZone).emergency).toBe(emergency);
});
