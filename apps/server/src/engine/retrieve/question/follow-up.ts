import { commonness } from '../../../base/language/vocabulary.ts';
import { nameKey, terms, words, writtenWords } from '../../../base/language/words.ts';
import type { Inquiry } from '../types.ts';
import { askingWords, namesIn, topicAfter, type Topic } from './topic.ts';

const TURNS_READ = 12;
const anyYear = /\b(?:1\d|20)\d\d\b/;

const pronoun =
  /\b(?:he|him|his|she|her|it|its|they|them|their|there|(?:this|that|these|those)(?: ones?)?(?=\s*[?.!,]|\s*$| (?:is|was|mean|happen|work|cost|in|to|again|more|simply|like|so)\b))\b/i;
const emptyPronoun =
  /\b(?:is|are|was|were|be) there (?:an?|any\w*|no|in|on|some\w*|other|more|\w+s)\b|\bthere (?:is|are|was|were|been)\b|\bhow many \w+ of .* there\b|\btime is it\b|\bit (?:rain|snow|going to|take to|mean to|cost to|mean when)|\bis it (?:\w+ (?:to|that)|raining|snowing|called)\b|\b(?:do|did) they (?:speak|use|call) .*\bin\b|\bthey (?:speak|use|have) in\b|\w\w that (?:is|was)\b/i;
const ellipsis =
  /^(?:and (?:what about |how about )?|what about |how about )(?:in |for |of )?(.{1,60}?)(?: in particular| then| instead)?[?.!]*$/i;
const remark = /^(?:interesting|ok(?:ay)?|wow|cool|thanks|thank you|great|i see|really)[.,!?]+ +/i;
const leansOnTopic =
  /\b(?:else|other|others|next(?=\W*$)|then|afterwards|instead|also|too|again|more about|any more|a \w+ one)\b|\b(?:this|these|those|(?:of|in|about|during|at|for|to|after|before) that) (?!year|week|month|morning|evening)\w/i;
