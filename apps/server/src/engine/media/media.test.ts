import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../../../testing/loopback.ts';
import { startServer, type TestServer } from '../../../testing/server.ts';
import { readConfig } from '../../base/settings/config.ts';
import { downloadPublic, PrivateAddressError } from '../../base/net/download-public.ts';
import { createCopier } from './copy.ts';
import { pictureStoreOf } from './media.ts';

const plain = (width: number, height: number) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
const photo = await plain(2000, 1000)
  .withExif({ IFD0: { Artist: 'private name' } })
  .jpeg()
  .toBuffer();
const noise = await sharp(randomBytes(600 * 600 * 3), { raw: { width: 600, height: 600, channels: 3 } })
  .png()
  .toBuffer();
const manyPixels = await plain(7000, 7000).png({ compressionLevel: 1 }).toBuffer();

const unlistedRequests: string[] = [];
const unlisted = await listenOnLoopback((_request, response, url) => {
  unlistedRequests.push(url.pathname);
  response.end(photo);
});

const sourceRequests: string[] = [];
const replies: Record<string, (response: ServerResponse) => unknown> = {
  '/photo': (response) => response.end(photo),
  '/noise': (response) => response.end(noise),
  '/moved': (response) => response.writeHead(301, { location: '/photo' }).end(),
  '/to-unlisted': (response) => response.writeHead(302, { location: `${unlisted.url}/photo` }).end(),
  '/loop': (response) => response.writeHead(302, { location: '/loop' }).end(),
  '/once': (response) =>
    response.writeHead(sourceRequests.filter((path) => path === '/once').length > 1 ? 404 : 200).end(noise),
  '/missing': (response) => response.writeHead(404).end(),
  '/page': (response) => response.end('<html><script>alert(1)</script>'),
  '/svg': (response) => response.end('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  '/many-bytes': (response) => response.end(Buffer.concat([photo, Buffer.alloc(11 * 2 ** 20)])),
  '/many-pixels': (response) => response.end(manyPixels),
  '/endless': (response) => response.write(photo.subarray(0, 100)),
};
const source = await listenOnLoopback((_request, response, url) => {
  sourceRequests.push(url.pathname + url.search);
  replies[url.pathname]?.(response);
});

const commons = { held: [] as ServerResponse[], requests: 0 };
const commonsHost = await listenOnLoopback((_request, response) => {
  commons.requests++;
  commons.held.push(response);
});

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ SEARXNG_URL: source.url, COMMONS_URL: commonsHost.url, MEDIA_MAX_MB: '1' });
});
afterAll(() => Promise.all([server.close(), source.close(), unlisted.close(), commonsHost.close()]));

async function fetchCopyOf(url: string): Promise<Response> {
  return fetch(server.url + (await server.services.media.addressOf(url)), { redirect: 'manual' });
}

test('a copy that was cut short is made again', async () => {
  const path = await server.services.media.addressOf(`${source.url}/photo?cut`);
  const whole = await (await server.anonymous.get(path)).bytes();
  writeFileSync(join(server.dataDir, path), whole.subarray(0, 100));
  expect(await (await server.anonymous.get(path)).bytes()).toEqual(whole);
  expect(sourceRequests.splice(0)).toEqual(['/photo?cut', '/photo?cut']);
});

test('a picture is copied once, made smaller, stripped of metadata and served without a token', async () => {
  const picture = { url: `${source.url}/moved`, width: 2000, height: 1000, credit: 'A', sourceUrl: source.url };
  const adopted = await server.services.media.adopt(picture);
  expect(adopted).toEqual({ ...picture, url: expect.stringMatching(/^\/media\/[\w-]{32}$/) });
  for (const reply of await Promise.all([1, 2, 3].map(() => server.anonymous.get(adopted.url)))) {
    expect(reply.headers.get('cache-control')).toContain('immutable');
    const { format, width, height, exif } = await sharp(await reply.bytes()).metadata();
    expect([format, width, height, exif]).toEqual(['jpeg', 1280, 640, undefined]);
  }
  expect(sourceRequests.filter((path) => path === '/moved')).toHaveLength(1);
});

