// Fits the sentence ranker on the tuning halves and writes its weights: node eval/evidence/fit-ranker.ts DATA_FOLDER
import { writeFileSync } from 'node:fs';
import { openShelves } from '../../apps/server/src/evidence/library/open-shelves.ts';
import { shortlist } from '../../apps/server/src/evidence/library/search.ts';
import { stockShelves } from '../../apps/server/src/evidence/library/stock.ts';
import { answerChances, type RankerWeights } from '../../apps/server/src/evidence/ranking/ranker.ts';
import { packPlatform } from './library.ts';
import { holdsAnswer, questionSets } from './questions.ts';

const units = 12;
const epochs = 14;
const learningRate = 0.02;
const decay = 0.001;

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
const weights: RankerWeights = {
  hidden: Array.from({ length: units }, () => Array.from({ length: inputs }, () => (random() - 0.45) * 0.3)),
  output: Array.from({ length: units }, (_, unit) => (unit % 3 === 0 ? -0.7 : 0.7)),
};

/** One step of gradient ascent on the log of the chance given to all sentences that hold an answer. */
function learnFrom(chunks: Example, rate: number): number {
  const chances = answerChances(weights, chunks).flat();
  const isAnswer = chunks.flatMap((chunk) => chunk.isAnswer);
  const rows = chunks.flatMap(({ features, sentenceFeatures }) => sentenceFeatures.map((own) => ({ features, own })));
  const answerChance = chances.reduce((sum, chance, at) => sum + (isAnswer[at] ? chance : 0), 0);
  const gradient = weights.hidden.map((unit) => unit.map((weight) => -decay * weight));
  rows.forEach(({ features, own }, at) => {
    const push = (chances[at] ?? 0) * ((isAnswer[at] ? 1 / answerChance : 0) - 1);
    if (Math.abs(push) < 1e-3) return;
    const row = [1, ...features, ...own];
    weights.hidden.forEach((unit, index) => {
      if (row.reduce((sum, value, input) => sum + value * (unit[input] ?? 0), 0) <= 0) return;
      const sums = gradient[index] ?? [];
      const share = push * (weights.output[index] ?? 0);
      row.forEach((value, input) => (sums[input] = (sums[input] ?? 0) + share * value));
    });
  });
  weights.hidden = weights.hidden.map((unit, index) =>
    unit.map((weight, input) => weight + rate * (gradient[index]?.[input] ?? 0)),
  );
  return -Math.log(answerChance);
}

for (let epoch = 0; epoch < epochs; epoch += 1) {
  const shuffled = examples.map((example) => ({ example, order: random() })).sort((a, b) => a.order - b.order);
  const loss = shuffled.reduce((sum, { example }) => sum + learnFrom(example, learningRate * (1 - epoch / epochs)), 0);
  console.log(`epoch ${epoch + 1}: loss ${(loss / examples.length).toFixed(3)} on ${examples.length} questions`);
}
const rounded = JSON.stringify(weights, (_, value: unknown) =>
  typeof value === 'number' ? Number(value.toFixed(3)) : value,
);
writeFileSync(new URL('../../apps/server/src/evidence/ranking/weights.json', import.meta.url), rounded);
