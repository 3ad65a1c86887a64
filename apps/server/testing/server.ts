import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signedInSchema } from '@visual-ai-answer/contract';
import { readConfig } from '../src/base/settings/config.ts';
import { serve } from '../src/server.ts';
import { createServices } from '../src/services.ts';
import { clientOf } from './client.ts';
import { createTestDatabase } from './database.ts';
import { openWebOnDemand } from './web-on-demand.ts';

export type TestServer = Awaited<ReturnType<typeof startServer>>;
export type SignedIn = Awaited<ReturnType<TestServer['signIn']>>;

/**
 * The real server in this process, on loopback, in a temporary folder. It gets a PostgreSQL database of its own
 * when `TEST_DATABASE_URL` is set, unless `env` has `DATABASE_URL` (blank for SQLite) or `DATA_DIR`.
 * To restart on the same data, start another with `settings` after `stop()`.
 */
export async function startServer(env: Record<string, string | undefined> = {}) {
  const dataDir = env.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'answer-test-')));
  const ownDatabase = process.env.TEST_DATABASE_URL && env.DATABASE_URL === undefined && !env.DATA_DIR;
  const database = ownDatabase ? await createTestDatabase() : undefined;
  const settings = {
    PORT: '0',
    PUBLIC_SOURCES: 'off',
    DRAIN_SECONDS: '0',
    CACHE_DIR: join(import.meta.dirname, '../../../.cache/reference'),
    DATABASE_URL: database?.url,
    ...env,
    DATA_DIR: dataDir,
  };

  async function removeData(): Promise<void> {
    await database?.drop();
    if (!env.DATA_DIR) await rm(dataDir, { recursive: true, force: true });
  }

  const logs: string[] = [];
  let skippedMs = 0;
  const surroundings = {
    logTo: { write: (line: string) => logs.push(line) },
    now: () => new Date(Date.now() + skippedMs),
  };
  const serving = serve(readConfig(settings), surroundings, (platform) => createServices(platform, openWebOnDemand));
  const { url, services, close } = await serving.catch(async (error: unknown) => {
    await removeData();
    throw error;
  });
  const anonymous = clientOf(url);

  function lastCode(address: string): string | undefined {
    return logs.findLast((line) => line.includes(` ${address},`))?.match(/code: (\d{6})/)?.[1];
  }

  return {
    url,
    dataDir,
    settings,
    services,
    logs,
    anonymous,
    lastCode,
    /** Moves `platform.now()` forward. */
    skipTime: (ms: number) => void (skippedMs += ms),
    async signIn(email = `${randomUUID()}@example.com`) {
      await anonymous.post('/auth/code', { email });
      const reply = await anonymous.post('/auth/verify', { email, code: lastCode(email) });
      const { token, user } = signedInSchema.parse(await reply.json());
      return { ...clientOf(url, token), token, user };
    },
    /** Shuts down and keeps the data. */
    stop: close,
    async close(): Promise<void> {
      await close();
      await removeData();
    },
  };
}
