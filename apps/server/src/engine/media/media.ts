import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Config } from '../../base/settings/config.ts';
import { PrivateAddressError } from '../../base/net/download-public.ts';
import type { Platform } from '../../base/platform.ts';
import { DAY, isoAfter, MINUTE } from '../../base/time.ts';
import { createCopier, isWikimedia, type Copy } from './copy.ts';
import { diskStore, trim, type PictureStore } from './picture-store.ts';
import type { Examined, Media } from './picture.ts';
import { s3Store } from './s3-store.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** The pictures that evidence has named. No other address is ever fetched. */
    media: { id: string; url: string; used_at: string };
  }
}

const MAX_WAITING = 200;
/** Behind a longer queue a picture would come too late for its answer, and take time from everyone's words. */
const MAX_WAITING_TO_EXAMINE = 16;
const FORGET_AFTER_MS = 400 * DAY;
/** The store is trimmed to leave this share of its bound free, and again once that much has been written. */
const HEADROOM = 0.1;

/** Where there is no copy: the public address to fall back on, if there is one. */
interface Missing {
  fallback?: string;
}
type Served = { jpeg: Buffer } | Missing;

/** A power cut can leave a file empty or cut short. A JPEG ends in these bytes. */
const isWhole = (jpeg: Buffer) => jpeg.at(-2) === 0xff && jpeg.at(-1) === 0xd9;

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
  // Wikimedia allows two downloads at once.
  const queues = { wikimedia: new PQueue({ concurrency: 2 }), others: new PQueue({ concurrency: 8 }) };
  const queueFor = (url: string) => (isWikimedia(new URL(url), config) ? queues.wikimedia : queues.others);
  const examined = new LRUCache<string, Promise<Examined | undefined>>({ max: 5000, ttl: DAY });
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

  async function copy(id: string, url: string): Promise<Copy | Missing> {
    try {
      const made = await fetchCopy(new URL(url));
      await keep(id, made.jpeg).catch((err) => log.error({ err }, 'A picture could not be stored'));
      return made;
    } catch (err) {
      log.debug({ err, id }, 'A picture could not be copied');
      const mayRedirect = id === idOf(url) && /^https?:/i.test(url) && !(err instanceof PrivateAddressError);
      const served = mayRedirect ? { fallback: new URL(url).href } : {};
      failed.set(id, served);
      return served;
    }
  }

  async function obtain(id: string, url: string, priority: number): Promise<Served> {
    const jpeg = await store.read(id).catch((err) => log.error({ err }, 'A stored picture could not be read'));
    if (jpeg && isWhole(jpeg)) return { jpeg };
    const known = failed.get(id) ?? copying.get(id);
    if (known) return known;
    const queue = queueFor(url);
    if (queue.size >= MAX_WAITING) return {};
    const pending = queue.add(() => copy(id, url), { priority }).finally(() => copying.delete(id));
    copying.set(id, pending);
    return pending;
  }

  async function examine(url: string): Promise<Examined | undefined> {
    const id = idOf(url, 'examined media');
    const made = await queueFor(url).add(() => copy(id, url));
    if (!('jpeg' in made)) return undefined;
    await record(id, url);
    return { ...made.appearance, url: `/media/${id}` };
  }

  const idOf = (url: string, purpose = 'media') => platform.fingerprint(purpose, url).slice(0, 32);

  platform.schedule('unused pictures', DAY, async () => {
    await db.deleteFrom('media').where('used_at', '<', isoAfter(now(), -FORGET_AFTER_MS)).execute();
  });
  platform.onClose(() => {
    closing.abort();
    return Promise.all(Object.values(queues).map((queue) => queue.onIdle()));
  });

  return {
    async examine(url) {
      const known = examined.get(url);
      if (known || !URL.canParse(url) || queueFor(url).size >= MAX_WAITING_TO_EXAMINE) return known;
      const coming = examine(url).catch((err) => void log.warn({ err }, 'A picture could not be noted'));
      examined.set(url, coming);
      if (!(await coming)) examined.set(url, coming, { ttl: MINUTE });
      return coming;
    },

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
