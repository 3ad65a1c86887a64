import { boxSchema } from '@visual-ai-answer/contract';
import { writtenWords } from '../../../base/language/words.ts';
import type { Rewrite } from '../markdown/line-scanner.ts';

export interface Call {
  name: string;
  argument: string;
  opensLine?: boolean;
}

/** The known directions by name. */
export type Vocabulary = Record<string, { takesNothing?: boolean }>;

/** Our boxes, and the callouts of other Markdown dialects. */
const boxNames = new Set<string>(['box', ...boxSchema.options, 'note', 'important', 'caution', 'danger']);
/** More words than these are no name. */
const NAME_WORDS = 2;

const decoration = /^[\s>*_#•+-]*(?:\d{1,2}[.)] )?[\s*_]*$/;
const pseudoElement = /^`?::(?:before|after|marker|selection|placeholder|backdrop|part|slotted|first-|file-|-)/;
const opening = /^(`?)(:{1,3}) ?([a-z][\w-]*)/i;
/** Brackets may be left open, and may be followed by an address or attributes, which count for nothing. */
const inBrackets = /^:? ?[[［【]((?:[^[\]］】]|\[[^[\]]*\]?)*)[\]］】]?(?:\(\S*\)|\{[^{}]*\})*(?:::(?!\w))?/;
const inOtherMarks = /^(?: ?[({](.*?)[)}]?|(?:: |=)(.*?))[\s*_`]*$/;

const isSentence = (text: string) => /\p{STerm}$/u.test(text) || writtenWords(text).length > NAME_WORDS;

/** Whether a line that held directions has nothing else to say. */
export const isLeftOfDirections = (line: string) => !/[\p{L}\d]/u.test(line.replace(/^\s*\d{1,2}[.)] |\[\d+\]/g, ''));

function readCall(ahead: string, before: string, vocabulary: Vocabulary): (Call & { length: number }) | undefined {
  const [head, tick, colons = '', written = ''] = opening.exec(ahead) ?? [];
  if (!head) return !before && /^:+\s*$/.test(ahead) ? { name: '', argument: '', length: ahead.length } : undefined;
  const name = written.toLowerCase();
  const rest = ahead.slice(head.length);
  const known = Object.hasOwn(vocabulary, name) ? vocabulary[name] : undefined;
  const opensLine = decoration.test(before);
  const call = (length: number, argument = '') => ({ name, argument: argument.trim(), length: head.length + length });

  const bracketed = inBrackets.exec(rest);
  if (tick)
    return known && /^`\s*$/.test(rest.slice(bracketed?.[0].length)) ? call(rest.length, bracketed?.[1]) : undefined;
  if (!opensLine && head.includes(' ')) return undefined;
  if (bracketed) return known || colons.length > 1 ? call(bracketed[0].length, bracketed[1]) : undefined;
  if (colons.length === 1) return undefined;
  if (known?.takesNothing && (opensLine ? /^(?![(\w])/ : /^\s*::/).test(rest)) return call(0);

  const mayBeCutShort = Object.keys(vocabulary).some((each) => each.startsWith(name));
  if (/^[\s*_]*$/.test(rest)) return mayBeCutShort || !before.trim() ? call(0) : undefined;
  if (!opensLine) return undefined;
  const marked = inOtherMarks.exec(rest);
  if (marked && (known || !before.trim())) return call(rest.length, marked[1] ?? marked[2]);
  return known && rest.startsWith(' ') ? call(rest.length, rest) : undefined;
}

/** Takes directions out of a line, however a model has bent them, and leaves `std::map` and `::before` alone. */
export function cutDirections(vocabulary: Vocabulary, onCall: (call: Call) => void): Rewrite {
  return (ahead, { before, ended }) => {
    const mayOpen = decoration.test(before) ? /^`?:/ : /^:(?::|$)/;
    if (!mayOpen.test(ahead) || /(?:[a-z\d:)]|\S>)$/i.test(before) || pseudoElement.test(ahead)) return undefined;
    if (!ended) return 'undecided';
    const call = readCall(ahead, before, vocabulary);
    if (!call) return undefined;
    const { name, argument, length } = call;
    onCall({ name, argument, opensLine: !before });
    // A sentence in a box, as in ::warning[Never mix them], was meant for the reader.
    return { length, text: '', reread: boxNames.has(name) && isSentence(argument) ? argument : '' };
  };
}
