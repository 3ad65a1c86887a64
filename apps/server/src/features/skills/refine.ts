import type { Notice, Refinement } from '@visual-ai-answer/contract';
import { follow, partsFor } from './follow.ts';
import type { Job } from './job.ts';
import { frameTokensOf } from './prompt.ts';
import { tokensIn } from './size.ts';
import type { Work } from './work.ts';

const ROLE =
  'You are an editor. Make the change that is asked for, and give back the whole text. Keep whatever the change does not concern word for word, with its language and layout. Invent no facts.';
const TEMPERATURE = 0.4;
/** Of the draft, this much on each side of a passage is shown with it. */
const SURROUNDING_CHARS = 1_500;

const asked = (instruction: string) => `Change this text as follows: ${instruction}`;

const example = {
  instruction: asked('leave out the weather, and friendlier'),
  text: 'The meeting is at 3. It may rain, so take a coat. Bring the report.',
  result: 'See you at the meeting at 3! Could you bring the report, please?',
};

/** The job with its background, if the model can read that beside the text and will not mistake one for the other. */
function withBackground({ model }: Work, job: Job, background: Job['background'], text: string): Job {
  const informed = { ...job, background };
  const fits = frameTokensOf(informed) + 4 * tokensIn(text) < model.contextTokens * 0.8;
  return fits && !model.isSmall ? informed : job;
}

/** A model may give back the whole draft, or end a sentence whose own stop was not selected. */
function spliced(before: string, result: string, after: string): string {
  if (result.startsWith(before.trimStart()) && result.endsWith(after.trimEnd())) return result;
  return before + result + (/[.!?。]$/.test(result) ? after.replace(/^[.!?。]/, '') : after);
}

async function refinePassage(work: Work, job: Job, draft: string, { start, end }: NonNullable<Refinement['passage']>) {
  const text = draft.slice(start, end).trim();
  const from = draft.indexOf(text, start);
  const [before, after] = [draft.slice(0, from), draft.slice(from + text.length)];
  const background = {
    lead: 'The text is a passage of this draft. Give back only what takes its place, so that it reads on from the words around it.',
    text: before.slice(-SURROUNDING_CHARS) + text + after.slice(0, SURROUNDING_CHARS),
  };
  const flaw = await follow(work, withBackground(work, job, background, text), text, before);
  work.page.show(spliced(before, work.page.text.slice(before.length), after));
  return flaw;
}

interface Context {
  /** What the draft was made from. */
  background?: Job['background'];
  aboutWriter: string;
}

/** Changes a draft, or one passage of it, as the user has asked. Gives the reason if the result is not whole. */
export function refine(
  work: Work,
  { draft, instruction, passage }: Refinement,
  { background, aboutWriter }: Context,
): Promise<Notice | undefined> {
  const job: Job = {
    role: ROLE,
    instruction: `${asked(instruction)}\n${aboutWriter}`.trim(),
    example,
    // A small model tends to copy a text whose instruction only stands before it.
    reminder: work.model.isSmall ? `Rewrite the text above with this change: ${instruction}` : undefined,
    temperature: TEMPERATURE,
    size: 'freely',
  };
  if (passage) return refinePassage(work, job, draft, passage);
  const text = draft.trim();
  if (partsFor(job, text, work.model.contextTokens).length === 1)
    return follow(work, withBackground(work, job, background, text), text);
  const inPart = 'This is one part of a longer text. If the change below does not concern it, give it back as it is.';
  return follow(work, { ...job, instruction: `${inPart} ${job.instruction}` }, text);
}
