import { AwsClient } from 'aws4fetch';
import type { PictureStore, StoredPicture } from './picture-store.ts';

const PREFIX = 'media/';
const TIMEOUT_MS = 15_000;

interface Bucket {
  /** The bucket's address, with its name in the host or in the path. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** The fields that are read hold our own ids, numbers, dates and base64 tokens, which XML leaves as they are. */
function field(xml: string, name: string): string {
  return new RegExp(`<${name}>([^<]*)<`).exec(xml)?.[1] ?? '';
}

export function s3Store({ url, ...credentials }: Bucket): PictureStore {
  // Buckets reply 500 or 503 to a burst of writes and expect a retry. Six wait three seconds at most.
  const client = new AwsClient({ ...credentials, service: 's3', retries: 6 });

  async function send(path: string, init: RequestInit = {}, tolerated?: number): Promise<Response> {
    const response = await client.fetch(`${url}/${path}`, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (response.ok || response.status === tolerated) return response;
    const code = field(await response.text(), 'Code');
    throw Object.assign(new Error(`The bucket replied ${response.status} ${code}`), { code, status: response.status });
  }

  return {
    async read(id) {
      const response = await send(PREFIX + id, {}, 404);
      const body = Buffer.from(await response.arrayBuffer());
      return response.ok ? body : undefined;
    },

    async write(id, jpeg) {
      await (
        await send(PREFIX + id, {
          method: 'PUT',
          body: new Uint8Array(jpeg),
          headers: { 'content-type': 'image/jpeg' },
        })
      ).text();
    },

    async remove(id) {
      await (await send(PREFIX + id, { method: 'DELETE' }, 404)).text();
    },

    async list() {
      const pictures: StoredPicture[] = [];
      const query = new URLSearchParams({ 'list-type': '2', prefix: PREFIX });
      for (;;) {
        const page = await (await send(`?${query}`)).text();
        for (const entry of page.split('<Contents>').slice(1)) {
          const id = field(entry, 'Key').slice(PREFIX.length);
          pictures.push({
            id,
            bytes: Number(field(entry, 'Size')),
            storedAt: Date.parse(field(entry, 'LastModified')),
          });
        }
        if (field(page, 'IsTruncated') !== 'true') return pictures;
        query.set('continuation-token', field(page, 'NextContinuationToken'));
      }
    },
  };
}
