import { randomInt } from 'node:crypto';
import { limits, type Address } from '@visual-ai-answer/contract';
import { sql } from 'kysely';
import type { Platform } from '../../base/platform.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { HOUR, isoAfter } from '../../base/time.ts';
import { capsOf, CODE_LIFETIME_MS } from './caps.ts';
import type { Client } from './client.ts';
import { chooseSenders } from './code-senders.ts';
import { textOf } from '../../base/accounts/users.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    sign_in_codes: { address_hash: string; code_hash: string; tries: number; expires_at: string };
  }
}

/** One-time codes. The tables hold keyed hashes only, of the code and of the address. */
export function createCodes(platform: Platform) {
  const { db, log, now, fingerprint } = platform;
  const senders = chooseSenders(platform.config, log);
  const hashOf = (to: string, code: string) => fingerprint('code', `${to} ${code}`);
  // A try meets one code only: the last that its own network asked for, which no stranger can replace or use up, or
  // else the address's latest, as a phone may change networks.
  const ownKey = (to: string, { network }: Client) => fingerprint('address and client', `${to} ${network}`);
  const latestKey = (to: string) => fingerprint('address', to);

  platform.schedule('expired codes', HOUR, async () => {
    await db.deleteFrom('sign_in_codes').where('expires_at', '<', now().toISOString()).execute();
  });

  async function send(address: Address, client: Client): Promise<void> {
    const to = textOf(address);
    const [sender, other] = 'email' in address ? [senders.email, 'phone number'] : [senders.phone, 'email address'];
    if (!sender) throw new Refusal(400, 'not_offered', `On this server, sign in with your ${other}.`);
    const undoCount = await capsOf(platform, to, client).countSend();

    const code = String(randomInt(10 ** limits.codeDigits)).padStart(limits.codeDigits, '0');
    try {
      await sender.send(to, code);
    } catch (err) {
      await undoCount(err instanceof Refusal ? 'address' : 'service');
      if (err instanceof Refusal) throw err;
      log.error({ err, channel: sender.channel }, 'A sign-in code could not be sent. Check the sender’s settings.');
      throw new Refusal(503, 'send_failed', 'The code could not be sent. Try again in a moment.');
    }

    // Stored only now, so that a send that fails leaves the earlier code working.
    const fresh = { code_hash: hashOf(to, code), tries: 0, expires_at: isoAfter(now(), CODE_LIFETIME_MS) };
    await db
      .insertInto('sign_in_codes')
      .values([latestKey(to), ownKey(to, client)].map((address_hash) => ({ address_hash, ...fresh })))
      .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(fresh))
      .execute();
  }

  /** Counts the try before the code is compared, so that tries made at once cannot exceed the limit. */
  function countTry(to: string, client: Client) {
    return db.transaction().execute(async (trx) => {
      const tried = (key: string) =>
        trx
          .updateTable('sign_in_codes')
          .set({ tries: sql`tries + 1` })
          .where('address_hash', '=', key)
          .where('expires_at', '>', now().toISOString())
          .returning(['code_hash', 'tries'])
          .executeTakeFirst();
      const latest = await tried(latestKey(to));
      const pending = (await tried(ownKey(to, client))) ?? latest;
      if (!pending) throw new Refusal(400, 'code_expired', 'That code has expired. Request a new one.');
      if (pending.tries > limits.codeTries) throw usedUp();
      await capsOf(platform, to, client).countTry(trx);
      return pending;
    });
  }

  /** Uses the code up, or throws a `Refusal`. */
  async function redeem(address: Address, code: string, client: Client): Promise<void> {
    const to = textOf(address);
    const { code_hash, tries } = await countTry(to, client);
    if (code_hash !== hashOf(to, code)) throw tries < limits.codeTries ? wrongCode(limits.codeTries - tries) : usedUp();

    const { numDeletedRows } = await db
      .deleteFrom('sign_in_codes')
      .where('code_hash', '=', code_hash)
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw new Refusal(400, 'code_expired', 'That code has been used. Request a new one.');
    await db.transaction().execute(capsOf(platform, to, client).clear);
  }

  return { senders, send, redeem };
}

function wrongCode(triesLeft: number): Refusal {
  return new Refusal(400, 'wrong_code', `That code is wrong. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`);
}

function usedUp(): Refusal {
  return new Refusal(400, 'too_many_tries', 'Too many wrong codes. Request a new one.');
}
