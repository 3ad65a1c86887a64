import { randomUUID } from 'node:crypto';
import { setImmediate as breathe } from 'node:timers/promises';
import type { Database, Tables } from '../../base/db/tables.ts';
import { oldestFirst, type Article } from './article.ts';
import type { Edition } from './stories/edition.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** What the last good reply of a feed was. `undated` is JSON. The id is a hash, as an address may hold a key. */
    news_feeds: {
      id: string;
      etag: string | null;
      last_modified: string | null;
      digest: string | null;
      undated: string | null;
      /** The publisher has asked not to be polled until then. */
      not_before: string | null;
    };
    news_articles: {
      id: string;
      story_id: string;
      role: Article['role'];
      feed: string;
      published_at: string;
      publisher: string;
      url: string;
      title: string;
      summary: string;
      image_url: string | null;
      title_terms: string;
      summary_terms: string;
      arrived_at: string;
      language: string;
      sections: string;
      names: string;
      countries: string;
    };
    /** One row, whose `version` changes with the articles. */
    news_edition: { id: number; version: string };
  }
}

export type FeedState = Tables['news_feeds'];
type Row = Tables['news_articles'];

/** SQLite works on the main thread, so bulk work goes in batches, with other requests served in between. */
const BATCH = 200;
const MOST_ARTICLES_READ = 300;

function articleFrom({
  story_id,
  published_at,
  arrived_at,
  image_url,
  title_terms,
  summary_terms,
  ...same
}: Row): Article {
  const terms = { titleTerms: title_terms, summaryTerms: summary_terms };
  return {
    ...same,
    ...terms,
    storyId: story_id,
    publishedAt: published_at,
    arrivedAt: arrived_at,
    imageUrl: image_url,
  };
}

function rowFrom({ storyId, publishedAt, arrivedAt, imageUrl, titleTerms, summaryTerms, ...same }: Article): Row {
  const terms = { title_terms: titleTerms, summary_terms: summaryTerms };
  return {
    ...same,
    ...terms,
    story_id: storyId,
    published_at: publishedAt,
    arrived_at: arrivedAt,
    image_url: imageUrl,
  };
}

async function inBatches<Item>(items: Item[], write: (batch: Item[]) => Promise<unknown>): Promise<void> {
  for (let from = 0; from < items.length; from += BATCH) {
    await write(items.slice(from, from + BATCH));
    await breathe();
  }
}

export async function* allArticles(db: Database): AsyncGenerator<Article> {
  for (let after: string | undefined = ''; after !== undefined; await breathe()) {
    const rows: Row[] = await db
      .selectFrom('news_articles')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH)
      .execute();
    yield* rows.map(articleFrom);
    after = rows.at(BATCH - 1)?.id;
  }
}

export async function findArticles(db: Database, ids: string[]): Promise<Article[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('news_articles').selectAll().where('id', 'in', ids).execute();
  return rows.map(articleFrom).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

/** A story's id is that of an article, so the id of one that was merged away leads to where its article went. */
export async function articlesOfStory(db: Database, id: string): Promise<Article[]> {
  const [founder] = await findArticles(db, [id]);
  const rows = await db
    .selectFrom('news_articles')
    .selectAll()
    .where('story_id', '=', founder?.storyId ?? id)
    .orderBy((eb) => eb('role', '=', 'lead'), 'desc')
    .orderBy('published_at', 'desc')
    .limit(MOST_ARTICLES_READ)
    .execute();
  return rows.map(articleFrom).sort(oldestFirst);
}

export async function hasArticlesToDrop(db: Database, feeds: string[], before: string): Promise<boolean> {
  const unwanted = db
    .selectFrom('news_articles')
    .select('id')
    .where((eb) => eb('published_at', '<', before).or('feed', 'not in', feeds));
  return (await unwanted.limit(1).executeTakeFirst()) !== undefined;
}

export async function saveEdition(db: Database, { changed, removed }: Edition): Promise<void> {
  await inBatches(changed.map(rowFrom), (rows) => {
    const columns = Object.keys(rows[0] ?? {}) as (keyof Row)[];
    return db
      .insertInto('news_articles')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((eb) => Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]))),
      )
      .execute();
  });
  const row = { id: 1, version: randomUUID() };
  await db
    .insertInto('news_edition')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await inBatches(removed, (ids) => db.deleteFrom('news_articles').where('id', 'in', ids).execute());
}

export async function editionVersion(db: Database): Promise<string | undefined> {
  return (await db.selectFrom('news_edition').select('version').executeTakeFirst())?.version;
}

/** Forgets every other feed, so that one that is named again is read in full. */
export async function feedStates(db: Database, feeds: string[]): Promise<Map<string, FeedState>> {
  await db.deleteFrom('news_feeds').where('id', 'not in', feeds).execute();
  const states = await db.selectFrom('news_feeds').selectAll().execute();
  return new Map(states.map((state) => [state.id, state]));
}

export async function saveFeedState(db: Database, state: Pick<FeedState, 'id'> & Partial<FeedState>): Promise<void> {
  await db
    .insertInto('news_feeds')
    .values(state)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(state))
    .execute();
}
