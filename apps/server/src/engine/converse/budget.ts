import type { Config } from '../../base/settings/config.ts';
import { SECOND } from '../../base/time.ts';
import type { AnswerModel } from '../model/answer-model.ts';

/** What one answer may spend. When any part runs out, the model answers with what it has. */
export interface Budget {
  /** Model calls that may end in tool calls. */
  rounds: number;
  callsPerRound: number;
  queriesPerSearch: number;
  pages: number;
  pagesPerSearch: number;
  /** After this long no further round starts, and deep research breaks off the one under way. */
  ms: number;
  /** Prompts and replies of all model calls together. */
  tokens: number;
  replyTokens: number;
}

export const quickBudget: Budget = {
  rounds: 3,
  callsPerRound: 6,
  queriesPerSearch: 4,
  pages: 24,
  pagesPerSearch: 8,
  ms: 90 * SECOND,
  tokens: Infinity,
  replyTokens: 3_000,
};

const MOST_ROUNDS = { usual: 8, smallOrSlow: 3 };
/** With less context than this for each, earlier rounds would be cut to nothing. */
const CONTEXT_TOKENS_PER_ROUND = 3_000;

export function deepBudget(model: AnswerModel, config: Pick<Config, 'DEEP_SECONDS' | 'DEEP_TOKENS'>): Budget {
  const mostRounds = MOST_ROUNDS[model.isSmall || model.isSlow ? 'smallOrSlow' : 'usual'];
  return {
    rounds: Math.min(
      mostRounds,
      Math.max(quickBudget.rounds, Math.floor(model.contextTokens / CONTEXT_TOKENS_PER_ROUND)),
    ),
    callsPerRound: 8,
    queriesPerSearch: 8,
    pages: 40,
    pagesPerSearch: 8,
    ms: config.DEEP_SECONDS * SECOND,
    tokens: config.DEEP_TOKENS,
    replyTokens: model.isSmall ? quickBudget.replyTokens : 8_000,
  };
}
