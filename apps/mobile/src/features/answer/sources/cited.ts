import { citedNumbers, linesOf, partsOf, type Block } from '@visual-ai-answer/contract';

/** The numbers of the sources that these blocks rest on. */
export function citedIn(blocks: Block[]): Set<number> {
  return new Set(
    blocks.flatMap((block) => [...block.sourceRefs, ...citedNumbers(partsOf(block).flatMap(linesOf).join('\n'))]),
  );
}
