import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './db/tables.ts';

/** What every part of the server may rely on. */
export interface Platform {
  config: Config;
  db: Database;
  /** Never given a user's text, nor an error message that may quote it. */
  log: Logger;
  metrics: Metrics;
  now: () => Date;
  /** Runs `task` at start and then every `everyMs`, on one server at a time. */
  schedule: (name: string, everyMs: number, task: (signal: AbortSignal) => Promise<void>) => void;
  /** Runs at shutdown, last registered first. */
  onClose: (release: () => unknown) => void;
}

export interface Metrics {
  blockDropped: () => void;
  claimWithdrawn: () => void;
  sourceFailed: (source: string) => void;
}
