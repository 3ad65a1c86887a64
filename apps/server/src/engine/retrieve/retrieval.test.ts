import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { listenOnLoopback } from '../../../testing/loopback.ts';
import { samplePdf } from '../../../testing/sample-pdf.ts';
import { articlePage, startSearchStandIn } from '../../../testing/search-stand-in.ts';
import { OutsideError } from '../../base/net/download.ts';
import { readConfig } from '../../base/settings/config.ts';
import { QuotaError } from '../wikimedia/quota.ts';
import { openReaderPool } from './readers/pool.ts';
import { createRetrieval, Unreadable } from './retrieval.ts';
import { createWeb } from './web/web.ts';

const web = await startSearchStandIn();
const readers = await openReaderPool();
afterAll(() => Promise.all([web.close(), readers.close()]));

const { signal } = new AbortController();
const never = new Promise(() => {});
const result = (url, more = {}) => ({ url, title: `Title of ${url}`, content: `Snippet of ${url}.`, ...more });
const held = (url, text = 'Held text.') => ({ url, title: 'Held', publisher: 'Library', date: null, text });
const refreshTo = (url) => `<META content="0; URL='${url}'" http-equiv="Refresh"><p>Redirecting…`;
const provider = (kind, search) => ({ name: kind, kind, search });
const filler = (count, topic = 'harbour') =>
  Array.from(
    { length: count },
    (_, at) => `The ${topic} records of year ${at} list many small boats and their owners.`,
  ).join('\n');

function setUp(behaviour, others = []) {
  web.set(behaviour);
  web.requests.length = web.pageRequests.length = 0;
  const clock = { ms: Date.parse('2027-01-09T12:00:00Z') };
  const config = readConfig({ PUBLIC_SOURCES: 'off', SEARXNG_URL: web.url });
  const platform = { now: () => new Date(clock.ms), metrics: { sourceFailed() {} } };
  const outside = createWeb(config, readers);
  const retrieval = createRetrieval({ platform, web: outside, providers: [...outside.engines, ...others] });
  return {
    clock,
    excerpts: retrieval.excerpts,
    read: (url, namedByUser = true) => retrieval.read(new URL(url, web.url).href, { namedByUser, signal }),
    async search(queries, more = {}) {
      const found = await retrieval.search({
        queries: [queries].flat(),
        maxChars: 6000,
        maxPages: 8,
        patient: true,
        signal,
        ...more,
      });
      const urls = found.findings.map(({ document }) => document.url.replace(web.url, ''));
      return { ...found, urls, passages: found.findings.map(({ passage }) => passage) };
    },
  };
}

