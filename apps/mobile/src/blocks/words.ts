import { definitionOf, linesOf, partsOf, type Answer, type BlockPart } from '@visual-ai-answer/contract';
import { readableMoment } from './citations/wording';
import { plainText } from './markdown/parse';

/** Addresses and timestamps are not for the ear. */
function spokenLines(part: BlockPart): string[] {
  if (part.type === 'text') return [part.text];
  if (part.type === 'links') return part.links.map(({ label }) => label);
  if (part.type !== 'timeline') return linesOf(part);
  return linesOf({ ...part, events: part.events.map((event) => ({ ...event, date: readableMoment(event.date) })) });
}

/** The whole answer as plain text, maps and tables included. */
export function answerInWords({ blocks, request }: Answer): string {
  return blocks
    .map((block) => {
      const text = plainText(partsOf(block).flatMap(spokenLines).join('\n'), request.kind !== 'skill');
      return text && [block.title ?? definitionOf(block).heading, text].filter(Boolean).join('\n');
    })
    .filter(Boolean)
    .join('\n\n');
}
