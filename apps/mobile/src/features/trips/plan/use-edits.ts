import { answerSchema, type Alternative, type Stop, type TripEdit } from '@visual-ai-answer/contract';
import { useData, type RequestFailure } from '../../../data';
import { haptics, toast } from '../../../ui';

/** Each resolves to why it failed, or to nothing once the day has been re-timed. */
export function useEdits(answerId: string, day: number) {
  const { api, answers } = useData();

  async function send(edit: TripEdit): Promise<RequestFailure | undefined> {
    const edited = await api.request(`/answers/${answerId}/edits`, {
      method: 'POST',
      body: edit,
      schema: answerSchema,
    });
    if (!edited.ok) return edited.failure;
    await answers.replace(edited.value);
    return undefined;
  }

  async function undo(edit: TripEdit) {
    const failure = await send(edit);
    if (failure) toast(failure.message, { tone: 'error' });
  }

  async function apply(edit: TripEdit, done: string, opposite: TripEdit) {
    const failure = await send(edit);
    haptics[failure ? 'error' : 'success']();
    if (!failure) toast(done, { tone: 'success', action: { label: 'Undo', onPress: () => void undo(opposite) } });
    return failure;
  }

  return {
    remove: ({ id, title }: Stop) =>
      apply({ type: 'remove', stopId: id }, `Removed ${title}`, { type: 'add', day, sightId: id }),
    swap: ({ id }: Stop, { sightId, place }: Alternative) =>
      apply({ type: 'swap', stopId: id, sightId }, `Swapped in ${place.name}`, {
        type: 'swap',
        stopId: sightId,
        sightId: id,
      }),
    add: ({ sightId, place }: Alternative) =>
      apply({ type: 'add', day, sightId }, `Added ${place.name}`, { type: 'remove', stopId: sightId }),
  };
}
