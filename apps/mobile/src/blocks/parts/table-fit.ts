import type { PartOf } from '@visual-ai-answer/contract';

type Table = Pick<PartOf<'table'>, 'corner' | 'columns' | 'rows'>;

const CHAR_WIDTH = 8.6;
/** A cell of more lines than this is easier to read across the whole card. */
const MOST_LINES = 3;
/** A cell of no more characters than this stays on one line. */
const SHORT_CHARS = 10;
const WIDEST_CHARS = 22;
/** A table that is this many times too wide even when squeezed will scroll anyway, and keeps its easier widths. */
const WORTH_SQUEEZING = 1.25;

/** Without its markup. A citation or an East Asian character is as wide as two letters. */
const shapeOf = (text: string) =>
  text
    .replace(/ ?\[\d+\]/g, 'xx')
    .replace(/[*`]|\\[a-z]*/g, '')
    .replace(/[\u2e80-\ud7ff]/g, 'x ');

function leastChars(text: string): number {
  const shape = shapeOf(text);
  if (shape.length <= SHORT_CHARS) return shape.length;
  const longestWord = Math.max(...shape.split(/[\s-]/).map(({ length }) => length));
  return Math.min(WIDEST_CHARS, Math.max(longestWord, shape.length / MOST_LINES));
}

const letterWidth = (letter: string) =>
  /[mwMW%]/.test(letter) ? 1.5 : /[ijltfr.,:;'()]/.test(letter) ? 0.6 : /[\p{Lu}\d]/u.test(letter) ? 1.15 : 1;

/** Its widest word, which is all that a cell must have. */
function tightChars(text: string): number {
  const words = shapeOf(text.replace(/ ?\[\d+\]/g, 'xW'))
    .replace(/[-–]/g, '$& ')
    .split(/[ \n]/);
  return Math.min(WIDEST_CHARS, Math.max(...words.map((word) => sum(word.split('').map(letterWidth)))));
}

function widthsBy(charsOf: (text: string) => number, { corner = '', columns, rows }: Table, textScale: number) {
  return [corner, ...columns].map((heading, index) => {
    const texts = rows.map(({ label, cells }) => (index === 0 ? label : (cells[index - 1]?.text ?? '')));
    const headingChars = Math.max(...heading.split(' ').map(charsOf));
    return (Math.max(3, headingChars, ...texts.map(charsOf)) + 0.5) * CHAR_WIDTH * textScale;
  });
}

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

/** What each column needs. With room to spare they grow in proportion, and short of it their cells wrap more. */
export function columnWidths(table: Table, room: number, textScale: number): number[] {
  const easy = widthsBy(leastChars, table, textScale);
  if (sum(easy) <= room) return easy;
  const tight = widthsBy(tightChars, table, textScale);
  if (sum(tight) > room * WORTH_SQUEEZING) return easy;
  const wanted = tight.map((width, index) => Math.max(0, (easy[index] ?? 0) - width));
  const granted = Math.max(0, room - sum(tight)) / (sum(wanted) || 1);
  return tight.map((width, index) => width + (wanted[index] ?? 0) * granted);
}

export const overflows = (widths: number[], room: number) => sum(widths) > room;

/**
 * A wide table of figures scrolls sideways, and one of sentences is stacked.
 * The first row decides, so that a table keeps its form while it is written.
 */
export function isBetterStacked(table: Table, room: number, textScale: number): boolean {
  const rows = table.rows.slice(0, 1);
  const isWordy = rows[0]?.cells.some(({ text }) => shapeOf(text).length > 2 * SHORT_CHARS) ?? false;
  const wantedChars = (text: string) => Math.max(leastChars(text), shapeOf(text).length / MOST_LINES);
  return isWordy && sum(widthsBy(wantedChars, { ...table, rows }, textScale)) > room;
}
