import sharp, { type Sharp } from 'sharp';

/** A picture in shades of grey, a byte to a pixel. */
export interface Sheet {
  data: Buffer;
  width: number;
  height: number;
}

/** An A4 page at about 200 dots an inch. A smaller picture is enlarged, up to twice. */
const PIXELS = 4_000_000;
const MOST_ENLARGED = 2;
/** The paper's shade is taken from squares of this many pixels, which is more than a stroke is wide. */
const PATCH = 16;
const SLANT_PIXELS = 400_000;
const MOST_SLANT_DEGREES = 20;
const INK = 170;
const PALEST_INK = 235;
const PAPER = 245;

export const imageOf = ({ data, width, height }: Sheet) => sharp(data, { raw: { width, height, channels: 1 } });

async function sheetOf(image: Sharp): Promise<Sheet> {
  const { data, info } = await image.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function scaledTo(pixels: number, sheet: Sheet): Promise<Sheet> {
  const scale = Math.min(MOST_ENLARGED, Math.sqrt(pixels / sheet.data.length));
  return sheetOf(imageOf(sheet).resize(Math.ceil(sheet.width * scale)));
}

export const turned = (sheet: Sheet, degrees: number) =>
  sheetOf(imageOf(sheet).rotate(degrees, { background: 'white' }));

/** For faded, dotted or narrow print: squat, with its dots joined, and the darkest quarter of its ink made black. */
export async function emboldened(sheet: Sheet): Promise<Sheet> {
  const squat = await sheetOf(
    imageOf(sheet)
      .resize(sheet.width, Math.ceil(sheet.height / 1.5), { fit: 'fill' })
      .blur(2),
  );
  const ink = squat.data.filter((shade) => shade < PALEST_INK).sort();
  const black = ink[Math.floor(ink.length / 4)] ?? 0;
  const gain = 255 / (PAPER - black);
  return sheetOf(imageOf(squat).linear(gain, -gain * black));
}

/** Dark ink on white, whatever shadows fell on the paper, and also where the ink was the lighter of the two. */
async function evenlyLit(sheet: Sheet): Promise<Sheet> {
  const { data, width, height } = sheet;
  const patches = await sheetOf(
    imageOf(sheet).resize(Math.ceil(width / PATCH) + 9, Math.ceil(height / PATCH) + 9, { fit: 'fill' }),
  );
  const smooth = await sheetOf(imageOf(patches).median(9));
  const { data: paper } = await sheetOf(imageOf(smooth).resize(width, height, { fit: 'fill' }));
  // Ink is the few pixels that lie far from their surroundings.
  let skew = 0;
  for (let at = 0; at < data.length; at += 7) skew += ((data[at] ?? 0) - (paper[at] ?? 0)) ** 3;
  const light = (shade = 0) => (skew > 0 ? 255 - shade : shade);
  const lit = Buffer.alloc(data.length);
  for (let at = 0; at < data.length; at++)
    lit[at] = Math.min(255, (255 * (light(data[at]) + 1)) / (light(paper[at]) + 1));
  return { data: lit, width, height };
}

/** The angle, in degrees, along which the ink falls most sharply into lines. */
async function slantOf(sheet: Sheet): Promise<number> {
  const { data, width, height } = await scaledTo(SLANT_PIXELS, sheet);
  const inked: number[] = [];
  data.forEach((shade, at) => shade < INK && inked.push(at));
  let best = { degrees: 0, sharpness: 0 };
  for (let degrees = -MOST_SLANT_DEGREES; degrees <= MOST_SLANT_DEGREES; degrees += 0.5) {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rows = new Int32Array(height + 2 * width);
    for (const at of inked) (rows[Math.round(Math.floor(at / width) - (at % width) * slope) + width] as number)++;
    const sharpness = rows.reduce((sum, count, row) => sum + (count - (rows[row - 2] ?? 0)) ** 2, 0);
    if (sharpness > best.sharpness) best = { degrees, sharpness };
  }
  return best.degrees;
}

/** Makes a photo as like a flat, straight scan as it can. */
export async function prepare(image: Sharp): Promise<Sheet> {
  const sheet = await evenlyLit(await scaledTo(PIXELS, await sheetOf(image.flatten({ background: 'white' }))));
  const slant = await slantOf(sheet);
  return Math.abs(slant) > 1 ? turned(sheet, -slant) : sheet;
}
