import { hash, randomUUID } from 'node:crypto';
import type { Address, User } from '@visual-ai-answer/contract';
import countryToCurrency from 'country-to-currency';
import type { Database } from '../db/tables.ts';

declare module '../db/tables.ts' {
  interface Tables {
    users: {
      id: string;
      /** Accounts are found by this, because an index of the addresses would keep stale copies of deleted ones. */
      address_hash: string;
      email: string | null;
      phone: string | null;
      currency: string;
      created_at: string;
    };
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
  return db.selectFrom('users').select(['id', 'email', 'phone', 'currency', 'created_at as createdAt']);
}

export function findUser(db: Database, id: string): Promise<User | undefined> {
  return selectUsers(db).where('id', '=', id).executeTakeFirst();
}

export async function findOrCreateUser(db: Database, address: Address, now: Date, currency: string): Promise<User> {
  const address_hash = hash('sha256', textOf(address));
  await db
    .insertInto('users')
    .values({ id: randomUUID(), address_hash, ...address, currency, created_at: now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return selectUsers(db).where('address_hash', '=', address_hash).executeTakeFirstOrThrow();
}

/** Every row that references the user goes too: sessions end at once, and a streaming answer is never stored. */
export async function removeUser(db: Database, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}
