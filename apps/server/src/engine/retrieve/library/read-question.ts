import { plainWord, stem, writtenWords } from '../../../base/language/words.ts';
import { wantedAnswer } from '../question/intent.ts';
import { carriesMeaning } from '../question/understand.ts';
import type { Query } from '../ranking/query.ts';
import { framingTerms, synonymsOf } from '../ranking/synonyms.ts';
import type { Shelf, TermUsage } from './shelf.ts';

/** A word of the question, and the index of its term in the query unless it is a stop word. */
export interface QuestionWord {
  plain: string;
  term?: number;
}

const maxTerms = 14;
const maxWords = 60;
const maxCorrections = 2;
const alphabet = [...'abcdefghijklmnopqrstuvwxyz'];

function usageOf(shelves: Shelf[], terms: string[]): Map<string, TermUsage> {
  const totals = new Map<string, TermUsage>();
  for (const usage of shelves.flatMap((shelf) => shelf.usage(terms))) {
    const { chunks = 0, upper = 0, lower = 0 } = totals.get(usage.term) ?? {};
    totals.set(usage.term, {
      term: usage.term,
      chunks: chunks + usage.chunks,
      upper: upper + usage.upper,
      lower: lower + usage.lower,
    });
  }
  return totals;
}

/** The commonest known word that is one slip of the finger away. The first letter is rarely the wrong one. */
function correctSpelling(shelves: Shelf[], word: string): string | undefined {
  const slips = [...word].flatMap((letter, at) => {
    const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
    const inserted = alphabet.map((other) => head + letter + other + tail);
    const changed = word.length > 5 ? alphabet.map((other) => head + other + tail) : [];
    return at === 0
      ? inserted
      : [head + tail, head + tail.slice(0, 1) + letter + tail.slice(1), ...inserted, ...changed];
  });
  const stems = slips.map(stem);
  const [commonest] = [...usageOf(shelves, [...new Set(stems)]).values()].sort((a, b) => b.chunks - a.chunks);
  return commonest && commonest.chunks > 1 ? slips[stems.indexOf(commonest.term)] : undefined;
}

/** Weighs a question's words by what the shelves know of them, and mends typing errors. */
export function readQuestion(
  shelves: Shelf[],
  text: string,
  language: string,
  mendsTypos = true,
): { query: Query; words: QuestionWord[] } {
  const written = writtenWords(text).slice(0, maxWords);
  const plainWords = written.map(plainWord);
  const known = usageOf(shelves, plainWords.map(stem));
  let corrections = 0;
  plainWords.forEach((plain, at) => {
    const isUnknown =
      mendsTypos &&
      language === 'en' &&
      /^[a-z]{4,20}$/.test(plain) &&
      carriesMeaning(plain, language) &&
      !known.has(stem(plain));
    if (
      !isUnknown ||
      framingTerms.has(stem(plain)) ||
      synonymsOf(stem(plain)).length > 0 ||
      corrections >= maxCorrections
    )
      return;
    corrections += 1;
    plainWords[at] = correctSpelling(shelves, plain) ?? plain;
  });

  const stems = plainWords.map((plain) => (carriesMeaning(plain, language) ? stem(plain) : undefined));
  const distinct = [...new Set(stems)].filter((term) => term !== undefined);
  const usages = corrections > 0 ? usageOf(shelves, distinct) : known;
  const chunkCount = shelves.reduce((sum, shelf) => sum + shelf.chunkCount(), 1);
  const isTypedInCapitals = !/\p{Ll}/u.test(text) || written.every((word) => /^\P{Ll}/u.test(word));
  const weighed = distinct.map((term) => {
    const { chunks = 0, upper = 0, lower = 0 } = usages.get(term) ?? {};
    const at = stems.indexOf(term);
    const isCapitalised = at > 0 && !isTypedInCapitals && language !== 'de' && /^\p{Lu}/u.test(written[at] ?? '');
    const frames = framingTerms.has(term) && distinct.some((other) => !framingTerms.has(other));
    // An unknown word of another language is simply foreign to the library; an unknown English one is a name.
    const prior = language === 'en' && !/^\d/.test(term) ? 0.8 : 0.3;
    const nameness = Math.max((upper + prior) / (upper + lower + 1), isCapitalised ? 0.8 : 0);
    const related = nameness > 0.7 && upper < 20 ? [] : shelves.flatMap((shelf) => shelf.related(term));
    const weight = Math.log(chunkCount / (chunks + 3) + 1) * (frames ? 0.3 : 1);
    return { stem: term, weight, nameness, frames, synonyms: synonymsOf(term), related };
  });
  const cutOff = weighed.map(({ weight }) => weight).sort((a, b) => b - a)[maxTerms - 1] ?? 0;
  const kept = weighed.filter(({ weight }) => weight >= cutOff).slice(0, maxTerms);
  const total = kept.reduce((sum, { weight }) => sum + weight, 0);

  return {
    query: {
      text: plainWords.join(' '),
      terms: kept.map((term) => ({ ...term, weight: term.weight / total })),
      wanted: wantedAnswer(text),
      mended: written.map(plainWord).filter((typed, at) => typed !== plainWords[at]),
    },
    words: plainWords.map((plain, at) => {
      const term = kept.findIndex((candidate) => candidate.stem === stems[at]);
      return { plain, term: term < 0 ? undefined : term };
    }),
  };
}
