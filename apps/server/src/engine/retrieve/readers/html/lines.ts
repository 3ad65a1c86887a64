import { onOneLine } from '../../../../base/language/sentences.ts';
import { isTag, type Tag, type Words } from './tree.ts';

/** A paragraph, heading, list item, table row or block of code. */
export interface Line {
  text: string;
  kind: 'prose' | 'heading' | 'row' | 'code';
  /** How much of it is the text of links. */
  linkChars: number;
  words: Words[];
}

const blocks = new Set(
  `address article aside blockquote body caption center dd details div dl dt fieldset figcaption figure footer form h1 h2
  h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table td th tr ul br button`.split(/\s+/),
);
/** A row with more tags than this lays out the page, and holds no data. */
const MAX_ROW_TAGS = 150;
const MAX_CELL_CHARS = 600;
const MARKED_CHARS = 200;
const raised: Partial<Record<string, string>> = Object.fromEntries([...'⁰¹²³⁴⁵⁶⁷⁸⁹'].entries());

const isCell = ({ name }: Tag) => name === 'td' || name === 'th';

/** A footnote's number would pass for a citation, an exponent for one more digit, and an old price for the price. */
function marked({ name, children }: Tag, text: string): string {
  if (name === 'del' || name === 's') return text.trim() && `~~${text.trim()}~~ `;
  if (name !== 'sup') return text;
  if (/^\s*\[.*\]\s*$/.test(text) || children.some((child) => isTag(child) && child.name === 'a')) return '';
  return /^[-−]?\d+$/.test(text) ? text.replace(/./g, (digit) => raised[digit] ?? '⁻') : text;
}

function inline(node: Tag | Words, line: Line, inLink = false): string {
  if (!isTag(node)) {
    if (node.text.trim()) line.words.push(node);
    if (inLink) line.linkChars += onOneLine(node.text).length;
    return node.text;
  }
  const { name, attributes, children } = node;
  if (name === 'math' && attributes.alttext) return ` ${attributes.alttext} `;
  const text = children.map((child) => inline(child, line, inLink || name === 'a')).join('');
  if (!blocks.has(name)) return text.length <= MARKED_CHARS ? marked(node, text) : text;
  return line.kind === 'code' ? `${text.replace(/\n$/, '')}\n` : ` ${text} `;
}

function holdsData(row: Tag): boolean {
  const pending = [...row.children];
  for (let tags = 0, node = pending.pop(); node; node = pending.pop()) {
    if (!isTag(node)) continue;
    if (node.name === 'table' || node.name === 'pre' || ++tags > MAX_ROW_TAGS) return false;
    for (const child of node.children) pending.push(child);
  }
  return true;
}

const blank = (kind: Line['kind'] = 'prose'): Line => ({ text: '', kind, linkChars: 0, words: [] });

function rowLine(row: Tag): Line | undefined {
  if (!holdsData(row)) return undefined;
  const line = blank('row');
  const cells = row.children
    .filter(isTag)
    .filter(isCell)
    .map((cell) => onOneLine(inline(cell, line)));
  if (cells.length < 2 || cells.some((cell) => cell.length > MAX_CELL_CHARS)) return undefined;
  return { ...line, text: cells.join(' | ') };
}

function codeLine(pre: Tag): Line {
  const line = blank('code');
  line.text = inline(pre, line).replaceAll('\r', '').replace(/^\n+/, '').trimEnd();
  return line;
}

/** The text of a page as a person sees it laid out. */
export function linesOf(root: Tag): Line[] {
  const lines: Line[] = [];
  let line = blank();
  let marker = '';

  function endLine(kind: Line['kind'] = 'prose'): void {
    const text = onOneLine(line.text);
    if (text) lines.push({ ...line, kind, text: marker + text });
    if (text) marker = '';
    line = blank();
  }

  function walk(tag: Tag, inLink: boolean): void {
    let number = Number(tag.attributes.start) || 1;
    for (const child of tag.children) {
      if (!isTag(child) || ['sup', 'math', 'del', 's'].includes(child.name)) line.text += inline(child, line, inLink);
      else if (!blocks.has(child.name)) walk(child, inLink || child.name === 'a');
      else {
        endLine();
        if (child.name === 'li') marker = tag.name === 'ol' ? `${number++}. ` : '- ';
        const whole = child.name === 'pre' ? codeLine(child) : child.name === 'tr' ? rowLine(child) : undefined;
        if (!whole) walk(child, inLink || child.name === 'button');
        else if (whole.words.length > 0) lines.push(whole);
        endLine(/^h\d$/.test(child.name) ? 'heading' : 'prose');
        if (child.name === 'li') marker = '';
      }
    }
  }

  walk(root, false);
  endLine();
  return lines;
}
