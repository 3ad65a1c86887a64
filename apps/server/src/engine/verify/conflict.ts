import { recordTestFor } from '../retrieve/ranking/superlatives.ts';
import { agrees, sameKind } from '../../base/language/figures/agreement.ts';
import { findFigures } from '../../base/language/figures/figures.ts';
import { misattaches } from './attachment.ts';
import { weightOf, type Match } from './match.ts';
import { oppositesOf } from './opposites.ts';
import { stretchOf, type Sentence, type Stretch } from './passage.ts';
import { swapsRoles } from './roles.ts';
import { has, readStatement, type Element, type Statement } from './statement.ts';
import { negationsIn, pointsBack, type Token } from './tokens.ts';

const NEARLY_ALL = 0.8;

function says(sentence: Sentence, element: Element): boolean {
  return has(sentence, element) || has(sentence.passage.heading, element);
}

/** The sentence that says nearly all the claim's plain words, and so is about the same fact. */
function twinOf({ elements }: Statement, { passages }: Match): Sentence | undefined {
  const words = elements.filter((element) => element.kind === 'word');
  const [best] = passages
    .flatMap((passage) => passage.sentences)
    .map((sentence) => ({
      sentence,
      said: words.filter((word) => has(sentence, word)),
      all: weightOf(elements.filter((each) => says(sentence, each))),
    }))
    .filter(({ said }) => said.length > 0 && weightOf(said) >= weightOf(words) * NEARLY_ALL)
    .sort((a, b) => b.all - a.all);
  return best?.sentence;
}

/** The claim takes a figure or name from elsewhere in the passage, where its twin has another. */
function swapsIn(statement: Statement, claim: Stretch, twin: Sentence, match: Match): boolean {
  const words = statement.elements.filter((element) => element.kind === 'word');
  const opening = twin.passage.sentences[0];
  return statement.elements.some((element) => {
    if (element.kind === 'word' || says(twin, element)) return false;
    const holders = match.passages.flatMap(({ sentences }) => sentences).filter((sentence) => has(sentence, element));
    if (holders.some((sentence) => words.some((word) => has(sentence, word) && !has(sentence.passage.heading, word))))
      return false;
    if (element.kind === 'figure') {
      return twin.figures.some(
        (other) => sameKind(other, element.figure) && !claim.figures.some((each) => agrees(each, other)),
      );
    }
    // An article names its subject once and says "it" or "she" from there on.
    if (opening && has(opening, element)) return false;
    const { heading } = twin.passage;
    // A claim that neither names the subject nor points at it has put the other name in the subject's place.
    const keepsSubject = pointsBack.test(claim.text) || statement.elements.some((each) => has(heading, each));
    return readStatement(twin.text, 'en').elements.some(
      (other) => other.kind === 'name' && !has(claim, other) && !(keepsSubject && has(heading, other)),
    );
  });
}

/** The word after each "not". */
function deniedIn({ text, tokens }: Stretch): Token[] {
  return negationsIn(text).flatMap((at) => tokens.find((token) => token.start >= at && token.keys.length > 0) ?? []);
}

/** One side denies a word that the other has, and that one denies nothing. */
function denies(one: Stretch, other: Stretch): boolean {
  return (
    negationsIn(other.text).length === 0 && deniedIn(one).some(({ keys }) => keys.some((key) => other.keys.has(key)))
  );
}

/** "Lowest" where the closest sentence has "highest". A denial or a comparison may turn a word round and stay true. */
function reverses({ unsaid }: Match, claim: Stretch, closest: Sentence): boolean {
  if (
    negationsIn(claim.text).length + negationsIn(closest.text).length > 0 ||
    /\b(?:than|(?:north|south|east|west) of)\b/.test(claim.text)
  )
    return false;
  return unsaid.some(
    (element) =>
      element.kind === 'word' && oppositesOf(element.keys).some((key) => closest.keys.has(key) && !claim.keys.has(key)),
  );
}

/** Each superlative with its rank: "second" for "second highest", and none for "highest". */
function ranksIn({ tokens }: Stretch): { keys: string[]; rank?: number }[] {
  return tokens.flatMap(({ plain, keys }, at) => {
    if (!/^\w{3,}est$/.test(plain) || keys.length === 0) return [];
    const before = tokens[at - 1]?.plain ?? '';
    const isOrdinal = /^(?:second|third|\w{3,}th|\d+(?:st|nd|rd|th))$/.test(before);
    return { keys, rank: isOrdinal ? findFigures(before)[0]?.readings[0]?.value : undefined };
  });
}

function changesRank(claim: Stretch, { sentences }: Match): boolean {
  const stated = sentences.flatMap(ranksIn);
  return ranksIn(claim).some(({ keys, rank }) => {
    const same = stated.filter((other) => other.keys.some((key) => keys.includes(key)));
    return same.length > 0 && same.every((other) => other.rank !== rank);
  });
}

const worldRecord = /\b(?:is|are) the (\w{3,}est \w+) in the world\b|^The (\w{3,}est \w+) in the world is\b/;

/** The tallest in a country, or once the tallest, is not the tallest in the world. */
function widensRecord({ text }: Stretch, { sentences }: Match): boolean {
  const record = worldRecord.exec(text)?.slice(1).join('');
  const statesRecord = record ? recordTestFor(`the ${record} in the world`) : undefined;
  if (!record || !statesRecord || !sentences.some((sentence) => sentence.text.includes(record))) return false;
  return !sentences.some((sentence) => statesRecord(sentence.text));
}

/** Whether a passage has a claim's words and yet says something else with them. */
export function conflicts(statement: Statement, match: Match): boolean {
  const [closest] = match.sentences;
  if (!statement.english || !closest) return false;
  const claim = stretchOf(statement.text, true);
  // A loose paraphrase shares too little with its passage for one word to turn it round.
  const isClose = match.unsaid.length <= 1;
  if (isClose && reverses(match, claim, closest)) return true;
  if (widensRecord(claim, match)) return true;
  if (changesRank(claim, match) || (match.unsaid.length <= 2 && swapsRoles(claim, match.sentences))) return true;
  if (
    misattaches(
      statement.elements,
      claim,
      match.passages.flatMap(({ sentences }) => sentences),
    )
  )
    return true;
  const twin = twinOf(statement, match);
  return !!twin && (swapsIn(statement, claim, twin, match) || denies(claim, twin) || denies(twin, claim));
}
