import type { Candidate, CandidateChunk, CandidateSentence } from '../library/candidates.ts';
import { coverage, either, type Query, type QueryTerm } from './query.ts';

export const year = /\b(?:1\d{3}|20\d\d|\d{1,4} (?:BCE?|AD|CE)|AD \d{1,4})\b/;
export const month = /\b(?:January|February|March|April|May|June|July|August|September|October|November|December)\b/;
const number = /\d|\b(?:two|three|four|five|six|seven|eight|nine|ten|twelve|million)\b/;
const placeName = /\b(?:in|at|near|from) (?:the )?[A-Z]/;
const fullName = / [A-Z][a-z]+ (?:[A-Z]\. )?[A-Z][a-z]/;
const agent = /\bby [A-Z]/;

const log = Math.log1p;
const flag = Number;

function capitalisedWords(text: string): number {
  let count = 0;
  for (let at = text.indexOf(' '); at >= 0; at = text.indexOf(' ', at + 1)) {
    const code = text.charCodeAt(at + 1);
    if (code >= 65 && code <= 90) count += 1;
  }
  return count;
}

/** How many neighbouring terms of the question are also neighbours in the sentence. */
function sharedPairs(query: Query, { terms, match }: CandidateSentence): number {
  return query.terms.filter((term, index) => {
    const next = query.terms[index + 1];
    return (
      next &&
      match[index] === 1 &&
      match[index + 1] === 1 &&
      terms.some((held, at) => held === term.stem && terms[at + 1] === next.stem)
    );
  }).length;
}

function bestSentence(query: Query, { titleMatch }: Candidate, { sentences }: CandidateChunk): number {
  return Math.max(...sentences.map(({ match }) => coverage(query, either(match, titleMatch))));
}

/** The most of the question that any chunk covers, and any sentence with its title. */
interface Best {
  chunk: number;
  sentence: number;
}

/** What the ranker knows of a question, of a document, and of each of its chunks. */
function chunkFeatures(query: Query, candidate: Candidate, chunk: CandidateChunk, best: Best): number[] {
  const { document, link, titleMatch } = candidate;
  const mention = link?.mention;
  const chunkCoverage = coverage(query, chunk.match);
  return [
    ...(['date', 'quantity', 'person', 'place', 'thing'] as const).map((wanted) => flag(query.wanted === wanted)),
    log(query.terms.length) - 1.5,
    flag(Boolean(link)),
    mention?.share ?? 0,
    mention?.nameness ?? 0,
    (mention?.share ?? 0) * (mention?.nameness ?? 0),
    flag(mention?.nested ?? false),
    flag((mention?.terms.length ?? 0) > 1),
    link?.strength ?? 0,
    link ? 1 / (1 + link.rank) : 0,
    document.importance,
    flag(document.form === 'definition'),
    flag(document.form === 'record'),
    flag(document.kind === 'person'),
    flag(document.kind === 'place' || document.kind === 'country'),
    coverage(query, titleMatch),
    coverage(query, titleMatch, ({ nameness }) => nameness + 0.02),
    candidate.titleShare,
    candidate.coverage,
    candidate.nameCoverage,
    flag(chunk.isLead),
    chunk.searchScore,
    chunkCoverage,
    chunkCoverage - best.chunk,
    bestSentence(query, candidate, chunk) - best.sentence,
    best.sentence,
    chunk.searchScore ** 4,
    log(chunk.sentences.length) / 2,
    Math.max(0, ...query.terms.map(({ weight }, at) => weight * (1 - (chunk.match[at] ?? 0)))),
    coverage(query, chunk.match, ({ nameness }) => nameness + 0.02),
    coverage(query, chunk.headingMatch),
    log(chunk.sentences.filter(({ match }) => coverage(query, match) > 0.3).length),
  ];
}

function sentenceFeatures(
  query: Query,
  candidate: Candidate,
  chunk: CandidateChunk,
  sentence: CandidateSentence,
): number[] {
  const { text, match, index } = sentence;
  const { wanted } = query;
  const beyondTitle = (_: QueryTerm, at: number) => 1.01 - (candidate.titleMatch[at] ?? 0);
  const withTitle = either(match, candidate.titleMatch);
  const previous = chunk.sentences[index - 1]?.match;
  const hasYear = year.test(text);
  const names = log(capitalisedWords(text));
  return [
    coverage(query, match),
    coverage(query, withTitle),
    coverage(query, withTitle) ** 4,
    coverage(query, match, beyondTitle),
    coverage(query, match, ({ nameness }) => nameness + 0.02),
    coverage(query, match, ({ nameness }) => 1.02 - nameness),
    coverage(query, previous ? either(withTitle, previous) : withTitle),
    match[0] ?? 0,
    match.at(-1) ?? 0,
    log(sharedPairs(query, sentence)),
    flag(chunk.isLead && index === 0),
    log(index) / 2,
    Math.log(text.length / 150),
    names / 2,
    flag(hasYear),
    flag(wanted === 'date' && hasYear),
    flag(wanted === 'date' && month.test(text)),
    flag(wanted === 'quantity' && number.test(text)),
    flag(wanted === 'place' && placeName.test(text)),
    flag(wanted === 'person' && fullName.test(text)),
    flag(wanted === 'person' && agent.test(text)),
  ];
}

export interface DescribedChunk {
  candidate: Candidate;
  chunk: CandidateChunk;
  features: number[];
  /** One list for each sentence. */
  sentenceFeatures: number[][];
}

export function describeChunks(query: Query, candidates: Candidate[]): DescribedChunk[] {
  const best = {
    chunk: Math.max(...candidates.map((candidate) => candidate.coverage)),
    sentence: Math.max(...candidates.flatMap((one) => one.chunks.map((chunk) => bestSentence(query, one, chunk)))),
  };
  return candidates.flatMap((candidate) =>
    candidate.chunks.map((chunk) => ({
      candidate,
      chunk,
      features: chunkFeatures(query, candidate, chunk, best),
      sentenceFeatures: chunk.sentences.map((sentence) => sentenceFeatures(query, candidate, chunk, sentence)),
    })),
  );
}