describe('a search', () => {
  test('finds an answer deep in a page, within the room, and keeps every result in its place', async () => {
    const text = `${filler(200)}\nThe lighthouse keeper was Ada Brandt.\n${filler(200, 'market')}`;
    const { search } = setUp({
      results: [result('/a'), result('https://elsewhere.example/b'), result('/c')],
      pages: { '/a': articlePage('A', filler(300, 'church')), '/c': articlePage('C', text) },
    });
    const { urls, passages, pagesFetched } = await search('who kept the lighthouse', { maxChars: 2000 });
    expect(urls).toEqual(['/a', 'https://elsewhere.example/b', '/c']);
    expect(passages[1]).toBe('Snippet of https://elsewhere.example/b.');
    expect(passages[2]).toContain('Ada Brandt');
    expect(passages.join('').length).toBeLessThan(2000);
    expect(pagesFetched).toBe(3);
  });

  test('shows its results before their pages, and goes on without a slow page, which loads on', async () => {
    const gate = Promise.withResolvers();
    const { search } = setUp({
      results: [result('/slow')],
      pages: { '/slow': { body: articlePage('Slow', 'It came late.'), heldUntil: gate.promise } },
    });
    const onFound = vi.fn();
    const { findings } = await search('anything', { patient: false, onFound });
    expect(onFound).toHaveBeenCalledExactlyOnceWith([
      expect.objectContaining({ snippet: 'Snippet of /slow.', text: '' }),
    ]);
    expect(findings[0].passage).toBe('Snippet of /slow.');
    gate.resolve();
    expect((await findings[0].loading).text).toContain('It came late.');
  });

  test.each([
    ['blocked', { status: 403 }],
    ['empty', '<div id="root"></div>'],
    [
      'paywalled',
      articlePage('Paid', 'It began on', '<script type="application/ld+json">{"isAccessibleForFree":"False"}</script>'),
    ],
    ['a film', { type: 'video/mp4', body: 'xxxx' }],
  ])('falls back to the snippet of a page that is %s', async (_, page) => {
    const { search } = setUp({ results: [result('/a')], pages: { '/a': page } });
    expect((await search('anything')).passages).toEqual(['Snippet of /a.']);
  });

  test('never requests what robots.txt forbids, even through a redirect, and asks for the rules once', async () => {
    const { search, read } = setUp({
      results: [result('/closed/a'), result('/moved'), result('/open')],
      pages: {
        '/robots.txt': {
          type: 'text/plain',
          body: 'User-agent: *\nDisallow:\n\nUser-agent: VisualAiAnswer\nDisallow: /closed',
        },
        '/closed/a': articlePage('Closed', 'Members only text.'),
        '/moved': { redirectTo: '/closed/a' },
        '/open': articlePage('Open', 'Open text.'),
      },
    });
    expect((await search('text')).passages[2]).toContain('Open text.');
    expect(web.pageRequests.toSorted()).toEqual(['/moved', '/open', '/robots.txt']);
    await expect(read('/closed/a', false)).rejects.toThrow('robots.txt');
    expect((await read('/closed/a')).text).toContain('Members only text.');
  });

  test('leaves a site alone whose robots.txt fails', async () => {
    const { search } = setUp({ results: [result('/a')], pages: { '/robots.txt': { status: 503 } } });
    await search('anything');
    expect(web.pageRequests).toEqual(['/robots.txt']);
  });

  test('gives each of several queries its passage, and lists a page once', async () => {
    const { search } = setUp({
      results: (query) => [result(`/${query}`), result(`/both?utm_source=${query}`, { content: `On ${query}.` })],
      pages: (path) => articlePage('Fruit', `${filler(80, 'farm')}\nA ${path.slice(1)} ripens in autumn.`),
    });
    const { urls, passages } = await search(['quince', 'medlar'], { maxChars: 2500 });
    expect(urls).toEqual(['/quince', '/medlar', '/both?utm_source=quince']);
    expect(passages).toEqual(
      ['quince ripens', 'medlar ripens', 'On quince. … On medlar.'].map((text) => expect.stringContaining(text)),
    );
  });

  test('holds every provider to the chosen and blocked sites', async () => {
    const results = ['https://a.example/', 'https://www.b.example/', 'https://nota.example/'].map((url) => result(url));
    const { search } = setUp({ results }, [provider('local', async () => [held('https://en.wiki.example/A')])]);
    expect((await search('tea', { sites: { only: ['a.example'] } })).urls).toEqual(['https://a.example/']);
    expect((await search('tea', { sites: { blocked: ['b.example', 'wiki.example'] } })).urls).toEqual([
      'https://a.example/',
      'https://nota.example/',
    ]);
    expect(web.requests.map(({ query }) => query)).toEqual(['tea site:a.example', 'tea']);
  });

  test('puts at most two library articles after the web’s results, and more when there are none', async () => {
    const articles = ['a', 'b', 'c', 'd'].map((name) => held(`https://wiki.example/${name}`, `About ${name}.`));
    const { search } = setUp({ results: (query) => (query === 'held' ? [result('/a')] : []) }, [
      provider('local', async () => articles),
    ]);
    expect((await search('held')).passages).toEqual(['Snippet of /a.', 'About a.', 'About b.']);
    expect((await search('missing')).urls).toHaveLength(4);
  });

  test('beside the web, takes only the encyclopaedia’s articles that are asked about', async () => {
    const articles = ['The Tonight Show', 'Dark (TV series)'].map((title, at) => ({
      ...held(`https://wiki.example/${at}`),
      title,
    }));
    const { search } = setUp({ results: [result('/a')] }, [provider('reference', async () => articles)]);
    expect((await search('is dark on tonight')).urls).toEqual(['/a', 'https://wiki.example/1']);
    expect((await search('dark chocolate cake recipe')).urls).toEqual(['/a']);
  });

  test('keeps the rows of one table apart', async () => {
    const rows = ['Chile', 'Norway'].map((name) => held(`https://table.example/all#${name}`, `About ${name}.`));
    const { search } = setUp({}, [provider('local', async () => rows)]);
    expect((await search('both')).passages).toEqual(['About Chile.', 'About Norway.']);
  });

  test('does not repeat a result’s title in its passage', async () => {
    const results = [result('/a', { title: 'Rye loaf | Bakers', content: '' })];
    const { search } = setUp({ results, pages: { '/a': articlePage('Rye loaf', 'Bake it for an hour.') } });
    expect((await search('rye')).passages).toEqual(['Bake it for an hour.']);
  });

  test('waits for a page when the results have no snippets', async () => {
    const { search } = setUp({ results: [result('/a', { content: '' })], pages: { '/a': '<p>From the page.' } });
    expect((await search('anything', { patient: false })).passages).toEqual(['From the page.']);
  });

  test('does not wait for other providers once a search engine has delivered', async () => {
    const slow = ['web', 'reference', 'local'].map((kind) => provider(kind, () => never));
    const { search } = setUp({ results: [result('/a')] }, slow);
    expect(await search('anything')).toMatchObject({ urls: ['/a'], failed: [] });
  });

  test.each(['status-500', 'html', 'blocked', 'reset'])(
    'names an engine that fails (%s), and uses the rest',
    async (fault) => {
      const { search } = setUp({ fault }, [provider('reference', async () => [held('https://wiki.example/a')])]);
      expect(await search('anything')).toMatchObject({ passages: ['Held text.'], failed: ['Web search'] });
    },
  );

  test('leaves a provider alone for as long as it asks', async () => {
    const busy = new OutsideError('replied with status 429', {
      status: 429,
      headers: new Headers({ 'retry-after': '30' }),
    });
    const limited = provider('reference', vi.fn().mockRejectedValueOnce(busy).mockResolvedValue([]));
    const { search, clock } = setUp({}, [limited]);
    await search('first');
    expect((await search('second')).failed).toEqual(['reference']);
    clock.ms += 31_000;
    expect((await search('third')).failed).toEqual([]);
    expect(limited.search).toHaveBeenCalledTimes(2);
  });

  test('misses an encyclopaedia that is over its quota only where no search engine delivered', async () => {
    const spent = provider('reference', () => Promise.reject(new QuotaError(30_000)));
    const { search } = setUp({ results: (query) => (query === 'found' ? [result('/a')] : []) }, [spent]);
    const failures = [];
    for (const query of ['found', 'found', 'lost']) failures.push((await search(query)).failed);
    expect(failures).toEqual([[], [], ['reference']]);
  });

  test('waits for pages as long as it is told to', async () => {
    const gate = Promise.withResolvers();
    const { search } = setUp({
      results: [result('/slow')],
      pages: { '/slow': { body: articlePage('Slow', 'It came late.'), heldUntil: gate.promise } },
    });
    const waiting = search('anything', { patient: false, pagesMs: 60_000 });
    await search('anything', { patient: false });
    gate.resolve();
    expect((await waiting).passages[0]).toContain('It came late.');
  });

  test('gives up on a silent engine, and soon stops waiting for it', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());
    const { search } = setUp({ fault: 'hang' });
    for (let times = 0; times < 3; times++)
      await Promise.all([search('anything'), vi.advanceTimersByTimeAsync(10_000)]);
    expect((await search('anything')).failed).toEqual(['Web search']);
  });

  test('ends when it is stopped', async () => {
    const stop = new AbortController();
    const { search } = setUp({ results: [result('/a')], pages: { '/a': { heldUntil: never } } });
    await expect(search('anything', { signal: stop.signal, onFound: () => stop.abort() })).rejects.toThrow('aborted');
  });

  test.each([
    ['who leads Exampleland now', ['2019-03-01', '2026-10-01', '2018-01-01'], true, ['/1', '/0', '/2']],
    ['kuka johtaa Examplelandia', ['2019-03-01', '2027-01-08', '2027-01-05'], true, ['/1', '/2', '/0']],
    ['who founded Exampleland', ['2019-03-01', '2026-10-01', '2018-01-01'], false, ['/0', '/1', '/2']],
  ])('puts new pages first only about now: %s', async (question, dates, aboutNow, urls) => {
    const { search } = setUp({ results: dates.map((publishedDate, at) => result(`/${at}`, { publishedDate })) });
    expect(await search(question)).toMatchObject({ aboutNow, urls });
  });

  test('reads only each ask’s best page in a burst, and all of them after it', async () => {
    const { search } = setUp({
      results: (query) => [result(`/${query}/best`), result(`/${query}/next`)],
      pages: (path) => articlePage('A page', `The page at ${path}.`),
    });
    const ask = (query) => search(query, { patient: false, pagesMs: 60_000 });
    const queries = Array.from({ length: 50 }, (_, at) => `ask${at}`);
    expect((await Promise.all(queries.map(ask))).map(({ passages }) => passages)).toEqual(
      queries.map((query) => [expect.stringContaining(`The page at /${query}/best.`), `Snippet of /${query}/next.`]),
    );
    expect((await ask('later')).pagesFetched).toBe(2);
  });

  test('leaves a page that needs a process unread in a burst, and reads it afterwards', async () => {
    const { search } = setUp({ results: [result('/a')], pages: { '/a': { body: samplePdf(['From the file.']) } } });
    const ask = async () => (await search('anything', { patient: false, pagesMs: 60_000 })).passages[0];
    expect(await Promise.race(Array.from({ length: 50 }, ask))).toBe('Snippet of /a.');
    await expect.poll(ask, { timeout: 60_000 }).toContain('From the file.');
  }, 90_000);
});

