import { expect, it } from 'vitest';
import { rssOf, type FeedItem } from '../../../../testing/feed-stand-in.ts';
import { readFeed } from '../../../engine/feeds/read-feed.ts';
import { SourceList } from '../../../engine/retrieve/source-list.ts';
import { findingOf } from '../passage.ts';
import { withRoles } from '../stories/roles.ts';
import { storyOf } from '../stories/story.ts';
import { quotedPoints, withUntoldCounts } from './quotes.ts';
import { listedArticles, mainReports, turningPoints } from './selection.ts';

const report = { title: 'Ferry hits the pier at Port Selwyn', hoursAgo: 3 };
const column = { title: 'Our ferries are a disgrace', link: 'https://harbour.example/opinion/ferries', hoursAgo: 2 };
const advice = { title: 'How to get a refund for your ferry ticket', hoursAgo: 1 };

function storyFrom(items: FeedItem[]) {
  const body = Buffer.from(rssOf('Harbour', items));
  const { reports } = readFeed({ url: 'https://harbour.example/rss', body, contentType: '', now: Date.now() });
  return storyOf(withRoles(reports, 'ferry'));
}

function toldBy(items: FeedItem[]) {
  const story = storyFrom(items);
  return [turningPoints(story), mainReports(story)].map((articles) => articles.map(({ title }) => title));
}

function firstQuote(items: FeedItem[]) {
  const [story, sources] = [storyFrom(items), new SourceList(() => undefined)];
  sources.add(listedArticles(story).map(findingOf));
  return quotedPoints(mainReports(story), sources)[0].text;
}

it('keeps opinion and advice out of the timeline and the key points, unless there is nothing else', () => {
  expect(toldBy([report, column, advice])).toEqual([[report.title], [report.title]]);
  expect(toldBy([column])).toEqual([[column.title], [column.title]]);
});

it('quotes the latest toll first, and takes no span of time for one', () => {
  const titles = ['Quake kills 90', 'Quake toll rises to at least 181', 'Woman rescued 36 hours after quake'];
  expect(firstQuote(titles.map((title, place) => ({ title, hoursAgo: 9 - place })))).toContain('181');
});

it('adds no toll that a much later report has overtaken', () => {
  const [early, late] = [
    { ...storyFrom([{ title: 'Quake kills 181', hoursAgo: 20 }]).lead, publisher: 'Wire' },
    storyFrom([{ title: 'Quake toll rises to 240' }]).lead,
  ];
  expect(withUntoldCounts([late, early], 'Rescuers dig on.')).toEqual([late]);
  expect(withUntoldCounts([late, early], 'The toll is 240.')).toEqual([]);
});

it('keeps a summary under the headline that says who it is about', () => {
  expect(firstQuote([{ title: 'Mayor Ada Lind resigns', summary: 'She is leaving in May.' }])).toBe(
    '**Harbour:** Mayor Ada Lind resigns. She is leaving in May. [1]',
  );
});

it('takes a count in words for one', () => {
  expect(firstQuote([{ title: 'Crash injures 20', hoursAgo: 5 }, { title: 'Two die after crash' }])).toContain('Two');
});
