import { escapeMarkdown, keyPointsBlockId, sourceRefsOf, type BlockOf, type Source } from '@visual-ai-answer/contract';
import { shorten } from '../../../base/language/sentences.ts';
import type { Media } from '../../../engine/media/picture.ts';
import type { SourceList } from '../../../engine/retrieve/source-list.ts';
import { oldestFirst, type Article } from '../article.ts';
import { picturedIn, type Story } from '../stories/story.ts';
import { quoteOf, sourceAt, type Cited } from './quotes.ts';

const EXTRACT_CHARS = 180;
/** Feeds seldom give a picture's size, so it is shown cropped to this. */
const PICTURE_FRAME = { width: 1280, height: 720 };

export type Moment = Cited & { date: string; detail?: string };

export function restingOn(lines: Cited[]) {
  const claims = lines.flatMap((line) => line.claims);
  return { claims, sourceRefs: sourceRefsOf(claims) };
}

export async function photoBlock(story: Story, media: Pick<Media, 'addressOf'>): Promise<BlockOf<'photo'> | undefined> {
  const owner = picturedIn(story);
  if (!owner?.imageUrl) return undefined;
  const url = await media.addressOf(owner.imageUrl);
  const payload = { ...PICTURE_FRAME, url, credit: owner.publisher, sourceUrl: owner.url };
  return { type: 'photo', id: 'photo', icon: 'image', payload, sourceRefs: [] };
}

export function keyPointsBlock(points: Cited[]): BlockOf<'text'> {
  const payload = { text: points.map(({ text }) => `- ${text}`).join('\n') };
  return { type: 'text', id: keyPointsBlockId, icon: 'list', title: 'Key points', payload, ...restingOn(points) };
}

export function headlineMoments(reports: Article[], sources: SourceList): Moment[] {
  return reports.flatMap(({ url, title, publisher, publishedAt }) => {
    const source = sourceAt(sources, url);
    return source ? { ...quoteOf(source, title.length), date: publishedAt, detail: escapeMarkdown(publisher) } : [];
  });
}

export function timelineBlock(moments: Moment[]): BlockOf<'timeline'> {
  const payload = { events: moments.map(({ date, text, detail = '' }) => ({ date, label: text, detail })) };
  return { type: 'timeline', id: 'timeline', icon: 'clock', title: 'Story so far', payload, ...restingOn(moments) };
}

/** Outlets with reporting of their own come first, and within each the latest. */
export function coverageBlock(articles: Article[], sources: Source[]): BlockOf<'coverage'> {
  const isCopy = ({ role }: Article) => Number(role === 'copy');
  const latestFirst = articles.toSorted((a, b) => isCopy(a) - isCopy(b) || oldestFirst(b, a));
  const outlets = [...Map.groupBy(latestFirst, ({ publisher }) => publisher)].map(([publisher, own]) => ({
    publisher,
    articles: own.map(({ title, url, publishedAt, summary, role }) => ({
      ...{ title, url, publishedAt },
      ...(role === 'copy' ? { extract: '', syndicated: true } : { extract: shorten(summary, EXTRACT_CHARS) }),
    })),
  }));
  const sourceRefs = sources.map(({ n }) => n);
  return {
    type: 'coverage',
    id: 'coverage',
    icon: 'newspaper',
    title: 'Full coverage',
    payload: { outlets },
    sourceRefs,
  };
}
