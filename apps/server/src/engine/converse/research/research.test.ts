import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { clientOf } from '../../../../testing/client.ts';
import { startModelStandIn } from '../../../../testing/model-stand-in.ts';
import { samplePhoto } from '../../../../testing/sample-pictures.ts';
import { articlePage, startSearchStandIn } from '../../../../testing/search-stand-in.ts';
import { startServer } from '../../../../testing/server.ts';
import { secondOpinionInstructions } from '../../verify/second-opinion.ts';
import { planInWords, writeReportNow } from './instructions.ts';

const question = 'Is the Kessel Bridge worth crossing?';
const deep = { kind: 'ask', text: question, depth: 'deep' };
const verdict = '**Yes**, for the view.';

let model, search, server, ana;
let run = 0;

const topicOf = (query) => query.replace(/\W/g, '').toLowerCase();
const filler = (site) =>
  Array.from({ length: 30 }, (_, at) => `Pier ${site}.${at} stands on a caisson in the sound, well below the tide.`);
/** Each query has eight pages of its own, and only their text has the finding, half-way down. */
const web = (page = {}) => ({
  results: (query) =>
    Array.from({ length: 8 }, (_, site) => ({
      url: `/${run}/${topicOf(query)}/${site}`,
      title: `Survey ${site}`,
      content: `A survey about ${topicOf(query)}.`,
    })),
  pages(path) {
    const [, , topic, site] = path.split('/');
    const text = filler(`${topic?.length}${[...(topic ?? '')].reverse().join('')}${site}`)
      .toSpliced(15, 0, `The finding on ${topic} is number ${site}.`)
      .join('\n');
    return topic && { body: articlePage(`Survey ${site}`, text), ...page[topic] };
  },
});
const searching = (...queries) => ({ toolCalls: [{ name: 'search', input: { queries } }] });
const planning = (...parts) => ({ toolCalls: [{ name: 'research', input: { parts } }] });
const roundOf = ({ body }) => body.messages.filter(({ tool_calls }) => tool_calls).length;
const rounds = (...replies) => ({
  reply: (request) => (request.tools.length > 0 && replies[roundOf(request)]) || verdict,
});
const endless = rounds(...Array.from({ length: 20 }, (_, round) => searching(`tolls${round}`, `winds${round}`)));
const calls = () => model.requests.filter(({ prompt }) => prompt.includes('Today is'));
const partsOf = ({ steps }) => steps.slice(1).map(({ label, status }) => `${label}: ${status}`);
const noticesOf = ({ notices }) => notices.map(({ message }) => message).join(' ');
const pagesRead = () => search.pageRequests.filter((path) => path.startsWith(`/${run}/`));

beforeAll(async () => {
  [model, search] = await Promise.all([startModelStandIn(), startSearchStandIn()]);
  server = await startServer({ MODEL_URL: model.url, SEARXNG_URL: search.url, ASKS_PER_10_MIN: '7' });
});
beforeEach(async () => {
  run++;
  search.set(web());
  model.play(rounds());
  model.requests.length = search.requests.length = 0;
  ana = await server.signIn();
});
afterAll(() => Promise.all([server.close(), model.close(), search.close()]));

async function serverWith(settings) {
  const other = await startServer({ MODEL_URL: model.url, SEARXNG_URL: search.url, ...settings });
  onTestFinished(() => other.close());
  return other;
}
const userOf = async (settings) => (await serverWith(settings)).signIn();

async function ending(stream) {
  await stream.all();
  return ana.json(`/answers/${stream.id}`);
}

describe('the plan', () => {
  test('shows each part as planned, running and done, and one that was never needed as skipped', async () => {
    const first = planning(
      { title: 'What it costs', queries: ['tolls'] },
      { title: 'When it closes' },
      { title: 'Ferries' },
    );
    model.play(rounds(first, planning({ title: 'when it closes', queries: ['winds'] })));
    const { answer, events } = await ana.answer(deep);

    expect(partsOf(answer)).toEqual([
      'First look: done',
      'What it costs: done',
      'When it closes: done',
      'Ferries: skipped',
    ]);
    const states = events
      .filter(({ step }) => step?.label === 'When it closes')
      .map(({ step }) => [step.status, step.pages]);
    expect(states).toEqual([
      ['planned', undefined],
      ['running', undefined],
      ['done', 8],
    ]);
    expect(answer.steps[0]).toMatchObject({ id: 'research', status: 'done', ms: expect.any(Number) });
    expect(answer).toMatchObject({ status: 'complete', notices: [], expiresAt: expect.any(String) });
  });

  test('is made of the queries of a model that only searches, and what it says on the way is left out', async () => {
    const musing = { ...searching('ferries'), text: 'The survey [1] says little, so I will look further.' };
    model.play(rounds({ ...searching('tolls', 'winds'), text: 'Let me look.' }, musing));
    const { answer, events } = await ana.answer(deep);

    expect(partsOf(answer)).toEqual(['First look: done', 'tolls: done', 'winds: done', 'ferries: done']);
    expect(answer.blocks.map(({ payload }) => payload.text)).toEqual([verdict]);
    expect(JSON.stringify(events)).not.toContain('Let me look');
  });
});

