import { minutesOf } from '@visual-ai-answer/contract';
import { findFigures, type Figure } from '../../../base/language/figures/figures.ts';
import { splitSentences } from '../../../base/language/sentences.ts';
import { placeWords } from '../../../engine/places/names.ts';
import type { Listing } from './listings.ts';
import type { Candidate, Credit } from './usual-sight.ts';

/** How many sentences after a sight's name may still be about it. */
const MOST_SENTENCES = 6;

const spaced = (text: string) => ` ${placeWords(text).join(' ')} `;

/** The sentences from each mention of a name up to the mention of another sight. A page's title counts as a mention. */
function wordsAbout(name: string, others: string[], { title, passage }: Credit): string | undefined {
  const own = spaced(name);
  const rivals = others.map(spaced).filter((other) => !own.includes(other));
  const isItsPage = spaced(title).includes(own);
  const about: string[] = [];
  let left = isItsPage ? Infinity : 0;
  for (const sentence of passage.split('\n').flatMap(splitSentences)) {
    const words = spaced(sentence);
    const [isNamed, namesAnother] = [words.includes(own), rivals.some((rival) => words.includes(rival))];
    if (namesAnother) left = 0;
    else if (isNamed) left = Math.max(left, MOST_SENTENCES);
    // A sentence about two sights shows that each exists, but not whose its figures are.
    if (left-- > 0) about.push(sentence);
    else if (isNamed) about.push(/\d|\bfree\b/i.test(sentence) ? name : sentence);
  }
  return about.length > 0 || isItsPage ? about.join(' ') : undefined;
}

const hasValue = ({ readings }: Figure, wanted: number) =>
  readings.some(({ value }) => Math.abs(value - wanted) < 0.005);

function statesHours(figures: Figure[], opens: string, closes: string): boolean {
  const reads = (figure: Figure | undefined, time: string) => {
    const hours = minutesOf(time) / 60;
    const ways = figure?.form === 'clock' ? [hours] : [Number(time.replace(':', '.')), hours - 12];
    return figure !== undefined && ways.some((value) => hasValue(figure, value));
  };
  return opens < closes && figures.some((figure, at) => reads(figure, opens) && reads(figures[at + 1], closes));
}

/** The ways in which a page may mark an amount: "JPY", "¥", "yen". */
function signsOf(currency: string): string[] {
  return (['code', 'narrowSymbol', 'name'] as const).flatMap((currencyDisplay) => {
    const format = new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      currencyDisplay,
      maximumFractionDigits: 0,
    });
    const sign = format.formatToParts(1).find(({ type }) => type === 'currency');
    return sign?.value.toLowerCase().split(' ').at(-1) ?? [];
  });
}

function statesFee(text: string, figures: Figure[], fee: number, currency: string): boolean {
  const signs = signsOf(currency);
  const amounts = figures.filter(({ start, end }) => {
    const [before, written, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)].map((part) =>
      part.trim().toLowerCase(),
    );
    return signs.some((sign) => before?.endsWith(sign) || written?.includes(sign) || after?.startsWith(sign));
  });
  return fee === 0
    ? amounts.length === 0 && /(?<!-)\bfree\b/i.test(text)
    : amounts.some((amount) => hasValue(amount, fee));
}

type Confirmed = Pick<Candidate, 'hours' | 'closedOn' | 'fee' | 'credit'>;

/** What of a listing the pages bear out, from the page that bears out most; nothing if none names the place. */
export function confirmed(listing: Listing, names: string[], pages: Credit[], currency: string): Confirmed | undefined {
  const { name, opens, closes, closedOn, fee } = listing;
  const detailsIn = ({ hours, fee: stated }: Confirmed) => Number(hours !== undefined) + Number(stated !== undefined);
  return pages
    .flatMap((page): Confirmed[] => {
      const passage = wordsAbout(name, names, page);
      if (passage === undefined) return [];
      const figures = findFigures(passage).filter(({ vague }) => !vague);
      const hours = opens && closes && statesHours(figures, opens, closes) && { hours: { opens, closes }, closedOn };
      const price = fee !== undefined && statesFee(passage, figures, fee, currency) && { fee };
      return [{ ...(hours || {}), ...price, credit: { ...page, passage } }];
    })
    .sort((a, b) => detailsIn(b) - detailsIn(a))[0];
}
