import type { Database } from '../../base/db/tables.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** A link keeps no copy of its answer, so deleting the answer leaves nothing behind it. */
    shares: { id: string; user_id: string; answer_id: string; created_at: string };
  }
}

export interface Link {
  id: string;
  answerId: string;
  createdAt: string;
}

export function linkRows(db: Database, userId: string) {
  return db
    .selectFrom('shares')
    .select(['id', 'answer_id as answerId', 'created_at as createdAt'])
    .where('user_id', '=', userId)
    .orderBy('created_at', 'desc');
}

export async function deleteLinks(trx: Database, userId: string, answerIds: string[]): Promise<void> {
  await trx.deleteFrom('shares').where('user_id', '=', userId).where('answer_id', 'in', answerIds).execute();
}

export async function moveLinks(trx: Database, userId: string, fromId: string, toId: string): Promise<void> {
  const hasOwn = await linkRows(trx, userId).where('answer_id', '=', toId).executeTakeFirst();
  if (hasOwn) return;
  await trx
    .updateTable('shares')
    .set({ answer_id: toId })
    .where('user_id', '=', userId)
    .where('answer_id', '=', fromId)
    .execute();
}
