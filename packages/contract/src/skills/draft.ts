import type { Answer } from '../answer.ts';
import type { BlockOf } from '../blocks/block.ts';
import type { AnswerRequest } from '../request.ts';
import * as skills from './all.ts';
import { applyEdits, findEdits } from './edits.ts';
import { versionsUpTo, type Correction, type DraftChange } from './versions.ts';

export type Draft = BlockOf<'text'>['payload'];

export const isRefinement = (request: AnswerRequest) => request.kind === 'skill' && request.refine !== undefined;

/** A skill's result as it stands, with its earlier versions. */
export function draftOf({ blocks }: Pick<Answer, 'blocks'>): Draft {
  return blocks.find((block) => block.type === 'text')?.payload ?? { text: '' };
}

/** Undefined unless the result is the user's text with corrections, and nothing else was done to it. */
export function correctionsOf(answer: Answer): Correction[] | undefined {
  const { request, status } = answer;
  const { corrections, origin, text, proposed, names } = draftOf(answer);
  if (corrections || origin || status !== 'complete') return corrections;
  if (request.kind !== 'skill' || skills[request.skill].view !== 'edits') return undefined;
  return findEdits(request.text, proposed ?? text, names)?.map((edit) => ({ ...edit, accepted: !edit.touches }));
}

export function correctedText(original: string, corrections: Correction[]): string {
  return applyEdits(
    original,
    corrections.filter(({ accepted }) => accepted),
  );
}

export function withChoice(corrections: Correction[], choice: NonNullable<DraftChange['choice']>): Correction[] {
  return corrections.map((each) => (each.start === choice.start ? { ...each, accepted: choice.accepted } : each));
}

function changedDraft(answer: Answer, { text, restored, choice }: DraftChange, madeOn: string): Draft {
  const draft = draftOf(answer);
  const offered = choice && madeOn === answer.id && correctionsOf(answer);
  if (offered && 'text' in answer.request) {
    const corrections = withChoice(offered, choice);
    return { ...draft, corrections, text: correctedText(answer.request.text, corrections) };
  }
  if (text === draft.text) return draft;
  // Choices that arrive after the text has moved on make one version between them.
  if (choice && draft.origin?.by === 'choices') return { ...draft, text };
  return { text, origin: { by: choice ? 'choices' : restored ? 'restoring' : 'hand' }, versions: versionsUpTo(draft) };
}

/**
 * The one rule by which the device and the server apply a user's change. Nothing is overwritten: the text that it
 * replaces becomes an earlier version.
 * @param madeOn The answer that the user had before them, which a refinement may have replaced since.
 */
export function withDraftChange(answer: Answer, change: DraftChange, madeOn = answer.id): Answer {
  const payload = changedDraft(answer, change, madeOn);
  const blocks = answer.blocks.map((block) => (block.type === 'text' ? { ...block, payload } : block));
  return { ...answer, blocks, expiresAt: undefined };
}
