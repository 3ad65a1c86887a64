import { randomUUID } from 'node:crypto';
import {
  keyPointsBlockId,
  type Answer,
  type BlockOf,
  type BlockType,
  type NewsStory,
} from '@visual-ai-answer/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startFeedStandIn } from '../../../testing/feed-stand-in.ts';
import { startModelStandIn, type ModelStandIn } from '../../../testing/model-stand-in.ts';
import { sampleNews } from '../../../testing/sample-news.ts';
import { startServer, type SignedIn, type TestServer } from '../../../testing/server.ts';
import { HOUR, MINUTE } from '../../base/time.ts';

const eruption = {
  title: 'Volcano erupts in Iceland',
  summary: 'Lava is flowing towards the *empty* coast of Iceland.',
};

function blockOf<Type extends BlockType>({ blocks }: Answer, type: Type) {
  return blocks.find((block): block is BlockOf<Type> => block.type === type);
}
const keyPointsOf = (answer: Answer) => blockOf(answer, 'text')?.payload.text.split('\n');

/** Starts a server on the sample feeds for the tests of one `describe`. */
function useNews(settings: () => Record<string, string> = () => ({})) {
  const news = {} as {
    server: TestServer;
    user: SignedIn;
    stories: NewsStory[];
    page: { kind: 'news'; storyId?: string };
  };
  beforeAll(async () => {
    const feeds = await startFeedStandIn({ ...sampleNews, Wire: [eruption], Echo: [{ ...eruption, hoursAgo: 0.5 }] });
    news.server = await startServer({ ...feeds.settings, ...settings() });
    news.user = await news.server.signIn();
    const arrived = news.server.services.platform.db.selectFrom('news_feeds').select('id');
    while ((await arrived.execute()).length < 5) await news.user.get('/news');
    news.stories = await news.user.json<NewsStory[]>('/news');
    news.page = { kind: 'news', storyId: news.stories[0]?.id };
    return () => Promise.all([news.server.close(), feeds.close()]);
  });
  return news;
}

describe('a story page without a model', () => {
  const news = useNews();

  it('has a dated timeline, quoted key points and coverage by publisher', async () => {
    const { answer } = await news.user.answer(news.page);
    expect(answer).toMatchObject({
      status: 'complete',
      title: news.stories[0]?.title,
      notices: [{ code: 'no-model' }],
    });
    expect(answer.blocks.flatMap(({ title }) => title ?? []).slice(0, 4)).toEqual([
      'Story so far',
      'Key points',
      'Where outlets differ',
      'Full coverage',
    ]);

    const events = blockOf(answer, 'timeline')?.payload.events ?? [];
    expect(events.map(({ detail }) => detail)).toEqual([
      'Harbour Times',
      'Harbour Times',
      'Coast Courier',
      'Daily Beacon',
    ]);
    expect(events.map(({ date }) => Math.round((Date.now() - Date.parse(date)) / HOUR))).toEqual([28, 5, 4, 2]);
    const outlets = blockOf(answer, 'coverage')?.payload.outlets;
    expect(outlets?.map(({ publisher, articles }) => `${publisher} ${articles.length}`)).toEqual([
      'Daily Beacon 1',
      'Coast Courier 1',
      'Harbour Times 2',
    ]);

    const claims = blockOf(answer, 'text')?.claims ?? [];
    expect(claims.length).toBeGreaterThan(2);
    for (const { text, support } of claims) {
      const source = answer.sources.find(({ n }) => n === support[0]?.n);
      expect(text).toBe(
        `**${source?.publisher}:** ${source?.passage.slice(...(support[0]?.marks[0] ?? []))} [${source?.n}]`,
      );
    }
  });

  it('gives both figures, attributed and timed, when two outlets say 12 hurt and one says 20', async () => {
    const { answer } = await news.user.answer({ ...news.page, timeZone: 'Asia/Tokyo', refresh: true });
    const row = (label: string, figure: number) => ({
      label,
      cells: [
        { text: expect.stringMatching(`^${figure} \\[\\d\\]$`) },
        { text: expect.stringMatching(/^\d+ \w+, \d\d:\d\d GMT\+9$/) },
      ],
    });
    expect(blockOf(answer, 'comparison')?.payload).toMatchObject({
      columns: ['Injured', 'Reported'],
      rows: [row('Harbour Times', 12), row('Coast Courier', 12), row('Daily Beacon', 20)],
    });
  });

  it('lists a syndicated copy without counting it, keeps a feed’s text as text, and adds background', async () => {
    const story = news.stories.find(({ title }) => title === eruption.title);
    const { answer } = await news.user.answer({ kind: 'news', storyId: story?.id });
    expect(blockOf(answer, 'timeline')?.payload.events).toHaveLength(1);
    expect(blockOf(answer, 'coverage')?.payload.outlets[1]).toMatchObject({
      publisher: 'Echo',
      articles: [{ syndicated: true }],
    });
    expect(keyPointsOf(answer)?.[0]).toContain('\\*empty\\*');
    expect(answer.blocks.find(({ title }) => title === 'Background')?.payload).toMatchObject({
      text: expect.stringContaining('Iceland'),
    });
    expect(answer.suggestions).toContain('Tell me about Iceland');
  });

  it('refuses an unknown story, and stores nothing for it', async () => {
    const id = randomUUID();
    expect((await news.user.post('/answers', { id, kind: 'news', storyId: 'unknown' })).status).toBe(404);
    expect((await news.user.get(`/answers/${id}`)).status).toBe(404);
  });

  it('is cached for an hour', async () => {
    await news.user.answer({ ...news.page, refresh: true });
    news.server.skipTime(59 * MINUTE);
    expect((await news.user.answer(news.page)).answer.cachedAt).toBeDefined();
    news.server.skipTime(2 * MINUTE);
    expect((await news.user.answer(news.page)).answer.cachedAt).toBeUndefined();
  });
});

