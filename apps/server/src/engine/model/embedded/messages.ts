import type { Prompt, ToolCall } from '../answer-model.ts';

/** To the model's process, which works on one prompt at a time. */
export type Order = { type: 'write'; prompt: Prompt } | { type: 'stop' };

export type Ending = 'finished' | 'token-limit' | 'prompt-too-long' | 'broken';

export interface LoadedModel {
  contextTokens: number;
  parameters: number;
  gpu: string | false;
}

export type Loading = { type: 'loaded'; model: LoadedModel } | { type: 'unusable'; reason: string };

export type Report =
  | Loading
  /** How long it took to read a text. */
  | { type: 'read'; chars: number; ms: number }
  | { type: 'piece'; piece: string | ToolCall }
  | { type: 'end'; ending: Ending };
