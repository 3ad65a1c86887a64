import { splitSentences } from '../../../base/language/sentences.ts';
import { isStopWord, plainWord, terms, writtenWords } from '../../../base/language/words.ts';
import type { Inquiry, Question } from '../types.ts';
import { appendTopic, resolveFollowUp } from './follow-up.ts';
import { timeliness } from './intent.ts';
import { detectLanguage } from '../../../base/language/detect.ts';
import { isStopWordIn } from '../../../base/language/stop-words.ts';
import { withoutDisfluencies } from './speech.ts';

const shortQuestionChars = 160;
const maxKeywords = 16;
// Wikipedia refuses a search of more than 300 characters.
const maxKeywordChars = 220;
const negations = new Set(['no', 'not', 'nor']);
const asksSomething = /[?？؟]$|^(?:what|who|when|where|why|how|which|explain|tell me)\b/i;
/** "…and I had no idea, why is the sky blue?" */
const beforeQuestion =
  /, (?=(?:what|who|when|where|why|how) (?:\w+ )?(?:is|are|was|were|do|does|did|can|should)\b[^,]*\?$)/;

/** Spans of years and grouped amounts have as many digits as a phone number. */
function isPhoneNumber(digits: string): boolean {
  const isOtherFigure = /^(?:(?:1\d|20)\d\d[ -]*){2,}$|^\d{4}-\d\d-\d\d$|^\d+\.\d+$|^[1-9]\d{0,2}(?:[ .]?000)+$/.test(
    digits,
  );
  return digits.replace(/\D/g, '').length >= 7 && !isOtherFigure;
}

function withoutContactDetails(text: string): string {
  return text
    .normalize('NFKC')
    .split(/\s+/)
    .filter((word) => !/.@./.test(word))
    .join(' ')
    .replace(/\+?\(?\d[\d ()./‐-―-]{5,}\d/g, (digits) => (isPhoneNumber(digits) ? ' ' : digits));
}

/** The part of a question that asks. In a long one, the rest is background that would mislead a search. */
export function focusOf(text: string): string {
  const safe = withoutContactDetails(text);
  if (safe.length <= shortQuestionChars) return safe;
  const sentences = splitSentences(safe).flatMap((sentence) => sentence.split(beforeQuestion));
  const asking = sentences.flatMap((sentence, index) => (asksSomething.test(sentence) ? index : []));
  const at =
    asking.findLast((index) => terms(sentences[index] ?? '').length > 1) ?? asking.at(-1) ?? sentences.length - 1;
  const sentence = sentences[at] ?? '';
  const lastClause = /.*\b((?:what|who|when|where|why|how)\b.{12,})$/is.exec(sentence.slice(-shortQuestionChars))?.[1];
  const focus =
    sentence.length > shortQuestionChars * 2 ? (lastClause ?? sentence.slice(-shortQuestionChars * 2)) : sentence;
  if (at === 0) return focus;
  const background = sentences.slice(0, at).join(' ');
  if (terms(focus).length === 0) return `${background.slice(-shortQuestionChars)} ${focus}`;
  return resolveFollowUp(focus, [{ question: background.slice(-400), answer: '' }]);
}

export function carriesMeaning(plain: string, language: string): boolean {
  return !isStopWord(plain) && (language === 'en' || !isStopWordIn(language, plain));
}

function keywordsOf(text: string, language: string): string[] {
  const focus = focusOf(text);
  // Searches cut unspaced scripts into words themselves.
  const all = ['zh', 'ja', 'th'].includes(language) ? (focus.match(/[\p{L}\p{N}\p{M}]+/gu) ?? []) : writtenWords(focus);
  const telling = all.filter((word) => carriesMeaning(plainWord(word), language) || negations.has(word));
  let size = 0;
  return [...new Set((telling.length > 0 ? telling : all).map((word) => word.replace(/['’]s$/, '').slice(0, 60)))]
    .slice(0, maxKeywords)
    .filter((word) => (size += word.length + 1) <= maxKeywordChars);
}

export function understand(
  { text: asked, earlier, locale }: Pick<Inquiry, 'text' | 'earlier' | 'locale'>,
  now: Date,
): Question {
  const localLanguage = /^[a-z]{2}\b/.exec(locale?.toLowerCase() ?? '')?.[0];
  const threadLanguage = earlier.reduce(
    (usual, turn) => detectLanguage(turn.question.slice(0, 200), usual),
    localLanguage,
  );
  const language = detectLanguage(asked, threadLanguage);
  // A follow-up borrows single words from the thread, in which an address could no longer be recognised.
  const thread = earlier.map(({ question, answer }) => ({
    question: withoutContactDetails(question),
    answer: withoutContactDetails(answer.trimStart().split('\n', 1)[0] ?? ''),
  }));
  const text =
    language === 'en' ? resolveFollowUp(withoutDisfluencies(asked.trim()), thread) : appendTopic(asked.trim(), thread);
  const aboutNow = timeliness(focusOf(text), now.getUTCFullYear()) !== 'lasting';
  return { asked, text, keywords: keywordsOf(text, language), language, aboutNow };
}
