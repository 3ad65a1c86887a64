import { stem, terms, words } from '../../../base/language/words.ts';
import { formsOf } from './synonyms.ts';

const askedRecord =
  /(?:^|\b(?:the|world['’]?s) )((?:\w{3,}(?<!for|inter|prot|cont|qu|harv|midw|northw|southw)est|best|first|most) \w+)/i;
const askedRank = /\b(?:second|third|fourth|fifth)[ -]\w{3,}est \w+/i;
const lesserRecord =
  /\b(?:second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth|\d+(?:st|nd|rd|th)|(?:one|some) of the|among the)[ -][^,;]+|\w+ of (?:these|those|them)\b/gi;
const neutral = new Set(['and', 'of', 'known', 'living', 'total', 'successful'].map(stem));
const standingRecord = /\b(?:is|are|remains|has been) (?:\w+ )?(?:the )?(?:\w+['’]s )?\w{3,}est\b/;
const pastRecord = /\b(?:was|were|stood|became|until|formerly|once|when|surpass\w+)\b/i;

/**
 * For a question about a record, a test of whether a sentence states it. "The third-smallest country" and
 * "the first Americans" are not "the smallest country" and "the first person".
 */
export function recordTestFor(question: string): ((sentence: string) => boolean) | undefined {
  const rank = terms(askedRank.exec(question)?.[0] ?? '').join(' ');
  if (rank) return (sentence) => terms(sentence).join(' ').includes(rank);
  const [degree, kind] = terms(askedRecord.exec(question)?.[1] ?? '').map(formsOf);
  if (!degree) return undefined;
  const isOfNow = !/\b(?:was|were|did|first|ever|\d{4})\b/i.test(question);
  return (sentence) => {
    if (isOfNow && pastRecord.test(sentence) && !standingRecord.test(sentence)) return false;
    const stated = sentence.replace(lesserRecord, '');
    if (/\bworld\b/i.test(question) && !/\b(?:world|earth)\b/i.test(stated)) return false;
    const held = words(stated).map(stem);
    return held.some((term, at) => {
      const gap = kind ? held.slice(at + 1, at + 4).findIndex((next) => kind.includes(next)) : 0;
      // "The tallest structure and building" holds the record, and "the tallest brick building" does not.
      return degree.includes(term) && (gap === 0 || held.slice(at + 1, at + 1 + gap).some((word) => neutral.has(word)));
    });
  };
}
