import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { answerSchema, outlineOf, outlineText, type Answer } from '@visual-ai-answer/contract';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createData } from '../../apps/mobile/src/data/create-data.ts';
import { nodeEnvironment, sqliteAt } from '../../apps/mobile/src/data/testing/environment.ts';
import { readConfig } from '../../apps/server/src/base/settings/config.ts';
import { restore } from '../../apps/server/src/features/operations/backup.ts';
import { createTestDatabase } from '../../apps/server/testing/database.ts';
import { startModelStandIn } from '../../apps/server/testing/model-stand-in.ts';
import { startServer, type TestServer } from '../../apps/server/testing/server.ts';
import account from './fixtures/account.json' with { type: 'json' };

// The fixtures hold one account as commit 56ecee2 stored it, with stand-ins for the model and the feeds. They stand
// for what users have, so a change that fails here needs a migration or an optional field, never a new fixture.
const fixture = (name: string) => join(import.meta.dirname, 'fixtures', name);
const { email, ids, links } = account;
const root = mkdtempSync(join(tmpdir(), 'answer-upgrade-'));
afterAll(() => rmSync(root, { recursive: true }));

function released(dump: string, answersQuery: string) {
  const folder = mkdtempSync(join(root, 'data-'));
  const file = join(folder, 'app.sqlite');
  const database = new DatabaseSync(file);
  database.exec(`BEGIN; ${readFileSync(fixture(dump), 'utf8')} COMMIT;`);
  const answers = database
    .prepare(answersQuery)
    .all()
    .map(({ json }) => JSON.parse(String(json)) as Answer);
  database.close();
  return { folder, file, answers };
}

const releasedServer = () => released('server.sql', 'SELECT body AS json FROM answers');

async function expectWholeAccount(server: TestServer) {
  const user = await server.signIn(email);
  const { answers } = releasedServer();
  expect(answers).toHaveLength(17);
  for (const answer of answers) {
    expect(answerSchema.parse(await user.json(`/answers/${answer.id}`))).toMatchObject(answer);
    expect((await (await user.resume(answer.id)).all()).at(-1)?.type).toMatch(/done|error/);
  }
  const { items: threads } = await user.json<{ items: object[] }>('/history');
  expect(threads).toContainEqual(expect.objectContaining({ id: ids.followUp, threadId: ids.first }));
  const { items: saved } = await user.json<{ items: { snapshot: unknown }[] }>('/bookmarks');
  expect(saved.map(({ snapshot }) => answerSchema.parse(snapshot))).toHaveLength(6);
  for (const link of Object.values(links)) expect((await server.anonymous.get(`/s/${link}`)).status).toBe(200);
  expect(await user.json('/me/export')).toMatchObject({
    user: { currency: 'GBP' },
    reports: [{ answerId: ids.first }],
  });
}

test('a released database opens whole, and so does its phone, which then sends its outbox', async () => {
  const server = await startServer({ DATA_DIR: releasedServer().folder });
  onTestFinished(server.close);
  await expectWholeAccount(server);

  const phone = released(
    'phone.sql',
    'SELECT answer AS json FROM history_bodies UNION SELECT answer FROM saved_bodies',
  );
  const env = nodeEnvironment({ serverUrl: server.url, database: sqliteAt(phone.file) });
  const { answers, api, bookmarks, history, lists, session, store, sync } = await createData(env);
  expect(phone.answers.length).toBeGreaterThanOrEqual(17);
  for (const { firstByteMs, ...answer } of phone.answers) {
    const shown = await answers.load(answer.id);
    expect(shown).toMatchObject(answer);
    expect(outlineText(outlineOf(shown as Answer))).not.toBe('');
  }
  expect(await answers.thread(ids.first)).toEqual([ids.first, ids.followUp]);
  expect((await lists.read('saved', 10, 'pachacuti')).entries).toMatchObject([{ id: ids.everyBlock }]);
  expect(store.values.get(`draft:edits:${ids.proofread}`)).toHaveLength(1);
  expect(store.values.get('draft:write')).toBe('A note that was never sent');
  expect(sync.state.getState().unsent).toBe(4);

  server.skipTime(60_000);
  await session.requestCode({ email });
  await session.verify({ email }, server.lastCode(email) ?? '');
  expect(await sync.run()).toMatchObject({ ok: true });
  const expected = [ids.everyBlock, ids.trip, ids.news, ids.proofread, ids.savedOnly, ids.followUp].toSorted();
  expect([...bookmarks.ids.getState()].toSorted()).toEqual(expected);
  expect(await api.request(`/answers/${ids.erasedOffline}`)).toMatchObject({ failure: { status: 404 } });

  // Undo sends the phone's copy, so each kind's seal must have survived the app's parsing.
  await history.clear();
  for (const id of expected) await bookmarks.remove(id).then((undo) => undo());
  await sync.run();

  server.skipTime(60_000);
  const user = await server.signIn(email);
  for (const answerId of expected) expect((await user.post('/shares', { answerId })).status).toBe(200);
  const { items } = await user.json<{ items: { id: string }[] }>('/bookmarks');
  expect(items.map(({ id }) => id).toSorted()).toEqual(expected);
  expect(user.user.currency).toBe('CHF');
});

test('a released trip can be edited, and the edit undone', async () => {
  const server = await startServer({ DATA_DIR: releasedServer().folder });
  onTestFinished(server.close);
  const user = await server.signIn(email);
  const edit = async (body: object) => (await (await user.post(`/answers/${ids.trip}/edits`, body)).json()) as Answer;
  const sightsOf = ({ days = [] }: Answer) =>
    days.flatMap(({ stops }) => stops.flatMap(({ sight, id }) => (sight ? id : [])));
  const stored = await user.json<Answer>(`/answers/${ids.trip}`);
  const [stopId, ...others] = sightsOf(stored);
  expect(sightsOf(await edit({ type: 'remove', stopId })).toSorted()).toEqual(others.toSorted());
  expect((await edit({ type: 'undo' })).days).toEqual(stored.days);
});

test('every released answer can be followed up, and the model is given it', async () => {
  const model = await startModelStandIn();
  const { folder, answers } = releasedServer();
  const server = await startServer({ DATA_DIR: folder, MODEL_URL: model.url });
  onTestFinished(() => server.close().then(model.close));
  const user = await server.signIn(email);
  for (const { id: parentId, status } of answers) {
    model.requests.length = 0;
    expect((await user.ask('shorter, please', { parentId })).final).toMatchObject({ type: 'done', status: 'complete' });
    const given = model.requests[0]?.body.messages.at(-2);
    expect(given).toMatchObject({
      role: 'assistant',
      content: expect.stringMatching(status === 'complete' ? /\w/ : /./),
    });
  }
});

test('a released backup, with U+2028 and U+2029 in a question, restores whole', async () => {
  const database = process.env.TEST_DATABASE_URL ? await createTestDatabase() : undefined;
  onTestFinished(() => database?.drop());
  const settings = { DATA_DIR: join(root, 'restored'), DATABASE_URL: database?.url };
  await restore(readConfig(settings), fixture('backup.gz'));
  const server = await startServer(settings);
  onTestFinished(server.close);
  await expectWholeAccount(server);
  expect((await server.anonymous.get(account.picture)).headers.get('content-type')).toBe('image/jpeg');
});
