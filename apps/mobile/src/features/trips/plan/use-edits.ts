import { answerSchema, type Answer, type TripEdit } from '@visual-ai-answer/contract';
import { z } from 'zod';
import { useData, type RequestFailure, type Result } from '../../../data';
import { haptics, toast } from '../../../ui';

const changeReply = z.object({ answer: answerSchema.nullable() });
const MODEL_WAIT_MS = 110_000;

/** The server makes each change, and the device stores the plan that comes back. */
export function useEdits(answerId: string) {
  const { api, answers, consent } = useData();

  async function send(body: TripEdit): Promise<Result<Answer>> {
    const edited = await api.request(`/answers/${answerId}/edits`, { method: 'POST', body, schema: answerSchema });
    if (edited.ok) await answers.replace(edited.value);
    return edited;
  }

  async function undo(): Promise<void> {
    const undone = await send({ type: 'undo' });
    if (!undone.ok) toast(undone.failure.message, { tone: 'error' });
  }

  return {
    send,
    undo,

    /** Resolves to why it failed, or to nothing once a toast says what changed. */
    async byHand(edit: TripEdit): Promise<RequestFailure | undefined> {
      const edited = await send(edit);
      haptics[edited.ok ? 'success' : 'error']();
      if (!edited.ok) return edited.failure;
      const summary = edited.value.trip?.lastChange?.summary ?? 'The plan has changed';
      toast(summary, { tone: 'success', action: { label: 'Undo', onPress: () => void undo() } });
      return undefined;
    },

    /** The answer is null if the words are a question. */
    async inWords(text: string, day?: number): Promise<Result<z.infer<typeof changeReply>>> {
      const allowed = await consent.obtain('ask');
      if (!allowed.ok) return allowed;
      const options = { method: 'POST', body: { text, day }, schema: changeReply, timeoutMs: MODEL_WAIT_MS } as const;
      const reply = await api.request(`/answers/${answerId}/changes`, options);
      if (reply.ok && reply.value.answer) await answers.replace(reply.value.answer);
      return reply;
    },
  };
}
