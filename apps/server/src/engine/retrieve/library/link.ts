import { nameKey } from '../../../base/language/words.ts';
import type { Query } from '../ranking/query.ts';
import type { QuestionWord } from './read-question.ts';
import { loadDocument, type NameEntry, type Shelf } from './shelf.ts';

/** A run of the question's words that is the name of something. */
export interface Mention {
  start: number;
  end: number;
  key: string;
  /** Indexes into the query's terms. */
  terms: number[];
  /** Its share of the question's weight. */
  share: number;
  nameness: number;
  /** It lies inside a longer name: "York" in "New York". */
  nested: boolean;
}

export interface Link {
  mention: Mention;
  shelf: Shelf;
  document: number;
  strength: number;
  /** 0 for the likeliest meaning of the mention. */
  rank: number;
}

type Meaning = NameEntry & { shelf: Shelf };
const maxNameWords = 8;
const meaningsPerMention = 5;

function spansOf(query: Query, words: QuestionWord[]): Mention[] {
  const keys = words.map(({ plain }) => nameKey(plain));
  const spans: Mention[] = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= Math.min(words.length, start + maxNameWords); end += 1) {
      const terms = [...new Set(words.slice(start, end).flatMap(({ term }) => term ?? []))];
      const held = terms.flatMap((index) => query.terms[index] ?? []);
      if (!keys[start] || !keys[end - 1] || held.every(({ frames }) => frames)) continue;
      const share = held.reduce((sum, { weight }) => sum + weight, 0);
      const nameness = held.reduce((sum, term) => sum + term.weight * term.nameness, 0) / share;
      spans.push({
        start,
        end,
        key: keys.slice(start, end).filter(Boolean).join(' '),
        terms,
        share,
        nameness,
        nested: false,
      });
    }
  }
  return spans;
}

export function meaningsOf(shelves: Shelf[], keys: string[], language: string): Meaning[] {
  return shelves.flatMap((shelf) => shelf.names(keys, language).map((entry) => Object.assign(entry, { shelf })));
}

export function likelihood({ strength, importance, form }: NameEntry): number {
  return strength * (0.2 + importance) * (form === 'article' ? 1.3 : 1);
}

/** The dictionary knows other names of famous things ("Holland", "JFK", "northern lights"), which lead on to articles. */
function throughOtherNames(shelves: Shelf[], meanings: Meaning[], language: string): Meaning[] {
  // Iguazu is called Victoria Falls too, but another has that as its own name.
  if (meanings.some(({ form, strength, key }) => form !== 'definition' && strength === 1 && key.includes(' ')))
    return [];
  const entry = meanings.filter(({ form }) => form === 'definition').sort((a, b) => likelihood(b) - likelihood(a))[0];
  const document = entry && loadDocument(entry.shelf, entry.document);
  const isName = /^\p{Lu}/u.test(document?.title ?? '');
  if (!document || !(isName || entry.key.includes(' '))) return [];
  // A short other name mostly belongs to something else: "Europe" for the European Union.
  const keys = [document.title, ...(document.aliases ?? [])]
    .map(nameKey)
    .filter(
      (key, at) => key !== entry.key && (key.includes(' ') || (at === 0 && isName && document.kind !== 'person')),
    );
  return meaningsOf(shelves, keys, language)
    .filter(({ form, strength }) => form !== 'definition' && strength >= 0.8)
    .map((meaning) => ({ ...meaning, strength: 0.6 }));
}

/** Finds the names in a question and the documents that each may mean. */
export function linkNames(shelves: Shelf[], query: Query, words: QuestionWord[], language: string): Link[] {
  const spans = spansOf(query, words);
  const byKey = Map.groupBy(meaningsOf(shelves, [...new Set(spans.map(({ key }) => key))], language), ({ key }) => key);
  const mentions = spans.filter(({ key }) => byKey.has(key));
  const ownWeight = query.terms.reduce((sum, term) => sum + (term.frames ? 0 : term.weight), 0);

  return mentions.flatMap((mention) => {
    mention.nested = mentions.some(
      ({ start, end, terms, key }) =>
        // The numeral of "Elizabeth I" is no term.
        start <= mention.start &&
        end >= mention.end &&
        (terms.length > mention.terms.length || key === `${mention.key} i`),
    );
    const direct = byKey.get(mention.key) ?? [];
    const isName = mention.nameness > 0.5;
    const isWholeQuestion = mention.share >= ownWeight * 0.45;
    const mayHaveOthers = !mention.nested && (isName || mention.terms.length > 1);
    const meanings = [...direct, ...(mayHaveOthers ? throughOtherNames(shelves, direct, language) : [])];
    return meanings
      .filter(
        ({ form, strength, importance }) =>
          isName ||
          (strength > 0.5 &&
            (form === 'article' ||
              (form === 'record' && importance >= (strength === 1 ? 0.45 : 0.7)) ||
              isWholeQuestion ||
              mention.terms.length > 1)),
      )
      .sort((a, b) => likelihood(b) - likelihood(a))
      .filter(
        (meaning, at, all) =>
          all.findIndex(({ shelf, document }) => shelf === meaning.shelf && document === meaning.document) === at,
      )
      .slice(0, mention.nested ? 2 : meaningsPerMention * (query.terms.length === 1 ? 2 : 1))
      .map(({ shelf, document, strength }, rank) => ({ mention, shelf, document, strength, rank }));
  });
}
