import type { Block, BlockEvent } from '@visual-ai-answer/contract';

/** Data at hand comes or fails sooner than this, and then needs no stand-in. */
const STAND_IN_AFTER_MS = 40;

interface Place {
  events: BlockEvent[];
  holds: number;
  standIn?: Block;
  timer?: NodeJS.Timeout;
}

/** Lets blocks out in order, and none while one before it may still change size. So an answer only grows at its end. */
export class BlockQueue {
  readonly #emit: (event: BlockEvent) => void;
  readonly #waiting = new Map<string, Place>();

  constructor(emit: (event: BlockEvent) => void) {
    this.#emit = emit;
  }

  readonly push = (event: BlockEvent): void => {
    if (this.#waiting.size === 0) return this.#emit(event);
    const place = this.#placeOf(event.id);
    if (event.type === 'delta') place.events.push(event);
    else place.events = [event];
  };

  /** Keeps this block, and all after it, back until the returned function is called. */
  hold(id: string, standIn?: Block): () => void {
    const place = this.#placeOf(id);
    place.holds++;
    place.standIn = standIn;
    this.#advance();
    return () => {
      place.holds--;
      this.#advance();
    };
  }

  #placeOf(id: string): Place {
    const place = this.#waiting.get(id) ?? { events: [], holds: 0 };
    this.#waiting.set(id, place);
    return place;
  }

  #advance(): void {
    for (const [id, place] of this.#waiting) {
      if (place.holds > 0) {
        place.timer ??= place.standIn && setTimeout(this.#emit, STAND_IN_AFTER_MS, place.standIn);
        return;
      }
      clearTimeout(place.timer);
      this.#waiting.delete(id);
      for (const event of place.events) this.#emit(event);
    }
  }
}
