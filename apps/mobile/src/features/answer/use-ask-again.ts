import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useData, type AnswerInput, type Result } from '../../data';
import { toast } from '../../ui';

/** The ways to ask for another answer in this one's place. It is kept until the new one is complete. */
export function useAskAgain(id: string, onReplaced: (newId: string) => void) {
  const { answers } = useData();
  const [busy, setBusy] = useState(false);
  const asking = useRef(false);

  async function again(start: () => Promise<Result<string>>): Promise<void> {
    if (asking.current) return;
    asking.current = true;
    setBusy(true);
    const result = await start().finally(() => {
      asking.current = false;
      setBusy(false);
    });
    Keyboard.dismiss();
    if (result.ok) onReplaced(result.value);
    else toast(result.failure.message, { tone: 'error' });
  }

  return {
    busy,
    retry: () => void again(() => answers.retry(id)),
    refresh: () => void again(() => answers.refresh(id)),
    /** With a changed request, as after an edit. */
    repeat: (input: AnswerInput) => void again(() => answers.start({ ...input, retryOf: id, refresh: true })),
  };
}
