import { convertMoney, currencyNames, formatMoney, rateBetween } from '@visual-ai-answer/contract';
import { nameKey, terms } from '../../../base/language/words.ts';
import { lifetimes } from '../../lifetimes.ts';
import { regionOf, resultBlock, type Card } from './card.ts';
import { formatAmount, readConversions } from './conversion.ts';

const symbols = new Map(
  `us$ USD,c$ CAD,ca$ CAD,can$ CAD,a$ AUD,au$ AUD,nz$ NZD,hk$ HKD,s$ SGD,sg$ SGD,mx$ MXN,mex$ MXN,nt$ TWD,r$ BRL,€ EUR,£ GBP,¥ JPY,円 JPY,元 CNY,₹ INR,rs INR,rs. INR,₩ KRW,₽ RUB,₺ TRY,฿ THB,₪ ILS,₫ VND,₱ PHP,₦ NGN,₴ UAH,zł PLN,kč CZK,kr SEK NOK DKK ISK`
    .split(',')
    .map((entry) => entry.split(' '))
    .map(([symbol = '', ...codes]) => [symbol, codes]),
);
/** Where a plain "dollar" is not the American one. */
const ownDollars: Record<string, string> = { CA: 'CAD', AU: 'AUD', NZ: 'NZD', SG: 'SGD', HK: 'HKD' };
/** What a name that several currencies share means when it stands alone. Pesos and dinars have no such default. */
const usual = {
  'american dollar': 'USD',
  'aussie dollar': 'AUD',
  lira: 'TRY',
  dirham: 'AED',
  renminbi: 'CNY',
  kronor: 'SEK',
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

const isPlainDollar = (name: string) => /^(?:\$|dollars?|bucks?)$/i.test(name);

function currenciesNamed(name: string): string[] {
  return symbols.get(name.toLowerCase()) ?? [...(codesByName.get(nameKey(name)) ?? [])];
}

/** A plain dollar is the asker's own, unless the other side is that already. */
function sidesNamed(written: string[], locale?: string): string[][] {
  const names = written.map((name) => name.replace(/ (?:today|now|right now)$/i, ''));
  const own = ownDollars[regionOf(locale) ?? ''];
  const isOwnNamed = names.some((name) => !isPlainDollar(name) && currenciesNamed(name).join() === own);
  return names.map((name) => (isPlainDollar(name) ? [own && !isOwnNamed ? own : 'USD'] : currenciesNamed(name)));
}

const WHICH_CURRENCY = 'Which currency do you mean';

export const currencyCard: Card = async ({ text, earlier, request: { locale } }, { rates: rateService }) => {
  const last = earlier.at(-1);
  const isReply = last?.answer.startsWith(WHICH_CURRENCY) && readConversions(text, locale).length === 0;
  const isChosen = (code: string) =>
    terms(text).some((term) => terms(`${code} ${currencyNames[code]?.replace(/\S+$/, '')}`).includes(term));
  for (const { amount, ...names } of readConversions(
    last && isReply ? last.question.replace(/[?.]$/, '') : text,
    locale,
  )) {
    const sides = sidesNamed([names.from, names.to], locale).map((codes) =>
      isReply && codes.length > 1 ? codes.filter(isChosen) : codes,
    );
    const [from, to] = sides.map(([code]) => code);
    // "All in all" is no conversion of Albanian lek.
    if (!from || !to || names.from.toLowerCase() === names.to.toLowerCase()) continue;
    const unclear = sides.find((codes) => codes.length > 1);
    if (unclear)
      return {
        sentence: `${WHICH_CURRENCY}: ${unclear.map((code) => `${currencyNames[code]} (${code})`).join(', ')}?`,
        suggestions: unclear.slice(0, 3).map((code) => currencyNames[code] ?? code),
      };

    const rates = await rateService.tableFor(from, to);
    const rate = rateBetween(rates, from, to);
    if (!rate) return { sentence: `There is no rate between ${from} and ${to}.` };
    const date = new Date(rates.fetchedAt).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
    const [given, value] = [formatMoney(amount, from, locale), formatMoney(convertMoney(amount, rate, to), to, locale)];
    const unitRate = `1 ${from} = ${formatAmount(rate, locale)} ${to}`;
    return {
      sentence: `${given} is about **${value}**, at the rate of ${date}.`,
      blocks: [
        resultBlock('coins', `${given} in ${to}`, value, `${unitRate} · Rates as of ${date}, before any bank’s fee`),
      ],
      lifetimeMs: lifetimes.aboutNow,
    };
  }
  return undefined;
};
