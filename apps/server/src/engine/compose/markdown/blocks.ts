import type { BlockEvent } from '@visual-ai-answer/contract';
import { TokenLimit } from '../../model/answer-model.ts';
import { BlockQueue } from '../directions/block-queue.ts';
import { Director, type Directing } from '../directions/director.ts';
import { DraftSender } from './draft-sender.ts';
import { EventQueue } from './event-queue.ts';
import { replyReader } from './reply-reader.ts';

type Pieces = AsyncIterable<string> | Iterable<string>;

async function* streamOf(pieces: Pieces) {
  yield* pieces;
}

/**
 * Turns streamed Markdown into blocks. If the text fails, what has come is still delivered before the error.
 * Without `directing`, directions are dropped.
 */
export async function* markdownBlocks(pieces: Pieces, directing?: Directing): AsyncGenerator<BlockEvent> {
  const events = new EventQueue();
  const queue = new BlockQueue(events.push);
  const out = new DraftSender(queue.push);
  const director = directing && new Director(directing, out, queue);
  const read = replyReader(out, {
    get sources() {
      return directing?.composition.sources.known;
    },
    question: directing?.composition.question,
    vocabulary: directing?.directions.named,
    onDirection: (call, attached) => director?.follow(call, attached),
  });
  const stream = streamOf(pieces);
  try {
    for (let next; !(next = yield* events.during(stream.next())).done;) {
      read(next.value);
      yield* events.take();
    }
  } catch (error) {
    director?.abandon();
    read('\n');
    if (error instanceof TokenLimit) out.takeBackRepeats();
    out.finishSection();
    yield* events.take();
    throw error;
  } finally {
    // Not awaited: a reader that leaves early must not wait for the model's next word.
    stream.return().catch(() => undefined);
  }
  read('\n');
  out.finishSection();
  yield* events.during(Promise.resolve(director?.end()));
}
