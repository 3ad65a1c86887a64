import { Assertion } from '../apps/server/src/engine/verify/compare/assertion.ts';
import {
  chanceOf,
  models,
  scoreOf,
  type Contest,
  type Signs,
  type Weights,
} from '../apps/server/src/engine/verify/compare/chances.ts';
import { compare } from '../apps/server/src/engine/verify/compare/compare.ts';
import { evidenceOf, SourceText } from '../apps/server/src/engine/verify/source-text.ts';
import { statementsIn } from '../apps/server/src/engine/verify/statements.ts';
import { percentile, percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import {
  bareAnswers,
  expertQa,
  mtrag,
  shortClaims,
  verifiability,
  wice,
  withPlantedFaults,
  type Case,
} from './claims/cases.ts';
import { descend } from './support/descend.ts';

interface Example {
  contest: Contest;
  isRight: boolean;
}

/** Each plants other figures and names. */
const PLANTINGS = [0, 7, 14, 21];
/** They are few, but answers are full of their like. */
const SHORT_CLAIMS_COUNT_TIMES = 4;

/** Each figure and name of a supported claim is rightly placed, and each that was planted is not. */
function examplesIn(cases: Case[], isBare: boolean): Example[] {
  return cases.flatMap(({ question, statement, title = '', passage, planted, labels, label }) => {
    const source = SourceText.of({ n: 1, url: '', title, publisher: '', date: null, passage });
    const text = statementsIn(statement).map(({ words }) => words);
    const claim = new Assertion(text.join(' '), { about: labels ?? question, question, language: 'en' });
    const given = { sentences: [], hasFigures: false, thisYear: 2023 };
    const { placings } = compare(claim, evidenceOf([source], 'passage'), given);
    // Which of a false claim's details is the wrong one is known only if it was planted.
    if (label !== 'supported' && !planted && !isBare && placings.length > 1) return [];
    return placings.flatMap(({ detail, contest }) => {
      const words = claim.text.slice(detail.start, detail.end);
      const isTelling = !planted || planted.includes(words) || words.includes(planted);
      return contest && isTelling && claim.answersQuestion === isBare
        ? { contest, isRight: label === 'supported' }
        : [];
    });
  });
}

function withFaults(cases: Case[]): Example[] {
  const faults = PLANTINGS.flatMap((seed) => withPlantedFaults(cases, seed));
  const distinct = new Map(faults.map((each) => [each.statement + each.passage, each])).values();
  return examplesIn([...cases.filter(({ label }) => label === 'supported'), ...distinct], false);
}

function fitted(shape: Weights, examples: Example[]): Weights {
  const signsIn = (side: Partial<Signs>) => Object.keys(side) as (keyof Signs)[];
  const [own, rivals] = [signsIn(shape.own), signsIn(shape.rivals)];
  const named = (values: number[]): Weights => ({
    own: Object.fromEntries(own.map((sign, at) => [sign, values[at]])),
    rivals: Object.fromEntries(rivals.map((sign, at) => [sign, values[own.length + at]])),
  });
  const values = descend(own.length + rivals.length, (current) => {
    const weights = named(current);
    const slopes = current.map(() => 0);
    const add = (at: number, slope: number) => (slopes[at] = (slopes[at] ?? 0) + slope);
    for (const { contest, isRight } of examples) {
      const error = (Number(isRight) - chanceOf(weights, contest)) / examples.length;
      const top = contest.own.reduce((a, b) => (scoreOf(weights.own, b) > scoreOf(weights.own, a) ? b : a));
      const odds = contest.rivals.map((signs) => Math.exp(scoreOf(weights.rivals, signs)));
      const all = odds.reduce((sum, each) => sum + each, 1);
      own.forEach((sign, at) => add(at, error * top[sign]));
      for (const [rival, signs] of contest.rivals.entries())
        rivals.forEach((sign, at) => add(own.length + at, (-error * signs[sign] * (odds[rival] ?? 0)) / all));
    }
    return slopes;
  });
  return named(values.map((value) => Number(value.toFixed(1))));
}

function report(model: keyof typeof models, fittedTo: Example[], others: Example[], shares: number[]): Figure[] {
  const weights = fitted(models[model], fittedTo);
  const chances = (right: boolean) =>
    others.filter(({ isRight }) => isRight === right).map(({ contest }) => chanceOf(weights, contest));
  const [right, wrong] = [chances(true), chances(false)];
  return [
    { name: `${model}: weights`, value: JSON.stringify(weights) },
    ...shares.map((share) => {
      const least = percentile(right, 1 - share / 100);
      const name = `… from a chance of ${least.toFixed(2)}, ${share}% of ${right.length} right pass, and of ${wrong.length} wrong`;
      return { name, value: percentOf(wrong, (chance) => chance >= least), unit: '%' };
    }),
  ];
}

/** Fits the check's weights, to be copied into its `chances.ts`, and tries them on sets that they were not fitted to. */
export function run(options: RunOptions): Figure[] {
  const short = Array.from({ length: SHORT_CLAIMS_COUNT_TIMES }, () =>
    examplesIn(shortClaims('short-claims'), false),
  ).flat();
  const claims = [...withFaults([...mtrag(options), ...expertQa(options), ...wice(options)]), ...short];
  const bare = (half: 'tuning' | 'reported') => examplesIn(bareAnswers(options, half), true);
  return [
    ...report('sentence', claims, withFaults(verifiability(options)), [95, 97, 98, 99]),
    ...report('bare', bare('tuning'), bare('reported'), [90, 95, 98]),
  ];
}
