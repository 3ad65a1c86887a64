import { dateWord, startsWithDate } from './dated-line.ts';

/** Prose, bullets and code are passed on as they come; the other kinds are read once the line is whole. */
export type LineKind =
  'prose' | 'bullet' | 'blank' | 'fence' | 'heading' | 'numbered' | 'dated' | 'row' | 'sources' | 'dropped';

/** A line's kind depends on no more than this many characters. */
const HEAD_CHARS = 60;

export const bulletMark = /^\s*[-*+•] +/;
export const numberMark = /^\s*(?:\d{1,2}[.)] +|(?:\*\*)?Step \d{1,2}[:.](?:\*\*)? +|\*\*\d{1,2}[.)] +)/i;
export const tableRule = /^(?=.*\|)(?=.*-)[\s|:-]+$/;

const SOURCES =
  '(?:sources?|references?|citations?|bibliography|footnotes|works cited|sources? (?:used|cited)|fuentes?|referencias|' +
  'références|quellen?|fontes?|referências|fonti|bronnen|источники|参考文献|参考资料|来源|出典|المصادر|स्रोत)';
const sourcesHeading = new RegExp(`^[#*_\\s]*${SOURCES}[*_:：\\s]*$`, 'iu');
const sourcesLine = new RegExp(`^[*_(]*${SOURCES}[*_ ]*[:：]`, 'iu');
const cueWord = new RegExp(`^(?:${SOURCES}|works|step)$`, 'iu');
const firstWord = /^\s*(?:[-*+•] +)?(\p{L}+)[^\p{L}]/u;

function kindOfHead(head: string, whole: boolean): LineKind {
  if (whole && /^[\s*_=-]*$/.test(head)) return 'blank';
  if (/^\s*```/.test(head)) return 'fence';
  if (whole && sourcesHeading.test(head) && !bulletMark.test(head)) return 'sources';
  if (sourcesLine.test(head) && !bulletMark.test(head)) return 'dropped';
  if (/^\s*\[[^\]]+\]:/.test(head)) return 'dropped';
  if (/^\s*\|/.test(head) || tableRule.test(head)) return 'row';
  if (startsWithDate(head.replace(bulletMark, '').replace(numberMark, ''))) return 'dated';
  if (numberMark.test(head) && !/^\s*\d+\. (?:Jahrhundert|\p{L}+ \d{4})/u.test(head)) return 'numbered';
  if (/^ {0,3}#{1,6} /.test(head) || (whole && /^\*\*[^*.!]+\*\*:?\s*$/.test(head))) return 'heading';
  return bulletMark.test(head) ? 'bullet' : 'prose';
}

/** The kind of a line, or undefined while too little of it has come to tell. */
export function kindOf(line: string, ended: boolean, opensReply: boolean): LineKind | undefined {
  const head = line.slice(0, HEAD_CHARS);
  // The first word is the one that people wait for, so it is not held to see what follows.
  const mayBeStep = /^(?:\*\*)?(?:S|St|Ste|Step|Step |Step \d.*)$/.test(head);
  if (
    opensReply &&
    !mayBeStep &&
    /^(?:(?:\*\*|["“'¿¡$€£])?\p{L}|(?:\*\*)?(?:\d{3}|\d{1,2}(?:[^\d.)]|\.\d)))/u.test(head)
  )
    return 'prose';
  const word = firstWord.exec(head)?.[1];
  if (word && !dateWord.test(word) && !cueWord.test(word)) return bulletMark.test(head) ? 'bullet' : 'prose';
  if (line.length > HEAD_CHARS) return kindOfHead(head, false);
  return ended ? kindOfHead(head, true) : undefined;
}
