import {
  correctedText,
  correctionsOf,
  draftChangeSchema,
  withChoice,
  withDraftChange,
  type Answer,
  type DraftChange,
} from '@visual-ai-answer/contract';
import { fail, invalid, succeed, type Result } from '../api/failure.ts';
import type { Parts } from '../parts.ts';

/** What a user does to a skill's result without the model. It takes effect at once, also offline. */
export function createDrafts({ store, open, sync }: Pick<Parts, 'store' | 'open' | 'sync'>) {
  function submit(id: string, changeOf: (answer: Answer) => DraftChange | undefined): Promise<void> {
    return sync.submit(async (sql) => {
      const shown = await open.load(sql, id);
      const change = shown && changeOf(shown);
      if (!change) return [];
      const { problem, setback, ...stored } = shown;
      const answer = withDraftChange(stored, change);
      await store.update(sql, { answer });
      open.show(answer);
      return [{ type: 'changeDraft', answerId: id, threadId: answer.threadId, change }];
    });
  }

  return {
    async rewrite(id: string, wanted: Omit<DraftChange, 'choice'>): Promise<Result<void>> {
      const { data: change, error } = draftChangeSchema.safeParse(wanted);
      if (!change) return fail(invalid(error.issues[0]?.message ?? 'That cannot be saved'));
      return succeed(await submit(id, () => change));
    },

    /** Accepts or rejects one of a proofreading's corrections. */
    choose(id: string, choice: NonNullable<DraftChange['choice']>): Promise<void> {
      return submit(id, (answer) => {
        const corrections = correctionsOf(answer);
        if (!corrections || answer.request.kind !== 'skill') return undefined;
        return { choice, text: correctedText(answer.request.text, withChoice(corrections, choice)) };
      });
    },
  };
}
