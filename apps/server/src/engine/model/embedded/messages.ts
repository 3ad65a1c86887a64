import type { Prompt } from '../answer-model.ts';

/** To the model's process, which works on one prompt at a time. */
export type Order = { type: 'write'; prompt: Prompt } | { type: 'stop' };

export type Ending = 'finished' | 'token-limit' | 'prompt-too-long' | 'broken';

export type Report =
  | { type: 'loaded' }
  | { type: 'unusable'; reason: string }
  /** How fast it reads prompts, as last measured. */
  | { type: 'speed'; charsPerSecond: number }
  | { type: 'piece'; text: string }
  | { type: 'end'; ending: Ending };
