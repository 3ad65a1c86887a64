import { text } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { listenOnLoopback } from '../../../../testing/loopback.ts';
import { readConfig } from '../../../base/settings/config.ts';
import { thirdParties } from '../../../base/settings/third-parties.ts';
import { queryOf } from '../query.ts';
import { searchAdvice, searchEngines } from './all.ts';

let next;
const requests = [];
const service = await listenOnLoopback(async (request, response, url) => {
  const { method, headers } = request;
  const json = JSON.parse((await text(request)) || 'null');
  requests.push({ method, headers, json, path: url.pathname, params: Object.fromEntries(url.searchParams) });
  response.writeHead(next.status ?? 200, next.headers).end(JSON.stringify(next.body));
});
afterAll(service.close);

const brave = { BRAVE_KEY: 'b-key', BRAVE_URL: service.url };
const tavily = { TAVILY_KEY: 'tvly-key', TAVILY_URL: service.url };
const url = 'https://www.tea.example/green';

function search(
  settings,
  reply,
  query = queryOf('"green tea" site:tea.example', { sites: { blocked: ['ads.example'] } }),
) {
  next = reply;
  requests.length = 0;
  return searchEngines(readConfig({ PUBLIC_SOURCES: 'off', ...settings }))[0].search(
    query,
    new AbortController().signal,
  );
}

test('SearXNG gets no commands, and an odd row loses only itself', async () => {
  const results = [
    null,
    { url: 'javascript:alert(1)' },
    { url, title: null, content: 'A <b>List</b><String> &amp; more', publishedDate: null },
  ];
  const found = await search(
    { SEARXNG_URL: service.url },
    { body: { results } },
    queryOf('css !important "a !b" :hover <500'),
  );
  expect(requests[0].params).toMatchObject({
    q: 'css "!important" "a !b" ":hover" "<500"',
    safesearch: '1',
    format: 'json',
  });
  expect(found).toMatchObject([{ url, title: 'tea.example', snippet: 'A List<String> & more', date: null }]);
});

const braveResult = {
  url,
  title: 'Green',
  description: 'It&#x27;s <strong>tea</strong>.',
  page_age: '2026-09-04T08:00:03',
  thumbnail: { original: `${url}.jpg`, logo: false },
};
const braveReply = { body: { type: 'search', web: { type: 'search', results: [braveResult] } } };

test('Brave gives only links, unless the plan allows storing its results', async () => {
  expect(await search(brave, braveReply)).toMatchObject([
    { url, title: 'Green', snippet: '', date: null, pictures: [] },
  ]);
  expect(requests[0]).toMatchObject({
    path: '/res/v1/web/search',
    headers: { 'x-subscription-token': 'b-key' },
    params: { q: '"green tea" site:tea.example', safesearch: 'moderate' },
  });
  expect(await search({ ...brave, BRAVE_STORAGE_RIGHTS: 'on' }, braveReply)).toMatchObject([
    { snippet: "It's tea.", date: '2026-09-04', pictures: [{ url: `${url}.jpg`, origin: 'result' }] },
  ]);
  expect(await search(brave, { body: { type: 'search' } })).toEqual([]);
});

test('Tavily gets the sites as lists', async () => {
  const results = [
    { url, title: 'Green', content: 'Tea.', score: 0.8, published_date: 'Fri, 04 Sep 2026 08:00:03 GMT' },
  ];
  expect(await search(tavily, { body: { results } })).toMatchObject([{ url, snippet: 'Tea.', date: '2026-09-04' }]);
  expect(requests[0]).toMatchObject({
    method: 'POST',
    path: '/search',
    headers: { authorization: 'Bearer tvly-key', 'content-type': 'application/json' },
    json: { query: '"green tea"', include_domains: ['tea.example'], exclude_domains: ['ads.example'] },
  });
});

test.each([brave, tavily])('a refusal is a failure, and a key follows no redirect: %#', async (settings) => {
  await expect(search(settings, { status: 429, headers: { 'retry-after': '2' } })).rejects.toMatchObject({
    retryAfterMs: 2000,
  });
  await expect(search(settings, { body: { error: 'down' } })).rejects.toThrow('wrong shape');
  await expect(search(settings, { status: 307, headers: { location: '/other' } })).rejects.toThrow('redirected');
  expect(requests).toHaveLength(1);
});

test('the operator hears when there is no engine, and users hear of each that there is', () => {
  const config = readConfig({ PUBLIC_SOURCES: 'off', BRAVE_KEY: 'k', TAVILY_KEY: 'k' });
  expect(thirdParties(config).map(({ name }) => name)).toEqual(['api.search.brave.com', 'api.tavily.com']);
  expect([searchAdvice(config), searchAdvice(readConfig({}))]).toEqual([
    [],
    [expect.stringMatching(/^Web search is off.*SEARXNG_URL/)],
  ]);
});

test('Brave searches pictures strictly, and only with the right to store results', async () => {
  const engineWith = (settings) => searchEngines(readConfig({ PUBLIC_SOURCES: 'off', ...brave, ...settings }))[0];
  expect(engineWith({}).searchPictures).toBeUndefined();

  const result = { type: 'image_result', url, title: 'Green tea', properties: { url: `${url}.jpg` } };
  next = { body: { type: 'images', results: [result] } };
  const found = await engineWith({ BRAVE_STORAGE_RIGHTS: 'on' }).searchPictures(
    queryOf('tea'),
    new AbortController().signal,
  );
  expect(requests.at(-1)).toMatchObject({ path: '/res/v1/images/search', params: { q: 'tea', safesearch: 'strict' } });
  expect(found).toMatchObject([{ url, pictures: [{ url: `${url}.jpg` }] }]);
});
