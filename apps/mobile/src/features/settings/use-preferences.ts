import type { PreferenceChange, Preferences } from '@visual-ai-answer/contract';
import { useData, useUser } from '../../data';
import { toast } from '../../ui';
import { storing } from '../history/storing';

/** The account's preferences, and a way to change them that says so when it cannot. */
export function usePreferences(): [Preferences, (change: PreferenceChange) => void] {
  const { preferences } = useData();
  async function change(wanted: PreferenceChange): Promise<void> {
    const changed = await preferences.change(wanted);
    if (!changed.ok) toast(changed.failure.message, { tone: 'error' });
  }
  return [useUser().preferences ?? {}, (wanted) => storing(change(wanted))];
}
