import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openLibrary } from '../src/engine/retrieve/library/library.ts';

/** A library by itself. What it reports is in `logs`. */
export async function libraryAt(config: { DATA_DIR: string; PACK_DIR?: string }) {
  const releases: (() => unknown)[] = [];
  const logs: unknown[] = [];
  const log = (line: unknown) => void logs.push(line);
  const library = await openLibrary({
    config: { ...config, CACHE_DIR: join(import.meta.dirname, '../../../.cache/reference') },
    log: { info: log, error: log },
    onClose: (release) => void releases.push(release),
  });
  return { library, logs, stop: () => Promise.all(releases.map((release) => release())) };
}

/** A library in a temporary folder, with a pack of these rows of `articles.jsonl` and any other `files`. */
export async function libraryWith(articles: { title: string }[] = [], files: Record<string, string> = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'answer-library-'));
  const folder = join(DATA_DIR, 'pack');
  mkdirSync(folder);
  const rows = articles.map((row) => JSON.stringify({ url: `https://pack.example/${encodeURI(row.title)}`, ...row }));
  for (const [name, text] of Object.entries({ 'articles.jsonl': rows.join('\n'), ...files })) {
    writeFileSync(join(folder, name), text);
  }
  const opened = await libraryAt({ DATA_DIR, PACK_DIR: articles.length > 0 ? folder : undefined });
  return { ...opened, DATA_DIR, close: () => opened.stop().then(() => rmSync(DATA_DIR, { recursive: true })) };
}
