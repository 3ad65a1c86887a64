import { setTimeout as sleep } from 'node:timers/promises';
import { siteOf, type NewsStory, type Preferences } from '@visual-ai-answer/contract';
import type { Platform } from '../../base/platform.ts';
import { repeat } from '../../base/repeat.ts';
import { SECOND } from '../../base/time.ts';
import { feedsToPoll } from '../../engine/feeds/publishers.ts';
import type { Media } from '../../engine/media/picture.ts';
import type { Article } from './article.ts';
import { followingOf } from './following.ts';
import { createPoller } from './poll.ts';
import { newsProvider } from './provider.ts';
import { visibleTo, type Reader } from './reader.ts';
import { allArticles, articlesOfStory, editionVersion, findArticles } from './store.ts';
import { keyTermsOf } from './stories/roles.ts';
import { cardOf, storyOf, type Story } from './stories/story.ts';
import { StoryIndex } from './story-index.ts';

/** How soon a server's index has what another server polled. */
const CATCH_UP_MS = 5 * SECOND;
/** A server that has just started holds the list back this long, rather than say that there is no news. */
const FIRST_POLL_MS = 5 * SECOND;

export type News = ReturnType<typeof createNews>;

export function createNews({ platform, media }: { platform: Platform; media: Pick<Media, 'addressOf'> }) {
  const { db, config, log, now } = platform;
  const feeds = feedsToPoll(config);
  // The default feeds come in six languages. An operator's own are taken to be meant for all their users.
  const usualLanguage = config.NEWS_FEEDS ? undefined : 'en';
  const firstNews = Promise.withResolvers<undefined>();
  const warmedUp = feeds.length > 0 && Promise.race([firstNews.promise, sleep(FIRST_POLL_MS, null, { ref: false })]);
  let index = new StoryIndex();
  let indexed: { version?: string; built?: Promise<void> } = {};

  async function catchUp(): Promise<void> {
    const version = await editionVersion(db);
    if (version !== indexed.version) indexed = { version, built: buildIndex(version) };
    await indexed.built;
  }

  async function buildIndex(version?: string): Promise<void> {
    const built = await StoryIndex.of(allArticles(db), usualLanguage).catch((error: unknown) => {
      indexed = {};
      throw error;
    });
    if (indexed.version !== version) return;
    index = built;
    if (index.today({ preferences: {} }, now()).length > 0) firstNews.resolve(undefined);
  }

  async function latestIndex(): Promise<StoryIndex> {
    await warmedUp;
    await catchUp();
    return index;
  }

  platform.onClose(repeat(log, 'news index', CATCH_UP_MS, catchUp));
  if (feeds.length > 0) {
    const poll = createPoller({ platform, feeds, onEdition: catchUp });
    platform.schedule('news', config.NEWS_POLL_SECONDS * SECOND, (signal) =>
      poll(signal).finally(() => firstNews.resolve(undefined)),
    );
  }

  return {
    provider: newsProvider(platform, media, () => index),
    choices: async () => (await latestIndex()).choices,
    following: async (reader: Reader) => followingOf(reader, await latestIndex(), media, now()),

    async home(reader: Reader): Promise<NewsStory[]> {
      return Promise.all((await latestIndex()).home(reader, now()).map((story) => cardOf(story, media)));
    },

    async story(id: string, preferences: Preferences): Promise<Story<Article> | undefined> {
      return storyOf((await articlesOfStory(db, id)).filter(visibleTo(preferences)));
    },

    /** Older reports of other stories that share this one's key terms, and so may tell what led to it. */
    async earlierReports({ id, reports, publishedAt }: Story<Article>, preferences: Preferences): Promise<Article[]> {
      const topic = { terms: keyTermsOf(reports), names: [], aboutNow: true, besidesStory: id };
      const found = await findArticles(db, index.articles.search(topic, now().getTime()));
      return found.filter(visibleTo(preferences)).filter((article) => article.publishedAt < publishedAt);
    },

    /** The sites that a search for this user's news leaves out. */
    unwantedSites({ news, blockedSites = [] }: Preferences): string[] {
      const addressOf = (name: string) => index.headlineWhere(({ publisher }) => publisher === name)?.url ?? '';
      return [...blockedSites, ...(news?.hiddenPublishers ?? []).flatMap((name) => siteOf(addressOf(name)) ?? [])];
    },
  };
}
