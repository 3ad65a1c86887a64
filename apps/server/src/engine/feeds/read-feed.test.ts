import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { rssOf } from '../../../testing/feed-stand-in.ts';
import { readConfig } from '../../base/settings/config.ts';
import { feedsToPoll, publisherName } from './publishers.ts';
import { readFeed, type FetchedFeed } from './read-feed.ts';

const now = Date.parse('2027-01-06T12:00:00Z');
const seeded = { seed: 5, numRuns: 150 };

function read(body: string | Buffer, more: Partial<FetchedFeed> = {}) {
  return readFeed({ url: 'https://harbour.example/rss', body: Buffer.from(body), contentType: '', now, ...more });
}

function rss(inner: string, { title = 'Ferry hits pier', date = 'Wed, 06 Jan 2027 10:00:00 GMT' } = {}): string {
  const item = `<item><title>${title}</title><link>/ferry</link><pubDate>${date}</pubDate>${inner}</item>`;
  return `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel><title>Harbour</title>${item}</channel></rss>`;
}
const described = (html: string) => rss(`<description><![CDATA[${html}]]></description>`);

it('reads a relative link from where the feed was served, and from Atom’s xml:base', () => {
  const servedFrom = 'https://moved.example/feeds/rss';
  expect(read(rss(''), { servedFrom }).reports[0]?.url).toBe('https://moved.example/ferry');

  const atom = `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="/news/"><title>Harbour</title><entry xml:base="2027/">
    <title>Ferry hits pier</title><link href="ferry"/><updated>2027-01-06T11:00:00Z</updated></entry></feed>`;
  expect(read(atom, { servedFrom }).reports[0]?.url).toBe('https://moved.example/news/2027/ferry');
});

