import { escapeMarkdown, type Claim, type Source } from '@visual-ai-answer/contract';
import { agrees } from '../../../base/language/figures/agreement.ts';
import { sentenceSpans } from '../../../base/language/sentences.ts';
import { HOUR } from '../../../base/time.ts';
import type { SourceList } from '../../../engine/retrieve/source-list.ts';
import type { Article } from '../article.ts';
import { countsIn } from './selection.ts';

/** A line of the page as Markdown, with the claims that it makes. */
export interface Cited {
  text: string;
  claims: Claim[];
}

const MOST_QUOTES = 4;
const SUMMARY_CHARS = 200;
/** A count this much older than the story's latest has been overtaken. */
const OVERTAKEN_MS = 6 * HOUR;

export const sourceAt = (sources: SourceList, url: string) => sources.known.find((source) => source.url === url);

/** A source's first `length` characters, marked as its own words. */
export function quoteOf({ n, passage }: Source, length: number, label = ''): Cited {
  const text = `${label}${escapeMarkdown(passage.slice(0, length))} [${n}]`;
  return { text, claims: [{ text, support: [{ n, marks: [[0, length]], found: ['wording'] }] }] };
}

/** The whole sentences of a text's first line that fit. */
export function openingOf(text: string, maxChars: number): string {
  const [line = ''] = text.split('\n');
  return line.slice(0, sentenceSpans(line).findLast(({ end }) => end <= maxChars)?.end ?? 0);
}

/** Key points in the outlets' own words. A summary is written to stand under its headline, so the two stay together. */
export function quotedPoints(reports: Article[], sources: SourceList, summaryChars = SUMMARY_CHARS): Cited[] {
  return reports.slice(0, MOST_QUOTES).flatMap(({ url, title, publisher }) => {
    const source = sourceAt(sources, url);
    if (!source) return [];
    const { length } = openingOf(source.passage, title.length + summaryChars);
    return quoteOf(source, Math.max(length, title.length), `**${escapeMarkdown(publisher)}:** `);
  });
}

/** The reports whose headline gives a current count that neither the points nor an earlier one of them gives. */
export function withUntoldCounts(reports: Article[], points: string): Article[] {
  const told = countsIn(points, reports[0]?.language ?? 'en');
  const isFirstOfOutlet = (report: Article) =>
    reports.find(({ publisher }) => publisher === report.publisher) === report;
  const counting = reports.filter(({ title, language }) => countsIn(title, language).length > 0);
  const latest = Math.max(...counting.map(({ publishedAt }) => Date.parse(publishedAt)));
  const current = counting.filter(({ publishedAt }) => latest - Date.parse(publishedAt) < OVERTAKEN_MS);
  return current.filter(isFirstOfOutlet).filter(({ title, language }) => {
    const untold = countsIn(title, language).filter((count) => !told.some((each) => agrees(count, each)));
    told.push(...untold);
    return untold.length > 0;
  });
}
