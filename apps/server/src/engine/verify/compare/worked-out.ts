import { agrees } from '../../../base/language/figures/agreement.ts';
import { valueOf, type Figure } from '../../../base/language/figures/figures.ts';
import type { Assertion } from './assertion.ts';
import type { Sentence } from './sentence.ts';
import { missingFigures } from './translation.ts';

/** Among more figures than this, some pair gives almost any sum. */
const MOST_OPERANDS = 6;

/** What a claim may take for granted. */
export interface Given {
  /** The user's words, what tools worked out, and today's date. */
  sentences: Sentence[];
  /** The user gave figures to work from, in words or in a file, so that one which no source has is most likely a result. */
  hasFigures: boolean;
  thisYear: number;
}

const figuresOf = (sentences: Sentence[]) => sentences.flatMap(({ figures }) => figures);
const areEqual = (a: number, b: number) => Math.abs(a - b) < 1e-6;

function isAge(figure: Figure, claim: Assertion, sentences: Sentence[], thisYear: number): boolean {
  if (!claim.terms.has('old') && !claim.about.has('old') && !claim.terms.has('ago')) return false;
  const years = sentences.flatMap(({ figures }) => figures.filter(({ form }) => form === 'year').map(valueOf));
  const spans = years.slice(0, MOST_OPERANDS).flatMap((from, _, all) => [thisYear, ...all].map((to) => to - from));
  return (
    (figure.unit?.symbol ?? 'years') === 'years' && spans.some((span) => [span, span - 1].includes(valueOf(figure)))
  );
}

/** Two of a few figures often give a third by chance, so this proves less than the other steps. */
export function isSum(figure: Figure, sentences: Sentence[]): boolean {
  const values = sentences.flatMap(({ figures }) =>
    figures.filter(({ unit }) => unit && unit === figure.unit).map(valueOf),
  );
  const gives = (a: number, b: number) => [a + b, Math.abs(a - b)].some((value) => areEqual(value, valueOf(figure)));
  const somePair = (all: number[], test: (a: number, b: number) => boolean) =>
    all.length <= MOST_OPERANDS && all.some((a, at) => all.slice(at + 1).some((b) => test(a, b)));
  const ofForm = (form: Figure['form']) =>
    figuresOf(sentences).flatMap((each) => (each.form === form ? valueOf(each) : []));
  if (figure.unit?.symbol === 'years' && somePair(ofForm('year'), (a, b) => Math.abs(a - b) === valueOf(figure)))
    return true;
  const hours = figure.unit?.dimension === 'time' ? (valueOf(figure) * figure.unit.factor) / 3600 : NaN;
  return somePair(values, gives) || somePair(ofForm('clock'), (a, b) => areEqual((b - a + 24) % 24, hours));
}

/** "9:00 Eastern (14:00 in London)", where the source has the other of the two. */
function isInAnotherZone(figure: Figure, claim: Assertion, sentences: Sentence[]): boolean {
  const missing = missingFigures(claim, sentences);
  const found = claim.figures.filter((other) => other !== figure && !missing.includes(other));
  const namesZone = /^\.? (?:\p{Lu}|in \p{Lu}|(?:local|your) time)/u.test(claim.text.slice(figure.end));
  return namesZone && found.some((other) => other.form === 'clock' && (valueOf(other) - valueOf(figure)) % 0.5 === 0);
}

/** An arrival, where the claim has the source's departure and the source the time between them. */
function isAfterSpan(figure: Figure, claim: Assertion, sentences: Sentence[]): boolean {
  const missing = missingFigures(claim, sentences);
  const hours = figuresOf(sentences).flatMap((span) =>
    span.unit?.dimension === 'time' ? (valueOf(span) * span.unit.factor) / 3600 : [],
  );
  return claim.figures
    .filter((other) => other.form === 'clock' && !missing.includes(other))
    .some((other) => hours.some((span) => areEqual(span, Math.abs(valueOf(other) - valueOf(figure)))));
}

/** "165°F (74°C)", where the source has the other of the two. */
function isInAnotherUnit(figure: Figure, claim: Assertion, sentences: Sentence[]): boolean {
  const twins = claim.figures.filter(
    (other) => figure.unit && other.unit && other.unit !== figure.unit && agrees(figure, other),
  );
  return twins.some((twin) => !missingFigures(claim, sentences).includes(twin));
}

/** From two figures that the claim or the user gives, or from one of them and a source's percentage. */
function isOneStepOn(figure: Figure, claim: Assertion, sentences: Sentence[], given: Given): boolean {
  const stated = [...claim.figures, ...figuresOf(given.sentences)].filter(
    (other) => other.form === 'amount' && !other.vague && !areEqual(valueOf(other), valueOf(figure)),
  );
  const rates = figuresOf(sentences).filter(({ unit }) => unit?.dimension === 'share');
  if (!figure.unit || stated.length + rates.length > MOST_OPERANDS) return false;
  function resultsOf(amount: number, other: Figure): number[] {
    const by = valueOf(other);
    if (other.unit === figure.unit) return [amount + by, amount - by];
    const part = (amount * by) / 100;
    return other.unit?.dimension === 'share' ? [part, amount + part, amount - part] : [amount * by, amount / by];
  }
  return stated
    .filter(({ unit }) => (unit ?? figure.unit) === figure.unit)
    .flatMap((amount) =>
      [...stated, ...rates].flatMap((other) => (other === amount ? [] : resultsOf(valueOf(amount), other))),
    )
    .some((value) => agrees(figure, { ...figure, readings: [{ value, step: 0 }] }));
}

/** Whether a figure follows from the sources' own by one step of arithmetic. */
export function isWorkedOut(figure: Figure, claim: Assertion, sentences: Sentence[], given: Given): boolean {
  if (figure.form === 'clock')
    return isInAnotherZone(figure, claim, sentences) || isAfterSpan(figure, claim, sentences);
  return (
    figure.form === 'amount' &&
    (isAge(figure, claim, sentences, given.thisYear) ||
      isSum(figure, sentences) ||
      isInAnotherUnit(figure, claim, sentences) ||
      isOneStepOn(figure, claim, sentences, given))
  );
}
