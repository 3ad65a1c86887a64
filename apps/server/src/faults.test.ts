import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { clientOf } from '../testing/client.ts';
import { startModelStandIn } from '../testing/model-stand-in.ts';
import { holdAsks, paragraph, scriptAsks } from '../testing/scripted-writer.ts';
import { spawnServer } from '../testing/server-process.ts';
import { startServer } from '../testing/server.ts';

const skill = { kind: 'skill', skill: 'explain', text: 'tides' };

async function processWithHeldAnswer() {
  const model = await startModelStandIn({
    reply: 'The Moon pulls on the sea, and the sea rises towards it twice a day.',
  });
  const settings = { MODEL_URL: model.url, DATA_DIR: mkdtempSync(join(tmpdir(), 'answer-faults-')) };
  const server = await spawnServer(settings);
  onTestFinished(async () => {
    await Promise.all([server.close('SIGKILL'), model.close()]);
    rmSync(settings.DATA_DIR, { recursive: true });
  });
  const token = await server.tokenFor('ana@example.com');
  const gate = model.hold(8);
  const stream = await clientOf(server.url, token).open(skill);
  await stream.until((event) => JSON.stringify(event).includes('Moon'));
  return { server, settings, token, gate, stream };
}

test('after kill -9, an answer that was streaming ends as incomplete for its reader', async () => {
  const { server, settings, token, stream } = await processWithHeldAnswer();
  await server.close('SIGKILL');
  const restarted = await startServer(settings);
  onTestFinished(restarted.close);
  const ana = clientOf(restarted.url, token);
  expect(await ana.json(`/answers/${stream.id}`)).toMatchObject({ status: 'incomplete' });
  expect((await (await ana.resume(stream.id, stream.ids.at(-1))).all()).at(-1)).toEqual({
    type: 'done',
    status: 'incomplete',
  });
});

test('SIGTERM lets a running answer finish, while new ones are told busy', async () => {
  const { server, token, gate, stream } = await processWithHeldAnswer();
  const closed = server.close('SIGTERM');
  const ana = clientOf(server.url, token);
  await expect.poll(async () => (await ana.get('/health')).status).toBe(503);
  expect(await (await ana.open(skill)).all()).toMatchObject([{ type: 'error', code: 'busy' }]);
  gate.release();
  expect((await stream.all()).at(-1)).toMatchObject({ type: 'done', status: 'complete' });
  await closed;
});

test('an answer that outlasts the drain is stored with what it has', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  holdAsks(server);
  const ana = await server.signIn();
  const stream = await ana.open({ kind: 'ask', text: 'anything' });
  await server.stop();
  expect((await stream.all()).at(-1)).toEqual({ type: 'done', status: 'incomplete' });
  const restarted = await startServer(server.settings);
  onTestFinished(restarted.close);
  expect(await clientOf(restarted.url, ana.token).json(`/answers/${stream.id}`)).toMatchObject({
    blocks: [{ payload: { text: 'First half' } }],
  });
});

test('a full disk is named, loses nothing and is recovered from', async () => {
  const server = await startServer({ DATABASE_URL: '' });
  onTestFinished(server.close);
  const limitPages = (pages: number) =>
    sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.services.platform.db);
  scriptAsks(server);
  const ana = await server.signIn();
  const kept = await ana.ask('kept');

  await limitPages(1);
  const long = { kind: 'skill', skill: 'explain', text: '語'.repeat(8000) };
  const refused = await ana.post('/answers', { id: randomUUID(), ...long });
  expect([refused.status, await refused.json()]).toEqual([
    507,
    { code: 'storage_full', message: expect.stringContaining('full') },
  ]);
  expect(await ana.json(`/answers/${kept.id}`)).toEqual(kept.answer);
  await limitPages(1e6);
  expect((await ana.ask('afterwards')).answer.status).toBe('complete');
});

test('a reader that does not read holds up nobody, and gets all of the stream when it does', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const started = Promise.withResolvers<undefined>();
  scriptAsks(server, async ({ emit }) => {
    await started.promise;
    for (let block = 0; block < 70; block++) emit(paragraph('big', `${block} `.padEnd(100_000, 'x')));
  });
  const ana = await server.signIn();
  const stream = await ana.open({ kind: 'ask', text: 'anything' });
  const headers = { authorization: `Bearer ${ana.token}` };
  const slow = await new Promise<IncomingMessage>((resolve) =>
    get(`${server.url}/answers/${stream.id}/events`, { headers }, resolve),
  );
  started.resolve(undefined);
  expect((await stream.all()).at(-1)).toMatchObject({ status: 'complete' });
  expect((await slow.toArray()).join('').match(/^id: /gm)).toHaveLength(stream.events.length);
});
