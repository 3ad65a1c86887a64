import type { Photo } from '../primitives.ts';

/** The few shapes that every kind of answer is reduced to outside the app. Texts are Markdown. */
export type Part =
  | { type: 'heading'; text: string; detail?: string }
  | { type: 'text'; text: string; quote?: boolean }
  | { type: 'photo'; photo: Photo; title?: string }
  | { type: 'facts'; facts: { label: string; value: string }[] }
  | { type: 'timeline'; events: { date: string; label: string; detail: string; aside?: string }[] }
  | { type: 'table'; columns: string[]; rows: { label: string; cells: { text: string; bar?: number }[] }[] }
  | { type: 'steps'; steps: { title?: string; text: string }[] }
  | { type: 'links'; links: { label: string; url: string; detail: string }[] }
  | { type: 'tips'; tips: string[] };
