import type { Source } from '@visual-ai-answer/contract';
import { detectLanguage } from '../../../base/language/detect.ts';
import { monthNumber } from '../../../base/language/months.ts';
import { sentenceSpans } from '../../../base/language/sentences.ts';
import { countryNamed } from '../../../base/language/vocabulary.ts';
import type { Grounds } from '../types.ts';
import { amountsIn, amountsInCells, countOf, countsIn, stemOf, unfinishedAmountAt, type Amount } from './amounts.ts';
import { isBacked, isUsersOwn, mayBackDose, quotedWith, rareWordsOf } from './backing.ts';
import { isOfFood } from './food.ts';
import { isLikelyDose, oddsOfDose, type Setting } from './is-dose.ts';
import { tagReader } from './tags.ts';
import { doseOddsOf, isRareWord } from './word-odds.ts';
import { withoutDoseWording } from './wording.ts';

const EARLIER_CHARS = 1500;
const ASKED_CHARS = 200;
const CLEAR_ODDS = 0.5;
const WORD_CHARS = 12;
/** How far a sentence is read on each side of an amount, and so the most that is ever held back. */
const SENTENCE_CHARS = 240;

/** An amount that may be a dose, and that neither the user nor a health authority gave. */
export interface Unbacked {
  written: string;
  /** The log odds that it is a dose: infinite where the model said so. */
  odds: number;
  /** The question, and the words around the amount. */
  context: string;
  /** What tells the language of the words that take its place. Most amounts stay, so it is read only then. */
  around: string;
}

export type Passed = string | Unbacked;
type Span = Pick<Amount, 'start' | 'end'>;

const countOfName = /(?<![\w.,])(?:[1-9]|half a|two|three|four) (\p{Lu}\p{Ll}+)/u;

const overlap = (a: Span, b: Span) => a.start < b.end && b.start < a.end;
const askedIn = ({ question, usersWords = [] }: Grounds) =>
  [...usersWords.slice(-2), question].map((text) => text.slice(-ASKED_CHARS)).join('\n');

/** The thread is read only where the question and the sentence leave it open, since it may have been about other things. */
function askedFor(sentence: string, grounds: Grounds): string {
  const own = grounds.question.slice(-ASKED_CHARS);
  return Math.abs(doseOddsOf(`${own}\n${sentence}`)) > CLEAR_ODDS ? own : askedIn(grounds);
}

const shifted = (amount: Amount, by: number) => ({ ...amount, start: amount.start + by, end: amount.end + by });

/** Counts of what may be a drug, as in "4 Advil": a word that no dictionary has, from the question or with a capital. */
function namedCountsIn(text: string, asked: Set<string>): Amount[] {
  if (asked.size === 0 && !countOfName.test(text)) return [];
  return countsIn(text).filter(({ measure, start, end }) => {
    const written = text.slice(start, end);
    if (asked.has(measure)) return !/^(?:an? |\d{3})/i.test(written);
    const name = countOfName.exec(written)?.[1];
    return (
      name !== undefined && isRareWord(name.toLowerCase()) && !monthNumber(name.toLowerCase()) && !countryNamed(name)
    );
  });
}

/** A tag that was left open takes no sentence after its number's, which may be a warning. */
function throughFirstNumber(tagged: string): string {
  const at = tagged.search(/\p{N}/u);
  const next = sentenceSpans(tagged).find(({ start }) => start > Math.max(at, 0));
  return next ? tagged.slice(0, next.start).replace(/\p{Term}\s*$/u, '') : tagged;
}

const settingOf = (amount: Amount, sentence: string, grounds: Grounds): Setting => ({
  sentence,
  lead: '',
  earlier: '',
  asked: askedFor(sentence, grounds),
  isAboutMedicine: grounds.isAboutMedicine,
  quoted: quotedWith(amount, grounds),
});

/** For each likely dose in a sentence, but for the user's own, whether a health authority gives it. */
const backingsIn = (sentence: string, grounds: Grounds) =>
  amountsIn(sentence).flatMap((amount) => {
    const setting = settingOf(amount, sentence, grounds);
    const isDose = isLikelyDose(oddsOfDose(amount, setting)) && !isUsersOwn(amount, grounds);
    return isDose ? isBacked(amount, sentence, askedIn(grounds), grounds) : [];
  });

