import type { Sharp } from 'sharp';
import { reflow } from '../reflow.ts';
import { linesOn, type Line, type Word } from './engine.ts';
import { emboldened, imageOf, prepare, scaledTo, turned, type Sheet } from './sheet.ts';

type Layout = 'rows' | 'columns';

const SURE = 0.75;
/** With a smaller share of sure words, the page may be on its side or upside down. */
const UPRIGHT_SHARE = 0.25;
/** With a smaller share, the print may be faded or narrow. */
const CLEAR_SHARE = { rows: 0.8, columns: 0.6 };
const TRIAL_PIXELS = 1_000_000;
/** Leaves and brickwork make up this many sure letters by chance. */
const CHANCE_LETTERS = 12;

const isSure = ({ text, confidence }: Word) => confidence >= SURE && /[\p{L}\d][^]+[\p{L}\d]/u.test(text);

function lettersIn(lines: Line[], counts: (word: Word) => boolean = () => true): number {
  return lines.flatMap(({ words }) => words.filter(counts)).reduce((sum, { text }) => sum + text.length, 0);
}

const readsWell = (lines: Line[], share = UPRIGHT_SHARE) => lettersIn(lines, isSure) > lettersIn(lines) * share;
const holdsText = (lines: Line[]) => readsWell(lines) && lettersIn(lines, isSure) > CHANCE_LETTERS;

const areLevel = (a: Line, b: Line) =>
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.bottom - a.top, b.bottom - b.top) * 0.7;

/** Of two readings of the same rows, the surer line at each height. */
function surestRows(first: Line[], second: Line[]): Line[] {
  const meritOf = ({ words }: Line) =>
    words.reduce((sum, { text, confidence }) => sum + text.length * (confidence - 0.5), 0);
  const taken: Line[] = [];
  for (const line of [...first, ...second].sort((a, b) => meritOf(b) - meritOf(a))) {
    const isRival = (other: Line) => first.includes(other) !== first.includes(line) && areLevel(line, other);
    if (!taken.some(isRival)) taken.push(line);
  }
  return taken.sort((a, b) => a.top + a.bottom - b.top - b.bottom);
}

async function bestLinesOn(sheet: Sheet, layout: Layout): Promise<Line[]> {
  const plain = await linesOn(sheet, layout);
  if (readsWell(plain, CLEAR_SHARE[layout])) return plain;
  const bold = await emboldened(sheet);
  if (layout === 'rows' && holdsText(plain)) return surestRows(plain, await linesOn(bold, 'block'));
  const second = await linesOn(bold, layout);
  return lettersIn(second, isSure) > lettersIn(plain, isSure) ? second : plain;
}

/** The turn that makes the sheet read well, tried on a small copy. */
async function uprightTurnOf(sheet: Sheet): Promise<number | undefined> {
  const small = await scaledTo(TRIAL_PIXELS, sheet);
  for (const degrees of [90, 270, 180])
    if (holdsText(await linesOn(await turned(small, degrees), 'rows'))) return degrees;
  return undefined;
}

/** The printed text in a picture. Where little of it is sure, as in a landscape, only the lines that read well. */
export async function textIn(image: Sharp, layout: Layout): Promise<string> {
  const sheet = await prepare(image);
  let lines = await bestLinesOn(sheet, layout);
  const degrees = readsWell(lines) ? undefined : await uprightTurnOf(sheet);
  if (degrees) lines = await bestLinesOn(await prepare(imageOf(await turned(sheet, degrees))), layout);

  const legible = readsWell(lines)
    ? lines.filter(({ words }) =>
        words.some(({ text, confidence }) => confidence > SURE / 2 && /[\p{L}\d]/u.test(text)),
      )
    : lines.filter((line) => readsWell([line]) && lettersIn([line], isSure) > CHANCE_LETTERS / 2);
  const read = legible.map(({ words }) => words.map(({ text }) => text).join(' ')).join('\n');
  // In print of even width, a decimal point takes as much room as a space.
  return reflow(read.replace(/(?<=\d)(?: \. ?|\. )(?=\d\d\b(?! \p{Ll}))/gu, '.'));
}