describe('reading', () => {
  test('keeps a result for a while, and never a page that a user named', async () => {
    const { read, clock } = setUp({ pages: { '/a': articlePage('A', 'Some text.') } });
    const fetches = () => web.pageRequests.filter((path) => path === '/a').length;
    await read('/a');
    await Promise.all([read('/a', false), read('/a', false)]);
    await read('/a', false);
    expect(fetches()).toBe(2);
    clock.ms += 3_600_000;
    await read('/a', false);
    expect(fetches()).toBe(3);
  });

  test.each([
    ['a meta tag', refreshTo('/köln?a=1&amp;b=2')],
    ['a header in raw UTF-8', { redirectTo: Buffer.from('/köln').toString('latin1') }],
  ])('follows a redirect by %s', async (_, page) => {
    const { read } = setUp({ pages: { '/a': page, '/k%C3%B6ln': '<p>The cathedral.' } });
    expect((await read('/a')).text).toBe('The cathedral.');
  });

  test('refuses another port of this machine, also after a redirect', async () => {
    const answer = vi.fn((_, response) => response.end('secret'));
    const other = await listenOnLoopback(answer);
    onTestFinished(other.close);
    const { read } = setUp({ pages: { '/moved': { redirectTo: other.url }, '/onward': refreshTo(other.url) } });
    for (const url of [other.url, '/moved', '/onward']) {
      for (const namedByUser of [true, false])
        await expect(read(url, namedByUser)).rejects.toThrow('it is a private address');
    }
    expect(answer).not.toHaveBeenCalled();
  });

  test.each([
    [undefined, 'there is no such page'],
    [{ status: 401 }, 'it needs a sign-in'],
    [{ status: 500 }, 'it replied with status 500'],
    [{ redirectTo: '/a' }, 'it redirected too often'],
    [{ type: 'application/zip', body: 'PK' }, 'it is not a page or a document'],
    ['<title>Just a moment...</title><p>Wait.', 'the site turns away automatic readers'],
    ['<script>draw()</script>', 'it has no text'],
  ])('names the cause: %j', async (page, cause) => {
    await expect(setUp({ pages: { '/a': page } }).read('/a')).rejects.toEqual(new Unreadable(cause));
  });

  test('takes the start of a huge page, and a small one does not wait for it', async () => {
    const { read } = setUp({ pages: { '/huge': articlePage('Huge', filler(70_000)), '/small': '<p>Small.' } });
    const huge = read('/huge');
    await expect.poll(() => web.pageRequests).toContain('/huge');
    expect((await Promise.race([huge, read('/small')])).text).toBe('Small.');
    expect((await huge).text).toContain('year 20000 ');
  }, 60_000);

  test('reads a PDF, whatever type it is served as', async () => {
    const body = samplePdf(['Contents', '', filler(40), 'The deposit is 900 euros.']);
    const { read, excerpts } = setUp({
      pages: { '/a': { type: 'application/octet-stream', body }, '/b': { body: '%PDF-1.4 no more' } },
    });
    const findings = await excerpts([await read('/a')], { queries: ['deposit'], maxChars: 300 });
    expect(findings).toMatchObject([{ passage: 'Contents\n…\nThe deposit is 900 euros.' }]);
    await expect(read('/b')).rejects.toThrow('it is a damaged PDF');
  }, 60_000);
});
