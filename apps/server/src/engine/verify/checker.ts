import { setImmediate } from 'node:timers/promises';
import { applyToBlocks, blockSchema, type Block, type BlockEvent } from '@visual-ai-answer/contract';
import type { ModelPlatform } from '../model/answer-model.ts';
import type { Metrics } from '../../base/platform.ts';
import { checkBlock } from './blocks.ts';
import { createGapCloser } from './gaps.ts';
import { createJudge, type Judge } from './judge.ts';
import { createMeaningComparer } from './meaning/meaning.ts';
import type { ClaimChecker, Grounds } from './types.ts';

export function createClaimChecker(
  platform: ModelPlatform & { metrics: Pick<Metrics, 'claimWithdrawn'> },
): ClaimChecker {
  const compare = createMeaningComparer(platform);
  let lastTurn = Promise.resolve();

  /** One claim a turn of the event loop, so that other answers' words are sent in between. */
  const awaitTurn = () => (lastTurn = lastTurn.then(() => setImmediate()));

  function judgeOn(grounds: Grounds): Judge {
    // Reading the passages waits for the first finished block, which keeps it off the way to the first word.
    let judge: Judge | undefined;
    return async (assertion) => {
      await awaitTurn();
      const verdict = await (judge ??= createJudge(
        { ...grounds, sources: grounds.sources.known, language: 'en' },
        compare,
      ))(assertion);
      if (verdict === 'withdrawn') platform.metrics.claimWithdrawn();
      return verdict;
    };
  }

  async function* check(events: AsyncIterable<BlockEvent>, grounds: Grounds): AsyncGenerator<BlockEvent> {
    const judge = judgeOn(grounds);
    const showsDrafts = true;
    const results: BlockEvent[] = [];
    const closeGap = createGapCloser();
    let drafts: Block[] = [];
    let checking = Promise.resolve();
    let openId: string | undefined;

    const draftOf = (id?: string) => drafts.find((block) => block.id === id);
    function finish(draft: Block | undefined): void {
      if (!draft) return;
      checking = checking.then(async () => {
        const checked = await checkBlock(draft, judge, 'en');
        if (draftOf(draft.id) !== draft) return;
        results.push(...closeGap(draft, checked).filter((event) => event !== draft || !showsDrafts));
      });
      // A failure is thrown where `checking` is awaited.
      checking.catch(() => undefined);
    }

    try {
      for await (const event of events) {
        yield* results.splice(0);
        const isEdit = event.type === 'delta' || event.type === 'remove';
        if (!isEdit && !blockSchema.safeParse(event).success) {
          yield event;
          continue;
        }
        if (event.id !== openId) finish(draftOf(openId));
        openId = event.id;
        drafts = applyToBlocks(drafts, event);
        if (showsDrafts || event.type === 'remove') yield event;
      }
    } finally {
      finish(draftOf(openId));
      await checking;
      yield* results;
    }
  }

  return { check };
}
