import { rmSync } from 'node:fs';
import Sqlite, { type Database } from 'better-sqlite3';
import { isDamage } from '../../../base/repair.ts';
import type { Entry } from './entry.ts';
import { indexReader, indexWriter } from './index-file.ts';

/** All that it holds can be read again, so a damaged file is replaced by an empty one. */
function openIntact(file: string): Database {
  const db = new Sqlite(file);
  try {
    if (db.pragma('quick_check', { simple: true }) === 'ok') return db;
  } catch (error) {
    if (!isDamage(error)) throw error;
  }
  db.close();
  for (const ending of ['', '-wal', '-shm']) rmSync(file + ending, { force: true });
  return new Sqlite(file);
}

/** The last `mostArticles` or so that Wikipedia gave. Nothing of the questions that led to them is stored. */
export function openKeptArticles(file: string, mostArticles = 5000) {
  const db = openIntact(file).exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA cache_size = -768');
  const writer = indexWriter(db);
  const index = indexReader(db);

  function keepOne(article: Entry): void {
    const oldId = index.idAt(article.url);
    const old = oldId ? index.detailsOf(oldId) : undefined;
    const titles = [...new Set([...(old?.titles ?? []), ...(article.titles ?? [])])];
    const hasAsMuch = old?.date === article.date && (article.isExcerpt || !old.isExcerpt);
    if (hasAsMuch && titles.length === old.titles?.length) return;
    if (oldId) writer.remove(oldId);
    const id = writer.add({ ...article, titles });
    // Removing reads the whole index, so a tenth goes at a time.
    if (id % Math.ceil(mostArticles / 10) === 0) writer.removeBefore(id - mostArticles + 1);
  }

  const keep = db.transaction((articles: Entry[]) => {
    try {
      articles.forEach(keepOne);
    } finally {
      writer.flush();
    }
  });
  return { index, keep: (articles: Entry[]) => keep.immediate(articles) };
}
