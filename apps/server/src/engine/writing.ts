import type {
  Answer,
  AnswerKind,
  Attachment,
  ContentEvent,
  Failure,
  Preferences,
  RequestOf,
} from '@visual-ai-answer/contract';

export interface Writing {
  /** Checks the event, logs it and sends it on. An invalid one is dropped and makes the answer incomplete. */
  emit: (event: ContentEvent) => void;
  /** Aborts on Stop, on deletion and at shutdown, but not when the phone disconnects. */
  signal: AbortSignal;
  /** Aborts on Answer now. */
  hurried: AbortSignal;
  /** The earlier turns of this thread, oldest first. */
  thread: Answer[];
  /** The user's files in this thread, this turn's last. */
  attachments?: Attachment[];
  now: Date;
  userId: string;
  preferences: Preferences;
}

/** A complete answer is served from the cache until `expiresAt`; without one it is never cached. */
export type Outcome = { status: 'complete'; expiresAt?: Date } | { status: 'incomplete' };

/** Makes the content of one kind of answer. The final event, storage, cache and quota are not its concern. */
export interface Writer<Kind extends AnswerKind> {
  /** Throws a `Refusal` for a request that cannot be served, before anything is stored or counted. */
  vet?: (request: RequestOf<Kind>) => Promise<void> | void;
  /** How many questions it counts as against the rate limit, if not one. */
  costOf?: (request: RequestOf<Kind>) => number;
  /** Names the state of what the answer is made from. A cached answer serves only while it is the same. May refuse, as `vet` does. */
  version?: (request: RequestOf<Kind>, preferences: Preferences) => Promise<string>;
  write: (request: RequestOf<Kind>, writing: Writing) => Promise<Outcome>;
}

export type Writers = { [Kind in AnswerKind]: Writer<Kind> };

/** Ends the stream with an `error` event, keeps the blocks so far and gives the ask back to the user's quota. */
export class AnswerFailure extends Error {
  readonly code: Failure['code'];

  /** @param message Shown to the user. */
  constructor(code: Failure['code'], message: string) {
    super(message);
    this.code = code;
  }
}
