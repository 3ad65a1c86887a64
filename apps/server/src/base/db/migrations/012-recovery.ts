import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const owner = sql`user_id text not null references users (id) on delete cascade`;
  const statements = [
    sql`create table timelines (${owner}, id text not null, revision integer not null, primary key (user_id, id))`,
    sql`insert into timelines select user_id, '0', revision from revisions`,
    sql`create table erasures (${owner}, scope text not null, erased_at text not null, primary key (user_id, scope))`,
    sql`alter table bookmarks add column changed_at bigint not null default 0`,
    sql`create index answers_by_size on answers (user_id, (octet_length(body)))`,
    sql`create index bookmarks_by_size on bookmarks (user_id, (octet_length(snapshot)))`,
    // A bookmark whose answer was never in its user's history came from a device.
    sql`update bookmarks set snapshot = '{"unverified":true,' || substr(snapshot, 2)
      where not exists (
        select 1 from changes where changes.user_id = bookmarks.user_id and list = 'history' and item_id = answer_id
      )`,
  ];
  for (const statement of statements) await statement.execute(db);
}
