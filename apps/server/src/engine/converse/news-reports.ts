import type { Source } from '@visual-ai-answer/contract';
import { shorten } from '../../base/language/sentences.ts';
import { terms } from '../../base/language/words.ts';
import { underPublisher } from '../retrieve/fenced-sources.ts';
import type { Turn } from './turn.ts';

/** A headline and a sentence. */
const LEAST_REPORT_CHARS = 240;
const MOST_STORY_CARDS = 3;

/** In a thread that began with a news page: its reports, sharing the room, and those that the question names first. */
export function reportsOfThread({ writing, sources, request }: Turn, maxChars: number): Source[] {
  const page = writing.thread.find((turn) => turn.request.kind === 'news');
  const reports = sources.known.filter(({ url, passage }) => passage && page?.sources.some((each) => each.url === url));
  if (reports.length === 0) return [];
  const asked = new Set(terms(request.text));
  const shared = (text: string) => asked.intersection(new Set(terms(text))).size;
  const ranked = reports
    .map((source) => ({ source, score: asked.size * shared(source.publisher) + shared(source.passage) }))
    .sort((a, b) => b.score - a.score)
    .map(({ source }) => source);
  sources.cite(ranked.map(({ n }) => n));

  const given = ranked.slice(0, Math.ceil(maxChars / LEAST_REPORT_CHARS));
  let [left, share] = [maxChars, maxChars];
  // Shortest first, so that what one leaves of its share goes to the longer ones.
  for (const [place, length] of given
    .map(({ passage }) => passage.length)
    .sort((a, b) => a - b)
    .entries()) {
    share = Math.floor(left / (given.length - place));
    left -= Math.min(length, share);
  }
  return given.map((source) => ({ ...underPublisher(source), passage: shorten(source.passage, share) }));
}

/** The cards of the stories that these sources report on. */
export function showStories(numbers: Iterable<number>, { sources, writing }: Turn): void {
  if (writing.thread.some(({ request }) => request.kind === 'news')) return;
  const stories = [...numbers].flatMap((n) => sources.documentOf(n)?.story ?? []);
  for (const [id, payload] of [...new Map(stories.map((story) => [story.id, story]))].slice(0, MOST_STORY_CARDS))
    writing.emit({ type: 'story', id: `story-${id}`, icon: 'newspaper', payload, sourceRefs: [] });
}
