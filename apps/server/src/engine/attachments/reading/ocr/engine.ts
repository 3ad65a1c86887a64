import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { createOCREngine, layoutFlags, type OCREngine, type TextItem } from 'tesseract-wasm';
import { imageOf, type Sheet } from './sheet.ts';

export type Word = TextItem;

export interface Line {
  words: Word[];
  /** As shares of the sheet's height. */
  top: number;
  bottom: number;
}

/**
 * Tesseract's page segmentation modes. Rows keep each price of a receipt or menu beside its name. A block passes over
 * nothing, which makes it thorough on text and very slow on scenery.
 */
const modes = { columns: '3', rows: '4', block: '6' };

async function openEngine(): Promise<OCREngine> {
  const wasmBinary = await readFile(new URL('tesseract-core.wasm', import.meta.resolve('tesseract-wasm')));
  const model = new URL(import.meta.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'));
  const opened = await createOCREngine({ wasmBinary });
  opened.loadModel(gunzipSync(await readFile(model)));
  opened.setVariable('tessedit_do_invert', '0');
  return opened;
}

let opening: Promise<OCREngine> | undefined;

export async function linesOn(sheet: Sheet, mode: keyof typeof modes): Promise<Line[]> {
  const engine = await (opening ??= openEngine());
  const rgba = await imageOf(sheet).toColourspace('srgb').ensureAlpha().raw().toBuffer();
  engine.loadImage({ ...sheet, data: new Uint8Array(rgba) });
  engine.setVariable('tessedit_pageseg_mode', modes[mode]);
  const lines: Word[][] = [[]];
  for (const word of engine.getTextBoxes('word')) {
    if (word.text.trim()) lines.at(-1)?.push(word);
    if (word.flags & layoutFlags.EndOfLine) lines.push([]);
  }
  engine.clearImage();
  return lines
    .filter(({ length }) => length > 0)
    .map((words) => ({
      words,
      top: Math.min(...words.map(({ rect }) => rect.top)) / sheet.height,
      bottom: Math.max(...words.map(({ rect }) => rect.bottom)) / sheet.height,
    }));
}
