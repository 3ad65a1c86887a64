import type { PartOf } from '@visual-ai-answer/contract';
import { fenceAfter, indentOf, listMark, writtenNumber } from './lines.ts';

/** A leading bold phrase names what follows it. */
export function splitLead(text: string): { lead?: string; rest: string } {
  const match = /^\*\*([^*]{1,120})(?:[:.：]\*\*|\*\*(?: ?[:：]|\.(?= |$)| [–—-] |\s*$))\s*/.exec(text);
  return match ? { lead: match[1], rest: text.slice(match[0].length) } : { rest: text };
}

/** A list item without its mark, and the lines under it without the list's indentation. Code keeps its own. */
export function readItem(item: string): { first: string; more: string } {
  const [line = '', ...lines] = item.split('\n');
  let fence = fenceAfter(undefined, line);
  let cut = listMark.exec(line)?.[0].length ?? 0;
  const listIndent = fence ? cut : indentOf(lines.find((each) => each.trim()) ?? '');
  const more = lines.map((each) => {
    if (!fence) cut = Math.min(listIndent, indentOf(each));
    fence = fenceAfter(fence, each);
    return each.slice(Math.min(cut, indentOf(each)));
  });
  return { first: line.replace(listMark, '').trim(), more: more.join('\n').trimEnd() };
}

/** Steps keep the numbers that they were written with, but "1. 1. 1." counts up, as in Markdown. */
export function stepsOf(items: string[]): PartOf<'steps'>['steps'] {
  let number = -1;
  return items.map((item, index) => {
    const written = writtenNumber(item);
    number = written === writtenNumber(items[index - 1]) ? number + 1 : written;
    const { first, more } = readItem(item);
    const { lead, rest } = splitLead(first);
    const text = `${rest}\n${more}`.trim();
    return {
      ...(number !== index + 1 && { number }),
      ...(lead && text ? { title: lead, text } : { text: text || first }),
    };
  });
}
