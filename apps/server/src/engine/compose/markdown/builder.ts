import { parseInline, plainInline } from '@visual-ai-answer/contract';
import type { DraftSender } from './draft-sender.ts';
import { isList, type Draft } from './draft.ts';
import {
  fenceAfter,
  indentOf,
  kindOf,
  kindSoFar,
  listMark,
  opensAtOnce,
  readHeading,
  writtenNumber,
  type LineKind,
} from './lines.ts';
import { continuesTimeline, startsTimeline } from './timeline.ts';

/** Decides which block each line of a reply belongs to, as soon as that can be told. */
export class BlockBuilder {
  readonly #out: DraftSender;
  #line = '';
  /** The line has its place, and the rest of it goes straight there. */
  #placed = false;
  #afterBlank = false;
  #afterRule = false;
  #fence?: string;
  #sectionDepth = Infinity;

  constructor(out: DraftSender) {
    this.#out = out;
  }

  /** Within a block of code or a formula. */
  get isVerbatim(): boolean {
    return this.#fence !== undefined;
  }

  /** More of the current line. */
  write(text: string): void {
    this.#line += text;
    if (this.#placed) return this.#out.append(text);
    if (!this.#out.hasWords && !this.#out.title && opensAtOnce(this.#line)) return this.#start('prose');
    // Only its end tells whether a line under a table is another row.
    if (this.#out.draft?.kind === 'table') return;
    const kind = this.#fence ? 'prose' : kindSoFar(this.#line);
    if (kind) this.#place(kind);
  }

  endLine(): void {
    if (!this.#placed) this.#place(kindOf(this.#line));
    this.#afterBlank = !this.#fence && !this.#line.trim();
    this.#fence = fenceAfter(this.#fence, this.#line);
    if (this.#out.draft?.kind === 'fence' && !this.#fence) this.#out.finish();
    this.#out.endLine();
    this.dropLine();
  }

  /** For a line that held only directions. */
  dropLine(): void {
    this.#line = '';
    this.#placed = false;
  }

  #place(kind: LineKind): void {
    const out = this.#out;
    const open = out.draft?.kind;
    this.#placed = true;
    if (this.#fence) return out.append(`\n${this.#line}`);
    if (kind === 'blank' && this.#leadsIntoBox) return out.addItem('');
    if (kind === 'blank') return open === 'prose' || open === 'table' ? out.finish() : undefined;
    if (kind === 'bullet') this.#line = this.#line.replace(/^(\s*)•/, '$1-');
    if (this.#continuesItem(kind)) return out.append(`${this.#afterBlank ? '\n' : ''}\n${this.#line}`);

    switch (kind) {
      case 'rule':
        this.#afterRule = out.hasWords;
        return out.finish();
      case 'heading':
        return this.#placeHeading();
      case 'fence':
        return this.#start('fence');
      case 'tableRule':
        return this.#placeTableRule();
      case 'row':
        return this.#add('table');
      default:
        return this.#placeWords(kind);
    }
  }

  /** A box holds a line that ends with a colon together with what follows it. */
  get #leadsIntoBox(): boolean {
    const { draft } = this.#out;
    return Boolean(draft?.box) && draft?.kind === 'prose' && /[:：]\**(?: ?\[\d+\])*\s*$/.test(draft.items.join(''));
  }

  /** Models often leave out the indentation that Markdown asks for under a step. */
  #continuesItem(kind: LineKind): boolean {
    const { draft } = this.#out;
    if (!draft || !isList(draft)) return false;
    const item = draft.items.at(-1) ?? '';
    if (indentOf(this.#line.replace(/^\t/, '  ')) >= indentOf(item) + 2) return true;
    if (draft.kind === 'timeline') return kind === 'bullet' && !this.#afterBlank && !listMark.test(item);
    if (draft.kind !== 'steps') return false;
    if (kind === 'bullet') return !this.#afterBlank || /(?:\*\*|[:：]) *$/.test(item.slice(-8));
    return kind === 'fence' || (kind === 'prose' && !this.#afterBlank);
  }

  /** A heading stays in the text if it lies within a section, or holds more than words. */
  #placeHeading(): void {
    const { depth, text } = readHeading(this.#line);
    const isWords = parseInline(text).every(({ kind }) => kind === 'words' || kind === 'code');
    if (depth > this.#sectionDepth || !isWords) return this.#start('prose');
    this.#out.finishSection();
    this.#out.title = plainInline(text)
      .trim()
      .replace(/[:：]$/, '');
    this.#sectionDepth = depth === 1 ? Infinity : depth;
  }

  /** A header without a leading bar has gone out as prose by the time that its rule shows what it is. */
  #placeTableRule(): void {
    const out = this.#out;
    const { draft } = out;
    if (draft?.kind === 'prose' && draft.items.at(-1)?.includes('|')) {
      const header = draft.items.pop() ?? '';
      out.open('table');
      out.addItem(header);
    }
    this.#add('table');
  }

  #placeWords(kind: 'prose' | 'bullet' | 'numbered'): void {
    const { draft } = this.#out;
    const line = this.#line;
    if (draft?.kind === 'table' && line.includes('|')) return this.#add('table');

    if (draft?.box && draft.kind === 'prose' && kind === 'bullet') draft.kind = 'bullets';

    const items = draft?.items ?? [];
    // A timeline shows no list numbers, so it takes only those that merely count its lines.
    const countsAs = (place: number) => kind !== 'numbered' || writtenNumber(line) === place;
    const isSibling = kindOf(items[0]?.split('\n', 1)[0] ?? '') === kind;
    if (draft?.kind === 'timeline' && isSibling && countsAs(items.length + 1) && continuesTimeline(line)) {
      return this.#add('timeline');
    }
    const usual = ({ prose: 'prose', bullet: 'bullets', numbered: 'steps' } as const)[kind];
    const startsAgain = writtenNumber(line) === 1 && writtenNumber(items.at(-1)) > 2;
    if (draft?.kind === usual && !startsAgain) return this.#add(usual);
    this.#start(countsAs(1) && startsTimeline(line) && !this.#out.box ? 'timeline' : usual);
  }

  #add(kind: Draft['kind']): void {
    if (this.#out.draft?.kind === kind) this.#out.addItem(this.#line);
    else this.#start(kind);
  }

  #start(kind: Draft['kind']): void {
    const out = this.#out;
    // A section's heading divides well enough without a rule.
    if (this.#afterRule && !out.title) {
      out.open('prose');
      out.addItem('---');
    }
    this.#afterRule = false;
    this.#placed = true;
    out.open(kind);
    out.addItem(this.#line);
  }
}
