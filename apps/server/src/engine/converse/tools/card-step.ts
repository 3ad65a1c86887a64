import { z } from 'zod';
import { shorten } from '../../../base/language/sentences.ts';
import { Ambiguous, NoCard, NoPlace, type Asker, type Card } from '../../exact/card.ts';
import type { PlaceName } from '../../exact/place-meant.ts';
import { askerOf, showCard, type Placing } from '../cards.ts';
import type { Evidence } from '../transcript.ts';
import type { Turn } from '../turn.ts';

const LABEL_CHARS = 80;

/** Models leave an argument out by sending null or "". */
export const optional = <Value>(schema: z.ZodType<Value>) =>
  z.preprocess((value) => (value === '' ? undefined : (value ?? undefined)), schema.optional()).optional();

/** Refined, since the pattern of `z.iso.date()` would be in every prompt. */
export const isoDate = z.string().refine((text) => z.iso.date().safeParse(text).success, 'Use yyyy-MM-dd');

export const placeName = z.string().transform((name): PlaceName => ({ name, isPlace: 'certain' }));

function noteOn(obstacle: NoCard): string {
  if (obstacle instanceof NoPlace) return 'The user’s town is not known. Ask which place they mean.';
  if (!(obstacle instanceof Ambiguous)) return obstacle.message;
  return `"${obstacle.written}" may be: ${obstacle.choices.join('; ')}. Call again with the one meant, or ask the user which.`;
}

interface CardStep extends Pick<Placing, 'onlyAlone'> {
  tool: string;
  label: string;
  subject?: (card: Card) => string | undefined;
}

/** Works a card out as a step of the answer. What keeps it from a result goes back to the model. */
export async function cardStep(
  turn: Turn,
  { tool, label, subject, onlyAlone }: CardStep,
  work: (asker: Asker) => Card | Promise<Card>,
): Promise<Evidence> {
  const endStep = turn.startStep(tool, shorten(label, LABEL_CHARS));
  try {
    const card = await work(askerOf(turn));
    const { result, source } = showCard(card, turn, { subject: subject?.(card), onlyAlone });
    endStep({ status: 'done' });
    return source ? { sources: [source] } : { note: result };
  } catch (error) {
    endStep({ status: 'failed' });
    if (!(error instanceof NoCard)) throw error;
    if (error instanceof NoPlace) turn.wantsTown = true;
    return { note: noteOn(error) };
  }
}
