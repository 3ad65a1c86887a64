import type { Database } from 'better-sqlite3';
import { terms } from '../../../base/language/words.ts';
import { identityOf, type LibraryDocument } from './document.ts';
import { createShelfWriter } from './shelf-writer.ts';
import type { Chunk } from './shelf.ts';
import { removeFromIndex } from './word-index.ts';

/** Stores articles that were loaded live, and lets the oldest go once the file holds more than `maxBytes`. */
export function keepArticles(db: Database, articles: LibraryDocument[], maxBytes: number) {
  const find = db.prepare<[string], { id: number; hasBody: number; date: string | null }>(
    `SELECT id, last_chunk > first_chunk AS hasBody, details ->> 'date' AS date FROM documents WHERE identity = ?`,
  );
  const oldest = db.prepare<[], number>('SELECT min(id) FROM documents').pluck();
  const uncount = db.prepare(
    'UPDATE vocabulary SET chunks = chunks - 1 WHERE term IN (SELECT value FROM json_each(?))',
  );
  const pragma = (name: string) => db.pragma(name, { simple: true }) as number;
  const usedBytes = () => (pragma('page_count') - pragma('freelist_count')) * pragma('page_size');

  /** Returns what is still to be taken out of the word index. */
  function remove(id: number) {
    const range =
      'BETWEEN (SELECT first_chunk FROM documents WHERE id = @id) AND (SELECT last_chunk FROM documents WHERE id = @id)';
    const chunks = db.prepare<{ id: number }, Chunk>(`DELETE FROM chunks WHERE id ${range} RETURNING *`).all({ id });
    db.prepare('DELETE FROM names WHERE document = ?').run(id);
    const title = db
      .prepare<[number], string>("DELETE FROM documents WHERE id = ? RETURNING details ->> 'title'")
      .pluck()
      .get(id);
    return chunks.map((chunk) => {
      const held = chunk.terms.split(/\s/);
      uncount.run(JSON.stringify(held));
      return { id: chunk.id, terms: [...held, ...terms(`${title} ${chunk.heading}`)] };
    });
  }

  db.transaction(() => {
    const removed: ReturnType<typeof remove> = [];
    if (usedBytes() > maxBytes) {
      for (let id = oldest.get(); id && usedBytes() > maxBytes * 0.95; id = oldest.get()) removed.push(...remove(id));
      db.exec('DELETE FROM vocabulary WHERE chunks <= 0');
    }
    const fresh = articles.filter((article) => {
      const kept = find.get(identityOf(article));
      if (kept && kept.date === article.date && (kept.hasBody || !article.body)) return false;
      if (kept) removed.push(...remove(kept.id));
      return true;
    });
    removeFromIndex(db, removed);
    const writer = createShelfWriter(db);
    for (const article of fresh) writer.add(article);
    writer.finish();
  }).immediate();
}
