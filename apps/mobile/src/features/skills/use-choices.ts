import type { Correction } from '@visual-ai-answer/contract';
import { useEffect, useEffectEvent } from 'react';
import { useData, useStoredValue } from '../../data';

/** Gives a function that turns one of a proofreading's corrections the other way. */
export function useChoices(answerId: string, corrections: Correction[]) {
  const { drafts } = useData();
  const choose = (start: number, accepted: boolean) => void drafts.choose(answerId, { start, accepted });

  // The first release kept choices on the device alone.
  const [turned, setTurned] = useStoredValue<number[] | undefined>(`draft:edits:${answerId}`, undefined);
  const moveToAnswer = useEffectEvent((starts: number[]) => {
    for (const { start, touches } of corrections) if (starts.includes(start)) choose(start, Boolean(touches));
    setTurned(undefined);
  });
  useEffect(() => {
    if (turned) moveToAnswer(turned);
  }, [turned]);

  return ({ start, accepted }: Correction) => choose(start, !accepted);
}
