import { Refusal } from '../../base/http/refusal.ts';
import { OutsideError } from '../../base/net/download.ts';
import type { Platform } from '../../base/platform.ts';
import { createRateLimit } from '../../base/rate-limit.ts';
import { MINUTE, SECOND } from '../../base/time.ts';

type Contact = Partial<Pick<Platform['config'], 'OPERATOR_CONTACT' | 'WIKIPEDIA_URL'>>;

/** `further` is a search's second or later query. An extra, such as a photo's credit, is what an answer can do without. */
export type Purpose = 'evidence' | 'further' | 'extra';

/** Counts one request against Wikimedia's quota, which holds across all its sites, or throws a `QuotaError`. */
export type Quota = (purpose: Purpose) => Promise<void> | void;

/** The quota is spent, or Wikimedia asked for a pause. Nothing was sent. */
export class QuotaError extends OutsideError {
  override readonly retryAfterMs: number;

  constructor(waitMs: number) {
    super('is over its request quota');
    this.retryAfterMs = waitMs;
  }
}

/** Wikimedia takes nothing but an email or web address for a contact. */
const hasContact = ({ OPERATOR_CONTACT = '' }: Contact) => /\S@\S|https?:\/\//.test(OPERATOR_CONTACT);

/** What to tell an operator who has given none. */
export function contactAdvice(config: Contact): string[] {
  const advice =
    'Put OPERATOR_CONTACT=<your email address> in .env. Without it Wikimedia allows 10 requests a minute, not 200, ' +
    'and most answers get no photo.';
  return config.WIKIPEDIA_URL && !hasContact(config) ? [advice] : [];
}

/**
 * For one process. Extras get a share of the minute's requests, and none while searches are using up theirs.
 * Further queries leave the last requests to the next questions.
 */
export function ownQuota({ config, now }: { config: Contact; now: () => Date }): Quota {
  const allowed = hasContact(config) ? { all: 200, further: 170, extras: 100 } : { all: 10, further: 7, extras: 2 };
  let sent: { at: number; purpose: Purpose }[] = [];
  return (purpose) => {
    const at = now().getTime();
    sent = sent.filter((request) => request.at > at - MINUTE);
    const extras = sent.filter((request) => request.purpose === 'extra').length;
    const canSpare = extras < allowed.extras && sent.length - extras < allowed.all / 2;
    if (sent.length >= allowed[purpose === 'further' ? purpose : 'all'] || (purpose === 'extra' && !canSpare)) {
      throw new QuotaError((sent[0]?.at ?? at) + MINUTE - at);
    }
    sent.push({ at, purpose });
  };
}

/** For all the servers on one database. A minute touches four windows of 20 s at most, and so holds at most 200. */
export function sharedQuota(platform: Platform): Quota {
  const own = ownQuota(platform);
  const rule = hasContact(platform.config) ? { allowed: 50, windowMs: 20 * SECOND } : { allowed: 10, windowMs: MINUTE };
  const limit = createRateLimit(platform, { ...rule, name: 'wikimedia', reason: '' });
  return async (purpose) => {
    await own(purpose);
    await limit.take('all').catch((error: unknown) => {
      throw error instanceof Refusal ? new QuotaError((error.retryAfterSeconds ?? 1) * SECOND) : error;
    });
  };
}
