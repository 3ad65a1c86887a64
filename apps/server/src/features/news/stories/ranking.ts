import { HOUR } from '../../../base/time.ts';
import type { Story } from './story.ts';

/** Breadth is counted in hours of freshness, so that the order does not change as the clock runs on. */
const TWICE_THE_OUTLETS_MS = 18 * HOUR;
const TWICE_THE_REPORTS_EACH_MS = 2 * HOUR;
/** What each further story that one outlet has alone loses, so that a busy feed cannot fill the page. */
const CROWDING_MS = HOUR;

function standing({ publishedAt, outlets, reports }: Story): number {
  return (
    Date.parse(publishedAt) +
    Math.log2(outlets) * TWICE_THE_OUTLETS_MS +
    Math.min(2, Math.log2(reports.length / outlets)) * TWICE_THE_REPORTS_EACH_MS
  );
}

export function bestFirst(stories: Story[]): Story[] {
  const ranked = stories.map((story) => ({ story, score: standing(story) })).sort((a, b) => b.score - a.score);
  const alone = ranked.filter(({ story }) => story.outlets === 1);
  for (const own of Map.groupBy(alone, ({ story }) => story.lead.publisher).values()) {
    own.forEach((entry, before) => (entry.score -= before * CROWDING_MS));
  }
  return ranked.sort((a, b) => b.score - a.score).map(({ story }) => story);
}
