import { randomUUID } from 'node:crypto';
import { newAnswer, settled, type Answer } from '@visual-ai-answer/contract';
import { describe, expect, test, vi } from 'vitest';
import { insertAnswer } from '../apps/server/src/engine/answers/store.ts';
import { recordAnswer } from '../apps/server/src/engine/answers/changes.ts';
import { DAY, MINUTE } from '../apps/server/src/base/time.ts';
import { eventually } from './support/phone.ts';
import { setUp } from './support/set-up.ts';

const { model, server, email, newPhone } = await setUp({ ASKS_PER_10_MIN: '1000' });
const QUESTION = 'What is a lighthouse?';

async function bookmarkedOnTwoPhones(overrides?: Parameters<typeof newPhone>[0]) {
  const a = await newPhone();
  const id = await a.ask(QUESTION);
  await a.data.bookmarks.save(id);
  await a.sync();
  return { a, b: await newPhone(overrides), id };
}

describe('a bookmark', () => {
  test('reaches another device whole, and outlives the history', async () => {
    const { a, b, id } = await bookmarkedOnTwoPhones();
    const { blocks, sources } = (await a.shown(id)) as Answer;
    await a.data.history.clear();
    await a.sync();
    await b.restart();
    await b.sync();
    expect(await b.titles('history')).toEqual([]);
    expect(await b.titles('saved')).toEqual([QUESTION]);
    expect(await b.shown(id)).toMatchObject({ blocks, sources });
  });

  test('is followed up as itself after Clear all', async () => {
    const a = await newPhone();
    const id = await a.ask(QUESTION);
    await a.data.bookmarks.save(id);
    await a.data.history.clear();
    const followUp = await a.ask('How tall is it?', id);
    expect(model.requests.at(-1)?.prompt).toContain(QUESTION);
    await a.sync();
    for (const phone of [a, await newPhone()])
      expect(await phone.data.answers.thread(followUp)).toEqual([id, followUp]);
  });

  test('stays deleted when a device with a clock a day ahead comes back', async () => {
    const { a, b, id } = await bookmarkedOnTwoPhones({ now: () => Date.now() + DAY });
    b.setOnline(false);
    await b.data.bookmarks.remove(id).then((undo) => undo());
    await a.data.bookmarks.remove(id);
    await a.sync();
    b.setOnline(true);
    await b.sync();
    await a.sync();
    expect([await a.titles('saved'), await b.titles('saved')]).toEqual([[], []]);
  });

  test('made offline survives a restart, and a Clear all on another device', async () => {
    const a = await newPhone();
    const id = await a.ask(QUESTION);
    const b = await newPhone();
    b.setOnline(false);
    await b.data.bookmarks.save(id);
    await b.restart({ online: false });
    await a.data.history.clear();
    await a.sync();
    b.setOnline(true);
    await b.sync();
    await a.sync();
    expect(await a.titles('saved')).toEqual([QUESTION]);
    expect(await a.data.api.request('/shares', { method: 'POST', body: { answerId: id } })).toMatchObject({ ok: true });
  });

  test('made while the answer streams holds the whole answer in the end', async () => {
    const a = await newPhone();
    const gate = model.hold(3);
    const id = await a.start({ kind: 'skill', skill: 'write', text: 'Three paragraphs' });
    await gate.reached;
    await a.data.bookmarks.save(id);
    await a.sync();
    gate.release();
    await a.ended(id);
    await a.data.history.clear();
    await a.sync();
    for (const phone of [a, await newPhone()]) {
      expect((await phone.data.lists.read('saved', 10, 'third ends')).entries).toMatchObject([
        { id, status: 'complete' },
      ]);
    }
  });

  test('returns to its place on Undo', async () => {
    const a = await newPhone();
    const ids = [await a.ask('First question'), await a.ask('Second question')];
    for (const id of ids) {
      await a.data.bookmarks.save(id);
      await a.sync();
    }
    const undo = await a.data.bookmarks.remove(ids[0] ?? '');
    await a.sync();
    await undo();
    await a.sync();
    expect(await (await newPhone()).titles('saved')).toEqual(['Second question', 'First question']);
  });

  test('keeps its photos on the device until it is removed', async () => {
    const a = await newPhone();
    const id = await a.ask(QUESTION);
    const photo = { url: '/media/abc', width: 4, height: 3, credit: 'Ana', sourceUrl: 'https://example.org/photo' };
    const answer = (await a.shown(id)) as Answer;
    await a.data.answers.replace({
      ...answer,
      blocks: [{ type: 'photo', id: 'photo', icon: 'image', payload: photo, sourceRefs: [] }],
    });
    a.setOnline(false);
    await a.data.bookmarks.save(id);
    await eventually(() =>
      expect(a.data.photos.copies.getState()).toEqual({ '/media/abc': expect.stringMatching(/^file:/) }),
    );
    expect([...a.photos]).toEqual([`${server.url}/media/abc`]);
    await a.data.bookmarks.remove(id);
    await eventually(() => expect([...a.photos]).toEqual([]));
  });

  test('that the server will never take does not hold up the rest', async () => {
    const error = vi.fn();
    const a = await newPhone({ monitor: { error, droppedBlock() {}, firstContent() {} } });
    const id = await a.ask(QUESTION);
    const malformed = newAnswer({ id: crypto.randomUUID(), kind: 'ask', text: 'Big' }, new Date());
    a.setOnline(false);
    a.data.open.show({ ...malformed, threadId: 7 as never });
    await a.data.bookmarks.save(malformed.id);
    await a.data.bookmarks.save(id);
    a.setOnline(true);
    expect(await a.sync()).toMatchObject({ ok: true });
    expect(await (await newPhone()).titles('saved')).toEqual([QUESTION]);
    expect(error).toHaveBeenCalledOnce();
  });
});

