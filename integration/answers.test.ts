import type { Answer } from '@visual-ai-answer/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DAY, MINUTE } from '../apps/server/src/base/time.ts';
import { eventually, type Phone } from './support/phone.ts';
import { REPLY, setUp } from './support/set-up.ts';

const ASKS = 5;
const { model, server, newPhone } = await setUp({ ASKS_PER_10_MIN: String(ASKS) });

const skill = { kind: 'skill', skill: 'write', text: 'Three short paragraphs' } as const;
const textOf = (answer?: Answer | null) =>
  answer?.blocks.flatMap((block) => (block.type === 'text' ? block.payload.text.trim() : [])).join('\n\n');

/** Starts an answer and holds the model part-way through it. */
async function halfWritten(phone: Phone) {
  const gate = model.hold(8);
  const id = await phone.start(skill);
  await eventually(async () => expect(textOf(await phone.shown(id))).toContain('first paragraph'));
  return { id, release: gate.release };
}

describe('the cache', () => {
  test('answers the same words in another case and spacing with no request, also offline', async () => {
    const phone = await newPhone();
    const id = await phone.ask('What is a lighthouse?');
    const sent = phone.requests.length;
    expect(await phone.start({ kind: 'ask', text: '  what IS a   lighthouse ' })).toBe(id);
    expect(phone.requests).toHaveLength(sent);
    expect((await phone.shown(id))?.cachedAt).toBeDefined();

    await phone.restart({ online: false });
    expect(await phone.start({ kind: 'ask', text: 'what is a lighthouse' })).toBe(id);
  });

  test("ends by the server's clock, though the device's is a month behind", async () => {
    const phone = await newPhone({ now: () => Date.now() - 30 * DAY });
    const id = await phone.ask('What is a lighthouse?');
    server.skipTime(8 * DAY);
    await phone.sync();
    expect(await phone.ask('What is a lighthouse?')).not.toBe(id);
  });

  test('is bypassed by Refresh, which takes the place of the old answer', async () => {
    const phone = await newPhone();
    const id = await phone.ask('What is a lighthouse?');
    const calls = model.requests.length;
    const refreshed = await phone.data.answers.refresh(id);
    if (!refreshed.ok) throw new Error(refreshed.failure.message);
    await phone.ended(refreshed.value);
    await phone.sync();
    expect(model.requests).toHaveLength(calls + 1);
    expect(await phone.data.answers.thread(refreshed.value)).toEqual([refreshed.value]);
    expect((await phone.data.lists.read('history', 10)).entries).toMatchObject([{ id: refreshed.value, turns: 1 }]);
  });
});

describe('a stream', () => {
  test.for(['a dropped connection', 'a minute offline', 'the app being killed'])(
    'is whole after %s, with no second model call',
    async (fault) => {
      const phone = await newPhone();
      const calls = model.requests.length;
      const { id, release } = await halfWritten(phone);
      if (fault === 'a dropped connection') phone.cut();
      if (fault === 'the app being killed') await phone.restart({ online: false });
      if (fault === 'a minute offline') {
        phone.setOnline(false);
        const paused = { status: 'incomplete', problem: { kind: 'offline' } };
        await eventually(async () => expect(await phone.shown(id)).toMatchObject(paused));
      }
      release();
      phone.setOnline(true);

      const answer = await phone.ended(id);
      expect(answer).toMatchObject({ status: 'complete' });
      expect(answer).not.toHaveProperty('problem');
      expect(textOf(answer)).toBe(REPLY);
      expect(model.requests).toHaveLength(calls + 1);
    },
  );

  test('keeps its partial text when stopped, here and on the server', async () => {
    const phone = await newPhone();
    const { id, release } = await halfWritten(phone);
    phone.data.answers.stop(id);
    expect(phone.data.open.get(id)?.status).toBe('incomplete');
    expect(await model.requests.at(-1)?.cutOff).toBe(true);
    release();
    await phone.restart();
    await phone.sync();
    expect(await phone.shown(id)).toMatchObject({ status: 'incomplete' });
    expect(textOf(await phone.shown(id))).toContain('first paragraph');
  });

  test('passes over events and blocks of a later version, and is still complete', async () => {
    const later = 'data: {"type":"hologram","id":"h","payload":{}}\n\ndata: {"type":"delta","id":"h","text":"x"}\n\n';
    const phone = await newPhone({
      async fetch(url, init) {
        const response = await fetch(url, init);
        if (String(url).endsWith('/answers')) return new Response(later + (await response.text()));
        if (!String(url).endsWith('/sync')) return response;
        const page = (await response.text()).replaceAll('"blocks":[', '"blocks":[{"type":"hologram"},');
        return new Response(page, { headers: { 'content-type': 'application/json' } });
      },
    });
    const id = await phone.start(skill);
    expect(await phone.ended(id)).toMatchObject({ status: 'complete' });
    await phone.sync();
    expect(textOf(await phone.shown(id))).toBe(REPLY);
    expect(await phone.start(skill)).toBe(id);
  });

  test('loses only an invalid block, reports it, and is not cached', async () => {
    const monitor = { droppedBlock: vi.fn(), firstContent: vi.fn(), error: vi.fn() };
    const broken =
      'data: {"type":"photo","id":"p","icon":"image","payload":{"url":"javascript:1"},"sourceRefs":[]}\n\n';
    const phone = await newPhone({
      monitor,
      async fetch(url, init) {
        const response = await fetch(url, init);
        return String(url).endsWith('/answers') ? new Response(broken + (await response.text())) : response;
      },
    });
    const id = await phone.start(skill);
    const answer = await phone.ended(id);
    expect(answer).toMatchObject({ status: 'incomplete', firstByteMs: expect.any(Number) });
    expect(textOf(answer)).toBe(REPLY);
    expect(monitor.droppedBlock.mock.calls).toEqual([['photo']]);
    expect(monitor.firstContent.mock.calls).toEqual([[answer?.firstByteMs, 'skill']]);
    expect(await phone.start(skill)).not.toBe(id);
  });
});