describe('the budget', () => {
  test('ends an endless research after 40 pages at most, with every search’s best finding in the context', async () => {
    model.play(endless);
    const { answer } = await ana.answer(deep);
    const { prompt, tools, body } = calls().at(-1);

    expect(tools).toEqual([]);
    for (let round = 0; round < 8; round++) {
      for (const topic of [`tolls${round}`, `winds${round}`]) {
        const wasRead = pagesRead().includes(`/${run}/${topic}/0`);
        expect(
          prompt.includes(wasRead ? `The finding on ${topic} is number 0.` : `A survey about ${topic}.`),
          topic,
        ).toBe(true);
      }
    }
    expect(Buffer.byteLength(prompt) / 3 + body.max_tokens).toBeLessThan(32_000);
    expect(pagesRead().length).toBeGreaterThan(35);
    expect(pagesRead().length).toBeLessThanOrEqual(40);
    expect(answer.status).toBe('complete');
    expect(noticesOf(answer)).toContain('size limit');
  });

  test('keeps all calls together under DEEP_TOKENS', async () => {
    model.play(endless);
    const { answer } = await (await userOf({ DEEP_TOKENS: '100000' })).answer(deep);
    const tokens = calls().map(({ prompt, body }) => Buffer.byteLength(prompt) / 3 + body.max_tokens);

    expect(tokens.length).toBeGreaterThan(1);
    expect(tokens.reduce((sum, count) => sum + count)).toBeLessThan(100_000);
    expect(answer.blocks[0].payload.text).toBe(verdict);
  });

  test('breaks off a search when the time is up, and writes the report', async () => {
    const timers = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => timers.mockRestore());
    search.set(web({ tolls: { heldUntil: new Promise(() => {}) } }));
    model.play(rounds(searching('tolls')));
    const stream = await ana.open(deep);
    await stream.until(({ step }) => step?.label === 'tolls');
    const [timeUp] = timers.mock.calls.find(([, ms]) => ms === 240_000);
    timeUp();

    const answer = await ending(stream);
    expect(answer.blocks[0].payload.text).toBe(verdict);
    expect(noticesOf(answer)).toContain('time limit');
  });

  test('counts as five questions, unless it fails', async () => {
    const statusOf = async (more) => (await ana.post('/answers', { ...deep, id: crypto.randomUUID(), ...more })).status;
    model.play({ fault: 401 });
    expect((await ana.answer(deep)).final.type).toBe('error');
    model.play(rounds());
    await ana.answer(deep);

    expect(await statusOf({ refresh: true })).toBe(429);
    for (const sum of ['1 + 1', '2 + 2']) await ana.ask(sum);
    expect(await statusOf({ text: '3 + 3', depth: 'quick' })).toBe(429);
  });
});

describe('Answer now', () => {
  test('during a search keeps the results that have come, and its report is not cached', async () => {
    search.set(web({ tolls: { heldUntil: new Promise(() => {}) } }));
    model.play(rounds(planning({ title: 'Cost', queries: ['tolls'] }, { title: 'Ferries' }), searching('winds')));
    const stream = await ana.open(deep);
    await vi.waitFor(() => expect(pagesRead().join()).toContain('tolls'), 10_000);
    expect((await (await server.signIn()).post(`/answers/${stream.id}/answer-now`)).status).toBe(404);
    expect((await ana.post(`/answers/${stream.id}/answer-now`)).status).toBe(204);

    const answer = await ending(stream);
    expect(calls().at(-1).lastMessage).toContain('A survey about tolls.');
    expect(calls().at(-1).lastMessage).toContain(writeReportNow);
    expect(partsOf(answer)).toEqual(['First look: done', 'Cost: done', 'Ferries: skipped']);
    expect([answer.status, answer.expiresAt]).toEqual(['complete', undefined]);
  });

  test('breaks off the model’s call with no phone connected, and on PostgreSQL from another server', async () => {
    const { DATABASE_URL } = server.settings;
    const other = DATABASE_URL ? clientOf((await serverWith({ DATABASE_URL })).url, ana.token) : ana;
    model.play(endless);
    const gate = model.hold();
    const stream = await ana.open(deep);
    await Promise.all([gate.reached, stream.disconnect()]);
    await other.post(`/answers/${stream.id}/answer-now`);
    expect(await calls()[0].cutOff).toBe(true);
    gate.release();

    const answer = await ending(await other.resume(stream.id));
    expect(calls().map(({ tools }) => tools.length > 0)).toEqual([true, false]);
    expect(answer.blocks[0].payload.text).toBe(verdict);
  });

  test('leaves a report that has begun alone', async () => {
    model.play({ reply: ['It has been surveyed [1].', ' Go', ' by day.'] });
    const gate = model.hold(2);
    const stream = await ana.open(deep);
    await stream.until(({ stage }) => stage === 'writing');
    await ana.post(`/answers/${stream.id}/answer-now`);
    gate.release();

    expect(await ending(stream)).toMatchObject({ status: 'complete', notices: [] });
    expect(calls()).toHaveLength(1);
  });
});

