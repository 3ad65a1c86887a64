import { agrees, sameKind } from '../../base/language/figures/agreement.ts';
import type { Figure } from '../../base/language/figures/figures.ts';
import { convert } from '../../base/language/figures/units.ts';
import { weightOf } from './match.ts';
import type { IndexedPassage, Sentence } from './passage.ts';
import { comparedTerms } from './compared.ts';
import { has, readStatement, type Element, type Statement } from './statement.ts';

/** A figure of a passage, with how much of the claim its sentence has. */
interface Operand {
  figure: Figure;
  sentence: Sentence;
  closeness: number;
}
type Pair = [Operand, Operand];

const ageCue = /\b(?:aged?|years?[- ]old|(?:was|at|be) \d+(?: when|\.|,|$)|lived)/i;
const deathCue = /\b(?:died|death|lived)\b/i;
const spanCue = /\b(?:last\w*|took|for|after|before|later|earlier|apart|span\w*|older|younger|within)\b/i;
const differenceCue = /\b(?:than|difference|gap|by|more|less|fewer|(?:\w{3,}er)\b(?=\.|$))/i;
const sumCue = /\b(?:total\w*|together|altogether|combined|in all|between them)\b/i;
const lesser =
  /\b(?:less|fewer|smaller|shorter|lower|lighter|cheaper|narrower|shallower|slower|earlier|before|older)\b/i;
const arithmeticWords =
  /^(?:aged?|old|years?|lived|died|death|lasted|took|apart|spann?\w*|difference|gap|more|less|fewer|total\w*|together|altogether|combined|times|\w{3,}er)$/;
/** With more, some pair would give almost any number. */
const MOST_OPERANDS = 4;

const valueOf = ({ readings }: Figure) => readings[0]?.value ?? NaN;

function operandsIn(passages: IndexedPassage[], rest: Element[], fits: (figure: Figure) => boolean): Operand[] {
  return passages
    .flatMap(({ sentences }) => sentences)
    .flatMap((sentence) => {
      const closeness = weightOf(rest.filter((element) => has(sentence, element)));
      return sentence.figures
        .filter((each) => !each.vague && fits(each))
        .map((figure) => ({ figure, sentence, closeness }));
    })
    .sort((a, b) => b.closeness - a.closeness);
}

function pairsOf(operands: Operand[]): Pair[] {
  const few = operands.slice(0, MOST_OPERANDS);
  return few.flatMap((one, at) => few.slice(at + 1).map((other): Pair => [one, other]));
}

/** "Born in 1867", or the first of a life's dates in brackets. */
function isBirth({ figure, sentence: { text } }: Operand): boolean {
  const [before, after] = [text.slice(0, figure.start), text.slice(figure.end)];
  return /\bborn\b(?:(?!\d{4}|died).)*$/i.test(before) || (/\([^)]*$/.test(before) && /^ ?[-–—]/.test(after));
}

function isDeath({ figure, sentence: { text } }: Operand): boolean {
  return /\b(?:died|death|killed)\b(?:(?!\d{4}).)*$|\([^)]*\d{3} ?[-–—][^)]*$/i.test(text.slice(0, figure.start));
}

/** The month and day before a year, as a number that orders the days of a year. */
function dayOf({ figure, sentence }: Operand): number {
  const [written] = /(?:\d\d? [A-Z][a-z]+|[A-Z][a-z]+ \d\d?,?) $/.exec(sentence.text.slice(0, figure.start)) ?? [];
  return written ? Date.parse(`${written} 2000`) : NaN;
}

function givesAge(claimed: Figure, [birth, then]: Pair): boolean {
  const years = valueOf(then.figure) - valueOf(birth.figure);
  const daysPastBirthday = dayOf(then) - dayOf(birth);
  const ages = Number.isNaN(daysPastBirthday) ? [years, years - 1] : [daysPastBirthday < 0 ? years - 1 : years];
  return ages.includes(valueOf(claimed));
}

/** In "Earth is 5,964 km wider than Mars", the figure said of Mars must be the smaller. */
function pointsTheRightWay(text: string, pair: Pair, difference: number): boolean {
  const [, lead = '', standard = ''] = /^(.*)\b(?:than|(?<=years )(?=after|before))(.*)$/.exec(text) ?? [];
  const names = readStatement(`So${standard}`, 'en').elements;
  const [first = 0, second = 0] = pair.map(({ sentence }) =>
    weightOf(names.filter((name) => has(sentence, name) || has(sentence.passage.heading, name))),
  );
  const firstIsLesser = first < second === lesser.test(lead + standard.slice(0, 7));
  return first === second || firstIsLesser === difference < 0;
}

function pairBehind(claimed: Figure, text: string, rest: Element[], passages: IndexedPassage[]): Pair | undefined {
  const equals = (value: number) => agrees(claimed, { ...claimed, readings: [{ value, step: 1 }] });
  const differs = (pair: Pair, by: number) => equals(Math.abs(by)) && pointsTheRightWay(text, pair, by);

  if (!claimed.unit || claimed.unit.symbol === 'years') {
    const years = operandsIn(passages, rest, ({ form }) => form === 'year');
    const births = years.filter(isBirth);
    const later = years.filter((each) => !isBirth(each));
    const events = deathCue.test(text)
      ? later.filter(isDeath)
      : later.filter(({ closeness }) => closeness === later[0]?.closeness).slice(0, 2);
    const lives = ageCue.test(text) ? births.flatMap((birth) => events.map((then): Pair => [birth, then])) : [];
    const spans = claimed.unit && spanCue.test(text) ? pairsOf(years) : [];
    const found =
      lives.find((pair) => givesAge(claimed, pair)) ??
      spans.find((pair) => differs(pair, valueOf(pair[0].figure) - valueOf(pair[1].figure)));
    if (found) return found;
  }

  const inClaimedUnit = ({ figure }: Operand) =>
    figure.unit && claimed.unit ? convert(valueOf(figure), figure.unit, claimed.unit) : valueOf(figure);
  return pairsOf(operandsIn(passages, rest, (figure) => sameKind(figure, claimed))).find((pair) => {
    const [one, other] = [inClaimedUnit(pair[0]), inClaimedUnit(pair[1])];
    return (sumCue.test(text) && equals(one + other)) || (differenceCue.test(text) && differs(pair, one - other));
  });
}

/**
 * A claim may give an age, a span of years, a difference, a sum or a ratio that no passage states. Gives the claim with
 * the two figures behind it in that figure's place, if its words say that it is such a result and the arithmetic holds.
 */
export function workedOut(statement: Statement, unstated: Element, passages: IndexedPassage[]): Statement | undefined {
  if (!statement.english || unstated.kind !== 'figure' || unstated.figure.form !== 'amount') return undefined;
  const rest = statement.elements.filter(
    (element) => element !== unstated && !(element.kind === 'word' && arithmeticWords.test(element.token.plain)),
  );
  const { figure: claimed } = unstated;
  const pair =
    comparedTerms(claimed, statement.text, passages) ??
    (claimed.unit?.dimension === 'ratio' ? undefined : pairBehind(claimed, statement.text, rest, passages));
  const operands = pair?.map(({ figure }) => ({ ...unstated, figure }));
  return operands && { ...statement, elements: [...rest, ...operands], isWorkedOut: true };
}
