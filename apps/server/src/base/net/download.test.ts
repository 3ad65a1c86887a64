import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { listenOnLoopback } from '../../../testing/loopback.ts';
import { download } from './download.ts';

const used = new WeakSet();
const site = await listenOnLoopback(({ socket }, response, { pathname, searchParams }) => {
  const isReused = used.has(socket);
  used.add(socket);
  if (pathname === '/closes-kept-connections' && isReused) return socket.destroy();
  if (pathname === '/moved') return response.writeHead(308, { location: '/zipped?bytes=3' }).end();
  if (pathname === '/limited') return response.writeHead(429, { 'Retry-After': '7' }).end();
  if (pathname === '/unchanged') return response.writeHead(304, { etag: '"1"', 'content-encoding': 'gzip' }).end();
  if (pathname === '/upgrades') return response.writeHead(101, { connection: 'upgrade', upgrade: 'other' }).end();
  if (pathname === '/cut')
    return response.writeHead(200, { 'content-length': 99 }).write('part', () => socket.destroy());
  response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync('x'.repeat(Number(searchParams.get('bytes')))));
});
afterAll(site.close);

const get = (path: string) => download(site.url + path, { timeoutMs: 20_000, maxBytes: 10_000 });

test('follows redirects and unpacks the reply', async () => {
  expect((await get('/moved')).body.toString()).toBe('xxx');
});

test('passes on "not modified" with its headers', async () => {
  const { status, headers } = await get('/unchanged');
  expect([status, headers.get('ETag'), headers.get('last-modified')]).toEqual([304, '"1"', null]);
});

test('tries again when a kept connection was closed', async () => {
  await get('/zipped');
  expect((await get('/closes-kept-connections')).status).toBe(200);
});

test.each([
  ['/zipped?bytes=1000000', { message: 'sent more than 10,000 bytes' }],
  ['/limited', { status: 429, retryAfterMs: 7000 }],
  ['/upgrades', { message: 'could not be reached' }],
  ['/cut', { message: 'could not be reached' }],
])('%s fails with its cause', (path, cause) => expect(get(path)).rejects.toMatchObject(cause));
