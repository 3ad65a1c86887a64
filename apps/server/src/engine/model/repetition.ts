/** Long enough that a refrain, a table's rule or a row of zeros is never taken for a loop. */
const LOOP_CHARS = 2_000;
const LONGEST_PERIOD = 600;
const CHECK_EVERY = 200;

function repeatingUnit(tail: string): string | undefined {
  for (let period = 1; period <= LONGEST_PERIOD; period++) {
    if (tail.endsWith(tail.slice(0, -period))) return tail.slice(-period);
  }
  return undefined;
}

/** Is fed a reply piece by piece, and tells when it goes round in a loop that `material` does not hold. */
export function loopWatch(material: string): (piece: string) => boolean {
  let tail = '';
  return (piece) => {
    tail += piece;
    if (tail.length < LOOP_CHARS + CHECK_EVERY) return false;
    tail = tail.slice(-LOOP_CHARS);
    const unit = repeatingUnit(tail);
    return unit !== undefined && !material.includes(unit.repeat(2));
  };
}

/** Keeps the first of equal sentences and lines, and three of a word or phrase that follows itself. */
export function withoutRepeats(text: string): string {
  const seen = new Set<string>();
  const sentences = text.replace(/(\p{L}.{0,40}?)\1{3,}/gu, '$1$1$1').split(/(?<=[.!?\]] |[。！？\n])(?!\[)/);
  return sentences
    .filter((sentence, index) => {
      const key = sentence.trim();
      const cutShort = index === sentences.length - 1 && [...seen].some((earlier) => earlier.startsWith(key));
      return !seen.has(key) && !cutShort && seen.add(key);
    })
    .join('');
}
