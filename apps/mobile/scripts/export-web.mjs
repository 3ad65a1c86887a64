// Usage: export-web.mjs [folder]. Exports the web app, then adds SQLite where its worker looks for it.
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { completeServiceWorker } from './service-worker.mjs';

const app = join(import.meta.dirname, '..');
const output = resolve(process.argv[2] ?? join(app, 'dist/web'));
const { resolve: locate } = createRequire(import.meta.url);

/** The server sends these in place of the file, to browsers that accept them. */
async function compress(file) {
  const content = readFileSync(file);
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(content));
  writeFileSync(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

// Expo exports only to a folder inside the project.
const staging = join(app, `dist/.staging-${process.pid}`);
try {
  const command = [locate('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', staging];
  // The server serves the web build under /app.
  execFileSync(process.execPath, command, {
    cwd: app,
    stdio: 'inherit',
    env: { ...process.env, WEB_BASE_URL: '/app' },
  });
  cpSync(locate('@sqlite.org/sqlite-wasm/sqlite3.wasm'), join(staging, '_expo/static/js/web/sqlite3.wasm'));
  completeServiceWorker(staging);
  await Promise.all(
    globSync('{_expo,vendor}/**/*.{js,json,wasm}', { cwd: staging }).map((file) => compress(join(staging, file))),
  );
  rmSync(join(output, '_expo'), { recursive: true, force: true });
  cpSync(staging, output, { recursive: true });
} finally {
  rmSync(staging, { recursive: true, force: true });
}
