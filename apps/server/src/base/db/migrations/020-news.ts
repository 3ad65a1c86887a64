import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('news_feeds')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('etag', 'text')
    .addColumn('last_modified', 'text')
    .addColumn('digest', 'text')
    .addColumn('undated', 'text')
    .addColumn('not_before', 'text')
    .execute();

  await db.schema
    .createTable('news_articles')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('story_id', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('feed', 'text', required)
    .addColumn('published_at', 'text', required)
    .addColumn('publisher', 'text', required)
    .addColumn('url', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('summary', 'text', required)
    .addColumn('image_url', 'text')
    .addColumn('title_terms', 'text', required)
    .addColumn('summary_terms', 'text', required)
    .execute();
  await db.schema.createIndex('news_by_story').on('news_articles').columns(['story_id', 'published_at']).execute();

  await db.schema
    .createTable('news_edition')
    .addColumn('id', 'integer', (column) => column.primaryKey())
    .addColumn('version', 'text', required)
    .addColumn('front', 'text', required)
    .execute();
}
