import { setTimeout as sleep } from 'node:timers/promises';
import type { NewsStory } from '@visual-ai-answer/contract';
import type { Document } from '../../engine/retrieve/document.ts';
import type { Provider, Query } from '../../engine/retrieve/providers/provider.ts';
import type { Platform } from '../../base/platform.ts';
import { isoAfter, SECOND } from '../../base/time.ts';
import type { Media } from '../../engine/media/picture.ts';
import { repeat } from '../../base/repeat.ts';
import { TODAY_MS } from './article.ts';
import { feedsToPoll } from './feeds/publishers.ts';
import { passageOf } from './passage.ts';
import { createPoller } from './poll.ts';
import { ArticleIndex, topicOf } from './search.ts';
import { allArticles, editionVersion, findArticles, findStory, frontStories } from './store.ts';
import { withOwnPicture } from './stories/story.ts';

/** How soon a server's index has what another server polled. */
const CATCH_UP_MS = 5 * SECOND;
/** A server that has just started holds the list back this long, rather than say that there is no news. */
const FIRST_POLL_MS = 5 * SECOND;
const HEADLINES_CITED = 5;

export type NewsDesk = ReturnType<typeof createNewsDesk>;

export function createNewsDesk({ platform, media }: { platform: Platform; media: Media }) {
  const { db, config, log, now } = platform;
  const feeds = feedsToPoll(config);
  const firstNews = Promise.withResolvers<undefined>();
  const warmedUp = feeds.length > 0 && Promise.race([firstNews.promise, sleep(FIRST_POLL_MS, null, { ref: false })]);
  let index = new ArticleIndex();
  let indexed: { version?: string; built?: Promise<void> } = {};

  async function catchUp(): Promise<void> {
    const version = await editionVersion(db);
    if (version !== indexed.version) indexed = { version, built: buildIndex(version) };
    await indexed.built;
  }

  async function buildIndex(version?: string): Promise<void> {
    const built = await ArticleIndex.of(allArticles(db)).catch((error: unknown) => {
      indexed = {};
      throw error;
    });
    if (indexed.version !== version) return;
    index = built;
    if ((await stored()).length > 0) firstNews.resolve(undefined);
  }

  async function stored(): Promise<NewsStory[]> {
    const earliest = isoAfter(now(), -TODAY_MS);
    return (await frontStories(db)).filter(({ publishedAt }) => publishedAt >= earliest);
  }

  async function storyWith(id: string) {
    const story = await findStory(db, id);
    return story && { ...story, card: await withOwnPicture(story.card, media) };
  }

  async function headlines(): Promise<Document[]> {
    const stories = await Promise.all((await stored()).slice(0, HEADLINES_CITED).map(({ id }) => storyWith(id)));
    return stories.flatMap((story) => (story ? { ...passageOf(story.lead), story: story.card } : []));
  }

  async function search(query: Query): Promise<Document[]> {
    const topic = topicOf(query);
    if (topic.asksForHeadlines) return headlines();
    const ids = index.search(topic, now().getTime());
    if (ids.length === 0) return [];

    const passages: Document[] = [];
    for (const [storyId, articles] of Map.groupBy(await findArticles(db, ids), (article) => article.storyId)) {
      const story = (await storyWith(storyId))?.card;
      passages.push(...articles.map((article) => ({ ...passageOf(article), story })));
    }
    return passages;
  }

  platform.onClose(repeat(log, 'news index', CATCH_UP_MS, catchUp));
  if (feeds.length > 0) {
    const poll = createPoller({ platform, media, feeds, onEdition: catchUp });
    platform.schedule('news', config.NEWS_POLL_SECONDS * SECOND, (signal) =>
      poll(signal).finally(() => firstNews.resolve(undefined)),
    );
  }

  return {
    /** Best first. */
    async today(): Promise<NewsStory[]> {
      await warmedUp;
      return stored();
    },
    story: storyWith,
    provider: { name: 'News', kind: 'local', search } satisfies Provider,
  };
}
