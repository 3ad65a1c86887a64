import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { readConfig, SettingsError } from './config.ts';
import { serve } from './server.ts';
import { SECOND } from './time.ts';

/** After the drain, the process ends within this time even if a part of it hangs. */
const CLOSE_SECONDS = 9;

/** Loading leaves about 40 MiB of garbage, which an idle process is slow to hand back. */
function releaseStartUpMemory(): void {
  setFlagsFromString('--expose-gc');
  (runInNewContext('gc') as NodeJS.GCFunction)({ type: 'major', flavor: 'last-resort' });
}

try {
  const server = await serve(readConfig(process.env));
  const { config, log } = server.services.platform;
  // One lost background promise must not end every user's answer, nor print what it was working on.
  process.on('unhandledRejection', (err) => log.error({ err }, 'A promise was rejected with no one waiting'));

  let closing = false;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    // A terminal's Ctrl-C arrives twice, directly and through npm, so a second signal does not cut the first short.
    process.on(signal, () => {
      if (closing) return;
      closing = true;
      log.info('Finishing the running answers, then stopping');
      setTimeout(() => process.exit(1), (config.DRAIN_SECONDS + CLOSE_SECONDS) * SECOND);
      void server.close().then(() => process.exit());
    });
  }
  releaseStartUpMemory();
  console.log(`Listening on ${server.url}`);
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(`The server cannot start:\n${error.message}`);
  process.exit(1);
}
