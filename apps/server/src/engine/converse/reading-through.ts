import { citedNumbers, renumberCitations } from '@visual-ai-answer/contract';
import { shorten } from '../../base/language/sentences.ts';
import { takeNotes, type NotedPart, type Part } from '../attachments/notes.ts';
import { defused } from '../retrieve/fenced-sources.ts';
import type { SourceList } from '../retrieve/source-list.ts';
import { evidenceRoomOf } from './room.ts';
import type { Turn } from './turn.ts';

/** The notes on all parts get this many times the room of a search. */
const NOTES_ROOM = 2;
const CHARS_PER_PART = 3_000;
/** A page that only the notes cite is listed with its opening. */
const OPENING_CHARS = 200;

export const pagesIn = ({ first, last }: Part) => `pages ${first} to ${last}`;

/** Lists the pages that the notes cite, and gives the notes those sources' numbers. */
function citingSources(noted: NotedPart[], sources: SourceList): string[] {
  const numberOf = (url: string, page: number) =>
    sources.listed.find((each) => each.url === url && each.page === page)?.n;
  const unlisted = noted.flatMap(({ file: { document, pages }, first, last, notes }) =>
    citedNumbers(notes)
      .filter((page) => first <= page && page <= last && !numberOf(document.url, page))
      .map((page) => ({ document, page, passage: shorten(pages[page - 1] ?? '', OPENING_CHARS) })),
  );
  sources.add(unlisted);
  return noted.map((part) => {
    const { url, title } = part.file.document;
    const notes = renumberCitations(part.notes, (page) => numberOf(url, page));
    return `Notes on “${title}”, ${pagesIn(part)}: ${notes || 'These could not be read.'}`;
  });
}

/** Has the model take notes on each part, as a step of the answer. */
export async function readThrough(parts: Part[], task: string, turn: Turn) {
  const names = new Set(parts.map(({ file }) => file.attachment.name));
  const endStep = turn.startStep('read', `all of ${[...names].join(', ')}`, 'reading');
  const maxChars = Math.min(CHARS_PER_PART, evidenceRoomOf(turn, NOTES_ROOM) / parts.length);
  const signal = turn.research ? AbortSignal.any([turn.writing.signal, turn.research.signal]) : turn.writing.signal;
  const noted = await takeNotes(parts, { task, maxChars, model: turn.parts.model, signal });
  const pages = noted.reduce((sum, { first, last, notes }) => sum + (notes ? last - first + 1 : 0), 0);
  endStep({ status: pages > 0 ? 'done' : 'failed', pages });
  const sections = defused(citingSources(noted, turn.sources).join('\n\n'));
  return { noted, note: `<sources>\n${sections}\n</sources>\nCite the numbers as the notes give them.` };
}
