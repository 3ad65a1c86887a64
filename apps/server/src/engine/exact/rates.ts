import bundledFile from '@fawazahmed0/currency-api/v1/currencies/usd.json' with { type: 'json' };
import { currencyNames, type Rates } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { downloadJson, OutsideError } from '../../base/net/download.ts';
import type { Platform } from '../../base/platform.ts';
import { DAY, HOUR } from '../../base/time.ts';

declare module '../../base/db/tables.ts' {
  interface Tables {
    /** The last table fetched. `rates` is JSON. */
    exchange_rates: { base: string; fetched_at: string; rates: string };
  }
}

const BASE = 'USD';
/** Short of a day, so that a server that is online never shows "Rates as of". */
const REFRESH_AFTER_MS = 22 * HOUR;
/** A reply that lacks most currencies would put today's date on the old table. */
const FEWEST_QUOTES = 20;
/** Each quote has a date of its own, and that of a rarely traded currency can be old. */
const OLDEST_QUOTE_MS = 7 * DAY;

const frankfurterReply = z
  .array(z.object({ date: z.iso.date(), base: z.literal(BASE), quote: z.string(), rate: z.number().positive() }))
  .min(FEWEST_QUOTES);

export function fetchQuotes(url: string, signal?: AbortSignal) {
  return downloadJson(`${url}/v2/rates?base=${BASE}`, frankfurterReply, {
    signal,
    timeoutMs: 15_000,
    maxBytes: 500_000,
  });
}

function inUse(quotes: [string, number][]): Rates['rates'] {
  return Object.fromEntries(quotes.filter(([code]) => Object.hasOwn(currencyNames, code)));
}

export const bundledRates: Rates = {
  base: BASE,
  fetchedAt: new Date(bundledFile.date).toISOString(),
  rates: inUse(Object.entries(bundledFile.usd).map(([code, rate]) => [code.toUpperCase(), rate])),
};

export type RateService = Awaited<ReturnType<typeof createRates>>;

export async function createRates({ db, config, log, now, schedule }: Platform) {
  async function lastFetched(): Promise<Rates> {
    const stored = await db.selectFrom('exchange_rates').selectAll().where('base', '=', BASE).executeTakeFirst();
    if (!stored || stored.fetched_at < bundledRates.fetchedAt) return bundledRates;
    const fetched = JSON.parse(stored.rates) as Rates['rates'];
    return { base: BASE, fetchedAt: stored.fetched_at, rates: { ...fetched, [BASE]: 1 } };
  }

  /** A currency that the service lacks keeps its bundled rate. */
  async function current(): Promise<Rates> {
    const fetched = await lastFetched();
    return { ...fetched, rates: { ...bundledRates.rates, ...fetched.rates } };
  }

  /** The newest table that has both currencies, so that its date is true of them. */
  async function tableFor(from: string, to: string): Promise<Rates> {
    const fetched = await lastFetched();
    return from in fetched.rates && to in fetched.rates ? fetched : bundledRates;
  }

  /** Fetches the table if it is due. A failure keeps the old one, with its date. */
  async function refresh(signal?: AbortSignal): Promise<void> {
    if (!config.RATES_URL || now().getTime() - Date.parse((await current()).fetchedAt) < REFRESH_AFTER_MS) return;
    try {
      const quotes = await fetchQuotes(config.RATES_URL, signal);
      const recent = quotes.filter(({ date }) => now().getTime() - Date.parse(date) < OLDEST_QUOTE_MS);
      const rates = JSON.stringify(inUse(recent.map(({ quote, rate }) => [quote, rate])));
      const row = { base: BASE, fetched_at: now().toISOString(), rates };
      await db
        .insertInto('exchange_rates')
        .values(row)
        .onConflict((conflict) => conflict.column('base').doUpdateSet(row))
        .execute();
    } catch (error) {
      if (!(error instanceof OutsideError)) throw error;
      log.warn(`The exchange rate service ${error.message}. The older rates stay in use.`);
    }
  }

  if (config.RATES_URL) schedule('exchange rates', HOUR, refresh);
  return { current, tableFor, refresh };
}
