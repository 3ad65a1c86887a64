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

const randomDigits = (length: number) => Array.from({ length }, () => randomInt(10)).join('');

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
    const { isRepeat, undo: undoCount } = await capsOf(platform, to, client).countSend();

    const code = randomDigits(limits.codeDigits);
    // Using up an address's tries takes several codes, so whoever is held up by that has been sent a long one.
    const long = isRepeat ? randomDigits(limits.longCodeDigits) : undefined;
    try {
      await sender.send(to, { code, long });
    } catch (err) {
      await undoCount(err instanceof Refusal ? 'address' : 'service');
      if (err instanceof Refusal) throw err;
      log.error({ err, channel: sender.channel }, 'A sign-in code could not be sent. Check the sender’s settings.');
      throw new Refusal(503, 'send_failed', 'The code could not be sent. Try again in a moment.');
    }

    // Stored only now, so that a send that fails leaves the earlier code working.
    const fresh = { code_hash: hashOf(to, code), tries: 0, expires_at: isoAfter(now(), CODE_LIFETIME_MS) };
    const keys = [latestKey(to), ownKey(to, client), ...(long ? [hashOf(to, long)] : [])];
    await db
      .insertInto('sign_in_codes')
      .values(keys.map((address_hash) => ({ address_hash, ...fresh })))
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

  async function checkShort(to: string, code: string, client: Client): Promise<string> {
    const { code_hash, tries } = await countTry(to, client);
    if (code_hash !== hashOf(to, code)) throw tries < limits.codeTries ? wrongCode(limits.codeTries - tries) : usedUp();
    return code_hash;
  }

  /** A long code is the key of a row that holds its short one, so the two are used up together. No try is counted. */
  async function checkLong(to: string, long: string): Promise<string> {
    const pending = await db
      .selectFrom('sign_in_codes')
      .select('code_hash')
      .where('address_hash', '=', hashOf(to, long))
      .where('expires_at', '>', now().toISOString())
      .executeTakeFirst();
    if (!pending) throw new Refusal(400, 'wrong_code', 'That long code is wrong or has expired.');
    return pending.code_hash;
  }

  /** Uses the code up, or throws a `Refusal`. */
  async function redeem(address: Address, code: string, client: Client): Promise<void> {
    const to = textOf(address);
    const hash = await (code.length === limits.longCodeDigits ? checkLong(to, code) : checkShort(to, code, client));
    const { numDeletedRows } = await db.deleteFrom('sign_in_codes').where('code_hash', '=', hash).executeTakeFirst();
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
