import { expect, it } from 'vitest';
import { rssOf } from '../../../testing/feed-stand-in.ts';
import { sampleNews } from '../../../testing/sample-news.ts';
import { readFeed } from '../../engine/feeds/read-feed.ts';
import { compileEdition } from './stories/edition.ts';
import { keyTermsOf } from './stories/roles.ts';
import { StoryIndex } from './story-index.ts';

const now = Date.parse('2027-01-06T12:00:00Z');
const earlier = {
  title: 'Union warns of cuts to maintenance',
  summary: 'Its members crew the Port Selwyn ferry.',
  hoursAgo: 140,
};
const feeds = {
  ...sampleNews,
  Wire: [earlier],
  Diario: [{ title: 'La huelga de los trenes deja a miles sin servicio' }],
};
const arrived = Object.entries(feeds).flatMap(([publisher, items]) => {
  const body = Buffer.from(rssOf(publisher, items, now));
  return readFeed({ url: `https://feeds.example/${publisher}`, body, contentType: '', now }).reports;
});
const { changed } = compileEdition({ stored: [], arrived, feeds: arrived.map(({ feed }) => feed), now });
const index = await StoryIndex.of(changed, 'en');

it.each([
  [{ preferences: {} }, 'en'],
  [{ preferences: {}, locale: 'es-MX' }, 'es'],
  [{ preferences: {}, locale: 'ja-JP' }, 'en'],
  [{ preferences: { language: 'es' }, locale: 'en-GB' }, 'es'],
  [{ preferences: { language: 'es', news: { language: 'en' } }, locale: 'es' }, 'en'],
])('gives %j stories in %s alone', (reader, language) => {
  expect(new Set(index.home(reader, new Date(now)).map(({ lead }) => lead.language))).toEqual(new Set([language]));
});

it('finds an earlier story by a story’s key terms', () => {
  const { id } = index.home({ preferences: {} }, new Date(now))[0];
  const terms = keyTermsOf(changed.filter(({ storyId }) => storyId === id));
  expect(index.articles.search({ terms, names: [], aboutNow: true, besidesStory: id }, now)).toEqual([
    changed.find(({ title }) => title === earlier.title).id,
  ]);
});
