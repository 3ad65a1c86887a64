const names = 'Okafor Lindqvist Baker Portugal Chicago Nakamura Tesla Canada Victoria Harvard Brown Nairobi'.split(' ');

function replaceAt(text: string, { index, 0: old }: RegExpExecArray, replacement: string): string {
  return text.slice(0, index) + replacement + text.slice(index + old.length);
}

/** Years move by 1 to 9; other numbers by 10% to 90%, and by at least one. */
function wrongNumber(written: string, seed: number): string {
  const value = Number(written.replaceAll(',', ''));
  const distance = (seed % 9) + 1;
  if (/^(?:1\d|20)\d\d$/.test(written)) return String(value + (seed % 2 ? distance : -distance));
  const wrong = value + Math.max(1, Math.round((value * distance) / 10));
  return written.includes(',') ? wrong.toLocaleString('en') : String(wrong);
}

export const faultKinds = ['new figure', 'new name', 'figure from the passage', 'name from the passage'] as const;

const figuresIn = (text: string) => [...text.matchAll(/\b\d+(?:,\d{3})*(?:\.\d+)?\b/g)];
/** Whole runs of capitalised words in mid-sentence. */
const namesIn = (text: string) => [...text.matchAll(/(?<=\b[a-z]+,? )[A-Z][a-z]{3,}(?: [A-Z][a-z]+)*\b(?![ -][A-Z])/g)];

/**
 * False copies of a true claim, with one figure or name changed: to one that the passage lacks, or to one from
 * elsewhere in it. They are picked here by plain patterns, not by the code that is being measured.
 */
export function plantFaults(claim: string, passage: string, seed: number) {
  const pick = (matches: RegExpExecArray[]) => matches[seed % matches.length];
  const isIn = (text: string, words: string) => words.split(' ').some((word) => new RegExp(`\\b${word}\\b`).test(text));
  const unless = (text: string, words = '') => (isIn(text, words) ? undefined : words);
  const [figure, name] = [figuresIn, namesIn].map((find) => pick(find(claim).filter(([old]) => isIn(passage, old))));
  const [otherFigure, otherName] = [figuresIn, namesIn].map(
    (find) => pick(find(passage).filter(([other]) => !isIn(claim, other)))?.[0],
  );
  const changes = [
    [figure, unless(passage, wrongNumber(figure?.[0] ?? '0', seed))],
    [name, unless(passage, names[seed % names.length])],
    [figure, otherFigure],
    [name, otherName],
  ] as const;
  return changes.flatMap(([old, wrong], at) =>
    old && wrong ? { label: faultKinds[at] ?? '', statement: replaceAt(claim, old, wrong), planted: wrong } : [],
  );
}
