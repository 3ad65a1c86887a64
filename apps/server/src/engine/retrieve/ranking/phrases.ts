import { terms } from '../../../base/language/words.ts';
import { measured, type Candidate, type CandidateSentence } from '../library/candidates.ts';
import { isSureMatch, type Match, type Query } from './query.ts';

/** Two terms of the query, by index, that only mean something together: "Tom Hardy", "northern lights", "fastest animal". */
interface Phrase {
  parts: [number, number];
  isName: boolean;
}

const twoCapitalisedWords = /(?<!\p{L})(?=(\p{Lu}[\p{L}'’]+) (?:\p{Lu}\. )?(\p{Lu}[\p{L}'’]+))/gu;

function sentencesWith({ chunks }: Candidate, parts: number[]): CandidateSentence[] {
  return chunks.flatMap(({ sentences }) =>
    sentences.filter(({ match }) => parts.every((at) => isSureMatch(match[at]))),
  );
}

function phrasesOf(query: Query, candidates: Candidate[]): Phrase[] {
  const indexOf = (word = '') => query.terms.findIndex(({ stem }) => stem === terms(word)[0]);
  const asked = query.text
    .split(' ')
    .filter((word) => !/^[b-z]$/.test(word))
    .map(indexOf);
  const isNameByItself = (index: number, place: number) =>
    candidates.some(
      ({ link, document }) =>
        link?.mention.terms.join() === String(index) &&
        document.importance >= 0.3 &&
        link.strength >= (place === 0 ? 0.6 : 1),
    );
  const isGivenName = (index: number) =>
    candidates.some(({ document }) => document.kind === 'person' && indexOf(document.title) === index);
  return asked.flatMap((first, at): Phrase[] => {
    const parts: Phrase['parts'] = [first, asked[at + 1] ?? -1];
    if (parts.includes(-1) || first === parts[1]) return [];
    const [opening = 0, closing = 0] = parts.map((index) => query.terms[index]?.nameness);
    const isTitle = candidates.some(
      ({ link }) => link && link.strength >= 0.8 && parts.every((index) => link.mention.terms.includes(index)),
    );
    const isWrittenAsName = ({ text }: CandidateSentence) =>
      text.matchAll(twoCapitalisedWords).some(([, one, two]) => indexOf(one) === first && indexOf(two) === parts[1]);
    // "President" and "Mount" are often left out of a name, and a given name is not.
    const isName =
      opening > 0.8 &&
      closing > 0.3 &&
      (isTitle ||
        (isGivenName(first) && !parts.some(isNameByItself)) ||
        candidates.some((candidate) => sentencesWith(candidate, parts).some(isWrittenAsName)));
    const isWorldRecord = /\w{3,}est$/.test(query.terms[first]?.stem ?? '') && query.text.endsWith(' in the world');
    const isCompound = (isTitle || isWorldRecord) && Math.max(opening, closing) < 0.6;
    return isName || isCompound ? [{ parts, isName }] : [];
  });
}

function holds(query: Query, candidate: Candidate, { parts, isName }: Phrase): boolean {
  const { titleMatch, link, chunks } = candidate;
  if (parts.every((at) => titleMatch[at]) || (!isName && titleMatch.some(Boolean))) return true;
  // A text that is named by one part may have the other anywhere: "Tiger" in the article on Woods.
  if (link && parts.some((at) => titleMatch[at]) && chunks.some(({ match }) => parts.every((at) => match[at])))
    return true;
  if (!isName) return sentencesWith(candidate, parts).length > 0;
  const [first, second] = parts.map((at) => query.terms[at]?.stem ?? '');
  return sentencesWith(candidate, parts).some(({ terms: held }) =>
    held.some((term, at) => term === first && (held[at + 1] === second || held[at + 2] === second)),
  );
}

function without(query: Query, candidate: Candidate, stray: number[]): Candidate {
  const cleared = (match: Match) => match.map((strength, at) => (stray.includes(at) ? 0 : strength));
  return measured(query, {
    ...candidate,
    link: candidate.link?.mention.terms.every((at) => stray.includes(at)) ? undefined : candidate.link,
    titleMatch: cleared(candidate.titleMatch),
    chunks: candidate.chunks.map((chunk) => ({
      ...chunk,
      match: cleared(chunk.match),
      sentences: chunk.sentences.map((sentence) => ({ ...sentence, match: cleared(sentence.match) })),
    })),
  });
}

/** Tom Cruise is no half of an answer about Tom Hardy: a text gets no credit for the words of a phrase that it lacks. */
export function withWholePhrases(query: Query, candidates: Candidate[]): Candidate[] {
  const phrases = phrasesOf(query, candidates);
  return candidates.map((candidate) => {
    const { held = [], lacked = [] } = Object.groupBy(phrases, (phrase) =>
      holds(query, candidate, phrase) ? 'held' : 'lacked',
    );
    const stray = lacked.flatMap(({ parts }) => parts).filter((at) => !held.some(({ parts }) => parts.includes(at)));
    return stray.length > 0 && candidate.foundAt === undefined ? without(query, candidate, stray) : candidate;
  });
}
