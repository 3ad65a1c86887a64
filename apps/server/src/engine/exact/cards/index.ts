import { withoutCitations, type RequestOf } from '@visual-ai-answer/contract';
import type { Outcome, Writing } from '../../writing.ts';
import { expiryOf } from '../../lifetimes.ts';
import type { ExactParts } from '../parts.ts';
import type { Turn } from '../parts.ts';
import { textBlock } from '../../compose/text-block.ts';
import { arithmeticCard } from './arithmetic.ts';
import type { Exact } from './card.ts';
import { courtesyCard } from './courtesy.ts';
import { currencyCard } from './currency.ts';
import { datesCard } from './dates.ts';
import { distanceCard } from './distance.ts';
import { timeCard } from './time.ts';
import { unitsCard } from './units.ts';
import { weatherCard } from './weather.ts';

const cards = [courtesyCard, arithmeticCard, unitsCard, currencyCard, timeCard, datesCard, distanceCard, weatherCard];
const LONGEST_CARD_QUESTION = 160;
const ellipsis = /^(?:and |what about |how about |(?=(?:in|to) ))(?:what about |how about )?(?:in |to )?(.+)$/i;

function bare(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/^[¿ ]*(?:(?:please|hey|ok|okay|so|(?:can|could) you|tell me|do you know)[, ]+)*/i, '')
    .replace(/(?:,? please)?(?:[ ?.]|(?<!\d)!)*$/i, '');
}

/** "And in yen?" after "$20 in euros", "what about 50?", and "what time is it there". */
function writtenOut(text: string, earlier: Turn[]): string[] {
  if (earlier.length === 0) return [];
  const [, changed] = ellipsis.exec(text) ?? [];
  const whole = earlier.map(({ question }) => bare(question)).findLast((question) => !ellipsis.test(question));
  if (!changed || !whole || whole.length > LONGEST_CARD_QUESTION) return [];
  const part = /^\d[\d,.]*$/.test(changed)
    ? /\d[\d,.]*/
    : /(?<=\b(?:in|to) )(?!.*\b(?:in|to) ).+$|^.+(?= time(?: now)?$)/i;
  return part.test(whole) ? [whole.replace(part, () => changed)] : [];
}

export async function findExact(
  request: RequestOf<'ask'>,
  { thread, now }: Writing,
  parts: ExactParts,
): Promise<Exact | undefined> {
  const earlier = thread.map(({ title }) => ({ question: title, answer: '' }));
  if (request.text.length > LONGEST_CARD_QUESTION) return undefined;
  const meant = bare(request.text);
  // As typed first: "12 in in cm" is no stammer.
  for (const text of new Set([bare(request.text), meant, ...writtenOut(meant, earlier)])) {
    for (const card of cards) {
      const exact = await card({ text, request, earlier, now }, parts);
      if (exact) return exact;
    }
  }
  return undefined;
}

export function writeExact(exact: Exact, { emit, now }: Writing, timeZone?: string): Outcome {
  const { sentence, blocks = [], source, suggestions, lifetimeMs } = exact;
  const passage = withoutCitations(sentence).replaceAll('**', '');
  if (source) emit({ type: 'sources', sources: [{ ...source, n: 1, passage }] });
  emit(source ? { ...textBlock(`${sentence} [1]`), sourceRefs: [1] } : textBlock(sentence));
  blocks.forEach(emit);
  if (!source) emit({ type: 'notice', code: 'computed', message: 'Answered by the app itself, without a model.' });
  if (suggestions) emit({ type: 'suggestions', suggestions });
  return { status: 'complete', expiresAt: lifetimeMs === undefined ? undefined : expiryOf(now, lifetimeMs, timeZone) };
}
