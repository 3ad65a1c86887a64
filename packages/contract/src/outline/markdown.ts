import type { Part } from './part.ts';
import { linesOf } from './text.ts';

const tableRow = (cells: string[]) =>
  `| ${cells.map((cell) => cell.replaceAll('|', '\\|').replaceAll('\n', '<br>')).join(' | ')} |`;

function markdownLines(part: Part): string[] {
  switch (part.type) {
    case 'heading':
      return linesOf(part).map((line) => `## ${line}`);
    case 'table':
      return [
        tableRow([part.corner ?? '', ...part.columns]),
        tableRow(['---', ...part.columns.map(() => '---')]),
        ...part.rows.map(({ label, cells }) => tableRow([label, ...cells.map(({ text }) => text)])),
      ];
    case 'marks':
      return [];
    case 'text':
    case 'steps':
    case 'cards':
      return linesOf(part);
    default:
      return linesOf(part).map((line) => `- ${line}`);
  }
}

/** An answer's parts as one Markdown text, without the check's marks. */
export function markdownOf(parts: Part[]): string {
  return parts
    .map((part) => markdownLines(part).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
