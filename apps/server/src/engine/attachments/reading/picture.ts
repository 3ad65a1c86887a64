import sharp, { type Sharp } from 'sharp';
import { Unreadable } from '../../retrieve/unreadable.ts';
import { textIn } from './ocr/ocr.ts';

/** A 200-megapixel camera's, and for HEIC, which is unpacked whole, a 50-megapixel one's. */
const MOST_PIXELS = { streamed: 201e6, heic: 52e6 };
const WORKING_SIDE = 4_000;
/** Models scale a larger picture down themselves. */
const KEPT_SIDE = 2_048;
const THUMBNAIL_SIDE = 288;

const within = (side: number) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true }) as const;

function requireSize({ width, height }: { width: number; height: number }, most: number): void {
  if (width * height > most)
    throw new Unreadable(`it is too large once unpacked, at ${width} × ${height} pixels`, 'file_too_heavy');
}

/** sharp's build has no HEVC decoder. This one also turns the picture upright. */
async function openHeic(buffer: Uint8Array): Promise<Sharp> {
  const { default: heic } = await import('heic-decode');
  const images = await heic.all({ buffer });
  try {
    const [image] = images;
    if (!image) throw new Unreadable('it is damaged');
    requireSize(image, MOST_PIXELS.heic);
    const { data, width, height } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function open(bytes: Uint8Array): Promise<Sharp> {
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  requireSize(await image.metadata(), MOST_PIXELS.streamed);
  return image;
}

/** The copies are made from bare pixels, so no location, camera or time is left in them. */
export async function readPicture(bytes: Uint8Array, isHeic: boolean) {
  const { data, info } = await (
    await (isHeic ? openHeic : open)(bytes)
  )
    .resize(within(WORKING_SIDE))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = () => sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  return {
    picture: await pixels().resize(within(KEPT_SIDE)).jpeg({ quality: 85 }).toBuffer(),
    thumbnail: await pixels().resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).jpeg({ quality: 60 }).toBuffer(),
    pages: [await textIn(pixels(), 'rows')],
  };
}
