import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import type { CommonsPicture } from '../../engine/wikimedia/commons.ts';
import { download, OutsideError } from '../../base/net/download.ts';
import { writeWhole } from './journal.ts';

const LONGEST_SIDE = 960;
const GONE = [403, 404, 410];

/** Saves a picture in the pack and gives its row of photos.csv; none if the picture is gone or unreadable. */
export async function savePhoto(
  packDir: string,
  place: string,
  picture: CommonsPicture,
  headers: Record<string, string>,
) {
  const reply = await download(picture.url, { headers, timeoutMs: 30_000, maxBytes: 15_000_000 }).catch(
    (error: unknown) => {
      if (!(error instanceof OutsideError && GONE.includes(error.status ?? 0))) throw error;
    },
  );
  const scaled = sharp(reply?.body ?? Buffer.of(0)).resize(LONGEST_SIDE, LONGEST_SIDE, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  const image = await scaled
    .webp()
    .toBuffer({ resolveWithObject: true })
    .catch(() => undefined);
  if (!image) return [];

  const file = `photos/${createHash('sha256').update(place).digest('hex').slice(0, 16)}.webp`;
  mkdirSync(join(packDir, 'photos'), { recursive: true });
  writeWhole(join(packDir, file), image.data);
  const { author, licence, sourceUrl } = picture;
  return [{ file, place, width: image.info.width, height: image.info.height, author, licence, source_url: sourceUrl }];
}
