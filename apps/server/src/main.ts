import { allowSlowConnections } from './base/net/connections.ts';
import { readConfig, SettingsError } from './base/settings/config.ts';
import { withEnvFile } from './base/settings/env-file.ts';
import { compilePatterns } from './engine/converse/compile-patterns.ts';
import { searchAdvice } from './engine/retrieve/providers/all.ts';
import { contactAdvice } from './engine/wikimedia/quota.ts';
import { proxyAdvice } from './features/auth/client.ts';
import { serve } from './server.ts';
import { SECOND } from './base/time.ts';

/** After the drain, the process ends within this time even if a part of it hangs. */
const CLOSE_SECONDS = 9;

allowSlowConnections();
try {
  const server = await serve(readConfig(withEnvFile(process.env)));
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
  await compilePatterns(server.services);
  for (const line of [...searchAdvice(config), ...contactAdvice(config), ...proxyAdvice(config)]) console.log(line);
  console.log(`Listening on ${server.url}`);
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(`The server cannot start:\n${error.message}`);
  process.exit(1);
}
