import type { SyncList } from '@visual-ai-answer/contract';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Entry } from '../store/shelf.ts';
import { useData } from './context.ts';

const PAGE = 40;

/** The newest entries of History or Saved that match `search`. Undefined until they have been read. */
export function useEntries(list: SyncList, search: string): { entries?: Entry[]; showMore: () => void } {
  const data = useData();
  const version = useStore(data.store.versions, (versions) => versions[list]);
  const [shown, setShown] = useState<{ entries: Entry[]; version: number }>();
  const [extent, setExtent] = useState({ search, limit: PAGE });
  const limit = extent.search === search ? extent.limit : PAGE;

  useEffect(() => {
    // Reads finish in the order asked, so an older result never overwrites a newer one.
    data.entries(list, limit, search).then((entries) => {
      const unchanged = (last?: Entry[]) => entries.length > 0 && JSON.stringify(last) === JSON.stringify(entries);
      setShown((last) => (unchanged(last?.entries) ? last : { entries, version }));
    }, data.env.monitor.error);
  }, [data, list, limit, search, version]);

  // An empty list that has changed since it was read must not be shown as empty.
  const entries = shown?.entries.length === 0 && shown.version !== version ? undefined : shown?.entries;

  function showMore(): void {
    if (entries?.length === limit) setExtent({ search, limit: limit * 2 });
  }
  return { entries, showMore };
}
