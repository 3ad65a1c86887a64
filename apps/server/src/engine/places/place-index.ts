import type { FoundPlace } from '@visual-ai-answer/contract';
import type { Database } from 'better-sqlite3';
import { prepareAround } from './around.ts';

export interface PlaceRow extends Omit<FoundPlace, 'osmId'> {
  /** With its region and country. */
  label: string;
  /** 0 for anything but a town in its own right. */
  population: number;
  /** About the number of digits in a city's population. */
  fame: number;
  /** The `placeKey` of its name and of each alias, between spaces. */
  keys: string;
  /** GeoNames' code for a town's state or province. */
  region: string | null;
}

export interface Match {
  place: PlaceRow;
  score: number;
}

export type PlaceIndex = ReturnType<typeof placeIndexOf>;

/** A whole name has few matches, and the least known may be the one next door. */
const rowsToRank = { begun: 20, whole: 50 };
const bonus = { name: 2.2, otherName: 0.45, nameStart: 0.5, otherNameStart: -2, anyWord: -1.2, perAreaWord: -0.3 };

/** Only the last word can be unfinished. A prefix costs far more to look up than a word. */
function typedIn(column: string, words: string[], isFinished = false): string[] {
  return words.map((word, at) => `${column}:"${word}"${!isFinished && at === words.length - 1 ? '*' : ''}`);
}

export function placeIndexOf(db: Database) {
  const select = db.prepare<[string, number], PlaceRow>(`
    SELECT * FROM places WHERE rowid IN (
      SELECT rowid FROM place_names WHERE place_names MATCH ? ORDER BY rowid LIMIT ?)`);
  const first = db.prepare<[string]>('SELECT 1 FROM place_names WHERE place_names MATCH ? LIMIT 1');
  const hasMatch = (terms: string[]) => first.get(terms.join(' AND ')) !== undefined;
  const matching = (terms: string[], rows = rowsToRank.begun) => select.all(terms.join(' AND '), rows);

  /** The first words are taken as a whole name and the rest as where it is: "paris", "tx". */
  function named(words: string[], wholeAreaWords: boolean): Match[] {
    return words.flatMap((_, at) => {
      const key = words.slice(0, at + 1).join('');
      const area = typedIn('area', words.slice(at + 1), wholeAreaWords);
      const name = `whole:"${key}"`;
      // A prefix is slow to look up, so it waits until the rest is known to match.
      if (!wholeAreaWords && !hasMatch([name, ...area.slice(0, -1)])) return [];
      return matching([name, ...area], rowsToRank.whole).map((place) => {
        const fit = place.keys.split(' ').includes(key) ? bonus.name : bonus.otherName;
        const isAreaUnfinished = !wholeAreaWords && area.length > 0;
        const score = place.fame + fit + area.length * bonus.perAreaWord + (isAreaUnfinished ? bonus.anyWord : 0);
        return { place, score };
      });
    });
  }

  function begun(words: string[]): Match[] {
    const key = words.join('');
    const anyWord = typedIn('{word area}', words);
    return [
      ...matching(typedIn('whole', [key])).map((place) => {
        const fit = ` ${place.keys}`.includes(` ${key}`) ? bonus.nameStart : bonus.otherNameStart;
        return { place, score: place.fame + fit };
      }),
      ...matching([...typedIn('word', words).slice(0, 1), ...anyWord.slice(1)]).map((place) => {
        const fit = place.keys.startsWith(key) ? bonus.nameStart : bonus.anyWord;
        return { place, score: place.fame + fit };
      }),
    ];
  }

  return {
    /** `words` come from `placeWords`, so they hold nothing that the query language reads. */
    named: (words: string[]) => named(words, true),
    begun: (words: string[]) => [...(words.length > 1 ? named(words, false) : []), ...begun(words)],
    around: prepareAround<PlaceRow>(db, 'places', 'population >= @least'),
  };
}
