import type { Environment } from '../environment.ts';
import type { Database, Sql } from './database.ts';
import type { Values } from './values.ts';

const DUE = 'device:scrubDue';
/** A store up to this size is rewritten at once. */
const QUICK_BYTES = 8_000_000;
const AFTER_START_MS = 15_000;

/**
 * When SQLite moves rows between pages it leaves stale copies that `secure_delete` never reaches, so every deletion is
 * followed by rewriting the file. That holds up reads, so a large store waits until the app leaves the screen.
 */
export function createScrubber(env: Environment, database: Database, values: Values) {
  async function scrub(sql: Sql): Promise<void> {
    if (!values.get(DUE)) return;
    await sql('VACUUM');
    await values.setIn(sql, DUE, undefined);
  }

  const now = (): Promise<void> => database.run(scrub).catch(env.monitor.error);

  async function scrubIfQuick(sql: Sql): Promise<void> {
    const [file] = await sql<{ bytes: number }>(
      'SELECT (page_count - freelist_count) * page_size AS bytes FROM pragma_page_count, pragma_freelist_count, pragma_page_size',
    );
    if (file && file.bytes <= QUICK_BYTES) await scrub(sql);
  }

  // The app was closed before it could finish.
  if (values.get(DUE)) env.later(AFTER_START_MS, () => void now());

  return {
    /** Does what is due. */
    now,

    /** Notes the debt with the deletion, so that it outlasts a restart, and settles it once that is committed. */
    async afterDeleting(sql: Sql, extent: 'some' | 'all'): Promise<void> {
      await values.setIn(sql, DUE, true);
      database.run(extent === 'all' ? scrub : scrubIfQuick).catch(env.monitor.error);
    },
  };
}
