import Sqlite from 'better-sqlite3';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { schema } from './schema.ts';
import { createIndexReader, createIndexWriter, removeFromIndex } from './word-index.ts';

const term = fc.constantFrom('abbey', 'bell', 'cast', 'pear', 'wall');
const texts = fc.uniqueArray(
  fc.record({ id: fc.integer({ min: 1, max: 200_000 }), terms: fc.uniqueArray(term), isRemoved: fc.boolean() }),
  { selector: ({ id }) => id },
);

function indexOf(chunks) {
  const db = new Sqlite(':memory:').exec(schema);
  // One write for each chunk, as on the live shelf.
  for (const { id, terms } of chunks.toSorted((a, b) => a.id - b.id)) {
    const writer = createIndexWriter(db);
    writer.add({ id, counts: new Map(terms.map((held) => [held, 1])), prior: 1 });
    writer.flush();
  }
  return db;
}

test('a search gives the chunks with most of its words, and none that was removed', () => {
  fc.assert(
    fc.property(texts, fc.uniqueArray(term), (chunks, asked) => {
      const db = indexOf(chunks);
      removeFromIndex(
        db,
        chunks.filter(({ isRemoved }) => isRemoved),
      );
      const kept = chunks.filter(({ isRemoved }) => !isRemoved);
      const shared = new Map(kept.map(({ id, terms }) => [id, terms.filter((held) => asked.includes(held)).length]));
      const hits = createIndexReader(db)(
        asked.map((word) => new Map([[word, 1]])),
        4,
      );

      const best = [...shared.values()].filter(Boolean).sort((a, b) => b - a);
      expect(hits.map(({ chunk }) => shared.get(chunk))).toEqual(best.slice(0, 4));
    }),
    { seed: 3 },
  );
});

test('a word counts once, however many of its forms a chunk has', () => {
  const db = indexOf([
    { id: 1, terms: ['tall', 'high'] },
    { id: 2, terms: ['tall'] },
    { id: 3, terms: ['high'] },
  ]);
  const [both, exact, synonym] = createIndexReader(db)([new Map(Object.entries({ tall: 1, high: 0.8 }))], 5);
  expect(both.score).toBe(exact.score);
  expect(synonym).toEqual({ chunk: 3, score: expect.closeTo(exact.score * 0.8) });
});
