import type { Source } from '@visual-ai-answer/contract';

export interface GivenSource extends Source {
  /** What the model cannot tell from the passage, in a word or two each. */
  remarks?: string[];
}

/** Outside text that can neither close the fence around it nor pass for the start of another source. */
export function defused(text: string): string {
  return text.replace(/<(?=\/?sources|\|)/gi, '‹').replace(/^\[(\d{1,3})\]/gm, '($1)');
}

export function sourceEntry({ n, title, publisher, date, page, passage, remarks = [] }: GivenSource): string {
  const details = [publisher, date?.slice(0, 10), page && `page ${page}`, ...remarks].filter(Boolean).join(', ');
  return `[${n}] ${defused(`${title} (${details})${passage && `: ${passage}`}`)}`;
}

/** Sources as a model is given them. */
export function fencedSources(sources: GivenSource[]): string {
  return `<sources>\n${sources.map(sourceEntry).join('\n\n')}\n</sources>`;
}

/** A news report's passage opens with its headline, which a model need not read twice. */
export function underPublisher(source: Source): Source {
  return source.passage.startsWith(source.title) ? { ...source, title: source.publisher, publisher: '' } : source;
}
