import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { newAnswer, type Answer } from './answer.ts';
import { inThreadOrder, takesPlaceOf } from './thread.ts';

test('a thread has one order, whenever its turns were asked and whichever were retried', async () => {
  const turn = fc.record({ at: fc.nat(), retried: fc.boolean(), namesOldParent: fc.boolean() });
  await fc.assert(
    fc.property(fc.array(turn, { maxLength: 12 }), (made) => {
      const turns = made.map(({ at, retried, namesOldParent }, place) => ({
        at,
        id: `turn ${place}`,
        retryOf: retried ? `old ${place}` : undefined,
        parentId: place === 0 ? null : `${namesOldParent && made[place - 1]?.retried ? 'old' : 'turn'} ${place - 1}`,
      }));
      expect(inThreadOrder(turns.toSorted((a, b) => a.at - b.at))).toEqual(turns);
    }),
    { seed: 11 },
  );
});

test('a turn whose parent is missing, or in a circle, is still listed once', () => {
  const turns = [{ id: 'a', parentId: 'b' }, { id: 'b', parentId: 'a' }, { id: 'c', parentId: 'gone' }, { id: 'd' }];
  expect(inThreadOrder(turns).map(({ id }) => id)).toEqual(['d', 'a', 'b', 'c']);
});

test('bare search results do not replace the answer that a model wrote to the same question', () => {
  const written: Answer = { ...newAnswer({ id: 'a', kind: 'ask', text: 'Why?' }, new Date()), status: 'complete' };
  const results: Answer = { ...written, notices: [{ code: 'no-model', message: '' }] };
  expect(takesPlaceOf(results, written)).toBe(false);
  expect(takesPlaceOf({ ...results, title: 'How?' }, written)).toBe(true);
  expect(takesPlaceOf(results, results)).toBe(true);
});
