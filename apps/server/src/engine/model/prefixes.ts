/** A pattern for the starts of these words, whole words included: `prefixesOf('ab')` is `a(?:b)?`. */
export function prefixesOf(...words: string[]): string {
  const nested = (word: string) =>
    Array.from(word, (letter) => letter.replace(/[^\w]/, '\\$&')).reduceRight(
      (rest, letter) => `${letter}(?:${rest})?`,
    );
  return `(?:${words.map(nested).join('|')})`;
}
