import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('retries')
    .addColumn('answer_id', 'text', (column) => column.primaryKey().references('answers.id').onDelete('cascade'))
    .addColumn('earlier_id', 'text', (column) => column.notNull())
    .execute();
}
