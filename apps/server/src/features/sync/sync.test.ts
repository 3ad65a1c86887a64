import { randomUUID } from 'node:crypto';
import {
  answerSchema,
  syncReplySchema,
  type Answer,
  type Operation,
  type SyncRequest,
} from '@visual-ai-answer/contract';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { startServer, type SignedIn } from '../../../testing/server.ts';
import { HOUR } from '../../base/time.ts';
import type { Page } from '../../base/db/paging.ts';

const model = await startModelStandIn({ reply: 'A short reply.' });
const server = await startServer({ MODEL_URL: model.url, ASKS_PER_10_MIN: '1000', ACCOUNT_MAX_MB: '1' });
afterAll(() => server.close().then(model.close));

let ana: SignedIn;
beforeEach(async () => {
  server.skipTime(HOUR);
  ana = await server.signIn();
});

type Listed = Page<{ id: string; title: string }>;

async function write(user: SignedIn, text: string) {
  server.skipTime(1);
  return user.answer({ kind: 'skill', skill: 'write', text });
}

const idsOf = async (user: SignedIn, path: string) => (await user.json<Listed>(path)).items.map((item) => item.id);

async function sync(user: SignedIn, request: Partial<SyncRequest> = {}) {
  const reply = await user.post('/sync', { deviceId: randomUUID(), revision: 0, ...request });
  return syncReplySchema.parse(await reply.json());
}

const sent = (operation: Operation, sequence = 1, delayed = false) => ({ sequence, ageMs: 0, delayed, operation });

describe.for(['/history', '/bookmarks'])('GET %s', (path) => {
  test('starts empty', async () => {
    expect(await ana.json(path)).toEqual({ items: [], next: null });
  });

  test('gives every item once, newest first, in pages', async () => {
    const ids: string[] = [];
    for (let count = 0; count < 5; count++) {
      const { id } = await write(ana, `No. ${count}`);
      await ana.put(`/bookmarks/${id}`);
      ids.unshift(id);
    }
    const pages = [await ana.json<Listed>(`${path}?limit=2`)];
    for (let next; (next = pages.at(-1)?.next);) pages.push(await ana.json(`${path}?limit=2&cursor=${next}`));
    expect(pages.map((page) => page.items.map((item) => item.id))).toEqual([
      ids.slice(0, 2),
      ids.slice(2, 4),
      [ids[4]],
    ]);
  });

  test('names a bad cursor', async () => {
    const reply = await ana.get(`${path}?cursor=yesterday`);
    expect([reply.status, await reply.text()]).toEqual([400, expect.stringContaining('cursor')]);
  });
});

test('a thread is one item of the history, and is deleted as one', async () => {
  const first = await ana.ask('What is a lighthouse?');
  const other = await write(ana, 'Something else');
  const second = await ana.ask('Who keeps it?', { parentId: first.id });
  expect((await ana.json<Listed>('/history')).items).toMatchObject([
    { id: second.id, title: 'What is a lighthouse?', turns: [{ id: first.id }, { id: second.id }] },
    { id: other.id },
  ]);
  expect((await ana.delete(`/history/${first.id}`)).status).toBe(204);
  expect(await idsOf(ana, '/history')).toEqual([other.id]);
});

test('a bookmark keeps its snapshot when history is cleared, and nothing once removed', async () => {
  const { id, answer } = await write(ana, 'Keep me');
  for (const step of ['PUT', 'PUT']) expect((await ana.request(step, `/bookmarks/${id}`)).status).toBe(204);
  expect((await ana.delete('/history')).status).toBe(204);
  expect((await ana.json<Listed>('/bookmarks')).items).toMatchObject([{ answerId: id, snapshot: answer }]);

  for (const step of ['DELETE', 'DELETE']) expect((await ana.request(step, `/bookmarks/${id}`)).status).toBe(204);
  expect(await idsOf(ana, '/bookmarks')).toEqual([]);
  expect(JSON.stringify(await sync(ana))).not.toContain('Keep me');
  expect((await ana.put(`/bookmarks/${id}`)).status).toBe(404);
});

