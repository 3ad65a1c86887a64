import type { Asker, Card } from '../card.ts';
import type { ExactParts } from '../parts.ts';
import type { PlaceName } from '../place-meant.ts';

/** Gives nothing unless the whole text is a question of its kind. */
export type Reader = (text: string, asker: Asker, parts: ExactParts) => Card | undefined | Promise<Card | undefined>;

/** Patterns that must match a whole text. The function gives the named groups of the first that does. */
export function wholeText(...sources: string[]): (text: string) => Partial<Record<string, string>> | undefined {
  const patterns = sources.map((source) => new RegExp(`^(?:${source})$`, 'iu'));
  return (text) => {
    const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
    return match ? (match.groups ?? {}) : undefined;
  };
}

/** A name after "in" is `likely` a place; one that only stands beside "time" or "weather" is `possible`. */
export function placeIn({ likely, possible }: { likely?: string; possible?: string }): PlaceName | undefined {
  const name = likely ?? possible;
  return name ? { name, isPlace: likely ? 'likely' : 'possible' } : undefined;
}

export const WHAT_IS = "(?:what(?: is|['’]?s) )?";
