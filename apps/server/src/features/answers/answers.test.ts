import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  answerSchema,
  applyEvent,
  isFinal,
  newAnswer,
  type Answer,
  type AnswerEvent,
  type ContentEvent,
} from '@visual-ai-answer/contract';
import * as fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { delta, holdAsks, paragraph, scriptAsks } from '../../../testing/scripted-writer.ts';
import { startServer, type SignedIn, type TestServer } from '../../../testing/server.ts';
import { DAY, MINUTE } from '../../base/time.ts';
import { dropLogsBefore } from '../../engine/answers/event-log.ts';
import { dropRetriesBefore } from '../../engine/answers/retries.ts';
import { AnswerFailure } from '../../engine/writing.ts';

const question = { kind: 'ask', text: 'how tall is it' };
const isDelta = (event: AnswerEvent) => event.type === 'delta';
const openingOf = (answer: Answer) => answer.blocks[0]?.payload;
const replay = (events: AnswerEvent[]) =>
  events.reduce(applyEvent, newAnswer({ id: randomUUID(), kind: 'ask', text: 'x' }, new Date()));
const source = (n: number) => ({
  n,
  title: `Source ${n}`,
  url: `https://example.com/${n}`,
  publisher: 'Example',
  passage: '',
  date: null,
});

let server: TestServer;
let ana: SignedIn;
beforeAll(async () => {
  server = await startServer({ ASKS_PER_10_MIN: '5', ANSWERS_AT_ONCE: '3' });
});
beforeEach(async () => {
  ana = await server.signIn();
});
afterAll(() => server.close());

const filesHolding = (text: string) =>
  readdirSync(server.dataDir, { recursive: true, withFileTypes: true }).filter(
    (file) => file.isFile() && readFileSync(join(file.parentPath, file.name)).includes(text),
  );

