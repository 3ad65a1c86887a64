import { createReadStream } from 'node:fs';
import { realpath } from 'node:fs/promises';
import { sep } from 'node:path';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Config } from '../../base/settings/config.ts';
import { downloadPublic, PrivateAddressError, publicAccess } from '../../base/net/download-public.ts';
import { OutsideError, readUpTo } from '../../base/net/download.ts';
import { HOUR, MINUTE } from '../../base/time.ts';
import { appearanceOf, SAMPLE, type Appearance } from './appearance.ts';

const MAX_BYTES = 10 * 1024 * 1024;
const MAX_PIXELS = 40_000_000;
const LONGEST_SIDE = 1280;
const DOWNLOAD_MS = 8000;
const ENCODE_SECONDS = 10;
const PAUSE_MS = { usual: MINUTE, longest: 24 * HOUR };

export interface Copy {
  jpeg: Buffer;
  appearance: Appearance;
}

/** How JPEG, PNG, GIF, WebP and AVIF begin. Nothing else reaches a decoder, least of all SVG. */
const rasterSignature = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF....WEBP|....ftypavi[fs])/s;

/** Token checks share Node's four worker threads, so pictures get two. */
const encoding = new PQueue({ concurrency: 2 });

/** What is served is always a JPEG of our own making, without the original's metadata. */
export async function reencode(original: Buffer): Promise<Copy> {
  if (!rasterSignature.test(original.toString('latin1', 0, 12))) throw new OutsideError('sent no picture');
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const { data: jpeg, info } = await sharp(original, {
    limitInputPixels: MAX_PIXELS,
    autoOrient: true,
    failOn: 'error',
  })
    .timeout({ seconds: ENCODE_SECONDS })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true });
  const sample = await sharp(jpeg)
    .resize({ ...SAMPLE, fit: 'fill', kernel: 'nearest', fastShrinkOnLoad: false })
    .greyscale()
    .raw()
    .toBuffer();
  return { jpeg, appearance: appearanceOf(sample, info) };
}

export function isWikimedia(url: URL, { COMMONS_URL }: Pick<Config, 'COMMONS_URL'>): boolean {
  return url.hostname.endsWith('.wikimedia.org') || url.origin === URL.parse(COMMONS_URL ?? '')?.origin;
}

async function readFromPack(url: URL, packDir: string | undefined): Promise<Buffer> {
  const file = await realpath(url);
  if (!packDir || !file.startsWith((await realpath(packDir)) + sep)) throw new PrivateAddressError();
  return readUpTo(createReadStream(file), MAX_BYTES);
}

export function createCopier(config: Config, signal: AbortSignal): (url: URL) => Promise<Copy> {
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
  const paused = new LRUCache<string, true>({ max: 1000, ttl: PAUSE_MS.usual });

  async function download(url: URL): Promise<Buffer> {
    const site = isWikimedia(url, config) ? 'Wikimedia' : url.host;
    if (paused.has(site)) throw new OutsideError('has asked to be left alone');
    try {
      return (await downloadPublic(url, options)).body;
    } catch (error) {
      if (error instanceof OutsideError && (error.retryAfterMs || error.status === 429)) {
        paused.set(site, true, { ttl: Math.ceil(Math.min(error.retryAfterMs ?? PAUSE_MS.usual, PAUSE_MS.longest)) });
      }
      throw error;
    }
  }

  return async (url) => {
    const original = await (url.protocol === 'file:' ? readFromPack(url, config.PACK_DIR) : download(url));
    return encoding.add(() => reencode(original));
  };
}
