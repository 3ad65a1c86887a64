import { expect, test } from 'vitest';
import { shortDescriptionOf } from './description.ts';

test.each([
  ['Varn (/vɑːn/) is a port located in Exampleland.', 'Port in Exampleland'],
  ['port in Exampleland', 'Port in Exampleland'],
  ['Varn (/vɑːn/ VAHN; Old Varnish: Varnu', undefined],
])('"%s" is shortened to %s', (description, expected) => {
  expect(shortDescriptionOf({ title: 'Varn', description })).toBe(expected);
});
