import { afterAll, expect, test } from 'vitest';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { startServer } from '../../../testing/server.ts';
import { DAY } from '../../base/time.ts';

const model = await startModelStandIn({ reply: 'A short reply.' });
const server = await startServer({ MODEL_URL: model.url, ASKS_PER_10_MIN: '1000' });
afterAll(() => server.close().then(model.close));

test('the currency is read as typed, and a wrong one is named', async () => {
  const ana = await server.signIn();
  expect(await (await ana.patch('/me', { currency: ' eur ' })).json()).toMatchObject({ currency: 'EUR' });
  const refused = await ana.patch('/me', { currency: 'euros' });
  expect([refused.status, await refused.text()]).toEqual([400, expect.stringContaining('three-letter')]);
  expect(await ana.json('/me')).toMatchObject({ currency: 'EUR' });
});

test('the export holds the user, every answer across pages, bookmarks and links', async () => {
  const ana = await server.signIn();
  const written = await Promise.all(
    Array.from({ length: 55 }, (_, count) => ana.answer({ kind: 'skill', skill: 'write', text: `No. ${count}` })),
  );
  const id = written[0]?.id;
  await ana.put(`/bookmarks/${id}`);
  await ana.post('/shares', { answerId: id });

  const exported = await ana.json<{ answers: unknown[] }>('/me/export');
  expect(exported).toMatchObject({ user: ana.user, bookmarks: [{ answerId: id }], sharedLinks: [{ answerId: id }] });
  expect(exported.answers).toHaveLength(written.length);
  expect(exported.answers).toEqual(expect.arrayContaining(written.map(({ answer }) => answer)));
});

test("a deleted account's token says so even after it has expired, and the address starts afresh", async () => {
  const ana = await server.signIn('ana@example.com');
  const { id } = await ana.answer({ kind: 'skill', skill: 'write', text: 'Gone soon' });
  await ana.put(`/bookmarks/${id}`);
  expect((await ana.delete('/me')).status).toBe(204);
  for (const wait of [0, 40 * DAY]) {
    server.skipTime(wait);
    const reply = await ana.get('/history');
    expect([reply.status, await reply.json()]).toMatchObject([401, { code: 'account_deleted' }]);
  }
  const again = await server.signIn('ana@example.com');
  expect(await again.json('/me/export')).toMatchObject({ answers: [], bookmarks: [], sharedLinks: [] });
});
