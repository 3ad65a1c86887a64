import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { hubPath } from '../hub/download.ts';
import { embeddedModelName } from './default-model.ts';

function emptyPlatform() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'default-model-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  return { config: { DATA_DIR, PUBLIC_SOURCES: 'on' } };
}

it.each([
  [false, 4, 16, '1.7B'],
  [false, 32, 16, '4B'],
  [true, 4, 16, '4B'],
  [true, 32, 4, '1.7B'],
])('with a GPU: %s, %i cores and %i GB, the default is Qwen3 %s', (hasGpu, cores, gigabytes, size) => {
  expect(embeddedModelName(emptyPlatform(), { hasGpu, cores, memoryBytes: gigabytes * 1e9 })).toContain(`-${size}-`);
});

it('keeps a default that is already on disk', () => {
  const platform = emptyPlatform();
  const [repo, file] = ['unsloth/Qwen3-4B-Instruct-2507-GGUF', 'Qwen3-4B-Instruct-2507-Q4_K_M.gguf'];
  const path = hubPath({ repo, file }, platform);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, '');
  expect(embeddedModelName(platform, { hasGpu: false, cores: 2, memoryBytes: 8e9 })).toBe(`${repo}/${file}`);
});
