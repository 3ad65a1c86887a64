import { currencyNames } from '@visual-ai-answer/contract';
import { fold } from '../../base/language/words.ts';

const keyOf = (name: string) => fold(name).replace(/(?<=\p{L}{3})s\b|\./gu, '');

function tableOf(entries: string): Map<string, string[]> {
  const rows = entries.split(/,\s*/).map((entry) => entry.split(': '));
  return new Map(rows.map(([name = '', codes = '']) => [keyOf(name), codes.split(' ')]));
}

const codesByName = tableOf(
  `$: USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU, buck: USD CAD AUD NZD, ¥: JPY CNY, kr: SEK NOK DKK ISK,
  rs: INR PKR LKR NPR, us$: USD, c$: CAD, ca$: CAD, a$: AUD, au$: AUD, nz$: NZD, hk$: HKD, s$: SGD, mx$: MXN, nt$: TWD,
  r$: BRL, €: EUR, £: GBP, 円: JPY, 元: CNY TWD, ₹: INR, ₩: KRW, ₽: RUB, ₺: TRY, ฿: THB, ₪: ILS, ₫: VND, ₱: PHP, ₦: NGN,
  ₴: UAH, zł: PLN, kč: CZK, american dollar: USD, renminbi: CNY, rmb: CNY, kronor: SEK, kroner: NOK DKK, quid: GBP,
  sterling: GBP, pound sterling: GBP, rouble: RUB, reais: BRL`,
);
for (const [code, name] of Object.entries(currencyNames)) {
  for (const key of new Set([code, name, name.split(' ').at(-1) ?? ''].map(keyOf))) {
    codesByName.set(key, [...(codesByName.get(key) ?? []), code]);
  }
}

/** What a shared name means abroad. Pesos and dinars have no such meaning. */
const usualCodes = tableOf(
  `$: USD, dollar: USD, buck: USD, ¥: JPY, 元: CNY, pound: GBP, rs: INR, rupee: INR, franc: CHF, won: KRW, ruble: RUB,
  lira: TRY, dirham: AED`,
);

/** Every currency that a code, sign or name can stand for, and the usual one among them. */
export function currenciesNamed(name: string): { codes: string[]; usual?: string } {
  const codes = [...new Set(codesByName.get(keyOf(name)))];
  return { codes, usual: codes.length === 1 ? codes[0] : usualCodes.get(keyOf(name))?.[0] };
}
