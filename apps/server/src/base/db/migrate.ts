import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { FileMigrationProvider, Migrator, type MigrationProvider } from 'kysely/migration';
import type { Database } from './tables.ts';

const files = new FileMigrationProvider({
  fs,
  path: { join: (...parts) => pathToFileURL(path.join(...parts)).href },
  migrationFolder: path.join(import.meta.dirname, 'migrations'),
});

function migratorOf(db: Database, provider: MigrationProvider): Migrator {
  // Each feature numbers its migrations in a range of its own, so a new one may sort before applied ones.
  return new Migrator({ db, provider, allowUnorderedMigrations: true });
}

export async function listMigrations(db: Database): Promise<{ name: string; applied: boolean }[]> {
  const migrations = await migratorOf(db, files).getMigrations();
  return migrations.map(({ name, executedAt }) => ({ name, applied: executedAt !== undefined }));
}

/** Applies the files of `migrations/` that the database has not seen, or `only` those named. Each exports `up(db)`. */
export async function migrate(db: Database, only?: string[]): Promise<void> {
  const chosen = Object.entries(await files.getMigrations()).filter(([name]) => !only || only.includes(name));
  const { error } = await migratorOf(db, { getMigrations: async () => Object.fromEntries(chosen) }).migrateToLatest();
  if (error) throw error;
}
