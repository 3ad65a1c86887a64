import { evidenceRoomOf } from '../room.ts';
import { searchFor } from '../searching.ts';
import { together, type Evidence } from '../transcript.ts';
import type { Turn } from '../turn.ts';
import { usableQueries } from '../usable-queries.ts';
import type { PlannedPart } from './plan.ts';

const MOST_PARTS = 8;

/** Puts the parts on the plan, and searches side by side for those that have queries. */
export async function searchParts(given: PlannedPart[], turn: Turn, maxChars: number): Promise<Evidence> {
  const { research } = turn;
  const parts = given
    .slice(0, MOST_PARTS)
    .map(({ title, queries }) => ({ title, queries: usableQueries(queries, turn) }));
  // Every part's first query comes before any part's second.
  const wanted = parts
    .flatMap((part) => part.queries.map((query, place) => ({ part, query, place })))
    .sort((a, b) => a.place - b.place);
  const postponed = wanted.splice(research?.takeQueries(wanted.length) ?? 0);
  const allowed = Map.groupBy(wanted, ({ part }) => part);
  const room = Math.min(evidenceRoomOf(turn), Math.floor(maxChars / allowed.size));

  const searches = parts.map(async (part): Promise<Evidence> => {
    const queries = allowed.get(part)?.map(({ query }) => query);
    if (queries) return searchFor(queries, turn, room, part.title);
    research?.plan.add(part.title);
    return { note: `"${part.title}" is waiting.` };
  });
  const note =
    postponed.length > 0
      ? `Too many for one round, and not searched: ${postponed.map(({ query }) => query).join('; ')}.`
      : '';
  return together([...(await Promise.all(searches)), { note }]);
}
