import {
  localTimeAt,
  openingBlockId,
  withoutCitations,
  type Block,
  type BlockOf,
  type Claim,
  type RequestOf,
} from '@visual-ai-answer/contract';
import { isHealthAuthority } from '../../evidence/ranking/web.ts';
import type { Writing } from '../answers/writer.ts';
import { asOfSentence } from './freshness.ts';
import type { AskParts } from './parts.ts';
import { promptFor } from './prompt.ts';
import { sayAsOf } from './quoted-answer.ts';
import type { Research } from './research.ts';
import type { Shape } from './shape.ts';
import { withSteps } from './visuals/steps.ts';

/** The model's checked opening takes the lead quote's place, unless it turned out to rest on nothing. */
function settleOpening(opening: BlockOf<'text'>, claims: Claim[], found: Research, writing: Writing): void {
  const { emit, now } = writing;
  const { sources, lead, question } = found;
  const restsOn = sources.citedBy(claims);
  if (lead && restsOn.length === 0) {
    if (claims.length > 0) emit(opening);
    emit(claims.length > 0 ? { ...lead, id: 'lead' } : lead);
    return sayAsOf(lead, found, writing);
  }
  // A bare "Earth" says less than the verdict that it would replace.
  if (found.verdict && !withoutCitations(opening.payload.text).trim().includes(' ')) return emit(found.verdict);
  const answerRestsOn = sources.citedBy(claims.filter(({ support }) => support.length > 0).slice(0, 1));
  const needsDate = claims.length > 0 && !/\bas of \d{4}/i.test(opening.payload.text);
  const asOf = needsDate && asOfSentence(question, answerRestsOn.length > 0 ? answerRestsOn : sources.all, now);
  emit(asOf ? { ...opening, payload: { text: `${opening.payload.text} ${asOf}` } } : opening);
}

interface Page {
  /** The form that the model is asked for. */
  shape: Shape;
  /** Resolves once the pictures are shown. */
  pictures: Promise<unknown>;
  /** Is kept up to date with the model's blocks that stand, by id. */
  written: Map<string, Block['type']>;
}

/** Streams the model's one reply through the claim check. */
export async function writeWithModel(
  request: RequestOf<'ask'>,
  found: Research,
  { pictures, written, shape }: Page,
  writing: Writing,
  { model, claims }: AskParts,
): Promise<void> {
  const { question, earlier } = found;
  const sources = found.sources.all;
  const today = localTimeAt(writing.now.getTime(), request.timeZone ?? 'UTC').date;
  const prompt = promptFor({ request, question, sources, earlier, shape, today, verdict: found.verdict?.payload.text });
  const grounds = {
    sources,
    question: question.text,
    language: question.language,
    doseSources: found.medical ? sources.filter(({ url }) => isHealthAuthority(url)).map(({ n }) => n) : undefined,
    earlier: earlier.map((turn) => turn.question),
  };

  writing.emit({ type: 'stage', stage: 'writing' });
  const reply = model.blocks(prompt, writing.signal);
  for await (const event of claims.check(shape === 'steps' ? withSteps(reply, question.language) : reply, grounds)) {
    const isOpening = event.id === openingBlockId;
    // The answer comes first, then pictures, then detail.
    if (!isOpening && written.has(openingBlockId)) await pictures;
    if (event.type === 'remove') written.delete(event.id);
    else if (event.type !== 'delta') written.set(event.id, event.type);

    if (isOpening && event.type === 'text' && event.claims) settleOpening(event, event.claims, found, writing);
    else writing.emit(event);
  }
}
