const ADAM = { rounds: 200, step: 0.1, memory: 0.9, sizeMemory: 0.999 };

/** The weights that fit best, by Adam from zero. `slopesAt` says how the fit improves with each; `shrinkage` keeps them small. */
export function descend(count: number, slopesAt: (weights: number[]) => number[], shrinkage = 2e-4): number[] {
  const { rounds, step, memory, sizeMemory } = ADAM;
  let state = Array.from({ length: count }, () => ({ weight: 0, speed: 0, size: 0 }));
  for (let round = 1; round <= rounds; round++) {
    const slopes = slopesAt(state.map(({ weight }) => weight));
    state = state.map((last, at) => {
      const slope = (slopes[at] ?? 0) - shrinkage * last.weight;
      const speed = memory * last.speed + (1 - memory) * slope;
      const size = sizeMemory * last.size + (1 - sizeMemory) * slope ** 2;
      const move = speed / (1 - memory ** round) / (Math.sqrt(size / (1 - sizeMemory ** round)) + 1e-8);
      return { weight: last.weight + step * move, speed, size };
    });
  }
  return state.map(({ weight }) => weight);
}
