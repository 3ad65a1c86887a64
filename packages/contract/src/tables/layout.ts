import { plainInline } from '../markdown/plain-text.ts';
import type { PartOf } from '../outline/part.ts';

type Table = Pick<PartOf<'table'>, 'corner' | 'columns' | 'rows'>;

/**
 * How a table is set so that all of it is on the screen.
 * - `grid`: as it was written.
 * - `bands`: each row's label on a line of its own, which leaves the whole width to its cells.
 * - `cards`: each row as a card, with its cells under their headings.
 */
export interface TableLayout {
  form: 'grid' | 'bands' | 'cards';
  fontSize: 15 | 13;
  /** Of the columns that stand side by side. Cards have one: that of their headings. */
  widths: number[];
}

export const TABLE_GAP = 12;

/** In the order of preference. */
const attempts = [
  { form: 'grid', fontSize: 15 },
  { form: 'grid', fontSize: 13 },
  { form: 'bands', fontSize: 15 },
  { form: 'bands', fontSize: 13 },
] as const;

/** Sentences read well two abreast. In narrower columns only a few words do. */
const mostLines = (abreast: number) => [Infinity, 5][abreast - 1] ?? 3;

const BOLD_WIDTH = 1.08;

/** In ems, a little over what the text face takes. */
function letterWidth(letter: string): number {
  if (letter >= '\u2600') return 1.05;
  if (/[mwMW%—@]/.test(letter)) return 0.92;
  if (/[ijlI.,:;'’ ]/.test(letter)) return 0.28;
  if (/[tfr()/1-]/.test(letter)) return 0.41;
  return /[a-z]/.test(letter) ? 0.595 : 0.67;
}

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
/** A figure stays with a short unit. */
const lineBreak = /(?<=[ \n\u2e80-\ud7ff])(?!(?<=\d )[^\s\d]{1,3}(?:\s|$))|(?<=\S[-–])/;

/** The widths of the pieces that no line break can part, each with its trailing space. */
const piecesOf = (text: string) =>
  plainInline(text)
    .split(lineBreak)
    .map((piece) => sum(Array.from(piece, letterWidth)) * (text.includes('**') ? BOLD_WIDTH : 1));

function linesAt(width: number, pieces: number[]): number {
  let [lines, used] = [1, 0];
  for (const piece of pieces) {
    if (used > 0 && used + piece > width + 1e-6) [lines, used] = [lines + 1, 0];
    used += piece;
  }
  return lines;
}

/** The narrowest width, in ems, at which every one of the texts takes no more than these lines. */
function widthFor(texts: number[][], lines: number): number {
  let width = Math.max(1, ...texts.map((pieces) => Math.max(sum(pieces) / lines, ...pieces)));
  while (texts.some((pieces) => linesAt(width, pieces) > lines)) width *= 1.05;
  return width;
}

/** Widths with as few lines to a cell as the room allows, or undefined where they would be too many. */
function fit(columns: number[][][], room: number): number[] | undefined {
  const most = mostLines(columns.length);
  const widths = columns.map((texts) => widthFor(texts, most));
  if (sum(widths) > room) return undefined;
  for (let lines = Math.min(most, 6) - 1; lines > 0; lines--) {
    const wanted = columns.map((texts, at) => ({ at, more: widthFor(texts, lines) - (widths[at] ?? 0) }));
    for (const { at, more } of wanted.sort((a, b) => a.more - b.more))
      if (more > 0 && sum(widths) + more <= room) widths[at] = (widths[at] ?? 0) + more;
  }
  // What is left goes to the columns that still wrap, or else to all alike.
  const lacking = columns.map((texts, at) => Math.max(0.01, widthFor(texts, 1) - (widths[at] ?? 0)));
  const spare = room - sum(widths);
  const share = Math.min(1, spare / sum(lacking));
  const even = (spare - share * sum(lacking)) / columns.length;
  return widths.map((width, at) => width + share * (lacking[at] ?? 0) + even);
}

/** `room` is the width for a row's cells and the gaps between them. Citations take none, so a check changes nothing. */
export function tableLayout({ corner = '', columns, rows }: Table, room: number, textScale = 1): TableLayout {
  const labels = [corner, ...rows.map(({ label }) => label)].map(piecesOf);
  const cells = columns.map((heading, at) => [heading, ...rows.map((row) => row.cells[at]?.text ?? '')].map(piecesOf));
  for (const { form, fontSize } of attempts) {
    // Under a heading of its own, the first column would seem to belong to the second's.
    if (form === 'bands' && corner && columns.length <= 2) continue;
    const beside = form === 'grid' ? [labels, ...cells] : cells;
    const em = fontSize * textScale;
    const ems = (room - (beside.length - 1) * TABLE_GAP) / em;
    // Things that are compared look best in columns of one width.
    const even =
      form === 'bands'
        ? fit(
            cells.map(() => cells.flat()),
            ems,
          )?.map(() => ems / cells.length)
        : undefined;
    const widths = even ?? fit(beside, ems);
    if (widths) return { form, fontSize, widths: widths.map((width) => width * em) };
  }
  const headings = cells.map(([heading = []]) => heading);
  const [oneLine = 0, twoLines = 0] = [1, 2].map((lines) => widthFor(headings, lines) * 13 * textScale);
  return { form: 'cards', fontSize: 15, widths: [oneLine < room / 3 ? oneLine : twoLines] };
}
