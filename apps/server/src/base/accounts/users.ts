import { hash, randomUUID } from 'node:crypto';
import type { Address, Preferences, User } from '@visual-ai-answer/contract';
import countryToCurrency from 'country-to-currency';
import { prepared } from '../db/prepared.ts';
import type { Database } from '../db/tables.ts';

declare module '../db/tables.ts' {
  interface Tables {
    users: {
      id: string;
      /** Accounts are found by this, because an index of the addresses would keep stale copies of deleted ones. */
      address_hash: string;
      email: string | null;
      phone: string | null;
      /** JSON: the Preferences. */
      preferences: string | null;
      currency: string;
      created_at: string;
    };
    /** Tells an account that was deleted from one that the server has lost. */
    deleted_users: { id: string };
  }
}

const currencies: Partial<Record<string, string>> = countryToCurrency;

export function currencyOf(locale = 'en-US'): string {
  try {
    return currencies[new Intl.Locale(locale.trim().replaceAll('_', '-')).maximize().region ?? ''] ?? 'USD';
  } catch {
    return 'USD'; // A locale that cannot be read is no reason to refuse a sign-in.
  }
}

export function textOf(address: Address): string {
  return 'email' in address ? address.email : address.phone;
}

function selectUsers(db: Database) {
  return db.selectFrom('users').select(['id', 'email', 'phone', 'currency', 'preferences', 'created_at as createdAt']);
}

function userOf({ preferences, ...row }: Omit<User, 'preferences'> & { preferences: string | null }): User {
  return preferences ? { ...row, preferences: JSON.parse(preferences) as Preferences } : row;
}

const userById = prepared((db, { id }: { id: string }) => selectUsers(db).where('id', '=', id));

export async function findUser(db: Database, id: string): Promise<User | undefined> {
  const [row] = (await userById(db, { id })).rows;
  return row && userOf(row);
}

export async function findOrCreateUser(db: Database, address: Address, now: Date, currency: string): Promise<User> {
  const address_hash = hash('sha256', textOf(address));
  await db
    .insertInto('users')
    .values({ id: randomUUID(), address_hash, ...address, currency, created_at: now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return userOf(await selectUsers(db).where('address_hash', '=', address_hash).executeTakeFirstOrThrow());
}

/** Ends the user's sessions and frees their address. What else they stored can then go at leisure. */
export async function closeAccount(trx: Database, id: string): Promise<void> {
  await trx
    .insertInto('deleted_users')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx.deleteFrom('sessions').where('user_id', '=', id).execute();
  await trx.updateTable('users').set({ address_hash: id, email: null, phone: null }).where('id', '=', id).execute();
}
