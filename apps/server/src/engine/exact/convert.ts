import { NoCard, type Asker, type Card } from './card.ts';
import { convertCurrency } from './currency.ts';
import type { RateService } from './rates.ts';
import { convertUnits, type Conversion } from './units.ts';

const LONGEST_NAME = 60;

/** Between units or between currencies. The other side tells which kind of pound is meant. */
export async function convert(conversion: Conversion, asker: Asker, rates: RateService): Promise<Card> {
  const { amount, from, to } = conversion;
  if (!(Math.abs(amount) <= Number.MAX_SAFE_INTEGER)) throw new NoCard('The amount is too large.');
  if (Math.max(from.length, to.length) > LONGEST_NAME) throw new NoCard('Give just the names of the units.');
  const card = (await convertCurrency(conversion, asker, rates)) ?? convertUnits(conversion, asker);
  if (!card) throw new NoCard(`"${from}" and "${to}" are not two known units or currencies.`);
  return card;
}
