import type { Source } from '@visual-ai-answer/contract';
import { BrokenStream, PromptTooLong, ToolsRefused, type Prompt, type ToolCall } from '../model/answer-model.ts';
import { AnswerFailure } from '../writing.ts';
import { Aside, mayBeAside } from './aside.ts';
import { briefingFor, roomBeside, type Briefing } from './briefing.ts';
import { firstEvidence } from './first-evidence.ts';
import { planInWords, wordsWithdrawn, writeReportNow } from './research/instructions.ts';
import type { Cut, Research } from './research/research.ts';
import { undecidedReply } from './research/undecided-reply.ts';
import { roundInWords } from './research/without-tools.ts';
import { replyTokensOf } from './room.ts';
import { lastingRemarksOn } from './remarks.ts';
import { questionOf, situationOf } from './situation.ts';
import { runCalls } from './toolbox.ts';
import { messagesOf, together, type Evidence, type Transcript } from './transcript.ts';
import type { Turn } from './turn.ts';

export const TEMPERATURE = 0.2;
/** A prompt that the model finds too long is halved, down to this share of the room. */
const SMALLEST_SHARE = 1 / 16;
/** How often a model without tools is asked what to search for. */
const ROUNDS_IN_WORDS = { usual: 3, smallOrSlow: 1 };
const answerNow = 'No more tools can be called. Answer now with what you have, and say what you could not find.';

