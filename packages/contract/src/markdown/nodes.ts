import { cellsOf } from './cells.ts';
import { blockTokens, type Token } from './lexer.ts';

export interface ListItem {
  marker: string;
  /** Set for an item of a task list. */
  checked?: boolean;
  nodes: MarkdownNode[];
}

/** A `text` or a cell is inline Markdown, for `parseInline`. */
export type MarkdownNode =
  | { kind: 'paragraph' | 'heading'; text: string }
  | { kind: 'list'; items: ListItem[] }
  | { kind: 'quote'; nodes: MarkdownNode[] }
  | { kind: 'table'; header: string[]; rows: string[][] }
  | { kind: 'code'; code: string; language: string }
  | { kind: 'math'; tex: string; display: true }
  | { kind: 'rule' };

function nodeOf(token: Token): MarkdownNode | [] {
  switch (token.type) {
    case 'heading':
      return { kind: 'heading', text: token.text };
    case 'paragraph':
    case 'text':
      return { kind: 'paragraph', text: token.text.trim() };
    case 'list':
      return {
        kind: 'list',
        items: token.items.map(({ raw, task, checked, tokens }, index) => {
          const [first, written] = [Number(token.start), parseInt(raw)];
          const number = token.ordered ? `${written === first ? first + index : written}.` : '';
          const box = task ? (checked ? '☑' : '☐') : '';
          const nodes = (tokens as Token[]).flatMap(nodeOf);
          return { marker: `${number} ${box}`.trim() || '•', ...(task && { checked: Boolean(checked) }), nodes };
        }),
      };
    case 'blockquote':
      return { kind: 'quote', nodes: (token.tokens as Token[]).flatMap(nodeOf) };
    case 'table': {
      const [first = '', , ...rows] = token.raw.trim().split('\n');
      const header = cellsOf(first);
      return { kind: 'table', header, rows: rows.map((row) => cellsOf(row, header.length)) };
    }
    case 'code':
      return { kind: 'code', code: token.text.trimEnd(), language: token.lang ?? '' };
    case 'math':
      return { kind: 'math', tex: token.tex, display: true };
    case 'hr':
      return { kind: 'rule' };
    default:
      return [];
  }
}

const nestedWithoutEnd = /^(?:[ \t]*(?:>|[-*+][ \t]|\d+[.)][ \t])){12}/m;

export function parseMarkdown(markdown: string): MarkdownNode[] {
  if (nestedWithoutEnd.test(markdown)) return [{ kind: 'paragraph', text: markdown }];
  return blockTokens(markdown).flatMap(nodeOf);
}

export type LeafNode = Exclude<MarkdownNode, { kind: 'list' | 'quote' }>;

/** In reading order, out of their lists and quotations. */
export function leavesOf(nodes: MarkdownNode[]): LeafNode[] {
  return nodes.flatMap((node) => {
    if (node.kind === 'list') return node.items.flatMap((item) => leavesOf(item.nodes));
    return node.kind === 'quote' ? leavesOf(node.nodes) : node;
  });
}
