import { AnswerFailure } from '../../writing.ts';
import { PromptTooLong } from '../answer-model.ts';
import { modelBusy } from '../text-model.ts';

const BUSY_STATUSES = [408, 429, 503, 504, 529];

/** For the log. The endpoint's own words stay out of it, since they may quote the prompt. */
const advice = {
  unreachable: 'The model endpoint cannot be reached. Check MODEL_URL.',
  credit: 'The account of MODEL_KEY has no credit left.',
  key: 'The model endpoint refused a request. Check MODEL_KEY.',
  busy: 'The model endpoint is overloaded, still loading, or over its rate limit.',
  length: 'A prompt was too long for the model. Set MODEL_CONTEXT_TOKENS to the size of its context.',
  fault: 'The model endpoint failed. See its own log.',
  request: 'The model endpoint refused a request. Check MODEL_NAME, and that MODEL_URL ends in /v1.',
};

function kindOf(status: number | undefined, said: string): keyof typeof advice {
  if (status === undefined) return 'unreachable';
  // Anthropic refuses an empty account, and Google a wrong key, with status 400.
  if (status === 402 || /insufficient_quota|credit balance/.test(said)) return 'credit';
  if (BUSY_STATUSES.includes(status)) return 'busy';
  if (status === 401 || status === 403 || /API.key/i.test(said)) return 'key';
  if (status === 413 || /context.(?:length|size|window)|too long|too many tokens/i.test(said)) return 'length';
  return status >= 500 ? 'fault' : 'request';
}

/** Why an endpoint did not begin a reply. */
export class Refusal {
  readonly kind: keyof typeof advice;
  readonly advice: string;
  readonly details: { status?: number; code?: string };

  /** `said` is the body of the reply, and `code` tells why there was none. */
  constructor({ status, said = '', code }: { status?: number; said?: string; code?: string }) {
    this.kind = kindOf(status, said);
    this.advice = advice[this.kind];
    this.details = { status, code };
  }

  /** What the user is told. */
  get failure(): AnswerFailure {
    if (this.kind === 'busy') return modelBusy();
    if (this.kind === 'length') return new PromptTooLong();
    if (this.kind === 'unreachable') return new AnswerFailure('failed', 'The model cannot be reached. Try again.');
    return new AnswerFailure('failed', 'The model could not take this request. Try again later.');
  }
}
