import { openingBlockId, withoutCitations, type BlockEvent } from '@visual-ai-answer/contract';
import { withoutRepeats } from '../../model/repetition.ts';
import { blockOf, isText, withoutListMark, type Draft } from './draft.ts';
import { tidy, withoutEmphasis } from './inline.ts';
import { bulletMark, kindOf, tableRule, type LineKind } from './lines.ts';

/** A list is sent again with each new item up to here, then ever more rarely, so that the cost stays linear. */
const EAGER_ITEMS = 16;
const needlessHeading = /^(?:#\s|[#*\s]*(?:(?:short |direct )?answer|summary|overview|introduction)[*:\s]*$)/i;

/** Is written clean Markdown, and returns the events that each piece leads to. */
export class BlockBuilder {
  private events: BlockEvent[] = [];
  private draft?: Draft;
  private finished: Draft[] = [];
  private title?: string;
  /** The current line, until its kind is known or it is whole. Once it is `flowing`, it goes straight on. */
  private line = '';
  private flowing = false;
  private afterBlank = false;
  private inSources = false;

  write(text: string): BlockEvent[] {
    text
      .replaceAll('\r', '')
      .split('\n')
      .forEach((part, index) => {
        if (index > 0) this.endLine();
        if (this.flowing) this.append(part);
        else if (part) this.readOn(part);
      });
    return this.events.splice(0);
  }

  /** A reply that ran on to its limit may have been going round in circles, so its repeats are taken back. */
  end(ranOn: boolean): BlockEvent[] {
    this.endLine();
    if (ranOn && this.draft && this.draft.kind !== 'fence') {
      const { items } = this.draft;
      const firsts = items.filter((item, at) => items.findIndex((other) => sameItem(item, other)) === at);
      this.draft.items = isText(this.draft) ? [withoutRepeats(items.join('\n'))] : firsts;
    }
    this.finish();
    if (ranOn) this.removeRepeatedBlocks();
    return this.events.splice(0);
  }

  private removeRepeatedBlocks() {
    const seen = new Set<string>();
    for (const { id, items } of this.finished) {
      const content = items.join('\n').trim();
      if (seen.has(content)) this.events.push({ type: 'remove', id });
      seen.add(content);
    }
  }

  private get opensReply() {
    return !this.draft && this.finished.length === 0 && !this.inSources;
  }

  /** Whether the line can only be placed once it is whole, whatever its kind. */
  private waitsForEnd(kind: LineKind) {
    const open = this.draft?.kind;
    return this.inSources || open === 'fence' || (open === 'row' && !this.afterBlank) || this.continuesItem(kind);
  }

  private continuesItem(kind: LineKind) {
    const open = this.draft?.kind;
    if ((open !== 'numbered' && open !== 'dated') || kind === 'blank' || kind === 'fence') return false;
    if (/^(?: {2}|\t)/.test(this.line)) return !(kind === open && /^\s/.test(this.draft?.items[0] ?? ''));
    const lastItem = this.draft?.items.at(-1) ?? '';
    if (open === 'dated') return kind === 'bullet' && !this.afterBlank && !bulletMark.test(lastItem);
    return !this.afterBlank && (kind === 'bullet' || (kind === 'prose' && /(?:\*\*|:)\s*$/.test(lastItem)));
  }

  private readOn(part: string) {
    this.line += part;
    const kind = kindOf(this.line, false, this.opensReply);
    if ((kind === 'prose' || kind === 'bullet') && !this.waitsForEnd(kind)) this.startText(kind);
  }

  private startText(kind: 'prose' | 'bullet' | 'fence') {
    const open = this.draft?.kind;
    const staysInList = open === 'bullet' && (kind === 'bullet' || (kind === 'prose' && /^\s/.test(this.line)));
    const goesOn = staysInList || (open === kind && (kind === 'fence' || !this.afterBlank));
    const draft = goesOn && this.draft ? this.draft : this.open(kind);
    const line = kind === 'bullet' ? this.line.replace('•', '-') : this.line;
    draft.items.push(line);
    if (draft.shown) this.events.push({ type: 'delta', id: draft.id, text: `\n${line}` });
    else this.show(draft);
    this.line = '';
    this.flowing = true;
  }

  private append(text: string) {
    if (!this.draft || !text) return;
    this.draft.items.push(`${this.draft.items.pop()}${text}`);
    this.events.push({ type: 'delta', id: this.draft.id, text });
  }

  private endLine() {
    const kind = this.flowing ? 'prose' : (kindOf(this.line, true, this.opensReply) ?? 'prose');
    if (!this.flowing) this.place(kind);
    this.afterBlank = kind === 'blank';
    this.line = '';
    this.flowing = false;
  }

  private place(kind: LineKind) {
    const { line, draft } = this;
    if (draft?.kind === 'fence') {
      this.startText('fence');
      if (kind === 'fence') this.finish();
    } else if (kind === 'heading' || kind === 'sources') {
      const needless = this.opensReply && needlessHeading.test(line);
      this.finish();
      this.inSources = kind === 'sources';
      const title = tidy(withoutEmphasis(withoutCitations(line).replace(/^\s*#+/, ''))).replace(/:$/, '');
      this.title = needless || this.inSources ? undefined : title;
    } else if (this.inSources || kind === 'dropped' || kind === 'blank') {
      if (draft?.kind === 'prose' || draft?.kind === 'row') this.finish();
    } else if (draft && this.continuesItem(kind)) {
      draft.items.push(`${draft.items.pop()}\n${line.trim()}`);
    } else if (kind === 'row' && tableRule.test(line)) {
      this.takeHeaderFromProse();
    } else if (draft?.kind === 'row' && line.includes('|')) {
      this.addItem('row');
    } else if (kind === 'prose' || kind === 'bullet' || kind === 'fence') {
      this.startText(kind);
    } else {
      this.addItem(kind === 'dated' && draft?.kind === 'numbered' && /^\d{1,2}[.)]/.test(line) ? 'numbered' : kind);
    }
  }

  /** A table's header without a leading bar has gone out as prose by the time that its rule shows what it is. */
  private takeHeaderFromProse() {
    const { draft } = this;
    if (draft?.kind !== 'prose' || !draft.items.at(-1)?.includes('|')) return;
    const header = draft.items.splice(-1);
    if (draft.items.length === 0) this.title = draft.title;
    this.open('row').items.push(...header);
  }

  private addItem(kind: 'numbered' | 'dated' | 'row') {
    const draft = this.draft?.kind === kind ? this.draft : this.open(kind);
    const count = draft.items.push(this.line);
    if (count <= EAGER_ITEMS || Number.isInteger(Math.log2(count))) this.show(draft);
  }

  private open(kind: Draft['kind']): Draft {
    this.finish();
    const count = this.finished.length;
    const id = count === 0 && kind === 'prose' ? openingBlockId : `model-${count}`;
    this.draft = { kind, id, title: this.title, items: [], shown: false };
    this.title = undefined;
    return this.draft;
  }

  private show(draft: Draft, finished = false) {
    const block = blockOf(draft, finished);
    if (block) this.events.push(block);
    else if (draft.shown) this.events.push({ type: 'remove', id: draft.id });
    draft.shown = block !== undefined;
  }

  private finish() {
    if (!this.draft) return;
    this.show(this.draft, true);
    this.finished.push(this.draft);
    this.draft = undefined;
  }
}

const sameItem = (a: string, b: string) => withoutListMark(a) === withoutListMark(b);
