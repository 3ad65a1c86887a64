import { expect, it } from 'vitest';
import { rssOf } from '../../../../testing/feed-stand-in.ts';
import { SourceList } from './report-list.ts';
import { readFeed } from '../feeds/read-feed.ts';
import { passageOf } from '../passage.ts';
import { withRoles } from '../stories/roles.ts';
import { quotedPoints } from './quoted-points.ts';

function reportsOf(publisher: string, summaries: string[]) {
  const items = summaries.map((summary, index) => ({ title: `Selwyn ferry strike, day ${index}`, summary }));
  const body = Buffer.from(rssOf(publisher, items));
  return readFeed({ url: 'https://feeds.example/rss', body, contentType: '', now: Date.now() }).reports;
}

it('does not let one busy outlet supply every key point', () => {
  const busy = reportsOf('Harbour', [
    'The ferry strike closed northern routes.',
    'The ferry strike angered island farmers.',
    'The ferry strike delayed medical supplies.',
    'The ferry strike emptied coastal hotels.',
    'The ferry strike doubled airline fares.',
  ]);
  const articles = withRoles(
    [...busy, ...reportsOf('Beacon', ['Union leaders rejected a revised pay offer.'])],
    'ferry',
  );
  const sources = new SourceList();
  for (const article of articles) sources.add(passageOf(article));
  const outlets = quotedPoints(articles, articles, sources).map(({ text }) => /\w+/.exec(text)?.[0]);
  expect(outlets).toEqual(['Harbour', 'Beacon', 'Harbour', 'Harbour']);
});
