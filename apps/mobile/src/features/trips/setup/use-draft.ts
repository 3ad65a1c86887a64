import { dateAfter } from '@visual-ai-answer/contract';
import { format } from 'date-fns/format';
import { useData, useStoredValue, useUser } from '../../../data';
import { useNow } from '../../../ui';
import { emptyDraft, type Draft } from './draft';

const KEY = 'draft:trip';

/** A currency that was picked here gives way when the one in Settings changes. */
type Stored = Draft & { pickedOver?: string };

/** The form's values, kept on the device. */
export function useDraft() {
  const { store } = useData();
  const { currency } = useUser();
  const [stored, setStored] = useStoredValue<Stored>(KEY, emptyDraft);
  const today = format(useNow(60_000), 'yyyy-MM-dd');
  const draft: Required<Draft> = {
    ...stored,
    // A plan sets off in the morning, which today is mostly past.
    startDate: stored.startDate && stored.startDate >= today ? stored.startDate : dateAfter(today, 1),
    currency: stored.currency && stored.pickedOver === currency ? stored.currency : currency,
  };
  // Reads the store again, because a change may arrive after a wait, over what was typed meanwhile.
  const change = (changes: Partial<Draft>) =>
    setStored({
      ...(store.values.get<Draft>(KEY) ?? emptyDraft),
      ...changes,
      ...(changes.currency && { pickedOver: currency }),
    });
  return { draft, today, change };
}
