import type { Turn } from './turn.ts';

/** Holds for English with a margin, and about holds for scripts of three bytes a letter. */
export const BYTES_PER_TOKEN = 3;
/** Of a small context, the reply gets this share at most. */
const REPLY_SHARE = 0.25;
/** Of a prompt, one tool's result gets this share at most. */
const RESULT_SHARE = 0.6;
/** A round of deep research gets this many times the room of a search, and at most this share of a prompt. */
const RESEARCH_ROUND = { times: 3, share: 0.3 };

export const sizeOf = (text: string) => Buffer.byteLength(text);

export const tokensIn = (size: number) => Math.ceil(size / BYTES_PER_TOKEN);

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
  const wanted = turn.parts.model.evidenceChars * times;
  return Math.floor(Math.min(wanted, promptRoomOf(turn) * RESULT_SHARE, turn.evidenceLimit));
}

/** In characters, for the results of that many calls together. */
export function roundRoomOf(turn: Turn, calls = 1): number {
  const { isSmall, isSlow } = turn.parts.model;
  if (!turn.research) return evidenceRoomOf(turn, Math.min(2, calls));
  const wanted = evidenceRoomOf(turn, isSmall ? 1 : isSlow ? 2 : RESEARCH_ROUND.times);
  return Math.floor(Math.min(wanted, promptRoomOf(turn) * RESEARCH_ROUND.share));
}
