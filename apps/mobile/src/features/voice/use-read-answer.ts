import { useData, useStoredValue } from '../../data';
import { useUsersLanguage } from './language';
import { readAloud } from './reading';
import { answerSentences } from './sentences';

/** How a question that was spoken is answered on this device. */
export const useSpokenAnswers = () => useStoredValue<'aloud' | 'silently'>('device:spokenAnswers', 'aloud');

/** Reads an open answer aloud, and keeps up with one that is still streaming. */
export function useReadAnswer(): (id: string) => void {
  const { open } = useData();
  const language = useUsersLanguage();
  return (id) =>
    readAloud(id, {
      language: language(),
      subscribe: open.state.subscribe,
      current() {
        const answer = open.get(id);
        return { sentences: answer ? answerSentences(answer) : [], isGrowing: answer?.status === 'streaming' };
      },
    });
}
