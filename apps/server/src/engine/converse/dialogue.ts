import { citedNumbers } from '@visual-ai-answer/contract';
import { PromptTooLong, ToolsRefused, type Prompt, type ToolCall } from '../model/answer-model.ts';
import { AnswerFailure } from '../writing.ts';
import { firstEvidence } from './first-evidence.ts';
import { instructionsFor } from './instructions.ts';
import { promptRoomOf, replyTokensOf, sizeOf } from './room.ts';
import { situationOf } from './situation.ts';
import { offersFor, runCalls } from './toolbox.ts';
import { messagesOf, type Evidence, type Transcript } from './transcript.ts';
import type { Turn } from './turn.ts';

export const TEMPERATURE = 0.2;
const LONGEST_ASIDE_CHARS = 300;
/** A prompt that the model finds too long is halved, down to this share of the room. */
const SMALLEST_SHARE = 1 / 16;
const answerNow = 'No more tools can be called. Answer now with what you have, and say what you could not find.';

/** The words so far only announced a tool call ("Let me look that up"), and the answer is still to come. */
export class Aside extends Error {}

/** The rounds' results as plain evidence, for a model that may not see or call tools any more. */
function withoutRounds(transcript: Transcript): Transcript {
  const results = [transcript.evidence, ...transcript.rounds.flatMap(({ calls }) => calls.map(({ result }) => result))];
  const sources = results.toReversed().flatMap((result) => result.sources ?? []);
  const note = results.flatMap((result) => result.note || []).join('\n');
  return { ...transcript, evidence: { ...transcript.evidence, sources, note }, rounds: [] };
}

/** The loop: calls the model and the tools that it asks for, until it has answered. */
export class Dialogue {
  readonly #turn: Turn;
  readonly #startedAt = performance.now();
  #transcript: Transcript;
  #hasTools: boolean;
  #roomShare = 1;
  #unanswered?: { words: string; calls: ToolCall[] };

  constructor(turn: Turn, evidence: Evidence, hasTools: boolean) {
    const { earlier, request } = turn;
    this.#turn = turn;
    this.#hasTools = hasTools;
    this.#transcript = { earlier, situation: situationOf(turn), question: request.text, evidence, rounds: [] };
  }

  get prompt(): Prompt {
    const { model } = this.#turn.parts;
    const system = instructionsFor(model, this.#hasTools);
    const tools = this.#hasTools ? offersFor(this.#turn) : undefined;
    const room = (promptRoomOf(this.#turn) - sizeOf(system + JSON.stringify(tools ?? ''))) * this.#roomShare;
    const messages = messagesOf(this.#transcript, room, model.evidenceChars * (model.isSlow ? 0.5 : 2));
    return { system, messages, tools, maxTokens: replyTokensOf(this.#turn), temperature: TEMPERATURE };
  }

  /** The answer's Markdown, across all rounds. After it throws `Aside`, call it again for the answer proper. */
  async *words(): AsyncGenerator<string> {
    let hasBegun = false;
    for (;;) {
      const mustAnswer = await this.#answerCalls();
      const { words, calls } = yield* this.#callModel(mustAnswer);
      if (calls.length === 0) return;
      const isAside = words.length <= LONGEST_ASIDE_CHARS && citedNumbers(words).length === 0;
      hasBegun ||= !isAside;

      if (this.#hasTools && !mustAnswer) this.#unanswered = { words, calls };
      else if (hasBegun) return;
      else if (this.#hasTools) this.#putToolsAway();
      else throw new AnswerFailure('failed', 'The model gave no answer. Try again.');

      if (hasBegun) yield '\n\n';
      else if (words) throw new Aside();
    }
  }

  /** Runs the tools that the model called, and tells whether the budget is now spent. */
  async #answerCalls(): Promise<boolean> {
    if (!this.#unanswered) return false;
    const { words, calls } = this.#unanswered;
    const { budget } = this.#turn;
    this.#unanswered = undefined;
    const answered = await runCalls(calls, this.#turn);
    const rounds = this.#transcript.rounds.push({ words, calls: answered });
    const isSpent = rounds >= budget.rounds || performance.now() - this.#startedAt > budget.ms;
    const last = answered.at(-1);
    if (isSpent && last) last.result = { ...last.result, note: `${last.result.note ?? ''}\n${answerNow}`.trim() };
    return isSpent;
  }

  async *#callModel(mustAnswer: boolean): AsyncGenerator<string, { words: string; calls: ToolCall[] }> {
    const { writing, parts } = this.#turn;
    const calls: ToolCall[] = [];
    let words = '';
    const onPicturesUnseen = () => void (this.#turn.files.picturesUnseen = true);
    writing.emit({ type: 'stage', stage: 'writing' });
    try {
      for await (const piece of parts.model.reply({ ...this.prompt, mustAnswer, onPicturesUnseen }, writing.signal)) {
        if (typeof piece !== 'string') calls.push(piece);
        else {
          words += piece;
          yield piece;
        }
      }
    } catch (error) {
      if (words || !(await this.#recoverFrom(error))) throw error;
      return yield* this.#callModel(mustAnswer);
    }
    return { words, calls };
  }

  async #recoverFrom(error: unknown): Promise<boolean> {
    if (error instanceof PromptTooLong) return (this.#roomShare /= 2) >= SMALLEST_SHARE;
    if (!(error instanceof ToolsRefused && this.#hasTools)) return false;
    this.#putToolsAway();
    const { sources, note } = this.#transcript.evidence;
    if (!sources?.length && !note) this.#transcript.evidence = await firstEvidence(this.#turn, false);
    return true;
  }

  #putToolsAway(): void {
    this.#hasTools = false;
    this.#transcript = withoutRounds(this.#transcript);
  }
}
