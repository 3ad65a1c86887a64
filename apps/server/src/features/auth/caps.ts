import type { Database } from '../../base/db/tables.ts';
import { Refusal } from '../../base/http/refusal.ts';
import type { Platform } from '../../base/platform.ts';
import { createRateLimit } from '../../base/rate-limit.ts';
import { DAY, HOUR, MINUTE } from '../../base/time.ts';
import type { Client } from './client.ts';

export const CODE_LIFETIME_MS = 10 * MINUTE;

/**
 * An address's caps bound guessing and unwanted messages. One network may use only a part of each, so that a stranger
 * leaves the rest to the owner. docs/deployment.md has the arithmetic.
 */
export function capsOf(platform: Platform, to: string, { network, provenNetwork }: Client) {
  function cap(name: string, subject: string, allowed: number, windowMs: number, reason: string) {
    const limit = createRateLimit(platform, { name, allowed, windowMs, reason });
    return {
      take: (trx: Database) => limit.take(subject, trx),
      giveBack: (trx?: Database) => limit.giveBack(subject, trx),
      reset: (trx: Database) => limit.reset(subject, trx),
    };
  }
  const pair = `${to} ${network}`;

  const tooManyTries = 'Too many wrong codes.';
  const tries = [
    cap('tries an hour', to, 15, HOUR, tooManyTries),
    cap('tries a day', to, 40, DAY, tooManyTries),
    cap('tries an hour by client', pair, 10, HOUR, tooManyTries),
    cap('tries a day by client', pair, 20, DAY, tooManyTries),
  ];

  const tooManySends = 'Too many codes were sent to this address.';
  const sendsToAddress = cap('sends', to, 12, HOUR, tooManySends);
  const sendsByPair = cap('sends by client and address', pair, 7, HOUR, tooManySends);
  // Past those two, a code still goes out this often, so a refused owner always has one that works.
  const spacedSends = cap('spaced sends', to, 1, CODE_LIFETIME_MS / 2, tooManySends);
  const sendsToday = cap('sends a day', to, Infinity, DAY, tooManySends);

  // Many people can share one network, so codes that get used count against a higher cap only.
  const perClient = platform.config.CODES_PER_CLIENT;
  const fromNetwork = 'Too many codes were requested from your network.';
  const unused = cap('unused by client', network, perClient, HOUR, fromNetwork);
  const requests = cap('sends by client', provenNetwork, perClient * 10, HOUR, fromNetwork);

  async function takeAddressCaps(trx: Database) {
    try {
      await sendsByPair.take(trx);
      await sendsToAddress.take(trx);
      return [sendsByPair, sendsToAddress];
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      await spacedSends.take(trx);
      return [spacedSends];
    }
  }

  return {
    /** Throws a 429 `Refusal`. `undo` is for when nothing is sent. */
    async countSend() {
      const { taken, isRepeat } = await platform.db.transaction().execute(async (trx) => {
        await unused.take(trx);
        await requests.take(trx);
        const ofAddress = await takeAddressCaps(trx);
        return { taken: [unused, ...ofAddress, sendsToday], isRepeat: (await sendsToday.take(trx)) > 1 };
      });
      async function undo(atFault: 'address' | 'service') {
        for (const each of taken) await each.giveBack();
        // Otherwise bad addresses could be tried without end.
        if (atFault === 'service') await requests.giveBack();
      }
      return { isRepeat, undo };
    },

    async countTry(trx: Database): Promise<void> {
      for (const each of tries) await each.take(trx);
    },

    async clear(trx: Database): Promise<void> {
      await unused.giveBack(trx);
      for (const each of [sendsByPair, sendsToAddress, spacedSends, sendsToday, ...tries]) await each.reset(trx);
    },
  };
}
