import { leavesOf, parseMarkdown } from '@visual-ai-answer/contract';

const isOpen = (text: string, mark: string) => text.split(mark).length % 2 === 0;

function withoutOpenFormula(text: string): string {
  const starts = [
    text.lastIndexOf('\\(') > text.lastIndexOf('\\)') ? text.lastIndexOf('\\(') : -1,
    text.lastIndexOf('\\[') > text.lastIndexOf('\\]') ? text.lastIndexOf('\\[') : -1,
    isOpen(text, '$$') ? text.lastIndexOf('$$') : -1,
    isOpen(text, '$') ? text.search(/\$(?:[a-z\\][^$\n]{0,80})?$/i) : -1,
  ];
  return text.slice(0, Math.min(text.length, ...starts.filter((start) => start >= 0))).replace(/\\$/, '');
}

/** Hides or closes the half-written markup at the end of text that is still arriving. */
export function mendTail(markdown: string): string {
  if (/```|~~~/.test(markdown) && leavesOf(parseMarkdown(markdown)).at(-1)?.kind === 'code') {
    return markdown.replace(/\n *[`~]{1,2}$/, '');
  }
  const text = withoutOpenFormula(markdown);
  const cut = text.lastIndexOf('\n') + 1;
  const tail = text
    .slice(cut)
    .replace(/ ?\[\d{0,3}$/, '')
    .replace(/[*_`]{1,3}$/, '');
  const unclosed = ['`', '**'].filter((mark) => isOpen(tail, mark));
  if (/(?:^|\s)\*[^\s*][^*]{0,500}$/.test(tail)) unclosed.unshift('*');
  return text.slice(0, cut) + (unclosed.length > 0 ? tail.trimEnd() + unclosed.join('') : tail);
}