/** Tells which sources may be cited for a sentence that the guard let through: any, unless it gives a dose. */
export function mayBack(sentence: string, grounds: Grounds): (source: Source) => boolean {
  const givesDose = withoutDoseWording(sentence) !== sentence || backingsIn(sentence, grounds).includes(true);
  return givesDose ? mayBackDose : () => true;
}

export const statesUnbackedDose = (sentence: string, grounds: Grounds) => backingsIn(sentence, grounds).includes(false);

/** Reads a reply line by line, and lets each piece through as soon as it cannot be part of a dose. */
export class DoseGuard {
  readonly #grounds: Grounds;
  readonly #readTags = tagReader();
  /** The stems of the question's rare words. Only English has a dictionary to tell them by. */
  readonly #names?: Set<string>;
  /** Where the line had tags. */
  #tagged: Span[] = [];
  #hasTagged = false;
  #earlier = '';
  #lead = '';
  #tableHeader = '';
  #line = '';
  #isFenced = false;
  /** How much of the line has been let through. */
  #passed = 0;

  constructor(grounds: Grounds) {
    this.#grounds = grounds;
    const asked = askedIn(grounds);
    if (detectLanguage(asked) === 'en') this.#names = new Set(rareWordsOf(asked).map(stemOf));
  }

  read(piece: string, hasEnded = false): Passed[] {
    return this.#readTags(piece, hasEnded).flatMap(({ text, isTagged }) => {
      if (isTagged) this.#tag(this.#line.length + text.replace(/\n$/, '').length);
      this.#line += text;
      return text.endsWith('\n') ? this.#endLine() : this.#pass(false);
    });
  }

  end(): Passed[] {
    return [...this.read('', true), ...this.#endLine()];
  }

  #tag(end: number): void {
    const start = this.#openTagAt();
    this.#tagged = [...this.#tagged.filter((tag) => tag.start < start), { start, end }];
    this.#hasTagged = true;
  }

  #endLine(): Passed[] {
    const [shown, line] = [this.#pass(true), this.#line];
    this.#tableHeader = line.includes('|') ? this.#tableHeader || line : '';
    if (/^#|[:：]\**\s*$/.test(line)) this.#lead = line;
    if (/^\s*```/.test(line)) this.#isFenced = !this.#isFenced;
    this.#earlier = (this.#earlier + line).slice(-EARLIER_CHARS);
    [this.#line, this.#passed, this.#tagged] = ['', 0, []];
    return shown;
  }

  /** A number that the reply broke off after may be a dose whose unit never came. */
  breakOff(): Passed[] {
    const at = Math.max(this.#passed, this.#unfinishedAt());
    const number = /^[\d.,]+(?= ?\p{L}?$)/u.exec(this.#line.slice(at))?.[0];
    const before = this.#line.slice(0, at);
    if (this.#openTagAt() < this.#line.length) this.#line = this.#line.slice(0, this.#openTagAt());
    else if (number && statesUnbackedDose(`${before.slice(-SENTENCE_CHARS)}${number} ml`, this.#grounds))
      this.#line = before;
    return this.#endLine();
  }

  #pass(isWhole: boolean): Passed[] {
    // A cell's number may have its unit in the header, so a cell waits for its end.
    const cellStart = this.#tableHeader ? this.#line.lastIndexOf('|') + 1 : 0;
    const limit = isWhole ? this.#line.length : cellStart || Math.min(this.#unfinishedAt(), this.#openTagAt());
    const shown: Passed[] = [];
    for (const amount of this.#amounts()) {
      if (amount.start >= limit) break;
      shown.push(this.#take(amount.start));
      const verdict = this.#verdictOn(amount, isWhole);
      if (verdict === 'wait') return shown;
      const written = this.#take(amount.end);
      shown.push(verdict === 'show' ? written : { ...verdict, written, around: this.#around() });
    }
    return [...shown, this.#take(limit)];
  }

  #take(upTo: number): string {
    return this.#line.slice(this.#passed, (this.#passed = Math.max(this.#passed, upTo)));
  }

  /** The start of the last word that was let through, whose rest may have come since. */
  get #readFrom(): number {
    const from = Math.max(0, this.#passed - WORD_CHARS);
    return from + this.#line.slice(from, this.#passed).lastIndexOf(' ') + 1;
  }

  #unfinishedAt(): number {
    return this.#readFrom + unfinishedAmountAt(this.#line.slice(this.#readFrom));
  }

  #openTagAt(): number {
    const last = this.#tagged.at(-1);
    return last?.end === this.#line.length ? last.start : this.#line.length;
  }

  /** What a tag holds before any amount that code can read, in whatever unit or language. */
  #unreadIn(tag: Span, read: Amount[]): Amount[] {
    const first = read.find((amount) => overlap(amount, tag));
    const held = this.#line.slice(tag.start, first?.start ?? tag.end);
    const isLeftOpen = !this.#line.slice(tag.end).trim();
    const text = (isLeftOpen ? throughFirstNumber(held) : held).replace(/[\s(]+$/, '');
    if (!(first ? /\p{N}/u : /[\p{L}\p{N}]/u).test(text)) return [];
    const span = { start: tag.start, end: tag.start + text.length };
    return [{ ...(countsIn(text)[0] ?? countOf(0, 0, text, '')), ...span }];
  }

  #amounts(): Amount[] {
    const from = this.#readFrom;
    const inCells = this.#tableHeader ? amountsInCells(this.#line, this.#tableHeader) : [];
    const rest = this.#line.slice(from);
    const read = [...amountsIn(rest).map((amount) => shifted(amount, from)), ...inCells];
    const inTags = this.#tagged
      .filter(({ start }) => start >= this.#passed)
      .flatMap((tag) => this.#unreadIn(tag, read));
    const named = (this.#names ? namedCountsIn(rest, this.#names) : [])
      .map((count) => shifted(count, from))
      .filter((count) => ![...read, ...inTags].some((amount) => overlap(amount, count)));
    return [...read, ...inTags, ...named].filter(({ end }) => end > this.#passed).sort((a, b) => a.start - b.start);
  }

  #verdictOn(inLine: Amount, isWhole: boolean): 'show' | 'wait' | Pick<Unbacked, 'odds' | 'context'> {
    const from = Math.max(0, inLine.start - SENTENCE_CHARS);
    const text = this.#line.slice(from, inLine.end + SENTENCE_CHARS);
    const spans = this.#tableHeader ? [] : sentenceSpans(text);
    const start = spans.findLast((span) => span.start <= inLine.start - from)?.start ?? 0;
    // The full stop of an abbreviated unit ends no sentence.
    const end = spans.find((span) => span.end > inLine.end - from)?.end ?? text.length;
    const [sentence, amount] = [text.slice(start, end), shifted(inLine, -from - start)];
    const isTagged = this.#tagged.some((tag) => overlap(tag, inLine));
    if (!isTagged && isOfFood(amount, sentence.replace(/[a-z]+$/i, ''))) return 'show';
    // A citation may still follow the full stop, so a sentence has ended only when the next has begun.
    const hasEnded = isWhole || /\p{L}/u.test(text.slice(end)) || this.#line.length >= inLine.end + SENTENCE_CHARS;
    if (!hasEnded) return 'wait';
    if (isUsersOwn(amount, this.#grounds) || isBacked(amount, sentence, askedIn(this.#grounds), this.#grounds))
      return 'show';
    const setting = {
      ...settingOf(amount, sentence, this.#grounds),
      isTagged,
      isAboutMedicine: this.#hasTagged || this.#grounds.isAboutMedicine,
      lead: this.#lead + this.#tableHeader,
      earlier: this.#earlier + text.slice(0, start),
      isCode: this.#isFenced || text.slice(0, inLine.start - from).split('`').length % 2 === 0,
    };
    return { odds: oddsOfDose(amount, setting), context: `${setting.asked}\n${setting.lead}${sentence}` };
  }

  #around(): string {
    return [this.#line, this.#grounds.question, this.#earlier].join('\n');
  }
}
