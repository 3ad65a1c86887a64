// Fits the sentence ranker on the tuning halves and writes its weights: node eval/evidence/fit-ranker.ts DATA_FOLDER
import { writeFileSync } from 'node:fs';
import { openShelves } from '../../apps/server/src/engine/retrieve/library/open-shelves.ts';
import { shortlist } from '../../apps/server/src/engine/retrieve/library/search.ts';
import { stockShelves } from '../../apps/server/src/engine/retrieve/library/stock.ts';
import { answerChances, dot, type RankerWeights } from '../../apps/server/src/engine/retrieve/ranking/ranker.ts';
import { packPlatform } from './library.ts';
import { holdsAnswer, questionSets } from './questions.ts';

const units = 16;
const epochs = 12;
const batchSize = 16;
const learningRate = 0.01;
const decay = 0.2;

const options = { data: process.argv[2] };
const { shelves } = openShelves(await stockShelves(packPlatform(options).platform));
const examples = Object.values(questionSets(options))
  .flatMap(({ tuning }) => tuning)
  .map(({ question, answers }) =>
    shortlist(shelves, { text: question, language: 'en' }).chunks.map(({ chunk, features, sentenceFeatures }) => ({
      features,
      sentenceFeatures,
      isAnswer: chunk.sentences.map(({ text }) => holdsAnswer(text, answers)),
    })),
  )
  .filter((chunks) => chunks.some(({ isAnswer }) => isAnswer.includes(true)));
type Example = (typeof examples)[number];

let seed = 1;
const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
const [firstChunk] = examples[0] ?? [];
const inputs = 1 + (firstChunk?.features.length ?? 0) + (firstChunk?.sentenceFeatures[0]?.length ?? 0);
const filled = (value: () => number): RankerWeights => ({
  hidden: Array.from({ length: units }, () => Array.from({ length: inputs }, value)),
  output: Array.from({ length: units }, value),
});
const rowsOf = ({ hidden, output }: RankerWeights) => [...hidden, output];
const weights = filled(() => (random() - 0.5) * 0.3);

function addTo(sums: number[], values: number[], scale: number) {
  values.forEach((value, at) => (sums[at] = (sums[at] ?? 0) + value * scale));
}

/** Adds the gradient of the log of the chance given to all sentences that hold an answer, and returns the loss. */
function addGradient(chunks: Example, gradient: RankerWeights): number {
  const chances = answerChances(weights, chunks).flat();
  const isAnswer = chunks.flatMap((chunk) => chunk.isAnswer);
  const rows = chunks.flatMap(({ features, sentenceFeatures }) => sentenceFeatures.map((own) => ({ features, own })));
  const answerChance = chances.reduce((sum, chance, at) => sum + (isAnswer[at] ? chance : 0), 0);
  rows.forEach(({ features, own }, at) => {
    const push = (chances[at] ?? 0) * ((isAnswer[at] ? 1 / answerChance : 0) - 1);
    if (Math.abs(push) < 2e-4) return;
    const row = [1, ...features, ...own];
    const outputs = weights.hidden.map((unit) => Math.max(0, dot(unit, 0, row)));
    addTo(gradient.output, outputs, push);
    gradient.hidden.forEach((sums, unit) => outputs[unit] && addTo(sums, row, push * (weights.output[unit] ?? 0)));
  });
  return -Math.log(answerChance);
}

const [means, squares] = [rowsOf(filled(() => 0)), rowsOf(filled(() => 0))];
let steps = 0;

/** One step of AdamW. */
function climb(gradient: RankerWeights, rate: number) {
  steps += 1;
  rowsOf(weights).forEach((row, index) => {
    const [mean = [], square = []] = [means[index], squares[index]];
    rowsOf(gradient)[index]?.forEach((slope, at) => {
      mean[at] = 0.9 * (mean[at] ?? 0) + 0.1 * slope;
      square[at] = 0.999 * (square[at] ?? 0) + 0.001 * slope ** 2;
      const step = mean[at] / (1 - 0.9 ** steps) / (Math.sqrt(square[at] / (1 - 0.999 ** steps)) + 1e-8);
      row[at] = (row[at] ?? 0) * (1 - rate * decay) + rate * step;
    });
  });
}

for (let epoch = 0; epoch < epochs; epoch += 1) {
  const shuffled = examples.map((example) => ({ example, order: random() })).sort((a, b) => a.order - b.order);
  let loss = 0;
  for (let from = 0; from < shuffled.length; from += batchSize) {
    const gradient = filled(() => 0);
    for (const { example } of shuffled.slice(from, from + batchSize)) loss += addGradient(example, gradient);
    climb(gradient, learningRate * (1 - (epoch + from / shuffled.length) / epochs));
  }
  console.log(`epoch ${epoch + 1}: loss ${(loss / examples.length).toFixed(3)} on ${examples.length} questions`);
}
const rounded = JSON.stringify(weights, (_, value: unknown) =>
  typeof value === 'number' ? Number(value.toFixed(3)) : value,
);
writeFileSync(new URL('../../apps/server/src/engine/retrieve/ranking/weights.json', import.meta.url), rounded);
