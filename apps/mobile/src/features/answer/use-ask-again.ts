import { useState } from 'react';
import { useData } from '../../data';
import { toast } from '../../ui';

/** Retry and Refresh. The answer on screen stays until the server has taken the new request. */
export function useAskAgain(id: string, onReplaced: (newId: string) => void) {
  const { answers } = useData();
  const [busy, setBusy] = useState(false);
  async function again(how: 'retry' | 'refresh') {
    if (busy) return;
    setBusy(true);
    const result = await answers[how](id).finally(() => setBusy(false));
    if (result.ok) onReplaced(result.value);
    else toast(result.failure.message, { tone: 'error' });
  }
  return { busy, retry: () => void again('retry'), refresh: () => void again('refresh') };
}
