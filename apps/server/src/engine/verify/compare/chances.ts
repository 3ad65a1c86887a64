/** What speaks for a place in a source as the one that a claim's figure or name was taken from. */
export interface Signs {
  /** How much less of the claim its sentence has than the closest sentence. */
  behind: number;
  /** The same as a share of what the closest has. */
  behindShare: number;
  /** How much of the claim only its sentence adds to the closest. */
  adds: number;
  /** How far it stands among the same words: in all, on its weaker side, and word for word. */
  near: number;
  nearBoth: number;
  run: number;
  /** The same as a share of what the claim allows, which is little for a short one. */
  nearShare: number;
  /** Among figures of one kind, it is the one that the claim is about. The longer the claim, the less sure that is. */
  isMeant: number;
  /** Its own clause has the claim's first word, mostly its subject, or its row's label. */
  hasSubject: number;
  /** Its sentence has another of the claim's figures or names. */
  hasCompany: number;
  /** How well another of them fits this very place. */
  isTaken: number;
  isFigure: number;
  isAsked: number;
  isInTitle: number;
  bias: number;
}

/** The places that have the claim's own figure or name, and those that have another. */
export interface Contest {
  own: Signs[];
  rivals: Signs[];
  /** The source says the same words of a rival as of the claim's own. */
  isTied: boolean;
}
export type Weights = Record<'own' | 'rivals', Partial<Signs>>;

/** `npm run eval -- claims-fit` fits these. */
export const models: Record<'sentence' | 'bare', Weights> = {
  sentence: {
    own: {
      bias: 1,
      isMeant: 2.6,
      hasSubject: 2,
      nearShare: 0.6,
      behind: -2.8,
      adds: 0.2,
      near: 1.1,
      run: 0.5,
      hasCompany: 0.7,
      isFigure: -0.9,
      isAsked: 1.3,
      isInTitle: 0.4,
    },
    rivals: {
      bias: -1.4,
      nearShare: 1.6,
      isMeant: 1.7,
      hasSubject: 2,
      behind: -1.4,
      near: 1.1,
      nearBoth: 1.1,
      run: 0.8,
      isTaken: -1.5,
      isInTitle: 0.8,
    },
  },
  /** For a bare answer, whose surroundings are its question. */
  bare: {
    own: { bias: 0, behindShare: -5.1, near: 1, nearBoth: 2.9, isAsked: -1.9, isInTitle: -1.2 },
    rivals: { bias: -2.9, behindShare: -2.3, near: 0.6, nearBoth: 1.1 },
  },
};

export function scoreOf(weights: Partial<Signs>, signs: Signs): number {
  let sum = 0;
  for (const sign in weights) sum += (weights[sign as keyof Signs] ?? 0) * signs[sign as keyof Signs];
  return sum;
}

/** A softmax over the best own place, each rival, and the case that the claim was taken from nowhere. */
export function chanceOf(weights: Weights, { own, rivals }: Contest): number {
  const odds = Math.exp(Math.max(...own.map((signs) => scoreOf(weights.own, signs))));
  return odds / rivals.reduce((sum, signs) => sum + Math.exp(scoreOf(weights.rivals, signs)), odds + 1);
}
