import { descend } from './descend.ts';

/** The features that an example has, by their numbers, and their values. */
export interface Example {
  features: number[];
  values: number[];
  label: string;
}

/** Logistic regression: for each of `labels`, the weights of its log odds against any label that is not among them. */
export function fitLogistic(count: number, labels: string[], examples: Example[], shrinkage: number): number[][] {
  const split = (all: number[]) => labels.map((_, at) => all.slice(at * count, (at + 1) * count));
  function slopesAt(all: number[]): number[] {
    const [heads, slopes] = [split(all), all.map(() => 0)];
    for (const { features, values, label } of examples) {
      const odds = heads.map((weights) =>
        Math.exp(features.reduce((sum, feature, at) => sum + (weights[feature] ?? 0) * (values[at] ?? 0), 0)),
      );
      const whole = odds.reduce((sum, each) => sum + each, 1);
      for (const [head, own] of odds.entries()) {
        const error = (Number(label === labels[head]) - own / whole) / examples.length;
        features.forEach((feature, at) => {
          const place = head * count + feature;
          slopes[place] = (slopes[place] ?? 0) + error * (values[at] ?? 0);
        });
      }
    }
    return slopes;
  }
  return split(descend(count * labels.length, slopesAt, shrinkage));
}
