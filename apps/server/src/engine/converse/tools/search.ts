import { z } from 'zod';
import { searchParts } from '../research/search-parts.ts';
import { searchFor } from '../searching.ts';
import { usableQueries } from '../usable-queries.ts';
import { defineTool } from './tool.ts';

export const search = defineTool({
  name: 'search',
  description:
    'Searches the web and reads the best pages. Each query must stand alone; give several to search side by side.',
  input: z.object({ queries: z.array(z.string()).min(1) }),
  isOffered: (turn) => !turn.isPrivate,
  run({ queries }, turn, maxChars) {
    const usable = usableQueries(queries, turn);
    if (usable.length === 0) return { note: 'There was nothing to search for.' };
    const parts = turn.research?.plan.partsFor(usable);
    return parts ? searchParts(parts, turn, maxChars) : searchFor(usable, turn, maxChars);
  },
});