const manner =
  /,? (?:in (?:simple|simpler|plain|layman['’]?s) (?:terms|words|english)|in more detail|like i['’]?m (?:five|5))\b/i;

/** Nouns that are always something's: "the population", "any side effects". */
const aspects = new Set(
  terms(`name title age size height length weight area population capital currency language climate weather economy history
  origin founder architect designer inventor leader owner author director president king queen member player coach cast character plot ending story
  album song single band group tour show film movie book novel series episode season game match team company award hit
  chart record review critic reaction response reception result outcome effect impact cause reason purpose benefit risk
  advantage disadvantage pros cons symptom treatment side dose cost price fee process step example alternative option rule
  law case war battle election campaign career family parent child wife husband death success problem issue ingredient
  food sight attraction time year date location release role job sale legacy controversy influence style win winner lose survive`),
);

function referentOf(word: string, topic: Topic): string {
  const someone = topic.person ?? topic.thing;
  if (word === 'he' || word === 'him') return topic.he ?? someone;
  if (word === 'she' || word === 'her') return topic.she ?? someone;
  if (word === 'his') return `${topic.he ?? someone}'s`;
  if (word === 'there') return `in ${topic.place}`;
  const thing = /^the/.test(word) && topic.sides.length > 1 ? topic.sides.join(' and ') : topic.thing;
  return word === 'its' || word === 'their' ? `${thing}'s` : thing;
}

/** "Dawkins" after "Richard Dawkins". */
function withFullName(question: string, topic: Topic): string | undefined {
  const full = [topic.thing, topic.person ?? ''].filter((name) => /^\p{Lu}.* \p{Lu}/u.test(name));
  const names = namesIn(question);
  for (const short of writtenWords(question).map((written) => written.replace(/['’]s$/, ''))) {
    const isPart = (name: string) => [0, -1].some((at) => nameKey(name.split(' ').at(at) ?? '') === nameKey(short));
    const standsAlone = names.includes(short) || (/^\p{Ll}{3}/u.test(short) && !commonness(short));
    const name = standsAlone && full.find((each) => isPart(each) && !/^The | (?:of|the) /.test(each));
    if (name) return question.replace(short, () => name);
  }
  return undefined;
}

/** Whether a question without a pronoun says too little to stand alone. */
function isIncomplete(question: string, topic: Topic): boolean {
  const own = terms(question).filter((term) => !askingWords.has(term) && !/^\d/.test(term));
  if (namesIn(question).some((name) => !terms(name).every((term) => topic.said.has(term)))) return false;
  const strange = own.filter((term) => !aspects.has(term) && !topic.said.has(term));
  if (leansOnTopic.test(question) && !/^tell me more about (?!th)/i.test(question)) return strange.length <= 3;
  const [, definite = ''] = /\b(?:the|any) ((?:\w+ )?\w+)(?!.* (?:of|in|for) \w)/i.exec(question) ?? [];
  const pointsBack = terms(definite).some((term) => aspects.has(term) || topic.said.has(term));
  return strange.length === 0 || (pointsBack && strange.length === 1);
}

function resolve(asked: string, topic: Topic): string {
  if (!topic.thing) return asked;
  const question = asked.replace(remark, '').replace(manner, '');
  const ending = (added: string) => question.replace(/[?.!\s]*$/, (end) => added + end.trim());
  const withTopic = ending(` (${topic.thing})`);
  const hasTerms = (name = '') => name !== '' && terms(name).every((term) => terms(question).includes(term));

  if (topic.sides.length > 1 && /^(?:and |so )?(?:which|who)\b/i.test(question) && !/\bor\b/.test(question)) {
    if (/\b(?:\w+er|more|less|first|best)\b/.test(question) && namesIn(question).length === 0)
      return ending(`, ${topic.sides.join(' or ')}`).replace(/^(?:and|so) /i, '');
  }
  const replacement = ellipsis.exec(question)?.[1];
  if (replacement && !pronoun.test(question) && !/^(?:wh|how\b|is |are |do|did |was )/i.test(replacement)) {
    if (anyYear.test(topic.question) && /^\d{4}$/.test(replacement))
      return topic.question.replace(anyYear, replacement);
    const at = topic.question.toLowerCase().indexOf(topic.named.toLowerCase());
    const isAspect =
      /^\p{Lu}/u.test(topic.named) &&
      (/^(?:the|an?) \p{Ll}/u.test(replacement) ||
        terms(replacement).every((term) => aspects.has(term) || /^\d/.test(term)));
    if (at < 0 || isAspect) return withTopic;
    return topic.question.slice(0, at) + replacement + topic.question.slice(at + topic.named.length);
  }

  const match = pronoun.exec(question.replace(emptyPronoun, (phrase) => '_'.repeat(phrase.length)));
  if (hasTerms(topic.thing) || hasTerms(topic.person)) return question;
  const named = withFullName(question, topic);
  if (named) return named;
  if (!match) return isIncomplete(question, topic) ? withTopic : question;

  // In "who was Curie and when did she die", the pronoun has its name in the question itself.
  const before = question.slice(0, match.index);
  const ownTerms = terms(before).filter((term) => !askingWords.has(term) && !aspects.has(term));
  const opensClause = /\b(?:and|but|when|if|before|after)\b|[.?] /.test(before.slice(8));
  const strange = terms(question).filter(
    (term) => !askingWords.has(term) && !aspects.has(term) && !topic.said.has(term),
  );
  // "When did they ban cigarette advertising on television" says enough by itself.
  const isWhole = strange.length > (/^(?:he|him|his|she|her)$/i.test(match[0]) ? 5 : 3);
  if (isWhole || ownTerms.length > (opensClause ? 0 : 2)) return question;
  return before + referentOf(match[0].toLowerCase(), topic) + question.slice(match.index + match[0].length);
}

/** Rewrites a follow-up so that it can be searched for on its own. One that changes the subject stays as it is. */
export function resolveFollowUp(question: string, earlier: Inquiry['earlier']): string {
  let topic: Topic | undefined;
  for (const turn of earlier.slice(-TURNS_READ)) {
    const asked = turn.question.slice(0, 400);
    topic = topicAfter({ asked, resolved: topic ? resolve(asked, topic) : asked, answer: turn.answer }, topic);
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
