import type { NewsStory } from '@visual-ai-answer/contract';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startFeedStandIn, type Script } from '../../../testing/feed-stand-in.ts';
import { sampleNews } from '../../../testing/sample-news.ts';
import { startServer } from '../../../testing/server.ts';
import { queryOf } from '../../engine/retrieve/query.ts';
import { DAY } from '../../base/time.ts';

const patiently = { timeout: 30_000 };

async function start(settings: Record<string, string | undefined>) {
  const server = await startServer(settings);
  onTestFinished(server.close);
  const user = await server.signIn();
  return { server, user, stories: () => user.json<NewsStory[]>('/news') };
}

async function startWith(scripts: Record<string, Script>, settings: Record<string, string> = {}) {
  const feeds = await startFeedStandIn(scripts);
  onTestFinished(feeds.close);
  const started = await start({ ...feeds.settings, ...settings });
  await expect.poll(async () => (await started.stories())[0]?.outlets, patiently).toBe(3);
  return { feeds, ...started };
}

describe('polling', () => {
  it('has no stories without feeds, and shows them only to a user', async () => {
    const { server, stories } = await start({});
    expect(await stories()).toEqual([]);
    expect((await server.anonymous.get('/news')).status).toBe(401);
  });

  it('serves the sound feeds beside dead, slow, huge and malformed ones, and says what is wrong', async () => {
    const faults = { a: 'hang', b: 'reset', c: 'status-500', d: 'html', e: 'cut-off', f: 'endless' } as const;
    const { server, stories } = await startWith({ ...faults, ...sampleNews });
    const [first, ...rest] = await stories();
    expect(rest).toHaveLength(1);
    expect((await server.anonymous.get(first?.imageUrl ?? '')).headers.get('content-type')).toBe('image/jpeg');
    for (const fault of [
      '/b could not be reached',
      '/c replied with status 500',
      '/d sent something',
      '/f sent more than',
    ]) {
      await expect.poll(() => server.logs.join(), patiently).toContain(fault);
    }
  });

  it('asks conditionally, takes in what is new, and keeps what a failing feed gave', async () => {
    const { feeds, stories } = await startWith(sampleNews, { NEWS_POLL_SECONDS: '0.1' });
    const [before] = await stories();
    await expect
      .poll(() => feeds.requests.find(({ status }) => status === 304)?.headers, patiently)
      .toMatchObject({ 'if-none-match': expect.any(String), 'if-modified-since': expect.any(String) });

    feeds.set('Coast Courier', 'status-500');
    feeds.set('Daily Beacon', [{ title: 'Comet visible to the naked eye', hoursAgo: 0 }]);
    await expect.poll(stories, patiently).toHaveLength(3);
    expect((await stories())[0]).toMatchObject({ id: before?.id, outlets: 3 });
  });

  it('leaves a feed alone for as long as its publisher asks', async () => {
    const scripts = { ...sampleNews, Busy: 'wait-an-hour', Gone: 'gone' } as const;
    const { server, feeds } = await startWith(scripts, { NEWS_POLL_SECONDS: '0.1' });
    const asked = (name: string) => feeds.requests.filter(({ publisher }) => publisher === name).length;
    await expect.poll(() => asked('Daily Beacon'), patiently).toBeGreaterThan(2);
    expect([asked('Busy'), asked('Gone')]).toEqual([1, 1]);

    server.skipTime(DAY / 12);
    await expect.poll(() => asked('Busy'), patiently).toBe(2);
    expect(asked('Gone')).toBe(1);
  });

  it('stops showing stories as they age, and then deletes them', async () => {
    const { server, stories } = await startWith(sampleNews, { NEWS_POLL_SECONDS: '0.1' });
    server.skipTime(2 * DAY);
    expect(await stories()).toEqual([]);
    server.skipTime(6 * DAY);
    const articles = server.services.platform.db.selectFrom('news_articles').select('id');
    await expect.poll(() => articles.execute(), patiently).toEqual([]);
  });

  it('serves stories and evidence from a server that did not poll them', async () => {
    const { server, stories } = await startWith(sampleNews);
    const polled = await stories();
    await server.stop();
    const other = await start({ ...server.settings, NEWS_FEEDS: undefined });
    expect(await other.stories()).toEqual(polled);
    const question = queryOf('Port Selwyn ferry');
    await expect.poll(() => other.server.services.news.provider.search(question), patiently).not.toEqual([]);
  });

  it('drops the articles of a feed that is no longer named', async () => {
    const { server, feeds } = await startWith(sampleNews);
    await server.stop();
    const { stories } = await start({ ...server.settings, NEWS_FEEDS: feeds.settings.NEWS_FEEDS.split(',').at(-1) });
    await expect.poll(stories, patiently).toMatchObject([{ publisher: 'Daily Beacon', outlets: 1 }]);
  });
});

describe('as evidence', () => {
  it('gives the reports that a question is about, and nothing for any other', async () => {
    const { server, stories } = await startWith(sampleNews);
    const [crash] = await stories();
    const today = new Date().toLocaleDateString('en', { dateStyle: 'long', timeZone: 'UTC' });
    const search = (text: string) => server.services.news.provider.search(queryOf(text));

    for (const text of [
      'what happened to the ferry in port selwyn',
      'How many were wounded in the ferry crash?',
      'latest on the Marigold',
      `Port Selwyn ferry crash ${today}`,
    ]) {
      expect((await search(text))[0], text).toMatchObject({ story: crash, date: expect.stringMatching(/Z$/) });
    }
    for (const text of [
      'What’s in the news today?',
      'top stories',
      'whats going on in the world',
      'current events',
      `top news ${today}`,
      'las últimas noticias de hoy',
    ]) {
      expect(await search(text), text).toHaveLength(2);
    }
    for (const text of ['how tall is the tallest mountain', 'what is a ferry', 'latest on the ferry crash in Norway']) {
      expect(await search(text), text).toEqual([]);
    }
  });

  it('shows a story card in the answer to a question about it', async () => {
    const { user, stories } = await startWith(sampleNews);
    const { answer } = await user.ask('What is the latest on the Port Selwyn ferry crash?');
    expect(answer.blocks).toContainEqual(expect.objectContaining({ type: 'story', payload: (await stories())[0] }));
    expect(answer.sources.map(({ publisher }) => publisher)).toContain('Daily Beacon');
  });

  it('answers "what is in the news" with the top stories, which share no word with it', async () => {
    const { user, stories } = await startWith(sampleNews);
    const { answer } = await user.ask('What’s in the news today?');
    expect(answer.blocks).toContainEqual(expect.objectContaining({ type: 'story', payload: (await stories())[0] }));
  });
});
