import { withoutCitations, type RequestOf } from '@visual-ai-answer/contract';
import { withoutDisfluencies } from '../../../evidence/question/speech.ts';
import type { Outcome, Writing } from '../../answers/writer.ts';
import { expiryOf } from '../freshness.ts';
import type { AskParts } from '../parts.ts';
import type { Turn } from '../prompt.ts';
import { textBlock } from '../text-block.ts';
import { arithmeticCard } from './arithmetic.ts';
import type { Exact } from './card.ts';
import { currencyCard } from './currency.ts';
import { timeCard } from './time.ts';
import { unitsCard } from './units.ts';
import { weatherCard } from './weather.ts';

const cards = [arithmeticCard, unitsCard, currencyCard, timeCard, weatherCard];
const LONGEST_CARD_QUESTION = 160;

function bare(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/^[¿ ]*(?:(?:please|hey|ok|okay|so|(?:can|could) you|tell me|do you know)[, ]+)*/i, '')
    .replace(/(?:,? please)?(?:[ ?.]|(?<!\d)!)*$/i, '');
}

export async function findExact(
  request: RequestOf<'ask'>,
  earlier: Turn[],
  now: Date,
  parts: AskParts,
): Promise<Exact | undefined> {
  if (request.text.length > LONGEST_CARD_QUESTION) return undefined;
  // As typed first: "12 in in cm" is no stammer.
  for (const text of new Set([request.text, withoutDisfluencies(request.text)].map(bare))) {
    for (const card of cards) {
      const exact = await card({ text, request, earlier, now }, parts);
      if (exact) return exact;
    }
  }
  return undefined;
}

export function writeExact(
  { sentence, block, source, lifetimeMs }: Exact,
  { emit, now }: Writing,
  timeZone?: string,
): Outcome {
  if (source)
    emit({ type: 'sources', sources: [{ ...source, n: 1, passage: withoutCitations(sentence).replaceAll('**', '') }] });
  emit(source ? { ...textBlock(`${sentence} [1]`), sourceRefs: [1] } : textBlock(sentence));
  if (block) emit(block);
  if (!source) emit({ type: 'notice', code: 'computed', message: 'Answered by the app itself, without a model.' });
  return { status: 'complete', expiresAt: lifetimeMs === undefined ? undefined : expiryOf(now, lifetimeMs, timeZone) };
}
