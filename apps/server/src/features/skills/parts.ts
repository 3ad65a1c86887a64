import { charsWithin } from './size.ts';

/** Places to cut, best first: between paragraphs, lines, sentences and words. */
const seams = [/\n\s*\n/g, /\n/g, /(?<=[.!?…।؟]["”’)]?)\s|(?<=[。！？])/g, /\s/g];

export interface Part {
  text: string;
  /** The white space after it, which is put back as it was. */
  gap: string;
}

function cutAt(whole: string, at: number): [Part, string] {
  const text = whole.slice(0, at).trimEnd();
  const rest = whole.slice(at).trimStart();
  return [{ text, gap: whole.slice(text.length, whole.length - rest.length) }, rest];
}

const seamsIn = (text: string) => seams.map((seam) => [...text.matchAll(seam)].map(({ index }) => index));

/** A trimmed text in parts of at most this size, each ending at its best seam. */
export function partsOf(text: string, maxTokens: number): Part[] {
  const parts: Part[] = [];
  for (let rest = text; rest;) {
    const fits = charsWithin(rest, maxTokens);
    const lastSeams = fits < rest.length ? seamsIn(rest.slice(0, fits)).map((found) => found.at(-1) ?? 0) : [];
    [parts[parts.length], rest] = cutAt(rest, lastSeams.find((index) => index > fits / 4) ?? fits);
  }
  return parts;
}

/** Cut at the best seam near the middle. A line is cut only if there is no other. */
export function halvesOf(text: string): Part[] {
  const offCentre = (index: number) => Math.abs(index - text.length / 2);
  const places = seamsIn(text.slice(0, -1)).find((found) => found.length > 0);
  const middle = [...text].slice(0, Math.ceil([...text].length / 2)).join('').length;
  const [first, rest] = cutAt(text, places?.toSorted((a, b) => offCentre(a) - offCentre(b))[0] ?? middle);
  return [first, { text: rest, gap: '' }];
}

/** The lines of a trimmed text. */
export function linesOf(text: string): Part[] {
  const lines = [...text.matchAll(/\S(?:[^\n]*\S)?/g)];
  return lines.map(({ 0: line, index }, at) => ({
    text: line,
    gap: text.slice(index + line.length, lines[at + 1]?.index),
  }));
}

/** Mail programs and PDFs wrap within these widths. */
const WRAP_WIDTH = { least: 55, most: 130 };
const opensItem = /^(?:\s|[-*+•>|#]|\(?\w{1,3}[.)] )/;

function unwrapParagraph(paragraph: string): string {
  const lines = paragraph.split('\n').map((line) => line.trimEnd());
  const width = lines.reduce((most, line) => (line.includes(' ') ? Math.max(most, line.length) : most), 0);
  if (width < WRAP_WIDTH.least || width > WRAP_WIDTH.most) return paragraph;
  const breaks = lines.slice(1).map((next, at) => {
    const line = lines[at] ?? '';
    const wasFull = line.length + 1 + `${next} `.indexOf(' ') > width * 0.9 && !opensItem.test(next);
    return { next, wasFull, splitsSentence: /[\p{L}\p{M},]$/u.test(line) && /^[\p{Ll}\p{Lo}]/u.test(next) };
  });
  if (!breaks.some(({ wasFull, splitsSentence }) => wasFull && splitsSentence)) return paragraph;
  return lines[0] + breaks.map(({ next, wasFull }) => (wasFull ? ' ' : '\n') + next).join('');
}

/** Joins lines that were broken only to fit a width, so that each line that is left must come back as one. */
export function unwrapped(text: string): string {
  return text.replaceAll('\r\n', '\n').replace(/\S.*(?:\n.*\S.*)*/g, unwrapParagraph);
}
