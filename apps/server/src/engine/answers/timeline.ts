import { randomInt } from 'node:crypto';
import { firstTimeline, type Checkpoint } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** The last revision that a user reached in each timeline. Ids sort by when the timeline began. */
    timelines: { user_id: string; id: string; revision: number };
  }
}

const CURRENT = 'timeline';

/** Call at every start. A database can be put back in many ways, and a start follows each of them. */
export async function beginTimeline(db: Database): Promise<void> {
  const value = `${Date.now()}${randomInt(1e8, 1e9)}`;
  await db
    .insertInto('secrets')
    .values({ name: CURRENT, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

export async function advanceTimeline(trx: Database, userId: string, revision: number): Promise<void> {
  const current = trx.selectFrom('secrets').select('value').where('name', '=', CURRENT);
  await trx
    .insertInto('timelines')
    .values(({ fn, val }) => ({ user_id: userId, id: fn.coalesce(current, val(firstTimeline)), revision }))
    .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet({ revision }))
    .execute();
}

/** Where the user's data stands, or where it stood at the end of the timeline `until`. */
export async function lastCheckpoint(db: Database, userId: string, until?: string): Promise<Checkpoint> {
  const all = db.selectFrom('timelines').select(['id as timeline', 'revision']).where('user_id', '=', userId);
  const last = (until ? all.where('id', '<=', until) : all).orderBy('revision', 'desc').limit(1);
  return (await last.executeTakeFirst()) ?? { timeline: firstTimeline, revision: 0 };
}
