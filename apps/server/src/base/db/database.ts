import { chmodSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresAdapter, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import type { Config } from '../settings/config.ts';
import type { Database } from './tables.ts';

type Location = Pick<Config, 'DATA_DIR' | 'DATABASE_URL'>;

export function isPostgres(db: Database): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'app.sqlite');
}

/** SQLite can roll back schema changes, though Kysely assumes not. So a killed migration leaves nothing half made. */
class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter() {
    return Object.defineProperty(super.createAdapter(), 'supportsTransactionalDdl', { value: true });
  }
}

function sqliteDialect(file: string): Dialect {
  const sqlite = new Sqlite(file, { timeout: 250 }); // Waiting for a lock blocks the whole process.
  if (!sqlite.memory) chmodSync(file, 0o600);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma('cache_size = -4000');
  sqlite.pragma('temp_store = MEMORY');
  // Kysely prepares every query anew, which costs more than running it.
  const statements = new LRUCache<string, Sqlite.Statement<unknown[]>>({
    max: 200,
    memoMethod: (text) => sqlite.prepare(text),
  });
  // On a full disk SQLite rolls back by itself, and a second rollback would fail and hide the cause.
  const prepare = (text: string) => statements.memo(text === 'rollback' && !sqlite.inTransaction ? 'select 1' : text);
  return new AtomicSqliteDialect({ database: { prepare, close: () => sqlite.close() } });
}

async function postgresDialect(connectionString: string, log: Logger): Promise<Dialect> {
  const { default: pg } = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // Without listeners, a database restart would end the process. The pool reconnects by itself.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

export async function openDatabase({ DATA_DIR, DATABASE_URL }: Location, log: Logger): Promise<Database> {
  const dialect = DATABASE_URL ? await postgresDialect(DATABASE_URL, log) : sqliteDialect(sqliteFile(DATA_DIR));
  return new Kysely({ dialect });
}
