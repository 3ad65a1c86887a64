import { convertMoney, currencyNames, formatMoney, rateBetween } from '@visual-ai-answer/contract';
import { nameKey } from '../../../text/words.ts';
import { lifetimes } from '../freshness.ts';
import { resultBlock, type Card } from './card.ts';
import { formatAmount, readConversions } from './conversion.ts';

const symbols: Record<string, string> = { $: 'USD', '€': 'EUR', '£': 'GBP', '¥': 'JPY', '₹': 'INR' };
/** What a name that several currencies share means when it stands alone. Pesos and dinars have no such default. */
const usual = {
  dollar: 'USD',
  buck: 'USD',
  pound: 'GBP',
  quid: 'GBP',
  sterling: 'GBP',
  'pound sterling': 'GBP',
  rupee: 'INR',
  franc: 'CHF',
  won: 'KRW',
  ruble: 'RUB',
  rouble: 'RUB',
  rmb: 'CNY',
  reai: 'BRL',
  dolare: 'USD',
};

const codesByName = new Map<string, Set<string>>();
for (const [code, name] of Object.entries(currencyNames)) {
  for (const key of [code.toLowerCase(), nameKey(name), nameKey(name.split(' ').at(-1) ?? '')]) {
    codesByName.set(key, (codesByName.get(key) ?? new Set<string>()).add(code));
  }
}
for (const [name, code] of Object.entries(usual)) codesByName.set(name, new Set([code]));

function currenciesNamed(name: string): string[] {
  const bare = name.replace(/ (?:today|now|right now)$/i, '');
  return Object.hasOwn(symbols, bare) ? [symbols[bare] ?? ''] : [...(codesByName.get(nameKey(bare)) ?? [])];
}

export const currencyCard: Card = async ({ text, request: { locale } }, { rates: rateService }) => {
  for (const { amount, ...names } of readConversions(text, locale)) {
    const sides = [names.from, names.to].map(currenciesNamed);
    const [from, to] = sides.map(([code]) => code);
    // "All in all" is no conversion of Albanian lek.
    if (!from || !to || names.from.toLowerCase() === names.to.toLowerCase()) continue;
    const unclear = sides.find((codes) => codes.length > 1);
    if (unclear)
      return {
        sentence: `Which currency do you mean: ${unclear.map((code) => `${currencyNames[code]} (${code})`).join(', ')}?`,
      };

    const rates = await rateService.current();
    const rate = rateBetween(rates, from, to);
    if (!rate) return { sentence: `There is no rate between ${from} and ${to}.` };
    const date = rates.fetchedAt.slice(0, 10);
    const [given, value] = [formatMoney(amount, from, locale), formatMoney(convertMoney(amount, rate, to), to, locale)];
    const unitRate = `1 ${from} = ${formatAmount(rate, locale)} ${to}`;
    return {
      sentence: `${given} is about **${value}**, at the rate of ${date}.`,
      block: resultBlock(
        'coins',
        `${given} in ${to}`,
        value,
        `${unitRate} · Rates as of ${date}, before any bank’s fee`,
      ),
      lifetimeMs: lifetimes.aboutNow,
    };
  }
  return undefined;
};
