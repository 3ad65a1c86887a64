import { detectLanguage } from '../../../base/language/detect.ts';
import { contentWords } from '../../../base/language/stop-words.ts';
import { writtenWords } from '../../../base/language/words.ts';
import { articleParams, articlesReply, introductionParams, toArticle } from '../library/wikipedia-articles.ts';
import type { Wikimedia } from '../../wikimedia/client.ts';
import { QuotaError } from '../../wikimedia/quota.ts';
import type { Entry } from '../library/entry.ts';
import { isAllowed } from '../query.ts';
import type { Provider } from './provider.ts';

const RESULTS = 5;
/** Wikipedia refuses a longer search. */
const SEARCH_CHARS = 300;
const quotedPhrase = /["“„«]([^"“”«»]+)["”“»]/;
const operators = /^(?:AND|OR|NOT)$/;

/** Its search wants every word to match, so it gets those that carry meaning, and quoted phrases whole. */
function searchTextOf(text: string, language: string): string {
  const parts = text.split(quotedPhrase).flatMap((part, at) => (at % 2 ? `"${part}"` : contentWords(part, language)));
  const words = (parts.length > 0 ? parts : writtenWords(text)).filter((word) => !operators.test(word));
  let size = 0;
  return words.filter((word) => (size += word.length + 1) <= SEARCH_CHARS).join(' ');
}

/** A search is one request. `keep` is given every article that arrives. */
export function wikipedia(
  wikimedia: Wikimedia,
  now: () => Date,
  keep?: (articles: Entry[]) => Promise<void>,
): Provider {
  const articleUrl = (language: string, title = '') => wikimedia.pageUrl({ site: 'wikipedia', language }, title);

  async function load(
    language: string,
    params: Record<string, string | number>,
    signal: AbortSignal,
    client = wikimedia,
  ) {
    const { pages } = await client.request({ site: 'wikipedia', language }, params, articlesReply, signal);
    const articles = pages
      .sort((a, b) => a.index - b.index)
      .flatMap((page) => toArticle(page, wikimedia, language, now()) ?? [])
      .map((article) => ({ ...article, isExcerpt: 'exintro' in params }));
    // The answer neither waits for the copy nor needs it.
    keep?.(articles).catch(() => {});
    return articles;
  }

  return {
    name: 'Wikipedia',
    kind: 'reference',

    async search({ text, locale, sites, isFurther }, signal) {
      const language = detectLanguage(text, locale);
      const gsrsearch = searchTextOf(text, language);
      if (!gsrsearch || !isAllowed(articleUrl(language), sites)) return [];
      const params = { ...introductionParams, generator: 'search', gsrsearch, gsrlimit: RESULTS };
      if (!isFurther) return load(language, params, signal);
      return load(language, params, signal, wikimedia.forFurtherQueries()).catch((error: unknown) => {
        if (error instanceof QuotaError) return [];
        throw error;
      });
    },

    async read(url, signal) {
      const language = ['en', ...url.split(/\W+/)].find((code) => url.startsWith(articleUrl(code)));
      if (!language) return undefined;
      const titles = decodeURIComponent(url.slice(articleUrl(language).length)).replaceAll('_', ' ');
      const [article] = await load(language, { ...articleParams, titles }, signal);
      // It stays the same source, also where its title has become a redirect.
      return article && { ...article, url };
    },
  };
}
