import { dateAfter } from '@visual-ai-answer/contract';
import { format } from 'date-fns/format';
import { useData, useStoredValue, useUser } from '../../../data';
import { useNow } from '../../../ui';
import { emptyDraft, stayDraft, type Draft, type FilledDraft, type PlaceEntry } from './draft';

const KEY = 'draft:trip';

interface Stored extends Partial<Draft> {
  /** A currency that was picked here gives way when the one in Settings changes. */
  pickedOver?: string;
  /** A draft from before there were tours has this in place of `stays`. */
  destination?: PlaceEntry;
}

const untouched: Stored = {};

/** The form's values, kept on the device. */
export function useDraft() {
  const { store } = useData();
  const { currency, preferences } = useUser();
  const [{ pickedOver, destination, ...stored }, setStored] = useStoredValue(KEY, untouched);
  const today = format(useNow(60_000), 'yyyy-MM-dd');
  const draft: FilledDraft = {
    ...emptyDraft,
    origin: { text: preferences?.homeTown ?? '', isHome: true },
    stays: [stayDraft(destination)],
    ...stored,
    // A plan sets off in the morning, which today is mostly past.
    startDate: stored.startDate && stored.startDate >= today ? stored.startDate : dateAfter(today, 1),
    currency: stored.currency && pickedOver === currency ? stored.currency : currency,
  };
  // Reads the store again, because a change may arrive after a wait, over what was typed meanwhile.
  const change = (changes: Partial<Draft>) =>
    setStored({ ...store.values.get<Stored>(KEY), ...changes, ...(changes.currency && { pickedOver: currency }) });
  return { draft, today, change };
}
