import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { builtFile, lastBuiltFile } from './built-file.ts';

const root = mkdtempSync(join(tmpdir(), 'answer-built-'));
afterAll(() => rmSync(root, { recursive: true }));

const script = join(root, 'build.mjs');
writeFileSync(
  script,
  `import { runBuilder } from ${JSON.stringify(new URL('built-file.ts', import.meta.url).href)};
  await runBuilder({ towns: async () => ({ build: (db, sql) => void db.exec(sql) }) });`,
);
const recipe = {
  script,
  name: 'towns',
  format: 1,
  folder: join(root, 'cache'),
  inputs: [],
  argument: 'CREATE TABLE t (a)',
};

test.each([
  ['cut short', (bytes) => bytes.subarray(0, 100)],
  ['changed in one byte', (bytes) => bytes.with(5000, 7)],
])('a file is built once, and again when it is %s', async (_, damage) => {
  const onBuild = vi.fn();
  const file = await builtFile(recipe);
  const bytes = readFileSync(file);
  expect([await builtFile(recipe, onBuild), onBuild.mock.calls.length]).toEqual([file, 0]);

  writeFileSync(file, damage(bytes));
  expect(await lastBuiltFile(recipe)).toBeUndefined();
  expect(readFileSync(await builtFile(recipe)).equals(bytes)).toBe(true);
});

test('a build that fails says why, and leaves only the last good file', async () => {
  const good = await builtFile(recipe);
  await expect(builtFile({ ...recipe, argument: 'DROP TABLE u' })).rejects.toThrow('no such table: u');
  expect([await lastBuiltFile(recipe), readdirSync(recipe.folder).length]).toEqual([good, 1]);
});
