import type { Point } from '@visual-ai-answer/contract';
import { distanceKm } from '@visual-ai-answer/contract/distance';
import type { Entry } from './entry.ts';
import type { IndexReader } from './index-file.ts';

export interface Indexes {
  /** Newest first. */
  articles: IndexReader[];
  tables: IndexReader;
}

/** All that the library has under one English Wikipedia title. */
export interface Titled {
  /** Its introduction. */
  article?: Entry;
  row?: Entry;
  point?: Point;
  extentKm?: number;
}

const SAME_PLACE_KM = 50;

/** A table only guesses at Wikipedia's titles, so a row gives way to an article that lies elsewhere. */
export function byTitle({ articles, tables }: Indexes, title: string): Titled {
  const article = articles.map((index) => index.introductionTitled(title)).find(Boolean);
  const agrees = ({ point, extentKm = 0 }: Pick<Entry, 'point' | 'extentKm'>) =>
    !article?.point || !point || distanceKm(article.point, point) < Math.max(SAME_PLACE_KM, extentKm);
  const row = [tables.introductionTitled(title)].find((entry) => entry && agrees(entry));
  const listed = [...articles, tables]
    .flatMap((index) => index.pointTitled(title) ?? [])
    .map(({ extentKm, ...point }) => ({ point, extentKm }));
  const places = [article, row, ...listed].filter((place) => place?.point && agrees(place));
  return {
    article,
    row,
    point: places[0]?.point,
    extentKm: [row, ...places].find((place) => place?.extentKm)?.extentKm,
  };
}
