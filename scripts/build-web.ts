import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';

const inputs = [
  'package-lock.json',
  'packages/contract/src/**/*.*',
  'apps/mobile/*.*',
  'apps/mobile/{src,assets,public,scripts}/**/*.*',
];
// Written by the build and the type check, which must not cause another build.
const exclude = ['apps/mobile/public/vendor/**', '**/*.tsbuildinfo'];
const stamp = 'apps/mobile/dist/web.sha256';

const hash = createHash('sha256');
for (const file of globSync(inputs, { exclude }).sort()) hash.update(file).update(readFileSync(file));
const fingerprint = hash.digest('hex');

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== fingerprint) {
  console.error('Building the app for the web (about a minute)…');
  // Progress goes to standard error, as `npm pack` keeps standard output for the tarball's name.
  execFileSync('npm', ['run', '--silent', '--workspace', 'apps/mobile', 'export:web'], { stdio: ['ignore', 2, 2] });
  writeFileSync(stamp, fingerprint);
}
