import { sourceRefsOf, type Source } from '@visual-ai-answer/contract';
import { DAY } from '../../../base/time.ts';
import type { Moment } from './blocks.ts';
import type { Page } from './page.ts';

const MOST_EVENTS = 7;

/** "2024-03-18 | what happened [2]". The date may be only a month or a year. */
export function readEvent(line: string): { date: string; text: string }[] {
  const [, date = '', text] = /^\**(\d{4}(?:-\d\d){0,2})\**\s*(?:[|:–—]|- )\s*(.+)/.exec(line) ?? [];
  return text && !Number.isNaN(Date.parse(date)) ? [{ date, text }] : [];
}

/** A report tells of nothing after it, give or take a time zone, and dates nothing before last year without naming the year. */
function couldDate(date: string, source: Source, text: string, now: Date): boolean {
  const reported = source.date?.includes('-') ? new Date(source.date) : now;
  const year = date.slice(0, 4);
  const isNear = reported.getUTCFullYear() - Number(year) <= 1;
  return Date.parse(date) <= reported.getTime() + DAY / 2 && (isNear || text.includes(year));
}

/** The events whose dates their reports could have given, oldest first. */
export function datedEvents(events: Moment[], { sources, writing }: Page): Moment[] {
  const isDatedBy = (date: string, n: number) => {
    const source = sources.numbered(n);
    return source && couldDate(date, source, source.passage + (sources.documentOf(n)?.text ?? ''), writing.now);
  };
  return events
    .filter(({ date, claims }) => sourceRefsOf(claims).some((n) => isDatedBy(date, n)))
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date))
    .slice(-MOST_EVENTS);
}
