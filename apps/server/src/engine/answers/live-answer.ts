import { applyEvent, hasContent, type Answer, type AnswerEvent, type FinalEvent } from '@visual-ai-answer/contract';
import type { Platform } from '../../base/platform.ts';
import type { Batch } from './event-log.ts';
import { vetEvent } from './vet-event.ts';

export const MAX_EVENTS = 50_000;
const MAX_CHARS = 8_000_000;

/** An answer that this server is writing. Its readers share one list of events, so a slow one holds no copy. */
export class LiveAnswer {
  readonly userId: string;
  answer: Answer;
  /** The id of the last event that is in the database. */
  loggedId = 0;
  /** Whether an event was dropped, which makes the answer incomplete. */
  damaged = false;
  /** Takes no more content. Its final event may still be on its way. */
  sealed = false;

  readonly #platform: Platform;
  readonly #lines: string[] = [];
  readonly #withdrawn = new Set<string>();
  readonly #stopping = new AbortController();
  readonly #hurrying = new AbortController();
  readonly #ending = Promise.withResolvers<undefined>();
  #change: PromiseWithResolvers<undefined> | undefined;
  #chars = 0;
  #ended = false;

  constructor(platform: Platform, userId: string, answer: Answer) {
    this.#platform = platform;
    this.userId = userId;
    this.answer = answer;
  }

  get signal(): AbortSignal {
    return this.#stopping.signal;
  }

  get hurried(): AbortSignal {
    return this.#hurrying.signal;
  }

  get ended(): Promise<undefined> {
    return this.#ending.promise;
  }

  /** Also those that came back, since they may have changed their place. */
  get withdrawn(): string[] {
    return [...this.#withdrawn];
  }

  since(lastSeen: number): Batch {
    return { lastId: this.#lines.length, lines: this.#lines.slice(lastSeen) };
  }

  emit(candidate: unknown): void {
    if (this.sealed) return;
    const event = vetEvent(candidate, this.answer);
    if (!event) return this.#drop();
    this.answer = applyEvent(this.answer, event);
    if (event.type === 'remove') this.#withdrawn.add(event.id);
    if (this.answer.firstByteMs === null && (this.answer.trip || this.answer.blocks.some(hasContent))) {
      const firstByteMs = Math.max(0, this.#platform.now().getTime() - Date.parse(this.answer.createdAt));
      this.answer = { ...this.answer, firstByteMs };
      this.#platform.metrics.firstContent(this.answer.request.kind, firstByteMs);
    }
    this.#send(event);
    if (this.#lines.length >= MAX_EVENTS || this.#chars > MAX_CHARS) {
      this.sealed = true;
      this.stop();
    }
  }

  stop(): void {
    this.#stopping.abort();
  }

  hurry(): void {
    this.#hurrying.abort();
  }

  end(final: FinalEvent): void {
    if (this.#ended) return;
    this.sealed = this.#ended = true;
    this.#send(final);
    this.#ending.resolve(undefined);
  }

  async *follow(lastSeen: number): AsyncGenerator<Batch> {
    while (!this.#ended || lastSeen < this.#lines.length) {
      if (lastSeen < this.#lines.length) {
        const batch = this.since(lastSeen);
        lastSeen = batch.lastId;
        yield batch;
      } else {
        await (this.#change ??= Promise.withResolvers()).promise;
      }
    }
  }

  #send(event: AnswerEvent): void {
    const line = JSON.stringify(event);
    this.#lines.push(line);
    this.#chars += line.length;
    this.#change?.resolve(undefined);
    this.#change = undefined;
  }

  #drop(): void {
    if (!this.damaged) this.#platform.log.warn({ answerId: this.answer.id }, 'An invalid block was dropped');
    this.damaged = true;
    this.#platform.metrics.blockDropped();
  }
}
