import { DAY } from '../../../base/time.ts';
import type { Document } from '../document.ts';

const RECENT_MS = 14 * DAY;
/** A page this much older than the newest has lost half of what age can cost it. */
const HALF_WORTH_MS = 90 * DAY;
const OVERTAKEN_MS = 180 * DAY;
/** What the oldest page keeps. */
const LEAST_WORTH = { aboutNow: 0.3, lasting: 0.85 };

/** How the results' dates bear on a question. `isWordedAsNow` is the only thing known from its words. */
export function freshnessOf(results: Document[], isWordedAsNow: boolean, now: Date) {
  const timeOf = ({ date }: Document) => {
    const time = date ? Date.parse(date) : NaN;
    return time <= now.getTime() + DAY ? time : undefined;
  };
  const times = results.flatMap((result) => timeOf(result) ?? []);
  const newest = Math.max(...times);
  const recent = times.filter((time) => now.getTime() - time < RECENT_MS).length;
  // A subject on which much is being published is moving, in any language.
  const aboutNow = isWordedAsNow || (recent >= 2 && recent * 3 >= times.length);
  const least = LEAST_WORTH[aboutNow ? 'aboutNow' : 'lasting'];

  /** A page without a date is the page as it stands today, but may not have been kept up. */
  function lagOf(document: Document): number {
    const time = timeOf(document);
    return time === undefined ? HALF_WORTH_MS / 2 : Math.max(0, newest - time);
  }

  return {
    aboutNow,
    worthOf: (document: Document) => least + (1 - least) / (1 + lagOf(document) / HALF_WORTH_MS),
    /** In the order given, but for a question about now with what newer pages have overtaken last. */
    newFirst<Item>(items: Item[], documentOf: (item: Item) => Document): Item[] {
      const lateness = (item: Item) => Number(aboutNow && lagOf(documentOf(item)) > OVERTAKEN_MS);
      return items.toSorted((a, b) => lateness(a) - lateness(b));
    },
  };
}
