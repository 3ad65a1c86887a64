import { shareLinkSchema, type Answer, type ShareLink } from '@visual-ai-answer/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { startServer, type SignedIn } from '../../../testing/server.ts';
import { DAY, HOUR, isoAfter } from '../../base/time.ts';

const model = await startModelStandIn({ reply: 'A short reply.' });
const server = await startServer({ MODEL_URL: model.url });
afterAll(() => server.close().then(model.close));

let ana: SignedIn;
beforeEach(async () => {
  server.skipTime(HOUR);
  ana = await server.signIn();
});

const share = async (answerId: string) => shareLinkSchema.parse(await (await ana.post('/shares', { answerId })).json());
const pageOf = async (answerId: string) => (await fetch((await share(answerId)).url)).text();
const statusOf = async (link: ShareLink) => (await fetch(link.url)).status;
const write = (text: string) => ana.answer({ kind: 'skill', skill: 'write', text });

test('a link opens without a session, is not indexed or cached, and all that its page loads is there', async () => {
  const link = await share((await write('A note')).id);
  const reply = await fetch(link.url);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'x-robots-tag': expect.stringContaining('noindex'),
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
  expect(await reply.text()).toContain(`<meta property="og:image" content="${server.url}/s/assets/card.png"`);
  for (const name of ['page.css', 'card.png', 'title.woff2', 'text.woff2', 'bold.woff2']) {
    expect((await server.anonymous.get(`/s/assets/${name}`)).status).toBe(200);
  }
});

test('a link opens with the punctuation of a sentence after it, and one that is cut short gives a page', async () => {
  const { url } = await share((await write('A note')).id);
  const page = await (await fetch(url)).text();
  for (const mark of ['.', ')', ').', ',', '!', ';', '”', '>', '。', '_', '/']) {
    expect(await (await fetch(url + mark)).text(), mark).toBe(page);
  }
  const cut = await fetch(`${url.slice(0, -3)}…`);
  expect([cut.status, cut.headers.get('content-type')]).toEqual([404, 'text/html; charset=utf-8']);
});

test('an answer has one link, which is listed and can be withdrawn', async () => {
  const { id } = await write('A note');
  const link = await share(id);
  expect(await share(id)).toEqual(link);
  expect(await ana.json('/shares')).toEqual([link]);
  expect((await ana.delete(`/shares/${link.id}`)).status).toBe(204);
  expect([await statusOf(link), await ana.json('/shares')]).toEqual([404, []]);
  expect((await share(id)).id).not.toBe(link.id);
});

test.for(['/history', '/me'])('DELETE %s ends a link, though the answer is bookmarked', async (path) => {
  const { id } = await write('A note');
  await ana.put(`/bookmarks/${id}`);
  const link = await share(id);
  await ana.delete(path);
  expect(await statusOf(link)).toBe(404);
});

test.for(['deleted', 'refreshed'])(
  "a saved answer's link outlives its %s History entry, and no other does",
  async (fate) => {
    const [saved, other] = [await write('A note'), await write('Another note')];
    await ana.put(`/bookmarks/${saved.id}`);
    const links = [await share(saved.id), await share(other.id)];
    for (const { id, answer } of [saved, other]) {
      if (fate === 'deleted') await ana.delete(`/history/${id}`);
      else await ana.answer({ ...answer.request, id: undefined, retryOf: id, refresh: true });
    }
    expect(await Promise.all(links.map(statusOf))).toEqual([200, 404]);
  },
);

test('a bookmark can be shared after history is cleared, until it is removed', async () => {
  const { id } = await write('A note');
  await ana.put(`/bookmarks/${id}`);
  await ana.delete('/history');
  const link = await share(id);
  expect(await statusOf(link)).toBe(200);
  await ana.delete(`/bookmarks/${id}`);
  expect([await statusOf(link), await ana.json('/shares')]).toEqual([404, []]);
});

test("a page leaves out earlier turns, a skill's input and who shared it", async () => {
  const first = await ana.ask('Is marmalade safe while pregnant?');
  const followUp = await pageOf((await ana.ask('What is a lighthouse?', { parentId: first.id })).id);
  const skill = await pageOf((await write('A letter about marmalade')).id);
  expect(followUp).toContain('What is a lighthouse?');
  expect(skill).toContain('A short reply.');
  for (const secret of ['pregnant', 'marmalade', first.id, ana.user.email, ana.user.id]) {
    expect(followUp + skill).not.toContain(secret);
  }
});

const planTrip = () =>
  ana.answer({
    kind: 'trip',
    trip: {
      origin: { name: 'Tampere, Finland', lat: 61.5, lon: 23.76 },
      destination: { name: 'Lisbon, Portugal', lat: 38.72, lon: -9.14 },
      startDate: isoAfter(server.services.platform.now(), 30 * DAY).slice(0, 10),
      days: 4,
      travelers: 2,
      pace: 'balanced',
      diets: ['halal', 'gluten-free'],
      currency: 'USD',
    },
  });

const sightsOf = ({ days = [] }: Answer) =>
  days.flatMap((day) => day.stops).flatMap((stop) => (stop.kind === 'sight' ? stop.id : []));

test('a trip that only Saved holds takes two edits at once, and its page says whose they are', async () => {
  const { id, answer } = await planTrip();
  await ana.put(`/bookmarks/${id}`);
  await ana.delete('/history');
  expect(await pageOf(id)).not.toContain('Changed by');

  const removed = sightsOf(answer).slice(0, 2);
  const replies = await Promise.all(
    removed.map((stopId) => ana.post(`/answers/${id}/edits`, { type: 'remove', stopId })),
  );
  expect(replies.map((reply) => reply.status)).toEqual([200, 200]);
  const { items } = await ana.json<{ items: { snapshot: Answer }[] }>('/bookmarks');
  expect(items.map(({ snapshot }) => sightsOf(snapshot).filter((stopId) => removed.includes(stopId)))).toEqual([[]]);
  expect(await pageOf(id)).toContain('Changed by the person who shared it');
});

test("a trip's page has its days, but not the origin, the way from there or a diet", async () => {
  const { id, answer } = await planTrip();
  const stops = answer.days?.flatMap((day) => day.stops) ?? [];
  const page = await pageOf(id);
  expect(page).toContain(stops.find((stop) => stop.kind === 'sight')?.start);
  expect(page).toMatch(/Day 2: .*≈ \$\d/s);
  expect(JSON.stringify(stops)).toMatch(/Tampere|Helsinki/);
  expect(page).not.toMatch(/Tampere|Helsinki|Finland|TMP|HEL\b/);
  expect(JSON.stringify(answer.days)).toMatch(/halal.*Ham and lard/);
  expect(page).not.toMatch(/halal|gluten|lard/i);
});
