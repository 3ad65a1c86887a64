import { convertMoney, currencyNames, formatMoney, rateBetween } from '@visual-ai-answer/contract';
import countryToCurrency from 'country-to-currency';
import { lifetimes } from '../lifetimes.ts';
import { Ambiguous, formatAmount, NoCard, NoResult, regionOf, resultBlock, type Asker, type Card } from './card.ts';
import { currenciesNamed } from './currency-names.ts';
import type { RateService } from './rates.ts';
import type { Conversion } from './units.ts';

const currencyByCountry: Partial<Record<string, string>> = countryToCurrency;

/** A shared name is the asker's own currency, unless the other side is that already. */
function currencyMeant(name: string, otherName: string, asker: Asker): string {
  const [{ codes, usual }, other] = [currenciesNamed(name), currenciesNamed(otherName)];
  const own = currencyByCountry[regionOf(asker)] ?? '';
  const isTaken = other.usual ? other.usual === own : other.codes.includes(own);
  const code = codes.includes(own) && !isTaken ? own : usual;
  if (code) return code;
  throw new Ambiguous(
    name,
    codes.map((each) => currencyNames[each] ?? each),
  );
}

/** Nothing unless both names are currencies. */
export async function convertCurrency(
  names: Conversion,
  asker: Asker,
  service: RateService,
): Promise<Card | undefined> {
  const { amount, rest } = names;
  if (rest || [names.from, names.to].some((name) => currenciesNamed(name).codes.length === 0)) return undefined;
  const [from, to] = [currencyMeant(names.from, names.to, asker), currencyMeant(names.to, names.from, asker)];
  if (from === to) throw new NoCard(`Both sides were read as ${from}. Give currency codes.`);

  const rates = await service.tableFor(from, to);
  const rate = rateBetween(rates, from, to);
  if (!rate) throw new NoResult(`There is no rate between ${from} and ${to}.`);
  const date = new Date(rates.fetchedAt).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
  // By its code, since the asker's own dollar or peso would show as a bare $.
  const given = `${formatAmount(amount, asker)} ${from}`;
  const money = convertMoney(amount, rate, to);
  const value = money === 0 ? `${formatAmount(amount * rate, asker)} ${to}` : formatMoney(money, to, asker.locale);
  const unitRate = `1 ${from} = ${formatAmount(rate, asker)} ${to}`;
  const detail = `${unitRate} · Rates as of ${date}, before any bank’s fee`;
  return {
    sentence: `${given} is about **${value}**, at the rate of ${date}.`,
    details: [unitRate],
    blocks: [resultBlock('coins', `${given} in ${to}`, value, detail)],
    lifetimeMs: lifetimes.aboutNow,
  };
}
