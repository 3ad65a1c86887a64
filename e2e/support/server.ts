import { expect } from '@playwright/test';
import { startServer } from '../../apps/server/testing/server.ts';

export type AppServer = Awaited<ReturnType<typeof startAppServer>>;

/** The real server with data of its own. It runs in the test's process, which so loads its code only once. */
export async function startAppServer(settings: Record<string, string> = {}) {
  const server = await startServer({ WEB_DIR: process.env.WEB_DIR, DATABASE_URL: '', ...settings });
  const codesFor = (address: string) => server.logs.filter((line) => line.includes(` ${address},`)).length;
  let closing: Promise<void> | undefined;
  return {
    url: server.url,
    dataDir: server.dataDir,
    /** Runs `send` and returns the sign-in code that it makes the server log for `address`. */
    async codeSentBy(address: string, send: () => Promise<unknown>): Promise<string> {
      const before = codesFor(address);
      await send();
      await expect.poll(() => codesFor(address)).toBeGreaterThan(before);
      return server.lastCode(address) ?? '';
    },
    tokenFor: async (email: string) => (await server.signIn(email)).token,
    close: () => (closing ??= server.close()),
  };
}
