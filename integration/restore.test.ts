import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { shareLinkSchema } from '@visual-ai-answer/contract';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../apps/server/src/base/settings/config.ts';
import { MINUTE } from '../apps/server/src/base/time.ts';
import { backUp, restore } from '../apps/server/src/features/operations/backup.ts';
import { createTestDatabase } from '../apps/server/testing/database.ts';
import { scriptAsks } from '../apps/server/testing/scripted-writer.ts';
import { startServer } from '../apps/server/testing/server.ts';
import { filesHolding, phoneOf, type Phone } from './support/phone.ts';

const root = mkdtempSync(join(tmpdir(), 'answer-restore-'));
afterAll(() => rmSync(root, { recursive: true }));
const email = 'ana@example.com';

async function serverFrom(backup?: string) {
  const database = process.env.TEST_DATABASE_URL ? await createTestDatabase() : undefined;
  const settings = { DATA_DIR: join(root, randomUUID()), DATABASE_URL: database?.url, SIGNING_KEY: 'k'.repeat(43) };
  if (backup) await restore(readConfig(settings), backup);
  const server = await startServer(settings);
  onTestFinished(() => server.close().then(database?.drop));
  scriptAsks(server);
  return server;
}

/** Two phones of one user, whose address comes to lead to another server. */
async function installation() {
  let server = await serverFrom();
  const front = { ...server, lastCode: (address: string) => server.lastCode(address) };
  const forward: typeof fetch = (url, init) => fetch(String(url).replace(front.url, server.url), init);
  const a = await phoneOf(front, email, { fetch: forward });
  server.skipTime(MINUTE);
  const b = await phoneOf(front, email, { fetch: forward });

  async function replaceServer(backup?: string) {
    server = await serverFrom(backup);
    server.skipTime(5 * MINUTE);
    return server;
  }
  return { a, b, first: server, replaceServer };
}

const listsOf = async (phone: Phone) => [(await phone.titles('history')).toSorted(), await phone.titles('saved')];
const share = (phone: Phone, answerId: string) =>
  phone.data.api.request('/shares', { method: 'POST', body: { answerId } });

test('after a restore, a phone gives back what it did since, and all agree', async () => {
  const { a, b, first, replaceServer } = await installation();
  const [edited, deleted] = [await a.ask('Old'), await a.ask('Deleted since')];
  await b.sync();
  const backup = join(root, randomUUID());
  await backUp(first.services.platform.config, backup);

  const saved = await a.ask('Saved since');
  await a.data.bookmarks.save(saved);
  await a.data.history.removeThread(deleted);
  const { id: userId } = a.data.store.values.get('user') as { id: string };
  await first.services.answers.edit(userId, edited, (answer) => ({ ...answer, title: 'Edited since' }));
  await a.sync();
  await a.ask('Only streamed');

  await replaceServer(backup);
  // The restored server passes the revision that the first phone has seen.
  const later = ['V', 'W', 'X', 'Y', 'Z'];
  for (const question of later) await b.ask(question);
  for (const phone of [a, b]) {
    await phone.sync();
    expect(await listsOf(phone)).toEqual([['Edited since', 'Only streamed', 'Saved since', ...later], ['Saved since']]);
  }
  expect(await share(b, saved)).toMatchObject({ ok: true });
});

test('a link that was withdrawn after the backup ends again', async () => {
  const { a, first, replaceServer } = await installation();
  const body = { answerId: await a.ask('Shared') };
  const link = await a.data.api.request('/shares', { method: 'POST', body, schema: shareLinkSchema });
  const id = link.ok ? link.value.id : '';
  const backup = join(root, randomUUID());
  await backUp(first.services.platform.config, backup);
  await a.data.links.withdraw(id);
  await a.sync();

  const { url } = await replaceServer(backup);
  expect((await fetch(`${url}/s/${id}`)).status).toBe(200);
  await a.sync();
  expect((await fetch(`${url}/s/${id}`)).status).toBe(404);
});

test('after a restore, About me and what is followed are as they were last changed', async () => {
  const { a, b, first, replaceServer } = await installation();
  await a.data.preferences.change({ homeTown: 'Zanzibar' });
  await a.sync();
  const backup = join(root, randomUUID());
  await backUp(first.services.platform.config, backup);
  await b.data.preferences.change({ style: 'Brief' });
  await b.sync();
  const follow = { kind: 'topic', id: 'kenya', title: 'Kenya', seenAt: new Date(0).toISOString() } as const;
  await a.data.preferences.change({ homeTown: null, news: { follow } });
  await a.sync();

  const server = await replaceServer(backup);
  for (const phone of [a, b]) {
    await phone.sync();
    expect(phone.data.store.values.get('user')).toMatchObject({
      preferences: { style: 'Brief', news: { follows: [follow] } },
    });
  }
  expect(filesHolding(server.dataDir, 'Zanzibar')).toEqual([]);
});

test('after a restore, Clear all reaches what only another phone holds', async () => {
  const { a, b, first, replaceServer } = await installation();
  const backup = join(root, randomUUID());
  await backUp(first.services.platform.config, backup);
  await a.ask('Synced marmalade');
  await a.sync();
  await a.ask('Streamed marmalade');

  const server = await replaceServer(backup);
  await b.data.history.clear();
  await b.sync();
  await a.sync();
  expect(await listsOf(a)).toEqual([[], []]);
  expect([a.folder, server.dataDir].flatMap((folder) => filesHolding(folder, 'marmalade'))).toEqual([]);
});

test('a server that has lost everything wipes no phone, and is filled from it at the next sign-in', async () => {
  const { a, b, replaceServer } = await installation();
  const id = await a.ask('The last copy');
  await a.data.bookmarks.save(id);
  await a.sync();

  const server = await replaceServer();
  expect(await a.sync()).toMatchObject({ failure: { kind: 'signedOut' } });
  await a.restart();
  const whole = [['The last copy'], ['The last copy']];
  expect(await listsOf(a)).toEqual(whole);
  for (const phone of [a, b]) {
    server.skipTime(MINUTE);
    await phone.signIn(email);
    expect(await listsOf(phone)).toEqual(whole);
  }
  expect(await share(b, id)).toMatchObject({ ok: true });
});
