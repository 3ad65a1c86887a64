import { describe, expect, it } from 'vitest';
import { rssOf, type FeedItem } from '../../../../testing/feed-stand-in.ts';
import { sampleNews } from '../../../../testing/sample-news.ts';
import { DAY } from '../../../base/time.ts';
import { MOST_ARTICLES, type Report } from '../../../engine/feeds/report.ts';
import { oldestFirst, TODAY_MS, type Article } from '../article.ts';
import { readFeed } from '../../../engine/feeds/read-feed.ts';
import { compileEdition } from './edition.ts';
import { bestFirst } from './ranking.ts';
import { storyOf } from './story.ts';

const now = Date.parse('2027-01-06T12:00:00Z');

function reportsOf(feeds: Record<string, FeedItem[]>): Report[] {
  return Object.entries(feeds).flatMap(([publisher, items]) => {
    const body = Buffer.from(rssOf(publisher, items, now));
    return readFeed({ url: `https://feeds.example/${publisher}`, body, contentType: '', now }).reports;
  });
}

function compile(arrived: Report[], stored: Article[] = [], at = now) {
  const feeds = [...new Set([...arrived, ...stored].map(({ feed }) => feed))];
  const edition = compileEdition({ stored, arrived, feeds, now: at });
  const groups = Map.groupBy(edition.changed.toSorted(oldestFirst), ({ storyId }) => storyId);
  const front = bestFirst([...groups.values()].map(storyOf))
    .filter(({ publishedAt }) => Date.parse(publishedAt) > at - TODAY_MS)
    .map(({ id, lead: { title, publisher }, outlets, publishedAt }) => ({
      id,
      title,
      publisher,
      outlets,
      publishedAt,
    }));
  return { ...edition, front };
}

const sample = reportsOf(sampleNews);
const [crash] = sampleNews['Daily Beacon'] as [FeedItem];

describe('grouping', () => {
  it('joins outlets and days, puts breadth before freshness, and leaves old stories off the front', () => {
    const { front, changed } = compile(sample);
    expect(front).toMatchObject([
      { title: expect.stringContaining('Port Selwyn'), outlets: 3, publishedAt: '2027-01-06T10:00:00.000Z' },
      { title: 'Library reopens after roof repairs', outlets: 1 },
    ]);
    expect(changed.filter(({ storyId }) => storyId === front[0]?.id)).toHaveLength(4);
  });

  it('puts the fresher of two equally broad stories first', () => {
    const items = [
      { title: 'Mayor resigns', hoursAgo: 9 },
      { title: 'Glacier calves', hoursAgo: 1 },
    ];
    expect(compile(reportsOf({ A: items })).front.map(({ title }) => title)).toEqual([
      'Glacier calves',
      'Mayor resigns',
    ]);
  });

  it('keeps apart articles that share one word by chance', () => {
    const titles = ['Electric motorcycle sales soar in Kenya', 'Drought uncovers wartime motorcycle in Danube'];
    expect(compile(reportsOf({ A: titles.map((title) => ({ title })) })).front).toHaveLength(2);
  });

  it.each([
    ['countries', 'Drone strike hits oil depot in northern Iraq', 'Drone strike hits oil depot in northern Libya'],
    ['countries beside a shared name', 'Shell halts oil drilling off Namibia', 'Shell halts oil drilling off Brazil'],
    ['towns', 'Man arrested after warehouse fire in Leeds', 'Man arrested after warehouse fire in Bristol'],
    [
      'people, in Title Case',
      'Jazz Pianist Ada Lindqvist Dies of Pneumonia',
      'Jazz pianist Bo Okafor dies of pneumonia',
    ],
    [
      'towns, in Spanish',
      'Un incendio forestal obliga a evacuar los barrios de Valencia',
      'Un incendio forestal obliga a evacuar los barrios de Sevilla',
    ],
  ])('keeps apart like reports on different %s', (_, first, second) => {
    expect(compile(reportsOf({ A: [{ title: first }], B: [{ title: second }] })).front).toHaveLength(2);
  });

  it.each([
    [{ title: 'Drone strike hits Libyan oil depot' }],
    [{ title: 'Drone strike hits oil depot near Zawiya', summary: 'It is the largest in Libya.' }],
  ])('joins a report that names the same place in another way', (other) => {
    const feeds = { A: [{ title: 'Drone strike hits oil depot in Libya' }], B: [other] };
    expect(compile(reportsOf(feeds)).front).toHaveLength(1);
  });

  it('does not depend on the order of arrival', () => {
    expect(compile(sample.toReversed()).front).toEqual(compile(sample).front);
  });
});

describe('syndication', () => {
  it('counts copies once, also under another headline or with a dateline', () => {
    const copies = {
      Wire: [crash],
      Echo: [{ ...crash, hoursAgo: 1 }],
      Mirror: [{ title: '20 hurt as boat rams pier', summary: `SELWYN (Wire) - ${crash.summary}`, hoursAgo: 1 }],
    };
    expect(compile(reportsOf(copies)).front).toMatchObject([
      { outlets: 1, publisher: 'Wire', publishedAt: '2027-01-06T10:00:00.000Z' },
    ]);
  });

  it('takes the same text with another figure for a report of its own', () => {
    const feeds = { Wire: [crash], Echo: [{ ...crash, title: crash.title.replace('20', '25') }] };
    expect(compile(reportsOf(feeds)).front).toMatchObject([{ outlets: 2 }]);
  });
});

describe('over time', () => {
  it('keeps a story’s id as earlier and later reports join it and its first ones expire', () => {
    const first = compile(reportsOf({ 'Coast Courier': sampleNews['Coast Courier'] }));
    const id = first.front[0]?.id;
    const grown = compile(sample, first.changed);
    expect(grown.front[0]).toMatchObject({ id, outlets: 3 });

    const stored = [...new Map([...first.changed, ...grown.changed].map((each) => [each.id, each])).values()];
    const inquiry = reportsOf({ Echo: [{ title: 'Port Selwyn ferry crash: pier was unlit' }] });
    const weekLater = compile(inquiry, stored, now + 6.9 * DAY);
    expect(weekLater.removed).toContain(id);
    expect(weekLater.changed.at(-1)).toMatchObject({ publisher: 'Echo', storyId: id });
  });

  it('takes new wording as an update, but not a new date alone', () => {
    const link = 'https://a.example/live';
    const { changed: stored } = compile(reportsOf({ A: [{ title: 'Flood closes road', hoursAgo: 50, link }] }));
    expect(compile(reportsOf({ A: [{ title: 'Flood closes road', link }] }), stored).front).toEqual([]);
    expect(compile(reportsOf({ A: [{ title: 'Flooded road reopens', link }] }), stored).front).toHaveLength(1);
  });

  it('stays within its bound at the cost of the feed that floods it', () => {
    const [model] = reportsOf({ Flood: [{ title: 'Item', hoursAgo: 0 }] }) as [Report];
    const flood = Array.from({ length: MOST_ARTICLES }, (_, n) => ({ ...model, id: `${n}`, titleTerms: `item${n}` }));
    const { changed } = compile([...flood, ...sample]);
    expect(changed).toHaveLength(MOST_ARTICLES);
    expect(changed.filter(({ publisher }) => publisher !== 'Flood')).toHaveLength(sample.length);
  });
});
