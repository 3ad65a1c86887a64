import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { clientOf } from '../../../testing/client.ts';
import { createTestDatabase } from '../../../testing/database.ts';
import { scriptAsks } from '../../../testing/scripted-writer.ts';
import { startServer } from '../../../testing/server.ts';
import { readConfig } from '../../base/settings/config.ts';
import { pictureStoreOf } from '../../engine/media/media.ts';
import { backUp, restore } from './backup.ts';

const folder = mkdtempSync(join(tmpdir(), 'answer-backup-'));
const file = join(folder, 'first.gz');
const original = await startServer({ DATABASE_URL: '' });
afterAll(() => original.close().then(() => rmSync(folder, { recursive: true })));

scriptAsks(original);
const ana = await original.signIn();
const { id, answer } = await ana.ask('naïve 😀 \u0000 question');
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
  await expect(restore(config, file)).rejects.toThrow('already has accounts');
  await expect(backUp(config, file)).rejects.toThrow('is there already');
  await expect(backUp(readConfig({ DATA_DIR: join(folder, 'typo') }), join(folder, 'x.gz'))).rejects.toThrow(
    'no database',
  );
});
