import { HOUR } from '../../base/time.ts';
import type { Report } from '../../engine/feeds/report.ts';

/** A story is one of today's while its latest report is younger than this. */
export const TODAY_MS = 36 * HOUR;

export interface Article extends Report {
  storyId: string;
  /** The lead gives the story its title. A copy repeats an earlier article's text. */
  role: 'lead' | 'report' | 'copy';
}

/** As much of an article as its story's card needs. */
export type Headline = Omit<Article, 'feed' | 'summary' | 'titleTerms' | 'summaryTerms' | 'names' | 'countries'>;

export function headlineOf({ feed, summary, titleTerms, summaryTerms, names, countries, ...rest }: Article): Headline {
  return rest;
}

export function oldestFirst(a: Pick<Report, 'id' | 'publishedAt'>, b: Pick<Report, 'id' | 'publishedAt'>): number {
  if (a.publishedAt !== b.publishedAt) return a.publishedAt < b.publishedAt ? -1 : 1;
  return a.id < b.id ? -1 : 1;
}
