import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { listenOnLoopback } from '../../../../testing/loopback.ts';
import { startModelStandIn } from '../../../../testing/model-stand-in.ts';
import { startSearchStandIn } from '../../../../testing/search-stand-in.ts';
import { startServer } from '../../../../testing/server.ts';
import { startWikimediaStandIn } from '../../../../testing/wikimedia-stand-in.ts';
import { readConfig } from '../../../base/settings/config.ts';
import { twilioHeaders } from '../../auth/code-senders.ts';
import { bundledRates } from '../../../engine/exact/rates.ts';
import { senderChecks } from '../../auth/sender-checks.ts';
import { runDoctor } from './doctor.ts';

const lisbon = { title: 'Lisbon', extract: 'Lisbon is the capital and largest city of Portugal, on the river Tagus.' };
const model = await startModelStandIn({ reply: 'Hello there.' });
const search = await startSearchStandIn({
  results: [{ url: 'https://example.com/', title: 'Lisbon', content: 'A city.' }],
});
const wikimedia = await startWikimediaStandIn({
  pages: [lisbon, { ...lisbon, wiki: 'voyage', wikitext: '==See==' }],
  files: { 'The Earth seen from Apollo 17.jpg': { artist: 'NASA', licence: 'Public domain' } },
  entities: { Q597: { id: 'Q597', claims: {} } },
});
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ password }, _session, done) =>
    password === 'right' ? done(null, { user: 1 }) : done(new Error('Bad login')),
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
const smtpUrl = (password: string) =>
  `smtp://codes:${password}@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;

const item = `<title>Harbour reopens</title><link>https://example.com/1</link><pubDate>${new Date().toUTCString()}</pubDate>`;
const replies: Record<string, unknown> = {
  '/2010-04-01/Accounts/AC1.json': { status: 'active', type: 'Full' },
  '/2010-04-01/Accounts/AC1/IncomingPhoneNumbers.json': { incoming_phone_numbers: [{ capabilities: { sms: true } }] },
  '/v1/forecast': {
    current: { time: '2027-01-06T09:00', temperature_2m: 12, weather_code: 1 },
    daily: { time: ['2027-01-06'], weather_code: [1], temperature_2m_max: [15], temperature_2m_min: [8] },
  },
  '/v2/rates': Object.entries(bundledRates.rates).map(([quote, rate]) => ({
    date: '2027-01-06',
    base: 'USD',
    quote,
    rate,
  })),
  '/res/v1/web/search': { type: 'search', web: { results: [{ url: 'https://example.com/' }] } },
  '/search': { results: [{ url: 'https://example.com/' }] },
  '/style': { version: 8, layers: [{ id: 'land' }] },
  '/feed': `<rss version="2.0"><channel><title>Harbour Times</title><item>${item}</item></channel></rss>`,
  '/page': '<!doctype html><title>Welcome</title>',
  '/bucket/': '<ListBucketResult></ListBucketResult>',
};
const posts: string[] = [];
const others = await listenOnLoopback(async (request, response, { pathname }) => {
  const { method, headers } = request;
  if (method === 'POST') posts.push(pathname);
  if (pathname.startsWith('/2010') && headers.authorization !== twilioHeaders('AC1', 'right').authorization) {
    return response.writeHead(401).end('{"code":20003}');
  }
  if (pathname.startsWith('/bucket') && !headers.authorization?.includes('Credential=right/')) {
    return response.writeHead(403).end('<Error><Code>InvalidAccessKeyId</Code></Error>');
  }
  if (method === 'PUT') replies[pathname] = await text(request);
  const reply = replies[pathname];
  if (method === 'DELETE') replies[pathname] = undefined;
  return response.writeHead(reply ? 200 : 404).end(typeof reply === 'string' ? reply : JSON.stringify(reply));
});
const closed = await listenOnLoopback(() => {});
await closed.close();

const DATA_DIR = mkdtempSync(join(tmpdir(), 'answer-doctor-'));
afterAll(async () => {
  await Promise.all([model, search, wikimedia, others].map((server) => server.close()));
  smtp.close();
  rmSync(DATA_DIR, { recursive: true });
});

async function doctor(settings: Record<string, string>) {
  const lines: string[] = [];
  const config = readConfig({ PUBLIC_SOURCES: 'off', DATA_DIR, TWILIO_URL: others.url, ...settings });
  return { healthy: await runDoctor(config, senderChecks(config), (line) => lines.push(line)), lines };
}

