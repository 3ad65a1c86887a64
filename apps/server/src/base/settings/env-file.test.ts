import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { withEnvFile } from './env-file.ts';

const folder = mkdtempSync(join(tmpdir(), 'env-file-'));
afterAll(() => rmSync(folder, { recursive: true }));

test.each(['utf8', 'utf16le'])('a file saved on Windows in %s is read, and the environment wins', (encoding) => {
  const file = join(folder, encoding);
  writeFileSync(file, '\ufeffBRAVE_KEY = "k" # mine\r\n# a note\r\nexport PORT=1\r\nHOST=a\r\n', encoding);
  expect(withEnvFile({ HOST: 'b' }, file)).toEqual({ BRAVE_KEY: 'k', PORT: '1', HOST: 'b' });
});

test('no file is needed', () => expect(withEnvFile({ HOST: 'b' }, join(folder, 'none'))).toEqual({ HOST: 'b' }));
