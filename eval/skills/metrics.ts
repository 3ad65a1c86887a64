type Counts = Map<string, number>;

function ngrams(units: string[], n: number): Counts {
  const counts: Counts = new Map();
  for (let at = 0; at + n <= units.length; at++) {
    const gram = units.slice(at, at + n).join('\0');
    counts.set(gram, (counts.get(gram) ?? 0) + 1);
  }
  return counts;
}

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
export const mean = (values: number[]) => sum(values) / values.length;
const total = (counts: Counts) => sum([...counts.values()]);
const shared = (a: Counts, b: Counts) => sum([...a].map(([gram, count]) => Math.min(count, b.get(gram) ?? 0)));
const upTo = (n: number) => Array.from({ length: n }, (_, index) => index + 1);

function fScore(precision: number, recall: number, beta = 1): number {
  return precision + recall > 0 ? (100 * (1 + beta ** 2) * precision * recall) / (beta ** 2 * precision + recall) : 0;
}

/** Corpus chrF (Popović, 2015): character n-grams up to 6 without spaces, recall weighted twice. */
export function chrF(pairs: { output: string; reference: string }[]): number {
  const letters = (text: string) => [...text.replace(/\s/g, '')];
  const orders = upTo(6).map((n) => {
    const grams = pairs.map(
      ({ output, reference }) => [ngrams(letters(output), n), ngrams(letters(reference), n)] as const,
    );
    const matches = sum(grams.map(([a, b]) => shared(a, b)));
    return {
      precision: matches / sum(grams.map(([a]) => total(a))) || 0,
      recall: matches / sum(grams.map(([, b]) => total(b))) || 0,
    };
  });
  return fScore(mean(orders.map(({ precision }) => precision)), mean(orders.map(({ recall }) => recall)), 2);
}

/** Splits punctuation and clitics from words, as JFLEG does. */
function wordsOf(text: string): string[] {
  return text.replaceAll('’', "'").match(/\w+(?=n't)|n't|'(?:s|re|ve|ll|d|m)\b|\w+(?:-\w+|[.,]\d+)*|\S/g) ?? [];
}

/**
 * Corpus GLEU (Napoles and others, 2016): n-gram precision, less the n-grams that should have been changed and were
 * not. It is the mean over the sets of references, where the authors' script draws references at random.
 */
export function gleu(rows: { source: string; output: string; references: string[] }[]): number {
  const scores = (rows[0]?.references ?? []).map((_, set) => {
    const texts = rows.map(({ source, output, references }) => ({
      source: wordsOf(source),
      output: wordsOf(output),
      reference: wordsOf(references[set] ?? ''),
    }));
    const precisions = upTo(4).map((n) => {
      const credits = texts.map(({ source, output, reference }) => {
        const [made, wanted] = [ngrams(output, n), ngrams(reference, n)];
        const faults = new Map([...ngrams(source, n)].filter(([gram]) => !wanted.has(gram)));
        return Math.max(0, shared(made, wanted) - shared(made, faults));
      });
      return sum(credits) / sum(texts.map(({ output }) => total(ngrams(output, n)))) || 0;
    });
    const brevity =
      1 - sum(texts.map(({ reference }) => reference.length)) / sum(texts.map(({ output }) => output.length));
    return 100 * Math.exp(Math.min(0, brevity) + mean(precisions.map(Math.log)));
  });
  return mean(scores);
}

/** ROUGE-N F1 (Lin, 2004) on lower-cased words, without stemming. */
export function rouge(n: number, output: string, reference: string): number {
  const gramsOf = (text: string) => ngrams(text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [], n);
  const [made, wanted] = [gramsOf(output), gramsOf(reference)];
  return fScore(shared(made, wanted) / total(made) || 0, shared(made, wanted) / total(wanted) || 0);
}
