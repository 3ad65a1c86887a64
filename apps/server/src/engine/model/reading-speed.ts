/** Until it is measured, a local model is taken to run on a few cores. */
const ASSUMED_CHARS_PER_SECOND = 250;
const KEPT_READINGS = 5;
/** The time that a shorter text takes is mostly overhead. */
const LEAST_CHARS = 400;

/** How fast a local model reads prompts: the median of the latest readings, which one busy moment does not move. */
export class ReadingSpeed {
  #speeds: number[] = [];

  get charsPerSecond(): number {
    return this.#speeds.toSorted((a, b) => a - b)[this.#speeds.length >> 1] ?? ASSUMED_CHARS_PER_SECOND;
  }

  record(chars: number, ms: number): void {
    if (chars >= LEAST_CHARS) this.#speeds = [...this.#speeds, (chars / ms) * 1000].slice(-KEPT_READINGS);
  }
}