const s3 = (key: string) => ({ S3_URL: `${others.url}/bucket`, S3_ACCESS_KEY: key, S3_SECRET_KEY: 'hunter2' });
const mail = (password: string) => ({ SMTP_URL: smtpUrl(password), MAIL_FROM: 'codes@example.com' });
const twilio = (token: string) => ({
  TWILIO_ACCOUNT_SID: 'AC1',
  TWILIO_AUTH_TOKEN: token,
  TWILIO_FROM: '+15005550006',
});

test('with nothing set, nothing is wrong and nothing is made', async () => {
  const { healthy, lines } = await doctor({});
  expect([healthy, lines.filter((line) => line.startsWith('off')).length]).toEqual([true, 13]);
  expect(lines).toContainEqual(expect.stringContaining('Web search is off'));
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test('the database of a running server is found', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  expect((await doctor(server.settings)).lines[0]).toMatch(/^ok +Database +(PostgreSQL|\S+app\.sqlite)$/);
});

test('a damaged built file is named', async () => {
  const file = join(DATA_DIR, 'sights-1-0123456789abcdef-1a2b3c4d.sqlite');
  writeFileSync(file, 'damaged');
  onTestFinished(() => rmSync(file));
  const { healthy, lines } = await doctor({});
  expect([healthy, lines.filter((line) => line.startsWith('FAIL'))]).toEqual([false, [expect.stringContaining(file)]]);
});

test('every service that works is reported so, and no message is sent or file left', async () => {
  const { healthy, lines } = await doctor({
    ...{ ...s3('right'), ...mail('right'), ...twilio('right'), ...wikimedia.settings },
    MODEL_URL: model.url,
    SEARXNG_URL: search.url,
    ...{ BRAVE_KEY: 'key', BRAVE_URL: others.url, TAVILY_KEY: 'key', TAVILY_URL: others.url },
    WEATHER_URL: others.url,
    RATES_URL: others.url,
    MAP_STYLE_URL: `${others.url}/style`,
    NEWS_FEEDS: `${others.url}/feed`,
  });
  expect(lines.filter((line) => !line.startsWith('ok'))).toEqual(['\nNo fault was found.']);
  expect([healthy, lines.length, posts]).toEqual([true, 18, ['/search']]);
  expect(JSON.stringify(replies)).not.toContain('doctor-');
});

test.for<[Record<string, string>, RegExp]>([
  [{ DATABASE_URL: `postgres://ana:hunter2@${new URL(closed.url).host}/x` }, /ECONNREFUSED.*PostgreSQL is running/],
  [s3('wrong'), /InvalidAccessKeyId\. Check S3_ACCESS_KEY/],
  [mail('hunter2'), /Bad login\. Check the user and password/],
  [twilio('hunter2'), /401\. Check TWILIO_ACCOUNT_SID and TWILIO_AUTH_TOKEN/],
  [{ MODEL_URL: model.url, MODEL_KEY: 'hunter2' }, /Check MODEL_KEY/],
  [{ MODEL_URL: closed.url }, /cannot be reached\. Check MODEL_URL/],
  [{ MODEL_FILE: '/no/such.gguf' }, /There is no \/no\/such\.gguf/],
  [{ SEARXNG_URL: search.url }, /403\. JSON is switched off there/],
  [{ WIKIDATA_URL: wikimedia.settings.WIKIDATA_URL }, /429\. Set OPERATOR_CONTACT/],
  [{ WEATHER_URL: closed.url }, /could not be reached\. Check WEATHER_URL/],
  [{ RATES_URL: `${others.url}/old` }, /404\. RATES_URL must serve version 2/],
  [{ MAP_STYLE_URL: `${others.url}/page` }, /must be a MapLibre style/],
  [{ NEWS_FEEDS: `${others.url}/feed,${others.url}/page` }, /\/page .*RSS or Atom feed/],
])('fault %# is named with its fix, and without any secret', async ([settings, advice]) => {
  model.play({ fault: 401 });
  search.set({ fault: 'status-403' });
  wikimedia.set({ fault: 'status-429' });
  const { healthy, lines } = await doctor(settings);
  expect([healthy, lines.filter((line) => line.startsWith('FAIL'))]).toEqual([false, [expect.stringMatching(advice)]]);
  expect(lines.join()).not.toContain('hunter2');
});
