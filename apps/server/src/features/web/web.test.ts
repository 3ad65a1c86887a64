import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../../testing/server.ts';

const bundle = `index-${'0a'.repeat(16)}.js`;
const folder = mkdtempSync(join(tmpdir(), 'answer-web-'));
writeFileSync(join(folder, 'index.html'), '<title>App</title>');
writeFileSync(join(folder, 'sw.js'), '// worker');
writeFileSync(join(folder, bundle), '// bundle');
writeFileSync(join(folder, `${bundle}.br`), brotliCompressSync('// bundle'));
const server = await startServer({ WEB_DIR: folder, MAP_STYLE_URL: 'http://127.0.0.1:1/style.json' });
afterAll(() => server.close().then(() => rmSync(folder, { recursive: true })));

test.each(['/', '/app', '/app/', '/app/answer/123?x=1'])('%s leads to the app, under its policy', async (path) => {
  const reply = await server.anonymous.get(path);
  expect(await reply.text()).toBe('<title>App</title>');
  expect(reply.headers.get('cache-control')).toBe('no-cache');
  expect(reply.headers.get('content-security-policy')).toMatch(
    /script-src 'self' 'wasm-unsafe-eval';.*connect-src[^;]+127.0.0.1:1;/,
  );
});

test('a hashed file is compressed and kept for good, and any other is checked each time', async () => {
  const reply = await server.anonymous.request('GET', `/app/${bundle}`, undefined, { 'accept-encoding': 'br' });
  expect(await reply.text()).toBe('// bundle');
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await server.anonymous.get('/app/sw.js')).headers.get('cache-control')).toBe('no-cache');
});

test.each(['/app/gone.js', '/app/..%2Fapp.sqlite', '/app/%E0%A4%A', '/nothing'])(
  '%s is refused, not answered with the page',
  async (path) => {
    const reply = await server.anonymous.get(path);
    expect([400, 403, 404]).toContain(reply.status);
    expect(Object.keys((await reply.json()) as object)).toEqual(['code', 'message']);
  },
);

test.each(['/nothing', '/app/gone.js', '/app/%E0%A4%A', '/history', '/privacy.', '/s/'])(
  '%s, opened in a browser, gives a page that leads to the app',
  async (path) => {
    const reply = await server.anonymous.request('GET', path, undefined, { accept: 'text/html,*/*;q=0.8' });
    expect([reply.ok, reply.headers.get('content-type')]).toEqual([false, 'text/html; charset=utf-8']);
    expect(await reply.text()).toContain('href="/app/"');
  },
);
