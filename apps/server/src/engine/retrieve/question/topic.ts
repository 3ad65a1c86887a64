import { splitSentences } from '../../../base/language/sentences.ts';
import { commonness, countryNamed } from '../../../base/language/vocabulary.ts';
import { isStopWord, plainWord, terms, words, writtenWords } from '../../../base/language/words.ts';
import { sidesOf } from './sides.ts';

/** What a thread is about, and so what its pronouns stand for. */
export interface Topic {
  thing: string;
  place: string;
  /** Whom an answer last named. */
  person?: string;
  /** Whom the asker has called "he" and "she". */
  he?: string;
  she?: string;
  /** What was last compared. */
  sides: string[];
  /** The last question, resolved, and the name in it that "what about X?" replaces. */
  question: string;
  named: string;
  /** The terms of the thread's questions and answers. */
  said: Set<string>;
}

const capitalisedRun = /\p{Lu}[\p{L}\p{N}'’-]*(?: (?:of |and |the |de |da |van |von )?\p{Lu}[\p{L}\p{N}'’-]*){0,5}/gu;
const asksInGeneral =
  /(?:^|[.,] +)(?:(?:what|why|how|where)(?:['’]s| is| are| do| does| to| causes| makes)|how \w+ (?:\w+ )?(?:is|are|do|does)|tell me|explain|is|are|can)\b(?! (?:so many|there|any))|^(?!wh|how|did|was|were|has|have|do|any)/i;
const LONGEST_TITLE_WORDS = 7;

/** Words that ask about a thing and are no part of its name. */
export const askingWords = new Set(
  terms(`tell explain describe know want learn give show find interesting best good bad way type kind fact information
  different difference work mean happen make get go use need take like cause tall high big old long far people live
  start really simple simply term detail please important thanks yes okay ok oh wow now else anything something`),
);

export function namesIn(text: string): string[] {
  return [...text.matchAll(capitalisedRun)].flatMap(({ 0: run, index }) => {
    const parts = run.replace(/['’]s?$/, '').split(' ');
    const opensSentence = index === 0 || /[.?!] +$/.test(text.slice(Math.max(0, index - 3), index));
    const isOrdinary = (part = '') => isStopWord(plainWord(part)) || askingWords.has(terms(part)[0] ?? '');
    while (parts.length > 0 && (opensSentence || parts.length === 1) && isOrdinary(parts[0])) parts.shift();
    return parts.length > 0 ? [parts.join(' ')] : [];
  });
}

/** The longest run of words that say what a question without names is about: "garage door opener". */
function mainPhrase(question: string): string {
  const runs: string[][] = [[]];
  // The last word of "how do vaccines protect" is its verb.
  for (const written of writtenWords(question.replace(/(?<=\b(?:do|does|did)(?: \w+){1,3}) \w+\W*$/, ''))) {
    const [term] = terms(written);
    if (term && !askingWords.has(term)) runs.at(-1)?.push(written);
    else runs.push([]);
  }
  return runs.map((run) => run.slice(0, 4).join(' ')).reduce((best, run) => (run.length >= best.length ? run : best));
}

/** "The Birth of a Nation", typed on its own, is one name. */
function asTitle(question: string): string | undefined {
  const [first = '', ...rest] = words(question);
  const opensAsking = (isStopWord(first) && !/^(?:the|an?)$/.test(first)) || askingWords.has(terms(first)[0] ?? '');
  const isName =
    namesIn(question)[0] !== undefined &&
    /^\P{Ll}/u.test(question) &&
    !/[?]| (?:of|in) (?:the )?\p{Lu}\S*$/u.test(question);
  return isName && !opensAsking && rest.length < LONGEST_TITLE_WORDS ? question.replace(/ \(.*\)$/, '') : undefined;
}

interface Turn {
  asked: string;
  /** Differs from `asked` when it leans on the thread. */
  resolved: string;
  answer: string;
}

/** A turn changes the subject by a name of its own, or by asking about something in general. */
function staysOn(topic: Topic, { asked, resolved, answer }: Turn, named?: string): boolean {
  const isIn = (text: string, name = '') => name !== '' && terms(name).every((term) => terms(text).includes(term));
  if ([topic.thing, topic.person, topic.place].some((name) => isIn(resolved, name))) return true;
  if (resolved !== asked) return false;
  if (/\b(?:he|him|his|she|her)\b/i.test(asked) && !/ and /.test(asked)) return true;
  // A short answer such as "Jane Austen" says nothing of what was asked, but a whole sentence does.
  return !named && (isIn(answer, topic.thing) || !asksInGeneral.test(asked));
}

export function topicAfter({ asked, resolved, answer }: Turn, before?: Topic): Topic {
  const opening = splitSentences(answer.slice(0, 600).replace(/\[\d+\]|[*_#]/g, ''))[0] ?? '';
  const askedWords = new Set(words(resolved));
  const isAsked = (name: string) => words(name).some((word) => !isStopWord(word) && askedWords.has(word));
  const inAnswer = namesIn(opening);
  // People type names in lower case; the answer shows which words they were.
  const named = (before ? undefined : asTitle(asked)) ?? namesIn(resolved)[0] ?? inAnswer.find(isAsked);
  // George Austen shares a word with Jane Austen, and is somebody else.
  const isRelative = (name: string) => named?.includes(' ') && name.includes(' ') && !isAsked(name.split(' ')[0] ?? '');
  const unasked = inAnswer.filter(
    (name) => (!isAsked(name) || isRelative(name)) && !/^(?:As|According|In)\b/.test(name),
  );
  const isDoer = (name: string) =>
    (opening.startsWith(name) || opening.includes(` by ${name}`)) &&
    !commonness(name.toLowerCase()) &&
    !countryNamed(name);
  // "The English writer Jane Austen" names her second.
  const found = unasked.find(isDoer) ?? unasked.find((name) => name.includes(' ')) ?? unasked[0];

  const kept = before && staysOn(before, { asked, resolved, answer: opening }, named) ? before : undefined;
  const subject = kept?.thing ?? named ?? mainPhrase(resolved);

  const asksWho = /^(?:and )?who(?! (?:is|was|are|were) (?!the |his |her |its |\S+['’]s )| did )/i.test(asked);
  const asksWhere =
    /^where\b.*\b(?:born|die|live|held|happen)|\b(?:which|what) (?:city|country|town|island|state)\b/i.test(asked);
  const asksWhich =
    /\bcapital\b/i.test(resolved) || (!kept && /(?:^|\bthe )(?:\w{3,}est|most)\b|^which\b/i.test(asked));
  const sides = sidesOf(resolved);
  const thing = (asksWhich && !asksWho && sides.length === 0 && found) || subject || before?.thing || '';

  const [he, she] = [/\b(?:he|him|his)\b/i, /\b(?:she|her)\b/i].map((pronoun) => pronoun.test(asked));
  const someoneNew = asksWho && found;
  const stays = someoneNew && !he && !she ? undefined : kept;
  return {
    thing,
    place: (asksWhere && found) || (thing === kept?.thing ? kept.place : thing),
    person: someoneNew || kept?.person,
    he: stays?.he ?? (he && kept ? (kept.person ?? kept.thing) : undefined),
    she: stays?.she ?? (she && kept ? (kept.person ?? kept.thing) : undefined),
    sides: sides.length > 1 ? sides : (kept?.sides ?? []),
    question: resolved,
    named: subject,
    said: new Set([...(kept?.said ?? []), ...terms(`${resolved} ${opening}`)]),
  };
}
