import { agrees } from '../../../base/language/figures/agreement.ts';
import type { Article } from '../article.ts';
import { passageOf } from '../passage.ts';
import { measuresIn, type Measure } from './measures.ts';

export interface Statement extends Measure {
  article: Article;
}

/** One thing counted, with each outlet's latest figure for it, oldest first. */
export type Difference = Statement[];

const MOST_DIFFERENCES = 2;
const MOST_OUTLETS = 6;
const ARTICLES_READ = 40;

function differ({ figure: a }: Statement, { figure: b }: Statement): boolean {
  return !agrees(a, b) && !agrees(b, a);
}

/** Cuts the list without losing a figure: the outlets that only repeat one go first. */
function shortened(statements: Statement[]): Statement[] {
  const latestFirst = statements.toReversed();
  const distinct = latestFirst.filter((each, at) => latestFirst.slice(0, at).every((later) => differ(each, later)));
  const kept = [...new Set([...distinct, ...latestFirst])].slice(0, MOST_OUTLETS);
  return statements.filter((statement) => kept.includes(statement));
}

/** Takes a story's articles, oldest first. An outlet that has corrected itself counts with its new figure. */
export function differencesIn(articles: Article[]): Difference[] {
  const byKey = new Map<string, Map<string, Statement>>();
  for (const article of articles.slice(-ARTICLES_READ)) {
    // Backwards, so that an article's first figure for a thing stands: later ones tend to be parts of it.
    for (const measure of measuresIn(passageOf(article).text).reverse()) {
      for (const key of measure.keys) {
        const latest = byKey.get(key) ?? new Map<string, Statement>();
        latest.delete(article.publisher);
        byKey.set(key, latest.set(article.publisher, { ...measure, article }));
      }
    }
  }

  const shown = new Set<Statement['figure']>();
  return [...byKey.values()]
    .map((latest) => [...latest.values()])
    .filter((statements) => statements.some((a) => statements.some((b) => differ(a, b))))
    .sort((a, b) => b.length - a.length)
    .filter((statements) => {
      const isNew = !statements.some(({ figure }) => shown.has(figure));
      for (const { figure } of statements) shown.add(figure);
      return isNew;
    })
    .slice(0, MOST_DIFFERENCES)
    .map(shortened);
}
