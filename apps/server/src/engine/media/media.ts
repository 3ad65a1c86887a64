import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Config } from '../../base/settings/config.ts';
import { PrivateAddressError } from '../../base/net/download-public.ts';
import type { Platform } from '../../base/platform.ts';
import { DAY, isoAfter, MINUTE } from '../../base/time.ts';
import { createCopier } from './copy.ts';
import { diskStore, trim, type PictureStore } from './picture-store.ts';
import type { Media } from './picture.ts';
import { s3Store } from './s3-store.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** The pictures that evidence has named. No other address is ever fetched. */
    media: { id: string; url: string; used_at: string };
  }
}

const MAX_WAITING = 200;
const FORGET_AFTER_MS = 400 * DAY;
/** The store is trimmed to leave this share of its bound free, and again once that much has been written. */
const HEADROOM = 0.1;

/** A copy; or where there is none, the public address to fall back on, if there is one. */
type Served = { jpeg: Buffer } | { fallback?: string };

export function pictureStoreOf({
  S3_URL: url,
  S3_REGION: region,
  S3_ACCESS_KEY,
  S3_SECRET_KEY,
  DATA_DIR,
}: Config): PictureStore {
  if (!url || !S3_ACCESS_KEY || !S3_SECRET_KEY) return diskStore(join(DATA_DIR, 'media'));
  return s3Store({ url, region, accessKeyId: S3_ACCESS_KEY, secretAccessKey: S3_SECRET_KEY });
}

export function createMedia(platform: Platform): Media & { serve: (id: string) => Promise<Served> } {
  const { config, db, log, now } = platform;
  const store = pictureStoreOf(config);
  const closing = new AbortController();
  const fetchCopy = createCopier(config, closing.signal);
  const queue = new PQueue({ concurrency: 8 });
  const copying = new Map<string, Promise<Served>>();
  const failed = new LRUCache<string, Served>({ max: 1000, ttl: MINUTE });
  const recorded = new LRUCache<string, true>({ max: 5000, ttl: DAY });
  const maxBytes = config.MEDIA_MAX_MB * 2 ** 20;
  let room = 0;

  async function record(id: string, url: string): Promise<void> {
    if (recorded.has(id)) return;
    const used_at = now().toISOString();
    await platform.commit.provisionally((trx) =>
      trx
        .insertInto('media')
        .values({ id, url, used_at })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ used_at }))
        .execute(),
    );
    recorded.set(id, true);
  }

  async function keep(id: string, jpeg: Buffer): Promise<void> {
    await store.write(id, jpeg);
    room -= jpeg.length;
    if (room >= 0) return;
    room = maxBytes * HEADROOM;
    await trim(store, maxBytes - room);
  }

  async function copy(id: string, url: string): Promise<Served> {
    try {
      const jpeg = await fetchCopy(new URL(url));
      await keep(id, jpeg).catch((err) => log.error({ err }, 'A picture could not be stored'));
      return { jpeg };
    } catch (err) {
      log.debug({ err, id }, 'A picture could not be copied');
      const served =
        err instanceof PrivateAddressError || !/^https?:/i.test(url) ? {} : { fallback: new URL(url).href };
      failed.set(id, served);
      return served;
    }
  }

  async function obtain(id: string, url: string, priority: number): Promise<Served> {
    const jpeg = await store.read(id).catch((err) => log.error({ err }, 'A stored picture could not be read'));
    if (jpeg) return { jpeg };
    const known = failed.get(id) ?? copying.get(id);
    if (known) return known;
    if (queue.size >= MAX_WAITING) return {};
    const pending = queue.add(() => copy(id, url), { priority }).finally(() => copying.delete(id));
    copying.set(id, pending);
    return pending;
  }

  const idOf = (url: string) => platform.fingerprint('media', url).slice(0, 32);

  platform.schedule('unused pictures', DAY, async () => {
    await db.deleteFrom('media').where('used_at', '<', isoAfter(now(), -FORGET_AFTER_MS)).execute();
  });
  platform.onClose(() => {
    closing.abort();
    return queue.onIdle();
  });

  return {
    async adopt(picture) {
      const id = idOf(picture.url);
      const isNew = !recorded.has(id);
      await record(id, picture.url);
      if (isNew && URL.canParse(picture.url)) void obtain(id, picture.url, 0);
      return { ...picture, url: `/media/${id}` };
    },

    async addressOf(url) {
      const id = idOf(url);
      if (/^https?:/i.test(url) && URL.canParse(url)) await record(id, url);
      return `/media/${id}`;
    },

    async serve(id) {
      const row = await db.selectFrom('media').select('url').where('id', '=', id).executeTakeFirst();
      if (!row || !URL.canParse(row.url)) return {};
      await record(id, row.url).catch((err) => log.warn({ err }, 'The use of a picture could not be noted'));
      return obtain(id, row.url, 1);
    },
  };
}
