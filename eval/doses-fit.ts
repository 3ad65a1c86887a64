import { writeFileSync } from 'node:fs';
import { featuresOf, weightsFile, type Weights } from '../apps/server/src/engine/verify/doses/word-odds.ts';
import type { Figure } from '../bench/support/figure.ts';
import { WIDTH, wordVectors } from './doses/word-vectors.ts';
import { examplesOf } from './support/examples.ts';
import { fitLogistic } from './support/logistic.ts';

const SHRINKAGE = 3e-5;
/** Beside the spelling. At more, "syrup" and "juice" outweigh a drug's name, which has no vector. */
const MEANING_WORTH = 0.3;
/** More would grow the file and change few verdicts. */
const KEPT = { words: 30_000, grams: 10_000 };

const largest = (weights: [string, number][], count: number) =>
  weights
    .sort((a, b) => Math.abs(b[1]) - Math.abs(a[1]))
    .slice(0, count)
    .map(([key, weight]): [string, number] => [key, Number(weight.toFixed(1))])
    .sort();

/**
 * Fits the dose guard's weights to the examples, and rewrites their file. A word's weight comes from its vector, so
 * words that no example has get one too. `eval doses` measures them on other cases.
 */
export async function run(): Promise<Figure[]> {
  const vectors = await wordVectors();
  const sumOf = (words: Set<string>) =>
    Array.from({ length: WIDTH }, (_, at) =>
      words.values().reduce((sum, word) => sum + (vectors.get(word)?.[at] ?? 0), 0),
    );
  const rows = examplesOf('doses').map(({ text, label }) => {
    const { words, grams } = featuresOf(text);
    return { label, words, grams: [...grams], meaning: sumOf(words).map((sum) => sum / Math.sqrt(words.size)) };
  });
  const scale = (MEANING_WORTH * rows.length) / rows.reduce((sum, { meaning }) => sum + Math.hypot(...meaning), 0);
  const grams = [...new Set(rows.flatMap((row) => row.grams))];
  const numbers = new Map(grams.map((gram, at) => [gram, WIDTH + at]));
  const examples = rows.map(({ label, meaning, grams: own }) => ({
    features: [...meaning.keys(), ...own.map((gram) => numbers.get(gram) ?? 0)],
    values: [...meaning.map((value) => value * scale), ...own.map(() => 1 / Math.sqrt(own.length))],
    label,
  }));

  const [fitted = []] = fitLogistic(WIDTH + grams.length, ['dose'], examples, SHRINKAGE);
  const weightOf = (vector: Float32Array) =>
    scale * vector.reduce((sum, value, at) => sum + value * (fitted[at] ?? 0), 0);
  const seen = new Set(rows.flatMap(({ words }) => [...words]));
  const { common = [], others = [] } = Object.groupBy(
    Array.from(vectors, ([word, vector]): [string, number] => [word, weightOf(vector)]),
    ([word]) => (seen.has(word) ? 'common' : 'others'),
  );
  const weights: Weights = {
    words: [...largest(common, Infinity), ...largest(others, KEPT.words)],
    grams: largest(
      grams.map((gram, at) => [gram, fitted[WIDTH + at] ?? 0]),
      KEPT.grams,
    ),
  };
  writeFileSync(weightsFile, `${JSON.stringify(weights)}\n`);
  return [{ name: `Words with a weight, from ${rows.length} examples`, value: weights.words.length }];
}
