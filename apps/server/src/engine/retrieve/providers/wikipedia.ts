import { terms } from '../../../base/language/words.ts';
import type { LibraryDocument } from '../library/document.ts';
import { synonymsOf } from '../ranking/synonyms.ts';
import type { ArticleSource, Question } from '../types.ts';
import { articleParams, articlesReply, introductionParams, toArticle } from '../../wikimedia/articles.ts';
import type { Wikimedia } from '../../wikimedia/client.ts';

const maxHits = 6;
const wholeArticleMs = 1_200;

function introductionCovers({ title, lead }: LibraryDocument, { keywords }: Question): boolean {
  const held = new Set(terms(`${title} ${lead}`));
  return terms(keywords.join(' ')).every((term) => [term, ...synonymsOf(term)].some((form) => held.has(form)));
}

export function wikipedia(wikimedia: Wikimedia, now: () => Date): ArticleSource {
  async function load(language: string, params: Record<string, string | number>, signal: AbortSignal) {
    const { pages } = await wikimedia.request({ site: 'wikipedia', language }, params, articlesReply, signal);
    return pages.sort((a, b) => a.index - b.index).flatMap((page) => toArticle(page, wikimedia, language, now()) ?? []);
  }

  return {
    name: 'Wikipedia',
    async articles(question, signal) {
      const { language } = question;
      // In capitals, these would be operators.
      const keywords = question.keywords.filter((word) => !/^(?:AND|OR|NOT)$/.test(word));
      const search = (gsrsearch: string) =>
        load(language, { ...introductionParams, generator: 'search', gsrsearch, gsrlimit: maxHits }, signal);
      let hits = await search(keywords.join(' '));
      // The search wants every word, which a spoken question rarely offers.
      if (hits.length === 0 && keywords.length > 2) hits = await search(keywords.join(' OR '));

      const [best, ...others] = hits;
      if (!best || introductionCovers(best, question)) return hits;
      const inTime = AbortSignal.any([signal, AbortSignal.timeout(wholeArticleMs)]);
      // The introductions are evidence already, so they are not lost to a failure here.
      const [whole = best] = await load(language, { ...articleParams, titles: best.title }, inTime).catch(() => []);
      return [whole, ...others];
    },
  };
}
