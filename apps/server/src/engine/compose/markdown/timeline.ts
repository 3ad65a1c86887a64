import type { BlockOf } from '@visual-ai-answer/contract';
import { isDate } from '../date-labels.ts';
import { DIGIT_CHARS, listMark } from './lines.ts';
import { readItem, splitLead } from './steps.ts';

type TimelineEvent = BlockOf<'timeline'>['payload']['events'][number];

const boldLabel = /^\*\*([^*]{1,40}?)([:：])?\*\* ?([:：]|[–—-] )?\s*/;
const plainLabel = /^(\*\*)?([^*]{1,40}?)(?: ?:(?!\d\d)|：| [–—-] (?!\d)|—(?!\d))\s*/;

/** The ways in which a line may be read as a label and what is said under it. */
function labellings(line: string): { date: string; rest: string }[] {
  const text = line.replace(listMark, '');
  const [bold, plain] = [boldLabel.exec(text), plainLabel.exec(text)];
  const isSetApart = bold && (bold[2] || bold[3] || text !== line);
  return [
    ...(isSetApart ? [{ date: bold[1] ?? '', rest: text.slice(bold[0].length) }] : []),
    ...(plain ? [{ date: plain[2] ?? '', rest: (plain[1] ?? '') + text.slice(plain[0].length) }] : []),
  ];
}

const datedLabelling = (line: string) =>
  labellings(line).find(({ date }) => /\d/.test(date.slice(0, DIGIT_CHARS - 2)) && isDate(date));

export const startsTimeline = (line: string) => datedLabelling(line) !== undefined;

/** In a list that began with a date, any label of a word or two is one too: "79", "Today", "Next morning". */
function labellingOf(line: string) {
  const isShort = ({ date }: { date: string }) => listMark.test(line) && date.split(' ').length <= 2;
  return datedLabelling(line) ?? labellings(line).find((each) => isShort(each) && each.date.length < DIGIT_CHARS - 8);
}

export const continuesTimeline = (line: string) => labellingOf(line) !== undefined;

export function eventsOf(items: string[]): TimelineEvent[] {
  return items.map((item) => {
    const { first, more } = readItem(item);
    const { date = '', rest: said = first } = labellingOf(item.split('\n', 1)[0] ?? '') ?? {};
    const { lead, rest } = splitLead(said.trim());
    return { date, label: lead ?? rest, detail: `${lead ? rest : ''}\n${more}`.trim() };
  });
}
