import { sql } from 'kysely';
import { isPostgres } from './database.ts';
import type { Database } from './tables.ts';

/**
 * A transaction that does not wait for the disk. It survives a killed process, and a power cut too once any
 * ordinary transaction has followed. For an answer's start and progress, never for what a user is told is saved.
 */
export function provisionally<Result>(db: Database, work: (trx: Database) => Promise<Result>): Promise<Result> {
  if (isPostgres(db)) {
    return db.transaction().execute(async (trx) => {
      await sql`set local synchronous_commit = off`.execute(trx);
      return work(trx);
    });
  }
  return db.connection().execute(async (connection) => {
    await sql`pragma synchronous = normal`.execute(connection);
    try {
      return await connection.transaction().execute(work);
    } finally {
      await sql`pragma synchronous = full`.execute(connection);
    }
  });
}
