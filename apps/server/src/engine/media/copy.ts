import { createReadStream } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { sep } from 'node:path';
import PQueue from 'p-queue';
import type { Config } from '../../base/settings/config.ts';
import { downloadPublic, PrivateAddressError, publicAccess } from '../../base/net/download-public.ts';
import { OutsideError, readUpTo } from '../../base/net/download.ts';

const MAX_BYTES = 10 * 1024 * 1024;
const MAX_PIXELS = 40_000_000;
const LONGEST_SIDE = 1280;
const DOWNLOAD_MS = 8000;
const ENCODE_SECONDS = 10;

/** How JPEG, PNG, GIF, WebP and AVIF begin. Nothing else reaches a decoder, least of all SVG. */
const rasterSignature = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF....WEBP|....ftypavi[fs])/s;

/** Token checks share Node's four worker threads, so pictures get two. */
const encoding = new PQueue({ concurrency: 2 });

/** What is served is always a JPEG of our own making, without the original's metadata. */
async function reencode(original: Buffer): Promise<Buffer> {
  if (!rasterSignature.test(original.toString('latin1', 0, 12))) throw new OutsideError('sent no picture');
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(original, { limitInputPixels: MAX_PIXELS, autoOrient: true, failOn: 'error' })
    .timeout({ seconds: ENCODE_SECONDS })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 80 })
    .toBuffer();
}

async function readFromPack(url: URL, packDir: string | undefined): Promise<Buffer> {
  const file = await realpath(url);
  if (!packDir || !file.startsWith((await realpath(packDir)) + sep)) throw new PrivateAddressError();
  return readUpTo(createReadStream(file), MAX_BYTES);
}

export function createCopier(config: Config, signal: AbortSignal): (url: URL) => Promise<Buffer> {
  const access = publicAccess(config, [
    config.WIKIPEDIA_URL,
    config.WIKIDATA_URL,
    config.WIKIVOYAGE_URL,
    config.COMMONS_URL,
  ]);
  const options = {
    ...access,
    signal,
    timeoutMs: DOWNLOAD_MS,
    maxBytes: MAX_BYTES,
    headers: { ...access.headers, accept: 'image/jpeg,image/png,image/webp,image/*;q=0.5' },
  };
  return async (url) => {
    const original =
      url.protocol === 'file:' ? await readFromPack(url, config.PACK_DIR) : (await downloadPublic(url, options)).body;
    return encoding.add(() => reencode(original));
  };
}
