import type { BlockEvent } from '@visual-ai-answer/contract';

/** Joins the events of the model's words with those of work that runs beside them. */
export class EventQueue {
  readonly #events: BlockEvent[] = [];
  #wake?: () => void;

  readonly push = (event: BlockEvent): void => {
    this.#events.push(event);
    this.#wake?.();
  };

  /** Gives out events as they come, until `work` has ended, and returns its result. */
  async *during<Result>(work: Promise<Result>): AsyncGenerator<BlockEvent, Result> {
    let hasEnded = false;
    const end = () => {
      hasEnded = true;
      this.#wake?.();
    };
    work.then(end, end);
    while (!hasEnded || this.#events.length > 0) {
      if (this.#events.length > 0) yield* this.take();
      else await new Promise<void>((resolve) => (this.#wake = resolve));
    }
    return work;
  }

  take(): BlockEvent[] {
    return this.#events.splice(0);
  }
}
