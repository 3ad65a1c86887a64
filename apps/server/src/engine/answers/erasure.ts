import { closeAccount } from '../../base/accounts/users.ts';
import type { Database } from '../../base/db/tables.ts';
import type { Platform } from '../../base/platform.ts';
import { HOUR } from '../../base/time.ts';
import { releaseBelongings } from './belongings.ts';
import { lockUser } from './changes.ts';
import type { Runner } from './runner.ts';
import { deleteAnswers } from './store.ts';

/** SQLite blocks the process while it overwrites rows, so other requests get a turn between batches. */
const ANSWERS_PER_BATCH = 25;
const CHANGES_PER_BATCH = 500;

/** Deletes answers and accounts, and leaves their text in no file. */
export function createErasure({ db, commit, scrub, schedule }: Platform, runner: Runner) {
  const closing = new Set<string>();

  async function inBatches(
    userId: string,
    ids: string[],
    size: number,
    remove: (trx: Database, ids: string[]) => Promise<unknown>,
  ) {
    for (let start = 0; start < ids.length; start += size) {
      const isLast = start + size >= ids.length;
      await commit[isLast ? 'durably' : 'provisionally'](async (trx) => {
        await lockUser(trx, userId);
        await remove(trx, ids.slice(start, start + size));
      });
    }
  }

  async function removeClosedAccount(userId: string): Promise<void> {
    const answers = await db.selectFrom('answers').select('id').where('user_id', '=', userId).execute();
    const bookmarks = await db
      .selectFrom('bookmarks')
      .select('answer_id as id')
      .where('user_id', '=', userId)
      .execute();

    await inBatches(
      userId,
      answers.map(({ id }) => id),
      ANSWERS_PER_BATCH,
      (trx, ids) => deleteAnswers(trx, userId, ids),
    );
    await inBatches(
      userId,
      bookmarks.map(({ id }) => id),
      ANSWERS_PER_BATCH,
      async (trx, ids) => {
        await trx.deleteFrom('bookmarks').where('user_id', '=', userId).where('answer_id', 'in', ids).execute();
        await releaseBelongings(trx, userId, ids);
      },
    );
    const inHistory = { user_id: userId, list: 'history' } as const;
    const changes = await db
      .selectFrom('changes')
      .select('item_id as id')
      .where((eb) => eb.and(inHistory))
      .execute();
    await inBatches(
      userId,
      changes.map(({ id }) => id),
      CHANGES_PER_BATCH,
      (trx, ids) =>
        trx
          .deleteFrom('changes')
          .where((eb) => eb.and(inHistory))
          .where('item_id', 'in', ids)
          .execute(),
    );
    await db.deleteFrom('users').where('id', '=', userId).execute();
    await scrub();
  }

  // Finishes for a server that died part of the way through.
  schedule('closed accounts', HOUR, async () => {
    const closed = await db
      .selectFrom('deleted_users')
      .innerJoin('users', 'users.id', 'deleted_users.id')
      .select('users.id')
      .execute();
    for (const { id } of closed) if (!closing.has(id)) await removeClosedAccount(id);
  });

  return {
    /**
     * Erases from History the answers that `choose` names. It runs under the user's lock, and may write.
     * One that is streaming stops, on any server, and is never written back.
     */
    async erase(userId: string, choose: (trx: Database) => Promise<string[]>): Promise<void> {
      const ids = await commit.durably((trx) => lockUser(trx, userId).then(() => choose(trx)));
      await inBatches(userId, ids, ANSWERS_PER_BATCH, (trx, batch) => deleteAnswers(trx, userId, batch));
      for (const id of ids) if (runner.running.get(id)?.userId === userId) runner.abandon(id);
      await scrub();
    },

    /** Deletes the account with every row that references it. */
    async eraseUser(userId: string): Promise<void> {
      closing.add(userId);
      try {
        await commit.durably(async (trx) => {
          await lockUser(trx, userId);
          await closeAccount(trx, userId);
          await trx.deleteFrom('shares').where('user_id', '=', userId).execute();
        });
        for (const [id, live] of runner.running) if (live.userId === userId) runner.abandon(id);
        await removeClosedAccount(userId);
      } finally {
        closing.delete(userId);
      }
    },
  };
}
