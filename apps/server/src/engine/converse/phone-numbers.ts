import {
  attachmentOf,
  linesOf,
  partsOf,
  proseOf,
  type Block,
  type BlockEvent,
  type Callable,
  type Source,
} from '@visual-ai-answer/contract';
import type * as Plans from 'libphonenumber-js/max';
import { countryOf } from '../help/numbers.ts';
import { withoutContactDetails } from '../retrieve/contact-details.ts';
import type { Turn } from './turn.ts';

interface Caller {
  locale?: string;
  timeZone?: string;
  /** A number that the user asks about may be a stranger's or a fraud's. */
  usersWords: string;
}

const plainAmount = /^[1-9]\d{0,2}(?:[\p{Zs}.]?\d{3})+$/u;
/** An ISBN of ten digits fits many numbering plans. Its name gives it away, or its four groups with a lone check digit. */
const namedIsbn = /ISBN(?:.?1[03])?\W{0,6}(?:97[89]\W?)?(?:\d\W?){9}[\dX]/giu;
const groupedIsbn = /(?<![\d+\p{Pd}])(?=[\dX\p{Pd}]{13}(?!\p{Pd}?\d))(?:\d+\p{Pd}){3}[\dX](?!\d)/giu;
const blank = (text: string) => '\n'.repeat(text.length);
const digitsOf = (text: string) => text.replace(/\D/g, '');
const mayHoldNumber = (text: string) => withoutContactDetails(text) !== text;

function numbersIn(text: string, plans: typeof Plans, country = '') {
  const defaultCountry = plans.isSupportedCountry(country) ? country : undefined;
  // The library would read what follows a comma as an extension.
  const searched = text.replace(namedIsbn, blank).replace(groupedIsbn, blank).replace(/[,;]/g, blank);
  return plans
    .findPhoneNumbersInText(searched, { defaultCountry })
    .map(({ number, startsAt, endsAt }) => ({ number, written: text.slice(startsAt, endsAt) }));
}

/** A site under a country's domain gives that country's numbers. */
function countryOfSite({ url }: Source): string | undefined {
  const ending = /\.([a-z]{2})$/.exec(new URL(url).hostname)?.[1];
  return ending === 'uk' ? 'GB' : ending?.toUpperCase();
}

/** What to dial, unless the digits could be something else, are not a whole number, or cost extra. */
function dialOf(written: string, number: Plans.PhoneNumber): string | undefined {
  if (number.ext || number.getType() === 'PREMIUM_RATE') return undefined;
  if (written.includes('+')) return number.number;
  const isWhole = digitsOf(written).endsWith(digitsOf(number.formatNational()));
  return isWhole && mayHoldNumber(written) && !plainAmount.test(written) ? digitsOf(written) : undefined;
}

/** The phone numbers in a block's prose that a public source also gives. One that the block cites is preferred. */
export async function callablesIn(block: Block, sources: Source[], { locale, timeZone, usersWords }: Caller) {
  const markdown = partsOf(block).flatMap(linesOf).join('\n\n');
  if (!mayHoldNumber(markdown)) return [];
  const plans = await import('libphonenumber-js/max');
  const country = countryOf(locale, timeZone);
  const isCited = ({ n }: Source) => Number(block.sourceRefs.includes(n));
  const pages = sources.filter((source) => !attachmentOf(source)).sort((a, b) => isCited(b) - isCited(a));
  const words = proseOf(markdown).flatMap(({ spans }) =>
    spans.flatMap((span) => (span.kind === 'words' ? span.text : [])),
  );

  return numbersIn(words.join('\n'), plans, country).flatMap(({ written, number }): Callable | [] => {
    const dial = dialOf(written, number);
    const isIn = (text: string) => digitsOf(text).includes(number.nationalNumber);
    if (!dial || isIn(usersWords)) return [];
    for (const source of pages.filter(({ passage }) => isIn(passage))) {
      const given = numbersIn(source.passage, plans, countryOfSite(source) ?? country);
      const same = given.find((each) => each.number.number === number.number);
      if (same) return { text: written, dial, n: source.n, quote: same.written };
    }
    return [];
  });
}

/** Passes the events on, and gives each checked block its `phones`. */
export async function* withPhoneNumbers(events: AsyncIterable<BlockEvent>, turn: Turn): AsyncGenerator<BlockEvent> {
  const caller = { ...turn.request, usersWords: turn.asks.map(({ text }) => text).join('\n') };
  for await (const event of events) {
    const phones = 'claims' in event ? await callablesIn(event, turn.sources.listed, caller) : [];
    yield 'claims' in event && phones.length > 0 ? { ...event, phones } : event;
  }
}
