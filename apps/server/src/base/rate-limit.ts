import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { sql } from 'kysely';
import { prepared } from './db/prepared.ts';
import type { Database, Tables } from './db/tables.ts';
import type { Platform } from './platform.ts';
import { Refusal } from './http/refusal.ts';
import { isoAfter, SECOND } from './time.ts';

declare module './db/tables.ts' {
  interface Tables {
    rate_limits: { key: string; used: number; resets_at: string };
  }
}

interface Rule {
  name: string;
  allowed: number;
  windowMs: number;
  /** Opens the refusal's message, which goes on to say how long to wait. */
  reason: string;
}

const count = prepared((db, { time, ...row }: Tables['rate_limits'] & { time: string }) => {
  const lapsed = sql`rate_limits.resets_at <= ${time}`;
  return db
    .insertInto('rate_limits')
    .values(row)
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${lapsed} then 0 else rate_limits.used end + excluded.used`,
        resets_at: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['used', 'resets_at']);
});

/**
 * A count per subject and window, shared by all servers. It is one statement that can join the caller's
 * transaction, so an ask and its charge are stored together, with one write to disk.
 */
export function createRateLimit({ db, now, fingerprint }: Platform, rule: Rule) {
  const keyOf = (subject: string) => fingerprint(rule.name, subject);
  // However low the allowance, one costly request fits in it.
  const countOf = (cost: number) => Math.min(cost, rule.allowed);

  return {
    /** Resolves to the count so far. Throws a 429 `Refusal` once the subject has used its allowance. */
    async take(subject: string, within: Database = db, cost = 1): Promise<number> {
      const time = now();
      const first = { key: keyOf(subject), used: countOf(cost), resets_at: isoAfter(time, rule.windowMs) };
      const [{ used, resets_at } = first] = (await count(within, { ...first, time: time.toISOString() })).rows;
      if (used <= rule.allowed) return used;
      const seconds = Math.ceil((Date.parse(resets_at) - time.getTime()) / SECOND);
      const wait = formatDistanceStrict(seconds * SECOND, 0, { roundingMethod: 'ceil' });
      throw new Refusal(429, 'rate_limited', `${rule.reason} Try again in ${wait}.`, seconds);
    },

    async giveBack(subject: string, within: Database = db, cost = 1): Promise<void> {
      await within
        .updateTable('rate_limits')
        .set({ used: sql`used - ${countOf(cost)}` })
        .where('key', '=', keyOf(subject))
        .where('used', '>=', countOf(cost))
        .execute();
    },

    async reset(subject: string, within: Database = db): Promise<void> {
      await within.deleteFrom('rate_limits').where('key', '=', keyOf(subject)).execute();
    },
  };
}

export async function forgetLapsedLimits({ db, now }: Platform): Promise<void> {
  await db.deleteFrom('rate_limits').where('resets_at', '<', now().toISOString()).execute();
}
