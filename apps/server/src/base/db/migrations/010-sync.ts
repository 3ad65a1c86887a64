import type { Kysely } from 'kysely';
import { padding } from '../padding.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  const ownedByUser = (table: string) =>
    db.schema
      .createTable(table)
      .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'));

  await ownedByUser('revisions')
    .addColumn('revision', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('revisions_key', ['user_id'])
    .execute();

  await ownedByUser('changes')
    .addColumn('list', 'text', (column) => column.notNull())
    .addColumn('item_id', 'text', (column) => column.notNull())
    .addColumn('revision', 'integer', (column) => column.notNull())
    .addColumn('deleted', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('changes_key', ['user_id', 'list', 'item_id'])
    .execute();
  await db.schema.createIndex('changes_in_order').on('changes').columns(['user_id', 'revision']).execute();

  await ownedByUser('devices')
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('sequence', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('devices_key', ['user_id', 'id'])
    .execute();

  await ownedByUser('bookmarks')
    .addColumn('answer_id', 'text', (column) => column.notNull())
    .addColumn('revision', 'integer', (column) => column.notNull())
    .addColumn('device_id', 'text')
    .addColumn('saved_at', 'text')
    .$call(padding)
    .addColumn('snapshot', 'text')
    .addPrimaryKeyConstraint('bookmarks_key', ['user_id', 'answer_id'])
    .execute();
  await db.schema
    .createIndex('bookmarks_in_order')
    .on('bookmarks')
    .columns(['user_id', 'saved_at', 'answer_id'])
    .execute();

  await ownedByUser('shares')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('answer_id', 'text', (column) => column.notNull())
    .addColumn('created_at', 'text', (column) => column.notNull())
    .addUniqueConstraint('shares_one_per_answer', ['user_id', 'answer_id'])
    .execute();
}
