import { expect, it } from 'vitest';
import { rssOf, type FeedItem } from '../../../../testing/feed-stand-in.ts';
import { readFeed } from '../feeds/read-feed.ts';
import { withRoles } from '../stories/roles.ts';
import { storyOf } from '../stories/story.ts';
import { reading, turningPoints } from './selection.ts';

const report = { title: 'Ferry hits the pier at Port Selwyn', hoursAgo: 3 };
const column = { title: 'Our ferries are a disgrace', link: 'https://harbour.example/opinion/ferries', hoursAgo: 2 };
const advice = { title: 'How to get a refund for your ferry ticket', hoursAgo: 1 };

function toldBy(items: FeedItem[]) {
  const body = Buffer.from(rssOf('Harbour', items));
  const { reports } = readFeed({ url: 'https://harbour.example/rss', body, contentType: '', now: Date.now() });
  const story = storyOf(withRoles(reports, 'ferry'));
  return story && [turningPoints(story), reading(story)].map((articles) => articles.map(({ title }) => title));
}

it('keeps opinion and advice out of the timeline and the key points, unless there is nothing else', () => {
  expect(toldBy([report, column, advice])).toEqual([[report.title], [report.title]]);
  expect(toldBy([column])).toEqual([[column.title], [column.title]]);
});
