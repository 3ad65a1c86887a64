import { markdownOf, partsOf, type BlockEvent } from '@visual-ai-answer/contract';
import { SECOND } from '../../../base/time.ts';
import { settlesWithin } from '../../../base/wait.ts';
import type { Composition } from '../composer.ts';
import type { Content } from '../content.ts';
import type { DraftSender } from '../markdown/draft-sender.ts';
import type { Draft } from '../markdown/draft.ts';
import { textBlock } from '../text-block.ts';
import type { Default, Directions, Layout } from './direction.ts';
import type { Call } from './syntax.ts';

export interface Directing {
  directions: Directions;
  composition: Composition;
}

/** How long an answer stays open after its last word, for data that is still on its way. */
const PATIENCE_MS = 3 * SECOND;
/** The time that it then gives for showing what has come. */
const LAST_CALL_MS = 100;
/** Data at hand comes or fails sooner than this, and then needs no stand-in. */
const STAND_IN_AFTER_MS = 40;
/** Each may cost a request to an outside service. */
const MOST_DIRECTIONS = 60;

/** Follows one reply's directions. */
export class Director {
  readonly #directing: Directing;
  readonly #out: DraftSender;
  readonly #emit: (event: BlockEvent) => void;
  readonly #followed = new Set<string>();
  /** Work that is under way, each with what to do if it is given up. */
  readonly #pending = new Map<Promise<void>, () => void>();
  readonly #timeUp = new AbortController();
  #afterOpening?: Default;
  #callsLeft = MOST_DIRECTIONS;
  #isAbandoned = false;

  constructor(directing: Directing, out: DraftSender, emit: (event: BlockEvent) => void) {
    this.#directing = directing;
    this.#out = out;
    this.#emit = emit;
    this.#afterOpening = directing.directions.afterOpening;
    out.onOpen = () => this.#passOpening();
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
    directions.atEnd?.(composition, this.#layout());
    const wait = (ms: number) =>
      settlesWithin(Promise.all(this.#pending.keys()), ms, composition.signal).catch(() => false);
    await wait(PATIENCE_MS);
    this.#timeUp.abort();
    await wait(LAST_CALL_MS);
    this.abandon();
  }

  /** Gives up the places that are still empty, and follows nothing more. */
  abandon(): void {
    this.#isAbandoned = true;
    this.#timeUp.abort();
    for (const giveUp of this.#pending.values()) giveUp();
    this.#pending.clear();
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
        const id = out.nextId();
        const place = (shown: Content) => this.#emit({ sourceRefs: [], ...shown, id });
        place({ ...textBlock(''), growing: true });
        const timer = standIn && setTimeout(place, STAND_IN_AFTER_MS, { ...standIn, growing: true });
        let isWithdrawn = false;
        const withdraw = () => {
          clearTimeout(timer);
          if (!isWithdrawn) this.#emit({ type: 'remove', id });
          isWithdrawn = true;
        };
        this.#whenReady(content, (shown) => {
          clearTimeout(timer);
          if (shown && !isWithdrawn) place(shown);
          else withdraw();
        });
        return { withdraw };
      },
      reshapeNext: (reshaper) => void (out.reshaper = reshaper),
      setNextIcon: (icon) => void (out.icon = icon),
    };
  }

  #illustratorOf(draft: Draft): Layout['illustrateStep'] {
    const step = draft.items.length - 1;
    return (find) =>
      this.#whenReady(find(draft.items[step] ?? ''), (photo) => {
        if (!photo) return;
        draft.photos[step] = photo;
        this.#out.send(draft);
      });
  }

  #complete(draft: Draft): void {
    if (this.#isAbandoned || !draft.reshaper?.complete) return;
    this.#whenReady(
      draft.reshaper.complete(draft.items),
      (content) => content && this.#out.send({ ...draft, content }),
    );
  }

  #passOpening(): void {
    if (this.#isAbandoned || !this.#out.hasWords) return;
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
