import {
  applyToBlocks,
  blockSchema,
  hasContent,
  isWritten,
  type Block,
  type BlockEvent,
} from '@visual-ai-answer/contract';
import { detectLanguage } from '../../base/language/detect.ts';
import type { Metrics, Platform } from '../../base/platform.ts';
import { spareTime } from '../../base/spare-time.ts';
import { CheckedBlock, type Entry } from './checked-block.ts';
import { Judge } from './judge.ts';
import { givesOpinions, isDoubted, secondOpinion, undecided } from './second-opinion.ts';
import type { ClaimChecker, Grounds } from './types.ts';

/** More underlines than these in a block's uncited sentences tell a reader nothing: it is all the model's own. */
const MOST_UNCITED_MARKS = 2;

/** The check of one answer. It follows the blocks as they are written, and judges each beside the stream. */
class AnswerCheck {
  readonly #grounds: Grounds;
  readonly #judge: Judge;
  readonly #checks = new Map<Block, CheckedBlock | undefined>();
  readonly #marked: CheckedBlock[] = [];
  /** The claims that wait for the second opinion. Until then they show as undecided, so that no mark comes and goes. */
  readonly #waiting = new Set<Entry>();
  #drafts: Block[] = [];
  #lastId?: string;
  #language?: string;
  /** Set while blocks are being judged. */
  work?: Promise<void>;

  constructor(grounds: Grounds) {
    this.#grounds = grounds;
    this.#judge = new Judge(grounds);
  }

  follow(event: BlockEvent): void {
    const isWhole = event.type !== 'delta' && event.type !== 'remove';
    if (isWhole && !blockSchema.safeParse(event).success) return;
    this.#drafts = applyToBlocks(this.#drafts, event);
    for (const draft of this.#drafts) {
      const hasEnded = draft.id === event.id ? isWhole : draft.id === this.#lastId;
      if (hasEnded && !draft.growing) this.#start(draft);
    }
    this.#lastId = event.id;
  }

  /** The blocks that have been judged since the last call, unless they have changed meanwhile. */
  takeMarked(): Block[] {
    const shown = (entry: Entry) =>
      this.#waiting.has(entry) ? undecided(entry.statement, this.#grounds) : entry.verdict;
    return [...new Set(this.#marked.splice(0))]
      .filter(({ draft }) => this.#drafts.includes(draft))
      .map((block) => block.marked(this.#grounds, shown));
  }

  async finish(): Promise<void> {
    for (const draft of this.#drafts) this.#start(draft);
    await this.work;
  }

  async askAgain(onFailure: () => void): Promise<void> {
    await secondOpinion(this.entries, this.#grounds, this.#judge.givenIn(this.#language ?? 'en'), onFailure);
  }

  stopWaiting(): void {
    this.#marked.push(...this.#blocks.filter(({ entries }) => entries.some((entry) => this.#waiting.has(entry))));
    this.#waiting.clear();
  }

  get entries() {
    return this.#blocks.flatMap(({ entries }) => entries);
  }

  get #blocks(): CheckedBlock[] {
    return this.#drafts.flatMap((draft) => this.#checks.get(draft) ?? []);
  }

  #start(draft: Block): void {
    if (this.#checks.has(draft) || !hasContent(draft) || !isWritten(draft)) return;
    this.#checks.set(draft, undefined);
    const work = (this.work = Promise.resolve(this.work).then(async () => {
      await this.#check(draft);
      if (this.work === work) this.work = undefined;
    }));
    // A failure is thrown where the work is awaited.
    work.catch(() => undefined);
  }

  async #check(draft: Block): Promise<void> {
    await spareTime();
    if (!this.#drafts.includes(draft)) return;
    const { question } = this.#grounds;
    const block = new CheckedBlock(
      draft,
      question,
      this.#language ?? detectLanguage(question),
      this.#blocks.at(-1)?.entries.at(-1)?.written.words,
    );
    this.#language = block.language;
    this.#judge.restsOnSources ||= block.entries.some(({ statement }) => statement.cited.length > 0);
    for (const entry of block.entries) {
      entry.verdict = await this.#judge.verdictOn(entry.statement);
      await spareTime();
    }
    const own = block.entries.filter(
      ({ statement, verdict }) => statement.cited.length === 0 && verdict?.unfound && !verdict.conflict,
    );
    if (own.length > MOST_UNCITED_MARKS) for (const entry of own) entry.verdict = { support: [] };
    if (givesOpinions(this.#grounds.model))
      for (const entry of block.entries.filter(isDoubted)) this.#waiting.add(entry);
    this.#checks.set(draft, block);
    this.#marked.push(block);
  }
}

/** The events as they come, and between them each marked block as soon as it is ready. */
async function* withMarked(events: AsyncIterable<BlockEvent>, answer: AnswerCheck): AsyncGenerator<BlockEvent> {
  const iterator = events[Symbol.asyncIterator]();
  try {
    for (;;) {
      const next = iterator.next();
      // Its failure is thrown below.
      next.catch(() => undefined);
      if (answer.work) await Promise.race([next, answer.work]);
      for (const block of answer.takeMarked()) yield block;
      const step = await next;
      if (step.done) return;
      answer.follow(step.value);
      yield step.value;
    }
  } finally {
    // Not awaited: it would wait for the event that has been asked for.
    iterator.return?.().catch(() => undefined);
  }
}

export function createClaimChecker({
  log,
  metrics,
}: Pick<Platform, 'log'> & { metrics: Pick<Metrics, 'claimUnfound'> }): ClaimChecker {
  return {
    async *check(events, grounds) {
      const answer = new AnswerCheck(grounds);
      try {
        yield* withMarked(events, answer);
        await answer.finish();
        yield* answer.takeMarked();
        // The error is not logged, since an endpoint's may repeat the prompt.
        await answer.askAgain(() => log.info('The model gave no second opinion on some claims in doubt'));
      } finally {
        await answer.finish();
        answer.stopWaiting();
        yield* answer.takeMarked();
      }
      for (const { verdict } of answer.entries) if (verdict?.support.length === 0) metrics.claimUnfound();
    },
  };
}
