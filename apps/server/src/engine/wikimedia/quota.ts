import { createRateLimit } from '../../base/rate-limit.ts';
import { OutsideError } from '../../base/net/download.ts';
import type { Platform } from '../../base/platform.ts';
import { Refusal } from '../../base/http/refusal.ts';
import { MINUTE, SECOND } from '../../base/time.ts';

/** Counts one request against Wikimedia's 200 a minute, which holds across all its sites, or throws a `QuotaError`. */
export type Quota = () => Promise<void> | void;

/** The quota is spent, or Wikimedia asked for a pause. Nothing was sent. */
export class QuotaError extends OutsideError {
  override readonly retryAfterMs: number;

  constructor(waitMs: number) {
    super('is over its request quota');
    this.retryAfterMs = waitMs;
  }
}

/** For a command that runs alone. */
export function ownQuota(now: () => Date, requestsPerMinute = 180): Quota {
  let sentAt: number[] = [];
  return () => {
    const time = now().getTime();
    sentAt = sentAt.filter((sent) => sent > time - MINUTE);
    if (sentAt.length >= requestsPerMinute) throw new QuotaError((sentAt[0] ?? time) + MINUTE - time);
    sentAt.push(time);
  };
}

/** For all the servers on one database. A minute touches at most four windows, so it never holds more than 200. */
export function sharedQuota(platform: Platform): Quota {
  const limit = createRateLimit(platform, { name: 'wikimedia', allowed: 50, windowMs: 20 * SECOND, reason: '' });
  return () =>
    limit.take('all').catch((error: unknown) => {
      throw error instanceof Refusal ? new QuotaError((error.retryAfterSeconds ?? 1) * SECOND) : error;
    });
}
