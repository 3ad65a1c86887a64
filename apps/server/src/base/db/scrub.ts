import { sql } from 'kysely';
import { repeat } from '../repeat.ts';
import type { Platform } from '../platform.ts';
import { SECOND } from '../time.ts';

/** `secure_delete` zeroes deleted rows in SQLite's main file, but their old pages stay in its write-ahead log. */
export function createScrub({ db, log, onClose }: Pick<Platform, 'db' | 'log' | 'onClose'>): () => Promise<void> {
  let owed = false;

  async function scrub(): Promise<void> {
    owed = true;
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    owed = rows[0]?.busy === 1;
  }

  // Another process that is reading, such as a backup, holds the log in place until it is done.
  onClose(repeat(log, 'scrub', 5 * SECOND, async () => (owed ? scrub() : undefined)));
  return scrub;
}
