import { setTimeout as sleep } from 'node:timers/promises';
import { aborted } from 'node:util';
import { researchStepId, type Step } from '@visual-ai-answer/contract';
import { lifetimes } from '../../lifetimes.ts';
import type { Prompt } from '../../model/answer-model.ts';
import { deepBudget, type Budget } from '../budget.ts';
import { roundRoomOf, sizeOf, tokensIn } from '../room.ts';
import type { Evidence } from '../transcript.ts';
import type { Turn } from '../turn.ts';
import { Plan } from './plan.ts';

/** How many questions a deep one counts as against the rate limit. */
export const RESEARCH_COST = 5;
const QUERIES_PER_ROUND = 12;
/** Kept back for the second opinion on the report's claims. */
const CHECK_TOKENS = 40_000;
/** A search that is cut short has this long to pick passages from what it has. */
const WIND_DOWN_MS = 300;

/** Why a research ended before the model had finished with it. */
const cuts = {
  hurried: { cause: 'The research was ended early', lifetimeMs: 0 },
  time: { cause: 'The research reached its time limit', lifetimeMs: lifetimes.degraded },
  size: { cause: 'The research reached its size limit', lifetimeMs: lifetimes.lasting },
  failure: { cause: 'The model failed during the research', lifetimeMs: lifetimes.degraded },
};
export type Cut = keyof typeof cuts;

/** A reply counts at the most that it may take, since a model's reasoning is not seen. */
function tokensOf({ system, tools, messages, maxTokens }: Prompt): number {
  const words = messages.map((message) => ({ ...message, pictures: undefined }));
  return tokensIn(sizeOf(JSON.stringify([system, tools, words]))) + maxTokens;
}

/** What a deep question adds to its turn: the plan, the clock and the count of tokens. */
export class Research {
  readonly budget: Budget;
  readonly plan = new Plan((step) => this.#show(step));
  /** The addresses of the results that have been fetched. */
  readonly fetched = new Set<string>();
  /** Aborts on Answer now and when the time is up. */
  readonly signal: AbortSignal;
  readonly cutShort: Promise<unknown>;
  readonly #turn: Turn;
  readonly #startedAt = performance.now();
  readonly #timer: NodeJS.Timeout;
  #stage = 'searching';
  #tokens = CHECK_TOKENS;
  #queriesLeft = 0;

  constructor(turn: Turn) {
    const timeUp = new AbortController();
    this.#turn = turn;
    this.budget = deepBudget(turn.parts.model, turn.parts.platform.config);
    this.#timer = setTimeout(() => timeUp.abort(), this.budget.ms);
    this.signal = AbortSignal.any([turn.writing.hurried, timeUp.signal]);
    this.cutShort = aborted(this.signal, this);
    this.#showWhole({ status: 'running' });
  }

  get interruption(): Cut | undefined {
    if (!this.signal.aborted) return undefined;
    return this.#turn.writing.hurried.aborted ? 'hurried' : 'time';
  }

  round<Value>(work: () => Promise<Value>): Promise<Value> {
    this.#stage = 'searching';
    this.#queriesLeft = QUERIES_PER_ROUND;
    return this.#turn.sources.inOneChange(work);
  }

  /** How many of these queries this round may still send. */
  takeQueries(count: number): number {
    const taken = Math.min(count, this.#queriesLeft);
    this.#queriesLeft -= taken;
    return taken;
  }

  unlessCutShort(result: Promise<Evidence>): Promise<Evidence> {
    return Promise.race([result, this.cutShort.then(() => sleep(WIND_DOWN_MS, { note: 'This was cut short.' }))]);
  }

  count(prompt: Prompt): void {
    this.#tokens += tokensOf(prompt);
  }

  /** Why this call has to be the report, if it has: it may research only while the report after it is paid for too. */
  cutBefore(prompt: Prompt, rounds: number): Cut | undefined {
    if (this.interruption) return this.interruption;
    const call = tokensOf(prompt);
    const report = Math.min(call + tokensIn(roundRoomOf(this.#turn)), this.#turn.parts.model.contextTokens);
    return rounds >= this.budget.rounds || this.#tokens + call + report > this.budget.tokens ? 'size' : undefined;
  }

  beginReport(cut?: Cut): void {
    const { emit } = this.#turn.writing;
    emit({ type: 'stage', stage: (this.#stage = 'writing') });
    this.plan.skipWaiting();
    if (!cut) return;
    const { cause, lifetimeMs } = cuts[cut];
    emit({
      type: 'notice',
      code: 'research-cut',
      message: `${cause}, so this report uses what had been found by then.`,
    });
    this.#turn.limitLifetime(lifetimeMs);
  }

  [Symbol.dispose](): void {
    clearTimeout(this.#timer);
    this.#showWhole({ status: 'done', ms: Math.round(performance.now() - this.#startedAt) });
  }

  #showWhole(state: Pick<Step, 'status' | 'ms'>): void {
    this.#show({ id: researchStepId, tool: 'research', label: 'Deep research', ...state });
  }

  #show(step: Step): void {
    this.#turn.writing.emit({ type: 'stage', stage: this.#stage, step });
  }
}
