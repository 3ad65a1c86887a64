import { existsSync } from 'node:fs';
import { sql, type Kysely } from 'kysely';
import { SettingsError, type Config } from '../../base/settings/config.ts';
import { isPostgres, openDatabase, sqliteFile } from '../../base/db/database.ts';
import { readTable, tableNames, type Row } from '../../base/db/dump.ts';
import { listMigrations, migrate } from '../../base/db/migrate.ts';
import type { Database } from '../../base/db/tables.ts';
import { pictureStoreOf } from '../../engine/media/media.ts';
import { createLog } from '../../base/log.ts';
import { claimDataDir } from '../../base/data-dir.ts';
import { FORMAT, readEntries, writeEntries } from './backup-file.ts';

export interface Counts {
  rows: number;
  pictures: number;
}

async function withDatabase<Result>(config: Config, use: (db: Database) => Promise<Result>): Promise<Result> {
  const db = await openDatabase(config, createLog(config.LOG_LEVEL));
  return use(db).finally(() => db.destroy());
}

async function* entriesOf(trx: Database, config: Config, counts: Counts) {
  const migrations = (await listMigrations(trx)).filter(({ applied }) => applied).map(({ name }) => name);
  if (migrations.length === 0) throw new SettingsError(['The database is empty. Set DATABASE_URL as for the server.']);
  yield { format: FORMAT, migrations };
  for (const table of await tableNames(trx)) {
    if (table === 'leases') continue;
    for await (const rows of readTable(trx, table)) {
      counts.rows += rows.length;
      yield { table, rows };
    }
  }
  const pictures = pictureStoreOf(config);
  for (const { id } of await pictures.list()) {
    const jpeg = id.endsWith('.part') ? undefined : await pictures.read(id);
    if (!jpeg) continue;
    counts.pictures++;
    yield { picture: id, base64: jpeg };
  }
}

/** Writes one consistent moment of an installation, which may keep running. */
export async function backUp(config: Config, file: string): Promise<Counts> {
  if (!config.DATABASE_URL && !existsSync(sqliteFile(config.DATA_DIR))) {
    throw new SettingsError([
      `There is no database in ${config.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`,
    ]);
  }
  if (existsSync(file)) throw new SettingsError([`${file} is there already. Name a new file.`]);
  const counts = { rows: 0, pictures: 0 };
  await withDatabase(config, (db) => {
    const snapshot = isPostgres(db) ? db.transaction().setIsolationLevel('repeatable read') : db.transaction();
    return snapshot.execute((trx) => writeEntries(file, entriesOf(trx, config, counts)));
  });
  return counts;
}

/** Brings the database to the backup's schema, so that later migrations also convert the restored rows. */
async function prepare(db: Database, wanted: string[]): Promise<void> {
  const known = await listMigrations(db);
  if (wanted.some((name) => !known.some((migration) => migration.name === name))) {
    throw new SettingsError(['The backup was made by a newer version. Upgrade, then restore it.']);
  }
  await migrate(db, [...wanted, ...known.filter(({ applied }) => applied).map(({ name }) => name)]);
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new SettingsError(['The database already has accounts. Restore into a new DATA_DIR or an empty database.']);
  }
}

/** Fills an installation that has no accounts yet: with all of the backup's rows, or with none. */
export async function restore(config: Config, file: string): Promise<Counts> {
  const entries = readEntries(file);
  const { value: header } = await entries.next();
  if (!header || !('format' in header)) throw new SettingsError([`${file} is not a backup of this product.`]);
  const release = claimDataDir(config);
  const pictures = pictureStoreOf(config);
  const counts = { rows: 0, pictures: 0 };

  await withDatabase(config, async (db) => {
    await prepare(db, header.migrations);
    await db.transaction().execute(async (trx) => {
      for (const table of (await tableNames(trx)).toReversed()) await sql`delete from ${sql.table(table)}`.execute(trx);
      for await (const entry of entries) {
        if ('table' in entry) {
          await (trx as unknown as Kysely<Record<string, Row>>).insertInto(entry.table).values(entry.rows).execute();
          counts.rows += entry.rows.length;
        } else if ('picture' in entry) {
          await pictures.write(entry.picture, entry.base64);
          counts.pictures++;
        }
      }
    });
    await migrate(db);
  }).finally(release);
  return counts;
}
