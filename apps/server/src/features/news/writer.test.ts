import { randomUUID } from 'node:crypto';
import { keyPointsBlockId, withoutCitations } from '@visual-ai-answer/contract';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { sampleStoryReply, startSampleStory } from '../../../testing/sample-story.ts';
import { startServer } from '../../../testing/server.ts';
import { HOUR, MINUTE } from '../../base/time.ts';
import { secondOpinionInstructions } from '../../engine/verify/second-opinion.ts';

const eruption = {
  title: 'Volcano erupts in Iceland',
  summary: 'Lava is flowing towards the *empty* coast of Iceland.',
};
const closed = 'The harbour stays closed until Friday.';

const blockOf = ({ blocks }, id) => blocks.find((block) => block.id === id);
const keyPointsOf = (answer) => withoutCitations(blockOf(answer, keyPointsBlockId).payload.text).split('\n');
const titlesOf = ({ blocks }) => blocks.flatMap(({ type, title }) => (type === 'photo' ? [] : title));

/** Starts a server on the sample story for the tests of one `describe`. */
function useNews(script?, settings = {}) {
  const news = {};
  beforeAll(async () => {
    const sample = await startSampleStory({ Wire: [eruption], Echo: [{ ...eruption, hoursAgo: 0.5 }] });
    const model = script && (await startModelStandIn(script));
    const server = await startServer({ ...sample.settings, MODEL_URL: model?.url, ...settings });
    const user = await server.signIn();
    const arrived = server.services.platform.db.selectFrom('news_feeds').select('id');
    await vi.waitUntil(async () => (await arrived.execute()).length === 5, { timeout: 60_000 });
    await server.services.model.known;
    const stories = await user.json('/news');
    const page = { kind: 'news', storyId: stories[0].id };
    const build = (more = {}) => user.answer({ ...page, refresh: true, ...more });
    Object.assign(news, { sample, model, server, user, stories, page, build });
    return () => Promise.all([server.close(), sample.close(), model?.close()]);
  });
  return news;
}

describe('without a model', () => {
  const news = useNews();

  it('gives dated headlines, each outlet’s figure in its own words, and coverage by publisher', async () => {
    const { answer } = await news.build();
    expect(answer).toMatchObject({ status: 'complete', title: news.stories[0].title, notices: [{ code: 'no-model' }] });
    expect(titlesOf(answer)).toEqual(['Key points', 'Story so far', 'Full coverage']);
    const { events } = blockOf(answer, 'timeline').payload;
    expect(events.map(({ date }) => Math.round((Date.now() - Date.parse(date)) / HOUR))).toEqual([28, 5, 4, 2]);
    expect(
      blockOf(answer, 'coverage').payload.outlets.map((each) => `${each.publisher} ${each.articles.length}`),
    ).toEqual(['Daily Beacon 1', 'Coast Courier 1', 'Harbour Times 2']);

    expect(keyPointsOf(answer).join()).toMatch(/Daily Beacon:[^:]*20 injured.*Coast Courier:[^:]*injures 12/);
    for (const { text, support } of blockOf(answer, keyPointsBlockId).claims) {
      const source = answer.sources.find(({ n }) => n === support[0].n);
      expect(text).toBe(`**${source.publisher}:** ${source.passage.slice(...support[0].marks[0])} [${source.n}]`);
    }
  });

  it('lists a syndicated copy without counting it, and keeps a feed’s text as text', async () => {
    const { answer } = await news.build({ storyId: news.stories.find(({ title }) => title === eruption.title).id });
    expect(blockOf(answer, 'timeline').payload.events).toHaveLength(1);
    expect(blockOf(answer, 'coverage').payload.outlets[1]).toMatchObject({
      publisher: 'Echo',
      articles: [{ syndicated: true }],
    });
    expect(keyPointsOf(answer)[0]).toContain('\\*empty\\*');
  });

  it('gives a follow-up all the page’s reports', async () => {
    const { id, answer: page } = await news.build();
    const { answer } = await news.user.ask('What does the Daily Beacon say?', { parentId: id });
    expect(answer.sources[0].publisher).toBe('Daily Beacon');
    expect(answer.sources.map(({ url }) => url)).toEqual(expect.arrayContaining(page.sources.map(({ url }) => url)));
  });

  it('refuses an unknown story, and stores nothing for it', async () => {
    const id = randomUUID();
    expect((await news.user.post('/answers', { id, kind: 'news', storyId: 'unknown' })).status).toBe(404);
    expect((await news.user.get(`/answers/${id}`)).status).toBe(404);
  });

  it('is cached for an hour', async () => {
    await news.build();
    news.server.skipTime(59 * MINUTE);
    expect((await news.user.answer(news.page)).answer.cachedAt).toBeDefined();
    news.server.skipTime(2 * MINUTE);
    expect((await news.user.answer(news.page)).answer.cachedAt).toBeUndefined();
  });
});

