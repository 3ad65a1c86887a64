import {
  applyToBlocks,
  hasContent,
  partsOf,
  plainInline,
  plainText,
  type Block,
  type BlockEvent,
} from '@visual-ai-answer/contract';
import { SourceList } from '../src/engine/retrieve/source-list.ts';
import type { Composition } from '../src/engine/compose/composer.ts';
import type { Directions } from '../src/engine/compose/directions/direction.ts';
import { plainDirections } from '../src/engine/compose/directions/all.ts';
import { markdownBlocks } from '../src/engine/compose/markdown/blocks.ts';

/** An answer with three sources, which notes what its directions ask for. */
export function testComposition(more: Partial<Composition> = {}): Composition & { asked: string[] } {
  const sources = new SourceList(() => {});
  for (const n of [1, 2, 3]) {
    sources.recall({
      n,
      title: 'A page',
      url: `https://source.example/${n}`,
      publisher: 'Source',
      passage: '',
      date: null,
    });
  }
  const asked: string[] = [];
  return {
    asked,
    question: 'What is it?',
    sources,
    publicPageOf: (n) => sources.wholeDocumentOf(n),
    sites: {},
    thread: [],
    isPrivate: false,
    signal: new AbortController().signal,
    suggest: (question) => asked.push(`next ${question}`),
    raiseHelp: (kind) => asked.push(`help ${kind}`),
    markAboutNow: () => asked.push('now'),
    offerLocation: () => asked.push('nearby'),
    ...more,
  };
}

export const eventsOf = (
  pieces: Iterable<string>,
  composition = testComposition(),
  directions: Directions = { named: plainDirections },
) => Array.fromAsync(markdownBlocks(pieces, { composition, directions }));

export const shownBlocks = (events: BlockEvent[]) => events.reduce<Block[]>(applyToBlocks, []).filter(hasContent);

/** The reply is streamed a character at a time. */
export const blocksOf = async (...given: Parameters<typeof eventsOf>) => shownBlocks(await eventsOf(...given));

export const payloadsOf = async (...given: Parameters<typeof eventsOf>) =>
  (await blocksOf(...given)).map(({ payload }) => payload);

/** What the app and the share page draw: they read each text with these same two parsers. */
export function onScreen(block: Block): string[] {
  const inline = (text = '') => plainInline(text);
  const texts = partsOf(block).flatMap((part) => {
    if (part.type === 'steps')
      return part.steps.flatMap(({ number, title, text }) => [`${number}`, inline(title), plainText(text)]);
    if (part.type === 'timeline')
      return part.events.flatMap(({ date, label, detail }) => [inline(date), inline(label), plainText(detail)]);
    if (part.type !== 'table') return part.type === 'text' ? plainText(part.text) : [];
    const rows = part.rows.flatMap(({ label, cells }) => [label, ...cells.map(({ text }) => text)]);
    return [part.corner, ...part.columns, ...rows].map(inline);
  });
  return [block.title ?? '', ...texts];
}
