import { sql } from 'kysely';
import { PAGE_BYTES } from '../../base/db/padding.ts';
import { prepared } from '../../base/db/prepared.ts';
import type { Database } from '../../base/db/tables.ts';
import { Refusal } from '../../base/http/refusal.ts';
import type { Config } from '../../base/settings/config.ts';

const SMALL_ROW_BYTES = 256;
/** Whatever a device makes up costs it nothing, so it is taken only while this much of the account is in use. */
const UNVERIFIED_SHARE = 0.1;

const bytesUsed = prepared((db, { userId }: { userId: string }) => {
  const sizes = {
    answers: sql`octet_length(body) + ${sql.lit(PAGE_BYTES)}`,
    bookmarks: sql`coalesce(octet_length(snapshot), 0) + ${sql.lit(PAGE_BYTES)}`,
    attachments: sql`size`,
    changes: sql.lit(SMALL_ROW_BYTES),
    erasures: sql.lit(SMALL_ROW_BYTES),
    devices: sql.lit(SMALL_ROW_BYTES),
  };
  const sums = Object.entries(sizes).map(
    ([table, size]) => sql`(select coalesce(sum(${size}), 0) from ${sql.table(table)} where user_id = ${userId})`,
  );
  return db.selectNoFrom(sql<number>`${sql.join(sums, sql` + `)}`.as('bytes'));
});

export async function hasRoom(
  db: Database,
  config: Pick<Config, 'ACCOUNT_MAX_MB'>,
  userId: string,
  unverified = false,
) {
  const [used] = (await bytesUsed(db, { userId })).rows;
  return (used?.bytes ?? 0) < config.ACCOUNT_MAX_MB * 1e6 * (unverified ? UNVERIFIED_SHARE : 1);
}

export async function requireRoom(...account: Parameters<typeof hasRoom>): Promise<void> {
  if (await hasRoom(...account)) return;
  throw new Refusal(413, 'account_full', 'Your account is full. Delete some history or saved answers first.');
}
