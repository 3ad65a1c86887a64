// The part of Markdown that answers use.
import { readableFormula } from './formula';

export interface Line {
  kind: 'paragraph' | 'heading' | 'item' | 'quote' | 'code' | 'row';
  text: string;
  /** An item's bullet or number. */
  marker?: string;
  nested?: boolean;
}

const prefixPattern = /^( {0,12})(?:(#{1,6}) |([-*+•]) |(\d{1,3}[.)]) |(>) ?)/;

function lineOf(raw: string): Line {
  const [prefix = '', indent = '', hashes, bullet, number, quote] = prefixPattern.exec(raw) ?? [];
  const text = raw.slice(prefix.length);
  if (hashes) return { kind: 'heading', text };
  if (quote) return { kind: 'quote', text };
  if (bullet || number) return { kind: 'item', text, marker: number ?? '•', nested: indent.length > 1 };
  return { kind: raw.startsWith('|') ? 'row' : 'paragraph', text };
}

/** A single line break stays one, as in a letter's greeting or a poem. */
export function parseLines(markdown: string): Line[] {
  const lines: Line[] = [];
  let inCode = false;
  let open: Line | undefined;
  for (const raw of markdown.split('\n')) {
    if (raw.trimStart().startsWith('```')) {
      inCode = !inCode;
      open = undefined;
    } else if (!inCode && /^[\s|:*_-]*$/.test(raw)) {
      open = undefined;
    } else {
      const line: Line = inCode ? { kind: 'code', text: raw } : lineOf(raw);
      if (open?.kind === line.kind && (inCode || line.kind === 'paragraph')) open.text += `\n${raw}`;
      else lines.push((open = line));
    }
  }
  return lines;
}

export interface Marks {
  bold?: boolean;
  italic?: boolean;
  code?: boolean;
}
/** `start` is the offset in the text, by which a citation finds its claim. */
export type Span = ({ text: string; start: number } & Marks) | { cites: number; start: number };

// Every repetition is bounded, so that hostile text costs time in proportion to its length.
// The groups have no names because Babel strips them from `source` in the phone's build.
const inlinePattern = new RegExp(
  [
    // Between single dollar signs, only a letter or something with a formula's marks is one. Prices are not.
    /(\$\$[^$]{1,500}\$\$|\\\([^\n]{1,300}?\\\)|\\\[(?=[^\]]{0,100}[\\^_=][^\]])[^]{1,500}?\\\])/,
    /(\$(?:[a-zA-Z]|(?=[^$\n]{0,300}[\\^_=])[^\s$][^$\n]{0,300}[^\s$])\$(?!\d))/,
    /(<br ?\/?>)/,
    /\\([!-/:-@[-`{-~])/,
    /`([^`\n]{1,500})`/,
    /!\[[^\]\n]{0,300}\]\([^)\n]{0,2000}\)/,
    /\[([^[\]\n]{1,300})\]\((?:https?:|www\.|mailto:|javascript:|data:|[/#])(?:[^()\n]|\([^()\n]{0,100}\)){0,2000}\)/,
    /((?: ?\[\d{1,3}\]){1,20})([.,;:!?。]?)/,
    /\*\*\*([^\s*][^*]{0,1000})\*\*\*/,
    /\*\*([^\s*](?:[^*]|\*(?!\*)){0,1000})\*\*/,
    /(?<![\w*])[*_]([^\s*_](?:[^*_\n]{0,500}[^\s*_])?)[*_](?![\w*])/,
  ]
    .map((part) => part.source)
    .join('|'),
  'g',
);

/** A link is reduced to its words and a picture to nothing. With `citing` off, "[1]" and TeX are ordinary text. */
export function parseInline(text: string, citing: boolean, offset = 0, marks: Marks = {}): Span[] {
  const spans: Span[] = [];
  const add = (words: string, at: number, extra?: Marks) => {
    if (words) spans.push({ text: words, start: offset + at, ...marks, ...extra });
  };
  const nest = (words: string, at: number, extra?: Marks) =>
    spans.push(...parseInline(words, citing, offset + at, { ...marks, ...extra }));

  let position = 0;
  for (const match of text.matchAll(inlinePattern)) {
    const [whole, formula, shortFormula, lineBreak, escaped, code, label, citations, stop = '', both, bold, italic] =
      match;
    const { index } = match;
    add(text.slice(position, index), position);
    position = index + whole.length;
    if (!citing && (formula || shortFormula || lineBreak || citations)) add(whole, index);
    else if (formula) add(readableFormula(formula.slice(2, -2)), index);
    else if (shortFormula) add(readableFormula(shortFormula.slice(1, -1)), index);
    else if (lineBreak) add('\n', index);
    else if (escaped) add(escaped, index + 1);
    else if (code) add(code, index + 1, { code: true });
    else if (label) nest(label, index + 1);
    else if (both) nest(both, index + 3, { bold: true, italic: true });
    else if (bold) nest(bold, index + 2, { bold: true });
    else if (italic) nest(italic, index + 1, { italic: true });
    else if (citations) {
      // Superscripts follow the punctuation.
      add(stop, index);
      for (const number of citations.matchAll(/\d+/g)) {
        spans.push({ cites: Number(number[0]), start: offset + index + number.index });
      }
    }
  }
  add(text.slice(position), position);
  return spans;
}

/** Hides the half-written markup at the end of text that is still arriving. */
export function mendTail(text: string): string {
  const cut = text.lastIndexOf('\n') + 1;
  const tail = text
    .slice(cut)
    .replace(/ ?!?\[[^\]]{0,300}(?:\]\([^)]{0,2000})?$/, '')
    .replace(/\[([^\]\d]{1,300})\]$/, '$1')
    .replace(/[*_`]{1,3}$/, '');
  const unclosed = ['`', '**'].filter((mark) => tail.split(mark).length % 2 === 0);
  if (/(?:^|\s)\*[^\s*][^*]{0,500}$/.test(tail)) unclosed.unshift('*');
  return text.slice(0, cut) + (unclosed.length > 0 ? tail.trimEnd() + unclosed.join('') : tail);
}

/** The words alone, for the clipboard, speech and screen readers. */
export function plainText(markdown: string, citing = true): string {
  return parseLines(markdown)
    .map(({ kind, text, marker }) => {
      if (kind === 'code') return text;
      const words = parseInline(text, citing).map((span) => ('text' in span ? span.text : ''));
      return (marker ? `${marker} ` : '') + words.join('');
    })
    .join('\n');
}
