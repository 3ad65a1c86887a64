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

/**
 * Up to two false copies of a true claim: one with a figure changed, one with a name changed, each to one that the
 * passage lacks. Figures and names are picked here by plain patterns, not by the code that is being measured.
 */
export function plantFault(claim: string, passage: string, seed: number): string[] {
  const pick = (matches: RegExpExecArray[]) => matches[seed % matches.length];
  const isNew = (word: string) => !new RegExp(`\\b${word}\\b`).test(passage);
  const figure = pick([...claim.matchAll(/\b\d+(?:,\d{3})*(?:\.\d+)?\b/g)]);
  // A word is a name if the passage capitalises it in mid-sentence.
  const name = pick(
    [...claim.matchAll(/\b[A-Z][a-z]{3,}\b/g)].filter(([word]) => new RegExp(`[a-z,] ${word}\\b`).test(passage)),
  );
  const [newFigure, newName] = [wrongNumber(figure?.[0] ?? '0', seed), names[seed % names.length] ?? ''];
  return [
    ...(figure && isNew(newFigure) ? [replaceAt(claim, figure, newFigure)] : []),
    ...(name && isNew(newName) ? [replaceAt(claim, name, newName)] : []),
  ];
}
