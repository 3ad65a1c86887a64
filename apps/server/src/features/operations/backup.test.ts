import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { clientOf } from '../../../testing/client.ts';
import { createTestDatabase } from '../../../testing/database.ts';
import { holdAsks, scriptAsks } from '../../../testing/scripted-writer.ts';
import { startServer } from '../../../testing/server.ts';
import { readConfig } from '../../base/settings/config.ts';
import { pictureStoreOf } from '../../engine/media/media.ts';
import { openDatabase } from '../../base/db/database.ts';
import { migrate } from '../../base/db/migrate.ts';
import { createLog } from '../../base/log.ts';
import { writeEntries } from './backup-file.ts';
import { backUp, restore } from './backup.ts';

const folder = mkdtempSync(join(tmpdir(), 'answer-backup-'));
const file = join(folder, 'first.gz');
const original = await startServer({ DATABASE_URL: '' });
afterAll(() => original.close().then(() => rmSync(folder, { recursive: true })));

scriptAsks(original);
const ana = await original.signIn();
const { id, answer } = await ana.ask('naïve 😀 \u0000 \u2028 \u2029 question');
await ana.put(`/bookmarks/${id}`);
await pictureStoreOf(original.services.platform.config).write('picture', Buffer.from([0, 255]));
await backUp(original.services.platform.config, file);

/** On PostgreSQL when the suite runs on it. */
async function newInstallation() {
  const database = process.env.TEST_DATABASE_URL ? await createTestDatabase() : undefined;
  onTestFinished(() => database?.drop());
  return { DATA_DIR: mkdtempSync(join(folder, 'data-')), DATABASE_URL: database?.url };
}

async function expectEverything(settings: Record<string, string | undefined>) {
  const server = await startServer(settings);
  onTestFinished(server.close);
  const returning = clientOf(server.url, ana.token);
  expect(await returning.json(`/answers/${id}`)).toEqual(answer);
  expect(await returning.json('/bookmarks')).toEqual(await ana.json('/bookmarks'));
  expect(await pictureStoreOf(readConfig(settings)).read('picture')).toEqual(Buffer.from([0, 255]));
}

test('a backup of a running SQLite server restores into the database under test, and back again', async () => {
  const target = await newInstallation();
  await restore(readConfig(target), file);
  await expectEverything(target);

  const sqlite = { DATA_DIR: join(folder, 'again') };
  await backUp(readConfig(target), join(folder, 'second.gz'));
  await restore(readConfig(sqlite), join(folder, 'second.gz'));
  await expectEverything(sqlite);
});

test('a damaged backup restores nothing, so a good one can follow', async () => {
  const target = await newInstallation();
  const damaged = join(folder, 'damaged.gz');
  writeFileSync(damaged, readFileSync(file).subarray(0, -30));
  await expect(restore(readConfig(target), damaged)).rejects.toThrow('cannot be read as a backup');
  await expect(restore(readConfig(target), join(folder, 'missing.gz'))).rejects.toThrow('ENOENT');
  await restore(readConfig(target), file);
  await expectEverything(target);
});

test('nothing is overwritten', async () => {
  const { config } = original.services.platform;
  await expect(restore(config, file)).rejects.toThrow('in use by a running server');
  const filled = readConfig(await newInstallation());
  await restore(filled, file);
  await expect(restore(filled, file)).rejects.toThrow('already has accounts');
  await expect(backUp(config, file)).rejects.toThrow('is there already');
  await expect(backUp(readConfig({ DATA_DIR: join(folder, 'typo') }), join(folder, 'x.gz'))).rejects.toThrow(
    'no database',
  );
});

async function installationWithSamples(settings: Record<string, string | undefined>) {
  const config = readConfig(settings);
  const db = await openDatabase(config, createLog('silent'));
  onTestFinished(() => db.destroy());
  await migrate(db);
  await sql`create table samples (n integer, words text, bytes bytea)`.execute(db);
  return {
    config,
    db,
    rows: async () => (await sql<{ bytes: Buffer }>`select * from samples order by n`.execute(db)).rows,
  };
}

test('any text and any bytes come back from the database under test, and from SQLite after it', async () => {
  const sqlite = await installationWithSamples({ DATA_DIR: mkdtempSync(join(folder, 'data-')) });
  const other = await installationWithSamples(await newInstallation());
  const comparable = (rows: { bytes: Buffer }[]) => rows.map((row) => ({ ...row, bytes: row.bytes.toString('hex') }));

  async function roundTrip(samples: [string, Uint8Array][]) {
    const rows = samples.map(([text, bytes], n) => ({ n, words: JSON.stringify(text), bytes: Buffer.from(bytes) }));
    await sql`delete from samples`.execute(sqlite.db);
    for (const row of rows) await sql`insert into samples values (${sql.join(Object.values(row))})`.execute(sqlite.db);
    for (const [from, to] of [
      [sqlite, other],
      [other, sqlite],
    ] as const) {
      const copy = join(folder, randomUUID());
      await backUp(from.config, copy);
      await restore(to.config, copy);
      expect(comparable(await to.rows())).toEqual(comparable(rows));
    }
  }

  const awkward = fc.constantFrom(...'\u2028\u2029\u0085\n\r\0\ufeff"\\', '\ud800');
  const text = fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 3 })) });
  const samples = fc.array(fc.tuple(text, fc.uint8Array()), { minLength: 30 });
  await fc.assert(fc.asyncProperty(samples, roundTrip), {
    seed: 17,
    numRuns: 6,
    examples: [[[['😀\u2028'.repeat(700_000), randomBytes(5_000_000)]]]],
  });
});

test('a backup that does not read back is not kept', async () => {
  const spoilt = join(folder, 'spoilt.gz');
  async function* entries() {
    yield { table: 'samples', rows: [{ n: 1 }] };
    await expect.poll(() => existsSync(`${spoilt}.part`)).toBe(true);
    rmSync(`${spoilt}.part`);
    writeFileSync(`${spoilt}.part`, readFileSync(file));
  }
  await expect(writeEntries(spoilt, entries())).rejects.toThrow('did not read back');
  expect([existsSync(spoilt), existsSync(`${spoilt}.part`)]).toEqual([false, false]);
});

test('a second server on the same data refuses to start, and leaves running answers alone', async () => {
  const { release } = holdAsks(original);
  const stream = await (await original.signIn()).open({ kind: 'ask', text: 'Still running?' });
  await stream.until((event) => event.type === 'delta');
  await expect(startServer(original.settings)).rejects.toThrow('DATA_DIR is in use');
  release();
  expect((await stream.all()).at(-1)).toMatchObject({ status: 'complete' });
});
