import { randomBytes } from 'node:crypto';
import type { Database } from './tables.ts';

declare module './tables.ts' {
  interface Tables {
    secrets: { name: string; value: string };
  }
}

/** The key is made at first start and kept in the database, so servers that share one agree without any set-up. */
export async function storedSigningKey(db: Database): Promise<string> {
  const name = 'signing-key';
  await db
    .insertInto('secrets')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow()).value;
}
