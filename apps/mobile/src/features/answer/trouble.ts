import type { LocalAnswer } from '../../data';

const failures = {
  busy: 'The model is busy right now. Try again in a moment.',
  failed: 'This answer could not be made.',
};

/** Why an answer failed or was cut short, when that is known. */
export function causeOf({ problem, failure }: Pick<LocalAnswer, 'problem' | 'failure'>): string | undefined {
  return problem?.message ?? (failure && (failure.message ?? failures[failure.code]));
}

/** What went wrong with an answer, in words; nothing for one that is streaming or whole. */
export function troubleOf(answer: LocalAnswer): string | undefined {
  if (answer.status === 'failed') return causeOf(answer) ?? failures.failed;
  if (answer.status === 'incomplete') return ['This answer is incomplete.', causeOf(answer)].join(' ').trim();
  return undefined;
}
