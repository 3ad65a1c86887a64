import { openingBlockId, type ContentEvent } from '@visual-ai-answer/contract';
import type { Writing } from '../src/engine/writing.ts';
import { DAY } from '../src/base/time.ts';
import type { TestServer } from './server.ts';

export function delta(text: string): ContentEvent {
  return { type: 'delta', id: openingBlockId, text };
}

export function paragraph(id: string, text: string, sourceRefs: number[] = []): ContentEvent {
  return { type: 'text', id, icon: 'info', payload: { text }, sourceRefs };
}

type Script = (writing: Writing, text: string) => unknown;

/** Replaces a server's ask writer, so that a test of the runtime decides every event. Asks stay cached for a day. */
export function scriptAsks(server: TestServer, script: Script = ({ emit }, text) => emit(delta(`About ${text}.`))) {
  const calls: Writing[] = [];
  server.services.writers.ask = {
    async write(request, writing) {
      calls.push(writing);
      await script(writing, request.text);
      return { status: 'complete', expiresAt: new Date(writing.now.getTime() + DAY) };
    },
  };
  return calls;
}

/** Every ask writes "First half", and " and second half." once it is released. Stop ends it in between. */
export function holdAsks(server: TestServer) {
  const { promise: released, resolve } = Promise.withResolvers<undefined>();
  const calls = scriptAsks(server, async ({ emit, signal }) => {
    emit(delta('First half'));
    await Promise.race([released, new Promise((stopped) => signal.addEventListener('abort', stopped))]);
    signal.throwIfAborted();
    emit(delta(' and second half.'));
  });
  return { calls, release: () => resolve(undefined) };
}
