import {
  applyToBlocks,
  citedNumbers,
  openingBlockId,
  sourceRefsOf,
  type Block,
  type BlockEvent,
  type BlockOf,
} from '@visual-ai-answer/contract';
import type { Passage } from '../../../evidence/types.ts';
import { TokenLimit } from '../../../model/answer-model.ts';
import { terms } from '../../../text/words.ts';
import { textBlock } from '../text-block.ts';
import { FEWEST_STEPS, stepsIn } from './instructions.ts';
import type { Detail, Scene } from './scene.ts';

export const STEPS_FOLLOW = 'Follow these steps:';
const RESULTS_READ = 4;
const MOST_REPEATS = 4;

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

/** An encyclopedia that only shares a word with a task ("boil", in Surgery) has nothing to say on how to do it. */
export function bearsOnTask({ title, url, text, publisher }: Passage, { findings, subjects }: Scene): boolean {
  if (!['Wikipedia', 'WordNet', 'GeoNames'].includes(publisher) || stepsIn(text)) return true;
  if (subjects.some((subject) => subject.url === url)) return true;
  return publisher === 'Wikipedia' && new Set(terms(title)).isSubsetOf(new Set(terms(findings.question.text)));
}

/** The steps of the best passage that has any, in its own words. */
export function stepsFrom({ shape }: Scene, passages: Passage[]): Detail | undefined {
  if (shape !== 'steps') return undefined;
  const [found] = passages.slice(0, RESULTS_READ).flatMap(({ url, text }) => {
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

/** The events that set out as steps what a reply wrote as prose or bullets. */
function asSteps(blocks: Block[], language: string): BlockEvent[] {
  if (blocks[0]?.type === 'steps' && language === 'en') return [textBlock(STEPS_FOLLOW)];
  const texts = blocks.filter((block) => block.type === 'text');
  // A section under a numbered heading is one step.
  const whole = texts
    .map(({ title = '', payload: { text } }) =>
      /^(?:step )?\d/i.test(title) ? `${title}: ${text.replace(/(?:^|\n)- /g, ' ').trim()}` : text,
    )
    .join('\n');
  const found = texts.length === blocks.length && !whole.includes('```') ? stepsIn(whole) : undefined;
  if (!found) return [];
  return [
    ...texts.filter(({ id }) => id !== openingBlockId).map(({ id }) => ({ type: 'remove' as const, id })),
    { ...textBlock(found.before || STEPS_FOLLOW), sourceRefs: citedNumbers(found.before) },
    stepsBlock(found.steps),
  ];
}

function distinctIn({ payload }: BlockOf<'steps'>) {
  return [...new Map(payload.steps.map((step) => [step.text, step])).values()];
}

/** Passes a reply on, and makes steps of it when it ends or breaks off. Small models seldom write a numbered list. */
export async function* withSteps(events: AsyncIterable<BlockEvent>, language: string): AsyncGenerator<BlockEvent> {
  let blocks: Block[] = [];
  try {
    for await (const event of events) {
      const isLooping = event.type === 'steps' && event.payload.steps.length - distinctIn(event).length >= MOST_REPEATS;
      const shown = isLooping ? { ...event, payload: { steps: distinctIn(event) } } : event;
      blocks = applyToBlocks(blocks, shown);
      yield shown;
      // The numbers count on, so nothing else notices that the model is going round in circles.
      if (isLooping) throw new TokenLimit('The model repeated its steps');
    }
  } finally {
    yield* asSteps(blocks, language);
  }
}
