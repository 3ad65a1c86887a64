import { expect, onTestFinished, test, vi } from 'vitest';
import { openLane } from './lane.ts';
import { inParcels } from './parcels.ts';

test('short files that wait together are handed over together, and each gets its own reading', async () => {
  const lane = openLane({ minThreads: 1, maxThreads: 1, taskMs: 60_000, maxBytes: Infinity });
  onTestFinished(lane.close);
  const handedOver = vi.spyOn(lane, 'run');
  const read = inParcels(lane);
  const files = ['One', 'Two', '', 'Four'].map((text) => ({ bytes: Buffer.from(text), type: 'text/plain', url: '' }));
  expect(await Promise.all(files.map(read))).toMatchObject([
    { content: { text: 'One' } },
    { content: { text: 'Two' } },
    { cause: 'it has no text' },
    { content: { text: 'Four' } },
  ]);
  expect(handedOver).toHaveBeenCalledTimes(2);
});
