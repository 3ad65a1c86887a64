import { openingBlockId, type BlockEvent, type BlockOf, type Claim, type Source } from '@visual-ai-answer/contract';
import { splitSentences } from '../../text/sentences.ts';
import type { Writing } from '../answers/writer.ts';
import type { SourceList } from './source-list.ts';
import { quoteBlock, textBlock } from './text-block.ts';

export interface Draft {
  emit: Writing['emit'];
  sources: SourceList;
  /** The lead quote, if one was shown. */
  lead?: Claim;
  /** The sentence to add when the answer is about now and rests on these sources. */
  asOf: (restsOn: Source[]) => string | undefined;
  /** Settles once the pictures are out. */
  pictures: Promise<void>;
}

const PASSAGES_QUOTED = 3;
const SENTENCES_QUOTED = 2;

const cited = (claims: Claim[], { all }: SourceList) =>
  all.filter(({ n }) => claims.some(({ support }) => support.some((each) => each.n === n)));

function sayAsOf(claims: Claim[], { emit, sources, asOf }: Omit<Draft, 'pictures'>): void {
  const sentence = asOf(cited(claims, sources));
  if (sentence) emit(textBlock(sentence, 'as-of'));
}

/** The model's checked opening takes the lead quote's place, unless it turned out to rest on nothing. */
function settleOpening(opening: BlockOf<'text'>, claims: Claim[], draft: Draft): void {
  const { emit, sources, lead, asOf } = draft;
  const restsOn = cited(claims, sources);
  if (lead && restsOn.length === 0) {
    if (claims.length > 0) emit(opening);
    emit(quoteBlock(lead, claims.length > 0 ? 'lead' : openingBlockId));
    return sayAsOf([lead], draft);
  }
  const caveat =
    /\bas of \d{4}/i.test(opening.payload.text) || claims.length === 0
      ? undefined
      : asOf(restsOn.length > 0 ? restsOn : sources.all);
  emit(caveat ? { ...opening, payload: { text: `${opening.payload.text} ${caveat}` } } : opening);
}

/** Sends the model's checked events on, and returns the types of the blocks that it left standing. */
export async function relayModel(events: AsyncIterable<BlockEvent>, draft: Draft): Promise<string[]> {
  const types = new Map<string, string>();
  for await (const event of events) {
    const isOpening = event.id === openingBlockId;
    if (!isOpening && types.size > 0) await draft.pictures;
    if (event.type === 'remove') types.delete(event.id);
    else if (event.type !== 'delta') types.set(event.id, event.type);

    if (isOpening && event.type === 'text' && event.claims) settleOpening(event, event.claims, draft);
    else draft.emit(event);
  }
  return [...types.values()];
}

/** Without a model, the sources speak for themselves. `mayQuote` keeps out what must not be repeated. */
export function quotePassages(
  draft: Omit<Draft, 'pictures'>,
  mayQuote: (source: Source, words: string) => boolean,
): BlockOf<'text'>[] {
  const { emit, sources, lead } = draft;
  const quotes = sources.all.slice(0, PASSAGES_QUOTED).flatMap((source) => {
    const sentences = splitSentences(source.passage).slice(0, SENTENCES_QUOTED);
    const words = sentences.filter((sentence) => !lead?.text.includes(sentence)).join(' ');
    const claim = words && mayQuote(source, words) ? sources.cite(source.url, words) : undefined;
    return claim ? [{ ...quoteBlock(claim, `quote-${source.n}`), title: source.title }] : [];
  });
  if (!lead)
    emit(
      textBlock(
        quotes.length > 0
          ? 'These are the closest passages that were found.'
          : 'No source was found for this question.',
      ),
    );
  sayAsOf(lead ? [lead] : (quotes[0]?.claims ?? []), draft);
  return quotes;
}
