import { expect, test } from 'vitest';
import { boxAround, nameSpot, overlap } from './name-spot';

const shown = { left: 0, right: 200, top: 0, bottom: 100 };
const solid = { shown, holds: () => true };

test('a name stands in the middle of its country, or beside a marker that is there', () => {
  expect(nameSpot(solid, 40, [])).toEqual(boxAround(100, 50, 40, 14));
  const marker = boxAround(100, 50, 30, 30);
  const spot = nameSpot(solid, 40, [marker]);
  expect(spot && overlap(spot, marker)).toBe(false);
});

test('a name keeps to the land, and is left out where it does not fit', () => {
  const coast = { shown, holds: (x: number) => x < 60 };
  expect(nameSpot(coast, 40, [])?.right).toBeLessThanOrEqual(60);
  expect(nameSpot({ shown, holds: (x) => x > 90 && x < 110 }, 40, [])).toBeUndefined();
});
