import type { Notice, Refinement } from '@visual-ai-answer/contract';
import { follow, partsFor } from './follow.ts';
import type { Job } from './job.ts';
import { frameTokensOf } from './prompt.ts';
import { tokensIn } from './size.ts';
import { editedInSteps, mayFulfil, wishIn, type Wish } from './steps.ts';
import type { Work } from './work.ts';

type Passage = NonNullable<Refinement['passage']>;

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

const rewriting = {
  make: {
    role: 'You rewrite texts in new words, as requested. Keep the language, the point of view, and every fact, name and amount. Invent nothing.',
    instruction: 'Rewrite this text.',
    example: {
      instruction: 'Rewrite this text.',
      text: 'Hi Kim,\n\nThe meeting is on Monday at 3. Bring the report.\n\nLee',
      reminder: 'Write a new version of it. Request: friendlier',
      result:
        'Hi Kim,\n\nI look forward to seeing you on Monday at 3! Could you bring the report, please?\n\nAll the best,\nLee',
    },
  },
  shorten: {
    role: 'You make texts more concise. Keep the main point, the language, the point of view, and names and amounts.',
    instruction: 'Shorten this text.',
    example: {
      instruction: 'Shorten this text.',
      text: 'Hi Kim,\n\nI hope that all is well with you. I am writing to let you know that the meeting will be held on Monday at 3. It would be very helpful if you could bring the report along.\n\nLee',
      reminder: 'Write a new version of it. Request: too long',
      result: 'Hi Kim,\n\nThe meeting is on Monday at 3. Please bring the report.\n\nLee',
    },
  },
};

/** A small model does what it reads last, and copies a text if it is told to keep any of it word for word. */
function forSmallModel(job: Job, { verb, words }: Wish): Job {
  return verb === 'make' || verb === 'shorten'
    ? { ...job, ...rewriting[verb], reminder: `Write a new version of it. Request: ${words}` }
    : { ...job, reminder: `Rewrite the text above with this change: ${words}` };
}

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

/** Writes the changed text on the page, after `before`. */
async function change(work: Work, job: Job, text: string, instruction: string, before = '') {
  if (!work.model.isSmall) return follow(work, job, text, before);
  const wish = await wishIn(work, instruction);
  const isOnePart = partsFor(job, text, work.model.contextTokens).length === 1;
  const edited = isOnePart ? await editedInSteps(work, text, wish) : undefined;
  if (edited) return void work.page.show(before + edited);
  const flaw = await follow(work, forSmallModel(job, wish), text, before);
  if (!flaw && !mayFulfil(wish, text, work.page.text.slice(before.length))) work.page.show(before + text);
  return flaw;
}

async function refinePassage(work: Work, job: Job, { draft, instruction }: Refinement, { start, end }: Passage) {
  const text = draft.slice(start, end).trim();
  const from = draft.indexOf(text, start);
  const [before, after] = [draft.slice(0, from), draft.slice(from + text.length)];
  const background = {
    lead: 'The text is a passage of this draft. Give back only what takes its place, so that it reads on from the words around it.',
    text: before.slice(-SURROUNDING_CHARS) + text + after.slice(0, SURROUNDING_CHARS),
  };
  const flaw = await change(work, withBackground(work, job, background, text), text, instruction, before);
  work.page.show(spliced(before, work.page.text.slice(before.length), after));
  return flaw;
}

interface Context {
  /** What the draft was made from. */
  background?: Job['background'];
  aboutWriter: string;
}

/** Changes a draft, or one passage of it, as the user has asked. Gives the reason if the result is not whole. */
export function refine(work: Work, refinement: Refinement, context: Context): Promise<Notice | undefined> {
  const { draft, instruction, passage } = refinement;
  const job: Job = {
    role: ROLE,
    instruction: `${asked(instruction)}\n${context.aboutWriter}`.trim(),
    example,
    temperature: TEMPERATURE,
    size: 'freely',
  };
  if (passage) return refinePassage(work, job, refinement, passage);
  const text = draft.trim();
  if (partsFor(job, text, work.model.contextTokens).length === 1)
    return change(work, withBackground(work, job, context.background, text), text, instruction);
  const inPart = 'This is one part of a longer text. If the change below does not concern it, give it back as it is.';
  return change(work, { ...job, instruction: `${inPart} ${job.instruction}` }, text, instruction);
}
