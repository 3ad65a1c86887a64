import type { Platform } from '../../base/platform.ts';
import type { Media } from '../../engine/media/picture.ts';
import type { Document } from '../../engine/retrieve/document.ts';
import type { Provider, Query } from '../../engine/retrieve/providers/provider.ts';
import { passageOf } from './passage.ts';
import { topicOf } from './question.ts';
import { findArticles } from './store.ts';
import { cardOf, isInSection } from './stories/story.ts';
import type { StoryIndex } from './story-index.ts';

const HEADLINES_CITED = 5;

/** Recent reports as evidence for a question, each with its story's card. */
export function newsProvider(
  { db, now }: Pick<Platform, 'db' | 'now'>,
  media: Pick<Media, 'addressOf'>,
  currentIndex: () => StoryIndex,
): Provider {
  async function search(query: Query): Promise<Document[]> {
    const index = currentIndex();
    const topic = topicOf(query, now());
    const reader = { preferences: { blockedSites: query.sites.blocked }, locale: topic.language };
    const headlines = () =>
      index
        .today(reader, now())
        .filter((story) => !topic.section || isInSection(story, topic.section))
        .slice(0, HEADLINES_CITED)
        .map(({ lead }) => lead.id);
    const ids = topic.asksForHeadlines ? headlines() : index.articles.search(topic, now().getTime());
    return Promise.all(
      (await findArticles(db, ids)).map(async (article) => {
        const story = index.story(article.id, reader);
        return { ...passageOf(article), story: story && (await cardOf(story, media)) };
      }),
    );
  }
  return { name: 'News', kind: 'local', search };
}
