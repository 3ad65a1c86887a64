import { setTimeout as sleep } from 'node:timers/promises';
import { applyEvent, type Answer, type AnswerEvent } from '@visual-ai-answer/contract';
import type { Database } from '../../base/db/tables.ts';
import { after, readEvents, retell, type Batch } from './event-log.ts';
import { CHECKPOINT_MS } from './runner.ts';
import { findAnswer, type StoredAnswer } from './store.ts';
import { incomplete } from './write.ts';

/** Its events are numbered on from the last one of the original stream, so that any reader takes them as new. */
export function retold({ answer, withdrawn, lastEventId }: Omit<StoredAnswer, 'userId' | 'parentId'>): Batch {
  const lines = retell(answer, withdrawn).map((event) => JSON.stringify(event));
  return { lastId: lastEventId + lines.length, lines };
}

/** The events of an answer that has finished, or that another server is writing. */
export async function* followStored(db: Database, id: string, lastSeen: number): AsyncGenerator<Batch> {
  for (;;) {
    const stored = await findAnswer(db, id);
    if (!stored) return yield { lastId: lastSeen + 1, lines: [JSON.stringify(incomplete)] };
    for (const batch of await readEvents(db, id, lastSeen)) {
      lastSeen = batch.lastId;
      yield batch;
    }
    if (stored.answer.status !== 'streaming') {
      if (lastSeen === 0 || lastSeen !== stored.lastEventId) yield after(lastSeen, retold(stored));
      return;
    }
    await sleep(CHECKPOINT_MS / 2);
  }
}

/** A streaming answer as far as its log goes. */
export async function replayLog(db: Database, start: Answer): Promise<Answer> {
  const batches = await readEvents(db, start.id, 0);
  return batches.flatMap(({ lines }) => lines.map((line) => JSON.parse(line) as AnswerEvent)).reduce(applyEvent, start);
}
