import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startFeedStandIn } from '../../../testing/feed-stand-in.ts';
import { sampleNews } from '../../../testing/sample-news.ts';
import { startServer } from '../../../testing/server.ts';

let feeds, server, ana;
beforeAll(async () => {
  const quake = {
    title: 'Earthquake shakes Chile',
    summary: 'A strong earthquake shook northern Chile overnight.',
    hoursAgo: 1,
  };
  feeds = await startFeedStandIn({ ...sampleNews, 'Andes Post': [quake] });
  server = await startServer(feeds.settings);
  ana = await server.signIn();
  await vi.waitUntil(async () => (await (await ana.get('/news')).text()).includes(quake.title), 30_000);
});
afterAll(() => Promise.all([server.close(), feeds.close()]));

test.each([
  'any news today?',
  'whats going on in the world',
  'what happened in chile',
  'whats the latest on the chile earthquake',
])('without a model, "%s" opens with a report', async (question) => {
  const { blocks, sources } = (await ana.ask(question)).answer;
  expect(blocks[0].payload.quote).toBe(true);
  expect([...Object.keys(sampleNews), 'Andes Post']).toContain(sources[blocks[0].sourceRefs[0] - 1].publisher);
  expect(blocks.map(({ type }) => type)).toContain('story');
});
