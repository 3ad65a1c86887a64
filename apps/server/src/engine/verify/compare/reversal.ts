import type { Assertion } from './assertion.ts';
import { oppositesOf } from './related-words.ts';
import { termsOf, type Sentence, type Word } from './sentence.ts';
import { likeness, surroundingsOf } from './surroundings.ts';

const denial = /\b(?:not|no|never|neither|nor|cannot|without|avoid)\b(?! only| just| more| less|[.,])|n['’]t\b/i;
/** Words that make a denial of their own, so that the other side's "not" may agree with them. */
const doubting =
  /\b(?:un\w{4,}|non\w+|only|few|rarely|lack\w*|fail\w*|(?:avoid|prevent|stop|prohibit|forbid|bann|illegal)\w*|instead|rather|against|except|myth)\b/i;
/** A source that says what happens if a thing is done agrees with a warning against it. */
const warning =
  /(?:^|[,;:] (?:and |but |so )?)(?:never|avoid|do not|don['’]t)\b|\b(?:should|must)(?: not| never|n['’]t)/i;
const condition = /\b(?:if|unless|when|until)\b[^,;:]*$/i;
const DENIED_CHARS = 24;
/** The likeness from which two words stand in the same place. */
const SAME_PLACE = 1;

/** Whether a denial stands just before the word, in its clause. */
function isDenied({ start }: Word, { text }: Sentence): boolean {
  return denial.test(/[^,;:]*$/.exec(text.slice(Math.max(0, start - DENIED_CHARS), start))?.[0] ?? '');
}

function denies(one: Sentence, other: Sentence): boolean {
  if (denial.test(other.text) || doubting.test(other.text) || !denial.test(one.text)) return false;
  const denied = one.words.find((word) => word.term && word.plain !== 'avoid' && isDenied(word, one));
  if (!denied || condition.test(one.text.slice(0, denied.start))) return false;
  // "Not on an empty stomach" denies nothing to a sentence that says "with food".
  const [clause = ''] = one.text.slice(denied.start).split(/[,;:(]| (?:and|but|or|because|as|so) /);
  if (!termsOf(clause).every((term) => other.terms.has(term))) return false;
  return other.words.some((word) => word.term === denied.term && standAlike(denied, one, word, other));
}

function standAlike(word: Word, sentence: Sentence, stated: Word, other: Sentence): boolean {
  return likeness(surroundingsOf(word, sentence), surroundingsOf(stated, other)) >= SAME_PLACE;
}

function hasOpposite(claim: Assertion, sentence: Sentence): boolean {
  return claim.words.some((word) => {
    const opposites = oppositesOf(word.term ?? '');
    if (opposites.length === 0) return false;
    const stated = sentence.words.filter(({ term }) => term && opposites.includes(term) && !claim.terms.has(term));
    if (stated.length === 0) return false;
    const fitOf = (other: Word) => likeness(surroundingsOf(word, claim), surroundingsOf(other, sentence));
    const alike = oppositesOf(stated[0]?.term ?? '');
    const agreeing = sentence.words.filter(({ term }) => term && alike.includes(term));
    return Math.max(...stated.map(fitOf)) >= Math.max(0, ...agreeing.map(fitOf)) * 2 + SAME_PLACE;
  });
}

/** Whether a sentence has the claim's words but says the reverse: "raises" for "lowers", or with a "not". English only. */
export function isReversedBy(claim: Assertion, sentence: Sentence): boolean {
  if (hasOpposite(claim, sentence)) return denial.test(claim.text) === denial.test(sentence.text);
  return (!warning.test(claim.text) && denies(claim, sentence)) || denies(sentence, claim);
}
