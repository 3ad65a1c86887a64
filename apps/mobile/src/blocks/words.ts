import type { Answer } from '@visual-ai-answer/contract';
import { plainText } from './markdown/parse';
import { rendererOf } from './renderers';

/** The whole answer as plain text, maps and tables included. */
export function answerInWords({ blocks, request }: Answer): string {
  return blocks
    .map((block) => {
      const { heading, words } = rendererOf(block);
      const text = plainText(words(block.payload), request.kind !== 'skill');
      return text && [block.title ?? heading, text].filter(Boolean).join('\n');
    })
    .filter(Boolean)
    .join('\n\n');
}