describe('formats', () => {
  const atom = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Harbour</title><entry><title>Ferry hits pier</title>
    <link rel="enclosure" type="image/png" href="/a.png"/><link href="/ferry"/><updated>2027-01-06T11:00:00+01:00</updated>
    <summary type="html">&lt;b&gt;Fog&lt;/b&gt; was thick.</summary></entry></feed>`;
  const rdf = `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
    xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>Harbour</title></channel><item><title>Ferry hits pier</title>
    <link>/ferry</link><dc:date>2027-01-06T10:00:00Z</dc:date>
    <description>&lt;img src="/a.png"&gt;Fog was thick.</description></item></rdf:RDF>`;
  const plain = rss('<description>Fog was thick.</description><media:thumbnail url="/a.png"/>');

  it.each(Object.entries({ atom, rdf, rss: plain }))('reads %s', (_, body) => {
    expect(read(body).reports).toMatchObject([
      {
        publisher: 'Harbour',
        title: 'Ferry hits pier',
        summary: 'Fog was thick.',
        url: 'https://harbour.example/ferry',
        imageUrl: 'https://harbour.example/a.png',
        publishedAt: '2027-01-06T10:00:00.000Z',
      },
    ]);
  });

  it('refuses a web page', () => expect(() => read('<!doctype html><p>Moved')).toThrow());
});

describe('text', () => {
  const title = 'Café façade “falls”';
  const utf8 = Buffer.from(rss('', { title }));
  const windows = Buffer.from(rss('', { title: 'Caf\xe9 fa\xe7ade \x93falls\x94' }), 'latin1');
  const declared = (encoding: string) => Buffer.from(`<?xml version="1.0" encoding="${encoding}"?>`);

  it.each([
    ['UTF-16', Buffer.from(`\ufeff${rss('', { title })}`, 'utf16le')],
    ['declared Latin-1', Buffer.concat([declared('ISO-8859-1'), windows])],
    ['Windows-1252 called UTF-8', Buffer.concat([declared('UTF-8'), windows])],
    ['UTF-8 called Latin-1', Buffer.concat([declared('ISO-8859-1'), utf8])],
    ['UTF-8 with a stray byte', Buffer.concat([utf8, Buffer.of(0xe2)])],
    ['an unknown label', Buffer.concat([declared('klingon'), windows])],
  ])('decodes %s', (_, body) => expect(read(body).reports[0]?.title).toBe(title));

  it('takes the charset of the reply', () => {
    const body = Buffer.from(rss('', { title: '\xcc\xe8\xf0' }), 'latin1');
    expect(read(body, { contentType: 'text/xml; charset=windows-1251' }).reports[0]?.title).toBe('Мир');
  });

  it.each([
    [
      '<p>Fog delays boats</p><p>It lifts at noon.</p> <a href="/x">Continue reading...</a>',
      'Fog delays boats. It lifts at noon.',
    ],
    ['<script>alert(1)</script><style>p{}</style>Fog &amp;amp; rain [2].', 'Fog & rain.'],
    ['&lt;p&gt;Escaped twice.&lt;/p&gt;', 'Escaped twice.'],
    ['OSLO, Jan. 6 (Reuters) - Fog lifted.', 'Fog lifted.'],
    ['<img src="/a.png"> Ferry hits pier', ''],
  ])('gives the words of %s', (html, summary) => expect(read(described(html)).reports[0]?.summary).toBe(summary));

  it('keeps only a short extract of a whole article', () => {
    const summary = read(described('<p>The fog was thick that day.</p>'.repeat(50_000))).reports[0]?.summary;
    expect(summary).toMatch(/^The fog.{400,490}day\.$/);
  });
});

describe('dates', () => {
  it.each([
    'Wed, 06 Jan 2027 11:00:00 CET',
    '6 Jan 27 05:00 EST',
    '2027-01-06 10:00:00',
    '2027-01-06T15:30:00+05:30',
    'Wed, 06 Jan 2027 12:00:00 SAST',
    'Wed, 06 Jan 2027 11:00:00 WAT',
    'Wed, 06 Jan 2027 17:00:00 WIB',
    'Wed, 06 Jan 2027 15:30:00 IST',
    'Wed, 06 Jan 2027 12:00:00 +02',
    '2027-01-06T12:00:00.250+02',
    'Wed, 06 Jan 2027 07:00:00 GMT-3',
    'Wed Jan 06 2027 11:00:00 GMT+0100 (CET)',
    'Wed Jan 06 10:00:00 +0000 2027',
    'January 6, 2027 5:00 AM ET',
    'mié, 06 ene 2027 11:00:00 +0100',
    'mar, 05 ene 2027 23:00:00 -1100',
    'Mi., 6. Januar 2027 11:00 +0100',
    'mer., 06 janv. 2027 10:00:00 GMT',
    'Ср, 06 янв 2027 13:00:00 MSK',
  ])('reads %s', (date) => expect(read(rss('', { date })).reports[0]?.publishedAt).toBe('2027-01-06T10:00:00.000Z'));

  it.each(['yesterday', '31 Feb 2027', '2027-13-01'])('takes %s for no date', (date) => {
    expect(read(rss('', { date })).undated).toHaveLength(1);
  });

  it('drops old and far-future items, and holds a fast clock to the present', () => {
    const items = [-2, -500, 200, 30].map((hoursAgo) => ({ title: `Item ${hoursAgo}`, hoursAgo }));
    expect(read(rssOf('Harbour', items, now)).reports).toMatchObject([
      { title: 'Item -2', publishedAt: '2027-01-06T12:00:00.000Z' },
      { title: 'Item 30' },
    ]);
  });

  it('takes an undated item for new only once it has seen the feed without it', () => {
    const items = ['Of unknown age', 'Just added'].map((title) => ({ title, hoursAgo: null }));
    const { reports, undated } = read(rssOf('Harbour', items.slice(0, 1)));
    expect(reports).toEqual([]);
    expect(read(rssOf('Harbour', items), { undated }).reports).toMatchObject([{ title: 'Just added' }]);
  });
});

describe('addresses', () => {
  it.each([
    ['<media:content url="/s.jpg" width="140"/><media:content url="/a.jpg" width="900"/>'],
    ['<media:content url="/v.mp4" type="video/mp4"><media:thumbnail url="/a.jpg"/></media:content>'],
    ['<enclosure url="/talk.mp3" type="audio/mpeg"/><enclosure url="/a.jpg" type="image/jpeg"/>'],
    [`<description><![CDATA[<img src="/t.gif" width="1"><img src='javascript:1'><img src='/a.jpg'>]]></description>`],
  ])('finds the picture in %s', (inner) => {
    expect(read(rss(inner)).reports[0]?.imageUrl).toBe('https://harbour.example/a.jpg');
  });

  it('knows an article under its tracking parameters, and drops a link that is not for the web', () => {
    const links = [
      'https://www.a.example/x/?utm_source=rss',
      'http://a.example/x',
      'https://a.example/x?p=2',
      'javascript:1',
    ];
    const ids = read(
      rssOf(
        'A',
        links.map((link) => ({ title: 'Fog', link })),
        now,
      ),
    ).reports.map(({ id }) => id);
    expect(ids).toEqual([ids[0], ids[0], expect.not.stringMatching(ids[0] ?? '')]);
  });
});

describe('publishers', () => {
  it.each([
    ['Harbour Times - World News', 'https://ht.example', 'Harbour Times'],
    ['Boats | The Harbour Times', 'https://harbourtimes.example', 'The Harbour Times'],
    ['Latest news', 'https://www.beacon.example', 'beacon.example'],
    ['NYT > Top Stories', 'https://www.nytimes.com', 'The New York Times'],
  ])('names %s', (title, site, name) => expect(publisherName(title, new URL(site))).toBe(name));

  it('has defaults, which NEWS_FEEDS replaces and PUBLIC_SOURCES=off removes', () => {
    expect(feedsToPoll(readConfig({})).length).toBeGreaterThan(10);
    expect(feedsToPoll(readConfig({ PUBLIC_SOURCES: 'off' }))).toEqual([]);
    expect(feedsToPoll(readConfig({ NEWS_FEEDS: 'https://a.example/rss' }))).toEqual(['https://a.example/rss']);
  });
});

describe('for any feed', () => {
  it('plain words come back as they were written', () => {
    const title = fc
      .array(fc.stringMatching(/^[a-zé漢'"$]{1,8}$/u), { minLength: 1, maxLength: 12 })
      .map((all) => all.join(' & '));
    const comesBack = (written: string) =>
      read(rssOf('Harbour', [{ title: written }], now)).reports[0]?.title === written;
    return fc.assert(fc.property(title, comesBack), seeded);
  });

  it('damage gives an error or sound articles', () => {
    const whole = rssOf(
      'Harbour',
      [{ title: 'Fog', summary: '<p>Thick.</p>', pictured: true }, { title: 'Rain' }],
      now,
    );
    const junk = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('<', '&#0;', '&#xd800;', ']]>', '<item>', '\0', 'x'.repeat(3000)),
    );
    const property = fc.property(fc.nat(whole.length), fc.nat(30), junk, (at, cut, inserted) => {
      let reports;
      try {
        ({ reports } = read(whole.slice(0, at) + inserted + whole.slice(at + cut)));
      } catch (error) {
        expect(String(error)).toContain('feed format');
        return;
      }
      for (const { title, summary, url, publishedAt } of reports) {
        expect(title).toMatch(/^[^\p{Cc}\p{Cs}]{1,200}$/u);
        expect(summary).toMatch(/^[^\p{Cc}\p{Cs}]{0,500}$/u);
        expect(url).toMatch(/^https?:\/\//);
        expect(Date.parse(publishedAt)).toBeLessThanOrEqual(now);
      }
    });
    return fc.assert(property, { ...seeded, numRuns: 600 });
  });
});
