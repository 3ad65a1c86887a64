/** Logistic models. `npm run eval -- claims-fit` fits their weights, and says how they do on questions left out. */
export const models = {
  /** That a figure or name, which the source has, is said there of the same thing. */
  sentence: { bias: 1.6, rivalry: -3.3, ownRun: 0.6, rivalRun: -0.8, addsWords: 0.3, isAsked: 1.4, isTitle: 0.9 },
  /** The same for a bare answer to the question. */
  bare: { bias: -5.2, topic: 5.4, fit: 1.3, rivalry: -0.6, isAsked: -1.8 },
};

export type Signs<Model extends keyof typeof models> = Record<Exclude<keyof (typeof models)[Model], 'bias'>, number>;

export function chanceOf({ bias = 0, ...weights }: Record<string, number>, signs: Record<string, number>): number {
  const sum = Object.entries(weights).reduce((total, [sign, weight]) => total + weight * (signs[sign] ?? 0), bias);
  return 1 / (1 + Math.exp(-sum));
}
