import { randomUUID } from 'node:crypto';
import { shareLinkSchema, type Operation } from '@visual-ai-answer/contract';
import { afterAll, expect, test } from 'vitest';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { startServer } from '../../../testing/server.ts';
import { DAY, isoAfter } from '../../base/time.ts';

const SECRET = 'marmalade';
const model = await startModelStandIn({ reply: `All about ${SECRET}.` });
const server = await startServer({ MODEL_URL: model.url });
afterAll(() => server.close().then(model.close));

const ana = await server.signIn();
const ben = await server.signIn();
const { id, answer } = await ana.answer({ kind: 'skill', skill: 'write', text: SECRET });
await ana.put(`/bookmarks/${id}`);
const link = shareLinkSchema.parse(await (await ana.post('/shares', { answerId: id })).json());
const rome = { name: 'Rome, Italy', lat: 41.89, lon: 12.48 };
const startDate = isoAfter(new Date(), 30 * DAY).slice(0, 10);
const trip = await ana.answer({
  kind: 'trip',
  trip: { origin: rome, destination: rome, startDate, days: 1, travelers: 1, pace: 'relaxed', currency: 'EUR' },
});
const sight = trip.answer.days?.[0]?.stops.find((stop) => stop.kind === 'sight');
const anasData = async () => ({ ...(await ana.json<object>('/me/export')), exportedAt: undefined });
const before = await anasData();

type Paths = Record<string, Record<string, { security: unknown[] }>>;
const { paths } = await server.anonymous.json<{ paths: Paths }>('/openapi.json');
const guarded = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).flatMap(([method, { security }]) =>
    security.length > 0 ? { method: method.toUpperCase(), path } : [],
  ),
);

/** A valid request for each route that needs more than an answer's id, so that only the owner can be at fault. */
const requests: Record<string, { url: string; body?: object }> = {
  '/shares/{id}': { url: `/shares/${link.id}` },
  '/answers/{id}/alternatives': { url: `/answers/${trip.id}/alternatives?day=0` },
  '/answers/{id}/changes': { url: `/answers/${trip.id}/changes`, body: { text: 'slower' } },
  '/answers/{id}/edits': { url: `/answers/${trip.id}/edits`, body: { type: 'remove', stopId: sight?.id } },
};
const withAnasId = (path: string) => requests[path]?.url ?? path.replace(/\{\w+\}/, id);

test.for(guarded)('$method $path needs a session', async ({ method, path }) => {
  expect((await server.anonymous.request(method, withAnasId(path))).status).toBe(401);
});

test.for(guarded.filter(({ path }) => path.includes('{')))(
  "$method $path does not know another user's id",
  async ({ method, path }) => {
    const reply = await ben.request(method, withAnasId(path), requests[path]?.body);
    expect([reply.status, await reply.text()]).toEqual([404, expect.not.stringContaining(SECRET)]);
  },
);

test.for([
  ['/answers', { id, kind: 'ask', text: 'Attach' }],
  ['/answers', { id: randomUUID(), kind: 'ask', text: 'Follow', parentId: id }],
  ['/answers', { id: randomUUID(), kind: 'ask', text: 'Replace', retryOf: id }],
  ['/shares', { answerId: id }],
  ['/reports', { answerId: id, reason: 'wrong' }],
] as const)("POST %s does not know another user's id in %o", async ([path, body]) => {
  expect((await ben.post(path, body)).status).toBe(404);
});

test("no list, export or sync shows or changes another user's data", async () => {
  const operations: Operation[] = [
    { type: 'save', answer: { ...answer, title: 'Mine', blocks: [], request: { id, kind: 'ask', text: 'Mine' } } },
    { type: 'erase', threadId: id, answerIds: [id] },
    { type: 'clear' },
    { type: 'unsave', answerId: id },
  ];
  const deviceId = randomUUID();
  for (const [sequence, operation] of operations.entries()) {
    const sent = { sequence, ageMs: 0, delayed: false, operation };
    const replies = [
      await ben.post('/sync', { deviceId, revision: 0, operations: [sent] }),
      ...(await Promise.all(['/history', '/bookmarks', '/shares', '/me/export'].map(ben.get))),
    ];
    for (const reply of replies) {
      expect([reply.status, await reply.text()]).toEqual([200, expect.not.stringContaining(SECRET)]);
    }
  }
  await ben.delete('/history');
  await ben.delete('/me');
  expect(await anasData()).toEqual(before);
  expect((await fetch(link.url)).status).toBe(200);
});
