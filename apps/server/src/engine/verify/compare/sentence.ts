import { findFigures, type Figure } from '../../../base/language/figures/figures.ts';
import { findNames, type Name } from '../../../base/language/names.ts';
import { plainWord, terms, writtenWords } from '../../../base/language/words.ts';
import { commonTermFor } from './related-words.ts';

export interface Extent {
  start: number;
  end: number;
}

export interface Word extends Extent {
  plain: string;
  /** Its stem, or its synonyms'. A stop word or a number has none. */
  term?: string;
}

export interface Place extends Extent {
  sentence: Sentence;
}

/** What a word is compared by: its term, or its digits. */
export const keysOf = (words: Word[]) => words.flatMap(({ term, plain }) => term ?? (/^\d/.test(plain) ? plain : []));

export const isWithin = ({ start }: Extent, outer: Extent) => outer.start <= start && start < outer.end;

export function termsOf(text: string): string[] {
  return terms(text)
    .filter((term) => !/^\d/.test(term))
    .map(commonTermFor);
}

/** A sentence of a claim or a source. Most are only ever asked for their terms, so the rest is read on demand. */
export class Sentence {
  readonly text: string;
  readonly language: string;
  readonly terms: Set<string>;
  /** The sentence or heading before it, which often names its subject. */
  readonly previous?: Sentence;
  /** How many sentences stand before it. */
  readonly position: number;
  /** For a row of a table, its first row. */
  readonly header?: Sentence;
  #words?: Word[];
  #figures?: Figure[];
  #names?: Name[];

  constructor(text: string, language: string, previous?: Sentence) {
    this.text = text;
    this.previous = previous;
    this.position = previous ? previous.position + 1 : 0;
    if (text.includes('|') && previous?.text.includes('|')) this.header = previous.header ?? previous;
    this.language = language;
    this.terms = new Set(termsOf(text));
  }

  get words(): Word[] {
    let from = 0;
    return (this.#words ??= writtenWords(this.text).map((written) => {
      const start = this.text.indexOf(written, from);
      // The words of a script without spaces are overlapping pairs of characters.
      from = start + Math.max(1, written.length - 1);
      return { start, end: start + written.length, plain: plainWord(written), term: termsOf(written)[0] };
    }));
  }

  get figures(): Figure[] {
    return (this.#figures ??= findFigures(this.text, this.language === 'en'));
  }

  /** German gives every noun a capital, so its names count as other words do. */
  get names(): Name[] {
    return (this.#names ??= (this.language === 'de' ? [] : findNames(this.text, this.language === 'en')).filter(
      (name) => !this.figures.some((figure) => isWithin(name, figure)),
    ));
  }
}
