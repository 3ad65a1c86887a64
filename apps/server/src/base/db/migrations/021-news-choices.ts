import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const columns = { arrived_at: '', language: 'en', sections: 'world', names: '', countries: '' };
  for (const [name, value] of Object.entries(columns)) {
    await db.schema
      .alterTable('news_articles')
      .addColumn(name, 'text', (column) => column.notNull().defaultTo(value))
      .execute();
  }
  await sql`update news_articles set arrived_at = published_at`.execute(db);
  // The next poll then reads every feed in full, and fills in the new columns.
  await sql`update news_feeds set etag = null, last_modified = null, digest = null`.execute(db);
  await db.schema.alterTable('news_edition').dropColumn('front').execute();
}
