import { applyToBlocks, hasContent, type Block, type BlockEvent } from '@visual-ai-answer/contract';
import { SourceList } from '../retrieve/source-list.ts';
import type { Composition } from './composer.ts';
import { allDirections } from './directions/all.ts';
import { markdownBlocks } from './markdown/blocks.ts';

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

export const eventsOf = (pieces: Iterable<string>, composition = testComposition(), directions = allDirections()) =>
  Array.fromAsync(markdownBlocks(pieces, { composition, directions }));

export const shownBlocks = (events: BlockEvent[]) => events.reduce<Block[]>(applyToBlocks, []).filter(hasContent);

/** The reply is streamed a character at a time. */
export const blocksOf = async (...given: Parameters<typeof eventsOf>) => shownBlocks(await eventsOf(...given));

export const payloadsOf = async (...given: Parameters<typeof eventsOf>) =>
  (await blocksOf(...given)).map(({ payload }) => payload);
