import {
  laterPreferences,
  preferencesSchema,
  withPreferenceChange,
  type PreferenceChange,
  type Preferences,
} from '@visual-ai-answer/contract';
import type { Database } from '../db/tables.ts';
import { Refusal } from '../http/refusal.ts';
import { findUser } from './users.ts';

export async function preferencesOf(db: Database, userId: string): Promise<Preferences> {
  return (await findUser(db, userId))?.preferences ?? {};
}

async function storePreferences(trx: Database, userId: string, preferences: Preferences): Promise<void> {
  await trx
    .updateTable('users')
    .set({ preferences: JSON.stringify(preferences) })
    .where('id', '=', userId)
    .execute();
}

/** Call in a transaction that has locked the user, or one of two changes made at once could be lost. */
export async function changePreferences(
  trx: Database,
  userId: string,
  change: PreferenceChange,
  now: Date,
): Promise<void> {
  const { data, error } = preferencesSchema.safeParse(
    withPreferenceChange(await preferencesOf(trx, userId), change, now),
  );
  if (error) throw new Refusal(400, 'bad_input', error.issues.map(({ message }) => message).join('. '));
  await storePreferences(trx, userId, data);
}

/** Takes back from a device the changes that a restore has undone. */
export async function recoverPreferences(trx: Database, userId: string, sent: Preferences, now: Date): Promise<void> {
  await storePreferences(trx, userId, laterPreferences(await preferencesOf(trx, userId), sent, now));
}
