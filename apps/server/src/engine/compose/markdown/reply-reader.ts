import type { Reading } from '@visual-ai-answer/contract';
import { cutDirections, isLeftOfDirections, type Call, type Vocabulary } from '../directions/syntax.ts';
import { BlockBuilder } from './builder.ts';
import type { DraftSender } from './draft-sender.ts';
import { lineScanner } from './line-scanner.ts';
import { keepCode, plainCitations, plainLinks } from './rewrites.ts';

export interface ReplyContext extends Reading {
  question?: string;
  vocabulary?: Vocabulary;
  /** A direction is `attached` when no blank line parts it from the lines above, or it is indented under them. */
  onDirection?: (call: Call, attached: boolean) => void;
}

/** Is given a reply piece by piece, and parts its directions from its words. A last newline ends it. */
export function replyReader(out: DraftSender, context: ReplyContext): (piece: string) => void {
  const builder = new BlockBuilder(out);
  const calls: Call[] = [];
  const scan = lineScanner([
    cutDirections(context.vocabulary ?? {}, (call) => calls.push(call)),
    keepCode,
    plainLinks(context),
    plainCitations(context, context.question ?? ''),
  ]);
  let line = '';
  let afterBlank = false;

  function direct() {
    for (const call of calls.splice(0)) context.onDirection?.(call, !afterBlank || /^\s/.test(line));
  }

  function endLine() {
    if (calls.length > 0 && isLeftOfDirections(line)) builder.dropLine();
    else {
      builder.endLine();
      afterBlank = !line.trim();
    }
    direct();
    line = '';
  }

  return (piece) => {
    const parts = piece.replaceAll('\r', '').split('\n');
    for (const [index, part] of parts.entries()) {
      const endsLine = index < parts.length - 1;
      const words = builder.isVerbatim ? part : scan(part, endsLine);
      // A direction that opens a line comes before the words beside it.
      if (!line && calls[0]?.opensLine && !isLeftOfDirections(words)) direct();
      line += words;
      if (words) builder.write(words);
      if (endsLine) endLine();
    }
  };
}
