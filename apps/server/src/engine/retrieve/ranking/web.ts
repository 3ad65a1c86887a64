import { shorten, splitSentences } from '../../../base/language/sentences.ts';
import { nameKey, terms } from '../../../base/language/words.ts';
import type { Draft } from '../library/passages.ts';
import { isMedical } from '../question/intent.ts';
import type { Passage, Question } from '../types.ts';
import { findLead } from './lead.ts';
import { coverage, either, matcherFor, nameCoverage, type Query } from './query.ts';

export interface RankedResult {
  draft: Draft;
  lead?: string;
}

const healthAuthority =
  /(?:^|\.)(?:gov|gov\.\w\w|gc\.ca|canada\.ca|europa\.eu|nhs\.uk|nhsinform\.scot|nice\.org\.uk|hse\.ie|who\.int|mayoclinic\.org|clevelandclinic\.org|healthychildren\.org|aap\.org|msdmanuals\.com|cochrane\.org)$/;
const forum =
  /(?:^|[./-])(?:reddit|quora|mumsnet|netmums|facebook|tiktok|instagram|youtube|twitter|stackexchange|forums?|community|boards?|threads?)(?:[./-]|$)/;
const yearMs = 365 * 86_400_000;
const sentenceChars = 700;
/** Six can be used, and the library may have a better copy of some. */
const maxResults = 8;

export function isHealthAuthority(url: string): boolean {
  return healthAuthority.test(new URL(url).hostname);
}

function isForum(url: string): boolean {
  const { hostname, pathname } = new URL(url);
  return (forum.test(hostname + pathname) || hostname.includes('forum')) && !healthAuthority.test(hostname);
}

/** 1 for today, falling by half every year. A page without a date counts as two years old. */
function freshness(date: string | null, now: Date): number {
  const age = (now.getTime() - Date.parse(date ?? '')) / yearMs;
  return 1 / (1 + (Number.isNaN(age) ? 2 : Math.max(0, age)));
}

/** The indexes of the query's terms that spell a page's title, when the question holds all of it. */
function termsNaming(title: string, query: Query): number[] {
  if (!` ${nameKey(query.text)} `.includes(` ${nameKey(title)} `)) return [];
  const titleTerms = terms(title);
  return query.terms.flatMap(({ stem }, index) => (titleTerms.includes(stem) ? index : []));
}

/** Orders what searches and news desks returned, without what has nothing to do with the question. */
export function rankResults(question: Question, query: Query, lists: Passage[][], now: Date): RankedResult[] {
  const matchOf = matcherFor(query);
  const medical = isMedical(question.text);
  const scored = lists.flatMap((list) =>
    list.flatMap(({ text, ...citation }, rank) => {
      if (medical && isForum(citation.url)) return [];
      const sentences = splitSentences(text).map((sentence) => shorten(sentence, sentenceChars));
      const matches = sentences.map((sentence) => matchOf(terms(sentence)));
      const match = matches.reduce(either, matchOf(terms(citation.title)));
      const covered = coverage(query, match);
      // A search engine also matches by meaning, so a result need share little; but it must be about what is named.
      const isAboutIt =
        citation.story !== undefined || (covered >= 0.15 && (nameCoverage(query, match) > 0 || covered >= 0.5));
      if (sentences.length === 0 || (!isAboutIt && question.language === 'en')) return [];

      const isAuthority = medical && isHealthAuthority(citation.url);
      const standing = isAuthority ? 2 : isForum(citation.url) ? -0.3 : 0;
      const score =
        covered + 0.4 / (1 + rank) + standing + freshness(citation.date, now) * (question.aboutNow ? 1.5 : 0.2);
      const excerpts = sentences.map((sentence, position) => {
        const chance = (0.3 + coverage(query, matches[position] ?? [])) / (2 + position + rank);
        return { text: sentence, position, worth: chance / (sentence.length + 40) };
      });
      const mayQuote = question.language === 'en' && (medical ? isAuthority : standing === 0);
      return [{ draft: { ...citation, excerpts }, sentences, score, mayQuote }];
    }),
  );

  const best = scored
    .sort((a, b) => b.score - a.score)
    .filter(({ draft }, at) => scored.findIndex((other) => other.draft.url === draft.url) === at)
    .slice(0, maxResults);
  let hasLead = false;
  return best.map(({ draft, sentences, mayQuote }, at) => {
    // About now, a lead from further down could be one that a newer result has overtaken.
    const isOvertaken =
      question.aboutNow && best.slice(0, at).some((other) => (other.draft.date ?? '') > (draft.date ?? ''));
    if (hasLead || !mayQuote || isOvertaken || at > 4) return { draft };
    const title = draft.title.replace(/ [-–|] .*$/, '');
    const defines =
      nameKey(sentences[0] ?? '').startsWith(nameKey(title)) &&
      /^[^:]{0,120} (?:is|was|are) (?:an?|the|\w+'s) /.test(sentences[0] ?? '');
    const lead = findLead(query, {
      title,
      sentences,
      namedBy: termsNaming(title, query),
      defines,
      kind: /\b(?:located|situated|capital|city|town|island)\b/.test(sentences[0] ?? '') ? 'place' : undefined,
    });
    hasLead = lead !== undefined;
    return { draft, lead };
  });
}