interface Reply {
  words: string;
  calls: ToolCall[];
}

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
  /** No more tools run. */
  #isSpent = false;
  #unanswered?: Reply;

  constructor(turn: Turn, evidence: Evidence, hasTools: boolean) {
    const { parts } = turn;
    const remarked = (source: Source) => ({ ...source, remarks: lastingRemarksOn(source, parts.model) });
    const earlier = turn.earlier.map((each) => ({
      ...each,
      cited: each.cited.map(remarked),
      uncited: each.uncited.map(remarked),
    }));
    this.#turn = turn;
    this.#hasTools = hasTools;
    this.#transcript = { earlier, situation: situationOf(turn), question: questionOf(turn), evidence, rounds: [] };
  }

  get prompt(): Prompt {
    return this.#promptWith(briefingFor(this.#turn, this.#hasTools));
  }

  /** The answer's Markdown, across all rounds. After it throws `Aside`, call it again for the answer proper. */
  async *words(): AsyncGenerator<string> {
    let hasBegun = false;
    for (;;) {
      await this.#gather();
      const reply = yield* this.#callModel();
      if (!reply) continue;
      if (reply.calls.length === 0) return;
      const mayCall = this.#hasTools && !this.#isSpent;
      // A report opens with its verdict, so whatever is said on the way to it is an aside.
      hasBegun ||= !mayBeAside(reply.words) && !(mayCall && this.#turn.research);

      if (mayCall) this.#unanswered = reply;
      else if (hasBegun) return;
      else if (this.#hasTools) this.#putToolsAway();
      else throw new AnswerFailure('failed', 'The model gave no answer. Try again.');

      if (hasBegun) yield '\n\n';
      else if (reply.words) throw new Aside();
    }
  }

  #promptWith(briefing: Briefing): Prompt {
    const { model } = this.#turn.parts;
    const room = roomBeside(briefing, this.#turn) * this.#roomShare;
    const messages = messagesOf(this.#transcript, room, model.evidenceChars * (model.isSlow ? 0.5 : 2));
    return { ...briefing, messages, maxTokens: replyTokensOf(this.#turn), temperature: TEMPERATURE };
  }

  /** Fetches what the model has asked for. */
  async #gather(): Promise<void> {
    const { research } = this.#turn;
    if (research && !this.#hasTools && !this.#isSpent) return this.#researchInWords(research);
    if (!this.#unanswered) return;
    const { words, calls } = this.#unanswered;
    this.#unanswered = undefined;
    this.#transcript.rounds.push({ words, calls: await runCalls(calls, this.#turn) });
    if (research && words) this.#addNote(wordsWithdrawn);
  }

  async #researchInWords(research: Research): Promise<void> {
    const { isPrivate, parts } = this.#turn;
    const searched = new Set([this.#transcript.question]);
    const rounds = isPrivate ? 0 : ROUNDS_IN_WORDS[parts.model.isSmall || parts.model.isSlow ? 'smallOrSlow' : 'usual'];
    let cut: Cut | undefined;
    for (let round = 0; round < rounds; round++) {
      const prompt = this.#promptWith({ system: planInWords });
      cut = research.cutBefore(prompt, round);
      const found = cut ? undefined : await roundInWords(prompt, this.#turn, research, searched);
      if (!found) break;
      this.#transcript.evidence = together([this.#transcript.evidence, found]);
    }
    this.#conclude(research.interruption ?? cut);
  }

  /** The prompt for the next call, which is the last once the budget is spent. */
  #nextPrompt(): Prompt {
    const { research, budget } = this.#turn;
    const { prompt } = this;
    if (this.#isSpent) return prompt;
    const rounds = this.#transcript.rounds.length;
    const cut = research?.cutBefore(prompt, rounds);
    const isLate = rounds > 0 && performance.now() - this.#startedAt > budget.ms;
    if (!cut && !isLate && rounds < budget.rounds) return prompt;
    this.#conclude(cut);
    return this.prompt;
  }

  /** Returns nothing when the call is to be made again. */
  async *#callModel(): AsyncGenerator<string, Reply | undefined> {
    const { writing, parts, research } = this.#turn;
    const onPicturesUnseen = () => void (this.#turn.files.picturesUnseen = true);
    const prompt = { ...this.#nextPrompt(), mustAnswer: this.#hasTools && this.#isSpent, onPicturesUnseen };
    const reply: Reply = { words: '', calls: [] };
    if (research) research.count(prompt);
    else writing.emit({ type: 'stage', stage: 'writing' });
    const pieces =
      research && !this.#isSpent
        ? undecidedReply(prompt, this.#turn, research)
        : parts.model.reply(prompt, writing.signal);
    try {
      for await (const piece of pieces) {
        if (typeof piece !== 'string') reply.calls.push(piece);
        else {
          reply.words += piece;
          yield piece;
        }
      }
      return reply;
    } catch (error) {
      if (reply.words || writing.signal.aborted || !(await this.#recoverFrom(error))) throw error;
      return undefined;
    }
  }

  async #recoverFrom(error: unknown): Promise<boolean> {
    if (error instanceof PromptTooLong) return this.#halveRoom();
    if (!(error instanceof ToolsRefused && this.#hasTools)) return this.#endResearchAfter(error);
    this.#putToolsAway();
    const { sources, note } = this.#transcript.evidence;
    if (!sources?.length && !note) this.#transcript.evidence = await firstEvidence(this.#turn, false);
    return true;
  }

  /** A file's pages are picked anew, since cutting them short would silently drop its end. */
  async #halveRoom(): Promise<boolean> {
    const { files, writing } = this.#turn;
    if ((this.#roomShare /= 2) < SMALLEST_SHARE) return false;
    files.roomShare = this.#roomShare;
    if (writing.attachments && this.#transcript.evidence.sources)
      this.#transcript.evidence = await firstEvidence(this.#turn, this.#hasTools);
    return true;
  }

  /** A call that was broken off or failed does not cost the user what has been found. */
  #endResearchAfter(error: unknown): boolean {
    const { research } = this.#turn;
    if (!research || this.#isSpent) return false;
    const hasFailed =
      error instanceof BrokenStream || (error instanceof AnswerFailure && this.#transcript.rounds.length > 0);
    if (hasFailed || research.interruption) this.#conclude(research.interruption ?? 'failure');
    return this.#isSpent;
  }

  #conclude(cut?: Cut): void {
    const { research, parts } = this.#turn;
    this.#isSpent = true;
    research?.beginReport(cut);
    // A small model that has no tools to be kept from would only repeat the note.
    if (this.#hasTools || !parts.model.isSmall) this.#addNote(research ? writeReportNow : answerNow);
  }

  /** After the latest result, where the model reads it last. */
  #addNote(note: string): void {
    const latest = this.#transcript.rounds.at(-1)?.calls.at(-1)?.result ?? this.#transcript.evidence;
    latest.note = `${latest.note ?? ''}\n${note}`.trim();
  }

  #putToolsAway(): void {
    this.#hasTools = false;
    this.#transcript = withoutRounds(this.#transcript);
  }
}
