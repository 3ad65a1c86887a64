import type { Support } from '@visual-ai-answer/contract';
import { agrees } from '../../base/language/figures/agreement.ts';
import { conflicts } from './conflict.ts';
import { passageHas, premiseOf, weightOf, type Match } from './match.ts';
import type { CompareMeaning, Meaning } from './meaning/meaning.ts';
import type { Sentence } from './passage.ts';
import { has, readStatement, type Statement } from './statement.ts';

export type Found = Support['found'];

/** The share of a claim that its passage does not say. Naming the passage's subject earns nothing. */
function unsaidShare({ elements }: Statement, { passages, unsaid }: Match): number {
  const news = elements.filter((element) => !passages.some(({ heading }) => has(heading, element)));
  return news.length === 0 ? 0 : weightOf(unsaid) / weightOf(news);
}

// Both scores are log odds, from logistic regressions fitted on the tuning halves of eval/claims.ts.

/** The share of the question's words that the passages have, as far as it falls short of the usual. */
function offTopicShare(question: string, { passages }: Match): number {
  const asked = readStatement(question, 'en').elements;
  const found = asked.filter((element) => passages.some((passage) => passageHas(passage, element)));
  return asked.length < 3 ? 0 : Math.max(0, 0.45 - found.length / asked.length);
}

/** A long passage has more words by chance, so it must have more of the claim's. */
function wordingScore(unsaid: number, match: Match): number {
  const length = match.passages.reduce((sum, { text }) => sum + text.length, 0);
  return 3.05 - 3.03 * unsaid - 0.23 * Math.log(Math.max(length, 80));
}

const SHORT_CLAIM = 6;

/** "The tower is haunted", "Dahl demolished it": the passage has who or what is meant, and nothing of what is said. */
function lacksThePoint({ text, elements }: Statement, { absent, passages }: Match): boolean {
  const verbAt = text.search(/\b(?:is|are|was|were|\p{Ll}{3,}ed)\b/u);
  const point = elements.filter(
    (each) =>
      (each.kind === 'figure' ? each.figure : each.token).start >= verbAt &&
      !passages.some(({ heading }) => has(heading, each)),
  );
  return (
    elements.length <= SHORT_CLAIM && verbAt > 0 && point.length > 0 && point.every((each) => absent.includes(each))
  );
}

/** Stands in where there is no question, as on a news page. */
const TYPICAL_RELEVANCE = 0.6;

function meaningScore(
  unsaid: number,
  { entailment, contradiction, similarity, relevance = TYPICAL_RELEVANCE }: Meaning,
): number {
  if (contradiction > 3 || (entailment < 0 && unsaid > 0.65)) return -Infinity;
  return -1.82 - 0.6 * unsaid + 1.57 * similarity + 2.72 * relevance + 0.09 * entailment;
}

const WORDING_WEIGHT = 0.1;
const OFF_TOPIC_COST = 2;

/** What was found, if the matched sentences bear the statement out. */
export async function bearsOut(
  statement: Statement,
  match: Match,
  question: string,
  compare: CompareMeaning,
): Promise<Found | undefined> {
  if (match.sentences.length === 0 || match.absent.some((element) => element.kind !== 'word')) return undefined;
  if (!statement.isWorkedOut && conflicts(statement, match)) return undefined;

  const kinds = new Set(statement.elements.map((element) => element.kind));
  const found: Found = [
    ...(kinds.has('figure') ? (['figures'] as const) : []),
    ...(kinds.has('name') ? (['names'] as const) : []),
    ...(statement.isWorkedOut ? (['calculation'] as const) : []),
  ];
  const unsaid = unsaidShare(statement, match);
  const passage = match.passages.map(({ text }) => text).join(' ');
  // The models cannot do arithmetic.
  const comparable = statement.english && kinds.has('word') && !statement.isWorkedOut;
  const meaning = comparable
    ? await compare({ claim: statement.text, premise: premiseOf(match), passage, question })
    : undefined;

  // Without the models a new word may be a synonym, so only what a named person or place did is held to its wording.
  const isInDoubt = meaning ? meaning.entailment < 0 : comparable && kinds.has('name') && !kinds.has('figure');
  if (isInDoubt && lacksThePoint(statement, match)) return undefined;
  const wording = wordingScore(unsaid, match);
  const score = meaning
    ? meaningScore(unsaid, meaning) + WORDING_WEIGHT * wording
    : wording - (comparable ? OFF_TOPIC_COST * offTopicShare(question, match) : 0);
  if (score <= 0) return undefined;
  if (meaning && meaning.entailment > 0) return [...found, 'meaning'];
  return kinds.has('word') ? [...found, 'wording'] : found;
}

/** Marked words with no more than this between them read as one phrase. */
const PHRASE_GAP = 14;

function marksIn(sentence: Sentence, { elements }: Statement): [number, number][] {
  const spans = elements.flatMap((element): { start: number; end: number }[] =>
    element.kind === 'figure'
      ? sentence.figures.filter((stated) => agrees(element.figure, stated))
      : sentence.tokens.filter((token) => token.keys.some((key) => element.keys.includes(key))),
  );
  const marks: [number, number][] = [];
  for (const { start, end } of spans.sort((a, b) => a.start - b.start)) {
    const last = marks.at(-1);
    if (last && sentence.start + start - last[1] <= PHRASE_GAP) last[1] = Math.max(last[1], sentence.start + end);
    else marks.push([sentence.start + start, sentence.start + end]);
  }
  return marks;
}

export function supportFrom(statement: Statement, { passages, sentences }: Match, found: Found): Support[] {
  return passages.map((passage) => ({
    n: passage.n,
    marks: passage.sentences
      .filter((sentence) => sentences.includes(sentence))
      .flatMap((sentence) => marksIn(sentence, statement)),
    found,
  }));
}
