import { randomUUID } from 'node:crypto';
import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { Environment, SqlConnection } from '../environment.ts';

export function sqliteAt(path: string): SqlConnection & { close: () => void } {
  const database = new DatabaseSync(path);
  const statements = new Map<string, StatementSync>();
  return {
    async execute(sql, values = []) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return { rows: statement.all(...values) };
    },
    close: () => database.close(),
  };
}

const fileOf = (url: string) => `file:///photos/${encodeURIComponent(url)}`;

/** A device in Node: real SQLite, with secrets and photos in memory. Unexpected errors are thrown. */
export function nodeEnvironment(overrides: Partial<Environment> = {}): Environment & { photos: Set<string> } {
  const secrets = new Map<string, string>();
  const photos = new Set<string>();
  const discarded = new Set<string>();
  const env: Environment = {
    serverUrl: 'http://127.0.0.1',
    fetch: (...request) => fetch(...request),
    database: overrides.database ?? sqliteAt(':memory:'),
    secrets: {
      read: async (name) => secrets.get(name) ?? null,
      write: async (name, value) => void secrets.set(name, value),
      remove: async (name) => void secrets.delete(name),
    },
    photoFiles: {
      async keep(url) {
        photos.add(url);
        return fileOf(url);
      },
      async keepOnly(urls) {
        for (const url of photos) if (!urls.includes(url)) photos.delete(url);
        return urls.map((url) => (photos.has(url) ? fileOf(url) : undefined));
      },
      emptyCaches: async () => undefined,
    },
    // A picked file's `uri` is a `data:` address that holds its bytes.
    pickedFiles: {
      has: ({ uri }) => !discarded.has(uri),
      discard: ({ uri }) => void discarded.add(uri),
      async upload({ uri }, url, { onProgress, ...init }) {
        const reply = env.fetch(url, { ...init, method: 'POST', body: await (await fetch(uri)).arrayBuffer() });
        onProgress(1);
        return reply;
      },
    },
    monitor: {
      droppedBlock: () => undefined,
      firstContent: () => undefined,
      error(error) {
        throw error;
      },
    },
    now: Date.now,
    later(ms, task) {
      const timer = setTimeout(task, ms);
      (timer as { unref?: () => void }).unref?.();
      return () => clearTimeout(timer);
    },
    newId: randomUUID,
    region: () => ({ locale: 'en-GB', timeZone: 'Europe/London', currency: 'GBP' }),
    ...overrides,
  };
  return { ...env, photos };
}
