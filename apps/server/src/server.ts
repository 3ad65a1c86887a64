import type { AddressInfo } from 'node:net';
import { createApp } from './app.ts';
import { idleSettings, SettingsError, type Config } from './base/settings/config.ts';
import { claimDataDir } from './base/data-dir.ts';
import { openPlatform, type Platform, type Surroundings } from './base/platform.ts';
import type { App } from './base/http/app.ts';
import { createServices } from './services.ts';

/** Room for a burst of connections to wait, where the default would have them resend after a second. */
const BACKLOG = 4096;
/** How long requests that are not answers get to finish at shutdown. */
const LAST_REQUESTS_MS = 3000;

const listenFixes: Partial<Record<string, string>> = {
  EADDRINUSE: 'PORT is in use by another program. Stop that one, or choose another PORT.',
  EACCES: 'PORT needs privileges that this user lacks. Choose one above 1023.',
  EADDRNOTAVAIL: 'HOST is not an address of this machine. Use 127.0.0.1, or 0.0.0.0 for all of them.',
  ENOTFOUND: 'HOST is not a name that resolves. Use 127.0.0.1, or 0.0.0.0 for every address.',
};

async function listen(app: App, { HOST, PORT }: Config): Promise<string> {
  await app.listen({ host: HOST, port: PORT, backlog: BACKLOG }).catch((error: NodeJS.ErrnoException) => {
    const fix = listenFixes[error.code ?? ''];
    throw fix ? new SettingsError([fix]) : error;
  });
  return `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${(app.server.address() as AddressInfo).port}`;
}

/** An SQLite file has one server, so whatever is still held there at start was held by one that died. */
async function releaseStaleClaims({ db }: Platform): Promise<void> {
  await db.deleteFrom('leases').execute();
  await db
    .updateTable('running_answers')
    .set({ held_until: new Date(0).toISOString() })
    .execute();
}

/** Opens the port only once the data is loaded, so that a server that replies at all can answer. */
async function start(config: Config, surroundings: Surroundings, servicesOf: typeof createServices) {
  const platform = await openPlatform(config, surroundings);
  try {
    for (const warning of idleSettings(config)) platform.log.warn(warning);
    platform.metrics.watchProcess();
    if (!config.DATABASE_URL) await releaseStaleClaims(platform);
    const services = await servicesOf(platform);
    const app = await createApp(services);
    await app.ready();
    const url = await listen(app, config);
    platform.onClose(async () => {
      await services.answers.drain();
      const deadline = setTimeout(() => app.server.closeAllConnections(), LAST_REQUESTS_MS);
      const sweep = setInterval(() => app.server.closeIdleConnections(), 20);
      await app.close();
      clearTimeout(deadline);
      clearInterval(sweep);
    });
    return { url, services, close: platform.close };
  } catch (error) {
    await platform.close();
    throw error;
  }
}

/** Refuses before it touches anything if another server has the data. */
export async function serve(config: Config, surroundings: Surroundings = {}, servicesOf = createServices) {
  const release = claimDataDir(config);
  try {
    const server = await start(config, surroundings, servicesOf);
    return { ...server, close: () => server.close().finally(release) };
  } catch (error) {
    release();
    throw error;
  }
}
