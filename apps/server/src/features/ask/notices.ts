import type { Notice } from '@visual-ai-answer/contract';
import type { Findings } from '../../evidence/types.ts';

/** What the user should know was missing when this answer was made. */
export function noticesFor({ failed, passages, question }: Findings, modelReady: boolean): Notice[] {
  const notices: Notice[] = [];
  if (failed.length > 0) {
    notices.push({
      code: 'source-failed',
      message: `${failed.join(' and ')} failed, so this answer was made without ${failed.length > 1 ? 'them' : 'it'}.`,
    });
  }
  if (!modelReady)
    notices.push({ code: 'no-model', message: 'No model is available, so this answer only quotes its sources.' });
  if (question.aboutNow && passages.length === 0) {
    notices.push({
      code: 'unchecked',
      message: 'This can change over time, and it could not be checked against a current source.',
    });
  }
  return notices;
}
