import { citedNumbers, openingBlockId, type BlockEvent } from '@visual-ai-answer/contract';
import type { Composition } from '../compose/composer.ts';
import { textBlock } from '../compose/text-block.ts';
import { withoutRecordedDoses, withoutUnbackedDoses } from '../verify/doses/shown.ts';
import { withoutDoseWording } from '../verify/doses/wording.ts';
import { Aside } from './aside.ts';
import type { Dialogue } from './dialogue.ts';
import { showStories } from './news-reports.ts';
import { withPhoneNumbers } from './phone-numbers.ts';
import { publicPageOf } from './reading.ts';
import { sitesOf } from './searching.ts';
import type { Turn } from './turn.ts';

const SUGGESTIONS = 3;
/** Enough of a text's end to hold a citation that is split over two deltas. */
const CITATION_CHARS = 5;

function compositionOf(turn: Turn): Composition {
  const { emit, thread, signal } = turn.writing;
  const suggestions = new Set<string>();
  return {
    question: turn.request.text,
    sources: turn.sources,
    publicPageOf: (n) => publicPageOf(n, turn),
    sites: sitesOf(turn),
    thread,
    get isPrivate() {
      return turn.isPrivate || turn.help.isCrisis;
    },
    signal,
    suggest(question) {
      const isWhole = withoutDoseWording(question) === question;
      if (isWhole && suggestions.size < SUGGESTIONS)
        emit({ type: 'suggestions', suggestions: [...suggestions.add(question)] });
    },
    raiseHelp: (kind) => turn.help.raiseDirected(kind),
    markAboutNow: () => void (turn.aboutNow = turn.isSurelyAboutNow = true),
    offerLocation: () => void (turn.wantsTown = true),
  };
}

/** Sends the blocks on, and returns what they cite. A source of an earlier turn is listed just before it is first cited. */
async function send(
  events: AsyncIterable<BlockEvent>,
  { sources, writing }: Turn,
  sent = new Map<string, BlockEvent['type']>(),
) {
  const cited = new Set<number>();
  let written = '';
  for await (const event of events) {
    if (event.type === 'delta') written = written.slice(-CITATION_CHARS) + event.text;
    else if (event.type === 'text') written = event.payload.text;
    const numbers = 'sourceRefs' in event ? event.sourceRefs : [];
    sources.cite(numbers);
    for (const n of numbers) cited.add(n);
    if (writing.thread.length > 0 && written.includes(']')) sources.cite(citedNumbers(written));
    sent.set(event.id, event.type);
    writing.emit(event);
  }
  return cited;
}

/** Shows the model's answer as it is written: composed into blocks, and checked against the sources. */
export async function presentAnswer(dialogue: Dialogue, turn: Turn): Promise<void> {
  const { model, encoder, compose, claims } = turn.parts;
  const { emit, now, signal } = turn.writing;
  const { sources, results, earlier, request } = turn;
  const usersWords = earlier.map(({ question }) => question);
  const grounds = {
    sources,
    question: request.text,
    usersWords,
    results,
    now,
    model,
    encoder,
    signal,
    isAboutMedicine: turn.isAboutMedicine,
    isReport: Boolean(turn.research),
    sawPictures: () => turn.files.arePicturesSeen,
  };
  const blocks = model.recordedBlocks
    ? withoutRecordedDoses(model.recordedBlocks(dialogue.prompt, signal), grounds)
    : compose.blocks(withoutUnbackedDoses(dialogue.words(), grounds), compositionOf(turn));
  const sent = new Map<string, BlockEvent['type']>();
  try {
    showStories(await send(withPhoneNumbers(claims.check(blocks, grounds), turn), turn, sent), turn);
    // A small model gives no directions and seldom cites, so the best source stands in as it does with no model.
    const hasVisual = sent.values().some((type) => type === 'photo' || type === 'map');
    if (model.isSmall && !hasVisual && earlier.length === 0 && !turn.isPrivate && !turn.help.isRaised)
      await send(compose.withoutModel(compositionOf(turn)), turn);
  } catch (error) {
    if (!(error instanceof Aside)) throw error;
    for (const id of sent.keys()) emit(id === openingBlockId ? textBlock('') : { type: 'remove', id });
    await presentAnswer(dialogue, turn);
  }
}

/** With no model the sources stand as search results, and no passage poses as the answer. */
export async function presentResults(turn: Turn): Promise<void> {
  await send(turn.parts.compose.withoutModel(compositionOf(turn)), turn);
  const found = turn.sources.listed.map(({ n }) => n);
  showStories(found, turn);
}
