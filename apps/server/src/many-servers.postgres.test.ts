import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import type { AnswerEvent } from '@visual-ai-answer/contract';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { clientOf } from '../testing/client.ts';
import { createTestDatabase } from '../testing/database.ts';
import { startFeedStandIn } from '../testing/feed-stand-in.ts';
import { sampleNews } from '../testing/sample-news.ts';
import { holdAsks, scriptAsks } from '../testing/scripted-writer.ts';
import { startServer } from '../testing/server.ts';
import { MINUTE } from './base/time.ts';

const database = await createTestDatabase();
const settings = { DATABASE_URL: database.url, ASKS_PER_10_MIN: '2' };
const [one, other] = await Promise.all([startServer(settings), startServer(settings)]);
afterAll(() => Promise.all([one.close(), other.close()]).then(database.drop));

const question = { kind: 'ask', text: 'anything' };
const isDelta = (event: AnswerEvent) => event.type === 'delta';
const eventually = { timeout: 20_000 };

async function userOfBoth(first = one) {
  const here = await first.signIn();
  return { here, there: clientOf(other.url, here.token) };
}

/** A way to the database that can be cut, which to a server is the same as the database going down. */
async function startLink() {
  const { hostname, port } = new URL(database.url);
  const sockets = new Set<Socket>();
  const link = createServer((near) => {
    const far = connect(Number(port || 5432), hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');
  const linkPort = (link.address() as AddressInfo).port;
  const server = await startServer({
    DATABASE_URL: Object.assign(new URL(database.url), { host: `127.0.0.1:${linkPort}` }).href,
  });
  onTestFinished(() => server.close().then(() => void link.close()));
  return {
    server,
    cut: () => [link.close(), ...[...sockets].map((socket) => socket.destroy())],
    mend: () => once(link.listen(linkPort, '127.0.0.1'), 'listening'),
  };
}

test('accounts, the cache, the quota, bookmarks and sign-out are shared', async () => {
  const calls = [scriptAsks(one), scriptAsks(other)];
  const { here, there } = await userOfBoth();
  const { id } = await here.ask('first');
  expect((await there.ask('First?')).answer.cachedAt).toBeDefined();
  await there.ask('second');
  expect(calls.map(({ length }) => length)).toEqual([1, 1]);
  expect((await here.post('/answers', { id: randomUUID(), ...question })).status).toBe(429);
  await there.put(`/bookmarks/${id}`);
  expect(JSON.stringify(await here.json('/bookmarks'))).toContain(id);
  await there.post('/auth/signout');
  expect((await here.get('/history')).status).toBe(401);
});

test('an answer is followed and resumed through another server, and written once', async () => {
  const [held, unused] = [holdAsks(one), scriptAsks(other)];
  const { here, there } = await userOfBoth();
  const stream = await here.open(question);
  const attached = await there.open({ id: stream.id, ...question });
  await attached.until(isDelta);
  const resumed = await there.resume(stream.id, 2);
  held.release();
  expect(await attached.all()).toEqual(await stream.all());
  expect(await resumed.all()).toEqual(stream.events.slice(2));
  expect(unused).toEqual([]);
});

test('an answer is stopped through another server', async () => {
  holdAsks(one);
  const { here, there } = await userOfBoth();
  const stream = await here.open(question);
  expect((await there.post(`/answers/${stream.id}/stop`)).status).toBe(204);
  expect((await stream.all()).at(-1)).toEqual({ type: 'done', status: 'incomplete' });
  expect(await there.json(`/answers/${stream.id}`)).toMatchObject({ blocks: [{ payload: { text: 'First half' } }] });
});

test.each(['/history', '/me'])('DELETE %s through another server ends an answer for good', async (path) => {
  const { calls } = holdAsks(one);
  const { here, there } = await userOfBoth();
  const stream = await here.open(question);
  await there.delete(path);
  expect((await stream.all()).at(-1)).toEqual({ type: 'done', status: 'incomplete' });
  expect(calls[0]?.signal.aborted).toBe(true);
  const { db } = other.services.platform;
  expect(await db.selectFrom('answers').select('id').where('id', '=', stream.id).execute()).toEqual([]);
  expect(await db.selectFrom('answer_events').select('last_id').where('answer_id', '=', stream.id).execute()).toEqual(
    [],
  );
});

test('a scheduled task runs on one server, and moves when that one stops', async () => {
  const leader = await startServer(settings);
  const [first, second] = [vi.fn(async () => {}), vi.fn(async () => {})];
  leader.services.platform.schedule('poll', 10, first);
  await expect.poll(() => first.mock.calls.length, eventually).toBeGreaterThan(0);
  other.services.platform.schedule('poll', 10, second);
  await expect.poll(() => first.mock.calls.length, eventually).toBeGreaterThan(10);
  expect(second).not.toHaveBeenCalled();
  await leader.close();
  await expect.poll(() => second.mock.calls.length, eventually).toBeGreaterThan(0);
});

test('of two servers that start together one polls the news, and both show it', async () => {
  const [feeds, own] = await Promise.all([startFeedStandIn(sampleNews), createTestDatabase()]);
  const pair = await Promise.all([1, 2].map(() => startServer({ ...feeds.settings, DATABASE_URL: own.url })));
  onTestFinished(async () => {
    await Promise.all([feeds, ...pair].map((each) => each.close()));
    await own.drop();
  });
  for (const server of pair) {
    const reader = await server.signIn();
    await expect.poll(async () => JSON.stringify(await reader.json('/news')), eventually).toContain('Port Selwyn');
  }
  expect(feeds.requests.map(({ publisher }) => publisher).sort()).toEqual(Object.keys(sampleNews).sort());
});

test('while the database is away requests say so, and a running answer is saved once it is back', async () => {
  const { server, cut, mend } = await startLink();
  const { release } = holdAsks(server);
  const ana = await server.signIn();
  const stream = await ana.open(question);
  cut();
  for (const path of ['/health', '/history']) {
    const reply = await ana.get(path);
    expect([reply.status, await reply.json()]).toEqual([
      503,
      { code: 'unavailable', message: expect.stringContaining('database') },
    ]);
  }
  release();
  await mend();
  expect((await stream.all()).at(-1)).toMatchObject({ status: 'complete' });
  expect(await ana.json(`/answers/${stream.id}`)).toMatchObject({ status: 'complete' });
});

test('another server finishes the answer of one that has gone silent', async () => {
  const { server, cut, mend } = await startLink();
  holdAsks(server);
  const { here, there } = await userOfBoth(server);
  const follower = await there.resume((await here.open(question)).id);
  await follower.until(isDelta);
  cut();
  other.skipTime(MINUTE);
  expect((await follower.all()).at(-1)).toEqual({ type: 'done', status: 'incomplete' });
  expect(await there.json(`/answers/${follower.id}`)).toMatchObject({
    status: 'incomplete',
    blocks: [{ payload: { text: 'First half' } }],
  });
  await mend();
});
