/** About what a printed page holds. */
const PAGE_CHARS = 4_000;
const longLine = new RegExp(String.raw`[^]{1,${PAGE_CHARS}}(?:\s|$)|[^]{1,${PAGE_CHARS}}`, 'gu');
const HEADER_CHARS = PAGE_CHARS / 4;

const isRow = (line: string) => line.includes(' | ');

/** Cuts a text that has no pages of its own, between lines. A table's header is repeated on each of its pages. */
export function paginate(text: string): string[] {
  const pages: string[] = [];
  let [page, header] = ['', ''];
  for (const line of text.split('\n')) {
    header = isRow(line) ? header || `${line}\n` : '';
    for (const piece of line.length > PAGE_CHARS ? (line.match(longLine) ?? []) : [line]) {
      if (page.length + piece.length > PAGE_CHARS) {
        pages.push(page);
        page = header.length <= HEADER_CHARS && header !== `${line}\n` ? header : '';
      }
      page += `${piece}\n`;
    }
  }
  return [...pages, page].map((each) => each.trimEnd()).filter(Boolean);
}

/** Keeps a file's own pages, and cuts any that no sheet of paper could hold. */
export function pagesOf({ text, pageStarts }: { text: string; pageStarts?: number[] }): string[] {
  const own = pageStarts?.map((start, at) => text.slice(start, pageStarts[at + 1])) ?? text.split('\f');
  return own.flatMap((page) => (page.length > 2 * PAGE_CHARS ? paginate(page) : page.trim()));
}
