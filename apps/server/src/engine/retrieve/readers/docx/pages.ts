import { Parser } from 'htmlparser2';
import type { ListPlace, Numbering } from './numbering.ts';

/** What a tracked change took away, the second copy of a drawing, and tab stops. */
const unshown = new Set(['w:del', 'w:moveFrom', 'w:pPrChange', 'mc:Fallback', 'w:tabs']);
const characters: Partial<Record<string, string>> = {
  'w:tab': ' ',
  'w:br': '\n',
  'w:cr': '\n',
  'w:noBreakHyphen': '-',
};

/** A part's text, a paragraph or table row to a line, with pages that end where they did when it was saved. */
export function pagesOf(xml: string, numbering: Numbering): string[] {
  const pages: string[][] = [[]];
  const tags: string[] = [];
  let place: ListPlace = {};
  let cells: string[] = [];
  let line = '';
  let [hiddenDepth, tableDepth] = [0, 0];

  function endLine(): void {
    if (line.trim()) pages.at(-1)?.push(line.trim());
    line = '';
  }

  /** Word often marks one break twice. A row goes whole to the page on which it ends. */
  function turnPage(): void {
    if (tableDepth === 0) endLine();
    if (pages.at(-1)?.length) pages.push([]);
  }

  let label = '';
  const parser = new Parser(
    {
      onopentag(tag, { 'w:val': value, 'w:type': type }) {
        tags.push(tag);
        if (unshown.has(tag)) hiddenDepth++;
        if (hiddenDepth > 0) return;
        if (tag === 'w:lastRenderedPageBreak' || (tag === 'w:br' && type === 'page')) turnPage();
        else if (tag === 'w:tbl') tableDepth++;
        else if (tag === 'w:p') [place, label] = [{}, ''];
        else if (tag === 'w:pStyle') place.style = value;
        else if (tag === 'w:numId') place.list = value;
        else if (tag === 'w:ilvl') place.level = Number(value);
        else line += characters[tag] ?? '';
      },
      ontext(text) {
        if (hiddenDepth > 0 || !tags.at(-1)?.endsWith(':t')) return;
        line += label + text;
        label = '';
      },
      onclosetag(tag) {
        tags.pop();
        if (unshown.has(tag)) hiddenDepth--;
        if (hiddenDepth > 0) return;
        if (tag === 'w:pPr') label = numbering(place);
        else if (tag === 'w:tbl') tableDepth--;
        else if (tag === 'w:p' && tableDepth > 0) line += ' ';
        else if (tag === 'w:p') endLine();
        else if (tag === 'w:tc' && tableDepth === 1) {
          cells.push(line.replace(/\s+/g, ' ').trim());
          line = '';
        } else if (tag === 'w:tr' && tableDepth === 1) {
          [line, cells] = [cells.join(' | '), []];
          endLine();
        }
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
  return pages.filter((lines, at) => at === 0 || lines.length > 0).map((lines) => lines.join('\n'));
}
