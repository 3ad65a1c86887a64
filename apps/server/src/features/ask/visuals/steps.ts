import {
  applyToBlocks,
  citedNumbers,
  openingBlockId,
  sourceRefsOf,
  type Block,
  type BlockEvent,
  type BlockOf,
} from '@visual-ai-answer/contract';
import { textBlock } from '../text-block.ts';
import { FEWEST_STEPS, stepsIn } from './instructions.ts';
import type { Detail, Scene } from './scene.ts';

export const STEPS_FOLLOW = 'Follow these steps:';
const RESULTS_READ = 4;

function stepsBlock(steps: string[]): BlockOf<'steps'> {
  return {
    type: 'steps',
    id: 'steps',
    icon: 'list-ordered',
    title: 'Step by step',
    payload: { steps: steps.map((text) => ({ text })) },
    sourceRefs: citedNumbers(steps.join(' ')),
  };
}

/** The steps of the best passage that has any, in its own words. */
export function stepsFrom({ shape, findings }: Scene): Detail | undefined {
  if (shape !== 'steps') return undefined;
  const [found] = findings.passages.slice(0, RESULTS_READ).flatMap(({ url, text }) => {
    // A cut passage would be a method with steps left out.
    const steps = / … ./.test(text) ? undefined : stepsIn(text)?.steps;
    return steps ? [{ url, steps }] : [];
  });
  if (!found) return undefined;
  return {
    passages: [],
    build(sources) {
      const claims = found.steps.flatMap((step) => sources.cite(found.url, step) ?? []);
      if (claims.length < FEWEST_STEPS) return undefined;
      return { ...stepsBlock(claims.map(({ text }) => text)), claims, sourceRefs: sourceRefsOf(claims) };
    },
  };
}

/** Passes a reply on. If it ends without steps but its prose or bullets hold some, they are set out as steps. */
export async function* withSteps(events: AsyncIterable<BlockEvent>): AsyncGenerator<BlockEvent> {
  let blocks: Block[] = [];
  for await (const event of events) {
    blocks = applyToBlocks(blocks, event);
    yield event;
  }
  const texts = blocks.filter((block) => block.type === 'text');
  const whole = texts.map(({ payload }) => payload.text).join('\n');
  const found = texts.length === blocks.length && !whole.includes('```') ? stepsIn(whole) : undefined;
  if (!found) return;
  for (const { id } of texts) if (id !== openingBlockId) yield { type: 'remove', id };
  yield { ...textBlock(found.before || STEPS_FOLLOW), sourceRefs: citedNumbers(found.before) };
  yield stepsBlock(found.steps);
}
