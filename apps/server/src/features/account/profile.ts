import type { User } from '@visual-ai-answer/contract';
import type { Database } from '../../db/tables.ts';
import { signedOut } from '../auth/sessions.ts';
import { findUser } from '../auth/users.ts';

export async function profileOf(db: Database, userId: string): Promise<User> {
  const user = await findUser(db, userId);
  if (!user) throw signedOut();
  return user;
}

export async function setCurrency(db: Database, userId: string, currency: string): Promise<void> {
  await db.updateTable('users').set({ currency }).where('id', '=', userId).execute();
}
