import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../testing/server.ts';
import { idleSettings, readConfig } from './config.ts';
import { settings } from './settings.ts';

test('the defaults serve this machine only, and blank values count as unset', () => {
  expect(readConfig({ PORT: ' ', HOST: '', MODEL_URL: '""' })).toEqual(readConfig({}));
  expect(readConfig({})).toMatchObject({ HOST: '127.0.0.1', PORT: 8080, ASKS_PER_10_MIN: 30 });
});

test.each([
  ['PUBLIC_SOURCES', ' OFF ', 'off'],
  ['PUBLIC_SOURCES', 'false', 'off'],
  ['ASKS_PER_10_MIN', '1,000', 1000],
  ['LOG_LEVEL', 'Warn', 'warn'],
  ['MODEL_URL', '"http://localhost:11434/"', 'http://localhost:11434/v1'],
  ['MODEL_URL', 'https://example.com/api/v1/chat/completions', 'https://example.com/api/v1'],
  ['SEARXNG_URL', 'http://localhost:8888/search/', 'http://localhost:8888'],
  [
    'NEWS_FEEDS',
    'http://a.example/x?t=1,2, http://b.example,http://c.example,',
    ['http://a.example/x?t=1,2', 'http://b.example', 'http://c.example'],
  ],
])('%s=%j is read as meant', (name, typed, meant) => {
  expect(readConfig({ [name]: typed })).toHaveProperty(name, meant);
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535'],
  [{ ASKS_PER_10_MIN: '0' }, 'ASKS_PER_10_MIN must be a whole number from 1'],
  [{ PUBLIC_SOURCES: 'maybe' }, 'PUBLIC_SOURCES must be on or off'],
  [{ MODEL_URL: 'localhost:11434' }, 'MODEL_URL must be a full address, such as'],
  [{ NEWS_FEEDS: 'example.com/rss' }, 'NEWS_FEEDS must be a full address'],
  [{ DATABASE_URL: 'mysql://root@localhost/db' }, 'DATABASE_URL must be a PostgreSQL address'],
  [{ PACK_DIR: '/no/such/pack' }, 'PACK_DIR must name a folder that exists'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list'],
  [{ SMTP_URL: 'smtp://localhost' }, 'set MAIL_FROM too'],
  [{ MODEL_REPLAY: '.', MODEL_URL: 'http://localhost/v1' }, 'Unset one'],
  [{ NODE_ENV: 'Production' }, 'Set a sender'],
])('%o is refused with its fix', (env, fix) => expect(() => readConfig(env)).toThrow(fix));

test('all wrong settings are named at once, and no secret is repeated', () => {
  const read = () => readConfig({ PORT: '-1', SMTP_URL: 'user:hunter2@host' });
  expect(read).toThrow(/^PORT .*\nSMTP_URL [^\n]*$/);
  expect(read).not.toThrow('hunter2');
});

test('a setting without effect is pointed out', () => {
  expect(idleSettings(readConfig({ MODEL_KEY: 'k' }))).toEqual(['MODEL_KEY is not used until you set MODEL_URL.']);
});

test('PUBLIC_SOURCES=off keeps only the sources that were set by name', () => {
  const config = readConfig({ PUBLIC_SOURCES: 'off', RATES_URL: 'http://localhost:1' });
  expect([config.WIKIPEDIA_URL, config.MAP_STYLE_URL, config.RATES_URL]).toEqual([
    undefined,
    undefined,
    'http://localhost:1',
  ]);
});

test('a port in use is named', async () => {
  const first = await startServer();
  onTestFinished(first.close);
  await expect(startServer({ PORT: new URL(first.url).port })).rejects.toThrow('PORT is in use');
});

test('docs/configuration.md lists every setting with its default', () => {
  const page = readFileSync(join(import.meta.dirname, '../../../../../docs/configuration.md'), 'utf8');
  const rows = Array.from(page.matchAll(/^\| `([A-Z\d_]+)` +\| (?:`([^`]+)` +\|)?/gm), ([, name = '', value]) => ({
    name,
    value,
  }));
  expect(rows.map(({ name }) => name).sort()).toEqual(Object.keys(settings.shape).sort());
  const documented = Object.fromEntries(rows.map(({ name, value }) => [name, value]));
  expect(readConfig(documented)).toEqual(readConfig({}));
});
