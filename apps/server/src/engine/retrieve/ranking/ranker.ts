import type { DescribedChunk } from './features.ts';

/** A network with one hidden layer. Each unit has a bias, then weights for a chunk's features and a sentence's. */
export interface RankerWeights {
  hidden: number[][];
  output: number[];
}

export function dot(weights: number[], offset: number, values: number[]): number {
  let sum = 0;
  for (let at = 0; at < values.length; at += 1) sum += (weights[offset + at] as number) * (values[at] as number);
  return sum;
}

/** For each sentence of each chunk, the chance that it is the one that holds the answer. They add up to 1. */
export function answerChances(
  { hidden, output }: RankerWeights,
  chunks: Pick<DescribedChunk, 'features' | 'sentenceFeatures'>[],
): number[][] {
  let total = 0;
  const odds = chunks.map(({ features, sentenceFeatures }) => {
    const shared = hidden.map((unit) => (unit[0] as number) + dot(unit, 1, features));
    return sentenceFeatures.map((own) => {
      let score = 0;
      for (let at = 0; at < hidden.length; at += 1) {
        const input = (shared[at] as number) + dot(hidden[at] as number[], 1 + features.length, own);
        if (input > 0) score += input * (output[at] as number);
      }
      total += Math.exp(score);
      return Math.exp(score);
    });
  });
  return odds.map((list) => list.map((value) => value / total));
}
