import { test as base, expect, type Page } from '@playwright/test';
import { phone } from './browser.ts';
import { startAppServer, type AppServer } from './server.ts';

export { expect };
export { expectAccessible } from './accessibility.ts';
export { signIn } from './sign-in.ts';

interface Fixtures {
  /** Starts the real server with these settings; it is closed after the test. */
  serve: (settings?: Record<string, string>) => Promise<AppServer>;
  /** Another phone, with its own storage. */
  newDevice: () => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  serve: async ({}, provide) => {
    const servers: AppServer[] = [];
    await provide(async (settings) => {
      const server = await startAppServer(settings);
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.close()));
  },
  newDevice: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await (await browser.newContext(phone)).newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
