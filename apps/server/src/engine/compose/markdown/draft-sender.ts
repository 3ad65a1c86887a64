import { openingBlockId, type Block, type BlockEvent, type Box } from '@visual-ai-answer/contract';
import { withoutRepeats } from '../../model/repetition.ts';
import { blockOf, isList, isText, type Draft, type Reshaper } from './draft.ts';
import { listMark } from './lines.ts';

/** A block that is no text is sent anew whenever it has grown by this share, which keeps the cost linear. */
const GROWTH = 1 / 4;
/** Up to this size it is also sent at the end of each line. */
const EAGER_CHARS = 1_500;

/** Holds the block that is being written, and sends it as it grows. */
export class DraftSender {
  /** The blocks of the model's own words that are whole. */
  readonly finished: Block[] = [];
  draft?: Draft;
  /** These wait for the next block that they fit. */
  title?: string;
  icon?: string;
  box?: Box;
  reshaper?: Reshaper;
  onFinish?: (draft: Draft) => void;
  beforeOpen?: () => void;
  onOpen?: (draft: Draft) => void;

  readonly #emit: (event: BlockEvent) => void;
  #count = 0;
  #hasWords = false;
  #size = 0;
  #sentSize = 0;

  constructor(emit: (event: BlockEvent) => void) {
    this.#emit = emit;
  }

  get hasWords(): boolean {
    return this.#hasWords;
  }

  nextId(): string {
    return `model-${this.#count++}`;
  }

  open(kind: Draft['kind']): void {
    this.finish();
    this.beforeOpen?.();
    const id = this.nextId();
    const { title } = this;
    const draft: Draft = {
      kind,
      id: !this.#hasWords && kind === 'prose' ? openingBlockId : id,
      title,
      items: [],
      photos: [],
      finished: false,
    };
    if (title) [draft.icon, this.icon, this.title] = [this.icon, undefined, undefined];
    if (this.reshaper?.takes === (isList(draft) ? 'list' : kind))
      [draft.reshaper, this.reshaper] = [this.reshaper, undefined];
    [draft.box, this.box] = [this.box, undefined];
    this.onOpen?.(draft);
    this.draft = draft;
    this.#hasWords = true;
    this.#size = this.#sentSize = 0;
  }

  addItem(text: string): void {
    const isFirst = this.draft?.items.push(text) === 1;
    this.#grow(isFirst ? text : `\n${text}`);
  }

  append(text: string): void {
    this.draft?.items.push(`${this.draft.items.pop()}${text}`);
    this.#grow(text);
  }

  endLine(): void {
    if (this.draft && !isText(this.draft) && this.#sentSize < this.#size && this.#size < EAGER_CHARS)
      this.send(this.draft);
  }

  send(draft: Draft): Block | undefined {
    const block = blockOf(draft);
    if (block) this.#emit(block);
    if (draft === this.draft) this.#sentSize = this.#size;
    return block;
  }

  finish(): void {
    const { draft } = this;
    if (!draft) return;
    this.draft = undefined;
    draft.finished = true;
    const block = this.send(draft);
    if (block) this.finished.push(block);
    this.onFinish?.(draft);
  }

  /** Ends the block, and shows a heading that has nothing of the model's under it. */
  finishSection(): void {
    if (this.title) this.open('prose');
    this.finish();
  }

  /** A reply that ran on to its limit may have been going round in circles. */
  takeBackRepeats(): void {
    const { draft } = this;
    if (draft && draft.kind !== 'fence') {
      const firsts = [...Map.groupBy(draft.items, (item) => item.replace(listMark, '')).values()];
      draft.items = isText(draft)
        ? [withoutRepeats(draft.items.join('\n'))]
        : firsts.flatMap((same) => same.slice(0, 1));
    }
    this.finish();
    for (const [, ...repeats] of Map.groupBy(this.finished, ({ title, payload }) =>
      JSON.stringify([title, payload]),
    ).values()) {
      for (const { id } of repeats) this.#emit({ type: 'remove', id });
    }
  }

  #grow(text: string): void {
    const { draft } = this;
    if (!draft || !text) return;
    this.#size += text.length;
    if (isText(draft) && this.#sentSize > 0) this.#emit({ type: 'delta', id: draft.id, text });
    else if (this.#size >= this.#sentSize * (1 + GROWTH)) this.send(draft);
  }
}
