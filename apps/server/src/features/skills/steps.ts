import { sentenceSpans, splitSentences, type SentenceSpan } from '../../base/language/sentences.ts';
import { terms, words } from '../../base/language/words.ts';
import { askAsTaught, type Lesson } from '../../engine/model/lesson.ts';
import { linesOf } from './parts.ts';
import type { Work } from './work.ts';

// Told to change a text, a small model mostly copies it. It can tell what kind of change is wanted and write one
// sentence, so it is asked for that, and code makes the edit.

const verbs = ['add', 'remove', 'change', 'shorten', 'make'] as const;

/** The user's words, and the command that the model restates them as: "remove" and "the weather". */
export interface Wish {
  words: string;
  verb: (typeof verbs)[number];
  object: string;
}

/** A topic that runs through more sentences than this is no detail to be cut out. */
const MOST_CUTS = 3;
const WORDS_OF_A_FACT = 5;

const note = 'The meeting is on Monday at 3. It may rain, so take a coat. Bring the report and a pen.';
const notice = 'Our bakery opens on 2 June. Sorry for the long wait. The first coffee is free.';
const about = (text: string, instruction: string) => `${text}\n\nRequest: ${instruction}`;

const restating: Lesson = {
  system:
    'Restate each request to edit a text as a short command that starts with Add, Remove, Change, Shorten or Make.',
  examples: [
    ['Request: leave out the weather', 'Remove the weather'],
    ['Request: friendlier', 'Make it friendlier'],
    ['Request: say that lunch is provided', 'Add that lunch is provided'],
    ['Request: her name is Kim, not Kate', 'Change Kate to Kim'],
    ['Request: too long', 'Shorten it'],
    ['Request: as a poem', 'Make it a poem'],
    ["Request: he needn't hear how tired we were", 'Remove tired'],
    ['Request: tell her I can drive', 'Add that I can drive'],
    ['Request: we meet in room 4 now', 'Change the room to room 4'],
    ['Request: offer tea instead', 'Change the offer to tea'],
    ['Request: plainer language', 'Make it plainer'],
    ['Request: thank him for the flowers too', 'Add thanks for the flowers'],
  ],
  maxTokens: 60,
};

const finding: Lesson = {
  system: 'Quote the one sentence of the text that the request is about.',
  examples: [
    [about(note, 'leave out the weather'), 'It may rain, so take a coat.'],
    [about(notice, "don't apologise"), 'Sorry for the long wait.'],
    [about(note, 'she needs nothing to write with'), 'Bring the report and a pen.'],
  ],
  maxTokens: 80,
};

const NOTHING = 'NOTHING';
const cutting: Lesson = {
  system: `Take out of the sentence what the request names. Reply with what is left, or with ${NOTHING} if the whole sentence is about it.`,
  examples: [
    [about('It may rain, so take a coat.', 'leave out the weather'), NOTHING],
    [about('Bring the report and a pen.', 'she needs no pen'), 'Bring the report.'],
    [about('We open on 2 June at noon.', 'remove the time'), 'We open on 2 June.'],
    [about('Sorry for the long wait.', "don't apologise"), NOTHING],
  ],
  maxTokens: 80,
};

const adding: Lesson = {
  system: 'Write the one sentence that the request wants added to the text, as its writer would say it.',
  examples: [
    [about(notice, 'say that dogs are welcome'), 'Dogs are welcome too.'],
    [about(note, 'ask if she can book the room'), 'Could you book the room?'],
  ],
  maxTokens: 80,
};

const ask = ({ model, signal }: Work, lesson: Lesson, question: string) => askAsTaught(model, lesson, question, signal);
const keyOf = (sentence: string) => words(sentence).join(' ');

function sentencesIn(text: string): SentenceSpan[] {
  return sentenceSpans(text).map((span) => {
    const unmarked = span.text.replace(/^[-*+•] +/, '');
    return { text: unmarked, start: span.end - unmarked.length, end: span.end };
  });
}

export async function wishIn(work: Work, instruction: string): Promise<Wish> {
  const [first = '', ...rest] = (await ask(work, restating, `Request: ${instruction}`)).replace(/\.$/, '').split(' ');
  const verb = verbs.find((each) => each === first.toLowerCase()) ?? 'make';
  return { words: instruction, verb, object: rest.join(' ') };
}

const termsIn = (text: string) => new Set(terms(text));

/** The topic's terms that the text has. Without its last, which says most, the others match by chance. */
function topicIn(text: string, wish: Wish): Set<string> {
  const topic = terms(terms(wish.object).length > 0 ? wish.object : wish.words);
  const shared = new Set(topic).intersection(termsIn(text));
  return shared.has(topic.at(-1) ?? '') ? shared : new Set();
}

