import { onOneLine, shorten } from '../../../base/language/sentences.ts';
import { terms } from '../../../base/language/words.ts';
import type { Document } from '../document.ts';
import { byTitle, type Indexes } from './by-title.ts';
import { mayNameOneThing } from './dictionary.ts';

const INTRODUCTION_CHARS = 1200;
const capitalisedRun = /\p{Lu}[\p{L}\p{M}-]*(?: (?:of (?:the )?)?\p{Lu}[\p{L}\p{M}-]*){0,7}/gu;

/** The run, then its ends ("President Nelson Mandela"). One word of a longer run would be a namesake. */
function titlesIn(run: string): string[] {
  const words = run.replace(/^The /, '').split(' ');
  if (words.length === 1) return words.filter((word) => terms(word).length > 0 && mayNameOneThing(word));
  return words.slice(0, -1).map((_, from) => words.slice(from).join(' '));
}

/** Introductions to what a text calls by its exact title, in the text's order. */
export function backgroundFor(indexes: Indexes, text: string, limit: number): Document[] {
  const entries = (text.match(capitalisedRun) ?? []).flatMap((run) => {
    const held = titlesIn(run).map((title) => byTitle(indexes, title));
    return held.map(({ article, row }) => article ?? row).find(Boolean) ?? [];
  });
  return [...new Map(entries.map((entry) => [entry.url, entry])).values()]
    .slice(0, limit)
    .map(({ title, url, publisher, date, licence, text: whole }) => {
      return { title, url, publisher, date, licence, text: shorten(onOneLine(whole), INTRODUCTION_CHARS) };
    });
}
