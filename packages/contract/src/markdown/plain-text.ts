import type { Reading } from './citation-rule.ts';
import { parseMarkdown, type MarkdownNode } from './nodes.ts';
import { readableFormula } from './readable-formula.ts';
import { parseInline, withRaisedCitations, type Span } from './spans.ts';

function wordsOf(span: Span): string {
  if (span.kind === 'citation') return '';
  return span.kind === 'math' ? readableFormula(span.tex) : span.text;
}

/** One line or cell as the screen shows it. */
export function plainInline(text: string, reading?: Reading): string {
  return withRaisedCitations(parseInline(text, reading)).map(wordsOf).join('');
}

/** The words alone, for the clipboard, speech and screen readers. */
export const plainText = (markdown: string, reading?: Reading) => plainNodes(parseMarkdown(markdown), reading);

export function plainNodes(all: MarkdownNode[], reading?: Reading): string {
  const inline = (text: string) => plainInline(text, reading);
  function textOf(node: MarkdownNode): string {
    switch (node.kind) {
      case 'list':
        return node.items
          .map(({ marker, nodes }) => `${marker} ${nodes.map(textOf).join('\n').replaceAll('\n', '\n   ')}`)
          .join('\n');
      case 'quote':
        return plainNodes(node.nodes, reading);
      case 'table':
        return [node.header, ...node.rows].map((cells) => cells.map(inline).join(' · ')).join('\n');
      case 'code':
        return node.code;
      case 'math':
        return readableFormula(node.tex);
      case 'rule':
        return '—';
      default:
        return inline(node.text);
    }
  }
  return all.map(textOf).join('\n\n');
}

/** Others' words as Markdown that shows exactly them. */
export function escapeMarkdown(text: string): string {
  return text.replace(/[\\`*_~$[<]/g, '\\$&');
}