async function sentencesQuoted(work: Work, text: string, instruction: string): Promise<SentenceSpan[]> {
  const quoted = keyOf(await ask(work, finding, about(text, instruction)));
  return sentencesIn(text).filter((each) => quoted && keyOf(each.text) === quoted);
}

/** Closes the gap with the larger of the breaks around it. A line's list mark goes with its last words. */
function joined(before: string, after: string): string {
  const head = /^[^\S\n]*(?:\n|$)/.test(after) ? before.replace(/(?<=^|\n) *(?:[-*+•]|\d+[.)]) +$/, '') : before;
  const [start, end] = [head.trimEnd(), after.trimStart()];
  const gaps = [head.slice(start.length), after.slice(0, after.length - end.length)];
  const [gap] = gaps.sort((a, b) => b.split('\n').length - a.split('\n').length);
  return start && end ? start + gap + end : start + end;
}

async function withoutTopic(work: Work, text: string, wish: Wish): Promise<string> {
  const topic = topicIn(text, wish);
  const namesTopic = (sentence: string) => topic.size > 0 && topic.isSubsetOf(termsIn(sentence));
  const naming = sentencesIn(text).filter((each) => namesTopic(each.text));
  const found = naming.length > 0 ? naming : await sentencesQuoted(work, text, wish.words);
  if (found.length > MOST_CUTS) return text;
  let result = text;
  for (const { text: sentence, start, end } of found.toReversed()) {
    const rest = await ask(work, cutting, about(sentence, wish.words));
    const [before, after] = [result.slice(0, start), result.slice(end)];
    const [had, left] = [termsIn(sentence), termsIn(rest)];
    // A sentence that cannot be said without the topic goes with it.
    const isAllTopic = namesTopic(rest) || (rest !== '' && namesTopic(sentence) && left.isDisjointFrom(had));
    if (rest.startsWith(NOTHING) || isAllTopic) result = joined(before, after);
    else if (rest && left.size < had.size && left.isSubsetOf(had)) result = before + rest + after;
  }
  return result;
}

/** The new sentence ends the longest paragraph, which in a letter is neither the greeting nor the signature. */
async function withSentence(work: Work, text: string, wish: Wish): Promise<string> {
  const [longest] = linesOf(text).sort((a, b) => b.text.length - a.text.length);
  if (!longest || /^(?:[-*+•#|]|\d+[.)])/.test(longest.text)) return text;
  const known = new Set(splitSentences(text).map(keyOf));
  const added = splitSentences(await ask(work, adding, about(text, wish.words))).find(
    (each) => !known.has(keyOf(each)),
  );
  return added ? text.replace(longest.text, (line) => `${line} ${added}`) : text;
}

/** "Change Kate to Kim", where the user wrote both and the text has one Kate. */
function withSwap(text: string, wish: Wish): string {
  const [old = '', wanted = '', ...others] = wish.object.split(' to ');
  const areTheUsers = [old, wanted].every((part) => part && wish.words.includes(part)) && others.length === 0;
  if (!areTheUsers) return text;
  const parts = text.split(new RegExp(`(?<![\\p{L}\\d])${RegExp.escape(old)}(?![\\p{L}\\d])`, 'u'));
  return parts.length === 2 ? parts.join(wanted) : text;
}

function edited(work: Work, text: string, wish: Wish): Promise<string> | string {
  if (wish.verb === 'remove') return withoutTopic(work, text, wish);
  if (wish.verb === 'add') return withSentence(work, text, wish);
  return wish.verb === 'change' ? withSwap(text, wish) : text;
}

/** The text with a detail cut, added or swapped, or nothing if the wish takes more than that. */
export async function editedInSteps(work: Work, text: string, wish: Wish): Promise<string | undefined> {
  const result = await edited(work, text, wish);
  return result && result !== text ? result : undefined;
}

/** Whether a rewrite can be the change that was wished for. */
export function mayFulfil(wish: Wish, text: string, result: string): boolean {
  const gained = words(result).length - words(text).length;
  const tenth = words(text).length / 10;
  const takesUpWish = !termsIn(result).difference(termsIn(text)).isDisjointFrom(termsIn(wish.words));
  return {
    remove: gained < 0,
    add: gained > 0,
    change: takesUpWish && Math.abs(gained) <= Math.max(tenth, WORDS_OF_A_FACT),
    shorten: gained <= -tenth,
    make: true,
  }[wish.verb];
}
