import { citedNumbers, type Block, type SectionIcon } from '@visual-ai-answer/contract';
import { cellsOf, comparisonOf } from './comparison.ts';
import { readDatedLine, splitLead } from './dated-line.ts';
import { iconOfHeading } from './icons.ts';
import { tidy } from './inline.ts';
import { bulletMark, numberMark } from './lines.ts';

/** The block that is being written. */
export interface Draft {
  kind: 'prose' | 'bullet' | 'fence' | 'numbered' | 'dated' | 'row';
  id: string;
  title?: string;
  /** Lines of text, rows of a table, or the items of a list, each with the lines that belong to it. */
  items: string[];
  shown: boolean;
}

type Content = { [Type in Block['type']]: Pick<Extract<Block, { type: Type }>, 'type' | 'payload'> }[Block['type']];

const usualIcons: Record<Draft['kind'], SectionIcon> = {
  prose: 'sparkles',
  bullet: 'list',
  fence: 'book-open',
  numbered: 'list-ordered',
  dated: 'clock',
  row: 'columns-2',
};

export function withoutListMark(item: string): string {
  return item.replace(bulletMark, '').replace(numberMark, (mark) => (mark.split('**').length === 2 ? '**' : ''));
}

function stepOf(item: string) {
  const [first = '', ...more] = withoutListMark(item).split('\n').map(tidy);
  const { lead, rest } = splitLead(first);
  const text = [rest, ...more].filter(Boolean).join('\n');
  return lead && text ? { title: lead, text } : { text: lead ?? text };
}

function eventsOf(item: string) {
  const [first = '', ...more] = item.split('\n').map((line) => tidy(withoutListMark(line)));
  const event = readDatedLine(first);
  if (!event) return [];
  const [label, ...details] = [event.label, event.detail, ...more].filter(Boolean);
  return label ? [{ date: event.date, label, detail: details.join(' ') }] : [];
}

function structureOf({ kind, items }: Draft, finished: boolean): Content | undefined {
  if (kind === 'row') {
    const payload = comparisonOf(items.map(cellsOf), finished);
    return payload && { type: 'comparison', payload };
  }
  if (kind === 'dated') {
    const events = items.flatMap(eventsOf);
    return events.length > 1 ? { type: 'timeline', payload: { events } } : undefined;
  }
  const steps = items.map(stepOf).filter(({ text }) => text);
  return steps.length > 0 ? { type: 'steps', payload: { steps } } : undefined;
}

function textOf({ kind, items }: Draft, finished: boolean): Content | undefined {
  const written = items.map((item) => (kind === 'row' ? cellsOf(item).join(' · ') : item)).join('\n');
  const text = finished && kind !== 'fence' ? tidy(written) : written;
  return text.trim() ? { type: 'text', payload: { text } } : undefined;
}

export const isText = ({ kind }: Draft) => kind === 'prose' || kind === 'bullet' || kind === 'fence';

/** Undefined while there is nothing to show. A list or table that ends too short to be one is text. */
export function blockOf(draft: Draft, finished: boolean): Block | undefined {
  const structure = isText(draft) ? undefined : structureOf(draft, finished);
  const content = structure ?? (isText(draft) || finished ? textOf(draft, finished) : undefined);
  if (!content) return undefined;
  const { id, title, kind, items } = draft;
  const icon = (title && iconOfHeading(title)) || usualIcons[kind];
  const sourceRefs = kind === 'fence' ? [] : citedNumbers(items.join('\n')).filter((n) => n > 0);
  return { ...content, id, icon, ...(title && { title }), sourceRefs };
}
