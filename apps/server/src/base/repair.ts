import type { Logger } from 'pino';

/** By SQLite's own words, as an error loses its code between threads. */
export const isDamage = (error: unknown) => /malformed|is not a database|corruption found/.test(String(error));

interface Repair {
  /** "the library" */
  of: string;
  /** Builds what is damaged, and puts it to use. */
  reopen: () => Promise<void>;
  log: Pick<Logger, 'error'>;
}

/** Rebuilds files that are damaged while the server runs, one attempt at a time. */
export function createRepair({ of, reopen, log }: Repair) {
  let isDamaged = false;
  let attempt: Promise<void> | undefined;

  /** Resolves when the attempt has ended, well or not. */
  function start(): Promise<void> {
    if (attempt) return attempt;
    if (!isDamaged) log.error(`A file of ${of} is damaged, and is being built again`);
    isDamaged = true;
    attempt = reopen()
      .then(() => void (isDamaged = false))
      .catch((err: unknown) => log.error({ err }, `A file of ${of} could not be built again`))
      .finally(() => (attempt = undefined));
    return attempt;
  }

  return {
    start,
    /** Tries again after a failure, since a server that is reported unwell gets no other requests. */
    isSound(): boolean {
      if (isDamaged) void start();
      return !isDamaged;
    },
    ended: async () => attempt,
  };
}
