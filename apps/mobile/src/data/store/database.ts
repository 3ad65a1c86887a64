import type { SqlConnection, SqlValue } from '../environment.ts';
import { migrations } from './migrations.ts';

export type Sql = <Row = never>(sql: string, ...values: SqlValue[]) => Promise<Row[]>;

export interface Database {
  /** For reads, and for writes of one statement. */
  run: <Value>(work: (sql: Sql) => Promise<Value>) => Promise<Value>;
  /** Runs `work` in a transaction. */
  write: <Value>(work: (sql: Sql) => Promise<Value>) => Promise<Value>;
  /** Lets what is held in memory follow the current transaction back, if it fails. */
  onRollback: (undo: () => void) => void;
}

/** Work runs one piece at a time, in the order asked: a read always sees the writes that were started before it. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const sql: Sql = async <Row>(text: string, ...values: SqlValue[]) =>
    (await connection.execute(text, values.length > 0 ? values : undefined)).rows as Row[];

  let queue: Promise<unknown> = Promise.resolve();
  const run: Database['run'] = (work) => {
    const result = queue.then(() => work(sql));
    queue = result.catch(() => undefined);
    return result;
  };

  let undos: (() => void)[] | undefined;
  const write: Database['write'] = (work) =>
    run(async () => {
      await sql('BEGIN');
      undos = [];
      try {
        const value = await work(sql);
        await sql('COMMIT');
        return value;
      } catch (error) {
        // SQLite rolls back by itself on a full disk, and the first error is the one to report.
        await sql('ROLLBACK').catch(() => undefined);
        undos.reverse().forEach((undo) => undo());
        throw error;
      } finally {
        undos = undefined;
      }
    });

  // Deleted text is overwritten, and there is no write-ahead log to keep a copy of it.
  const settings = ['secure_delete = ON', 'journal_mode = TRUNCATE', 'temp_store = MEMORY'];
  await Promise.all(settings.map((setting) => sql(`PRAGMA ${setting}`)));

  const [applied] = await sql<{ user_version: number }>('SELECT user_version FROM pragma_user_version');
  for (const [index, statements] of migrations.entries()) {
    if (index < (applied?.user_version ?? 0)) continue;
    await write(async () => {
      for (const statement of statements) await sql(statement);
      await sql(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return { run, write, onRollback: (undo) => void undos?.push(undo) };
}
