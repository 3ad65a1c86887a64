import type { Database } from 'better-sqlite3';
import { identityOf, type LibraryDocument } from './document.ts';
import { createShelfWriter } from './shelf-writer.ts';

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

  function remove(id: number) {
    const range =
      'BETWEEN (SELECT first_chunk FROM documents WHERE id = @id) AND (SELECT last_chunk FROM documents WHERE id = @id)';
    const chunks = db
      .prepare<{ id: number }, { id: number; terms: string }>(
        `DELETE FROM chunks WHERE id ${range} RETURNING id, terms`,
      )
      .all({ id });
    for (const chunk of chunks) {
      db.prepare('DELETE FROM chunk_index WHERE rowid = ?').run(chunk.id);
      uncount.run(JSON.stringify(chunk.terms.split(/\s/)));
    }
    db.prepare('DELETE FROM names WHERE document = ?').run(id);
    db.prepare('DELETE FROM documents WHERE id = ?').run(id);
  }

  db.transaction(() => {
    if (usedBytes() > maxBytes) {
      for (let id = oldest.get(); id && usedBytes() > maxBytes * 0.95; id = oldest.get()) remove(id);
      db.exec('DELETE FROM vocabulary WHERE chunks <= 0');
    }
    const fresh = articles.filter((article) => {
      const kept = find.get(identityOf(article));
      if (kept && kept.date === article.date && (kept.hasBody || !article.body)) return false;
      if (kept) remove(kept.id);
      return true;
    });
    const writer = createShelfWriter(db);
    for (const article of fresh) writer.add(article);
    writer.finish();
  }).immediate();
}
