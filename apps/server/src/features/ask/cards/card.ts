import type { Block, RequestOf } from '@visual-ai-answer/contract';
import type { Passage } from '../../../evidence/types.ts';
import type { AskParts } from '../parts.ts';
import type { Turn } from '../prompt.ts';

export interface Asked {
  /** Without fillers, courtesies and end punctuation, in its own case. */
  text: string;
  request: RequestOf<'ask'>;
  earlier: Turn[];
  now: Date;
}

/** An answer worked out in code. No source is searched and no model is asked. */
export interface Exact {
  /** Markdown. */
  sentence: string;
  block?: Block;
  source?: Omit<Passage, 'text'>;
  /** Left out, it is not cached. */
  lifetimeMs?: number;
}

/** Gives nothing for a question that is not its kind. */
export type Card = (asked: Asked, parts: AskParts) => Exact | undefined | Promise<Exact | undefined>;

export function resultBlock(icon: string, label: string, value: string, detail?: string): Block {
  return { type: 'result', id: 'result', icon, payload: { label, value, detail }, sourceRefs: [] };
}
