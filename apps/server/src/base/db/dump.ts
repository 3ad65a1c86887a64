import { sql } from 'kysely';
import { isPostgres } from './database.ts';
import type { Database } from './tables.ts';

export type Row = Record<string, unknown>;

const ROWS_PER_BATCH = 100;

/** In order of creation, which puts every table after those it references. */
export async function tableNames(db: Database): Promise<string[]> {
  const query = isPostgres(db)
    ? sql<{ name: string }>`select relname as name from pg_class
        where relkind = 'r' and relnamespace = current_schema()::regnamespace order by oid`
    : sql<{ name: string }>`select name from sqlite_master where type = 'table' order by rowid`;
  const { rows } = await query.execute(db);
  return rows.map(({ name }) => name).filter((name) => !/^(sqlite|kysely)_/.test(name));
}

async function holdsFiles(db: Database, table: string): Promise<boolean> {
  const query = isPostgres(db)
    ? sql`select 1 from pg_attribute where attrelid = ${table}::regclass and atttypid = 'bytea'::regtype`
    : sql`select 1 from pragma_table_info(${table}) where lower(type) in ('blob', 'bytea')`;
  return (await query.execute(db)).rows.length > 0;
}

/** A whole table in small batches, so that its size does not matter. Call it inside a transaction. */
export async function* readTable(trx: Database, table: string): AsyncGenerator<Row[]> {
  const size = (await holdsFiles(trx, table)) ? 1 : ROWS_PER_BATCH;
  if (isPostgres(trx)) {
    await sql`declare dump cursor for select * from ${sql.table(table)}`.execute(trx);
    const next = async () => (await sql<Row>`fetch ${sql.lit(size)} from dump`.execute(trx)).rows;
    for (let rows = await next(); rows.length > 0; rows = await next()) yield rows;
    await sql`close dump`.execute(trx);
    return;
  }
  for (let last: unknown = 0; ;) {
    const { rows } = await sql<Row>`select rowid as dump_position, * from ${sql.table(table)}
      where rowid > ${last} order by rowid limit ${size}`.execute(trx);
    if (rows.length === 0) return;
    last = rows.at(-1)?.dump_position;
    yield rows.map(({ dump_position, ...row }) => row);
  }
}
