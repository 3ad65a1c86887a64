import type { BlockEvent } from '@visual-ai-answer/contract';
import { TokenLimit } from '../../model/answer-model.ts';
import { BlockBuilder } from './builder.ts';
import { inlineCleaner } from './inline.ts';

/** Turns streamed Markdown into blocks. If the text fails, what has come is still delivered before the error. */
export async function* markdownBlocks(pieces: AsyncIterable<string> | Iterable<string>): AsyncGenerator<BlockEvent> {
  const clean = inlineCleaner();
  const builder = new BlockBuilder();
  const rest = (ranOn: boolean) => [...builder.write(clean('', true)), ...builder.end(ranOn)];
  try {
    for await (const piece of pieces) yield* builder.write(clean(piece));
  } catch (error) {
    yield* rest(error instanceof TokenLimit);
    throw error;
  }
  yield* rest(false);
}
