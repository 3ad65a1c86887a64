import Sqlite from 'better-sqlite3';
import { schema } from './schema.ts';
import { readShelf } from './shelf.ts';

export interface ShelfFiles {
  /** The reference shelf comes first. */
  built: string[];
  live: string;
}

export function openShelves({ built, live }: ShelfFiles) {
  const liveDb = new Sqlite(live);
  liveDb.exec(`PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; ${schema}`);
  // A built file never changes, so its read lock is taken once and not for each statement.
  const openBuilt = (file: string) => new Sqlite(file, { readonly: true }).exec('PRAGMA locking_mode = EXCLUSIVE');
  const databases = [...built.map(openBuilt), liveDb];
  // The system's file cache is shared between threads and does not count against the server's memory.
  for (const db of databases) db.pragma('cache_size = -768');
  return { shelves: databases.map(readShelf), liveDb };
}
