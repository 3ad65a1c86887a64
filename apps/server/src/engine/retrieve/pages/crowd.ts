/** The searches under way at one time share this many pages: about what the readers get through while they search. */
const PAGES_SHARED = 48;

/** Limits reading in a burst, when it would hold back everyone's first word. Each search may still try its best page. */
export function createCrowd() {
  const searches = new Set<{ most: number }>();
  return {
    join() {
      const own = { most: 0 };
      searches.add(own);
      // The greatest crowd that a search has been in counts, or the last of a burst would read and be later still.
      for (const search of searches) search.most = Math.max(search.most, searches.size);
      return {
        pagesAllowed: () => Math.ceil(PAGES_SHARED / own.most),
        /** Even one page each may be more than the readers get through. */
        isBurst: () => own.most > PAGES_SHARED,
        leave: () => void searches.delete(own),
      };
    },
  };
}
