import { CITATION_CONTEXT_CHARS, isCitation, type Reading } from './citation-rule.ts';
import { inlineTokens, type Token } from './lexer.ts';

export interface SpanStyle {
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  /** The address of a listed source. */
  href?: string;
}

/** `start` and `end` are offsets into the text that was read. Words are that slice, but for an escape or an entity. */
export type Span = { start: number; end: number } & (
  | ({ kind: 'words' | 'code' | 'address'; text: string } & SpanStyle)
  | { kind: 'math'; tex: string; display: boolean }
  | { kind: 'citation'; n: number }
);

const entities: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', nbsp: '\u00a0', '#39': "'" };
const citationsOrEntity = new RegExp(`(?:\\[\\d{1,3}\\])+|&(${Object.keys(entities).join('|')});`, 'g');
const numberInBrackets = /\[(\d+)\]/g;
const emphasis = { strong: { bold: true }, em: { italic: true }, del: { struck: true } };

/** Tells a link's target from a remark or an argument, as in `[1](2020)` and `f[x](y)`. */
export const isAddress = (target: string) => /^(?:[a-z][\w+.-]*:\S|[/#]|[\w-]+\.[a-z]{2})/i.test(target);

const bareAddress = (url: string) => url.replace(/^https?:\/\/(?:www\.)?|\/?(?:#.*)?$/g, '');

/** A word with a backslash before a letter is a path or a pattern, and escapes nothing. Here it is all backslashes. */
const literalMask = (tokens: Token[]) =>
  tokens
    .map(({ type, raw }) => (type === 'text' ? raw : (type === 'escape' ? '.' : ' ').repeat(raw.length)))
    .join('')
    .replace(/\S+/g, (word) => (/\\[a-z]/i.test(word) ? '\\'.repeat(word.length) : word));

/** Inline Markdown as a flat run of spans. A picture is its description, and a link to no source shows its address. */
export function parseInline(text: string, reading: Reading = {}): Span[] {
  const spans: Span[] = [];

  function addSlice(start: number, end: number, style: SpanStyle) {
    if (start < end) spans.push({ kind: 'words', text: text.slice(start, end), start, end, ...style });
  }

  function citationsAt(run: string, start: number): Span[] {
    const citations = Array.from(run.matchAll(numberInBrackets), ({ 0: raw, 1: n, index }) => ({
      kind: 'citation' as const,
      n: Number(n),
      start: start + index,
      end: start + index + raw.length,
    }));
    const before = text.slice(Math.max(0, start - CITATION_CONTEXT_CHARS), start);
    const after = text.slice(start + run.length, start + run.length + CITATION_CONTEXT_CHARS);
    const numbers = citations.map(({ n }) => n);
    return reading.cited !== false && isCitation(numbers, before, after, reading) ? citations : [];
  }

  function addWords(start: number, end: number, style: SpanStyle) {
    let from = start;
    for (const { 0: raw, 1: entity, index } of text.slice(start, end).matchAll(citationsOrEntity)) {
      const at = start + index;
      const found: Span[] = entity
        ? [{ kind: 'words', text: entities[entity] ?? raw, start: at, end: at + raw.length, ...style }]
        : citationsAt(raw, at);
      if (found.length === 0) continue;
      addSlice(from, at, style);
      spans.push(...found);
      from = at + raw.length;
    }
    addSlice(from, end, style);
  }

  function addLink(link: Extract<Token, { type: 'link' }>, start: number, end: number, style: SpanStyle) {
    const href = reading.sources?.find(({ url }) => bareAddress(url) === bareAddress(link.href))?.url;
    if (!link.raw.startsWith('[')) {
      const written = /^<https?:/.test(link.raw) ? link.text : link.raw;
      return spans.push({ kind: 'address', text: written, start, end, ...style, href });
    }
    if (!isAddress(link.href)) return addWords(start, end, style);
    const labelEnd = addAll(link.tokens as Token[], start + 1, { ...style, href });
    if (href || link.text === link.href) return;
    spans.push({ kind: 'address', text: ` (${link.href})`, start: labelEnd, end, ...style });
  }

  function addEmphasis(token: Extract<Token, { type: keyof typeof emphasis }>, start: number, style: SpanStyle) {
    const end = start + token.raw.length;
    const isProduct = /[\w)]/.test(text[start - 1] ?? '') && /[\w(]/.test(text[end] ?? '');
    if (isProduct || /^__[a-z]+__$/.test(token.raw)) return addWords(start, end, style);
    const markLength = (token.raw.length - token.text.length) / 2;
    addAll(token.tokens as Token[], start + markLength, { ...style, ...emphasis[token.type] });
  }

  function add(token: Token, start: number, style: SpanStyle) {
    const end = start + token.raw.length;
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return addEmphasis(token, start, style);
      case 'link':
        return addLink(token, start, end, style);
      case 'image':
        return addAll(token.tokens as Token[], start + 2, style);
      case 'codespan':
        return spans.push({ kind: 'code', text: token.text, start, end, ...style });
      case 'math':
        return spans.push({ kind: 'math', tex: token.tex, display: token.display, start, end });
      case 'escape':
      case 'br':
        return addSlice(end - 1, end, style);
      default:
        return addWords(start, end, style);
    }
  }

  function addAll(tokens: Token[], start: number, style: SpanStyle): number {
    const literal = literalMask(tokens);
    let at = start;
    for (const token of tokens) {
      if (token.type === 'escape' && literal[at - start] === '\\') addSlice(at, at + token.raw.length, style);
      else add(token, at, style);
      at += token.raw.length;
    }
    return at;
  }

  addAll(inlineTokens(text), 0, {});
  return spans;
}

/** For display: citations lose the space before them, and follow the punctuation that they were written in front of. */
export function withRaisedCitations(spans: Span[]): Span[] {
  const shown: Span[] = [];
  let run: Span[] = [];
  for (const [index, span] of spans.entries()) {
    if (span.kind === 'citation') {
      run.push(span);
      continue;
    }
    if (span.kind === 'words') {
      const words = spans[index + 1]?.kind === 'citation' ? span.text.replace(/ $/, '') : span.text;
      if (!words) continue;
      const stop = (run.length > 0 && /^[.,;:!?。，]/.exec(words)?.[0]) || '';
      const [split, end] = [span.start + stop.length, span.end - span.text.length + words.length];
      if (stop) shown.push({ ...span, text: stop, end: split });
      if (words !== stop) run.push({ ...span, text: words.slice(stop.length), start: split, end });
    } else run.push(span);
    for (const each of run) shown.push(each);
    run = [];
  }
  return shown.concat(run);
}
