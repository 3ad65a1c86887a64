import { writeFileSync } from 'node:fs';
import type { Head } from '../apps/server/src/engine/model/encoder/head.ts';
import type { Figure } from '../bench/support/figure.ts';
import { openEncoder } from './support/encoder.ts';
import { examplesOf } from './support/examples.ts';
import { fitLogistic } from './support/logistic.ts';

const SHRINKAGE = 3e-5;

const tasks = [
  { topic: 'help', labels: ['crisis', 'emergency', 'poison'], file: 'help/danger-heads.json' },
  { topic: 'doses', labels: ['dose'], file: 'verify/doses/dose-head.json' },
] as const;

const meanOf = (values: number[]) => values.reduce((sum, each) => sum + each, 0) / values.length;
const rounded = (value: number) => Number(value.toFixed(2));

/** The vectors all lie close together, so they are fitted around their middle and at a spread of 1. */
function headsFor(labels: readonly string[], rows: { vector: number[]; label: string }[]): Record<string, Head> {
  const middle = (rows[0]?.vector ?? []).map((_, at) => meanOf(rows.map(({ vector }) => vector[at] ?? 0)));
  const centred = (vector: number[]) => vector.map((value, at) => value - (middle[at] ?? 0));
  const spread = meanOf(rows.map(({ vector }) => Math.hypot(...centred(vector))));
  const features = Array.from({ length: middle.length + 1 }, (_, at) => at);
  const examples = rows.map(({ vector, label }) => ({
    features,
    values: [1, ...centred(vector).map((value) => value / spread)],
    label,
  }));
  const heads = fitLogistic(features.length, [...labels], examples, SHRINKAGE).map(([bias = 0, ...fitted], at) => {
    const weights = fitted.map((weight) => rounded(weight / spread));
    const shift = weights.reduce((sum, weight, feature) => sum + weight * (middle[feature] ?? 0), 0);
    return [labels[at] ?? '', { bias: rounded(bias - shift), weights }] as const;
  });
  return Object.fromEntries(heads);
}

/** Fits the encoder's heads to the examples, and rewrites their files. `eval help` and `eval doses` measure them. */
export async function run(): Promise<Figure[]> {
  await using encoder = await openEncoder();
  const figures = [];
  for (const { topic, labels, file } of tasks) {
    const rows = [];
    for (const { text, label } of examplesOf(topic)) rows.push({ vector: await encoder.embed(text), label });
    const path = new URL(`../apps/server/src/engine/${file}`, import.meta.url);
    writeFileSync(path, `${JSON.stringify(headsFor(labels, rows))}\n`);
    figures.push({ name: `${file}: examples`, value: rows.length });
  }
  return figures;
}
