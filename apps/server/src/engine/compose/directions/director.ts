import { markdownOf, partsOf, type Block, type BlockOf } from '@visual-ai-answer/contract';
import { SECOND } from '../../../base/time.ts';
import { settlesWithin } from '../../../base/wait.ts';
import type { Composition } from '../composer.ts';
import type { Content } from '../content.ts';
import type { DraftSender } from '../markdown/draft-sender.ts';
import type { Draft } from '../markdown/draft.ts';
import type { BlockQueue } from './block-queue.ts';
import type { Default, Directions, Layout } from './direction.ts';
import type { Call } from './syntax.ts';

export interface Directing {
  directions: Directions;
  composition: Composition;
}

/** How long the words under a photo or a map wait for it. A sentence above it takes longer to read. */
const DATA_MS = 2 * SECOND;
/** How long a table or a list of cards is kept back to be shown whole. A slower model's shows as it grows. */
const WRITING_MS = 8 * SECOND;
/** How long an answer stays open after its last word, for data that is still on its way. */
const PATIENCE_MS = 3 * SECOND;
/** The time that it then gives for showing what has come. */
const LAST_CALL_MS = 100;
/** Each may cost a request to an outside service. */
const MOST_DIRECTIONS = 60;

function placeholder(id: string, of: BlockOf<'placeholder'>['payload']['of'], title?: string, icon = ''): Block {
  return { type: 'placeholder', id, icon, title, payload: { of }, sourceRefs: [], growing: true };
}

/** Follows one reply's directions. */
export class Director {
  readonly #directing: Directing;
  readonly #out: DraftSender;
  readonly #queue: BlockQueue;
  readonly #followed = new Set<string>();
  /** Work that is under way, each with what to do if it is given up. */
  readonly #pending = new Map<Promise<void>, () => void>();
  /** Each lets a held block go, and says whether it was still held. */
  readonly #releases = new Set<() => boolean>();
  /** What was asked for before the first word, which must wait for nothing. */
  readonly #early: (() => void)[] = [];
  /** What missed its place. */
  readonly #late: Content[] = [];
  readonly #timeUp = new AbortController();
  #releaseDraft?: () => boolean;
  #afterOpening?: Default;
  #callsLeft = MOST_DIRECTIONS;
  #isAbandoned = false;

  constructor(directing: Directing, out: DraftSender, queue: BlockQueue) {
    this.#directing = directing;
    this.#out = out;
    this.#queue = queue;
    this.#afterOpening = directing.directions.afterOpening;
    out.beforeOpen = () => this.#passOpening();
    out.onOpen = (draft) => this.#holdWhileWritten(draft);
    out.onFinish = (draft) => this.#complete(draft);
  }

  follow({ name, argument }: Call, attached: boolean): void {
    const { directions, composition } = this.#directing;
    if (this.#isAbandoned || !Object.hasOwn(directions.named, name) || this.#callsLeft-- <= 0) return;
    const { draft } = this.#out;
    const layout = this.#layout(() => this.#out.finishSection());
    if (attached && draft?.kind === 'steps') layout.illustrateStep = this.#illustratorOf(draft);
    this.#followed.add(name);
    directions.named[name]?.follow(argument, composition, layout);
  }

  async end(): Promise<void> {
    const { directions, composition } = this.#directing;
    this.#passOpening();
    for (const place of this.#early.splice(0)) place();
    directions.atEnd?.(composition, this.#layout());
    const wait = (ms: number) =>
      settlesWithin(Promise.all(this.#pending.keys()), ms, composition.signal).catch(() => false);
    await wait(PATIENCE_MS);
    this.#timeUp.abort();
    await wait(LAST_CALL_MS);
    this.abandon();
    for (const content of this.#late) this.#queue.push({ sourceRefs: [], ...content, id: this.#out.nextId() });
  }

  /** Gives up the places that are still empty, lets all words through, and follows nothing more. */
  abandon(): void {
    this.#isAbandoned = true;
    this.#timeUp.abort();
    for (const giveUp of this.#pending.values()) giveUp();
    this.#pending.clear();
    for (const release of this.#releases) release();
  }

  #layout(beforeShowing?: () => void): Layout {
    const out = this.#out;
    return {
      blocks: out.finished,
      followed: this.#followed,
      timeUp: this.#timeUp.signal,
      written: () => [markdownOf(out.finished.flatMap(partsOf)), ...(out.draft?.items ?? [])].join('\n'),
      show: (content, standIn) => {
        beforeShowing?.();
        const settled = content.catch(() => undefined);
        if (out.hasWords) this.#place(settled, standIn);
        else this.#early.push(() => this.#place(settled, standIn));
      },
      reshapeNext: (reshaper) => {
        out.finish();
        out.reshaper = reshaper;
      },
      setNextIcon: (icon) => void (out.icon = icon),
      boxNext: (box) => {
        out.finish();
        out.box = box;
      },
    };
  }

  #hold(id: string, ms: number, standIn?: Block): () => boolean {
    const letGo = this.#queue.hold(id, standIn);
    const release = () => {
      if (!this.#releases.delete(release)) return false;
      clearTimeout(timer);
      letGo();
      return true;
    };
    const timer = setTimeout(release, ms);
    this.#releases.add(release);
    return release;
  }

  #place(content: Promise<Content | undefined>, standIn?: Parameters<typeof placeholder>[1]): void {
    const id = this.#out.nextId();
    const release = this.#hold(id, DATA_MS, standIn && placeholder(id, standIn));
    // This is what goes out, unless the content comes in time to replace it.
    this.#queue.push({ type: 'remove', id });
    this.#whenReady(content, (shown) => {
      if (shown && this.#releases.has(release)) this.#queue.push({ sourceRefs: [], ...shown, id });
      else if (shown) this.#late.push(shown);
      release();
    });
  }

  #illustratorOf(draft: Draft): Layout['illustrateStep'] {
    const step = draft.items.length - 1;
    return (find) => {
      const release = this.#hold(draft.id, DATA_MS);
      this.#whenReady(find(draft.items[step] ?? ''), (photo) => {
        if (photo && this.#releases.has(release)) {
          draft.photos[step] = photo;
          this.#out.send(draft);
        }
        release();
      });
    };
  }

  /** The shape of a table, a chart or cards depends on all that they hold. */
  #holdWhileWritten({ id, kind, title, icon, reshaper }: Draft): void {
    if (this.#isAbandoned || !this.#out.hasWords || (kind !== 'table' && !reshaper)) return;
    const usualIcon = kind === 'table' ? 'columns-2' : 'image';
    this.#releaseDraft = this.#hold(id, WRITING_MS, placeholder(id, 'facts', title, icon ?? usualIcon));
  }

  #complete(draft: Draft): void {
    const release = this.#releaseDraft;
    this.#releaseDraft = undefined;
    if (this.#isAbandoned || !draft.reshaper?.complete) return void release?.();
    this.#whenReady(draft.reshaper.complete(draft.items), (content) => {
      if (content) this.#out.send({ ...draft, content });
      release?.();
    });
  }

  #passOpening(): void {
    if (this.#isAbandoned || !this.#out.hasWords) return;
    for (const place of this.#early.splice(0)) place();
    this.#afterOpening?.(this.#directing.composition, this.#layout());
    this.#afterOpening = undefined;
  }

  /** Data that fails or comes too late counts as none: the answer stands without it. */
  #whenReady<Data>(coming: Promise<Data | undefined>, take: (data?: Data) => unknown): void {
    const work = coming
      .catch(() => undefined)
      .then((data) => {
        if (this.#pending.delete(work)) take(data);
      });
    this.#pending.set(work, take);
  }
}
