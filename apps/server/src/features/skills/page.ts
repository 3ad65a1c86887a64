import { openingBlockId, type BlockOf } from '@visual-ai-answer/contract';
import type { Writing } from '../../engine/writing.ts';
import { withoutPreamble } from './chatter.ts';

export type Page = ReturnType<typeof openPage>;

/** The one text block that a skill writes in. */
export function openPage(emit: Writing['emit']) {
  let shown = '';

  function replace(payload: BlockOf<'text'>['payload']) {
    shown = payload.text;
    emit({ type: 'text', id: openingBlockId, icon: 'sparkles', payload, sourceRefs: [] });
  }

  function append(text: string) {
    shown += text;
    if (text) emit({ type: 'delta', id: openingBlockId, text });
  }

  return {
    get text() {
      return shown;
    },
    replace,
    /** Makes the page read `text`, with the smallest event that does it. */
    show(text: string) {
      if (text.startsWith(shown)) append(text.slice(shown.length));
      else replace({ text });
    },
    /** Shows the reply to `text` as it comes, without its preamble, and returns it whole. */
    async stream(pieces: AsyncIterable<string>, text: string): Promise<string> {
      let reply = '';
      let begun = false;
      for await (const piece of pieces) {
        reply += piece;
        const next: string | undefined = begun ? piece : withoutPreamble(reply, text, false);
        begun = next !== undefined;
        append(next ?? '');
      }
      return reply;
    },
  };
}
