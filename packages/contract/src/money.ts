import { z } from 'zod';
import { currencyCode, instant } from './primitives.ts';

export const ratesSchema = z.object({
  base: currencyCode,
  fetchedAt: instant,
  /** Units of each currency for one unit of `base`. */
  rates: z.record(z.string(), z.number().positive()),
});
export type Rates = z.infer<typeof ratesSchema>;

/** The exceptions in ISO 4217; every other currency has two. */
const currenciesByDigits = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

/** The digits after the decimal mark. */
export function minorUnits(currency: string): number {
  if (currenciesByDigits[0].includes(currency)) return 0;
  return currenciesByDigits[3].includes(currency) ? 3 : 2;
}

/** Halves round up. Cutting to 15 digits first undoes binary error, which stores 1.005 as 1.00499… */
export function roundMoney(amount: number, currency: string): number {
  const scale = 10 ** minorUnits(currency);
  return Math.round(Number((amount * scale).toPrecision(15))) / scale;
}

/** Units of `to` for one of `from`; undefined when the table lacks either. */
export function rateBetween({ base, rates }: Rates, from: string, to: string): number | undefined {
  if (from === to) return 1;
  const [fromRate, toRate] = [from, to].map((code) => (code === base ? 1 : rates[code]));
  return fromRate && toRate ? toRate / fromRate : undefined;
}

export function convertMoney(amount: number, rate: number, to: string): number {
  return roundMoney(amount * rate, to);
}

export function sumMoney(amounts: number[], currency: string): number {
  return amounts.reduce((sum, amount) => roundMoney(sum + roundMoney(amount, currency), currency), 0);
}

const formats = new Map<string, Intl.NumberFormat>();

/** "€36" and "€36.50": a whole amount is shown without decimals. */
export function formatMoney(amount: number, currency: string, locale = 'en'): string {
  const rounded = roundMoney(amount, currency);
  const digits = Number.isInteger(rounded) ? 0 : minorUnits(currency);
  const key = `${locale} ${currency} ${digits}`;
  const options = { minimumFractionDigits: digits, maximumFractionDigits: digits };
  const format = formats.get(key) ?? new Intl.NumberFormat(locale, { style: 'currency', currency, ...options });
  formats.set(key, format);
  return format.format(rounded);
}