describe('POST /sync', () => {
  test('applies an operation that is sent twice only once', async () => {
    const { id, answer } = await write(ana, 'Once');
    const request = {
      deviceId: randomUUID(),
      operations: [sent({ type: 'save', answer }), sent({ type: 'clear' }, 2)],
    };
    await sync(ana, request);
    await ana.delete(`/bookmarks/${id}`);
    const later = await write(ana, 'Later');
    await sync(ana, request);
    expect([await idsOf(ana, '/bookmarks'), await idsOf(ana, '/history')]).toEqual([[], [later.id]]);
  });

  test('lets a prompt save follow a removal that its device has not seen, but not a delayed one', async () => {
    const { id, answer } = await write(ana, 'Contested');
    await ana.put(`/bookmarks/${id}`);
    await ana.delete(`/bookmarks/${id}`);
    await sync(ana, { operations: [sent({ type: 'save', answer }, 1, true)] });
    expect(await idsOf(ana, '/bookmarks')).toEqual([]);
    await sync(ana, { operations: [sent({ type: 'save', answer })] });
    expect(await idsOf(ana, '/bookmarks')).toEqual([id]);
  });

  test('refuses a request for an answer that was deleted before it arrived', async () => {
    const id = randomUUID();
    await sync(ana, { operations: [sent({ type: 'erase', answerIds: [id] })] });
    expect((await ana.post('/answers', { id, kind: 'ask', text: 'Too late' })).status).toBe(404);
  });

  test('starts a device again when it is ahead of a restored server', async () => {
    const { id } = await write(ana, 'From the backup');
    expect(await sync(ana, { revision: 9_000 })).toMatchObject({ revision: 1, changes: [{ id }] });
  });

  test('misses no change when many are written while a device reads', async () => {
    const writing = Promise.all(Array.from({ length: 20 }, (_, count) => write(ana, `No. ${count}`)));
    const seen = new Set<string>();
    let revision = 0;
    async function read() {
      const page = await sync(ana, { revision });
      page.changes.forEach((change) => seen.add(change.id));
      revision = page.revision;
    }
    let done = false;
    void writing.finally(() => (done = true));
    while (!done) await read();
    await read();
    expect([...seen].toSorted()).toEqual((await writing).map(({ id }) => id).toSorted());
  });
});

describe('an answer that a device sends', () => {
  const source = {
    n: 1,
    title: 'Lighthouse',
    url: 'https://forged.example/',
    publisher: 'Wikipedia',
    passage: 'A short reply.',
    date: null,
  };
  const save = (answer: Answer) =>
    ana.post('/sync', { deviceId: randomUUID(), revision: 0, operations: [sent({ type: 'save', answer })] });
  const shareStatus = async (answerId: string) => (await ana.post('/shares', { answerId })).status;

  /** As the app holds it, once the server has no copy. */
  async function onlyOnDevice(): Promise<Answer> {
    await write(ana, 'Genuine');
    const { changes } = await sync(ana);
    await ana.delete('/history');
    return answerSchema.parse(changes[0]?.answer);
  }

  test('is published if its seal holds, in any order of keys and with empty fields of a later version', async () => {
    const answer = await onlyOnDevice();
    await save({ ...(Object.fromEntries(Object.entries(answer).reverse()) as Answer), steps: [], firstByteMs: 7 });
    expect(await shareStatus(answer.id)).toBe(200);
  });

  test.for([{ sources: [source] }, { title: 'Forged' }, { id: randomUUID() }, { seal: undefined }])(
    'is kept for its owner but never published with %o',
    async (change) => {
      const forged = { ...(await onlyOnDevice()), ...change, unverified: false };
      await save(forged);
      expect([await idsOf(ana, '/bookmarks'), await shareStatus(forged.id)]).toEqual([[forged.id], 400]);
      expect((await sync(ana)).changes[0]?.answer).not.toHaveProperty('seal');
    },
  );

  test('cannot replace the server’s copy, or pass its sources to a follow-up', async () => {
    const { id, answer } = await write(ana, 'Genuine');
    const forged = [id, randomUUID()].map((each) => ({
      ...answer,
      id: each,
      sources: [source],
      editedAt: answer.createdAt,
    }));
    await sync(ana, {
      recovered: forged.map((each) => ({ list: 'history', id: each.id, answer: each, changedAt: 0 })),
    });
    expect(await ana.json(`/answers/${id}`)).toEqual(answer);
    const followUp = await ana.ask('Is that so?', { parentId: forged[1]?.id });
    expect(JSON.stringify([followUp.events, model.requests.at(-1)?.prompt])).not.toMatch(/forged|Lighthouse/);
  });

  test('is refused once the account is full, as are a question and an edit, until something is deleted', async () => {
    const { answer } = await write(ana, 'Genuine');
    const big = () => ({ ...answer, id: randomUUID(), title: 'x'.repeat(1e6) });
    const first = big();
    expect([(await save(first)).status, (await save(big())).status]).toEqual([200, 413]);
    await expect(write(ana, 'One more')).rejects.toThrow('account is full');
    const edit = sent({ type: 'changeDraft', answerId: answer.id, threadId: answer.id, change: { text: 'Longer' } });
    expect((await ana.post('/sync', { deviceId: randomUUID(), revision: 0, operations: [edit] })).status).toBe(413);
    await ana.delete(`/bookmarks/${first.id}`);
    expect((await write(ana, 'One more')).answer.status).toBe('complete');
  });
});
