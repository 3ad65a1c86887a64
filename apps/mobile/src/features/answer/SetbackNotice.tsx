import { hasResult } from '@visual-ai-answer/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent } from 'react';
import type { LocalAnswer } from '../../data';
import { Notice } from '../../ui';
import { causeOf } from './trouble';
import { useAskAgain } from './use-ask-again';

/** Says that a retry came to nothing. Trying again repeats its request, so an edited question is not lost. */
export function SetbackNotice({ answer, onReplaced }: { answer: LocalAnswer; onReplaced: (id: string) => void }) {
  const { id, setback } = answer;
  const { repeat } = useAskAgain(id, onReplaced);
  // The screen's address still names the retry.
  const takeBackAddress = useEffectEvent(() => onReplaced(id));
  useEffect(() => {
    if (setback) takeBackAddress();
  }, [setback]);

  if (!setback) return null;
  const outcome = hasResult(answer) ? 'The new answer was not finished, so this one stays.' : 'It was not asked again.';
  return (
    <Notice
      role="alert"
      tone="warning"
      icon={CircleAlert}
      message={[outcome, causeOf(setback) ?? setback.notices[0]?.message].join(' ').trim()}
      action={answer.status === 'complete' ? { label: 'Retry', onPress: () => repeat(setback.request) } : undefined}
    />
  );
}
