import type { Reading } from './citation-rule.ts';
import { proseOf } from './prose.ts';

export function citationsIn(markdown: string, reading?: Reading): { n: number; start: number; end: number }[] {
  if (!/\[\d{1,3}\]/.test(markdown)) return [];
  return proseOf(markdown, reading).flatMap(({ spans }) => spans.filter((span) => span.kind === 'citation'));
}

export function citedNumbers(markdown: string): number[] {
  return [...new Set(citationsIn(markdown).map(({ n }) => n))];
}

/** A citation that is given no number goes, with the space before it. */
export function renumberCitations(
  markdown: string,
  numberFor: (n: number) => number | undefined,
  reading?: Reading,
): string {
  let [text, space, from] = ['', '', 0];
  for (const { n, start, end } of citationsIn(markdown, reading)) {
    if (start > from) {
      space = markdown[start - 1] === ' ' ? ' ' : '';
      text += markdown.slice(from, start - space.length);
    }
    const number = numberFor(n);
    if (number !== undefined) [text, space] = [`${text}${space}[${number}]`, ''];
    from = end;
  }
  return text + markdown.slice(from);
}

export function withoutCitations(markdown: string): string {
  return renumberCitations(markdown, () => undefined);
}

/** Drops the citations of sources that do not exist. */
export function citingOnly(markdown: string, sources: NonNullable<Reading['sources']>): string {
  const isKnown = (bracket: string) => sources.some(({ n }) => bracket === `[${n}]`);
  // Parsing is the costly part, and nearly every text has nothing to drop.
  if ((markdown.match(/\[\d{1,3}\]/g) ?? []).every(isKnown)) return markdown;
  return renumberCitations(markdown, (n) => sources.find((source) => source.n === n)?.n, { sources });
}