describe('a stream', () => {
  test('opens with an empty text block, numbers its events and ends with one final event', async () => {
    scriptAsks(server);
    const stream = await ana.open(question);
    const events = await stream.all();
    expect(events[0]).toMatchObject({ type: 'text', payload: { text: '' } });
    expect(stream.ids).toEqual([1, 2, 3]);
    expect(events.filter(isFinal)).toEqual([events.at(-1)]);

    const answer = answerSchema.parse(await ana.json(`/answers/${stream.id}`));
    expect(answer).toMatchObject({
      status: 'complete',
      blocks: replay(events).blocks,
      firstByteMs: expect.any(Number),
    });
  });

  test('runs on after a disconnect, and resumes with no event twice and no second call', async () => {
    const { calls, release } = holdAsks(server);
    const first = await ana.open(question);
    await first.until(isDelta);
    await first.disconnect();
    const whileRunning = await ana.resume(first.id, first.ids.at(-1));
    expect(openingOf(await ana.json(`/answers/${first.id}`))).toEqual({ text: 'First half' });
    release();
    await whileRunning.all();
    const afterwards = await ana.resume(first.id, first.ids.at(-1));
    await afterwards.all();

    for (const rest of [whileRunning, afterwards]) {
      expect([...first.ids, ...rest.ids]).toEqual([1, 2, 3, 4]);
      expect(openingOf(replay([...first.events, ...rest.events]))).toEqual({ text: 'First half and second half.' });
    }
    expect(await (await ana.resume(first.id, 4)).all()).toEqual([]);
    expect(calls).toHaveLength(1);
  });

  test('can be resumed from any event once its log is gone', async () => {
    scriptAsks(server, ({ emit }) => {
      for (const event of [delta('Kept'), paragraph('false', 'Withdrawn'), delta(' too.'), paragraph('b', 'More')])
        emit(event);
      emit({ type: 'remove', id: 'false' });
    });
    const { id, events, answer } = await ana.ask('anything');
    await dropLogsBefore(server.services.platform.db, '9999');
    for (let seen = 0; seen < events.length; seen++) {
      const rest = await ana.resume(id, seen);
      expect(replay([...events.slice(0, seen), ...(await rest.all())])).toMatchObject({
        blocks: answer.blocks,
        status: 'complete',
      });
      expect(Math.min(...rest.ids)).toBeGreaterThan(seen);
    }
  });

  test('is shared by requests with the same id, even at the same moment', async () => {
    const { calls, release } = holdAsks(server);
    const id = randomUUID();
    const streams = await Promise.all([ana.open({ id, ...question }), ana.open({ id, ...question })]);
    release();
    const [one, other] = await Promise.all(streams.map((stream) => stream.all()));
    expect(other).toEqual(one);
    expect(await (await ana.open({ id, ...question })).all()).toEqual(one);
    expect(calls).toHaveLength(1);
  });

  test('ends when its Stop arrives before it', async () => {
    const { release } = holdAsks(server);
    const id = randomUUID();
    const stopping = server.services.answers.stop(ana.user.id, id);
    const stream = await ana.open({ ...question, id });
    await stopping;
    expect((await stream.all()).at(-1)).toEqual({ type: 'done', status: 'incomplete' });
    release();
  });

  test('keeps its blocks after Stop, and is then not cached', async () => {
    const { calls, release } = holdAsks(server);
    const stream = await ana.open(question);
    await stream.until(isDelta);
    expect((await ana.post(`/answers/${stream.id}/stop`)).status).toBe(204);
    expect(await ana.json(`/answers/${stream.id}`)).toMatchObject({
      status: 'incomplete',
      blocks: [{ payload: { text: 'First half' } }],
    });
    expect((await stream.all()).at(-1)).toEqual({ type: 'done', status: 'incomplete' });
    expect((await ana.post(`/answers/${stream.id}/stop`)).status).toBe(204);
    release();
    await ana.ask(question.text);
    expect(calls).toHaveLength(2);
  });

  test('drops an invalid block, shows the rest and is incomplete', async () => {
    scriptAsks(server, ({ emit }) => {
      emit({
        type: 'map',
        id: 'm',
        icon: 'map-pin',
        payload: { zoom: 'private words' },
        sourceRefs: [],
      } as unknown as ContentEvent);
      emit({ type: 'done', status: 'complete' } as unknown as ContentEvent);
      emit(delta('Still here.'));
    });
    const { answer, events } = await ana.ask('anything');
    expect(answer).toMatchObject({ status: 'incomplete', blocks: [{ payload: { text: 'Still here.' } }] });
    expect(events.filter(isFinal)).toHaveLength(1);
    expect(await (await server.anonymous.get('/metrics')).text()).toContain('answer_blocks_dropped_total 2');
    expect(server.logs.join()).not.toContain('private words');
  });

  test('never shows a citation beyond the sources, wherever the deltas cut it', async () => {
    const text = 'Long [1][7]. Costly [12]. Use `row[7]` [2].';
    const cuts = fc.uniqueArray(fc.nat(text.length), { maxLength: 12 });
    const holds = fc.asyncProperty(cuts, async (cut) => {
      server.skipTime(10 * MINUTE);
      const edges = [0, ...cut.sort((a, b) => a - b), text.length];
      scriptAsks(server, ({ emit }) => {
        emit({ type: 'sources', sources: [source(1), source(2)] });
        edges.slice(1).forEach((end, index) => emit(delta(text.slice(edges[index], end))));
        emit(paragraph('b', 'Also [7] this [2].', [2, 7]));
      });
      const { events } = await ana.ask('anything', { refresh: true });
      expect(replay(events).blocks).toMatchObject([
        { payload: { text: 'Long [1]. Costly. Use `row[7]` [2].' } },
        { payload: { text: 'Also this [2].' }, sourceRefs: [2] },
      ]);
    });
    await fc.assert(holds, { seed: 1, numRuns: 30 });
  });

  test('ends as failed when its writer throws, and the log keeps the error’s words out', async () => {
    scriptAsks(server, (_writing, text) => JSON.parse(text));
    expect((await ana.ask('my diagnosis')).final).toMatchObject({ type: 'error', code: 'failed' });
    expect(server.logs.join()).toContain('SyntaxError');
    expect(server.logs.join()).not.toContain('diagnosis');
  });

  test('is cut short when its writer never stops', async () => {
    scriptAsks(server, ({ emit, signal }) => {
      while (!signal.aborted) emit(paragraph('again', 'x'.repeat(100_000)));
    });
    expect((await ana.ask('anything')).final).toEqual({ type: 'done', status: 'incomplete' });
  });
});

