import { citedNumbers, type Block, type Box, type Photo, type SectionIcon } from '@visual-ai-answer/contract';
import type { Content } from '../content.ts';
import { comparisonOf } from '../tables/comparison.ts';
import { listMark, writtenNumber } from './lines.ts';
import { stepsOf } from './steps.ts';
import { eventsOf } from './timeline.ts';

/** Gives the next table or list another shape. Items are its rows, or its items with the lines under them. */
export interface Reshaper {
  takes: 'table' | 'list';
  /** Called again as the items grow. Undefined leaves them their usual shape. */
  contentOf: (items: string[], finished: boolean) => Content | undefined;
  /** Replaces the finished block once its data has come. */
  complete?: (items: string[]) => Promise<Content | undefined>;
}

/** A block as the model is writing it. */
export interface Draft {
  kind: 'prose' | 'fence' | 'bullets' | 'steps' | 'timeline' | 'table';
  id: string;
  title?: string;
  icon?: string;
  box?: Box;
  /** Lines of text, rows of a table, or the items of a list, each with the lines that belong to it. */
  items: string[];
  finished: boolean;
  reshaper?: Reshaper;
  /** What the reshaper completed. */
  content?: Content;
  /** By the place of their steps. */
  photos: Photo[];
}

export const isList = ({ kind }: Pick<Draft, 'kind'>) => kind === 'bullets' || kind === 'steps' || kind === 'timeline';

/** Text grows by deltas. Any other block is sent anew. */
export const isText = ({ kind, reshaper }: Draft) =>
  !reshaper && (kind === 'prose' || kind === 'fence' || kind === 'bullets');

function structureOf({ kind, items, finished, photos }: Draft): Content | undefined {
  if (kind === 'table') {
    const payload = comparisonOf(items);
    return payload && { type: 'comparison', icon: 'columns-2', payload };
  }
  if (kind === 'timeline' && (items.length > 1 || (!finished && listMark.test(items[0] ?? '')))) {
    return { type: 'timeline', icon: 'clock', payload: { events: eventsOf(items) } };
  }
  if (!isList({ kind }) || Number.isNaN(writtenNumber(items[0]))) return undefined;
  const steps = stepsOf(items).map((step, at) => (photos[at] ? { ...step, photo: photos[at] } : step));
  return { type: 'steps', icon: 'list-ordered', payload: { steps } };
}

function textOf({ kind, items, finished, title, box }: Draft): Content {
  const written = items.join('\n');
  const icons: Partial<Record<Draft['kind'], SectionIcon>> = {
    prose: title ? 'book-open' : 'sparkles',
    fence: /^\s*[`~]/.test(written) ? 'code' : 'calculator',
  };
  const text = finished ? written.trimEnd() : written;
  return { type: 'text', icon: icons[kind] ?? 'list', payload: { text, ...(box && text && { box }) } };
}

/** Undefined while there is nothing to show. A list or table that ends too short to be one is text. */
export function blockOf(draft: Draft): Block | undefined {
  const { id, title, icon, items, finished } = draft;
  const content =
    draft.content ??
    draft.reshaper?.contentOf(items, finished) ??
    structureOf(draft) ??
    (finished || (draft.kind !== 'table' && draft.kind !== 'timeline') ? textOf(draft) : undefined);
  if (!content) return undefined;
  const sourceRefs = citedNumbers(items.join('\n'));
  return {
    sourceRefs,
    ...content,
    id,
    ...(title && { title }),
    ...(icon && { icon }),
    ...(!finished && { growing: true }),
  };
}