describe('a story page with a model', () => {
  let model: ModelStandIn;
  beforeAll(async () => void (model = await startModelStandIn()));
  afterAll(() => model.close());
  const news = useNews(() => ({ MODEL_URL: model.url }));
  const build = () => news.user.answer({ ...news.page, refresh: true });
  const [closed, steering] = [
    'The harbour stays closed until Friday.',
    'Investigators are examining the steering of the Marigold.',
  ];

  it('sends the timeline, the coverage and then quotes while a slow model is silent, and calls it once', async () => {
    model.play({ reply: `- ${closed} [1]` });
    const [gate, calls] = [model.hold(0), model.requests.length];
    const stream = await news.user.open({ ...news.page, refresh: true });
    await stream.until(({ type }) => type === 'coverage');
    expect(stream.events.map(({ type }) => type)).toContain('timeline');
    await stream.until((event) => event.type === 'text' && event.payload.text.includes('**Daily Beacon:**'));
    gate.release();
    await stream.all();
    expect(keyPointsOf(await news.user.json<Answer>(`/answers/${stream.id}`))?.[0]).toContain(`- ${closed}`);
    expect(model.requests).toHaveLength(calls + 1);
  });

  it.each([
    ['bullets', `Here are the key points:\n\n- ${closed} [1]\n- Repairs will cost $9 million. [1]\n- ${steering} [9]`],
    ['numbers', `## Key points\n1. ${closed} [1]\n2. Repairs will cost $9 million [1].\n3. ${steering}`],
    ['prose', `${closed} [1] Repairs will cost $9 million. [1] ${closed} [1] ${steering} [1]`],
  ])('shows only the points that a source bears out, given as %s', async (_, reply) => {
    model.play({ reply });
    const { answer, events } = await build();
    const numberOf = (words: string) => answer.sources.find(({ passage }) => passage.includes(words))?.n;
    expect(keyPointsOf(answer)?.map((point) => point.replace(/ (?=\[)/, ''))).toEqual([
      `- ${closed}[${numberOf('Friday')}]`,
      `- ${steering}[${numberOf('steering')}]`,
    ]);
    expect(JSON.stringify(events)).not.toContain('million');
  });

  it.each([
    ['says nothing that holds', { reply: 'Bananas are yellow. [1]' }, { type: 'done', status: 'complete' }],
    ['is overloaded', { fault: 429 as const }, { type: 'error', code: 'busy' }],
  ])('quotes the outlets when the model %s', async (_, script, ending) => {
    model.play(script);
    const { answer, final } = await build();
    expect(final).toMatchObject(ending);
    expect(answer.blocks.find(({ id }) => id === keyPointsBlockId)?.claims?.length).toBeGreaterThan(2);
  });

  it('answers a follow-up from the story’s reports, though it does not name the story', async () => {
    model.play({ reply: `${closed} [1]` });
    const { id } = await build();
    const { answer } = await news.user.ask('How many people were hurt?', { parentId: id });
    expect(answer.sources[0]?.passage).toMatch(/hurt|injur/);
    expect(model.requests.at(-1)?.prompt).toContain('20 injured');
  });

  it('answers its own suggestion, "What is the latest on this?", with the newest report', async () => {
    model.play({ reply: `${closed} [1]` });
    const { id, answer: page } = await build();
    const { answer, events } = await news.user.ask(page.suggestions[0] ?? '', { parentId: id });
    expect(answer.sources[0]?.publisher).toBe('Daily Beacon');
    expect(JSON.stringify(events.filter(({ type }) => type === 'text'))).toContain('leaves 20 injured');
    expect(blockOf(answer, 'story')).toBeUndefined();
  });
});

describe('a follow-up without a model', () => {
  const news = useNews();

  it.each([
    ['ferry', 'how many were hurt?', 'leaves 20 injured'],
    ['ferry', 'how many children were hurt?', 'None of the sources'],
    ['volcano', 'Tell me about Iceland', 'Iceland is a country'],
  ])('on the %s answers %j', async (subject, question, opening) => {
    const storyId = news.stories.find(({ title }) => title.toLowerCase().includes(subject))?.id;
    const { id } = await news.user.answer({ kind: 'news', storyId });
    const { answer } = await news.user.ask(question, { parentId: id });
    expect(blockOf(answer, 'text')?.payload.text).toContain(opening);
  });
});
