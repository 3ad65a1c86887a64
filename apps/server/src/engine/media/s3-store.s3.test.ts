import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../../../testing/loopback.ts';
import { startServer } from '../../../testing/server.ts';
import { readConfig } from '../../base/settings/config.ts';
import { pictureStoreOf } from './media.ts';
import { trim } from './picture-store.ts';

/** `TEST_S3_URL` is the service's address with its keys, as in http://key:secret@127.0.0.1:8333. */
async function newBucket() {
  const { origin, username: accessKeyId, password: secretAccessKey } = new URL(process.env.TEST_S3_URL ?? '');
  const url = `${origin}/test-${randomUUID()}`;
  const made = await new AwsClient({ accessKeyId, secretAccessKey, service: 's3' }).fetch(url, { method: 'PUT' });
  expect(made.status).toBe(200);
  return { S3_URL: url, S3_ACCESS_KEY: accessKeyId, S3_SECRET_KEY: secretAccessKey };
}

test('a copy goes to the bucket and is served from there once its source is gone', async () => {
  const png = await sharp({ create: { width: 30, height: 20, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const source = await listenOnLoopback((_request, response) => response.end(png));
  const server = await startServer({ ...(await newBucket()), SEARXNG_URL: source.url });
  onTestFinished(server.close);
  const address = await server.services.media.addressOf(`${source.url}/a.png`);
  const first = await (await server.anonymous.get(address)).bytes();
  await source.close();

  expect(await (await server.anonymous.get(address)).bytes()).toEqual(first);
  expect((await sharp(first).metadata()).format).toBe('jpeg');
  expect(existsSync(join(server.dataDir, 'media'))).toBe(false);
});

test('a bucket of several pages is listed whole and trimmed', async () => {
  const store = pictureStoreOf(readConfig(await newBucket()));
  // One at a time: SeaweedFS 4.18 cancels other writes in flight when it renews its inner connection.
  for (let index = 0; index < 1050; index++) await store.write(`p${index}`, Buffer.alloc(10));
  expect(await store.list()).toHaveLength(1050);
  await trim(store, 10_000);
  expect(await store.list()).toHaveLength(1000);
  expect(await store.read('never-written')).toBeUndefined();
});

test('a wrong key is an error, not a missing picture', async () => {
  const store = pictureStoreOf(readConfig({ ...(await newBucket()), S3_SECRET_KEY: 'wrong' }));
  await expect(store.read('any')).rejects.toMatchObject({ status: 403, code: 'SignatureDoesNotMatch' });
});
