import type { Config } from '../../base/settings/config.ts';

/** What is known of a model. What is left out is taken to be as a hosted model has it. */
export interface ModelFacts {
  contextTokens?: number;
  parameters?: number;
  /** How fast it reads a prompt. */
  charsPerSecond?: number;
  takesTools?: boolean;
  sees?: boolean;
  /** It says nothing while it loads its weights and reads the prompt, which can take minutes. */
  startsSilently?: boolean;
}

/** Every current hosted model has at least this. */
const USUAL_CONTEXT_TOKENS = 32_000;
const USUAL_EVIDENCE_CHARS = 11_200;
const CHARS_PER_DOUBLING = 2_600;
const MOST_EVIDENCE_CHARS = 14_000;
/** Leaves over half of a small context to the instructions, the thread and the reply. */
const EVIDENCE_CHARS_PER_TOKEN = 1.35;
/** Evidence is cut to what the model reads in this time, but never below three or four passages. */
const READING_SECONDS = 6;
const LEAST_EVIDENCE_CHARS = 1_500;
const SLOW_CHARS_PER_SECOND = 2_500;
const SMALL_PARAMETERS = 3e9;

export const isSmall = (parameters = Infinity) => parameters < SMALL_PARAMETERS;

export function evidenceCharsFor(contextTokens: number, charsPerSecond = Infinity): number {
  const worthwhile = USUAL_EVIDENCE_CHARS + CHARS_PER_DOUBLING * Math.log2(contextTokens / USUAL_CONTEXT_TOKENS);
  const wanted = Math.max(LEAST_EVIDENCE_CHARS, Math.min(worthwhile, charsPerSecond * READING_SECONDS));
  return Math.floor(Math.min(wanted, MOST_EVIDENCE_CHARS, contextTokens * EVIDENCE_CHARS_PER_TOKEN));
}

export function traitsOf(facts: ModelFacts, config: Pick<Config, 'MODEL_CONTEXT_TOKENS' | 'MODEL_TOOLS'>) {
  const { parameters, charsPerSecond = Infinity, takesTools = true, sees = true } = facts;
  const contextTokens = config.MODEL_CONTEXT_TOKENS ?? facts.contextTokens ?? USUAL_CONTEXT_TOKENS;
  return {
    contextTokens,
    evidenceChars: evidenceCharsFor(contextTokens, charsPerSecond),
    isSlow: charsPerSecond < SLOW_CHARS_PER_SECOND,
    isSmall: isSmall(parameters),
    callsTools: takesTools && (config.MODEL_TOOLS ? config.MODEL_TOOLS === 'on' : !isSmall(parameters)),
    sees,
  };
}