describe('other models', () => {
  test('one without tools writes its searches as lines, and follows what they find', async () => {
    const lines = ({ prompt }) =>
      prompt.includes('finding on winds')
        ? 'done'
        : prompt.includes('finding on tolls')
          ? 'search: winds'
          : 'Here you go:\n1. **Search:** "tolls"';
    model.play({
      reply: (request) => (request.prompt.includes(planInWords) ? lines(request) : verdict),
      refuses: ['tools'],
    });
    const { answer } = await (await userOf({})).answer(deep);

    expect(partsOf(answer)).toEqual(['First look: done', 'tolls: done', 'winds: done']);
    expect(calls().at(-1).prompt).toMatch(/finding on tolls[^]*finding on winds/);
    expect(answer.blocks[0].payload.text).toBe(verdict);
  });

  test('one that breaks off during the research is still asked for the report', async () => {
    model.play({
      reply() {
        model.play({ fault: 'reset', reply: () => (model.play({ reply: verdict }), searching('winds')) });
        return searching('tolls');
      },
    });
    const { answer } = await ana.answer(deep);

    expect(answer.blocks[0].payload.text).toBe(verdict);
    expect(calls().at(-1).prompt).toContain('finding on tolls');
  });

  test('with none, it says so over the search results', async () => {
    const { answer } = await (await userOf({ MODEL_URL: undefined })).answer(deep);
    expect(noticesOf(answer)).toBe('Deep research needs a model, and none is available. These are the search results.');
  });
});

test('every doubtful claim of a long report gets a second opinion, and a follow-up is quick and has all of it', async () => {
  const claims = Array.from(
    { length: 30 },
    (_, at) =>
      `Inspectors praised the ${'very '.repeat(at % 5)}${['north', 'south', 'east', 'west', 'upper', 'lower'][at % 6]} footings after a long survey [1].`,
  );
  model.play({ reply: claims.join('\n\n') });
  const { id } = await ana.answer(deep);
  const opinions = model.requests.filter(({ prompt }) => prompt.includes(secondOpinionInstructions));
  expect(opinions.flatMap(({ lastMessage }) => lastMessage.match(/^Claim \d+/gm))).toHaveLength(30);

  model.play({ reply: 'Go by day.' });
  const { answer } = await ana.ask('Shorter, please', { parentId: id });
  expect(answer.steps).toBeUndefined();
  for (const claim of claims) expect(calls().at(-1).prompt).toContain(claim.replace(' [1].', ''));
});

test('a report prints for its owner alone, as one file with its chart, photo and fonts', async () => {
  const content = 'The toll was $8 in 2020, $11 in 2022 and $14 in 2024.';
  const pages = {
    '/tolls': articlePage('Tolls', content, '<meta property="og:image" content="/booth.jpg">'),
    '/booth.jpg': { body: await samplePhoto('booth'), type: 'image/jpeg' },
  };
  search.set({ results: [{ url: '/tolls', title: 'Tolls', content }], pages });
  const table = '| Year | Toll |\n|-|-|\n| 2020 | $8 [1] |\n| 2022 | $11 [1] |\n| 2024 | $14 [1] |';
  model.play({ reply: `The toll was $14 in 2024 [1]. 橋 <details>\n::photo[1]\n\n::chart[line]\n${table}` });
  const { id } = await ana.answer(deep);
  const page = await (await ana.get(`/answers/${id}/print`)).text();

  for (const part of [
    'src="data:image/jpeg',
    'url(data:font/woff2',
    'class="lines"',
    '<details open>',
    '橋 &lt;details&gt;',
  ]) {
    expect(page.includes(part), part).toBe(true);
  }
  expect(page.match(/light-dark|\/media\/|loading=/)).toBeNull();
  expect((await (await server.signIn()).get(`/answers/${id}/print`)).status).toBe(404);
});
