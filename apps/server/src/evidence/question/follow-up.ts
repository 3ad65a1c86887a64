import { splitSentences } from '../../text/sentences.ts';
import { isStopWord, plainWord, terms, words, writtenWords } from '../../text/words.ts';
import type { Inquiry } from '../types.ts';

/** What "it", "he" or "she", and "there" stand for. */
interface Topic {
  thing: string;
  person: string;
  place: string;
  /** The last question, resolved, and the name in it that "what about X?" replaces. */
  question: string;
  named: string;
}

const capitalisedRun = /\p{Lu}[\p{L}\p{N}'’-]*(?: (?:of |the |de |da |van |von )?\p{Lu}[\p{L}\p{N}'’-]*){0,5}/gu;
const pronoun =
  /\b(?:he|him|his|she|her|it|its|they|them|their|there|(?:this|that|these|those)(?: ones?)?(?=\s*[?.!]|\s*$| (?:is|was|mean|happen|work|cost)\b))\b/i;
const emptyPronoun =
  /\b(?:is|are|was|were|be) there (?:an?|any|no|in|on)\b|\bthere (?:is|are|was|were)\b|\btime is it\b|\bit (?:rain|snow|going to|take to|mean to|cost to)|\bis it (?:\w+ (?:to|that)|raining|snowing)\b/i;
const ellipsis = /^(?:and (?:what about |how about )?|what about |how about )(?:in |for |of )?(.{1,60}?)[?.!]*$/i;
const leansOnTopic = /\b(?:else|other|others|more|next|then|after that|examples?|instead|also|too|again)\b/i;
const askingWords = new Set(
  terms(`tell explain describe know want learn give show find interesting best good way type kind
  different difference work mean happen make get use need take like cause tall high big old long far people live start`),
);

function namesIn(text: string): string[] {
  return [...text.matchAll(capitalisedRun)].flatMap(({ 0: run, index }) => {
    const parts = run.replace(/['’]s?$/, '').split(' ');
    const opensSentence = index === 0 || /[.?!] $/.test(text.slice(Math.max(0, index - 2), index));
    const isOrdinary = (part = '') =>
      isStopWord(plainWord(part)) || askingWords.has(terms(part)[0] ?? '') || /^(?:Yes|Okay|OK|Oh|Wow|Now)$/.test(part);
    while (parts.length > 0 && (opensSentence || parts.length === 1) && isOrdinary(parts[0])) parts.shift();
    return parts.length > 0 ? [parts.join(' ')] : [];
  });
}

/** The longest run of words that say what a question without names is about: "garage door opener". */
function mainPhrase(question: string): string {
  const runs: string[][] = [[]];
  for (const written of writtenWords(question)) {
    const [term] = terms(written);
    if (term && !askingWords.has(term)) runs.at(-1)?.push(written);
    else runs.push([]);
  }
  return runs.map((run) => run.slice(0, 4).join(' ')).reduce((best, run) => (run.length >= best.length ? run : best));
}

function topicAfter(question: string, answer: string, before?: Topic): Topic {
  const opening = splitSentences(answer.slice(0, 600).replace(/\[\d+\]|[*_#]/g, ''))[0] ?? '';
  const asked = new Set(words(question));
  const inAnswer = namesIn(opening);
  const isAsked = (name: string) => words(name).some((word) => !isStopWord(word) && asked.has(word));
  const ownNames = namesIn(question);
  // People type names in lower case; the answer shows which words they were.
  const named = ownNames[0] ?? inAnswer.find(isAsked);
  const found = inAnswer.find((name) => !isAsked(name) && !/^(?:As|According|In)\b/.test(name));

  const continues =
    before !== undefined && [before.thing, before.person, before.place].some((name) => question.includes(name));
  const asksWho = /^who(?! (?:is|was|are|were) (?!the\b))/i.test(question);
  const asksWhere =
    /^where\b.*\b(?:born|die|live|held|happen)|\bcapital\b|\b(?:which|what) (?:city|country|town|island|state)\b/i.test(
      question,
    );
  const asksWhich = /\bcapital\b|\bthe (?:\w{3,}est|most)\b|^which\b/i.test(question);
  const subject = continues ? before.thing : (named ?? mainPhrase(question));
  const thing = (asksWhich && !asksWho && found) || subject || before?.thing || '';
  return {
    thing,
    person: (asksWho && found) || (continues ? before.person : thing),
    place: (asksWhere && found) || (continues ? before.place : thing),
    question,
    named: (continues ? before.thing : named) ?? subject,
  };
}

function referentOf(word: string, topic: Topic): string {
  if (/^(?:he|him|she|her)$/.test(word)) return topic.person;
  if (word === 'his') return `${topic.person}'s`;
  if (word === 'its' || word === 'their') return `${topic.thing}'s`;
  return word === 'there' ? `in ${topic.place}` : topic.thing;
}

function resolve(question: string, topic: Topic): string {
  if (!topic.thing) return question;
  const withTopic = question.replace(/[?.!\s]*$/, (end) => ` (${topic.thing})${end.trim()}`);
  const replacement = ellipsis.exec(question)?.[1];
  if (replacement && !pronoun.test(question)) {
    const at = topic.question.toLowerCase().indexOf(topic.named.toLowerCase());
    if (at < 0 || (/^(?:the|an?) \p{Ll}/u.test(replacement) && /^\p{Lu}/u.test(topic.named))) return withTopic;
    return topic.question.slice(0, at) + replacement + topic.question.slice(at + topic.named.length);
  }

  const asked = new Set(terms(question));
  if ([topic.thing, topic.person].some((name) => terms(name).every((term) => asked.has(term)))) return question;
  const match = pronoun.exec(question.replace(emptyPronoun, (phrase) => '_'.repeat(phrase.length)));
  // In "who was Curie and when did she die", the pronoun has its name in the question itself.
  const before = question.slice(0, match?.index);
  if (match && !(terms(before).length > 0 && /\b(?:and|but)\b|[.?] /.test(before) && before.length > 14)) {
    return before + referentOf(match[0].toLowerCase(), topic) + question.slice(match.index + match[0].length);
  }
  if (match || namesIn(question).length > 0) return question;
  const ownTerms = [...asked].filter((term) => !askingWords.has(term));
  const hasBareDefinite =
    /\bthe\b/i.test(question) &&
    !/\b(?:of|in|on) \w|\bthe (?:\w{3,}est|most)\b/i.test(question) &&
    ownTerms.length <= 2;
  return ownTerms.length === 0 || hasBareDefinite || (leansOnTopic.test(question) && ownTerms.length <= 3)
    ? withTopic
    : question;
}

/** Rewrites a follow-up so that it can be searched for on its own. One that changes the subject stays as it is. */
export function resolveFollowUp(question: string, earlier: Inquiry['earlier']): string {
  let topic: Topic | undefined;
  for (const turn of earlier.slice(-12)) {
    const asked = turn.question.slice(0, 400);
    topic = topicAfter(topic ? resolve(asked, topic) : asked, turn.answer, topic);
  }
  return topic ? resolve(question, topic) : question;
}

/** For languages whose pronouns are not known here: a short follow-up without a name is about the thread's topic. */
export function appendTopic(question: string, earlier: Inquiry['earlier']): string {
  const namesAfterOpening = (text: string) => namesIn(text.replace(/^\P{L}*\p{L}+ /u, ''));
  if (namesAfterOpening(question).length > 0 || words(question).length > 7) return question;
  const topic = earlier.map((turn) => namesAfterOpening(turn.question.slice(0, 400))[0]).findLast(Boolean);
  return topic ? `${question} (${topic})` : question;
}
