import type { Block, RequestOf } from '@visual-ai-answer/contract';
import type { Document } from '../../retrieve/document.ts';
import type { ExactParts } from '../parts.ts';
import type { Turn } from '../parts.ts';

export interface Asked {
  /** Without fillers, courtesies and end punctuation, in its own case. A follow-up is written out. */
  text: string;
  request: RequestOf<'ask'>;
  earlier: Turn[];
  now: Date;
}

/** An answer worked out in code. No source is searched and no model is asked. */
export interface Exact {
  /** Markdown. */
  sentence: string;
  blocks?: Block[];
  source?: Pick<Document, 'url' | 'title' | 'publisher' | 'date' | 'licence'>;
  suggestions?: string[];
  /** Left out, it is not cached. */
  lifetimeMs?: number;
}

/** Gives nothing for a question that is not its kind. */
export type Card = (asked: Asked, parts: ExactParts) => Exact | undefined | Promise<Exact | undefined>;

export function resultBlock(icon: string, label: string, value: string, detail?: string): Block {
  return { type: 'result', id: 'result', icon, payload: { label, value, detail }, sourceRefs: [] };
}

/** The groups of the first pattern that matches. */
export function firstMatch(patterns: RegExp[], text: string): Partial<Record<string, string>> | undefined {
  const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? (match.groups ?? {}) : undefined;
}

export function regionOf(locale = ''): string | undefined {
  return /-([a-z]{2})\b/i.exec(locale)?.[1]?.toUpperCase();
}
