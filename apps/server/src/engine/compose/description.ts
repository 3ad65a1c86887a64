import { shorten } from '../../base/language/sentences.ts';
import type { Subject } from '../retrieve/subjects.ts';

const LONGEST_CHARS = 60;

/** What an encyclopaedia's first sentence says that its subject is: "national park located in Wyoming". */
export function predicateOf({ description = '' }: Subject): string {
  const plain = description.replace(/ ?\((?:[^()]|\([^()]*\))*\)/g, '');
  const isPhrase = !plain.endsWith('.') && !plain.includes('(');
  return /\b(?:is|are|was|were) (?:an? |the )?(.*?)\.?$/.exec(plain)?.[1] ?? (isPhrase ? plain : '');
}

/** A few words to stand under a place's name. */
export function shortDescriptionOf(subject: Subject): string | undefined {
  const predicate = predicateOf(subject).replace(/ (?:located|situated)\b/, '');
  const [clause = ''] =
    predicate.length > LONGEST_CHARS ? predicate.split(/(?<=.{20})(?:[,;] | (?:that|which|and) )/) : [predicate];
  return shorten(clause, LONGEST_CHARS).replace(/^./, (first) => first.toUpperCase()) || undefined;
}
