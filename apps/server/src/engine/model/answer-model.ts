import type { BlockEvent } from '@visual-ai-answer/contract';
import { AnswerFailure } from '../writing.ts';
import type { Platform } from '../../base/platform.ts';

export type ModelPlatform = Pick<Platform, 'config' | 'log' | 'onClose'>;

export interface ToolOffer {
  name: string;
  description: string;
  /** A JSON Schema. */
  parameters: Record<string, unknown>;
}

export interface ToolCall {
  id: string;
  name: string;
  /** As the model wrote it: JSON, if the model made no mistake. */
  input: string;
  /** Reasoning and signatures that the provider wants back, as fields of the message and of the call. */
  echo?: { message?: object; call?: object };
}

export interface PromptPicture {
  mediaType: string;
  bytes: Uint8Array;
}

export type Message =
  | { role: 'user'; content: string; pictures?: PromptPicture[] }
  | { role: 'assistant'; content: string; toolCalls?: ToolCall[] }
  | { role: 'tool'; content: string; call: ToolCall };

export interface Prompt {
  /** Keep it the same from call to call, so that models can reuse their work on it. */
  system: string;
  messages: Message[];
  /** How many of the first messages are examples, which are as fixed as `system` and hold nothing of a user's. */
  fixedMessages?: number;
  tools?: ToolOffer[];
  /** The tools stay described, which some endpoints need beside earlier calls, but none may be called. */
  mustAnswer?: boolean;
  maxTokens: number;
  temperature?: number;
  /** Called before the first word if the model answers without the pictures. It is told that it lacks them. */
  onPicturesUnseen?: () => void;
}

/**
 * Both streams leave out reasoning and control tokens, and end normally only when the model finished.
 * Before the first word they throw `AnswerFailure` (`busy` or `failed`). After it a stall throws `busy`,
 * and a reset, an early end or the token limit throws `BrokenStream`.
 */
export interface AnswerModel {
  /** False while there is no model, or it is still downloading. */
  readonly ready: boolean;
  /** Settles once the model has loaded or told of itself. Until then its traits are guesses. */
  readonly known?: Promise<unknown>;
  /** Prompt and reply together. */
  readonly contextTokens: number;
  /** How many characters of evidence it can read and still start soon. */
  readonly evidenceChars: number;
  /** It takes seconds to read a prompt. */
  readonly isSlow?: boolean;
  /** It follows only a few short instructions. */
  readonly isSmall?: boolean;
  /** False with `MODEL_TOOLS=off`, for a model that cannot use tools, and while an endpoint refuses them. */
  readonly callsTools?: boolean;
  /** False for a model that takes no pictures, and while an endpoint refuses them. */
  readonly sees?: boolean;
  /** The reply's words as they come, and the tools that it calls. Throws `ToolsRefused` before the first of them. */
  reply: (prompt: Prompt, signal: AbortSignal) => AsyncIterable<string | ToolCall>;
  /** Only a replayed model has this: the recorded blocks, in place of a reply. */
  recordedBlocks?: (prompt: Prompt, signal: AbortSignal) => AsyncIterable<BlockEvent>;
  /** The reply as the model wrote it, piece by piece. */
  text: (prompt: Prompt, signal: AbortSignal) => AsyncIterable<string>;
}

export class BrokenStream extends Error {}

/** The reply ran into `maxTokens` or the end of the context, or went round in a loop that would have. */
export class TokenLimit extends BrokenStream {}

export class PromptTooLong extends AnswerFailure {
  constructor() {
    super('failed', 'That is too long for this model.');
  }
}

/** The model takes no tools, or botched a call beyond reading. The same prompt without tools may be answered. */
export class ToolsRefused extends Error {}
