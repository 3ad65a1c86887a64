import { isNewTo } from '@visual-ai-answer/contract';
import { afterAll, expect, it } from 'vitest';
import { startFeedStandIn } from '../../../testing/feed-stand-in.ts';
import { sampleNews } from '../../../testing/sample-news.ts';
import { startServer } from '../../../testing/server.ts';

const patiently = { timeout: 30_000 };
const feeds = await startFeedStandIn({
  ...sampleNews,
  Ledger: [
    { title: 'Tea exports from Kenya double', link: 'https://ledger.example/business/tea', hoursAgo: 9 },
    { title: 'Chip makers merge', link: 'https://ledger.example/tech/chips', hoursAgo: 8 },
  ],
  Diario: [{ title: 'La huelga de los trenes deja a miles de viajeros sin servicio', hoursAgo: 7 }],
  Wire: [],
});
const server = await startServer({ ...feeds.settings, NEWS_POLL_SECONDS: '0.1' });
afterAll(() => Promise.all([server.close(), feeds.close()]));

async function signIn(name) {
  const user = await server.signIn(`${name}@example.com`);
  const stories = () => user.json('/news');
  await expect
    .poll(async () => (await stories()).map(({ outlets }) => outlets >= 3), patiently)
    .toEqual([true, false, false, false, false]);
  return {
    user,
    stories,
    titles: async () => (await stories()).map(({ title }) => title),
    change: (news) => user.patch('/me', { preferences: { news } }),
  };
}

it('keeps Home to the chosen topics and language, and puts the region first', async () => {
  const { user, titles, change } = await signIn('chooser');
  expect(await user.json('/news/choices')).toMatchObject({
    languages: [{ code: 'en' }, { code: 'es', name: 'español' }],
    topics: ['world', 'business', 'technology'],
    regions: ['africa'],
  });
  await change({ topics: ['business', 'technology'] });
  expect(await titles()).toEqual(['Chip makers merge', 'Tea exports from Kenya double']);
  await change({ region: 'africa' });
  expect(await titles()).toEqual(['Tea exports from Kenya double', 'Chip makers merge']);
  await change({ topics: [], language: 'es' });
  expect(await titles()).toEqual([expect.stringContaining('huelga')]);
  expect((await change({ topics: ['gossip'] })).status).toBe(400);
});

it('leaves a hidden publisher out of cards and pages, a cached one too, for that user alone', async () => {
  const { user, stories, change } = await signIn('hider');
  const page = { kind: 'news', storyId: (await stories())[0].id };
  await user.answer(page);
  await change({ hide: ['Harbour Times'] });
  expect((await stories())[0]).toMatchObject({ outlets: 2, imageUrl: null });
  expect(JSON.stringify([await stories(), (await user.answer(page)).answer])).not.toContain('Harbour Times');
  expect((await (await signIn('other')).stories())[0].outlets).toBe(3);
});

it('finds the stories of a followed subject, country or section', async () => {
  const { user, change } = await signIn('topics');
  for (const title of ['ferries', 'Kenyan', 'Tech', 'volcanoes'])
    await change({ follow: { kind: 'topic', id: title.toLowerCase(), title, seenAt: new Date().toISOString() } });
  expect((await user.json('/news/following')).map(({ stories }) => stories.map(({ title }) => title))).toEqual([
    [expect.stringContaining('Port Selwyn')],
    ['Tea exports from Kenya double'],
    ['Chip makers merge'],
    [],
  ]);
});

it('finds a followed story again when its id has gone to another story, or is gone with its headline', async () => {
  const { user, stories, change } = await signIn('regrouped');
  const [crash, other] = await stories();
  const follow = { kind: 'story', seenAt: new Date().toISOString() };
  await change({ follow: { ...follow, id: other.id, title: crash.title } });
  await change({ follow: { ...follow, id: 'expired', title: 'Port Selwyn ferry rams pier' } });
  await change({ follow: { ...follow, id: 'over', title: 'Comet passes Jupiter' } });
  const following = await user.json('/news/following');
  expect(following.map((each) => each.stories[0]?.id)).toEqual([crash.id, crash.id, undefined]);
});

it('ends the cached page with a new report, and counts one that comes late as new, but not with a look', async () => {
  const { user, stories, change } = await signIn('follower');
  const [before] = await stories();
  const page = { kind: 'news', storyId: before.id };
  const look = { id: before.id, title: before.title, seenAt: (await user.answer(page)).answer.createdAt };
  await change({ follow: { kind: 'story', ...look } });
  await change({ seen: look });
  expect((await user.answer(page)).answer.cachedAt).toBeDefined();

  feeds.set('Wire', [{ title: 'Two die after Port Selwyn ferry crash', hoursAgo: 0.5 }]);
  await expect.poll(async () => (await stories())[0].outlets, patiently).toBe(4);
  expect((await stories())[0].version).not.toBe(before.version);
  const { answer } = await user.answer(page);
  expect(answer.cachedAt).toBeUndefined();
  expect(JSON.stringify(answer.blocks)).toContain('Two die');
  const [followed] = await user.json('/news/following');
  expect(followed.stories[0].arrivals.filter((at) => isNewTo(look, at))).toHaveLength(1);
});
