import type { Database } from '../../base/db/tables.ts';
import { releaseAttachments } from '../attachments/uses.ts';
import { deleteLinks } from './share-links.ts';

/** Each deletes what belongs to answers that are gone. Its table also references `users`, to go with the account. */
const belongings: ((trx: Database, userId: string, goneIds: string[]) => Promise<void>)[] = [
  deleteLinks,
  releaseAttachments,
];

/** Call in the transaction that takes answers out of History or Saved. What is still in either keeps its belongings. */
export async function releaseBelongings(trx: Database, userId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const inHistory = await trx.selectFrom('answers').select(['id', 'user_id']).where('id', 'in', ids).execute();
  const saved = await trx
    .selectFrom('bookmarks')
    .select(['answer_id as id', 'user_id'])
    .where('user_id', '=', userId)
    .where('answer_id', 'in', ids)
    .where('snapshot', 'is not', null)
    .execute();
  const kept = new Set([...inHistory, ...saved].filter((row) => row.user_id === userId).map((row) => row.id));
  const gone = ids.filter((id) => !kept.has(id));
  if (gone.length > 0) for (const release of belongings) await release(trx, userId, gone);
}
