import { z } from 'zod';
import { terms } from '../../../base/language/words.ts';
import { searchFor } from '../searching.ts';
import type { Turn } from '../turn.ts';
import { defineTool } from './tool.ts';

/** What a user says of themselves in Settings is never searched for, unless they typed it in a question too. */
function withoutAboutMe(query: string, { writing, asks }: Turn): string {
  const { homeTown = '', style = '' } = writing.preferences;
  const typed = new Set(asks.flatMap(({ text, near = '' }) => terms(`${text} ${near}`)));
  const withheld = new Set(terms(`${homeTown} ${style}`)).difference(typed);
  return query
    .split(/\s+/)
    .filter((word) => !terms(word).some((term) => withheld.has(term)))
    .join(' ')
    .trim();
}

export const search = defineTool({
  name: 'search',
  description:
    'Searches the web and reads the best pages. Each query must stand alone; give several to search side by side.',
  input: z.object({ queries: z.array(z.string()).min(1) }),
  isOffered: (turn) => !turn.isPrivate,
  run({ queries }, turn, maxChars) {
    const usable = new Set(queries.map((query) => withoutAboutMe(query, turn)).filter(Boolean));
    if (usable.size === 0) return { note: 'There was nothing to search for.' };
    return searchFor([...usable].slice(0, turn.budget.queriesPerSearch), turn, maxChars);
  },
});