describe('with a model', () => {
  const news = useNews({});
  const play = (reply, opinion = '') =>
    news.model.play({
      reply: (request) => {
        if (request.prompt.includes(secondOpinionInstructions)) return opinion || 'None.';
        return typeof reply === 'function' ? reply(request) : reply;
      },
    });

  it('sends headlines and coverage before the model writes, and then fills in what the articles bear out', async () => {
    play(sampleStoryReply);
    const gate = news.model.hold(0);
    const stream = await news.user.open({ ...news.page, timeZone: 'Asia/Tokyo' });
    await stream.until(({ type }) => type === 'coverage');
    expect(stream.events.map(({ type }) => type)).toContain('timeline');
    gate.release();
    await stream.all();
    const answer = await news.user.json(`/answers/${stream.id}`);

    expect(titlesOf(answer)).toEqual([
      'Key points',
      'Story so far',
      'Where outlets differ',
      'Background',
      'Full coverage',
    ]);
    expect(keyPointsOf(answer)).toEqual([
      '- The Marigold struck the north pier in thick fog with 140 people on board.',
      '- Three of the Marigold passengers needed surgery, the hospital said.',
      `- ${closed}`,
    ]);
    expect(JSON.stringify(stream.events)).not.toContain('million');
    expect(blockOf(answer, 'timeline').payload.events.map(({ label }) => withoutCitations(label))).toEqual([
      'Inspectors warned that the steering of the Marigold was worn.',
      'Selwyn Lines suspended all sailings after the crash.',
    ]);
    const { columns, rows } = blockOf(answer, 'difference-1').payload;
    expect(columns).toEqual(['People injured', 'Reported']);
    expect(rows.map(({ label, cells }) => [label, withoutCitations(cells[0].text), cells[0].bar])).toEqual([
      ['Harbour Times', 'Twelve', 0.6],
      ['Coast Courier', '12', 0.6],
      ['Daily Beacon', '20', 1],
    ]);
    expect(rows[0].cells[1].text).toMatch(/^\d+ \w+, \d\d:\d\d GMT\+9$/);
    expect(blockOf(answer, 'background-1').payload.text).toMatch(/^A rudder is/);
    expect(answer.suggestions).toEqual(['When will sailings resume?']);
  });

  it('reads no article that robots.txt closes, and lists only the search results that it cites', async () => {
    play(sampleStoryReply);
    const titles = (await news.build()).answer.sources.map(({ title }) => title);
    expect(titles).toContain('Ferry fails inspection');
    expect(titles).not.toContain('Selwyn timetables');
    expect(news.sample.web.pageRequests).toContain('/courier');
    expect(news.sample.web.pageRequests).not.toContain('/beacon');
  });

  it.each([
    ['bullets', `Here are the key points:\n\n- ${closed} [3]\n- Repairs will cost $9 million. [1]`],
    ['numbers and another’s citation', `## Key points\n1. ${closed} [1]\n2. Repairs will cost $9 million [1].`],
    ['prose that repeats itself', `${closed} [3] Repairs will cost $9 million. [1] ${closed} [3]`],
    ['bold labels and a list of sources', `- **Point:** ${closed} [3, 9]`],
  ])('reads points given as %s', async (_, reply) => {
    play(reply);
    expect(keyPointsOf((await news.build()).answer)).toEqual([`- ${closed}`]);
  });

  it('keeps a point in other words in its place, once the model has shown the sentence behind it', async () => {
    const opinion = { claim: 1, source: 4, verdict: 'supports', quote: 'Rescue boats are at the scene.' };
    play(`POINT: Emergency vessels have arrived to help. [3, 4]\nPOINT: ${closed} [3]`, JSON.stringify(opinion));
    expect(keyPointsOf((await news.build()).answer)).toEqual([
      '- Emergency vessels have arrived to help.',
      `- ${closed}`,
    ]);
  });

  it('opens with the main headline when the first point does not hold', async () => {
    play(`POINT: A ferry sank off Port Selwyn with 300 dead. [1]\nPOINT: ${closed} [3]`);
    expect(keyPointsOf((await news.build()).answer)).toEqual([
      '- **Daily Beacon:** Ferry crash at Port Selwyn pier leaves 20 injured',
      `- ${closed}`,
    ]);
  });

  it('keeps a point that restates a headline, with no second opinion', async () => {
    const point = 'A ferry has hit the pier in Port Selwyn harbour, according to reports.';
    play(`POINT: ${point} [4]`);
    expect(keyPointsOf((await news.build()).answer)).toEqual([`- ${point}`]);
  });

  it('tells a story of one event as that event, and not as its headlines', async () => {
    const event = 'A passenger ferry struck the north pier in thick fog. [4]';
    play(`POINT: ${closed} [3]\nEVENT: ${new Date(Date.now() - 28 * HOUR).toISOString().slice(0, 10)} | ${event}`);
    expect(blockOf((await news.build()).answer, 'timeline').payload.events).toMatchObject([{ label: event }]);
  });

  it.each([
    ['one figure in two spellings', 'Twelve [3] | 12 [2]'],
    ['a figure that its outlet does not give', '35 [1] | 12 [2]'],
    ['two reports of one outlet', '12 hurt [3] | Rescue boats are at the scene [4]'],
  ])('shows no difference for %s', async (_, accounts) => {
    play(`POINT: ${closed} [3]\nDIFFER: People injured | ${accounts}`);
    expect(titlesOf((await news.build()).answer)).toEqual(['Key points', 'Story so far', 'Full coverage']);
  });

  it('shows a story’s card under an answer that cites one of its reports, and under no other', async () => {
    const ask = async () => (await news.user.ask('Is a volcano erupting in Iceland now?', { refresh: true })).answer;
    play('Lava is flowing towards the empty coast of Iceland.');
    expect((await ask()).blocks).toContainEqual(expect.objectContaining({ type: 'story' }));
    play('I cannot tell.');
    expect((await ask()).blocks.map(({ type }) => type)).not.toContain('story');
  });

  it('gives no town’s population as background', async () => {
    play(`POINT: ${closed} [3]\nBACKGROUND: Glasgow`);
    expect(titlesOf((await news.build()).answer)).not.toContain('Background');
  });

  it.each([
    ['says nothing that holds', { reply: 'Bananas are yellow. [1]' }, { type: 'done', status: 'complete' }],
    ['is overloaded', { fault: 429 }, { type: 'error', code: 'busy' }],
  ])('quotes the outlets when the model %s', async (_, script, ending) => {
    news.model.play(script);
    const { answer, final } = await news.build();
    expect(final).toMatchObject(ending);
    expect(keyPointsOf(answer)).toHaveLength(4);
    expect(titlesOf(answer)).toEqual(['Key points', 'Story so far', 'Full coverage']);
  });

  it('gives a follow-up every report with what was read of it, from a saved story after Clear all', async () => {
    play(sampleStoryReply);
    const { id } = await news.build();
    await news.user.put(`/bookmarks/${id}`);
    await news.user.delete('/history');
    play('Divers found a broken rudder bolt. [2]');
    const { answer } = await news.user.ask('What does the Courier say?', { parentId: id });
    for (const words of ['broken rudder bolt', 'needed surgery', 'Twelve passengers', 'Rescue boats'])
      expect(news.model.requests.at(-1).lastMessage).toContain(words);
    expect(answer.blocks[0].sourceRefs).toEqual([2]);
  });
});

