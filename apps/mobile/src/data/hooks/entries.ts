import type { SyncList } from '@visual-ai-answer/contract';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { ENTRIES_PER_PAGE, type Listing } from '../lists.ts';
import type { Entry } from '../store/list-tables.ts';
import { useData } from './context.ts';

function sameRows(shown: Listing | undefined, read: Listing): boolean {
  return read.entries.length > 0 && JSON.stringify(shown?.entries) === JSON.stringify(read.entries);
}

/** The newest entries of History or Saved that match `search`. Undefined until they have been read. */
export function useEntries(list: SyncList, search: string): { entries?: Entry[]; showMore: () => void } {
  const { env, store, lists } = useData();
  const version = useStore(store.versions, (versions) => versions[list]);
  const [shown, setShown] = useState(() => lists.top(list));
  const [extent, setExtent] = useState({ search, limit: ENTRIES_PER_PAGE });
  const limit = extent.search === search ? extent.limit : ENTRIES_PER_PAGE;

  useEffect(() => {
    // Reads finish in the order asked, so an older result never overwrites a newer one.
    lists
      .read(list, limit, search)
      .then((read) => setShown((last) => (sameRows(last, read) ? last : read)), env.monitor.error);
  }, [env, lists, list, limit, search, version]);

  // An empty list that has changed since it was read must not be shown as empty.
  const entries = shown?.entries.length === 0 && shown.version !== version ? undefined : shown?.entries;

  function showMore(): void {
    if (entries?.length === limit) setExtent({ search, limit: limit * 2 });
  }
  return { entries, showMore };
}
