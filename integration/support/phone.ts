import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import type { AnswerInput } from '../../apps/mobile/src/data/answers/answers.ts';
import { createData } from '../../apps/mobile/src/data/create-data.ts';
import type { Environment } from '../../apps/mobile/src/data/environment.ts';
import { nodeEnvironment, sqliteAt } from '../../apps/mobile/src/data/testing/environment.ts';
import type { TestServer } from '../../apps/server/testing/server.ts';

export const eventually = <Value>(check: () => Value) => vi.waitFor(check, { timeout: 20_000, interval: 10 });

/** The names of the files under `folder` that hold `text`, in any case. */
export function filesHolding(folder: string, text: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .filter((file) => new RegExp(text, 'i').test(readFileSync(join(file.parentPath, file.name), 'latin1')))
    .map((file) => file.name);
}

export type Phone = Awaited<ReturnType<typeof phoneOf>>;

/** The app's data layer on a database file, signed in to a real server over HTTP. It lasts for one test. */
export async function phoneOf(server: TestServer, email: string, overrides: Partial<Environment> = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'answer-phone-'));
  const requests: string[] = [];
  const shared = nodeEnvironment({ serverUrl: server.url, ...overrides });
  const disk: { full: boolean; killAt?: RegExp } = { full: false };
  let link = new AbortController();

  async function boot(online: boolean) {
    const database = sqliteAt(join(folder, 'store.sqlite'));
    let alive = true;
    const never = new Promise<never>(() => undefined);
    const data = await createData({
      ...shared,
      database: {
        async execute(sql, values) {
          if (disk.full && sql === 'COMMIT') throw new Error('database or disk is full');
          if (alive && disk.killAt?.test(sql)) {
            disk.killAt = undefined;
            alive = false;
          }
          return alive ? database.execute(sql, values) : never;
        },
      },
      fetch(url, init) {
        if (!alive) return never;
        requests.push(`${init?.method ?? 'GET'} ${new URL(url as string).pathname}`);
        return shared.fetch(url, { ...init, signal: AbortSignal.any([link.signal, init?.signal ?? link.signal]) });
      },
    });
    data.connection.setNetwork(online);
    data.wake();
    return { data, isAlive: () => alive, kill: () => void ((alive = false), database.close()) };
  }

  let running = await boot(true);
  onTestFinished(() => {
    running.kill();
    link.abort();
    rmSync(folder, { recursive: true });
  });

  const phone = {
    folder,
    requests,
    disk,
    photos: shared.photos,
    secrets: shared.secrets,
    get data() {
      return running.data;
    },

    /** Breaks every open connection. */
    cut(): void {
      link.abort();
      link = new AbortController();
    },

    setOnline(online: boolean): void {
      running.data.connection.setNetwork(online);
      if (!online) phone.cut();
    },

    async restart({ online = true } = {}): Promise<void> {
      if (running.isAlive()) await running.data.store.run(async () => running.kill());
      else running.kill();
      phone.cut();
      running = await boot(online);
    },

    async signIn(address: string): Promise<void> {
      const { session } = running.data;
      expect(await session.requestCode({ email: address })).toMatchObject({ ok: true });
      expect(await session.verify({ email: address }, server.lastCode(address) ?? '')).toMatchObject({ ok: true });
      await phone.sync();
    },

    sync: () => running.data.sync.run(),
    shown: (id: string) => running.data.answers.load(id),
    titles: async (list: 'history' | 'saved', search?: string) =>
      (await running.data.lists.read(list, 1_000, search)).entries.map((entry) => entry.title),

    async start(input: AnswerInput): Promise<string> {
      const started = await running.data.answers.start(input);
      if (!started.ok) throw new Error(started.failure.message);
      return started.value;
    },

    ended: (id: string) =>
      eventually(async () => {
        expect(running.data.streams.isStreaming(id)).toBe(false);
        return phone.shown(id);
      }),

    async ask(text: string, parentId?: string): Promise<string> {
      const id = await phone.start({ kind: 'ask', text, parentId });
      await phone.ended(id);
      return id;
    },
  };
  await phone.signIn(email);
  return phone;
}
