import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SettingsError, type Config } from './settings/config.ts';

export function createDataDir({ DATA_DIR }: Pick<Config, 'DATA_DIR'>): void {
  try {
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new SettingsError([
      `DATA_DIR cannot be created (${(error as Error).message}). Name a folder that you can write to.`,
    ]);
  }
}

/**
 * Keeps other servers off an SQLite database until the returned function is called. The lock is the system's own,
 * so it ends with the process, however that ends. Servers may share a PostgreSQL database.
 */
export function claimDataDir(config: Pick<Config, 'DATA_DIR' | 'DATABASE_URL'>): () => void {
  createDataDir(config);
  if (config.DATABASE_URL) return () => {};
  let lock: Sqlite.Database | undefined;
  const release = () => void lock?.close();
  try {
    lock = new Sqlite(join(config.DATA_DIR, 'server.lock'), { timeout: 0 });
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return release;
  } catch (error) {
    release();
    const { code, message } = error as NodeJS.ErrnoException;
    throw new SettingsError([
      code === 'SQLITE_BUSY'
        ? 'DATA_DIR is in use by a running server. Stop that one, or choose another DATA_DIR.'
        : `DATA_DIR cannot be used (${message}). Check that it may be written to.`,
    ]);
  }
}
