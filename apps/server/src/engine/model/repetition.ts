/** Small models often loop. Larger ones seldom do, so they are cut only past what anyone would ask to have repeated. */
const LOOP_CHARS = { small: 2_000, large: 12_000 };
const LONGEST_PERIOD = 600;
/** More than any song has of its refrain in a row. */
const FEWEST_REPEATS = 8;
const CHECK_EVERY = 200;

function repeatingUnit(tail: string, leastChars: number): string | undefined {
  for (let period = 1; period <= LONGEST_PERIOD; period++) {
    const span = Math.max(leastChars, period * FEWEST_REPEATS);
    if (span > tail.length) break;
    if (tail.endsWith(tail.slice(-span, -period))) return tail.slice(-period);
  }
  return undefined;
}

/**
 * Is fed a reply piece by piece, and tells when it goes round in a loop. Repeats without a word, such as empty
 * table rows or an array of zeros, are no loop, and nor are those that the prompt holds.
 */
export function loopWatch(isInPrompt: (text: string) => boolean, isSmall: boolean): (piece: string) => boolean {
  const leastChars = LOOP_CHARS[isSmall ? 'small' : 'large'];
  let tail = '';
  let unchecked = CHECK_EVERY - leastChars;
  return (piece) => {
    tail += piece;
    unchecked += piece.length;
    if (unchecked < CHECK_EVERY) return false;
    unchecked = 0;
    tail = tail.slice(-LOOP_CHARS.large);
    const unit = repeatingUnit(tail, leastChars);
    return unit !== undefined && /\p{L}{2}/u.test(unit + unit) && !isInPrompt(unit + unit);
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
