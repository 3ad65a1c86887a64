import type { Kysely } from 'kysely';
import { padding } from '../padding.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('attachments')
    .addColumn('user_id', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('created_at', 'text', (column) => column.notNull())
    .addColumn('size', 'integer', (column) => column.notNull())
    .addColumn('scans_done', 'integer', (column) => column.notNull())
    .addColumn('scans_total', 'integer', (column) => column.notNull())
    .$call(padding)
    .addColumn('details', 'text')
    .addColumn('pages', 'text')
    .addColumn('picture', 'bytea')
    .addPrimaryKeyConstraint('attachments_by_owner', ['user_id', 'id'])
    .execute();

  await schema
    .createTable('attachment_uses')
    .addColumn('user_id', 'text', (column) => column.notNull())
    .addColumn('answer_id', 'text', (column) => column.notNull())
    .addColumn('attachment_id', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('attachment_uses_by_answer', ['user_id', 'answer_id', 'attachment_id'])
    .addForeignKeyConstraint('attachment_used', ['user_id', 'attachment_id'], 'attachments', ['user_id', 'id'], (key) =>
      key.onDelete('cascade'),
    )
    .execute();
  await schema
    .createIndex('attachment_uses_by_attachment')
    .on('attachment_uses')
    .columns(['user_id', 'attachment_id'])
    .execute();
}