describe('history', () => {
  test('cleared during a stream is empty on both phones, and the late answer is not written back', async () => {
    const a = await newPhone();
    await a.ask(QUESTION);
    const b = await newPhone();
    b.setOnline(false);
    const gate = model.hold(3);
    await a.start({ kind: 'skill', skill: 'write', text: 'Three paragraphs' });
    await gate.reached;
    await a.data.history.clear();
    await a.sync();
    expect(await model.requests.at(-1)?.cutOff).toBe(true);
    gate.release();
    b.setOnline(true);
    for (const phone of [a, b]) {
      await phone.sync();
      expect(await phone.titles('history')).toEqual([]);
    }
  });

  test('cleared offline loses what was asked before, on any device, but not what was asked after', async () => {
    let skipped = 0;
    const a = await newPhone({ now: () => Date.now() + skipped - DAY });
    const b = await newPhone();
    const wait = () => (server.skipTime(MINUTE), (skipped += MINUTE));
    a.setOnline(false);
    await b.ask('Asked before');
    wait();
    await a.data.history.clear();
    wait();
    await b.ask('Asked after');
    wait();
    a.setOnline(true);
    await a.sync();
    expect(await a.titles('history')).toEqual(['Asked after']);
  });

  test('gives a deleted thread back on Undo, and otherwise deletes it even if the app closes first', async () => {
    const a = await newPhone();
    const id = await a.ask(QUESTION);
    const undo = await a.data.history.removeThreadSoon(id);
    await a.sync();
    expect(await a.titles('history')).toEqual([]);
    await undo();
    expect(await a.titles('history')).toEqual([QUESTION]);

    await a.data.history.removeThreadSoon(id);
    await a.restart();
    await a.sync();
    expect([await a.shown(id), await (await newPhone()).titles('history')]).toEqual([null, []]);
  });

  test('cleared elsewhere leaves a device that stays in view, which then asks anew', async () => {
    const timers = new Set<{ ms: number; task: () => void }>();
    const a = await newPhone({
      later(ms, task) {
        const timer = { ms, task };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    });
    const id = await a.ask(QUESTION);
    a.data.sync.setInView(true);
    await a.sync();
    const b = await newPhone();
    await b.data.history.clear();
    await b.sync();

    for (const { ms, task } of [...timers]) if (ms <= 15_000) task();
    await eventually(async () => expect(await a.titles('history')).toEqual([]));
    expect(await a.ask(QUESTION)).not.toBe(id);
  });

  test('once cleared, sends the same question to the model again', async () => {
    const a = await newPhone();
    await a.ask(QUESTION);
    const calls = model.requests.length;
    await a.data.history.clear();
    await a.ask(QUESTION);
    await a.sync();
    expect(model.requests).toHaveLength(calls + 1);
    expect(await a.titles('history')).toEqual([QUESTION]);
  });

  test('holds a thread as one entry, which a new device continues after eight days', async () => {
    const a = await newPhone();
    const first = await a.ask(QUESTION);
    const second = await a.ask('Who keeps it running?', first);
    const third = await a.ask('And in Ísafjörður?', second);
    server.skipTime(8 * DAY);

    const b = await newPhone();
    expect((await b.data.lists.read('history', 10)).entries).toMatchObject([{ id: third, title: QUESTION, turns: 3 }]);
    expect(await b.titles('history', 'isafj')).toEqual([QUESTION]);
    const fourth = await b.ask('Since when?', third);
    expect(await b.data.answers.thread(first)).toEqual([first, second, third, fourth]);
    expect(model.requests.at(-1)?.prompt).toContain('Ísafjörður');

    await a.data.history.removeThread(first);
    await a.sync();
    await b.sync();
    expect(await b.titles('history')).toEqual([]);
  });

  test('comes to a new device in pages, newest first, and afterwards only what changed', async () => {
    const ana = await server.signIn(email());
    for (let count = 0; count < 30; count++) await ana.answer({ kind: 'skill', skill: 'write', text: `No. ${count}` });
    const pages: { changes: { answer: Answer }[] }[] = [];
    const phone = await newPhone({
      async fetch(url, init) {
        const response = await fetch(url, init);
        if (String(url).endsWith('/sync')) pages.push((await response.clone().json()) as (typeof pages)[number]);
        return response;
      },
    });
    expect(await phone.titles('history')).toHaveLength(30);
    expect(pages[0]?.changes[0]?.answer.title).toBe('No. 29');
    expect(pages.map((page) => page.changes.length).filter(Boolean)).toEqual([24, 6]);

    await ana.answer({ kind: 'skill', skill: 'write', text: 'One more' });
    await phone.sync();
    expect(pages.at(-1)?.changes).toHaveLength(1);
  });

  test('is not brought back by a page that was read ahead before Clear all', async () => {
    const { user } = await server.signIn(email());
    await server.services.platform.db.transaction().execute(async (trx) => {
      for (let count = 0; count < 400; count++) {
        const answer = settled(newAnswer({ id: randomUUID(), kind: 'ask', text: `No. ${count}` }, new Date(count)));
        await insertAnswer(trx, user.id, answer);
        await recordAnswer(trx, user.id, answer);
      }
    });
    const whole = await newPhone();
    expect(await whole.titles('history')).toHaveLength(400);

    await whole.data.session.signOut();
    server.skipTime(60_000);
    let pagesStored = 0;
    whole.data.store.versions.subscribe(() => void (++pagesStored === 3 && whole.data.history.clear()));
    await whole.signIn(email());
    await whole.sync();
    expect(pagesStored).toBeGreaterThan(3);
    expect(await whole.titles('history')).toEqual([]);
  });
});

test('a full disk refuses a bookmark visibly, and loses nothing from the feed', async () => {
  const a = await newPhone();
  const id = await a.ask(QUESTION);
  const b = await newPhone({ monitor: { error() {}, droppedBlock() {}, firstContent() {} } });
  await a.ask('A later question');
  b.disk.full = true;
  await expect(b.data.bookmarks.save(id)).rejects.toThrow('full');
  expect(b.data.bookmarks.ids.getState().size).toBe(0);
  expect(await b.sync()).toMatchObject({ failure: { message: expect.stringContaining('storage') } });
  b.disk.full = false;
  await b.sync();
  expect(await b.titles('history')).toEqual(['A later question', QUESTION]);
});

describe('the session', () => {
  test("starts with the locale's currency, and a change reaches other devices", async () => {
    const a = await newPhone();
    expect(a.data.store.values.get('user')).toMatchObject({ currency: 'GBP' });
    const b = await newPhone();
    await a.data.session.setCurrency('JPY');
    await a.sync();
    await b.sync();
    expect(b.data.store.values.get('user')).toMatchObject({ currency: 'JPY' });
  });

  test('renews while in use', async () => {
    const a = await newPhone();
    for (let days = 0; days < 60; days += 20) {
      server.skipTime(20 * DAY);
      expect(await a.sync()).toMatchObject({ ok: true });
      await a.restart();
      await a.sync();
    }
  });

  test('once expired still reads, and keeps the outbox for the next sign-in', async () => {
    const a = await newPhone();
    const id = await a.ask(QUESTION);
    server.skipTime(31 * DAY);
    await a.data.bookmarks.save(id);
    expect(await a.sync()).toMatchObject({ failure: { kind: 'signedOut' } });
    await a.restart({ online: false });
    expect(a.data.store.values.get('user')).toMatchObject({ email: email() });
    expect(await a.shown(id)).toMatchObject({ title: QUESTION });

    a.setOnline(true);
    await a.signIn(email());
    expect(await (await newPhone()).titles('saved')).toEqual([QUESTION]);
  });

  test('of another account starts with an empty store', async () => {
    const a = await newPhone();
    await a.data.bookmarks.save(await a.ask(QUESTION));
    a.data.session.signInAgain();
    await a.signIn(`other-${email()}`);
    expect([await a.titles('history'), await a.titles('saved')]).toEqual([[], []]);
  });

  test('ends only after the outbox is sent, or knowingly discarded', async () => {
    const a = await newPhone();
    const id = await a.ask(QUESTION);
    const token = await a.secrets.read('token');
    a.setOnline(false);
    await a.data.bookmarks.save(id);
    expect(await a.data.session.signOut()).toBe(1);
    expect(await a.titles('saved')).toEqual([QUESTION]);

    a.setOnline(true);
    expect(await a.data.session.signOut()).toBe(0);
    expect([await a.titles('history'), await a.titles('saved'), await a.secrets.read('token')]).toEqual([[], [], null]);
    const headers = { authorization: `Bearer ${token}` };
    await eventually(async () => expect((await fetch(`${server.url}/me`, { headers })).status).toBe(401));
    expect(await (await newPhone()).titles('saved')).toEqual([QUESTION]);
  });

  test('that was signed out of offline ends on the server at the next contact, though the token is gone', async () => {
    const a = await newPhone();
    const headers = { authorization: `Bearer ${await a.secrets.read('token')}` };
    const status = async () => (await fetch(`${server.url}/me`, { headers })).status;
    a.setOnline(false);
    await a.data.session.signOut();
    expect([await a.secrets.read('token'), await status()]).toEqual([null, 200]);

    await a.restart();
    await eventually(async () => expect(await status()).toBe(401));
  });
});
