import type { Examined } from './picture.ts';

export type Appearance = Omit<Examined, 'url'>;

/** A picture is judged by this many of its pixels, in grey and unblended: 9 by 8 cells for its hash. */
export const SAMPLE = { width: 144, height: 128 };
const CELL = 16;

const LEAST_PX = { shorter: 180, longer: 300 };
const RATIO = { least: 0.4, most: 3.5 };
const SQUARE = 4;
/** A square with a smaller range of greys is flat, or part of a gradient. */
const FLAT_RANGE = 16;
/** A grey within this share of its square's darkest or lightest is that same ink. */
const SAME_INK = 1 / 8;
const LEAST_MIDTONES = 0.3;
const WHITE = 245;
const CUT_OUT_BORDER = 0.9;
/** Two sizes or compressions of one photo differ in fewer bits. */
const SAME_WITHIN_BITS = 10;

/** An unknown side passes. */
export function hasPhotoSize({ width, height }: { width?: number; height?: number }): boolean {
  if (!width || !height) return (width || height || Infinity) >= LEAST_PX.shorter;
  const isLargeEnough = Math.min(width, height) >= LEAST_PX.shorter && Math.max(width, height) >= LEAST_PX.longer;
  return isLargeEnough && width / height >= RATIO.least && width / height <= RATIO.most;
}

type Grey = (x: number, y: number) => number;

function squareAt(grey: Grey, left: number, top: number, side: number): number[] {
  const greys: number[] = [];
  for (let y = top; y < top + side; y++) for (let x = left; x < left + side; x++) greys.push(grey(x, y));
  return greys;
}

/** Where a drawing or lettering has detail, it has two inks. A photo has the tones between them. */
function hasMidtones(grey: Grey): boolean {
  let [detail, midtones] = [0, 0];
  for (let top = 0; top < SAMPLE.height; top += SQUARE) {
    for (let left = 0; left < SAMPLE.width; left += SQUARE) {
      const square = squareAt(grey, left, top, SQUARE);
      const [darkest, lightest] = [Math.min(...square), Math.max(...square)];
      const range = lightest - darkest;
      if (range <= FLAT_RANGE) continue;
      detail += square.length;
      midtones += square.filter((value) => Math.min(value - darkest, lightest - value) > range * SAME_INK).length;
    }
  }
  return midtones > LEAST_MIDTONES * detail;
}

function hasWhiteBorder(grey: Grey): boolean {
  const { width, height } = SAMPLE;
  const border = [
    ...Array.from({ length: width }, (_, x) => [grey(x, 0), grey(x, height - 1)]),
    ...Array.from({ length: height }, (_, y) => [grey(0, y), grey(width - 1, y)]),
  ].flat();
  return border.filter((value) => value >= WHITE).length >= CUT_OUT_BORDER * border.length;
}

/** A bit for each cell: whether it is lighter than the next. */
function hashOf(grey: Grey): string {
  const lightOf = (column: number, row: number) =>
    squareAt(grey, column * CELL, row * CELL, CELL).reduce((sum, value) => sum + value);
  const rows = Array.from({ length: SAMPLE.height / CELL }, (_, row) => {
    const cells = Array.from({ length: SAMPLE.width / CELL }, (_, column) => lightOf(column, row));
    return cells.slice(1).reduce((bits, next, at) => (bits << 1) | Number((cells[at] ?? 0) > next), 0);
  });
  return Buffer.from(rows).toString('hex');
}

export function looksSame(hash: string, other: string): boolean {
  return (BigInt(`0x${hash}`) ^ BigInt(`0x${other}`)).toString(2).replaceAll('0', '').length <= SAME_WITHIN_BITS;
}

/** What is transparent has been made white, so a transparent logo is flat and a transparent product is a cut-out. */
export function appearanceOf(sample: Uint8Array, { width, height }: { width: number; height: number }): Appearance {
  const grey: Grey = (x, y) => sample[y * SAMPLE.width + x] ?? 0;
  return {
    width,
    height,
    hash: hashOf(grey),
    isPhoto: hasPhotoSize({ width, height }) && hasMidtones(grey),
    ...(hasWhiteBorder(grey) && { isCutOut: true }),
  };
}
