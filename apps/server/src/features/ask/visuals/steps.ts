import { sourceRefsOf } from '@visual-ai-answer/contract';
import type { Detail, Scene } from './scene.ts';

const FEWEST_STEPS = 3;

/** The parts of "1. Do this. 2. Do that." or "Step 1: …", as long as the numbers count up. */
function numberedParts(text: string): string[] {
  const marks = [...text.matchAll(/(?:^|\s)(?:step )?(\d{1,2})[.):] /gi)].reduce<RegExpExecArray[]>(
    (run, mark) => (Number(mark[1]) === run.length + 1 ? [...run, mark] : run),
    [],
  );
  return marks.map((mark, index) => text.slice(mark.index + mark[0].length, marks[index + 1]?.index).trim());
}

export function stepsFrom({ shape, findings }: Scene): Detail | undefined {
  const passage = findings.passages.find(({ text }) => numberedParts(text).length >= FEWEST_STEPS);
  if (shape !== 'steps' || !passage) return undefined;
  return {
    passages: [],
    build(sources) {
      const claims = numberedParts(passage.text).flatMap((step) => sources.cite(passage.url, step) ?? []);
      if (claims.length < FEWEST_STEPS) return undefined;
      const payload = { steps: claims.map(({ text }) => ({ text })) };
      return {
        type: 'steps',
        id: 'steps',
        icon: 'list-ordered',
        title: 'Step by step',
        payload,
        claims,
        sourceRefs: sourceRefsOf(claims),
      };
    },
  };
}