test.each(['/media/unknown', '/media/..%2Fapp.sqlite', '/media/%00'])('%s is not found', async (path) => {
  expect((await server.anonymous.get(path)).status).toBe(404);
});

test('a private address that the operator did not set is never contacted, nor offered to the app', async () => {
  const byName = unlisted.url.replace('127.0.0.1', 'localhost');
  for (const url of [`${unlisted.url}/photo`, `${byName}/photo`, `${source.url}/to-unlisted`]) {
    expect((await fetchCopyOf(url)).status).toBe(404);
  }
  const options = { timeoutMs: 5000, maxBytes: 1e6, isTrusted: () => false, mayGoOutside: true };
  await expect(downloadPublic(new URL(unlisted.url), options)).rejects.toThrow(PrivateAddressError);
  expect(unlistedRequests).toEqual([]);
});

test.each(['/missing', '/page', '/svg', '/loop', '/many-bytes', '/many-pixels'])(
  'the copy of %s fails, and the original address is used',
  async (path) => {
    const reply = await fetchCopyOf(source.url + path);
    expect([reply.status, reply.headers.get('location')]).toEqual([302, source.url + path]);
  },
);

test('an examined picture whose copy is gone never leads to its original', async () => {
  const { url } = await server.services.media.examine(`${source.url}/once`);
  await pictureStoreOf(server.services.platform.config).remove(url.replace('/media/', ''));
  expect((await fetch(server.url + url, { redirect: 'manual' })).status).toBe(404);
});

test('Wikimedia gets two downloads at once, and none after it has asked for a pause', async () => {
  const examined = Promise.all([1, 2, 3, 4, 5].map((n) => server.services.media.examine(`${commonsHost.url}/${n}`)));
  await expect.poll(() => commons.requests).toBe(2);
  for (const response of commons.held) response.writeHead(429, { 'retry-after': '30' }).end();
  expect([(await examined).filter(Boolean), commons.requests]).toEqual([[], 2]);
});

test('a download that never ends is given up', async () => {
  const options = { timeoutMs: 50, maxBytes: 1e6, isTrusted: () => true, mayGoOutside: false };
  await expect(downloadPublic(new URL(`${source.url}/endless`), options)).rejects.toThrow('did not reply in time');
});

test('only files inside the pack are read', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'answer-media-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  mkdirSync(join(folder, 'pack'));
  for (const file of ['pack/in.jpg', 'pack-out.jpg']) writeFileSync(join(folder, file), photo);
  symlinkSync(join(folder, 'pack-out.jpg'), join(folder, 'pack/link.jpg'));
  const copy = createCopier(
    readConfig({ PACK_DIR: join(folder, 'pack'), PUBLIC_SOURCES: 'off' }),
    new AbortController().signal,
  );
  const urlOf = (file: string) => pathToFileURL(join(folder, file));

  expect((await copy(urlOf('pack/in.jpg'))).appearance.width).toBe(1280);
  for (const file of ['pack-out.jpg', 'pack/link.jpg'])
    await expect(copy(urlOf(file))).rejects.toThrow(PrivateAddressError);
  expect((await fetchCopyOf(urlOf('pack/in.jpg').href)).status).toBe(404);
});

test('the cache stays within its bound, and copies again what it let go', async () => {
  for (let index = 0; index < 10; index++) await (await fetchCopyOf(`${source.url}/noise?${index}`)).bytes();
  const stored = await pictureStoreOf(server.services.platform.config).list();
  expect(stored.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThanOrEqual(2 ** 20);
  expect((await fetchCopyOf(`${source.url}/noise?0`)).status).toBe(200);
  expect(sourceRequests.filter((path) => path === '/noise?0')).toHaveLength(2);
});
