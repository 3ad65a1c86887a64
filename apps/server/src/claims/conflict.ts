import { agrees } from '../quantities/agreement.ts';
import type { Figure } from '../quantities/figures.ts';
import { weightOf, type Match } from './match.ts';
import { stretchOf, type Sentence, type Stretch } from './passage.ts';
import { has, readStatement, type Element, type Statement } from './statement.ts';
import { negationsIn, type Token } from './tokens.ts';

const NEARLY_ALL = 0.8;

function sameKind(a: Figure, b: Figure): boolean {
  return a.form === b.form && a.unit?.dimension === b.unit?.dimension;
}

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
    return readStatement(twin.text, 'en').elements.some(
      (other) => other.kind === 'name' && !has(claim, other) && !has(heading, other),
    );
  });
}

/** The word after each "not". */
function deniedIn({ text, tokens }: Stretch): Token[] {
  return negationsIn(text).flatMap((at) => tokens.find((token) => token.start >= at && token.keys.length > 0) ?? []);
}

/** One side denies a word that the other has, and that one denies nothing. */
function flipsNegation(claim: Stretch, twin: Sentence): boolean {
  const denies = (one: Stretch, other: Stretch) =>
    negationsIn(other.text).length === 0 && deniedIn(one).some(({ keys }) => keys.some((key) => other.keys.has(key)));
  return denies(claim, twin) || denies(twin, claim);
}

/** Whether a passage has a claim's words and yet says something else with them. */
export function conflicts(statement: Statement, match: Match): boolean {
  const twin = statement.english ? twinOf(statement, match) : undefined;
  if (!twin) return false;
  const claim = stretchOf(statement.text, true);
  return swapsIn(statement, claim, twin, match) || flipsNegation(claim, twin);
}
