import type { Prompt, ToolCall } from '../../model/answer-model.ts';
import { mayBeAside } from '../aside.ts';
import type { Turn } from '../turn.ts';
import type { Research } from './research.ts';

/**
 * A reply that may ask for more research or be the report. Its words are held back until they read as a report, and
 * until then the end of the research breaks the call off.
 */
export async function* undecidedReply(
  prompt: Prompt,
  turn: Turn,
  research: Research,
): AsyncGenerator<string | ToolCall> {
  const breakingOff = new AbortController();
  const breakOff = () => breakingOff.abort();
  let held: string | undefined = '';
  let hasCalls = false;
  research.signal.addEventListener('abort', breakOff);
  try {
    for await (const piece of turn.parts.model.reply(
      prompt,
      AbortSignal.any([turn.writing.signal, breakingOff.signal]),
    )) {
      hasCalls ||= typeof piece !== 'string';
      if (typeof piece !== 'string' || held === undefined) yield piece;
      else if (!mayBeAside((held += piece))) {
        research.signal.removeEventListener('abort', breakOff);
        research.beginReport();
        yield held;
        held = undefined;
      }
    }
  } finally {
    research.signal.removeEventListener('abort', breakOff);
  }
  if (held && !hasCalls) yield held;
}
