import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery, sql } from 'kysely';
import { isPostgres } from './database.ts';
import type { Database } from './tables.ts';

type Work<Result> = (trx: Database) => Promise<Result>;

/** Runs `work` all or nothing, and resolves once it is committed. */
type Commit = <Result>(work: Work<Result>) => Promise<Result>;

export interface Commits {
  durably: Commit;
  /**
   * Does not wait for the disk. It survives a killed process, and a power cut too once a durable commit has
   * followed. For an answer's start and progress, never for what a user is told is saved.
   */
  provisionally: Commit;
}

/**
 * Were a whole burst taken in at once, its first search would leave no sooner than its last. In small groups, its last
 * asks would wait behind the answers to its first.
 */
const GROUP_SIZE = 50;

const [beginStep, endStep] = [CompiledQuery.raw('savepoint step'), CompiledQuery.raw('release step')];

/** An SQLite commit blocks the process, so transactions share one: a group in each turn of the event loop. */
function grouped(commit: Commit): Commit {
  let group: { steps: Work<void>[]; committed: Promise<void> } | undefined;
  let lastTurn = Promise.resolve();

  async function commitSoon(steps: Work<void>[]): Promise<void> {
    await (lastTurn = lastTurn.then(() => nextTurn()));
    if (group?.steps === steps) group = undefined;
    await commit(async (trx) => {
      for (const step of steps) await step(trx);
    });
  }

  return async <Result>(work: Work<Result>) => {
    if (group?.steps.length === GROUP_SIZE) group = undefined;
    const steps = group?.steps ?? [];
    group ??= { steps, committed: commitSoon(steps) };
    let outcome!: Promise<Result>;
    steps.push(async (trx) => {
      await trx.executeQuery(beginStep);
      outcome = work(trx);
      // A full disk ends the whole transaction, and is then the cause for all its steps.
      await outcome.catch((cause) => sql`rollback to step`.execute(trx).catch(() => Promise.reject(cause)));
      await trx.executeQuery(endStep);
    });
    await group.committed;
    return outcome;
  };
}

/** Transactions for the busy paths. */
export function createCommits(db: Database): Commits {
  const durably: Commit = (work) => db.transaction().execute(work);
  if (isPostgres(db)) {
    return {
      durably,
      provisionally: (work) =>
        durably(async (trx) => {
          await sql`set local synchronous_commit = off`.execute(trx);
          return work(trx);
        }),
    };
  }
  return {
    durably: grouped(durably),
    provisionally: grouped((work) =>
      db.connection().execute(async (connection) => {
        await sql`pragma synchronous = normal`.execute(connection);
        try {
          return await connection.transaction().execute(work);
        } finally {
          await sql`pragma synchronous = full`.execute(connection);
        }
      }),
    ),
  };
}
