import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { clientOf } from '../../apps/server/testing/client.ts';
import { spawnServer } from '../../apps/server/testing/server-process.ts';

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

/** Installs the package outside the checkout, and uses what its command serves. */
async function installAndUse(name: string, source: (folder: string) => string): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'answer package '));
  try {
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--no-audit', '--no-fund', source(folder));
    const command = [join(folder, 'node_modules/.bin/visual-ai-answer')] as const;
    const server = await spawnServer({ CACHE_DIR: join(folder, 'cache'), WEB_DIR: '' }, command);
    try {
      assert.match(await (await fetch(server.url)).text(), /<script src="\/app\//);
      const client = clientOf(server.url, await server.tokenFor('ana@example.com'));
      const { answer } = await client.ask('where is Lisbon');
      assert.ok(answer.sources.length > 0 && answer.blocks.some(({ type }) => type === 'map'));
      console.log(`Installed from ${name}, it serves the app and answers.`);
    } finally {
      await server.close();
    }
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

await installAndUse('the tarball', (folder) =>
  join(folder, npm('.', 'pack', '--pack-destination', folder).trim().split('\n').at(-1) ?? ''),
);
await installAndUse('a git URL', () => `git+${pathToFileURL(process.cwd()).href}`);
