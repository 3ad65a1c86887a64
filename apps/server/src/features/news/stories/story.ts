import type { NewsStory } from '@visual-ai-answer/contract';
import type { Media } from '../../../engine/media/picture.ts';
import type { Article } from '../article.ts';

export interface Story {
  /** Its picture still has the publisher's address. */
  card: NewsStory;
  lead: Article;
  /** Oldest first, copies included. */
  articles: Article[];
  /** Oldest first, without copies. */
  reports: Article[];
}

/** Takes one story's articles, oldest first. */
export function storyOf(articles: Article[]): Story | undefined {
  const reports = articles.filter(({ role }) => role !== 'copy');
  const latest = reports.at(-1);
  if (!latest) return undefined;
  const lead = reports.find(({ role }) => role === 'lead') ?? latest;
  const card = {
    id: lead.storyId,
    title: lead.title,
    imageUrl: lead.imageUrl ?? articles.findLast(({ imageUrl }) => imageUrl)?.imageUrl ?? null,
    publisher: lead.publisher,
    publishedAt: latest.publishedAt,
    outlets: new Set(reports.map(({ publisher }) => publisher)).size,
  };
  return { card, lead, articles, reports };
}

/** Pictures are served from here, so that publishers do not learn who reads what. */
export async function withOwnPicture(card: NewsStory, media: Media): Promise<NewsStory> {
  return { ...card, imageUrl: card.imageUrl && (await media.addressOf(card.imageUrl)) };
}
