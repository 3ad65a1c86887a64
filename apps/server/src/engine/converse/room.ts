import type { Turn } from './turn.ts';

/** Holds for English with a margin, and about holds for scripts of three bytes a letter. */
const BYTES_PER_TOKEN = 3;
/** Of a small context, the reply gets this share at most. */
const REPLY_SHARE = 0.25;
/** Of a prompt, one tool's result gets this share at most. */
const RESULT_SHARE = 0.6;

export const sizeOf = (text: string) => Buffer.byteLength(text);

export function replyTokensOf({
  budget,
  parts,
}: Pick<Turn, 'budget'> & { parts: Pick<Turn['parts'], 'model'> }): number {
  return Math.min(budget.replyTokens, Math.floor(parts.model.contextTokens * REPLY_SHARE));
}

/** The size that a whole prompt may have, as `sizeOf` counts it. */
export function promptRoomOf(turn: Turn): number {
  return (turn.parts.model.contextTokens - replyTokensOf(turn)) * BYTES_PER_TOKEN;
}

/** In characters. `times` is for text that the user chose, which is worth a longer wait than search results. */
export function evidenceRoomOf(turn: Turn, times = 1): number {
  return Math.floor(Math.min(turn.parts.model.evidenceChars * times, promptRoomOf(turn) * RESULT_SHARE));
}
