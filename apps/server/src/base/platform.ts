import { createHmac, randomUUID } from 'node:crypto';
import type { DestinationStream, Logger } from 'pino';
import { SettingsError, type Config } from './settings/config.ts';
import { createDataDir } from './data-dir.ts';
import { createCommits, type Commits } from './db/commit.ts';
import { openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { createScrub } from './db/scrub.ts';
import { storedSigningKey } from './db/secret.ts';
import type { Database } from './db/tables.ts';
import { createLog } from './log.ts';
import { createMetrics, type ServerMetrics } from './metrics.ts';
import { createScheduler } from './scheduler.ts';

export type { Metrics } from './metrics.ts';

/** What every part of the server may rely on. */
export interface Platform {
  config: Config;
  /** On SQLite this is one connection: inside a transaction, use only the transaction. */
  db: Database;
  commit: Commits;
  /** Never given a user's text. Pass errors as `{ err }`, which is logged without its message. */
  log: Logger;
  metrics: ServerMetrics;
  now: () => Date;
  /** Tells this process from the others that share the database. */
  serverId: string;
  /** A keyed hash: the same on every server, and not to be guessed or reversed without the signing key. */
  fingerprint: (purpose: string, value: string) => string;
  /** Call after deleting users' text, outside any transaction, so that no file keeps it. */
  scrub: () => Promise<void>;
  /** Runs `task` at start and then every `everyMs`, on one server at a time. */
  schedule: (name: string, everyMs: number, task: (signal: AbortSignal) => Promise<void>) => void;
  /** Runs at shutdown, last registered first. */
  onClose: (release: () => unknown) => void;
  close: () => Promise<void>;
}

export interface Surroundings {
  logTo?: DestinationStream;
  now?: () => Date;
  /** In place of the one that the settings name. */
  db?: Database;
}

async function prepareDatabase(config: Config, log: Logger, given?: Database): Promise<Database> {
  createDataDir(config);
  const db = given ?? (await openDatabase(config, log));
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    const setting = config.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SettingsError([
      `${setting} leads to a database that cannot be used (${message || code}). Check that it is there and may be written to.`,
    ]);
  }
}

export async function openPlatform(config: Config, surroundings: Surroundings = {}): Promise<Platform> {
  const { logTo, now = () => new Date() } = surroundings;
  const log = createLog(config.LOG_LEVEL, logTo);
  const db = await prepareDatabase(config, log, surroundings.db);
  const signingKey = config.SIGNING_KEY ?? (await storedSigningKey(db));

  const releases: (() => unknown)[] = [() => db.destroy()];
  const onClose = (release: () => unknown) => void releases.push(release);
  const serverId = randomUUID();

  return {
    config,
    db,
    commit: createCommits(db),
    log,
    now,
    serverId,
    onClose,
    metrics: createMetrics(),
    fingerprint: (purpose, value) =>
      createHmac('sha256', signingKey).update(`${purpose}\n${value}`).digest('base64url'),
    scrub: config.DATABASE_URL ? async () => {} : createScrub({ db, log, onClose }),
    schedule: createScheduler({ db, log, now, serverId, onClose }),
    async close() {
      for (let release = releases.pop(); release; release = releases.pop()) {
        try {
          await release();
        } catch (err) {
          log.error({ err }, 'A part of the server did not close cleanly');
        }
      }
    },
  };
}
