import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import type { Sharp } from 'sharp';
import { createOCREngine, layoutFlags, type OCREngine, type TextItem } from 'tesseract-wasm';
import { reflow } from './reflow.ts';
import { darkened, imageOf, prepare, scaledTo, turned, type Sheet } from './sheet.ts';

/** Tesseract's page segmentation modes. Rows keep each price of a receipt or menu beside its name. */
const modes = { rows: '4', columns: '3' };
type Layout = keyof typeof modes;

const SURE = 0.75;
/** With a smaller share of sure words, the page may be on its side or upside down. */
const UPRIGHT_SHARE = 0.25;
/** With a smaller share, the print may be faded. */
const CLEAR_SHARE = 0.6;
const TRIAL_PIXELS = 1_000_000;
/** Leaves and brickwork make up this many sure letters by chance. */
const CHANCE_LETTERS = 12;

async function openEngine(): Promise<OCREngine> {
  const wasmBinary = await readFile(new URL('tesseract-core.wasm', import.meta.resolve('tesseract-wasm')));
  const model = new URL(import.meta.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'));
  const opened = await createOCREngine({ wasmBinary });
  opened.loadModel(gunzipSync(await readFile(model)));
  opened.setVariable('tessedit_do_invert', '0');
  return opened;
}

let opening: Promise<OCREngine> | undefined;

async function wordsOn(sheet: Sheet, layout: Layout): Promise<TextItem[]> {
  const engine = await (opening ??= openEngine());
  const rgba = await imageOf(sheet).toColourspace('srgb').ensureAlpha().raw().toBuffer();
  engine.loadImage({ ...sheet, data: new Uint8Array(rgba) });
  engine.setVariable('tessedit_pageseg_mode', modes[layout]);
  const words = engine.getTextBoxes('word');
  engine.clearImage();
  return words;
}

const isSure = ({ text, confidence }: TextItem) => confidence >= SURE && /[\p{L}\d][^]+[\p{L}\d]/u.test(text);
const lettersOf = (words: TextItem[]) => words.reduce((sum, { text }) => sum + text.length, 0);
const sureLettersOf = (words: TextItem[]) => lettersOf(words.filter(isSure));
const readsWell = (words: TextItem[], share = UPRIGHT_SHARE) => sureLettersOf(words) > lettersOf(words) * share;

async function bestWordsOn(sheet: Sheet, layout: Layout): Promise<TextItem[]> {
  const plain = await wordsOn(sheet, layout);
  if (readsWell(plain, CLEAR_SHARE)) return plain;
  const dark = await wordsOn(await darkened(sheet), layout);
  return sureLettersOf(dark) > sureLettersOf(plain) ? dark : plain;
}

/** The turn that makes the sheet read well, tried on a small copy. */
async function uprightTurnOf(sheet: Sheet): Promise<number | undefined> {
  const small = await scaledTo(TRIAL_PIXELS, sheet);
  for (const degrees of [90, 270, 180]) {
    const words = await wordsOn(await turned(small, degrees), 'rows');
    if (readsWell(words) && sureLettersOf(words) > CHANCE_LETTERS) return degrees;
  }
  return undefined;
}

function linesOf(words: TextItem[]): TextItem[][] {
  const lines: TextItem[][] = [[]];
  for (const word of words) {
    lines.at(-1)?.push(word);
    if (word.flags & layoutFlags.EndOfLine) lines.push([]);
  }
  return lines;
}

/** The printed text in a picture. Where little of it is sure, as in a landscape, only the lines that read well. */
export async function textIn(image: Sharp, layout: Layout): Promise<string> {
  const sheet = await prepare(image);
  let words = await bestWordsOn(sheet, layout);
  const degrees = readsWell(words) ? undefined : await uprightTurnOf(sheet);
  if (degrees) words = await bestWordsOn(await prepare(imageOf(await turned(sheet, degrees))), layout);

  const isText = readsWell(words)
    ? (line: TextItem[]) => line.some(({ confidence }) => confidence > SURE / 2)
    : (line: TextItem[]) => readsWell(line) && sureLettersOf(line) > CHANCE_LETTERS / 2;
  const lines = linesOf(words)
    .filter(isText)
    .map((line) =>
      line
        .map(({ text }) => text)
        .join(' ')
        .trim(),
    );
  return reflow(lines.filter(Boolean).join('\n'));
}
