import { linesOf, type BlockPart } from '@visual-ai-answer/contract';
import { readableMoment } from './citations/wording';

/** Addresses and timestamps are not for the ear. */
export function spokenLines(part: BlockPart): string[] {
  if (part.type === 'text') return [part.text];
  if (part.type === 'map') return [`On the map: ${part.markers.map(({ label }) => label).join(', ')}`];
  if (part.type === 'links') return part.links.map(({ label }) => label);
  if (part.type !== 'timeline') return linesOf(part);
  return linesOf({ ...part, events: part.events.map((event) => ({ ...event, date: readableMoment(event.date) })) });
}
