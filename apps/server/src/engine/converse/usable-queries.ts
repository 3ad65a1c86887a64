import { terms } from '../../base/language/words.ts';
import type { Turn } from './turn.ts';

/** What a user says of themselves in Settings is never searched for, unless they typed it in a question too. */
function withoutAboutMe(query: string, { writing, asks }: Turn): string {
  const { homeTown = '', style = '' } = writing.preferences;
  const typed = new Set(asks.flatMap(({ text, near = '' }) => terms(`${text} ${near}`)));
  const asked = new Set(terms(query));
  // One word of a town's name, such as "New" or "San", does not give it away.
  const named = homeTown
    .split(',')
    .map((name) => terms(name))
    .filter((name) => name.every((term) => asked.has(term)));
  const withheld = new Set([...named.flat(), ...terms(style)]).difference(typed);
  return query
    .split(/\s+/)
    .filter((word) => !terms(word).some((term) => withheld.has(term)))
    .join(' ')
    .trim();
}

/** Those of a model's queries that may be sent, each once. */
export function usableQueries(queries: string[], turn: Turn): string[] {
  const usable = new Set(queries.map((query) => withoutAboutMe(query, turn)).filter(Boolean));
  return [...usable].slice(0, turn.budget.queriesPerSearch);
}
