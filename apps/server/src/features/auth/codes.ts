import { randomInt } from 'node:crypto';
import { limits, type Address } from '@visual-ai-answer/contract';
import { sql } from 'kysely';
import type { Platform } from '../../base/platform.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { DAY, HOUR, isoAfter, MINUTE } from '../../base/time.ts';
import { createRateLimit } from '../../base/rate-limit.ts';
import { chooseSenders } from './code-senders.ts';
import { textOf } from '../../base/accounts/users.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    sign_in_codes: { address_hash: string; code_hash: string; tries: number; expires_at: string };
  }
}

const LIFETIME_MS = 10 * MINUTE;

function createCaps(platform: Platform) {
  const cap = (name: string, allowed: number, windowMs: number, reason: string) =>
    createRateLimit(platform, { name, allowed, windowMs, reason });
  const perClient = platform.config.CODES_PER_CLIENT;
  const fromNetwork = 'Too many codes were requested from your network.';
  return {
    sends: cap('sends', 8, HOUR, 'Too many codes were sent to this address.'),
    triesThisHour: cap('tries an hour', 15, HOUR, 'Too many wrong codes.'),
    triesToday: cap('tries a day', 40, DAY, 'Too many wrong codes.'),
    // Many people can share one address, so codes that get used count against a higher cap only.
    unusedByClient: cap('unused by client', perClient, HOUR, fromNetwork),
    sendsByClient: cap('sends by client', perClient * 10, HOUR, fromNetwork),
  };
}

/** One-time codes. The tables hold keyed hashes only, of the code and of the address. */
export function createCodes(platform: Platform) {
  const { db, log, now, fingerprint } = platform;
  const senders = chooseSenders(platform.config, log);
  const caps = createCaps(platform);
  const hashOf = (to: string, code: string) => fingerprint('code', `${to} ${code}`);

  platform.schedule('expired codes', HOUR, async () => {
    await db.deleteFrom('sign_in_codes').where('expires_at', '<', now().toISOString()).execute();
  });

  async function send(address: Address, client: string): Promise<void> {
    const to = textOf(address);
    const [sender, other] = 'email' in address ? [senders.email, 'phone number'] : [senders.phone, 'email address'];
    if (!sender) throw new Refusal(400, 'not_offered', `On this server, sign in with your ${other}.`);
    await db.transaction().execute(async (trx) => {
      await caps.unusedByClient.take(client, trx);
      await caps.sendsByClient.take(client, trx);
      await caps.sends.take(to, trx);
    });

    const code = String(randomInt(10 ** limits.codeDigits)).padStart(limits.codeDigits, '0');
    const fresh = { code_hash: hashOf(to, code), tries: 0, expires_at: isoAfter(now(), LIFETIME_MS) };
    await db
      .insertInto('sign_in_codes')
      .values({ address_hash: fingerprint('address', to), ...fresh })
      .onConflict((conflict) => conflict.column('address_hash').doUpdateSet(fresh))
      .execute();
    try {
      await sender.send(to, code);
    } catch (err) {
      if (err instanceof Refusal) throw err;
      log.error({ err, channel: sender.channel }, 'A sign-in code could not be sent');
      await caps.sends.giveBack(to);
      throw new Refusal(503, 'send_failed', 'The code could not be sent. Try again in a moment.');
    }
  }

  /** Counts the try before the code is compared, so that tries made at once cannot exceed the limit. */
  function countTry(to: string) {
    return db.transaction().execute(async (trx) => {
      const pending = await trx
        .updateTable('sign_in_codes')
        .set({ tries: sql`tries + 1` })
        .where('address_hash', '=', fingerprint('address', to))
        .where('expires_at', '>', now().toISOString())
        .returning(['code_hash', 'tries'])
        .executeTakeFirst();
      if (!pending) throw new Refusal(400, 'code_expired', 'That code has expired. Request a new one.');
      if (pending.tries > limits.codeTries) throw usedUp();
      await caps.triesThisHour.take(to, trx);
      await caps.triesToday.take(to, trx);
      return pending;
    });
  }

  /** Uses the code up, or throws a `Refusal`. */
  async function redeem(address: Address, code: string, client: string): Promise<void> {
    const to = textOf(address);
    const { code_hash, tries } = await countTry(to);
    if (code_hash !== hashOf(to, code)) throw tries < limits.codeTries ? wrongCode(limits.codeTries - tries) : usedUp();

    await db.transaction().execute(async (trx) => {
      const { numDeletedRows } = await trx
        .deleteFrom('sign_in_codes')
        .where('address_hash', '=', fingerprint('address', to))
        .where('code_hash', '=', code_hash)
        .executeTakeFirst();
      if (numDeletedRows === 0n) throw new Refusal(400, 'code_expired', 'That code has been used. Request a new one.');
      await caps.unusedByClient.giveBack(client, trx);
      for (const cap of [caps.sends, caps.triesThisHour, caps.triesToday]) await cap.reset(to, trx);
    });
  }

  return { senders, send, redeem };
}

function wrongCode(triesLeft: number): Refusal {
  return new Refusal(400, 'wrong_code', `That code is wrong. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`);
}

function usedUp(): Refusal {
  return new Refusal(400, 'too_many_tries', 'Too many wrong codes. Request a new one.');
}
