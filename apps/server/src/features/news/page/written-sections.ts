import { plainInline, type Block } from '@visual-ai-answer/contract';
import { TokenLimit } from '../../../engine/model/answer-model.ts';
import { backgroundBlocks, backgroundIds } from './background.ts';
import { timelineBlock } from './blocks.ts';
import { borneOut } from './borne-out.ts';
import { differenceBlocks, differenceIds, readDifference } from './differences.ts';
import { datedEvents, readEvent } from './events.ts';
import { KeyPoints } from './key-points.ts';
import { show, type Page } from './page.ts';
import { promptFor } from './prompt.ts';
import { replyLines, type ReplyLine } from './reply.ts';
import { research } from './research.ts';

/** Blocks show in order of first appearance, so these hold the places above the coverage until the model has written. */
export const heldIds = [...differenceIds, ...backgroundIds];

/** Of a story with several events, fewer than these tell less than the headlines do. */
const FEWEST_EVENTS = 2;
const MOST_LINES = 30;
const SUGGESTIONS = 3;

const textsOf = (lines: ReplyLine[], kind: ReplyLine['kind']) =>
  lines.flatMap((line) => (line.kind === kind ? line.text : []));

/** Events and differences are checked together, which takes one second opinion at most. */
async function checkedBlocks(lines: ReplyLine[], page: Page): Promise<Block[]> {
  const events = textsOf(lines, 'event').flatMap(readEvent);
  const differences = textsOf(lines, 'differ').map(readDifference);
  const texts = [...events.map(({ text }) => text), ...differences.flatMap(({ accounts }) => accounts)];
  const verdicts = await borneOut(texts, page);
  const checked = (text: string) => [verdicts[texts.indexOf(text)]].filter((each) => each !== undefined);

  const moments = datedEvents(
    events.flatMap(({ date, text }) => checked(text).map((event) => ({ ...event, date }))),
    page,
  );
  const tables = differenceBlocks(
    differences.map(({ matter, accounts }) => ({ matter, accounts: accounts.flatMap(checked) })),
    page,
  );
  const tellStory = moments.length > 0 && moments.length >= Math.min(FEWEST_EVENTS, events.length);
  return tellStory ? [timelineBlock(moments), ...tables] : tables;
}

/** Shows the key points as they come, and returns the reply's other lines. */
async function readReply(points: KeyPoints, page: Page): Promise<ReplyLine[]> {
  const { model } = page.parts;
  const { emit, signal } = page.writing;
  emit({ type: 'stage', stage: 'reading' });
  const prompt = promptFor(await research(page), page);
  emit({ type: 'stage', stage: 'writing' });
  const lines: ReplyLine[] = [];
  const settling: Promise<void>[] = [];
  try {
    for await (const line of replyLines(model.text(prompt, signal))) {
      if (line.kind === 'point') await points.add(line.text);
      // The points are over, so their second opinion need not wait for the rest.
      else settling.push(points.settleDoubts());
      if (lines.push(line) >= MOST_LINES || (model.isSmall && points.isFull)) break;
    }
  } catch (error) {
    // Each whole line stands by itself, so a reply that ran too long has lost nothing that shows.
    if (!(error instanceof TokenLimit)) throw error;
  } finally {
    await Promise.all([...settling, points.settleDoubts()]);
  }
  return lines;
}

/** Fills in what the model writes. However that ends, the page is left with key points and no empty place. */
export async function writeSections(page: Page): Promise<void> {
  const { emit } = page.writing;
  const points = new KeyPoints(page);
  const empty = new Set(heldIds);
  try {
    const lines = await readReply(points, page).finally(() => points.finish());
    const blocks = await Promise.all([
      checkedBlocks(lines, page),
      backgroundBlocks(textsOf(lines, 'background'), page),
    ]);
    for (const block of blocks.flat()) {
      show(block, page);
      empty.delete(block.id);
    }
    const suggestions = textsOf(lines, 'ask').map((question) => plainInline(question).trim());
    if (suggestions.length > 0) emit({ type: 'suggestions', suggestions: suggestions.slice(0, SUGGESTIONS) });
  } finally {
    for (const id of empty) emit({ type: 'remove', id });
  }
}