describe('the cache', () => {
  test('serves a repeat whole under its new id, until it expires or is refreshed', async () => {
    const calls = scriptAsks(server);
    const first = await ana.ask('How tall is Fuji?');
    const repeat = await ana.ask('  how TALL is   fuji');
    expect(calls).toHaveLength(1);
    expect(repeat.answer).toMatchObject({
      id: repeat.id,
      blocks: first.answer.blocks,
      cachedAt: first.answer.createdAt,
    });
    expect(replay(repeat.events)).toMatchObject({
      status: 'complete',
      blocks: first.answer.blocks,
      cachedAt: first.answer.createdAt,
    });

    await ana.ask('how tall is fuji', { refresh: true });
    server.skipTime(DAY + MINUTE);
    await ana.ask('how tall is fuji');
    expect(calls).toHaveLength(3);
  });

  test('keeps users, locales and threads apart', async () => {
    const calls = scriptAsks(server);
    const ben = await server.signIn();
    await ben.ask('Fuji');
    await ben.ask('Fuji', { locale: 'ja-JP' });
    for (const subject of ['Fuji', 'Eiffel Tower']) {
      await ana.ask('how tall is it', { parentId: (await ana.ask(subject)).id });
      expect(calls.at(-1)?.thread.map(({ title }) => title)).toEqual([subject]);
    }
    expect(calls).toHaveLength(6);
  });
});

