import { Assertion } from '../apps/server/src/engine/verify/compare/assertion.ts';
import { chanceOf, models } from '../apps/server/src/engine/verify/compare/chances.ts';
import { compare } from '../apps/server/src/engine/verify/compare/compare.ts';
import { evidenceOf, SourceText } from '../apps/server/src/engine/verify/source-text.ts';
import { statementsIn } from '../apps/server/src/engine/verify/statements.ts';
import { percentile, percentOf, type Figure, type RunOptions } from '../bench/support/figure.ts';
import { bareAnswers, verifiability, withoutPage, withPlantedFaults, type Case } from './claims/cases.ts';

type Weights = Record<string, number>;
interface Example {
  question: string;
  signs: Weights;
  isRight: boolean;
}

const FOLDS = 5;
const FITTING = { rounds: 1500, step: 0.5, momentum: 0.9, shrinkage: 0.1 };

function compared({ question, statement, title = '', passage }: Case) {
  const source = SourceText.of({ n: 1, url: '', title, publisher: '', date: null, passage });
  const words = statementsIn(statement).map((each) => each.words);
  const claim = new Assertion(words.join(' '), { about: question, question, language: 'en' });
  return {
    claim,
    ...compare(claim, evidenceOf([source], 'passage'), { sentences: [], hasFigures: false, thisYear: 2023 }),
  };
}

/** Logistic regression, by gradient descent. */
function fitted(names: string[], examples: Example[]): Weights {
  const weights = Object.fromEntries(names.map((name) => [name, 0]));
  const speeds = names.map(() => 0);
  for (let round = 0; round < FITTING.rounds; round++) {
    const errors = examples.map(({ signs, isRight }) => Number(isRight) - chanceOf(weights, signs));
    for (const [at, name] of names.entries()) {
      const weight = weights[name] ?? 0;
      const slope = examples.reduce((sum, { signs }, row) => sum + (errors[row] ?? 0) * (signs[name] ?? 1), 0);
      speeds[at] = FITTING.momentum * (speeds[at] ?? 0) + (slope - FITTING.shrinkage * weight) / examples.length;
      weights[name] = weight + FITTING.step * speeds[at];
    }
  }
  return weights;
}

/** The weights, and how many wrong examples pass with each share of the right ones when their questions are left out. */
function report(model: keyof typeof models, examples: Example[], shares: number[]): Figure[] {
  const names = Object.keys(models[model]);
  const questions = [...new Set(examples.map(({ question }) => question))];
  const folds = [...Map.groupBy(examples, ({ question }) => questions.indexOf(question) % FOLDS).values()];
  const scored = folds.flatMap((fold) => {
    const weights = fitted(names, folds.filter((other) => other !== fold).flat());
    return fold.map(({ signs, isRight }) => ({ isRight, chance: chanceOf(weights, signs) }));
  });
  const right = scored.flatMap(({ isRight, chance }) => (isRight ? chance : []));
  const wrong = scored.flatMap(({ isRight, chance }) => (isRight ? [] : chance));
  const weights = Object.entries(fitted(names, examples)).map(([name, weight]) => `${name}: ${weight.toFixed(1)}`);
  return [
    { name: `${model}: weights`, value: weights.join(', ') },
    ...shares.map((share) => {
      const least = percentile(right, 1 - share / 100);
      const name = `… from a chance of ${least.toFixed(2)}, ${share}% of ${right.length} right pass, and of ${wrong.length} wrong`;
      return { name, value: percentOf(wrong, (chance) => chance >= least), unit: '%' };
    }),
  ];
}

/** Each figure and name of a supported claim is rightly placed, and each that was planted is not. */
function placings(cases: Case[], isBare: boolean): Example[] {
  return cases.flatMap((each) => {
    const { claim, placings } = compared(each);
    return placings.flatMap(({ detail: { start, end }, signs }) => {
      const words = claim.text.slice(start, end);
      const isTelling = !each.planted || each.planted.includes(words) || words.includes(each.planted);
      const isRight = each.label === 'supported';
      return signs && isTelling && claim.answersQuestion === isBare ? { question: each.question, signs, isRight } : [];
    });
  });
}

/** Fits the check's weights, to be copied into its `chances.ts`, and cross-validates them by question. */
export function run(options: RunOptions): Figure[] {
  const judged = withoutPage(verifiability(options)).filter(({ label }) => label !== 'partly supported');
  const supported = judged.filter(({ label }) => label === 'supported');
  return [
    ...report('sentence', placings([...supported, ...withPlantedFaults(judged)], false), [95, 97, 98, 99]),
    ...report('bare', placings(bareAnswers(options, 'tuning'), true), [90, 95, 98]),
  ];
}
