import type { Reading } from './citation-rule.ts';
import { leavesOf, parseMarkdown } from './nodes.ts';
import { parseInline, type Span } from './spans.ts';

/** A paragraph, a list item's own words, a heading or a table's cell. All offsets are into the whole text. */
export interface ProseRun {
  kind: 'paragraph' | 'heading' | 'cell';
  start: number;
  end: number;
  spans: Span[];
}

const stretchOfWords = /(\S+(?: \S+)*)\s*/g;
/** A bar in a cell may have been written with a backslash. */
const wordInCell = /([^\s|]+)[\s|]*/g;

/** The parser drops markers and indentation but keeps words in order, so each is found again after the one before. */
function locatorOf(markdown: string) {
  let cursor = 0;
  return (text: string, unit = stretchOfWords): ((offset: number) => number) => {
    const shifts = new Int32Array(text.length + 1).fill(cursor);
    for (const { 0: spaced, 1: word = '', index } of text.matchAll(unit)) {
      const at = Math.max(markdown.indexOf(word, cursor), cursor);
      shifts.fill(at - index, index, index + spaced.length + 1);
      cursor = at + word.length;
    }
    return (offset) => offset + (shifts[offset] ?? 0);
  };
}

/** A text's prose, without its blocks of code and maths. */
export function proseOf(markdown: string, reading?: Reading): ProseRun[] {
  const locate = locatorOf(markdown);

  function runOf(kind: ProseRun['kind'], text: string): ProseRun | [] {
    if (!text) return [];
    const at = locate(text, kind === 'cell' ? wordInCell : stretchOfWords);
    const spans = parseInline(text, reading).map((span) => ({ ...span, start: at(span.start), end: at(span.end) }));
    // Words that run over several lines take their indentation back, so that they stay a slice of the text.
    for (const span of spans) {
      if (span.kind === 'words' && span.text.includes('\n')) span.text = markdown.slice(span.start, span.end);
    }
    return { kind, start: at(0), end: at(text.length), spans };
  }

  return leavesOf(parseMarkdown(markdown)).flatMap((node) => {
    if (node.kind === 'table') return [node.header, ...node.rows].flat().flatMap((cell) => runOf('cell', cell));
    if (node.kind === 'code') locate(`${node.language}\n${node.code}`);
    if (node.kind === 'math') locate(node.tex);
    return 'text' in node ? runOf(node.kind, node.text) : [];
  });
}
