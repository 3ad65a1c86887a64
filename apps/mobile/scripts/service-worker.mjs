import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

/** The page is cached under the app's own address, and the app never loads the rest of these. */
const leftOut = /^(?:index\.html|sw\.js|metadata\.json)$|\.(?:map|br|gz)$|^assets\/.*\.wasm$/;

/** Large, and not needed to start: kept once they have been used. */
const onDemand = /^vendor\/|(?:^|\/)(?:maplibre|PhoneForm)[^/]*$/;

/** Tells the service worker in an exported `folder` which files make up the app. */
export function completeServiceWorker(folder) {
  const all = readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)).replaceAll(sep, '/'))
    .sort();
  const hash = createHash('sha256');
  for (const file of all) hash.update(readFileSync(join(folder, file)));

  const shell = {
    version: hash.digest('hex').slice(0, 16),
    files: all.filter((file) => !leftOut.test(file) && !onDemand.test(file)),
  };
  const worker = join(folder, 'sw.js');
  writeFileSync(worker, `const shell = ${JSON.stringify(shell)};\n${readFileSync(worker, 'utf8')}`);
}
