import type { Follow, Following } from '@visual-ai-answer/contract';
import { detectLanguage } from '../../base/language/detect.ts';
import { countryNamed } from '../../base/language/vocabulary.ts';
import { termsOf } from '../../engine/feeds/report.ts';
import { sectionNamed } from '../../engine/feeds/sections.ts';
import type { Media } from '../../engine/media/picture.ts';
import type { Reader } from './reader.ts';
import { cardOf, isInSection, type Story } from './stories/story.ts';
import type { StoryIndex } from './story-index.ts';

const STORIES_A_TOPIC = 20;
const MOST_ARRIVALS = 99;

const termsIn = (title: string, { locale }: Reader) => termsOf(title, detectLanguage(title, locale));

/**
 * Stories merge, split and lose their first articles. A followed one is where the headline last seen is now; else
 * where its id leads; else the story that holds most of that headline's words.
 */
function followedStory({ id, title }: Follow, index: StoryIndex, reader: Reader, now: Date): Story[] {
  const byId = index.story(id, reader);
  if (byId?.articles.some((article) => article.title === title)) return [byId];
  const articleId =
    index.headlineWhere((article) => article.title === title)?.id ??
    byId?.id ??
    index.articles.search({ terms: termsIn(title, reader), names: [], aboutNow: true }, now.getTime())[0];
  const story = articleId && index.story(articleId, reader);
  return story ? [story] : [];
}

/** A topic is a country, a section, or else words that one article must hold. */
function storiesOnTopic({ title }: Follow, index: StoryIndex, reader: Reader, now: Date): Story[] {
  const [country, section] = [countryNamed(title), sectionNamed(title)];
  if (section && !country) return index.today(reader, now).filter((story) => isInSection(story, section));
  const holders = index.articles
    .holding(termsIn(title, reader))
    .union(index.articles.holding(country ? [country] : []));
  return index.storiesWith(({ id }) => holders.has(id), reader);
}

export function followingOf(
  reader: Reader,
  index: StoryIndex,
  media: Pick<Media, 'addressOf'>,
  now: Date,
): Promise<Following> {
  async function withArrivals(story: Story) {
    const arrivals = story.reports.map(({ arrivedAt }) => arrivedAt).sort();
    return { ...(await cardOf(story, media)), arrivals: arrivals.slice(-MOST_ARRIVALS).reverse() };
  }
  return Array.fromAsync(reader.preferences.news?.follows ?? [], async (follow) => {
    const stories = (follow.kind === 'story' ? followedStory : storiesOnTopic)(follow, index, reader, now);
    return { id: follow.id, stories: await Promise.all(stories.slice(0, STORIES_A_TOPIC).map(withArrivals)) };
  });
}
