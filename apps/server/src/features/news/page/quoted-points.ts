import type { Claim } from '@visual-ai-answer/contract';
import { splitSentences } from '../../../base/language/sentences.ts';
import { terms } from '../../../base/language/words.ts';
import type { SourceList } from './report-list.ts';
import type { Article } from '../article.ts';
import { literal } from './blocks.ts';
import { outletsInTurn } from './selection.ts';

const MOST_QUOTES = 4;
const SENTENCES_AN_ARTICLE = 3;
const FEWEST_TERMS = 4;
/** A sentence that is less new than this repeats the points before it. */
const NEW_SHARE = 0.4;
/** Out of their place, these would refer to nothing or speak for us. */
const leansOnContext = /^(?:he|she|it|they|this|that|these|those|his|her|their|but|and|we|our|i|here)\b|\byour?\b|\?$/i;

/** Whether a point says enough that `said` lacks. If so, its terms are added to `said`. */
export function addsTo(said: Set<string>, point: string): boolean {
  const own = new Set(terms(point));
  if (own.difference(said).size < own.size * NEW_SHARE) return false;
  for (const term of own) said.add(term);
  return true;
}

/** A headline counts when it has a figure, which its summary then tends to leave out, and is not on the page yet. */
function statementsOf({ title, summary }: Article, shown: boolean): string[] {
  const sentences = splitSentences(summary).slice(0, SENTENCES_AN_ARTICLE);
  return !shown && /\d/.test(title) && !/\d/.test(summary) ? [title, ...sentences] : sentences;
}

/** Key points in the outlets' own words: sentences whose terms many of them share, none repeating another. */
export function quotedPoints(articles: Article[], inTimeline: Article[], sources: SourceList): Claim[] {
  const wordings = articles.map(({ title, summary }) => new Set(terms(`${title} ${summary}`)));
  const candidates = articles.flatMap((article, rank) =>
    statementsOf(article, inTimeline.includes(article)).flatMap((sentence, place) => {
      const own = new Set(terms(sentence));
      if (own.size < FEWEST_TERMS || (articles.length > 1 && leansOnContext.test(sentence))) return [];
      const shared = wordings.reduce((sum, wording) => sum + own.intersection(wording).size, 0) / own.size;
      return { article, sentence, score: (shared * (/\d/.test(sentence) ? 1.2 : 1)) / (1 + place / 2 + rank / 10) };
    }),
  );
  const headlines = articles.map((article) => ({ article, sentence: article.title }));
  const ranked = articles.length > 1 ? candidates.sort((a, b) => b.score - a.score) : candidates;

  const said = new Set<string>();
  return outletsInTurn(ranked.length > 0 ? ranked : headlines, ({ article }) => article.publisher)
    .filter(({ sentence }) => addsTo(said, sentence))
    .slice(0, MOST_QUOTES)
    .flatMap(({ article, sentence }) => {
      const shown = `**${literal(article.publisher)}:** ${literal(sentence)}`;
      return sources.cite(article.url, sentence, shown) ?? [];
    });
}

export function toppedUp(points: Claim[], quoted: Claim[]): Claim[] {
  const said = new Set(points.flatMap(({ text }) => terms(text)));
  return points.length === 0 ? quoted : [...points, ...quoted.filter(({ text }) => addsTo(said, text))];
}
