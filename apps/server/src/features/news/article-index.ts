import { DAY } from '../../base/time.ts';
import { splitList, termsOf } from '../../engine/feeds/report.ts';
import type { Article } from './article.ts';

/** The share of a question's weight that a story must hold. A lasting question must match more closely. */
const SHARE_NEEDED = { aboutNow: 0.5, lasting: 0.7 };
const STORIES_FOUND = 2;
const ARTICLES_A_STORY = 3;
/** Bounds the cost of a question that is all common words. */
const STORIES_WEIGHED = 150;

/** People ask "how many died" of reports that give a death toll, or say who was killed. */
const deathWords = new Set(termsOf('died dead death killed fatalities', 'en'));
const searchable = (term: string) => (deathWords.has(term) ? 'death' : term);

function termsHeldBy({ titleTerms, summaryTerms, countries }: Article): Set<string> {
  return new Set([titleTerms, summaryTerms, countries].flatMap(splitList).map(searchable));
}

interface Topic {
  terms: string[];
  /** The terms that a story must hold. */
  names: string[];
  aboutNow: boolean;
  besidesStory?: string;
}

interface Entry {
  id: string;
  storyId: string;
  time: number;
}

/** Which articles hold which terms: small enough for every server to keep in memory. */
export class ArticleIndex {
  #holders = new Map<string, Entry[]>();
  #size = 0;

  add(article: Article): void {
    const entry = { id: article.id, storyId: article.storyId, time: Date.parse(article.publishedAt) };
    this.#size++;
    for (const term of termsHeldBy(article)) {
      const holders = this.#holders.get(term);
      if (holders) holders.push(entry);
      else this.#holders.set(term, [entry]);
    }
  }

  #holdersOf(term: string): Entry[] {
    return this.#holders.get(term) ?? [];
  }

  /** Rare terms weigh more, but only so much: a word that no article has may be the asker's own turn of phrase. */
  #weightOf(term: string): number {
    return Math.log(1 + Math.min(50, (this.#size + 100) / (this.#holdersOf(term).length + 1)));
  }

  /** The ids of the articles that hold every one of these terms. */
  holding(terms: string[]): Set<string> {
    const [first = new Set<string>(), ...rest] = terms.map(
      (term) => new Set(this.#holdersOf(searchable(term)).map(({ id }) => id)),
    );
    return rest.reduce((held, ids) => held.intersection(ids), first);
  }

  /** The ids of the articles that match, best story first. */
  search({ aboutNow, besidesStory, ...topic }: Topic, now: number): string[] {
    const [terms, names] = [[...new Set(topic.terms.map(searchable))], topic.names.map(searchable)];
    const known = terms.filter((term) => this.#holders.has(term));
    const fewestTerms = aboutNow ? Math.min(2, terms.length) : 2;
    const weigh = (some: Iterable<string>) => [...some].reduce((sum, term) => sum + this.#weightOf(term), 0);
    const needed = weigh(terms) * SHARE_NEEDED[aboutNow ? 'aboutNow' : 'lasting'];
    const suffices = (held: Set<string>) =>
      held.size >= fewestTerms && names.every((name) => held.has(name)) && weigh(held) >= needed;
    if (known.length === 0 || !suffices(new Set(known))) return [];

    const stories = new Map<string, { held: Set<string>; scores: Map<Entry, number> }>();
    let weightLeft = weigh(known);
    for (const term of known.sort((a, b) => this.#holdersOf(a).length - this.#holdersOf(b).length)) {
      const weight = this.#weightOf(term);
      // Rarest first: a story that has held none so far may no longer be able to reach the share.
      const open = weightLeft >= needed;
      weightLeft -= weight;
      for (const entry of this.#holdersOf(term)) {
        if (entry.storyId === besidesStory) continue;
        let story = stories.get(entry.storyId);
        if (!story && (!open || stories.size >= STORIES_WEIGHED)) continue;
        if (!story) stories.set(entry.storyId, (story = { held: new Set(), scores: new Map() }));
        story.held.add(term);
        story.scores.set(entry, weight + (story.scores.get(entry) ?? (entry.time - now) / DAY));
      }
    }

    return [...stories.values()]
      .filter(({ held }) => suffices(held))
      .map(({ scores }) => {
        const best = [...scores].sort(([, a], [, b]) => b - a);
        return { best, score: (best[0]?.[1] ?? 0) + Math.log(best.length) };
      })
      .sort((a, b) => b.score - a.score)
      .slice(0, STORIES_FOUND)
      .flatMap(({ best }) => best.slice(0, ARTICLES_A_STORY).map(([{ id }]) => id));
  }
}
