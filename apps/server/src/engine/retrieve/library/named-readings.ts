import { terms, words } from '../../../base/language/words.ts';
import { isComparison } from '../question/intent.ts';
import { isSureMatch, type Query } from '../ranking/query.ts';
import { isSmallTown } from '../ranking/relevance.ts';
import type { Candidate } from './candidates.ts';
import type { Link } from './link.ts';
import type { Reading } from './passages.ts';

/** "Fukushima" in "Fukushima Daiichi" and "Gibson" in "Tyrese Gibson" are parts of names that their texts lack. */
function standsAlone(query: Query, { link, chunks, document }: Candidate): boolean {
  if (!link || isComparison(query.text)) return true;
  const asked = query.text.split(' ');
  const strangerAt = (position: number) => {
    const [stem] = terms(asked[position] ?? '');
    const at = query.terms.findIndex((term) => term.stem === stem && !term.frames);
    return chunks.some(({ isLead, match }) => isLead && isSureMatch(match[at])) ? 0 : (query.terms[at]?.nameness ?? 0);
  };
  const { start, end } = link.mention;
  const followsInitial = /^[b-z]$/.test(asked[start - 1] ?? '');
  if (link.mention.terms.length === 1 && strangerAt(start - (followsInitial ? 2 : 1)) > 0.9) return false;
  if (document.kind === 'country') return asked[end] !== 'river';
  if (document.kind === 'person' && link.mention.terms.length === 1)
    return (
      Math.max(strangerAt(start - 1), strangerAt(end)) < (/^who (?:is|was) \S+ \S+$/.test(query.text) ? 0.001 : 0.25)
    );
  return strangerAt(end) < (document.kind === 'place' ? 0.35 : 0.7);
}

/** Names are matched without a final s, but "the queen" is not Queens. */
export function isPluralOfName(query: Query, { link, document }: Candidate): boolean {
  return (
    link?.mention.terms.length === 1 &&
    words(document.title).includes(`${query.text.split(' ')[link.mention.end - 1]}s`)
  );
}

/** For each name in the question, the meaning that fits the rest of it best. */
export function namedReadings(query: Query, readings: Reading[]): Reading[] {
  const ownWeight = query.terms.reduce((sum, term) => sum + (term.frames ? 0 : term.weight), 0);
  const minShare = ownWeight * (isComparison(query.text) ? 0.2 : 0.55);
  // Neither "planet" in "the largest planet" nor "bigger" in "bigger than" is a subject.
  const asked = query.text.split(' ');
  const isRanked = ({ mention: { start, end, key } }: Link) =>
    /\w{3,}est$/.test(asked[start - 1] ?? '') || (key.endsWith('er') && asked[end] === 'than');
  const isSubject = (link?: Link) =>
    link && !link.mention.nested && !isRanked(link) && (link.mention.nameness > 0.6 || link.mention.share >= minShare);
  const isElement = ({ link, document }: Candidate) =>
    link && document.kind === 'element' && /\b(?:point|atomic|symbol|density)\b/.test(query.text);
  const personhood = /^who (?:is|was) \S+$/.test(query.text) ? 0.3 : /^what is \S+$/.test(query.text) ? -0.3 : 0;
  const fit = ({ candidate, candidate: { link, coverage, document } }: Reading) =>
    coverage +
    0.3 / (1 + (link?.rank ?? 0)) +
    (document.form === 'article' ? 0.1 + (document.kind === 'person' ? personhood : 0) : 0) -
    (isPluralOfName(query, candidate) ? 0.25 : 0);
  const byMention = Map.groupBy(
    readings.filter(
      ({ candidate }) => (isSubject(candidate.link) || isElement(candidate)) && standsAlone(query, candidate),
    ),
    ({ candidate }) => candidate.link?.mention.start ?? 0,
  );
  // "Fuji" is a city too, and a pin on the wrong one is worse than none.
  const isContested = ({ candidate: { document, link, coverage } }: Reading) =>
    isSmallTown(document) &&
    (coverage < 1 || query.terms.length === 1) &&
    readings.some(
      ({ candidate: rival }) =>
        rival.link?.mention === link?.mention &&
        rival.document.kind === 'place' &&
        rival.document.title !== document.title &&
        !isSmallTown(rival.document),
    );
  return [...byMention]
    .sort(([a], [b]) => a - b)
    .map(([, meanings]) => meanings.reduce((best, reading) => (fit(reading) > fit(best) ? reading : best)))
    .filter((reading) => !isContested(reading));
}
