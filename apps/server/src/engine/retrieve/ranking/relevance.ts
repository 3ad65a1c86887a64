import { terms } from '../../../base/language/words.ts';
import type { Candidate } from '../library/candidates.ts';
import { isComparison } from '../question/intent.ts';
import { coverage, either, isSureMatch, matcherFor, type Query, type QueryTerm } from './query.ts';

const asksHowTo = /^how (?:to|(?:do|can|should) (?:i|you|we|one)) /;
const nameInsideSentence = /(?<= )\p{Lu}\S*/gu;

/** Many share their name with something far better known. */
export function isSmallTown({ form, publisher, importance }: Candidate['document']): boolean {
  return form === 'record' && publisher === 'GeoNames' && importance < 0.3;
}

/** An English library cannot match the other words of a question in another language, so only a clear name counts. */
function isNamedAbroad({ link, document }: Candidate): boolean {
  if (!link || link.mention.nested || link.rank > 0 || isSmallTown(document)) return false;
  return link.mention.nameness > 0.7 && (document.form !== 'definition' || link.mention.terms.length > 1);
}

/** "How to cook a turkey" names no country. */
function followsIndefiniteArticle({ text }: Query, { link }: Candidate): boolean {
  const words = text.split(' ');
  return link?.mention.end === words.length && /^an?$/.test(words[link.mention.start - 1] ?? '');
}

function isNamed(query: Query, candidate: Candidate): boolean {
  const { link, document, nameCoverage } = candidate;
  if (!link || link.mention.nested) return false;
  const { share, nameness } = link.mention;
  if (isComparison(query.text) && share >= 0.15 && link.rank === 0) return !/^\p{Ll}+er$/u.test(document.title);
  // One word of a question does not call for its dictionary entry.
  const leastShare = document.form === 'definition' && document.kind === 'other' ? 0.6 : 0.25;
  return (nameness > 0.5 || isTitleOfWords(candidate)) && share >= leastShare && nameCoverage >= 0.5;
}

/** A question without names is about ordinary things: a sentence on the club Sky Blue says nothing of the sky. */
function treatsItsWords(query: Query, { chunks, titleMatch, titleShare, link, document }: Candidate): boolean {
  const rarest = Math.max(...query.terms.map(({ weight }) => weight));
  const rarestAt = query.terms.findIndex(({ weight }) => weight === rarest);
  if (asksHowTo.test(query.text)) return titleShare === 1 && isSureMatch(titleMatch[rarestAt]);
  if (!chunks.some(({ match }) => match[rarestAt])) return false;
  if (link) return true;
  // The story of a town or a person may mention earthquakes, but it does not explain them.
  if (query.wanted === 'explanation' && titleShare === 0 && document.kind !== 'other') return false;
  const matchOf = matcherFor(query);
  const least = titleShare > 0 ? 0.45 : 0.6;
  return chunks.some(({ sentences }) =>
    sentences.some(({ text, match }) => {
      if (coverage(query, either(match, titleMatch)) < least) return false;
      const asWords = either(matchOf(terms(text.replace(nameInsideSentence, ''))), titleMatch);
      return coverage(query, asWords) >= least;
    }),
  );
}

/** A text that the question does not name must have much of it in one sentence, not strewn about. */
function treatsItsNames(query: Query, { chunks, titleMatch, link, nameCoverage }: Candidate): boolean {
  if (nameCoverage < 0.3) return false;
  return (
    link !== undefined ||
    chunks.some(({ sentences }) => sentences.some(({ match }) => coverage(query, either(match, titleMatch)) >= 0.35))
  );
}

function isRelevant(query: Query, candidate: Candidate, language: string, hasNames: boolean): boolean {
  const { document, foundAt } = candidate;
  if (foundAt !== undefined) return candidate.coverage > 0.3 || language !== 'en';
  if (language !== document.language) return isNamedAbroad(candidate);
  if (document.kind !== 'other' && document.kind !== 'element' && followsIndefiniteArticle(query, candidate))
    return false;
  if (isNamed(query, candidate)) return true;
  // A dictionary says what a word means, never why.
  if (document.form === 'definition' && query.wanted === 'explanation') return false;
  if (candidate.coverage < (document.form === 'article' ? 0.4 : 0.7)) return false;
  return hasNames ? treatsItsNames(query, candidate) : treatsItsWords(query, candidate);
}

/** "Pride and Prejudice" is a name made of ordinary words. */
function isTitleOfWords({ link, document }: Candidate): boolean {
  return (link?.mention.terms.length ?? 0) > 1 && (link?.mention.share ?? 0) > 0.6 && / \p{Lu}/u.test(document.title);
}

/** The texts that are worth citing at all. No source is better than a wrong one. */
export function onlyRelevant(query: Query, candidates: Candidate[], language: string): Candidate[] {
  const isName = ({ nameness }: QueryTerm) => nameness > 0.6;
  const endsInCommonNoun = /\ban? \S+$/.test(query.text);
  const hasNames =
    query.terms.slice(0, endsInCommonNoun ? -1 : undefined).some(isName) || candidates.some(isTitleOfWords);
  return candidates.filter((candidate) => isRelevant(query, candidate, language, hasNames));
}
