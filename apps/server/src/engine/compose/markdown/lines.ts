export type LineKind = 'prose' | 'bullet' | 'numbered' | 'blank' | 'rule' | 'fence' | 'heading' | 'row' | 'tableRule';

/** A line's kind depends on no more than this many characters. */
const HEAD_CHARS = 80;
/** A date has a digit this early, and has ended by `DATED_CHARS`. */
export const DIGIT_CHARS = 22;
const DATED_CHARS = 56;

export const listMark = /^\s*(?:[-*+•]|(\d{1,3})[.)])\s+/;
const boldLine = /^\*\*([^*]*[^*.!。])\*\*[:：]?\s*$/;
const mayBeBoldLine = /^\*\*[^*]*(?:\*\*?[:：]?\s*)?$/;
const firstWord = /^(?:\*\*)?["“'¿¡€£「]?(?:\p{L}|\$\d|\d{4}|\d{1,3}(?:[^\d.)]|[.)]\S))/u;

/** The first word is the one that people wait for, so it is not held to see what follows. */
export const opensAtOnce = (line: string) => firstWord.test(line);

export function kindOf(line: string): LineKind {
  if (!line.trim()) return 'blank';
  if (/^\s*([-*_=])(?: ?\1){2,}\s*$/.test(line)) return 'rule';
  if (/^[\s|:-]+$/.test(line) && line.includes('|') && line.includes('-')) return 'tableRule';
  if (/^\s*(?:```|~~~|\$\$|\\\[)/.test(line)) return 'fence';
  // A sentence may open with |x|.
  if (/^\s*\|(?:\s|$|.*\|\s*$)/.test(line)) return 'row';
  if (/^ {0,3}#{1,6} /.test(line) || (line.length < HEAD_CHARS && boldLine.test(line))) return 'heading';
  const mark = listMark.exec(line);
  return mark && line.length > mark[0].length ? (mark[1] ? 'numbered' : 'bullet') : 'prose';
}

/** The kind of an unfinished line, if it is one that shows word by word and enough of it has come to tell. */
export function kindSoFar(line: string): LineKind | undefined {
  const head = line.slice(0, HEAD_CHARS);
  const words = head.replace(listMark, '');
  const needed = /\d/.test(words.slice(0, DIGIT_CHARS)) ? DATED_CHARS : DIGIT_CHARS;
  const isEnough = head.length === HEAD_CHARS || (words.length >= needed && !mayBeBoldLine.test(head));
  if (!isEnough || !/\p{L}/u.test(head) || /^\s*\|/.test(head)) return undefined;
  const kind = kindOf(head);
  return kind === 'prose' || kind === 'bullet' || kind === 'numbered' ? kind : undefined;
}

/** A line in bold counts as the lowest of headings. */
export function readHeading(line: string): { depth: number; text: string } {
  const [, hashes, text] = /^ *(#+) (.*)/.exec(line) ?? [];
  return { depth: hashes?.length ?? 7, text: text?.replace(/ #+ ?$/, '') ?? boldLine.exec(line)?.[1] ?? line };
}

/** NaN for an item that has no number. */
export const writtenNumber = (item = '') => Number(listMark.exec(item)?.[1]);

export const indentOf = (line: string) => line.length - line.trimStart().length;

/** The mark that will close the code or the formula that is open after this line. A blank line ends a formula. */
export function fenceAfter(closer: string | undefined, line: string): string | undefined {
  const text = line.trim();
  if (closer === '$$' || closer === '\\]') return text && !text.includes(closer) ? closer : undefined;
  if (closer) return text.startsWith(closer) && /^[`~]+$/.test(text) ? undefined : closer;
  const [, code, maths, rest = ''] = /^(?:(`{3,}(?!.*`)|~{3,})|(\$\$|\\\[))(.*)/.exec(text.replace(listMark, '')) ?? [];
  return maths ? fenceAfter(maths.replace('[', ']'), `.${rest}`) : code;
}
