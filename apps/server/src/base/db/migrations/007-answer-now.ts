import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .alterTable('running_answers')
    .addColumn('hurry_requested', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
}
