import { sentenceSpans, shorten } from '../../../base/language/sentences.ts';
import { terms } from '../../../base/language/words.ts';
import { GAP } from './selection.ts';

/** Cuts a passage to the sentences that have most of the words sought, and then those beside them, in their order. */
export function condensed(passage: string, sought: string, maxChars: number): string {
  if (passage.length <= maxChars) return passage;
  const wanted = new Set(terms(sought));
  const spans = sentenceSpans(passage);
  const shared = spans.map(({ start, end }) => wanted.intersection(new Set(terms(passage.slice(start, end)))).size);
  const ranked = spans
    .map((span, at) => ({
      ...span,
      at,
      score: (shared[at] ?? 0) + Math.max(shared[at - 1] ?? 0, shared[at + 1] ?? 0) / 2,
    }))
    .sort((a, b) => b.score - a.score);
  const [best] = ranked;
  if (!best?.score) return shorten(passage, maxChars);
  if (best.end - best.start > maxChars) return shorten(passage.slice(best.start), maxChars);

  let left = maxChars + GAP.length;
  const kept = ranked.filter(({ start, end }) => {
    const size = end - start + GAP.length;
    return size <= left && (left -= size) >= 0;
  });
  return kept
    .sort((a, b) => a.at - b.at)
    .map(({ start, end, at }, index) => {
      const before = kept[index - 1];
      const joint = before?.at === at - 1 ? passage.slice(before.end, start).slice(-1) : GAP;
      return (before ? joint : '') + passage.slice(start, end);
    })
    .join('');
}
