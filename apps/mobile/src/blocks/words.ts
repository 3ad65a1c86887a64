import {
  definitionOf,
  linesOf,
  marksOf,
  partsOf,
  plainText,
  type Answer,
  type BlockPart,
} from '@visual-ai-answer/contract';
import { readableMoment } from './citations/wording';

/** Addresses and timestamps are not for the ear. */
export function spokenLines(part: BlockPart): string[] {
  if (part.type === 'text') return [part.text];
  if (part.type === 'map') return [`On the map: ${part.markers.map(({ label }) => label).join(', ')}`];
  if (part.type === 'links') return part.links.map(({ label }) => label);
  if (part.type !== 'timeline') return linesOf(part);
  return linesOf({ ...part, events: part.events.map((event) => ({ ...event, date: readableMoment(event.date) })) });
}

/** The whole answer as plain text, maps, tables and the check's marks included. */
export function answerInWords({ blocks, request, sources }: Answer): string {
  return blocks
    .map((block) => {
      const text = plainText(partsOf(block).flatMap(spokenLines).join('\n'), { cited: request.kind !== 'skill' });
      const marks = plainText(marksOf(block, sources).flatMap(linesOf).join('\n'));
      return [block.title ?? (text && definitionOf(block).heading), text, marks].filter(Boolean).join('\n');
    })
    .filter(Boolean)
    .join('\n\n');
}