describe('a retry', () => {
  const rows = async (phone: Phone) => (await phone.data.lists.read('history', 10)).entries;

  test.for(['fails', 'is stopped', 'fails while the app is closed'])(
    'that %s leaves the good draft, on every device',
    async (fault) => {
      const phone = await newPhone();
      const good = await phone.start(skill);
      await phone.ended(good);
      if (fault === 'is stopped') onTestFinished(model.hold(8).release);
      else model.play({ fault: 429 });
      const retry = await phone.start({ ...skill, retryOf: good, refresh: true });
      if (fault === 'is stopped') {
        await eventually(async () => expect(textOf(await phone.shown(retry))).toContain('first paragraph'));
        await phone.data.streams.stop(retry);
      }
      if (fault === 'fails while the app is closed') await phone.restart();
      await phone.ended(retry);
      await phone.sync();

      expect(phone.data.open.successors.getState()).toEqual({ [retry]: good });
      expect((await phone.shown(good))?.setback?.request.id).toBe(retry);
      for (const device of [phone, await newPhone()]) {
        expect(await rows(device)).toMatchObject([{ id: good, status: 'complete', turns: 1 }]);
        expect(textOf(await device.shown(good))).toBe(REPLY);
      }
    },
  );

  test('or an edit keeps its place in the thread, after a restart and on a device that shows the old turn', async () => {
    const phone = await newPhone();
    const first = await phone.ask('What is a lighthouse?');
    const second = await phone.ask('Who keeps it?', first);
    const third = await phone.ask('Why?', second);
    const tablet = await newPhone();
    await tablet.shown(second);
    server.skipTime(10 * MINUTE);

    const edit = async (text: string, retryOf: string, parentId?: string) =>
      (await phone.ended(await phone.start({ kind: 'ask', text, retryOf, parentId })))?.id ?? '';
    const newSecond = await edit('Who built it?', second, first);
    const newFirst = await edit('What is a beacon?', await edit('What is a buoy?', first));
    expect(await phone.data.answers.thread(third)).toEqual([newFirst, newSecond, third]);
    await phone.restart({ online: false });
    await tablet.sync();
    for (const device of [phone, tablet]) {
      expect(await device.data.answers.thread(third)).toEqual([newFirst, newSecond, third]);
      expect(await rows(device)).toMatchObject([{ title: 'What is a beacon?', turns: 3 }]);
    }
    expect(tablet.data.open.successors.getState()).toEqual({ [second]: newSecond });
  });
});

describe('a question that cannot be asked', () => {
  test('offline fails at once and is not queued', async () => {
    const phone = await newPhone();
    phone.setOnline(false);
    const failure = { kind: 'offline', message: "You're offline" };
    expect(await phone.data.answers.start(skill)).toEqual({ ok: false, failure });
    phone.setOnline(true);
    await phone.sync();
    expect(phone.requests).not.toContain('POST /answers');
    expect(await phone.titles('history')).toEqual([]);
  });

  test('with the server out of reach says so, stays out of History, and can be retried', async () => {
    let reachable = true;
    const wifiPortal = () => new Response('<h1>Sign in to Wi-Fi</h1>', { status: 511 });
    const phone = await newPhone({ fetch: async (url, init) => (reachable ? fetch(url, init) : wifiPortal()) });
    await phone.ask('An earlier question');
    reachable = false;
    const id = await phone.start(skill);
    expect(await phone.ended(id)).toMatchObject({ status: 'failed', problem: { kind: 'unreachable' } });
    expect(phone.data.connection.state.getState()).toBe('unreachable');
    expect(await phone.titles('history')).toEqual(['An earlier question']);

    reachable = true;
    expect(await phone.data.answers.retry(id)).toEqual({ ok: true, value: id });
    expect(textOf(await phone.ended(id))).toBe(REPLY);
    expect(phone.data.connection.state.getState()).toBe('online');
  });

  test('past the rate limit gives the wait, and the next one is refused without a request', async () => {
    const phone = await newPhone();
    for (let count = 0; count < ASKS; count++) await phone.ended(await phone.start({ ...skill, text: `No. ${count}` }));
    const refused = await phone.ended(await phone.start(skill));
    expect(refused?.problem).toMatchObject({ kind: 'rateLimited', message: expect.stringMatching(/\d+ minutes/) });
    const sent = phone.requests.length;
    expect(await phone.data.answers.start(skill)).toMatchObject({ failure: { kind: 'rateLimited' } });
    expect(phone.requests).toHaveLength(sent);
  });

  test('because it is too long names the limit', async () => {
    const phone = await newPhone();
    const result = await phone.data.answers.start({ kind: 'ask', text: 'x'.repeat(2_001) });
    expect(result).toMatchObject({ failure: { message: expect.stringMatching(/2,?000/) } });
  });

  test('because the model is busy leaves one row, with its true status, after two retries', async () => {
    const phone = await newPhone();
    model.play({ fault: 429 });
    let id = await phone.start(skill);
    for (let retries = 0; retries < 2; retries++) {
      await phone.ended(id);
      const retried = await phone.data.answers.retry(id);
      if (retried.ok) id = retried.value;
    }
    await phone.ended(id);
    await phone.sync();
    expect((await phone.data.lists.read('history', 10)).entries).toMatchObject([{ id, status: 'failed', turns: 1 }]);
  });
});
