import { expect, test } from 'vitest';
import { confirmed } from './confirm.ts';

const listing = { name: 'Old Mill', opens: '10:00', closes: '17:00', fee: 8 };

function borneOutBy(passage: string, currency = 'EUR', title = 'Things to do') {
  const page = { title, url: 'https://example.com', publisher: 'example.com', date: null, passage };
  const found = confirmed(listing, ['Old Mill', 'Toy Museum'], [page], currency);
  return found && { hours: found.hours !== undefined, fee: found.fee !== undefined };
}

test.for([
  ['The Old Mill is open 10am to 5pm. Adults pay €8.', true, true],
  ['Old Mill\n10:00–17:00\n8,00 €', true, true],
  ['The Old Mill is open 10-5 and costs 8 euros.', true, true],
  ['The Old Mill is open 9am to 5pm, and has 8 rooms.', false, false],
  ['The Old Mill costs $8.', false, false],
  ['See the Old Mill. The Toy Museum is open 10am to 5pm. It costs €8.', false, false],
  ['The Toy Museum, beside the Old Mill, costs €8.', false, false],
] as const)('%s', ([passage, hours, fee]) => {
  expect(borneOutBy(passage)).toEqual({ hours, fee });
});

test('a sight’s own page need not name it again, and a page that never does confirms nothing', () => {
  expect(borneOutBy('Open 10:00-17:00. Entry 8 yen.', 'JPY', 'Visit the Old Mill')).toEqual({ hours: true, fee: true });
  expect(borneOutBy('Open 10:00-17:00. Entry €8.')).toBeUndefined();
});
