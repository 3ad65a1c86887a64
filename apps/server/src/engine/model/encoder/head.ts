/** A linear classifier on the encoder's vectors. `npm run eval -- encoder-fit` writes them. */
export interface Head {
  bias: number;
  weights: number[];
}

export const oddsBy = ({ bias, weights }: Head, vector: number[]) =>
  weights.reduce((sum, weight, at) => sum + weight * (vector[at] ?? 0), bias);
