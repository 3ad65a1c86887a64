import { expect, it } from 'vitest';
import { spread } from './spread.ts';

it('parts markers that hide each other, and leaves a lone one where it is', () => {
  const crowd = [0, 0, 0, 4, 9].map((x) => ({ x, y: 0 }));
  const [lone, ...parted] = spread([{ x: 200, y: 200 }, ...crowd], 26);
  const gaps = parted.flatMap((pin, at) => parted.slice(0, at).map(({ x, y }) => Math.hypot(pin.x - x, pin.y - y)));
  expect(lone).toEqual({ x: 200, y: 200 });
  expect(Math.min(...gaps)).toBeGreaterThan(24);
  expect(Math.max(...gaps)).toBeLessThan(110);
});
