import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('exchange_rates')
    .addColumn('base', 'text', (column) => column.primaryKey())
    .addColumn('fetched_at', 'text', (column) => column.notNull())
    .addColumn('rates', 'text', (column) => column.notNull())
    .execute();
}
