import { useData } from '../../data';
import { confirm } from '../../ui';
import { storing } from './storing';

/** Asks first, then clears. */
export function useClearHistory(): () => Promise<void> {
  const { history } = useData();
  return async () => {
    const agreed = await confirm({
      title: 'Clear your history?',
      message: 'Every question, answer and shared link is deleted on all your devices. Saved answers stay.',
      action: 'Clear all',
      destructive: true,
    });
    if (agreed) storing(history.clear(), 'History cleared');
  };
}
