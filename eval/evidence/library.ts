import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { LibraryPlatform } from '../../apps/server/src/engine/retrieve/library/stock.ts';
import type { RunOptions } from '../../bench/support/figure.ts';
import { dataPath } from '../support/data.ts';

/** A platform whose library holds the data's pack. Its index is kept between runs. */
export function packPlatform(options: RunOptions) {
  const folder = join(tmpdir(), 'visual-ai-answer-retrieval');
  const releases: (() => unknown)[] = [];
  const platform: LibraryPlatform = {
    config: { DATA_DIR: folder, CACHE_DIR: folder, PACK_DIR: resolve(dataPath(options, 'pack')) },
    log: { info: console.error, error: console.error },
    onClose: (release) => releases.push(release),
  };
  return { platform, close: () => Promise.all(releases.map((release) => release())) };
}
