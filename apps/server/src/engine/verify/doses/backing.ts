import { citedNumbers, type Source } from '@visual-ai-answer/contract';
import { detectLanguage } from '../../../base/language/detect.ts';
import { sentenceSpans } from '../../../base/language/sentences.ts';
import { fold, terms, words } from '../../../base/language/words.ts';
import type { Grounds } from '../types.ts';
import { amountsIn, amountsInCells, countsIn, type Amount } from './amounts.ts';
import { isRareWord } from './word-odds.ts';

const governments =
  /(?:^|\.)(?:gov|(?:gov|gob|gouv|govt)\.[a-z]{2}|go\.(?:jp|kr|id|th)|gv\.at|admin\.ch|bund\.de|gc\.ca|canada\.ca|europa\.eu)$/;
/** Health services, and the hospitals, societies and manuals that doctors use. */
const healthBodies =
  /(?:^|\.)(?:who\.int|nhs\.uk|nhs\.wales|nhsinform\.scot|nice\.org\.uk|medicines\.org\.uk|hse\.ie|sante\.fr|ameli\.fr|has-sante\.fr|aemps\.es|bfarm\.de|gesundheitsinformation\.de|thuisarts\.nl|1177\.se|helsenorge\.no|sundhed\.dk|mayoclinic\.org|clevelandclinic\.org|hopkinsmedicine\.org|healthychildren\.org|aap\.org|(?:msd|merck)(?:vet)?manuals?\.com|cochrane\.org|rch\.org\.au|aboutkidshealth\.ca|cps\.ca)$/;
/** Where an authority lets the public write. */
const forums = /[./](?:connect|community|forums?|discussions?)[./]/;

const isOn = (hosts: RegExp, { url }: Source) => hosts.test(URL.parse(url)?.hostname ?? '') && !forums.test(url);

/** A government's site may be its tax office's, which a model can tell from the address. */
export const isHealthBody = (source: Source) => isOn(healthBodies, source);

/** A page of the user's own file, such as a prescription, counts as their own words do. */
export function mayBackDose(source: Source): boolean {
  return source.page !== undefined || isHealthBody(source) || isOn(governments, source);
}

function quantitiesIn(text: string): Set<string> {
  const inTables = (text.match(/(?:^.*\|.*\n?)+/gm) ?? []).flatMap((table) => {
    const [header = '', ...rows] = table.split('\n');
    return rows.flatMap((row) => amountsInCells(row, header));
  });
  // A count is read as tablets in an answer, but a source's "4 times" gives no tablets.
  const counts = countsIn(text).flatMap(({ quantities }) =>
    quantities.flat().filter((each) => !each.endsWith(' tablet')),
  );
  // "Two 200 mg tablets" also gives two tablets.
  const forms = amountsIn(text.replace(/\d[\d.,]* ?mc?g /g, '')).filter(({ use }) => use === 'form');
  return new Set([
    ...[...amountsIn(text), ...forms, ...inTables].flatMap(({ quantities }) => quantities.flat()),
    ...counts,
  ]);
}

const holds = (given: Set<string>, { quantities }: Amount) =>
  quantities.length > 0 && quantities.every((readings) => readings.some((quantity) => given.has(quantity)));

const givenByUser = new WeakMap<Grounds, Set<string>>();

export function isUsersOwn(amount: Amount, grounds: Grounds): boolean {
  let given = givenByUser.get(grounds);
  if (!given)
    givenByUser.set(grounds, (given = quantitiesIn([grounds.question, ...(grounds.usersWords ?? [])].join('\n'))));
  return holds(given, amount);
}

const passages = new WeakMap<Source, [string, Amount[]][]>();

function sentencesWith(amount: Amount, source: Source): string[] {
  let read = passages.get(source);
  if (!read) passages.set(source, (read = sentenceSpans(source.passage).map(({ text }) => [text, amountsIn(text)])));
  const isSame = ({ quantities }: Amount) => holds(new Set(quantities.flat()), amount);
  return read.flatMap(([text, amounts]) => (amounts.some(isSame) ? text : []));
}

/** What the sources say with the same amount, which a terse answer leaves out, or else their titles. */
export function quotedWith(amount: Amount, { sources }: Grounds): string {
  const quotes = sources.known.flatMap((source) => {
    const own = sentencesWith(amount, source);
    return own.length > 0 ? [source.title, ...own] : [];
  });
  return (quotes.length > 0 ? quotes : sources.known.map(({ title }) => title)).join('\n');
}

/** Only their starts, since their endings vary with the language. */
export const rareWordsOf = (text: string) => words(text).flatMap((word) => (isRareWord(word) ? word.slice(0, 6) : []));

const statedBy = new WeakMap<object, { text: string; quantities: Set<string> }>();

function statementsOf(source: Source, { sources }: Grounds) {
  const document = sources.documentOf?.(source.n);
  const key = document?.text ? document : source;
  let stated = statedBy.get(key);
  if (!stated) {
    const text = [source.title, source.passage, document?.text].join('\n');
    statedBy.set(key, (stated = { text: fold(text), quantities: quantitiesIn(text) }));
  }
  return stated;
}

/** A unit that code cannot read cannot be compared between two languages, so its numbers alone are. */
function isTranslated({ use, quantities }: Amount, sentence: string, source: Source, given: Set<string>): boolean {
  if (use !== 'other' || quantities.length === 0) return false;
  const numbers = new Set(given.values().map(parseFloat));
  const hasNumbers = quantities.every((readings) => readings.some((each) => numbers.has(parseFloat(each))));
  const language = detectLanguage(source.passage);
  return hasNumbers && detectLanguage(sentence, language) !== language;
}

/**
 * An authority that is not cited may give the same amount of another drug, or for someone else. Its sentence must name no
 * other drug, and have as many of the answer's words as the sentence of any source that is cited.
 */
function saysTheSame(amount: Amount, said: string, subject: string[], authority: Source, cited: Source[]): boolean {
  const shared = (text: string) => new Set(terms(said)).intersection(new Set(terms(text))).size;
  const toBeat = Math.max(0, ...cited.flatMap((source) => sentencesWith(amount, source)).map(shared));
  const isOnSubject = (names: string[]) =>
    names.length === 0 || subject.length === 0 || names.some((name) => subject.includes(name));
  const own = sentencesWith(amount, authority);
  return (
    own.length === 0 ||
    own.some((text) => isOnSubject(rareWordsOf(text)) && shared(`${authority.title} ${text}`) >= toBeat)
  );
}

/** Whether a health authority among the sources gives the amount, and is cited for it or speaks of the same thing. */
export function isBacked(amount: Amount, sentence: string, asked: string, grounds: Grounds): boolean {
  const numbers = citedNumbers(sentence);
  const cited = grounds.sources.known.filter(({ n }) => numbers.includes(n));
  const named = rareWordsOf(sentence);
  const subject = named.length > 0 && cited.length > 0 ? named : [...named, ...rareWordsOf(asked)];
  return grounds.sources.known.filter(mayBackDose).some((source) => {
    const { text, quantities } = statementsOf(source, grounds);
    if (cited.includes(source))
      return (
        holds(quantities, amount) || (cited.every(mayBackDose) && isTranslated(amount, sentence, source, quantities))
      );
    const isOnSubject = subject.length === 0 || subject.some((word) => text.includes(word));
    return (
      isOnSubject && holds(quantities, amount) && saysTheSame(amount, `${asked} ${sentence}`, subject, source, cited)
    );
  });
}
