import { createHash } from 'node:crypto';
import sharp from 'sharp';

/** Blurred patches of colour, which have a photo's tones. One `seed` gives one picture at any width. */
export function samplePhoto(seed: string, width = 480): Promise<Buffer> {
  const raw = { width: 24, height: 16, channels: 3 } as const;
  const patches = createHash('shake256', { outputLength: raw.width * raw.height * raw.channels })
    .update(seed)
    .digest();
  return sharp(patches, { raw }).resize(width).jpeg().toBuffer();
}

export function sampleLogo(): Promise<Buffer> {
  const shapes = '<circle cx="200" cy="200" r="120" fill="#c33"/><path d="M360 90h180v60H420v160h-60z" fill="#234"/>';
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400">${shapes}</svg>`))
    .png()
    .toBuffer();
}
