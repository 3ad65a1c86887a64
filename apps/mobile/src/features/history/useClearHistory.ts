import { useState } from 'react';
import { useData } from '../../data';
import { confirm } from '../../ui';
import { storing } from './storing';

/** Asks first, then clears. Overwriting years of answers takes a few seconds. */
export function useClearHistory() {
  const { history } = useData();
  const [clearing, setClearing] = useState(false);

  async function clear(): Promise<void> {
    const agreed = await confirm({
      title: 'Clear your history?',
      message: 'Every question, answer and shared link is deleted on all your devices. Saved answers stay.',
      action: 'Clear all',
      destructive: true,
    });
    if (!agreed) return;
    setClearing(true);
    storing(
      history.clear().finally(() => setClearing(false)),
      'History cleared',
    );
  }
  return { clear, clearing };
}