describe('the history', () => {
  test('has one row with its true status after a failure and two retries', async () => {
    scriptAsks(server, () => Promise.reject(new AnswerFailure('busy', 'Busy.')));
    const first = await ana.ask('anything');
    const second = await ana.ask('anything', { retryOf: first.id });
    expect(await ana.json('/history')).toMatchObject({ items: [{ id: second.id, status: 'failed' }] });
    scriptAsks(server);
    const third = await ana.ask('anything', { retryOf: second.id });
    expect(await ana.json('/history')).toMatchObject({ items: [{ id: third.id, status: 'complete' }] });
    expect(third.answer.threadId).toBe(first.id);
  });

  test('keeps a turn in its place however often it is replaced', async () => {
    const calls = scriptAsks(server);
    const first = await ana.ask('one');
    const second = await ana.ask('two', { parentId: first.id });
    const redone = await ana.ask('one', { retryOf: first.id, refresh: true });
    const edited = await ana.ask('uno', { retryOf: redone.id });
    expect(await ana.json(`/answers/${second.id}`)).toMatchObject({ request: { parentId: edited.id } });
    await ana.ask('dos', { parentId: first.id, retryOf: second.id });
    expect(calls.at(-1)?.thread.map(({ id }) => id)).toEqual([edited.id]);
    const turns = [{ title: 'uno' }, { title: 'dos' }];
    expect(await ana.json('/history')).toMatchObject({ items: [{ title: 'uno', turns }] });
  });

  test('keeps a good answer while its retry runs, and after that is stopped or fails', async () => {
    scriptAsks(server);
    const good = await ana.ask('anything');
    const unchanged = { items: [{ id: good.id, status: 'complete', turns: [{ id: good.id }] }] };
    holdAsks(server);
    const stopped = await ana.open({ kind: 'ask', text: 'anything', retryOf: good.id, refresh: true });
    await stopped.until(isDelta);
    expect(await ana.json('/history')).toMatchObject(unchanged);
    await ana.post(`/answers/${stopped.id}/stop`);

    scriptAsks(server, () => Promise.reject(new AnswerFailure('busy', 'Busy.')));
    const failed = await ana.ask('anything', { retryOf: good.id, refresh: true });
    expect(failed.answer.status).toBe('failed');
    expect(await ana.json('/history')).toMatchObject(unchanged);
    expect(await ana.json(`/answers/${good.id}`)).toEqual(good.answer);

    await dropRetriesBefore(server.services.platform.db, failed.answer.createdAt);
    expect((await ana.get(`/answers/${stopped.id}`)).status).toBe(404);
    scriptAsks(server);
    const better = await ana.ask('anything', { retryOf: failed.id, refresh: true });
    expect(await ana.json('/history')).toMatchObject({ items: [{ turns: [{ id: better.id }] }] });
  });

  test('leaves the text of a replaced question in no file', async () => {
    scriptAsks(server);
    const { id } = await ana.ask('timbuktu secret');
    await ana.ask('something else', { retryOf: id });
    expect(filesHolding('timbuktu')).toEqual([]);
  });

  test('is closed to other users', async () => {
    scriptAsks(server);
    const { id } = await ana.ask('anything');
    const ben = await server.signIn();
    const replies = await Promise.all([
      ben.get(`/answers/${id}`),
      ben.get(`/answers/${id}/events`),
      ben.post(`/answers/${id}/stop`),
      ben.post('/answers', { ...question, id }),
      ben.post('/answers', { ...question, id: randomUUID(), parentId: id }),
      ben.post('/answers', { ...question, id: randomUUID(), retryOf: id }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(404));
  });

  test('once cleared, stops a streaming answer, never takes it back and leaves its text in no file', async () => {
    const { calls } = holdAsks(server);
    const stream = await ana.open({ kind: 'ask', text: 'zanzibar secret' });
    await stream.until(isDelta);
    await ana.delete('/history');
    expect((await stream.all()).at(-1)).toEqual({ type: 'done', status: 'incomplete' });
    expect(calls[0]?.signal.aborted).toBe(true);
    expect((await ana.get(`/answers/${stream.id}`)).status).toBe(404);
    expect((await ana.post('/answers', { id: stream.id, kind: 'ask', text: 'zanzibar secret' })).status).toBe(404);

    expect(filesHolding('zanzibar')).toEqual([]);
  });
});

describe('limits', () => {
  test('asks past the quota get the wait; failures and repeats are not counted', async () => {
    scriptAsks(server, () => Promise.reject(new AnswerFailure('busy', 'Busy.')));
    for (let ask = 0; ask < 6; ask++) expect((await ana.ask('fails')).final).toMatchObject({ code: 'busy' });
    scriptAsks(server);
    for (let ask = 0; ask < 5; ask++) await ana.ask(`question ${ask}`);
    expect((await ana.ask('question 0')).answer.status).toBe('complete');

    server.skipTime(6 * MINUTE);
    const id = randomUUID();
    const refused = await ana.post('/answers', { id, ...question });
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeCloseTo(240, -2);
    expect(await refused.json()).toEqual({ code: 'rate_limited', message: expect.stringContaining('4 minutes') });
    server.skipTime(4 * MINUTE);
    expect((await ana.answer({ id, ...question })).answer.status).toBe('complete');
  });

  test.each([
    [413, { kind: 'ask', text: 'x'.repeat(2001) }, '2000 characters'],
    [413, { kind: 'ask', text: 'word '.repeat(40_000) }, '2000 characters'],
    [413, { kind: 'ask', text: 'é'.repeat(200_000) }, 'too large'],
    [413, { kind: 'skill', skill: 'rephrase', text: 'x'.repeat(8001) }, '8000 characters'],
    [400, { kind: 'ask', text: '  ' }, 'Type a question'],
    [400, { kind: 'ask', text: '\u200b' }, 'Type a question'],
    [400, { kind: 'ask', text: 'hi', id: 'seven' }, 'id: '],
    [400, { kind: 'ask', text: 'hi', timeZone: 'Mars/Olympus' }, 'time zone'],
    [400, { kind: 'poem' }, 'kind: '],
  ])('request %# is refused with %i before any work', async (status, body, words) => {
    const calls = scriptAsks(server);
    const reply = await ana.post('/answers', { id: randomUUID(), ...body });
    expect([reply.status, await reply.json()]).toEqual([
      status,
      { code: expect.any(String), message: expect.stringContaining(words) },
    ]);
    expect(calls).toEqual([]);
  });

  test('a full server sheds new asks as busy, stays healthy and still lets readers attach', async () => {
    const { release } = holdAsks(server);
    const running = await Promise.all(['a', 'b', 'c'].map((text) => ana.open({ kind: 'ask', text })));
    expect(await (await ana.open(question)).all()).toMatchObject([{ type: 'error', code: 'busy' }]);
    expect((await server.anonymous.get('/health')).status).toBe(200);
    const attached = await ana.open({ id: running[0]?.id, kind: 'ask', text: 'a' });
    release();
    for (const stream of [...running, attached])
      expect((await stream.all()).at(-1)).toMatchObject({ status: 'complete' });
    expect((await ana.ask(question.text)).answer.status).toBe('complete');
  });

  test('a silent stream is kept alive with comments', async () => {
    const { release } = holdAsks(server);
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const reply = await ana.post('/answers', { id: randomUUID(), ...question });
    vi.advanceTimersByTime(10_000);
    vi.useRealTimers();
    release();
    expect(await reply.text()).toContain('\n: keep-alive\n');
  });
});
