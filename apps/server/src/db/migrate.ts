import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Database } from './tables.ts';

/** Applies every file of `migrations/` that the database has not seen. Each exports `up(db)`. */
export async function migrate(db: Database): Promise<void> {
  const provider = new FileMigrationProvider({
    fs,
    path: { join: (...parts) => pathToFileURL(path.join(...parts)).href },
    migrationFolder: path.join(import.meta.dirname, 'migrations'),
  });
  // Each feature numbers its migrations in a range of its own, so a new one may sort before applied ones.
  const migrator = new Migrator({ db, provider, allowUnorderedMigrations: true });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
