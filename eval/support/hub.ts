import { join } from 'node:path';
import { pino } from 'pino';
import { readConfig } from '../../apps/server/src/base/settings/config.ts';

const DATA_DIR = join(import.meta.dirname, '../../.cache/hub');

/** Models that evaluations need are downloaded once, into the checkout's cache. */
export const hubPlatform = {
  config: readConfig({ PUBLIC_SOURCES: 'off', MODEL_ENCODER: 'on', DATA_DIR }),
  log: pino({ level: 'warn' }),
};
