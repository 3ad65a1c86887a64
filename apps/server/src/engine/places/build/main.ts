// Runs as a child process: node main.ts NAME FILE [ARGUMENT]
import { renameSync, rmSync } from 'node:fs';
import Sqlite, { type Database } from 'better-sqlite3';

export type ReferenceName = keyof typeof builders;
type Builder = { build: (db: Database, argument: string) => Promise<void> | void };

const builders = {
  cities: () => import('./cities.ts'),
  destinations: () => import('./destinations.ts'),
  geography: () => import('./geography.ts'),
  holidays: () => import('./holidays.ts'),
  sights: () => import('./sights.ts'),
};

const [name, file, argument] = process.argv.slice(2) as [ReferenceName, string, string];
const unfinished = `${file}.${process.pid}.part`;
try {
  const db = new Sqlite(unfinished);
  db.exec('PRAGMA journal_mode = MEMORY; PRAGMA cache_size = -65536; BEGIN');
  const builder: Builder = await builders[name]();
  await builder.build(db, argument);
  db.exec('COMMIT');
  db.close();
  renameSync(unfinished, file);
} catch (error) {
  rmSync(unfinished, { force: true });
  console.error((error as Error).message);
  process.exitCode = 1;
}
