import { openingBlockId, type Draft } from '@visual-ai-answer/contract';
import type { Writing } from '../../engine/writing.ts';
import { resultIn, resultSoFar, type Tags } from './delimiter.ts';

export type Page = ReturnType<typeof openPage>;

/** The one text block that a skill writes in. */
export function openPage(emit: Writing['emit']) {
  let shown = '';

  function replace(payload: Draft, language?: string) {
    shown = payload.text;
    emit({ type: 'text', id: openingBlockId, icon: 'sparkles', payload, sourceRefs: [], language });
  }

  function append(text: string) {
    shown += text;
    if (text) emit({ type: 'delta', id: openingBlockId, text });
  }

  /** Makes the page read `text`, with the smallest event that does it. */
  function show(text: string) {
    if (text.startsWith(shown)) append(text.slice(shown.length));
    else replace({ text });
  }

  return {
    get text() {
      return shown;
    },
    replace,
    show,
    /** Shows a reply's result after `before` as it comes, and returns it. */
    async stream(pieces: AsyncIterable<string>, tags: Tags, before: string): Promise<string> {
      let reply = '';
      let showsToEnd = false;
      for await (const piece of pieces) {
        reply += piece;
        if (showsToEnd && !piece.includes('<')) {
          append(piece);
          continue;
        }
        const result = resultSoFar(reply, tags);
        showsToEnd = result !== '' && reply.endsWith(result) && !/<\S*$/.test(reply.slice(-20));
        if (shown.trimEnd() !== before + result || showsToEnd) show(before + result);
      }
      return resultIn(reply, tags);
    },
  };
}