describe('with a small model, a small context and no tools', () => {
  const models = [{ id: 'tiny-1b' }];
  const news = useNews({ models }, { MODEL_CONTEXT_TOKENS: '2048' });

  it('asks only for key points, and adds the counts that they miss', async () => {
    news.model.play({ models, reply: `- ${closed} [3]` });
    const { answer } = await news.build();
    expect(news.model.requests.at(-1).prompt).not.toMatch(/EVENT|Inspectors/);
    expect(keyPointsOf(answer)).toEqual([
      `- ${closed}`,
      expect.stringContaining('20 injured'),
      expect.stringContaining('injures 12'),
    ]);
  });

  it('finds the report of a point that cites none', async () => {
    news.model.play({ models, reply: '- Ferry crash at Port Selwyn pier leaves 20 injured.' });
    expect(keyPointsOf((await news.build()).answer)).toEqual([
      '- Ferry crash at Port Selwyn pier leaves 20 injured.',
      '- **Coast Courier:** Port Selwyn ferry crash injures 12',
    ]);
  });

  it('gives a follow-up every outlet’s report, the one that it names first', async () => {
    const { id } = await news.build();
    await news.user.ask('What does the Coast Courier say?', { parentId: id });
    const { lastMessage } = news.model.requests.at(-1);
    expect(lastMessage).toMatch(/<sources>\n\[2\] Coast Courier[^]*rudder bolt/);
    for (const words of ['needed surgery', 'Twelve passengers', 'Rescue boats']) expect(lastMessage).toContain(words);
  });
});
