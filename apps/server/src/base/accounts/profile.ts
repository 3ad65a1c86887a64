import type { User } from '@visual-ai-answer/contract';
import type { Database } from '../db/tables.ts';
import { Refusal } from '../http/refusal.ts';
import { findUser } from './users.ts';

export async function profileOf(db: Database, userId: string): Promise<User> {
  const user = await findUser(db, userId);
  if (!user) throw new Refusal(401, 'account_deleted', 'This account has been deleted.');
  return user;
}

export async function setCurrency(db: Database, userId: string, currency: string): Promise<void> {
  await db.updateTable('users').set({ currency }).where('id', '=', userId).execute();
}
