import { SECOND } from '../../base/time.ts';

/** What one answer may spend. When any part runs out, the model answers with what it has. */
export interface Budget {
  /** Model calls that may end in tool calls. */
  rounds: number;
  callsPerRound: number;
  queriesPerSearch: number;
  pages: number;
  pagesPerSearch: number;
  /** After this long no further round starts. */
  ms: number;
  replyTokens: number;
}

export const quickBudget: Budget = {
  rounds: 3,
  callsPerRound: 6,
  queriesPerSearch: 4,
  pages: 24,
  pagesPerSearch: 8,
  ms: 90 * SECOND,
  replyTokens: 3_000,
};
