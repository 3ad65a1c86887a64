import { sql, type Kysely } from 'kysely';
import { padding } from '../padding.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('answers')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('thread_id', 'text', (column) => column.notNull())
    .addColumn('parent_id', 'text')
    .addColumn('status', 'text', (column) => column.notNull())
    .addColumn('created_at', 'text', (column) => column.notNull())
    .addColumn('cache_key', 'text')
    .addColumn('expires_at', 'text')
    .addColumn('last_event_id', 'integer', (column) => column.notNull())
    .addColumn('withdrawn', 'text', (column) => column.notNull())
    .$call(padding)
    .addColumn('body', 'text', (column) => column.notNull())
    .execute();
  await schema.createIndex('answers_by_user').on('answers').columns(['user_id', 'created_at', 'id']).execute();
  await schema.createIndex('answers_by_thread').on('answers').columns(['user_id', 'thread_id', 'created_at']).execute();
  for (const column of ['cache_key', 'parent_id']) {
    await schema
      .createIndex(`answers_by_${column}`)
      .on('answers')
      .column(column)
      .where(sql.ref(column), 'is not', null)
      .execute();
  }

  await schema
    .createTable('running_answers')
    .addColumn('answer_id', 'text', (column) => column.primaryKey().references('answers.id').onDelete('cascade'))
    .addColumn('server_id', 'text', (column) => column.notNull())
    .addColumn('held_until', 'text', (column) => column.notNull())
    .addColumn('stop_requested', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  await schema
    .createTable('answer_events')
    .addColumn('answer_id', 'text', (column) => column.notNull().references('answers.id').onDelete('cascade'))
    .addColumn('last_id', 'integer', (column) => column.notNull())
    .addColumn('created_at', 'text', (column) => column.notNull())
    .$call(padding)
    .addColumn('lines', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('answer_events_key', ['answer_id', 'last_id'])
    .execute();
  await schema.createIndex('answer_events_by_age').on('answer_events').column('created_at').execute();
}
