import type { User } from '@visual-ai-answer/contract';
import type { Database } from '../db/tables.ts';
import { Refusal } from '../http/refusal.ts';
import { findUser } from './users.ts';

/** A device wipes its store on `account_deleted`. For an unknown account it may hold the last copy, so it keeps it. */
export async function sessionEnded(db: Database, userId?: string): Promise<Refusal> {
  const deleted =
    userId && (await db.selectFrom('deleted_users').select('id').where('id', '=', userId).executeTakeFirst());
  return deleted
    ? new Refusal(401, 'account_deleted', 'This account has been deleted.')
    : new Refusal(401, 'signed_out', 'Your session has ended. Sign in again.');
}

export async function profileOf(db: Database, userId: string): Promise<User> {
  const user = await findUser(db, userId);
  if (!user) throw await sessionEnded(db, userId);
  return user;
}

export async function setCurrency(db: Database, userId: string, currency: string): Promise<void> {
  await db.updateTable('users').set({ currency }).where('id', '=', userId).execute();
}
