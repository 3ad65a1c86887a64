import type { NewsStory } from '@visual-ai-answer/contract';
import { HOUR } from '../../../base/time.ts';
import type { Story } from './story.ts';

/** Breadth is counted in hours of freshness, so that the order does not change as the clock runs on. */
const TWICE_THE_OUTLETS_MS = 18 * HOUR;
const TWICE_THE_REPORTS_EACH_MS = 2 * HOUR;
/** What each further story that one outlet has alone loses, so that a busy feed cannot fill the page. */
const CROWDING_MS = HOUR;

function standing({ card, reports }: Story): number {
  return (
    Date.parse(card.publishedAt) +
    Math.log2(card.outlets) * TWICE_THE_OUTLETS_MS +
    Math.min(2, Math.log2(reports.length / card.outlets)) * TWICE_THE_REPORTS_EACH_MS
  );
}

export function bestFirst(stories: Story[]): NewsStory[] {
  const ranked = stories
    .map((story) => ({ card: story.card, score: standing(story) }))
    .sort((a, b) => b.score - a.score);
  const alone = ranked.filter(({ card }) => card.outlets === 1);
  for (const own of Map.groupBy(alone, ({ card }) => card.publisher).values()) {
    own.forEach((entry, before) => (entry.score -= before * CROWDING_MS));
  }
  return ranked.sort((a, b) => b.score - a.score).map(({ card }) => card);
}
